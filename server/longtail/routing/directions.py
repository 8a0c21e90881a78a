"""Routes and travel times by car, with straight-line estimates. It needs no database."""

from collections.abc import Sequence
from pathlib import Path

import numpy as np
import shapely
from numpy.typing import NDArray

from longtail.geodata.mercator import get_ground_scale, project_coordinates, unproject_coordinates
from longtail.routing.driving_graph import load_driving_graph
from longtail.routing.schemas import Directions, LinePoint, Position

MEAN_EARTH_RADIUS_M = 6_371_000
# Straight-line metres per second of driving, after Phuket's detours around its hills.
ESTIMATE_SPEED_MPS = 22 / 3.6
LINE_TOLERANCE_M = 2
COORDINATE_DECIMAL_COUNT = 6


def measure_straight_distances(
    origins: Sequence[Position], destinations: Sequence[Position] | None = None
) -> NDArray[np.float64]:
    """Return the great-circle metres from each origin to each destination, or to each origin."""
    lat, lng = np.radians(np.reshape(origins, (-1, 2))).T
    end_lat, end_lng = np.radians(np.reshape(destinations or origins, (-1, 2))).T
    lat_terms = np.sin(np.subtract.outer(lat, end_lat) / 2) ** 2
    lng_terms = (
        np.outer(np.cos(lat), np.cos(end_lat)) * np.sin(np.subtract.outer(lng, end_lng) / 2) ** 2
    )
    return np.asarray(
        2 * MEAN_EARTH_RADIUS_M * np.arcsin(np.sqrt(lat_terms + lng_terms).clip(max=1))
    )


def estimate_directions(origin: Position, destination: Position) -> Directions:
    distance_m = measure_straight_distances([origin, destination])[0, 1]
    return Directions(
        line=[LinePoint(lat=lat, lng=lng) for lat, lng in (origin, destination)],
        distance_m=round(distance_m),
        duration_s=round(distance_m / ESTIMATE_SPEED_MPS),
        is_estimate=True,
    )


def compute_directions(
    graph_path: Path | None, origin: Position, destination: Position
) -> Directions:
    if graph_path is None or origin == destination:
        return estimate_directions(origin, destination)
    route = load_driving_graph(graph_path).find_route(origin, destination)
    if route is None:
        return estimate_directions(origin, destination)
    coordinates, duration_s = route
    start, end = project_coordinates([(lng, lat) for lat, lng in (origin, destination)])
    line = shapely.LineString([start, *coordinates, end])
    points = unproject_coordinates(shapely.get_coordinates(line.simplify(LINE_TOLERANCE_M)))
    return Directions(
        line=[LinePoint(lat=lat, lng=lng) for lng, lat in points.round(COORDINATE_DECIMAL_COUNT)],
        distance_m=round(line.length * get_ground_scale(start[1])),
        duration_s=round(duration_s),
        is_estimate=False,
    )


def compute_durations(graph_path: Path | None, positions: Sequence[Position]) -> NDArray[np.int64]:
    distances_m = measure_straight_distances(positions)
    durations_s = distances_m / ESTIMATE_SPEED_MPS
    if graph_path and positions:
        road_durations_s = load_driving_graph(graph_path).compute_durations(positions)
        has_route = np.isfinite(road_durations_s) & (distances_m > 0)
        durations_s = np.where(has_route, road_durations_s, durations_s)
    return np.round(durations_s).astype(np.int64)
