"""The map that the repository's own content draws: coast, hills, main roads and names."""

import json
from collections.abc import Sequence
from itertools import permutations
from pathlib import Path

import numpy as np
import shapely
from numpy.typing import ArrayLike, NDArray
from scipy import ndimage
from shapely.errors import ShapelyError
from shapely.geometry import shape
from shapely.geometry.base import BaseGeometry

from longtail.content_files import ContentError, RecordT, load_records
from longtail.content_paths import find_optional_paths, find_path
from longtail.geodata.mercator import Geometries, project_coordinates, project_geometry
from longtail.places.enums import Category, Kind
from longtail.places.models import Place
from longtail.regions.models import Area
from longtail.tiles.features import Layer, extract_parts
from longtail.tiles.records import LandRecord, RidgeRecord, RoadRecord
from longtail.tiles.relief import HeightGrid, build_band_layers

SMOOTHING_PASS_COUNT = 4
# Corners are rounded over a quarter of this length.
COAST_SEGMENT_LENGTH_M = 1100
WATERLINE_DISTANCES_M = (70, 170, 320)
PLACE_LAND_RADIUS_M = 50
SHORE_DISTANCE_M = 400
PATCH_BLEND_RADIUS_M = 150
BEACH_RADIUS_M = 800
BEACH_WIDTH_M = 70
URBAN_RADIUS_M = 240
MAX_ROAD_GAP_M = 300
MAX_PIER_LENGTH_M = 1000
GRID_CELL_SIZE_M = 80
# Hills fall to sea level within this distance of the coast.
COASTAL_SLOPE_M = 700


def load_map_records(directory: Path, file_name: str, schema: type[RecordT]) -> list[RecordT]:
    paths = find_optional_paths(directory, file_name)
    return [loaded.record for loaded in load_records(paths, schema)]


def smooth_line(line: BaseGeometry) -> shapely.LineString:
    """Round the corners with Chaikin's algorithm. The ends of an open line stay in position."""
    points = shapely.get_coordinates(line)
    for _ in range(SMOOTHING_PASS_COUNT):
        starts, ends = points[:-1], points[1:]
        cuts = np.stack([3 * starts + ends, starts + 3 * ends], axis=1).reshape(-1, 2) / 4
        parts = [cuts, cuts[:1]] if line.is_closed else [points[:1], cuts, points[-1:]]
        points = np.concatenate(parts)
    return shapely.LineString(points)


def read_outlines(directory: Path, areas: Sequence[Area]) -> list[BaseGeometry]:
    """Return the land in degrees. The areas' boundaries stand in for a missing coastline."""
    path = find_path(directory, "coastline.geojson")
    if not path.is_file():
        return [shape(area.boundary) for area in areas]
    try:
        outlines = [shape(item["geometry"]) for item in json.loads(path.read_bytes())["features"]]
    except (ValueError, KeyError, TypeError, ShapelyError) as error:
        raise ContentError(f"{path}: not a GeoJSON FeatureCollection: {error!r}") from error
    records = load_map_records(directory, "land.yaml", LandRecord)
    return outlines + [shapely.Polygon(record.waypoints) for record in records]


def insert_shore_points(ring: shapely.LinearRing, shore_points: Geometries) -> shapely.LinearRing:
    """Pull the outline, which cuts across bays, to the positions that are known to be on it."""
    near_points = shore_points[shapely.dwithin(shore_points, ring, SHORE_DISTANCE_M)]
    points = np.concatenate([shapely.points(ring.coords[:-1]), near_points])
    order = np.argsort(shapely.line_locate_point(ring, points), kind="stable")
    return shapely.LinearRing(shapely.get_coordinates(points[order]))


def build_land(
    outlines: list[BaseGeometry], place_points: Geometries, beach_points: Geometries
) -> BaseGeometry:
    outline = project_geometry(shapely.union_all([item.buffer(0) for item in outlines]))
    rings = [
        insert_shore_points(polygon.exterior, beach_points)
        for polygon in extract_parts([outline], dimension=2)
    ]
    smoothed_rings = [smooth_line(ring.segmentize(COAST_SEGMENT_LENGTH_M)) for ring in rings]
    land = shapely.union_all([shapely.Polygon(ring).buffer(0) for ring in smoothed_rings])
    # The outline's error would leave some places on the shore in the sea.
    shore_points = place_points[shapely.dwithin(place_points, land, SHORE_DISTANCE_M)]
    patches = shapely.buffer(shapely.shortest_line(shore_points, land), PLACE_LAND_RADIUS_M)
    return (
        shapely.union_all([land, *patches])
        .buffer(PATCH_BLEND_RADIUS_M)
        .buffer(-PATCH_BLEND_RADIUS_M)
    )


