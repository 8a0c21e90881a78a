"""The `compute_` functions use this process's CPU, so they belong in Celery tasks."""

from collections.abc import Sequence
from pathlib import Path

import numpy as np
from numpy.typing import NDArray

from longtail.extensions import db
from longtail.process_pool import ProcessPool
from longtail.regions.models import Region
from longtail.regions.service import list_live_regions
from longtail.routing import directions
from longtail.routing.models import RoutingGraph
from longtail.routing.schemas import Directions, Position
from longtail.routing.storage import get_driving_path, get_graph_directory, get_walking_path

routing_pool = ProcessPool(1)


def find_walking_graph_path(region: Region) -> Path | None:
    """Return the gzipped JSON file, whose name changes with its content."""
    graph = db.session.get(RoutingGraph, region.id)
    return get_walking_path(get_graph_directory(), graph.digest) if graph else None


def find_driving_graph_path(region: Region) -> Path | None:
    graph = db.session.get(RoutingGraph, region.id)
    return get_driving_path(get_graph_directory(), graph.digest) if graph else None


def find_driving_graph_path_at(position: Position) -> Path | None:
    for region in list_live_regions():
        if region.bbox:
            west, south, east, north = region.bbox
            if west <= position.lng <= east and south <= position.lat <= north:
                return find_driving_graph_path(region)
    return None


def compute_travel_times(region: Region, positions: Sequence[Position]) -> NDArray[np.int64]:
    """Return the symmetric matrix of seconds by car, estimated where no road route is known."""
    return directions.compute_durations(find_driving_graph_path(region), positions)


def fetch_directions(
    graph_path: Path | None, origin: Position, destination: Position
) -> Directions:
    """Return the route without blocking a web process: a pool process searches the graph."""
    if graph_path is None:
        return directions.estimate_directions(origin, destination)
    return routing_pool.run_function(directions.compute_directions, graph_path, origin, destination)
