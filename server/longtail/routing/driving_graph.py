"""Fastest routes by car. One-way restrictions are ignored, because their data is unverified."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import lru_cache
from io import BytesIO
from itertools import combinations, pairwise
from pathlib import Path
from typing import Any

import numpy as np
import shapely
from numpy.typing import NDArray
from scipy.sparse import csr_array
from scipy.sparse.csgraph import dijkstra
from shapely.ops import substring

from longtail.geodata.basemap import Basemap
from longtail.geodata.mercator import Coordinates, project_coordinates
from longtail.routing.exclusions import NO_EXCLUSIONS
from longtail.routing.network import Indexes, Network, build_network
from longtail.routing.schemas import Position
from longtail.routing.ways import DRIVING_SPEEDS_KMH, get_public_ways

MAX_SNAP_DISTANCE_M = 1000
# Covers the way between a position and the nearest road.
OFF_ROAD_SPEED_MPS = 2.5
# SciPy reads a weight of zero as a missing link.
MIN_LINK_DURATION_S = 0.001
LOADED_GRAPH_COUNT = 4

Durations = NDArray[np.float64]


@dataclass(frozen=True)
class Links:
    """Parts of edges. `ratios` holds where along its edge each link starts and ends, 0 to 1."""

    nodes: Indexes
    edge_indexes: Indexes
    ratios: NDArray[np.float64]


def find_needed_links(link_nodes: Indexes, first_position_node: int) -> NDArray[np.bool_]:
    """Exclude dead ends that lead to no position; a search from many positions repays it."""
    is_needed = np.ones(len(link_nodes), dtype=bool)
    while True:
        is_dead_end = (
            np.bincount(link_nodes[is_needed].ravel(), minlength=link_nodes.max() + 1) == 1
        )
        is_dead_end[first_position_node:] = False
        is_removable = is_needed & is_dead_end[link_nodes].any(axis=1)
        if not is_removable.any():
            return is_needed
        is_needed &= ~is_removable


class DrivingGraph:
    def __init__(self, network: Network, edge_durations_s: Durations) -> None:
        self._network = network
        self._edge_durations_s = edge_durations_s
        self._tree = shapely.STRtree(network.edge_lines)
        self._node_count = len(network.node_coordinates)

    def link_positions(self, positions: Sequence[Position]) -> tuple[Links, Durations]:
        """Add a node for each position, on its nearest edge and numbered after the junctions.

        Also returns the time from each position to its node: infinite when far from any road.
        """
        points = np.asarray(
            shapely.points(project_coordinates([(p.lng, p.lat) for p in positions]))
        )
        edges = self._tree.nearest(points)
        lines = self._network.edge_lines[edges]
        ratios = shapely.line_locate_point(lines, points, normalized=True)
        distances_m = shapely.distance(lines, points)

        rows: list[tuple[Any, ...]] = [
            (self._node_count + index, junction, edge, ratios[index], end_ratio)
            for index, edge in enumerate(edges)
            for end_ratio, junction in enumerate(self._network.edge_nodes[edge])
        ]
        rows += [
            (self._node_count + first, self._node_count + second, edge, *ratios[[first, second]])
            for edge in np.unique(edges)
            for first, second in combinations(np.flatnonzero(edges == edge), 2)
        ]
        added = np.array(rows)
        edge_count = len(self._edge_durations_s)
        links = Links(
            nodes=np.concatenate([self._network.edge_nodes, added[:, :2].astype(np.intp)]),
            edge_indexes=np.concatenate([np.arange(edge_count), added[:, 2].astype(np.intp)]),
            ratios=np.concatenate([np.tile([0.0, 1.0], (edge_count, 1)), added[:, 3:]]),
        )
        is_near = distances_m <= MAX_SNAP_DISTANCE_M
        return links, np.where(is_near, distances_m / OFF_ROAD_SPEED_MPS, np.inf)

    def measure_links(self, links: Links) -> Durations:
        shares = np.abs(links.ratios[:, 1] - links.ratios[:, 0])
        durations_s: Durations = self._edge_durations_s[links.edge_indexes] * shares
        return durations_s.clip(min=MIN_LINK_DURATION_S)

    def build_adjacency(self, links: Links, indexes: Indexes) -> csr_array:
        durations_s = self.measure_links(links)
        indexes = indexes[np.argsort(durations_s[indexes])]
        # SciPy would add up parallel links, so only the fastest of each pair of nodes is kept.
        size = int(links.nodes.max()) + 1
        rows, columns = np.sort(links.nodes[indexes]).T
        _, kept = np.unique(rows * size + columns, return_index=True)
        weights = durations_s[indexes[kept]]
        return csr_array((weights, (rows[kept], columns[kept])), shape=(size, size))

    def compute_durations(self, positions: Sequence[Position]) -> Durations:
        """Return the seconds between all `positions`; infinite where there is no route."""
        links, access_durations_s = self.link_positions(positions)
        nodes = self._node_count + np.arange(len(positions))
        needed_indexes = np.flatnonzero(find_needed_links(links.nodes, self._node_count))
        durations_s = dijkstra(
            self.build_adjacency(links, needed_indexes), directed=False, indices=nodes
        )[:, nodes]
        return durations_s + np.add.outer(access_durations_s, access_durations_s)

    def find_route(
        self, origin: Position, destination: Position
    ) -> tuple[Coordinates, float] | None:
        """Return the Mercator line along the roads and its seconds, or None without a route."""
        links, access_durations_s = self.link_positions([origin, destination])
        origin_node, destination_node = self._node_count, self._node_count + 1
        [durations_s], [next_nodes] = dijkstra(
            self.build_adjacency(links, np.arange(len(links.nodes))),
            directed=False,
            indices=[destination_node],
            return_predecessors=True,
        )
        duration_s = float(durations_s[origin_node] + access_durations_s.sum())
        if not np.isfinite(duration_s):
            return None
        nodes = [origin_node]
        while nodes[-1] != destination_node:
            nodes.append(int(next_nodes[nodes[-1]]))
        return self.trace_line(links, nodes), duration_s

    def trace_line(self, links: Links, nodes: list[int]) -> Coordinates:
        durations_s = self.measure_links(links)
        indexes = np.flatnonzero(np.isin(links.nodes, nodes).all(axis=1))
        slowest_first = indexes[np.argsort(-durations_s[indexes])]
        index_by_nodes = {frozenset(links.nodes[index].tolist()): index for index in slowest_first}
        parts = []
        for start_node, end_node in pairwise(nodes):
            index = index_by_nodes[frozenset((start_node, end_node))]
            step = 1 if links.nodes[index, 0] == start_node else -1
            start_ratio, end_ratio = links.ratios[index, ::step]
            line = self._network.edge_lines[links.edge_indexes[index]]
            parts.append(substring(line, start_ratio, end_ratio, normalized=True))
        return shapely.get_coordinates(parts)


def encode_driving_graph(
    basemap: Basemap, excluded_area: shapely.Geometry = NO_EXCLUSIONS
) -> bytes | None:
    """Return the file of the largest connected road network, or None without roads."""
    ways = get_public_ways(basemap, DRIVING_SPEEDS_KMH, excluded_area)
    if not ways:
        return None
    lines = np.array(list(ways))
    network = build_network(lines)
    component_lengths_m = network.measure_components()
    network = network.select_edges(component_lengths_m == component_lengths_m.max())

    midpoints = shapely.line_interpolate_point(network.edge_lines, 0.5, normalized=True)
    speeds_mps = np.array([DRIVING_SPEEDS_KMH[kind] / 3.6 for kind in ways.values()])
    durations_s = network.edge_lengths_m / speeds_mps[shapely.STRtree(lines).nearest(midpoints)]
    wkb = shapely.MultiLineString(list(network.edge_lines)).wkb
    buffer = BytesIO()
    np.savez(buffer, lines=np.frombuffer(wkb, np.uint8), durations_s=durations_s)
    return buffer.getvalue()


@lru_cache(maxsize=LOADED_GRAPH_COUNT)
def load_driving_graph(path: Path) -> DrivingGraph:
    with np.load(path) as arrays:
        lines = shapely.get_parts(shapely.from_wkb(arrays["lines"].tobytes()))
        return DrivingGraph(Network.from_edge_lines(lines), arrays["durations_s"])
