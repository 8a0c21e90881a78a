"""What is drawn at each zoom, from bottom to top. Widths are in points; a tile is 256 wide."""

from dataclasses import dataclass

import numpy as np

from longtail.tiles.features import MAX_ZOOM, MIN_ZOOM, Layer


@dataclass(frozen=True)
class Fill:
    layer: Layer
    colour: str
    min_zoom: int = MIN_ZOOM


@dataclass(frozen=True)
class Dots:
    """A regular grid of dots inside the layer's polygons."""

    layer: Layer
    colour: str
    min_zoom: int


@dataclass(frozen=True)
class Stroke:
    layer: Layer
    colour: str
    # Interpolated between the listed zooms, of which the first is the lowest one drawn.
    widths_by_zoom: dict[int, float]
    opacity: float = 1
    is_dashed: bool = False
    max_zoom: int = MAX_ZOOM

    @property
    def min_zoom(self) -> int:
        return min(self.widths_by_zoom)

    def get_width(self, zoom: int) -> float:
        return float(np.interp(zoom, list(self.widths_by_zoom), list(self.widths_by_zoom.values())))


def build_casing(road: Stroke, colour: str, min_zoom: int) -> Stroke:
    widths = {zoom: road.get_width(zoom) + 1 for zoom in range(min_zoom, MAX_ZOOM + 1)}
    return Stroke(road.layer, colour, widths, max_zoom=road.max_zoom)


PIER = Stroke(Layer.PIER, "land", {13: 0.8, 15: 2, 17: 5})
SERVICE_ROAD = Stroke(Layer.SERVICE_ROAD, "road", {14: 0.6, 15: 1.2, 16: 2.2, 17: 4})
MINOR_ROAD = Stroke(Layer.MINOR_ROAD, "road", {11: 0.25, 13: 0.8, 14: 1.5, 15: 2.8, 16: 4.8, 17: 8})
TERTIARY_ROAD = Stroke(Layer.TERTIARY_ROAD, "road", {10: 0.4, 13: 1.6, 15: 4.4, 16: 7, 17: 11})
SECONDARY_ROAD = Stroke(Layer.SECONDARY_ROAD, "road_major", {10: 0.5, 13: 2, 15: 5, 16: 8, 17: 12})
PRIMARY_ROAD = Stroke(Layer.PRIMARY_ROAD, "road_major", {8: 0.6, 13: 2.8, 15: 6, 16: 9, 17: 14})
COARSE_ROAD = Stroke(Layer.COARSE_ROAD, "road_major", {9: 0.6, 11: 1.6, 14: 4}, max_zoom=14)

RULES: list[Fill | Dots | Stroke] = [
    Stroke(Layer.LAND, "water_shelf", {8: 4, 11: 13, 14: 36, 17: 72}),
    Stroke(Layer.LAND, "water_shallow", {8: 2, 11: 6, 14: 16, 17: 34}),
    Stroke(Layer.WATERLINE, "coastline", {14: 0.5, 17: 0.7}, opacity=0.55),
    Stroke(Layer.LAND, "coastline", {8: 0.8, 12: 1.2, 17: 2}),
    Fill(Layer.LAND, "land"),
    Fill(Layer.FOREST, "forest"),
    Fill(Layer.URBAN, "urban"),
    Fill(Layer.RELIEF_60, "forest"),
    Fill(Layer.RELIEF_130, "relief_130"),
    Fill(Layer.RELIEF_210, "relief_210"),
    Fill(Layer.RELIEF_290, "relief_290"),
    Fill(Layer.RELIEF_370, "relief_370"),
    Fill(Layer.PARK, "park", min_zoom=12),
    Fill(Layer.SAND, "sand"),
    Dots(Layer.GRID_AREA, "footpath", min_zoom=15),
    Stroke(Layer.CONTOUR, "contour", {14: 0.4, 17: 0.7}, opacity=0.45),
    Stroke(Layer.INDEX_CONTOUR, "contour", {13: 0.4, 14: 0.7, 17: 1.1}, opacity=0.7),
    Stroke(Layer.STREAM, "water", {14: 0.6, 17: 1.8}),
    Stroke(Layer.RIVER, "water", {12: 0.5, 15: 1.6, 17: 4}),
    Fill(Layer.LAKE, "water"),
    Fill(Layer.PAVEMENT, "urban", min_zoom=14),
    Fill(Layer.BUILDING, "building", min_zoom=16),
    Stroke(Layer.RUNWAY, "road_casing", {10: 1, 13: 4, 15: 12, 17: 40}),
    Stroke(Layer.PATH, "footpath", {14: 0.6, 17: 1.2}, opacity=0.85, is_dashed=True),
    Stroke(Layer.FOOTWAY, "footpath", {16: 0.7, 17: 1}, opacity=0.7, is_dashed=True),
    build_casing(PIER, "coastline", min_zoom=13),
    build_casing(SERVICE_ROAD, "road_casing", min_zoom=16),
    build_casing(MINOR_ROAD, "road_casing", min_zoom=15),
    build_casing(TERTIARY_ROAD, "road_casing", min_zoom=12),
    build_casing(SECONDARY_ROAD, "road_major_casing", min_zoom=12),
    build_casing(PRIMARY_ROAD, "road_major_casing", min_zoom=10),
    build_casing(COARSE_ROAD, "road_major_casing", min_zoom=10),
    PIER,
    SERVICE_ROAD,
    MINOR_ROAD,
    TERTIARY_ROAD,
    SECONDARY_ROAD,
    PRIMARY_ROAD,
    COARSE_ROAD,
]
