"""Reads a Protomaps Basemap archive into one seamless set of features."""

import gzip
import zlib
from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date
from functools import cached_property
from pathlib import Path
from typing import Any

import mapbox_vector_tile
import numpy as np
import shapely
from google.protobuf.message import DecodeError
from pmtiles.reader import MemorySource, Reader, all_tiles
from pmtiles.tile import MagicNumberNotFound, SpecVersionUnsupported
from pydantic_core import to_json
from shapely.geometry.base import BaseGeometry

from longtail.content_files import ContentError
from longtail.geodata.mercator import Bounds, Tile
from longtail.media_files import compute_digest

LAYER_NAMES = ("earth", "water", "landuse", "roads", "buildings", "places", "pois")
# Polygons overlap their neighbours by this share of a tile, so that no hairline shows between them.
POLYGON_OVERLAP_RATIO = 1 / 128
READ_ERRORS = (
    MagicNumberNotFound,
    SpecVersionUnsupported,
    DecodeError,
    zlib.error,
    OSError,
    EOFError,
    IndexError,
    ValueError,
)


@dataclass(frozen=True)
class Feature:
    geometry: BaseGeometry
    properties: dict[str, Any]
    source_zoom: int

    @property
    def kind(self) -> str:
        return str(self.properties.get("kind", ""))

    @property
    def kind_detail(self) -> str:
        return str(self.properties.get("kind_detail", ""))


def decode_features(tile: Tile, data: bytes, area: BaseGeometry) -> Iterator[tuple[str, Feature]]:
    """Yield the layer name and feature of everything in `area`, a part of the tile."""
    west, south, east, _ = tile.bounds
    overlap_m = (east - west) * POLYGON_OVERLAP_RATIO
    polygon_area = area.buffer(overlap_m, join_style="mitre")
    shapely.prepare([area, polygon_area])
    layers = mapbox_vector_tile.decode(gzip.decompress(data))
    for name in LAYER_NAMES:
        if name not in layers:
            continue
        features = layers[name]["features"]
        unit_m = (east - west) / layers[name]["extent"]
        geometries = shapely.from_geojson(
            [to_json(item["geometry"]) for item in features], on_invalid="ignore"
        )
        coordinates = shapely.get_coordinates(geometries) * unit_m + (west, south)
        geometries = shapely.make_valid(shapely.set_coordinates(geometries, coordinates))
        clip_areas = np.where(shapely.area(geometries) > 0, np.array(polygon_area), np.array(area))
        is_cut = ~shapely.contains(clip_areas, geometries)
        geometries[is_cut] = shapely.intersection(geometries[is_cut], clip_areas[is_cut])
        for index in np.flatnonzero(shapely.get_num_coordinates(geometries)):
            yield name, Feature(geometries[index], features[index]["properties"], tile.zoom)


class Basemap:
    """Decodes its tiles on first use, which an import of an unchanged file never reaches."""

    def __init__(self, path: Path) -> None:
        self.path = path
        self._data = path.read_bytes()
        self.digest = compute_digest(self._data)
        try:
            tiles = all_tiles(MemorySource(self._data))
            self.data_by_tile: dict[Tile, bytes] = {Tile(*key): data for key, data in tiles}
        except READ_ERRORS as error:
            raise self.build_error(error) from error

    def build_error(self, error: Exception) -> ContentError:
        return ContentError(f"{self.path}: not a PMTiles archive of gzipped MVT: {error!r}")

    def read_source_date(self) -> date | None:
        """Return the date of the OpenStreetMap data that the archive was built from."""
        try:
            metadata = Reader(MemorySource(self._data)).metadata()
            timestamp = metadata.get("planetiler:osm:osmosisreplicationtime")
            return date.fromisoformat(timestamp.partition("T")[0]) if timestamp else None
        except READ_ERRORS as error:
            raise self.build_error(error) from error

    @property
    def max_zoom(self) -> int:
        return max(tile.zoom for tile in self.data_by_tile)

    @property
    def bounds(self) -> Bounds:
        return shapely.union_all([shapely.box(*tile.bounds) for tile in self.data_by_tile]).bounds

    @cached_property
    def features_by_layer(self) -> dict[str, list[Feature]]:
        """Each position takes its features from the highest zoom that covers it."""
        features_by_layer = defaultdict(list)
        for tile, data in self.data_by_tile.items():
            quadrants = [
                shapely.box(*child.bounds)
                for child in tile.children
                if child not in self.data_by_tile
            ]
            if not quadrants:
                continue
            area = shapely.union_all(quadrants, grid_size=0.001).simplify(0.01)
            try:
                for name, feature in decode_features(tile, data, area):
                    features_by_layer[name].append(feature)
            except READ_ERRORS as error:
                raise self.build_error(error) from error
        return features_by_layer
