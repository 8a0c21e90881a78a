"""Shapes and rasterises text with HarfBuzz, which stacks Thai vowels and tone marks correctly."""

import math
from dataclasses import dataclass
from functools import cache, lru_cache
from pathlib import Path

import uharfbuzz as hb
from PIL import Image

FONT_DIRECTORY = Path(__file__).parent / "fonts"
REGULAR_FONT = "Anuphan-Regular.ttf"
BOLD_FONT = "Anuphan-SemiBold.ttf"
ITALIC_FONT = "Fraunces-MediumItalic.ttf"
MISSING_GLYPH_ID = 0
# The baseline lies this share of the font size below the middle of a line.
BASELINE_RATIO = 0.34


@dataclass(frozen=True)
class TextLine:
    font_name: str
    size_px: float
    width_px: float
    # Glyph id and its position in pixels from the start of the baseline, with y upwards.
    glyphs: tuple[tuple[int, float, float], ...]


@dataclass(frozen=True)
class TextMask:
    """Coverage of the text, whose top left corner is (`left`, `top`) pixels from its centre."""

    image: Image.Image
    left: int
    top: int


@cache
def load_font(name: str) -> hb.Font:
    return hb.Font(hb.Face((FONT_DIRECTORY / name).read_bytes()))


@lru_cache(maxsize=8192)
def shape_text(text: str, font_name: str, size_px: float) -> TextLine:
    """Shape one line. Text that `font_name` does not cover is set in REGULAR_FONT."""
    font = load_font(font_name)
    buffer = hb.Buffer()
    buffer.add_str(text)
    buffer.guess_segment_properties()
    # HarfBuzz would take the script from the first letter; its Thai shaper also handles Latin.
    if any("\u0e01" <= character <= "\u0e5b" for character in text):
        buffer.script = "Thai"
    hb.shape(font, buffer)
    glyph_ids = [info.codepoint for info in buffer.glyph_infos]
    if MISSING_GLYPH_ID in glyph_ids and font_name != REGULAR_FONT:
        return shape_text(text, REGULAR_FONT, size_px)

    scale = size_px / font.face.upem
    glyphs = []
    pen_x = 0
    for glyph_id, position in zip(glyph_ids, buffer.glyph_positions, strict=True):
        if glyph_id != MISSING_GLYPH_ID:
            glyphs.append(
                (glyph_id, (pen_x + position.x_offset) * scale, position.y_offset * scale)
            )
            pen_x += position.x_advance
    return TextLine(font_name, size_px, pen_x * scale, tuple(glyphs))


def rasterize_lines(lines: list[TextLine], line_height_px: float, angle_degrees: float) -> TextMask:
    """Draw centred `lines`, rotated anticlockwise around their common centre."""
    cos, sin = math.cos(math.radians(angle_degrees)), math.sin(math.radians(angle_degrees))
    rasterizer = hb.RasterDraw()
    for index, line in enumerate(lines):
        font = load_font(line.font_name)
        scale = line.size_px / font.face.upem
        middle_y = ((len(lines) - 1) / 2 - index) * line_height_px
        baseline_y = round(middle_y - line.size_px * BASELINE_RATIO)
        for glyph_id, glyph_x, glyph_y in line.glyphs:
            x, y = glyph_x - line.width_px / 2, glyph_y + baseline_y
            rotation = (cos * scale, sin * scale, -sin * scale, cos * scale)
            rasterizer.transform = (*rotation, x * cos - y * sin, x * sin + y * cos)
            rasterizer.draw_glyph(font, glyph_id)
    raster = rasterizer.render()
    extents = raster.extents
    size = (extents.width, extents.height)
    # HarfBuzz stores rows from bottom to top.
    image = Image.frombytes("L", size, raster.buffer, "raw", "L", extents.stride, -1)
    return TextMask(image, extents.x_origin, -extents.y_origin - extents.height)
