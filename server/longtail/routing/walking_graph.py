"""The graph on which phones route on foot."""

from itertools import pairwise

import numpy as np
import shapely

from longtail.geodata.basemap import Basemap
from longtail.geodata.mercator import Coordinates, unproject_coordinates
from longtail.routing.exclusions import NO_EXCLUSIONS
from longtail.routing.network import Indexes, build_network
from longtail.routing.schemas import WalkingGraph
from longtail.routing.ways import WALKING_KINDS, get_public_ways

FORMAT_VERSION = 1
UNITS_PER_DEGREE = 100_000
# A walker would be snapped to a smaller fragment and find no route; larger ones are islands.
MIN_COMPONENT_LENGTH_M = 1500


def convert_to_units(coordinates: Coordinates) -> Indexes:
    return np.round(unproject_coordinates(coordinates) * UNITS_PER_DEGREE).astype(np.intp)


def build_walking_graph(
    basemap: Basemap, excluded_area: shapely.Geometry = NO_EXCLUSIONS
) -> WalkingGraph | None:
    ways = get_public_ways(basemap, WALKING_KINDS, excluded_area)
    if not ways:
        return None
    network = build_network(np.array(list(ways)))
    is_connected = network.measure_components() >= MIN_COMPONENT_LENGTH_M
    if not is_connected.any():
        return None
    network = network.select_edges(is_connected)

    steps = np.diff(convert_to_units(shapely.get_coordinates(network.edge_lines)), axis=0)
    offsets = [0, *np.cumsum(shapely.get_num_coordinates(network.edge_lines)).tolist()]
    lengths_m = np.round(network.edge_lengths_m).astype(int).tolist()
    edges = [
        [start_node, end_node - start_node, length_m, *steps[start : end - 2].ravel().tolist()]
        for (start_node, end_node), length_m, (start, end) in zip(
            network.edge_nodes.tolist(), lengths_m, pairwise(offsets), strict=True
        )
    ]
    node_steps = np.diff(convert_to_units(network.node_coordinates), axis=0, prepend=0)
    return WalkingGraph(
        format_version=FORMAT_VERSION,
        units_per_degree=UNITS_PER_DEGREE,
        nodes=node_steps.ravel().tolist(),
        edges=sorted(edges),
    )
