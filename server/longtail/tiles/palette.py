"""The colours of the light and dark maps."""

from enum import StrEnum
from functools import cache
from itertools import combinations

from PIL import Image, ImageColor

Rgb = tuple[int, int, int]


class Style(StrEnum):
    LIGHT = "light"
    DARK = "dark"


# Light and dark value of each colour.
COLOURS = {
    "water": ("#B5DADF", "#081A23"),
    "water_shelf": ("#BFE0E3", "#0A202A"),
    "water_shallow": ("#C9E6E6", "#0C2530"),
    "coastline": ("#98C5CB", "#35565F"),
    "land": ("#F6F2E6", "#22383E"),
    "urban": ("#EFE8D8", "#283F45"),
    "building": ("#E4DBC7", "#31484E"),
    "park": ("#DAE6C8", "#22443E"),
    "forest": ("#E4EBD3", "#203F3B"),
    # Each band adds 30% of #C3D8B2 or #275044 to the one below.
    "relief_130": ("#DAE5C9", "#22443E"),
    "relief_210": ("#D3E1C2", "#244840"),
    "relief_290": ("#CEDFBD", "#254A41"),
    "relief_370": ("#C8DBB7", "#264D43"),
    "contour": ("#9DB68C", "#38604F"),
    "sand": ("#F5E2B2", "#4A4A38"),
    "road": ("#FFFFFF", "#3D545B"),
    "road_major": ("#FBE6B4", "#66654C"),
    "road_major_casing": ("#EACD8F", "#14262B"),
    "road_casing": ("#DDD2BA", "#14262B"),
    "footpath": ("#9A8866", "#7E8A78"),
    "label": ("#44565A", "#C2D0D1"),
    "label_muted": ("#5C6A6B", "#A3B4B6"),
    "nature_label": ("#456645", "#A5CBB0"),
    "water_label": ("#235C69", "#7FB3BE"),
}
# Pairs whose antialiased edges or text need the most intermediate colours.
GRADIENTS = [("label", "land"), ("water_label", "water"), ("nature_label", "land")]
GRADIENT_STEP_COUNT = 10
PALETTE_SIZE = 128
MIN_CHANNEL_DIFFERENCE = 6


@cache
def get_colours(style: Style) -> dict[str, Rgb]:
    index = list(Style).index(style)
    return {name: ImageColor.getrgb(values[index])[:3] for name, values in COLOURS.items()}


def blend_colours(first: Rgb, second: Rgb, ratio: float) -> Rgb:
    red, green, blue = (round(a + (b - a) * ratio) for a, b in zip(first, second, strict=True))
    return red, green, blue


def measure_difference(first: Rgb, second: Rgb) -> int:
    return max(abs(a - b) for a, b in zip(first, second, strict=True))


@cache
def build_palette_image(style: Style) -> Image.Image:
    """One palette serves all tiles: a palette per tile would shift colours at tile edges."""
    colours = get_colours(style)
    entries = list(dict.fromkeys(colours.values()))
    text_blends = [
        blend_colours(colours[first], colours[second], step / GRADIENT_STEP_COUNT)
        for first, second in GRADIENTS
        for step in range(1, GRADIENT_STEP_COUNT)
    ]
    edge_blends = [
        blend_colours(first, second, ratio)
        for first, second in combinations(entries, 2)
        for ratio in (0.25, 0.5, 0.75)
    ]
    # Most edges lie between colours close to that of the land.
    edge_blends.sort(key=lambda colour: measure_difference(colour, colours["land"]))
    # Pillow rounds channels down to a multiple of 4 before it looks for the nearest entry.
    reserved = [(red & ~3, green & ~3, blue & ~3) for red, green, blue in entries]
    for candidate in text_blends + edge_blends:
        differences = (measure_difference(candidate, other) for other in entries + reserved)
        if min(differences) >= MIN_CHANNEL_DIFFERENCE:
            entries.append(candidate)
    image = Image.new("P", (1, 1))
    image.putpalette([channel for entry in entries[:PALETTE_SIZE] for channel in entry])
    return image
