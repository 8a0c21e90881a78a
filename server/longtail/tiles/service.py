import os
from pathlib import Path

from sqlalchemy import select

from longtail.config import get_settings
from longtail.extensions import db
from longtail.geodata.mercator import Tile, get_tile_ranges, list_tiles
from longtail.media_files import compute_digest, delete_unused_files
from longtail.process_pool import ProcessPool
from longtail.regions.models import Region, RegionStatus
from longtail.tiles.cache import TileSet, prune_cache
from longtail.tiles.features import MAX_ZOOM, MIN_ZOOM
from longtail.tiles.models import TileSource
from longtail.tiles.palette import Style
from longtail.tiles.renderer import RenderInputs
from longtail.tiles.sources import RENDERER_DIGEST, get_feature_directory, get_feature_path

PRERENDERED_ZOOMS = range(MIN_ZOOM, 13)
MAX_RENDER_PROCESS_COUNT = 3

render_pool = ProcessPool(min(os.cpu_count() or 1, MAX_RENDER_PROCESS_COUNT))


def get_cache_directory() -> Path:
    return get_settings().media_directory / "tiles"


def get_tile_sets_by_region_id() -> dict[str, TileSet]:
    """Return the current tile set of each live region that has a map."""
    statement = (
        select(Region.bbox, TileSource)
        .join(TileSource)
        .where(Region.status == RegionStatus.LIVE)
        .order_by(Region.sort_index)
    )
    directory = get_feature_directory()
    tile_sets = {}
    for bbox, source in db.session.execute(statement):
        if bbox is None:
            continue
        basemap_digest = source.basemap_digest
        basemap_path = get_feature_path(directory, basemap_digest) if basemap_digest else None
        inputs = RenderInputs(
            bbox, get_feature_path(directory, source.overview_digest), basemap_path
        )
        digest = compute_digest(RENDERER_DIGEST, source.overview_digest, basemap_digest or "")
        tile_sets[source.region_id] = TileSet(digest, inputs, get_cache_directory())
    return tile_sets


def find_tile_set(tile: Tile) -> TileSet | None:
    """Return the tile set of the first live region whose bbox `tile` intersects."""
    if not MIN_ZOOM <= tile.zoom <= MAX_ZOOM:
        return None
    for tile_set in get_tile_sets_by_region_id().values():
        x_range, y_range = get_tile_ranges(tile_set.inputs.bbox, tile.zoom)
        if tile.x in x_range and tile.y in y_range:
            return tile_set
    return None


def fetch_tile(tile_set: TileSet, tile: Tile, style: Style) -> bytes:
    """Return the PNG without blocking a web process: a pool process renders an uncached one."""
    cached_data = tile_set.read_cached_tile(tile, style)
    return cached_data or render_pool.run_function(tile_set.load_tile, tile, style)


def prerender_low_zooms() -> None:
    for tile_set in get_tile_sets_by_region_id().values():
        for tile in list_tiles(tile_set.inputs.bbox, PRERENDERED_ZOOMS):
            for style in Style:
                tile_set.load_tile(tile, style)


def delete_outdated_files() -> None:
    tile_sets = get_tile_sets_by_region_id().values()
    prune_cache(get_cache_directory(), {tile_set.digest for tile_set in tile_sets})
    used_paths = {
        get_feature_path(get_feature_directory(), digest)
        for source in db.session.scalars(select(TileSource))
        for digest in (source.overview_digest, source.basemap_digest)
        if digest
    }
    delete_unused_files(get_feature_directory(), used_paths)
