"""Chooses the labels of a whole zoom level at once, so that neighbouring tiles agree on them."""

import math
import re
import textwrap
from collections import defaultdict
from dataclasses import dataclass
from itertools import product

import numpy as np
import shapely
from shapely import affinity

from longtail.geodata.mercator import WORLD_SIZE_M, expand_bounds
from longtail.tiles.canvas import PIXELS_PER_POINT, TILE_SIZE_PX
from longtail.tiles.features import Label, LabelKind
from longtail.tiles.text import BOLD_FONT, ITALIC_FONT, REGULAR_FONT, TextLine, shape_text


@dataclass(frozen=True)
class LabelStyle:
    font_name: str
    size_pt: float
    colour: str
    halo_colour: str | None = "land"
    # Space that stays free of other labels.
    padding_pt: float = 5
    # The same name is not repeated within this distance.
    repeat_distance_pt: float = 190
    # Vertical offsets of the text's near edge, tried in order; positive is below the position.
    offsets_pt: tuple[float, ...] = (0,)


LABEL_STYLES = {
    LabelKind.CITY: LabelStyle(BOLD_FONT, 14, "label", padding_pt=2),
    LabelKind.SEA: LabelStyle(ITALIC_FONT, 12.5, "water_label", halo_colour=None),
    LabelKind.AREA: LabelStyle(BOLD_FONT, 12, "label", padding_pt=2),
    # The app draws a pin of radius 15 on a landmark's position.
    LabelKind.LANDMARK: LabelStyle(BOLD_FONT, 10.5, "label", offsets_pt=(16, -16)),
    LabelKind.ISLAND: LabelStyle(REGULAR_FONT, 11, "label"),
    LabelKind.TOWN: LabelStyle(BOLD_FONT, 11.5, "label", padding_pt=12, repeat_distance_pt=700),
    LabelKind.WATER: LabelStyle(ITALIC_FONT, 11, "water_label", halo_colour="water_shallow"),
    LabelKind.NATURE: LabelStyle(REGULAR_FONT, 10.5, "nature_label", repeat_distance_pt=500),
    LabelKind.MAJOR_ROAD: LabelStyle(REGULAR_FONT, 10, "label", padding_pt=3),
    LabelKind.VILLAGE: LabelStyle(REGULAR_FONT, 10.5, "label_muted", padding_pt=14),
    LabelKind.MINOR_ROAD: LabelStyle(REGULAR_FONT, 9.5, "label_muted", padding_pt=4),
    LabelKind.VENUE: LabelStyle(REGULAR_FONT, 10, "label_muted"),
}
DOT_STYLE = LabelStyle(BOLD_FONT, 20, "footpath", padding_pt=3)
PRECEDENCE = {kind: index for index, kind in enumerate(LabelKind)}
SECOND_LINE_MIN_ZOOM = 12
SECOND_LINE_SIZE_RATIO = 0.9
LINE_HEIGHT_RATIO = 1.2
# Thai stacks marks above and below its letters.
BILINGUAL_LINE_HEIGHT_RATIO = 1.3
WRAP_COLUMN_COUNT = 18
SIDE_MAX_ZOOM = 12
SIDE_OFFSET_PT = 20


@dataclass(frozen=True)
class PositionedLabel:
    """Positions are whole pixels from the world's top left corner."""

    style: LabelStyle
    lines: list[TextLine]
    line_height_px: float
    x: int
    y: int
    angle_degrees: float
    box: shapely.Polygon


def wrap_text(text: str) -> list[str]:
    """Break at spaces into lines of similar length."""
    line_count = math.ceil(len(text) / WRAP_COLUMN_COUNT)
    width = len(text) if line_count == 1 else len(text) // line_count + 4
    return textwrap.wrap(text, width, break_long_words=False, break_on_hyphens=False)


