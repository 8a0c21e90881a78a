"""The renderer's input, which is the same with and without open data, and its file format."""

import json
from collections.abc import Iterable
from dataclasses import dataclass
from enum import StrEnum, auto
from io import BytesIO
from pathlib import Path
from typing import Any, Literal, NamedTuple

import numpy as np
import shapely
from shapely.geometry.base import BaseGeometry

from longtail.geodata.mercator import Bounds, Geometries
from longtail.media_files import write_atomically

MIN_ZOOM = 8
MAX_ZOOM = 17

Side = Literal["west", "east"]


class Layer(StrEnum):
    LAND = auto()
    URBAN = auto()
    FOREST = auto()
    PARK = auto()
    SAND = auto()
    RELIEF_60 = auto()
    RELIEF_130 = auto()
    RELIEF_210 = auto()
    RELIEF_290 = auto()
    RELIEF_370 = auto()
    CONTOUR = auto()
    INDEX_CONTOUR = auto()
    LAKE = auto()
    RIVER = auto()
    STREAM = auto()
    PAVEMENT = auto()
    BUILDING = auto()
    RUNWAY = auto()
    PIER = auto()
    PATH = auto()
    FOOTWAY = auto()
    SERVICE_ROAD = auto()
    MINOR_ROAD = auto()
    TERTIARY_ROAD = auto()
    SECONDARY_ROAD = auto()
    PRIMARY_ROAD = auto()
    # The overview's stand-ins for street-level detail.
    COARSE_ROAD = auto()
    GRID_AREA = auto()
    WATERLINE = auto()


class LabelKind(StrEnum):
    """In order of precedence where labels collide."""

    CITY = auto()
    SEA = auto()
    AREA = auto()
    LANDMARK = auto()
    ISLAND = auto()
    TOWN = auto()
    WATER = auto()
    NATURE = auto()
    MAJOR_ROAD = auto()
    VILLAGE = auto()
    MINOR_ROAD = auto()
    VENUE = auto()


class Label(NamedTuple):
    kind: LabelKind
    text: str
    x: float
    y: float
    min_zoom: int
    max_zoom: int = MAX_ZOOM
    second_line: str | None = None
    side: Side | None = None
    has_dot: bool = False
    # A road's label: the direction and length of the straight stretch that is centred on (x, y).
    angle_degrees: float = 0
    max_length_m: float | None = None


@dataclass(frozen=True)
class MapFeatures:
    # The extent that the features cover; the map fades out towards its edges.
    bounds: Bounds
    layers: dict[Layer, Geometries]
    labels: list[Label]


def extract_parts(geometries: Iterable[BaseGeometry], *, dimension: int) -> Geometries:
    """Return the single lines (`dimension` 1) or polygons (2) in any mix of collections."""
    parts = shapely.get_parts(shapely.get_parts(np.array(list(geometries), dtype=object)))
    matching_parts: Geometries = parts[
        (shapely.get_dimensions(parts) == dimension) & ~shapely.is_empty(parts)
    ]
    return matching_parts


def save_features(features: MapFeatures, path: Path) -> None:
    header = json.dumps({"bounds": features.bounds, "labels": features.labels})
    arrays: dict[str, Any] = {"header": np.frombuffer(header.encode(), np.uint8)}
    for layer, geometries in features.layers.items():
        collection = shapely.GeometryCollection(list(geometries))
        arrays[layer] = np.frombuffer(collection.wkb, np.uint8)
    buffer = BytesIO()
    np.savez(buffer, **arrays)
    write_atomically(path, buffer.getvalue())


def load_features(path: Path) -> MapFeatures:
    with np.load(path) as arrays:
        header = json.loads(arrays["header"].tobytes())
        layers = {
            layer: shapely.get_parts(shapely.from_wkb(arrays[layer].tobytes()))
            for layer in Layer
            if layer in arrays
        }
    labels = [Label(LabelKind(kind), *values) for kind, *values in header["labels"]]
    return MapFeatures(tuple(header["bounds"]), layers, labels)
