"""Label candidates from the basemap's names."""

import math
import re
from collections import defaultdict
from collections.abc import Iterator
from itertools import pairwise

import shapely

from longtail.geodata.basemap import Basemap, Feature
from longtail.tiles.features import Label, LabelKind, extract_parts

# The label kind and lowest zoom for each source layer and its `kind_detail` or `kind`.
POINT_RULES = {
    ("places", "city"): (LabelKind.TOWN, 12),
    ("places", "town"): (LabelKind.TOWN, 12),
    ("places", "village"): (LabelKind.VILLAGE, 13),
    ("places", "quarter"): (LabelKind.VILLAGE, 14),
    ("places", "neighbourhood"): (LabelKind.VILLAGE, 15),
    ("earth", "island"): (LabelKind.ISLAND, 13),
    ("water", "bay"): (LabelKind.WATER, 14),
    ("water", "lake"): (LabelKind.WATER, 14),
    ("pois", "aerodrome"): (LabelKind.VENUE, 12),
    ("pois", "beach"): (LabelKind.NATURE, 15),
    ("pois", "cape"): (LabelKind.NATURE, 15),
    ("pois", "peak"): (LabelKind.NATURE, 14),
    ("pois", "park"): (LabelKind.NATURE, 16),
    ("pois", "hospital"): (LabelKind.VENUE, 15),
    ("pois", "mall"): (LabelKind.VENUE, 16),
    ("pois", "university"): (LabelKind.VENUE, 16),
    ("pois", "school"): (LabelKind.VENUE, 17),
}
ROAD_RULES = {
    "major_road": (LabelKind.MAJOR_ROAD, 14),
    "minor_road": (LabelKind.MINOR_ROAD, 15),
    "path": (LabelKind.MINOR_ROAD, 16),
}
TOWN_MAX_ZOOM = 14
MAX_NAME_LENGTH = 36
# Latin and Thai, which the fonts cover.
DRAWABLE_NAME = re.compile(r"[A-Za-z\u0e01-\u0e5b][ -~\u00c0-\u00ff\u0e01-\u0e5b’]{2,}")
ROAD_GRID_SIZE_M = 2
MIN_STRETCH_LENGTH_M = 50
# A stretch counts as straight within these deviations, which suit each range of zooms.
STRAIGHTNESS_RULES = [(14, 14, 22.0), (15, 15, 11.0), (16, 17, 4.5)]
ANCHOR_SPACING_M = 350


def get_name(feature: Feature) -> str | None:
    for key in ("name:en", "name"):
        name = str(feature.properties.get(key, "")).strip()
        if len(name) <= MAX_NAME_LENGTH and DRAWABLE_NAME.fullmatch(name):
            return name[0].upper() + name[1:]
    return None


def build_point_labels(basemap: Basemap) -> Iterator[Label]:
    for source_layer, features in basemap.features_by_layer.items():
        for feature in features:
            source_kind = feature.kind if source_layer == "pois" else feature.kind_detail
            rule = POINT_RULES.get((source_layer, source_kind or feature.kind))
            point = feature.geometry
            if rule and isinstance(point, shapely.Point) and (name := get_name(feature)):
                kind, min_zoom = rule
                label = Label(kind, name, point.x, point.y, min_zoom)
                if kind is LabelKind.TOWN:
                    local_name = feature.properties.get("name")
                    second_line = local_name if local_name != name else None
                    label = label._replace(max_zoom=TOWN_MAX_ZOOM, second_line=second_line)
                yield label


def build_stretch_labels(template: Label, line: shapely.LineString) -> Iterator[Label]:
    """Yield copies of `template` along each straight stretch of `line`, reading left to right."""
    for min_zoom, max_zoom, tolerance_m in STRAIGHTNESS_RULES:
        if max_zoom < template.min_zoom:
            continue
        for stretch in pairwise(line.simplify(tolerance_m).coords):
            (start_x, start_y), (end_x, end_y) = sorted(stretch)
            length_m = math.hypot(end_x - start_x, end_y - start_y)
            if length_m < MIN_STRETCH_LENGTH_M:
                continue
            interval_count = 2 * math.ceil(length_m / ANCHOR_SPACING_M / 2)
            for index in range(1, interval_count):
                ratio = index / interval_count
                yield template._replace(
                    x=start_x + (end_x - start_x) * ratio,
                    y=start_y + (end_y - start_y) * ratio,
                    min_zoom=max(min_zoom, template.min_zoom),
                    max_zoom=max_zoom,
                    angle_degrees=math.degrees(math.atan2(end_y - start_y, end_x - start_x)),
                    max_length_m=2 * length_m * min(ratio, 1 - ratio),
                )


def build_road_labels(basemap: Basemap) -> list[Label]:
    geometries_by_template = defaultdict(list)
    for feature in basemap.features_by_layer["roads"]:
        if feature.kind in ROAD_RULES and (name := get_name(feature)):
            kind, min_zoom = ROAD_RULES[feature.kind]
            text = re.sub(r" Road$", " Rd", name)
            geometries_by_template[Label(kind, text, 0, 0, min_zoom)].append(feature.geometry)
    labels: list[Label] = []
    for template, geometries in geometries_by_template.items():
        road = shapely.line_merge(shapely.union_all(geometries, grid_size=ROAD_GRID_SIZE_M))
        for line in extract_parts([road], dimension=1):
            labels += build_stretch_labels(template, line)
    return sorted(labels, key=lambda label: -(label.max_length_m or 0))


def build_basemap_labels(basemap: Basemap) -> list[Label]:
    return [*build_point_labels(basemap), *build_road_labels(basemap)]