def build_candidates(label: Label, zoom: int) -> list[PositionedLabel]:
    style = LABEL_STYLES[label.kind]
    pixel_size_m = WORLD_SIZE_M / 2**zoom / TILE_SIZE_PX
    size_px = style.size_pt * PIXELS_PER_POINT
    texts = [label.text] if label.max_length_m else wrap_text(label.text)
    lines = [shape_text(text, style.font_name, size_px) for text in texts]
    line_height_px = size_px * LINE_HEIGHT_RATIO
    if label.second_line and zoom >= SECOND_LINE_MIN_ZOOM:
        lines.append(shape_text(label.second_line, REGULAR_FONT, size_px * SECOND_LINE_SIZE_RATIO))
        line_height_px = size_px * BILINGUAL_LINE_HEIGHT_RATIO
    width_px = max(line.width_px for line in lines)
    if not width_px or (label.max_length_m and width_px * pixel_size_m > label.max_length_m):
        return []

    half_height_px = len(lines) * line_height_px / 2
    padding_px = style.padding_pt * PIXELS_PER_POINT
    reach_x, reach_y = width_px / 2 + padding_px, half_height_px + padding_px
    x = round((WORLD_SIZE_M / 2 + label.x) / pixel_size_m)
    if label.side and zoom <= SIDE_MAX_ZOOM:
        shift_px = round(width_px / 2 + SIDE_OFFSET_PT * PIXELS_PER_POINT)
        x += shift_px if label.side == "east" else -shift_px
    candidates = []
    for offset_pt in style.offsets_pt:
        offset_px = offset_pt * PIXELS_PER_POINT + int(np.sign(offset_pt)) * half_height_px
        y = round((WORLD_SIZE_M / 2 - label.y) / pixel_size_m + offset_px)
        box = shapely.box(x - reach_x, y - reach_y, x + reach_x, y + reach_y)
        if label.angle_degrees:
            box = affinity.rotate(box, -label.angle_degrees, (x, y))
        candidates.append(
            PositionedLabel(style, lines, line_height_px, x, y, label.angle_degrees, box)
        )
    return candidates


def build_dot(label: Label, zoom: int) -> PositionedLabel:
    pixel_size_m = WORLD_SIZE_M / 2**zoom / TILE_SIZE_PX
    x = round((WORLD_SIZE_M / 2 + label.x) / pixel_size_m)
    y = round((WORLD_SIZE_M / 2 - label.y) / pixel_size_m)
    line = shape_text("•", DOT_STYLE.font_name, DOT_STYLE.size_pt * PIXELS_PER_POINT)
    box = shapely.box(*expand_bounds((x, y, x, y), DOT_STYLE.padding_pt * PIXELS_PER_POINT))
    return PositionedLabel(DOT_STYLE, [line], line.size_px, x, y, 0, box)


def list_covered_tiles(label: PositionedLabel) -> list[tuple[int, int]]:
    # Glyphs and their halo can reach beyond a tight box.
    left, top, right, bottom = expand_bounds(label.box.bounds, label.line_height_px / 2)
    x_range = range(int(left // TILE_SIZE_PX), int(right // TILE_SIZE_PX) + 1)
    y_range = range(int(top // TILE_SIZE_PX), int(bottom // TILE_SIZE_PX) + 1)
    return list(product(x_range, y_range))


def has_collision(label: PositionedLabel, others: list[PositionedLabel]) -> bool:
    return any(shapely.intersects(label.box, [other.box for other in others]))


def lay_out_labels(labels: list[Label], zoom: int) -> dict[tuple[int, int], list[PositionedLabel]]:
    """Return the labels that touch each tile `(x, y)`. Within a kind, earlier `labels` win."""
    labels_by_tile: dict[tuple[int, int], list[PositionedLabel]] = defaultdict(list)
    positions_by_name: dict[str, list[tuple[float, float]]] = defaultdict(list)
    point_size_m = WORLD_SIZE_M / 2**zoom / TILE_SIZE_PX * PIXELS_PER_POINT
    visible_labels = [label for label in labels if label.min_zoom <= zoom <= label.max_zoom]
    for label in sorted(visible_labels, key=lambda item: PRECEDENCE[item.kind]):
        # The Thai name identifies a place whose Latin spellings differ.
        positions = positions_by_name[re.sub(r"\s", "", label.second_line or label.text).lower()]
        repeat_distance_m = LABEL_STYLES[label.kind].repeat_distance_pt * point_size_m
        if any(math.dist(other, (label.x, label.y)) < repeat_distance_m for other in positions):
            continue
        dots = [build_dot(label, zoom)] if label.has_dot else []
        for candidate in build_candidates(label, zoom):
            parts = [
                (tile, part) for part in (candidate, *dots) for tile in list_covered_tiles(part)
            ]
            if not any(has_collision(part, labels_by_tile[tile]) for tile, part in parts):
                for tile, part in parts:
                    labels_by_tile[tile].append(part)
                positions.append((label.x, label.y))
                break
    return dict(labels_by_tile)
