"""Web Mercator (EPSG:3857), in whose metres all map geometry is held."""

import math
from typing import NamedTuple

import numpy as np
import shapely
from numpy.typing import ArrayLike, NDArray
from shapely.geometry.base import BaseGeometry

EARTH_RADIUS_M = 6_378_137
WORLD_SIZE_M = 2 * math.pi * EARTH_RADIUS_M

# West, south, east, north.
Bounds = tuple[float, float, float, float]
Coordinates = NDArray[np.float64]
Geometries = NDArray[np.object_]


class Tile(NamedTuple):
    """A tile of the XYZ scheme, whose `y` grows southwards."""

    zoom: int
    x: int
    y: int

    @property
    def bounds(self) -> Bounds:
        size_m = WORLD_SIZE_M / 2**self.zoom
        west = self.x * size_m - WORLD_SIZE_M / 2
        north = WORLD_SIZE_M / 2 - self.y * size_m
        return west, north - size_m, west + size_m, north

    @property
    def children(self) -> list["Tile"]:
        return [
            Tile(self.zoom + 1, 2 * self.x + column, 2 * self.y + row)
            for column in (0, 1)
            for row in (0, 1)
        ]


def project_coordinates(lng_lat_pairs: ArrayLike) -> Coordinates:
    lng, lat = np.radians(np.asarray(lng_lat_pairs, dtype=np.float64)).T
    return np.asarray(np.stack([lng, np.arcsinh(np.tan(lat))], axis=-1) * EARTH_RADIUS_M)


def unproject_coordinates(coordinates: ArrayLike) -> Coordinates:
    x, y = (np.asarray(coordinates, dtype=np.float64) / EARTH_RADIUS_M).T
    return np.asarray(np.degrees(np.stack([x, np.arctan(np.sinh(y))], axis=-1)))


def project_geometry(geometry: BaseGeometry) -> BaseGeometry:
    return shapely.transform(geometry, project_coordinates)


def project_bbox(bbox: Bounds) -> Bounds:
    west, south, east, north = project_coordinates([bbox[:2], bbox[2:]]).ravel().tolist()
    return west, south, east, north


def expand_bounds(bounds: Bounds, margin: float) -> Bounds:
    west, south, east, north = bounds
    return west - margin, south - margin, east + margin, north + margin


def get_ground_scale(y: float) -> float:
    """Return the metres on the ground that one Mercator metre spans at northing `y`."""
    return 1 / math.cosh(y / EARTH_RADIUS_M)


def get_tile_ranges(bbox: Bounds, zoom: int) -> tuple[range, range]:
    """Return the `x` and `y` ranges of the tiles that intersect `bbox`, given in degrees."""
    west, south, east, north = (value / WORLD_SIZE_M * 2**zoom for value in project_bbox(bbox))
    centre = 2**zoom / 2
    return (
        range(math.floor(centre + west), math.ceil(centre + east)),
        range(math.floor(centre - north), math.ceil(centre - south)),
    )


def list_tiles(bbox: Bounds, zooms: range) -> list[Tile]:
    tiles = []
    for zoom in zooms:
        x_range, y_range = get_tile_ranges(bbox, zoom)
        tiles += [Tile(zoom, x, y) for x in x_range for y in y_range]
    return tiles
