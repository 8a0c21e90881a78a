"""Rendered tiles on disk, under a digest of everything that they are drawn from."""

import shutil
from collections.abc import Collection
from dataclasses import dataclass
from pathlib import Path

from longtail.geodata.mercator import Tile
from longtail.media_files import write_atomically
from longtail.tiles.palette import Style
from longtail.tiles.renderer import RenderInputs, load_renderer

MAX_CACHE_BYTE_COUNT = 1024**3
# Even the smallest tile occupies one block of the file system.
MIN_FILE_BYTE_COUNT = 4096


@dataclass(frozen=True)
class TileSet:
    """The tiles of one version of a region's map."""

    digest: str
    inputs: RenderInputs
    cache_directory: Path

    def get_path(self, tile: Tile, style: Style) -> Path:
        return self.cache_directory / self.digest / f"{style}/{tile.zoom}/{tile.x}/{tile.y}.png"

    def read_cached_tile(self, tile: Tile, style: Style) -> bytes | None:
        try:
            return self.get_path(tile, style).read_bytes()
        except FileNotFoundError:
            return None

    def load_tile(self, tile: Tile, style: Style) -> bytes:
        """Return the PNG, rendering it in this process unless it is cached."""
        data = self.read_cached_tile(tile, style)
        if data is None:
            data = load_renderer(self.inputs).render_tile(tile, style)
            write_atomically(self.get_path(tile, style), data)
        return data


def prune_cache(cache_directory: Path, current_digests: Collection[str]) -> None:
    """Delete outdated tile sets, then the oldest tiles beyond MAX_CACHE_BYTE_COUNT."""
    for directory in cache_directory.glob("*"):
        if directory.name not in current_digests:
            shutil.rmtree(directory, ignore_errors=True)
    statuses = {path: path.stat() for path in cache_directory.rglob("*.png")}
    byte_count = 0
    for path in sorted(statuses, key=lambda item: statuses[item].st_mtime, reverse=True):
        byte_count += max(statuses[path].st_size, MIN_FILE_BYTE_COUNT)
        if byte_count > MAX_CACHE_BYTE_COUNT:
            path.unlink(missing_ok=True)
