"""Draws tiles from stored features. It needs no database, so it can run in any process."""

from dataclasses import dataclass
from functools import cache, lru_cache
from io import BytesIO
from pathlib import Path

import numpy as np
import shapely
from PIL import Image, ImageOps
from scipy import ndimage

from longtail.geodata.mercator import Bounds, Geometries, Tile, expand_bounds, project_bbox
from longtail.tiles.canvas import PIXELS_PER_POINT, TILE_SIZE_PX, Canvas
from longtail.tiles.cartography import RULES, Dots, Fill, Stroke
from longtail.tiles.features import LabelKind, Layer, MapFeatures, load_features
from longtail.tiles.label_layout import PositionedLabel, lay_out_labels
from longtail.tiles.palette import Rgb, Style, build_palette_image, get_colours
from longtail.tiles.text import rasterize_lines

HALO_RADIUS_PX = 3
HALO_FOOTPRINT = np.hypot(*np.mgrid[-3:4, -3:4]) <= HALO_RADIUS_PX
HALO_OPACITY = 0.85
# The map dissolves into the sea over this distance before its data ends.
FADE_DISTANCE_M = 11_000
LOADED_RENDERER_COUNT = 2
# A tile that none of these touches is open sea.
COASTAL_LAYERS = (Layer.LAND, Layer.WATERLINE, Layer.PIER, Layer.PAVEMENT, Layer.PRIMARY_ROAD)


@dataclass(frozen=True)
class RenderInputs:
    bbox: Bounds
    overview_path: Path
    basemap_path: Path | None


def draw_label(image: Image.Image, label: PositionedLabel, tile: Tile, style: Style) -> None:
    colours = get_colours(style)
    mask = rasterize_lines(label.lines, label.line_height_px, label.angle_degrees)
    coverage = ImageOps.expand(mask.image, HALO_RADIUS_PX)
    position = (
        label.x + mask.left - HALO_RADIUS_PX - tile.x * TILE_SIZE_PX,
        label.y + mask.top - HALO_RADIUS_PX - tile.y * TILE_SIZE_PX,
    )
    if label.style.halo_colour:
        halo = ndimage.maximum_filter(np.asarray(coverage), footprint=HALO_FOOTPRINT)
        halo_mask = Image.fromarray((halo * HALO_OPACITY).astype(np.uint8))
        image.paste(colours[label.style.halo_colour], position, halo_mask)
    image.paste(colours[label.style.colour], position, coverage)


def apply_rule(
    canvas: Canvas, rule: Fill | Dots | Stroke, geometries: Geometries, colour: Rgb, zoom: int
) -> None:
    if isinstance(rule, Fill):
        canvas.fill_polygons(geometries, colour)
    elif isinstance(rule, Dots):
        canvas.fill_with_dots(geometries, colour)
    elif rule.layer is Layer.LAND:
        canvas.stroke_outlines(geometries, colour, rule.get_width(zoom) * PIXELS_PER_POINT)
    elif zoom <= rule.max_zoom:
        lines = canvas.split_into_dashes(geometries) if rule.is_dashed else geometries
        canvas.stroke_lines(lines, colour, rule.get_width(zoom) * PIXELS_PER_POINT, rule.opacity)


def build_fade_mask(tile: Tile, bounds: Bounds) -> Image.Image | None:
    """Return the opacity of the sea over the map, or None for a tile far inside `bounds`."""
    west, south, east, north = tile.bounds
    steps = (np.arange(TILE_SIZE_PX) + 0.5) / TILE_SIZE_PX
    x, y = west + (east - west) * steps, north - (north - south) * steps
    x_ratios = np.clip(np.minimum(x - bounds[0], bounds[2] - x) / FADE_DISTANCE_M, 0, 1)
    y_ratios = np.clip(np.minimum(y - bounds[1], bounds[3] - y) / FADE_DISTANCE_M, 0, 1)
    if x_ratios.min() == y_ratios.min() == 1:
        return None
    visibility = np.outer(*(np.sin(ratios * np.pi / 2) ** 2 for ratios in (y_ratios, x_ratios)))
    return Image.fromarray(np.round(255 * (1 - visibility)).astype(np.uint8))


def encode_png(image: Image.Image) -> bytes:
    buffer = BytesIO()
    image.save(buffer, "PNG")
    return buffer.getvalue()


@cache
def render_sea_tile(style: Style) -> bytes:
    image = Image.new("RGB", (TILE_SIZE_PX, TILE_SIZE_PX), get_colours(style)["water"])
    return encode_png(image.quantize(1))


class Renderer:
    def __init__(self, features: MapFeatures) -> None:
        self._bounds = features.bounds
        self._trees = {layer: shapely.STRtree(items) for layer, items in features.layers.items()}
        west, south, east, north = expand_bounds(features.bounds, -FADE_DISTANCE_M)
        labels = [
            item for item in features.labels if west < item.x < east and south < item.y < north
        ]
        self._lay_out_labels = cache(lambda zoom: lay_out_labels(labels, zoom))

    def find_geometries(self, layer: Layer, bounds: Bounds) -> Geometries:
        if layer not in self._trees:
            return np.array([], dtype=object)
        tree = self._trees[layer]
        return tree.geometries[np.sort(tree.query(shapely.box(*bounds)))]

    def render_tile(self, tile: Tile, style: Style) -> bytes:
        colours = get_colours(style)
        canvas = Canvas(tile, colours["water"])
        labels = self._lay_out_labels(tile.zoom).get((tile.x, tile.y), [])
        surroundings = shapely.box(*canvas.clip_bounds)
        coast = [self.find_geometries(layer, canvas.clip_bounds) for layer in COASTAL_LAYERS]
        is_covered = surroundings.intersects(shapely.box(*self._bounds))
        if not is_covered or not (labels or any(surroundings.intersects(np.concatenate(coast)))):
            return render_sea_tile(style)

        for rule in RULES:
            if tile.zoom >= rule.min_zoom:
                geometries = self.find_geometries(rule.layer, canvas.clip_bounds)
                if len(geometries):
                    apply_rule(canvas, rule, geometries, colours[rule.colour], tile.zoom)
        image = canvas.to_image()
        for label in labels:
            draw_label(image, label, tile, style)
        if fade_mask := build_fade_mask(tile, self._bounds):
            # The palette has too few colours for a smooth fade.
            image.paste(colours["water"], mask=fade_mask)
            return encode_png(image)
        palette = build_palette_image(style)
        return encode_png(image.quantize(palette=palette, dither=Image.Dither.NONE))


@lru_cache(maxsize=LOADED_RENDERER_COUNT)
def load_renderer(inputs: RenderInputs) -> Renderer:
    """The basemap replaces the overview's geometry, and adds to its labels."""
    overview = load_features(inputs.overview_path)
    bounds = project_bbox(inputs.bbox)
    if inputs.basemap_path is None:
        # Without streets, only a dot shows where a landmark is.
        labels = [
            item._replace(has_dot=item.kind is LabelKind.LANDMARK) for item in overview.labels
        ]
        return Renderer(MapFeatures(bounds, overview.layers, labels))
    basemap = load_features(inputs.basemap_path)
    covered_bounds = shapely.box(*bounds).intersection(shapely.box(*basemap.bounds)).bounds
    return Renderer(MapFeatures(covered_bounds, basemap.layers, overview.labels + basemap.labels))
