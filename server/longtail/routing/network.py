"""Connects loose lines into a graph of junctions and the edges between them."""

from dataclasses import dataclass

import numpy as np
import shapely
from numpy.typing import NDArray
from scipy.sparse import coo_array
from scipy.sparse.csgraph import connected_components

from longtail.geodata.mercator import Coordinates, Geometries, get_ground_scale

GRID_SIZE_M = 1
# Lines are cut at tile edges and simplified, so an end can miss the way that it joins by this much.
MAX_GAP_M = 1.5
SIMPLIFY_TOLERANCE_M = 1.5

Indexes = NDArray[np.intp]


@dataclass(frozen=True)
class Network:
    node_coordinates: Coordinates
    # Row `i` holds the nodes at the start and the end of `edge_lines[i]`.
    edge_nodes: Indexes
    edge_lines: Geometries

    @classmethod
    def from_edge_lines(cls, edge_lines: Geometries) -> "Network":
        coordinates, indexes = np.unique(get_line_ends(edge_lines), axis=0, return_inverse=True)
        return cls(coordinates, indexes.reshape(-1, 2), edge_lines)

    @property
    def edge_lengths_m(self) -> NDArray[np.float64]:
        return shapely.length(self.edge_lines) * get_ground_scale(self.node_coordinates[0, 1])

    def measure_components(self) -> NDArray[np.float64]:
        """Return for each edge the total length in metres of the edges connected to it."""
        node_count = len(self.node_coordinates)
        links = (np.ones(len(self.edge_nodes)), (self.edge_nodes[:, 0], self.edge_nodes[:, 1]))
        matrix = coo_array(links, shape=(node_count, node_count))
        _, node_components = connected_components(matrix, directed=False)
        edge_components = node_components[self.edge_nodes[:, 0]]
        return np.bincount(edge_components, self.edge_lengths_m)[edge_components].astype(float)

    def select_edges(self, is_selected: NDArray[np.bool_]) -> "Network":
        return Network.from_edge_lines(self.edge_lines[is_selected])


def get_line_ends(lines: Geometries) -> Coordinates:
    """Return the start and the end of each line in turn."""
    ends = np.column_stack([shapely.get_point(lines, 0), shapely.get_point(lines, -1)])
    return shapely.get_coordinates(ends)


def build_gap_lines(lines: Geometries) -> Geometries:
    ends = np.asarray(shapely.points(get_line_ends(lines)))
    end_indexes, line_indexes = shapely.STRtree(lines).query(ends, "dwithin", MAX_GAP_M)
    gap_lines: Geometries = shapely.shortest_line(ends[end_indexes], lines[line_indexes])
    return gap_lines[shapely.length(gap_lines) > 0]


def build_network(lines: Geometries) -> Network:
    """Join `lines` wherever they meet or cross, and merge the pieces between junctions."""
    all_lines = shapely.MultiLineString([*lines, *build_gap_lines(lines)])
    noded_lines = shapely.union_all([all_lines], grid_size=GRID_SIZE_M)
    edge_lines = shapely.get_parts(shapely.line_merge(noded_lines))
    return Network.from_edge_lines(shapely.simplify(edge_lines, SIMPLIFY_TOLERANCE_M))
