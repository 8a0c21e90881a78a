from pathlib import Path

import shapely

from longtail.content_files import ContentError
from longtail.content_paths import find_path
from longtail.directory.service import import_directory
from longtail.geodata.basemap import Basemap
from longtail.geodata.mercator import project_bbox
from longtail.photos.service import import_photo_files
from longtail.process_pool import ProcessPool
from longtail.regions.models import Region
from longtail.routing.exclusions import load_excluded_area
from longtail.routing.storage import get_graph_directory, set_graph_digest, store_graphs
from longtail.tiles.sources import get_feature_directory, set_basemap_digest, store_basemap_features

import_pool = ProcessPool(1)


def read_basemap(region: Region, path: Path) -> Basemap | None:
    if region.bbox is None or not path.is_file():
        return None
    basemap = Basemap(path)
    if not shapely.box(*basemap.bounds).intersects(shapely.box(*project_bbox(region.bbox))):
        raise ContentError(f"{path}: no tile lies in the region's bbox {region.bbox}")
    return basemap


def store_map_files(
    basemap: Basemap,
    excluded_area: shapely.Geometry,
    elevation_path: Path,
    feature_directory: Path,
    graph_directory: Path,
) -> tuple[str, str | None]:
    """Return the digests of the map features and of the routing graphs."""
    feature_digest = store_basemap_features(basemap, elevation_path, feature_directory)
    return feature_digest, store_graphs(basemap, excluded_area, graph_directory)


def import_region_data(
    region: Region, data_directory: Path, region_directory: Path
) -> dict[str, int]:
    """Import the files in `data_directory`, each of which is optional. Returns counts per kind.

    `region_directory` is the region's curated content, which holds the editors' overrides.
    """
    basemap = read_basemap(region, find_path(data_directory, "basemap.pmtiles"))
    map_files = None
    if basemap:
        # The map takes about as long as the directory and the photos, so it runs beside them.
        paths = (
            find_path(data_directory, "elevation.tif"),
            get_feature_directory(),
            get_graph_directory(),
        )
        excluded_area = load_excluded_area(region_directory)
        map_files = import_pool.get_executor().submit(
            store_map_files, basemap, excluded_area, *paths
        )

    places_path = find_path(data_directory, "places.json")
    basemap_date = basemap.read_source_date() if basemap else None
    counts = {
        "directory entries": import_directory(region, places_path, region_directory, basemap_date),
        "photos": import_photo_files(region, find_path(data_directory, "photos")),
        "basemap tiles": len(basemap.data_by_tile) if basemap else 0,
    }
    feature_digest, graph_digest = map_files.result() if map_files else (None, None)
    set_basemap_digest(region, feature_digest)
    set_graph_digest(region, graph_digest)
    return counts
