"""Imports that store a region's map features under MEDIA_DIRECTORY."""

from pathlib import Path

import shapely
from sqlalchemy import update

from longtail.config import get_settings
from longtail.extensions import db
from longtail.geodata.basemap import Basemap
from longtail.geodata.mercator import project_bbox
from longtail.media_files import compute_digest, compute_file_digest
from longtail.places.service import list_curated_places
from longtail.regions.models import Region
from longtail.regions.service import list_areas
from longtail.tiles.basemap_labels import build_basemap_labels
from longtail.tiles.basemap_layers import build_basemap_layers
from longtail.tiles.content_labels import build_content_labels
from longtail.tiles.features import Layer, MapFeatures, save_features
from longtail.tiles.models import TileSource
from longtail.tiles.overview import build_overview_layers
from longtail.tiles.relief import build_band_layers, build_contour_layers, read_height_grid

PACKAGE_DIRECTORY = Path(__file__).parent
# Covers the loaded code and the fonts, so that new cartography needs no version bump.
RENDERER_DIGEST = compute_file_digest(
    [*PACKAGE_DIRECTORY.glob("*.py"), *PACKAGE_DIRECTORY.glob("fonts/*.ttf")]
)


def get_feature_directory() -> Path:
    return get_settings().media_directory / "map-features"


def get_feature_path(directory: Path, digest: str) -> Path:
    return directory / f"{digest}.npz"


def import_overview(region: Region, directory: Path) -> int:
    """Store the map that curated content draws. Returns its label count, 0 without a `bbox`."""
    if region.bbox is None:
        return 0
    areas, places = list_areas(region), list_curated_places(region)
    labels = build_content_labels(directory, areas, places)
    digest = compute_digest(
        RENDERER_DIGEST,
        compute_file_digest(path for path in directory.glob("*") if path.is_file()),
        repr([region.bbox, labels, [area.boundary for area in areas]]),
        repr([place.category for place in places]),
    )
    path = get_feature_path(get_feature_directory(), digest)
    if not path.is_file():
        layers = build_overview_layers(directory, areas, places)
        save_features(MapFeatures(project_bbox(region.bbox), layers, labels), path)
    db.session.merge(TileSource(region_id=region.id, overview_digest=digest))
    return len(labels)


def store_basemap_features(basemap: Basemap, elevation_path: Path, directory: Path) -> str:
    """Write the street-level features to `directory` unless they exist. Returns their digest."""
    elevation_data = elevation_path.read_bytes() if elevation_path.is_file() else b""
    digest = compute_digest(RENDERER_DIGEST, basemap.digest, elevation_data)
    path = get_feature_path(directory, digest)
    if not path.is_file():
        layers = build_basemap_layers(basemap)
        if elevation_path.is_file():
            grid = read_height_grid(elevation_path)
            land = shapely.MultiPolygon(list(layers[Layer.LAND]))
            layers |= build_band_layers(grid, land) | build_contour_layers(grid)
        save_features(MapFeatures(basemap.bounds, layers, build_basemap_labels(basemap)), path)
    return digest


def set_basemap_digest(region: Region, digest: str | None) -> None:
    """With None, the region returns to its overview."""
    db.session.execute(
        update(TileSource).filter_by(region_id=region.id).values(basemap_digest=digest)
    )