def build_ridge_grid(ridges: list[RidgeRecord], land: BaseGeometry) -> HeightGrid:
    lines = [shapely.LineString(project_coordinates(ridge.waypoints)) for ridge in ridges]
    margin_m = 2 * max(ridge.half_width_m for ridge in ridges)
    west, south, east, north = shapely.MultiLineString(lines).buffer(margin_m).bounds
    x, y = np.arange(west, east, GRID_CELL_SIZE_M), np.arange(south, north, GRID_CELL_SIZE_M)
    grid_x, grid_y = np.meshgrid(x, y)
    heights_m = np.zeros_like(grid_x)
    for ridge, line in zip(ridges, lines, strict=True):
        is_crest = shapely.contains_xy(smooth_line(line).buffer(GRID_CELL_SIZE_M), grid_x, grid_y)
        profile = np.exp(-((measure_distances(~is_crest) / ridge.half_width_m) ** 1.5))
        heights_m = np.maximum(heights_m, ridge.height_m * profile)
    coast_distances_m = measure_distances(shapely.contains_xy(land, grid_x, grid_y))
    heights_m *= np.minimum(coast_distances_m / COASTAL_SLOPE_M, 1)
    return HeightGrid(x, y, ndimage.gaussian_filter(heights_m, 2))


def measure_distances(mask: ArrayLike) -> NDArray[np.float64]:
    """Return each cell's distance in metres to the nearest cell that is false."""
    return np.asarray(ndimage.distance_transform_edt(np.asarray(mask), sampling=GRID_CELL_SIZE_M))


def build_roads(records: list[RoadRecord]) -> Geometries:
    """Smooth the roads, and extend each end to the nearby road that smoothing moved it off."""
    lines = [
        smooth_line(shapely.LineString(project_coordinates(item.waypoints))) for item in records
    ]
    extensions = [
        shapely.shortest_line(end, other)
        for line, other in permutations(lines, 2)
        for end in shapely.get_parts(line.boundary)
        if end.distance(other) < MAX_ROAD_GAP_M
    ]
    return extract_parts([*lines, *extensions], dimension=1)


def build_overview_layers(
    directory: Path, areas: Sequence[Area], places: Sequence[Place]
) -> dict[Layer, Geometries]:
    positions = np.reshape([(place.lng, place.lat) for place in places], (-1, 2))
    points = np.asarray(shapely.points(project_coordinates(positions)))
    beach_points = points[[place.category is Category.BEACH for place in places]]
    land = build_land(read_outlines(directory, areas), points, beach_points)

    beach_surroundings = shapely.union_all(shapely.buffer(beach_points, BEACH_RADIUS_M))
    shore = land.boundary.intersection(beach_surroundings)
    venue_points = points[[place.category.kind is not Kind.DO for place in places]]
    urban = shapely.union_all(shapely.buffer(venue_points, 2 * URBAN_RADIUS_M))
    # Shrinking by more than the growth keeps groups of venues and drops single ones.
    urban = urban.buffer(-2.1 * URBAN_RADIUS_M).buffer(1.2 * URBAN_RADIUS_M)
    roads = load_map_records(directory, "roads.yaml", RoadRecord)
    pier_points = points[[place.category is Category.TRANSPORT for place in places]]
    piers = shapely.shortest_line(
        pier_points[shapely.distance(pier_points, land) < MAX_PIER_LENGTH_M], land
    )
    waterlines = [land.buffer(distance_m).boundary for distance_m in WATERLINE_DISTANCES_M]

    layers = {
        Layer.LAND: extract_parts([land], dimension=2),
        Layer.GRID_AREA: extract_parts([land], dimension=2),
        Layer.SAND: extract_parts([shore.buffer(BEACH_WIDTH_M) & land], dimension=2),
        Layer.URBAN: extract_parts([urban & land], dimension=2),
        Layer.COARSE_ROAD: build_roads(roads),
        Layer.PIER: piers[shapely.length(piers) > 0],
        Layer.WATERLINE: extract_parts(waterlines, dimension=1),
    }
    if ridges := load_map_records(directory, "ridges.yaml", RidgeRecord):
        layers |= build_band_layers(build_ridge_grid(ridges, land), land)
    return layers
