"""Builders of a tiny open data directory, and of a region that has a map."""

import gzip
import json
from pathlib import Path

import mapbox_vector_tile
import numpy as np
import pytest
import shapely
from PIL import Image
from pmtiles.tile import Compression, TileType, zxy_to_tileid
from pmtiles.writer import Writer

from longtail.config import SERVER_DIRECTORY
from longtail.geodata.mercator import list_tiles, project_geometry
from tests.support.content import build_region

SHARED_OPEN_DATA = SERVER_DIRECTORY.parent.parent / "shared" / "open-data"
requires_shared_data = pytest.mark.skipif(not SHARED_OPEN_DATA.is_dir(), reason="no open data")

MAP_BBOX = [98.28, 7.8, 98.32, 7.83]
# An L of two roads, which cross several tiles, from the south-west to the north-east.
SOUTH_WEST, SOUTH_EAST, NORTH_EAST = (98.29, 7.81), (98.31, 7.81), (98.31, 7.825)


def build_way(*points, kind="residential", **properties):
    return shapely.LineString(points), {"kind": "minor_road", "kind_detail": kind, **properties}


ROADS = [build_way(SOUTH_WEST, SOUTH_EAST), build_way(SOUTH_EAST, NORTH_EAST)]


def encode_tile(tile, features_by_layer):
    area = shapely.box(*tile.bounds).buffer(20)
    layers = [
        {
            "name": name,
            "features": [
                {"geometry": project_geometry(geometry) & area, "properties": properties}
                for geometry, properties in features
            ],
        }
        for name, features in features_by_layer.items()
    ]
    options = {"quantize_bounds": tile.bounds}
    return gzip.compress(mapbox_vector_tile.encode(layers, default_options=options), mtime=0)


def write_basemap(path: Path, ways):
    features_by_layer = {"earth": [(shapely.box(*MAP_BBOX), {"kind": "earth"})], "roads": ways}
    tiles = list_tiles(MAP_BBOX, range(15, 16))
    path.parent.mkdir(parents=True, exist_ok=True)
    with path.open("wb") as file:
        writer = Writer(file)
        for tile in sorted(tiles, key=lambda tile: zxy_to_tileid(*tile)):
            writer.write_tile(zxy_to_tileid(*tile), encode_tile(tile, features_by_layer))
        header = {"tile_type": TileType.MVT, "tile_compression": Compression.GZIP}
        writer.finalize(header, {})


def write_hill(path: Path, height_m):
    """Write a GeoTIFF of one round hill in the middle of MAP_BBOX."""
    rows, columns = np.mgrid[-1:1:75j, -1:1:100j]
    heights_m = (height_m * np.exp(-8 * (rows**2 + columns**2))).astype(np.float32)
    tags = {33550: (0.0004, 0.0004, 0.0), 33922: (0.0, 0.0, 0.0, MAP_BBOX[0], MAP_BBOX[3], 0.0)}
    Image.fromarray(heights_m).save(path, tiffinfo=tags)


def build_element(element_id=1, lat=7.82, lng=98.3, **tags):
    default_tags = {"amenity": "restaurant", "name": "Baan Rim Lay"}
    tags = {key: value for key, value in (default_tags | tags).items() if value is not None}
    return {"type": "node", "id": element_id, "lat": lat, "lon": lng, "tags": tags}


class OpenData:
    """Imports the region `phuket` with a map, and points the settings at an empty directory."""

    def __init__(self, content, settings):
        self.content = content
        settings.open_data_directory = content.path / "open-data"
        self.path = settings.open_data_directory / "phuket"
        self.path.mkdir(parents=True)
        content.write_records("regions.yaml", [build_region(bbox=MAP_BBOX)])
        content.run_import()

    def run_import(self):
        return self.content.run_command("open-data", "import")

    def import_basemap(self, ways=ROADS):
        write_basemap(self.path / "basemap.pmtiles", ways)
        return self.run_import()

    def import_elements(self, *elements):
        document = {"osm3s": {"timestamp_osm_base": "2026-11-15T04:00:00Z"}, "elements": elements}
        (self.path / "places.json").write_text(json.dumps(document))
        return self.run_import()
