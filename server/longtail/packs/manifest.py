"""What goes into a pack's archive."""

import gzip
import zipfile
from collections.abc import Iterator
from dataclasses import dataclass
from pathlib import Path

from longtail.extensions import db
from longtail.geodata.mercator import Bounds, list_tiles
from longtail.media_files import compute_digest
from longtail.packs.models import MapPack, PackKind
from longtail.photos.service import list_photos
from longtail.photos.variants import get_variant_path
from longtail.regions.models import Region
from longtail.routing.service import find_walking_graph_path
from longtail.tiles.cache import TileSet
from longtail.tiles.features import MIN_ZOOM
from longtail.tiles.palette import Style
from longtail.tiles.service import get_tile_sets_by_region_id

MAX_ZOOMS = {PackKind.BASE: 14, PackKind.AREA: 16}


@dataclass(frozen=True)
class Manifest:
    tile_set: TileSet
    bbox: Bounds
    zooms: range
    thumbnail_paths: list[Path]
    walking_graph_path: Path | None

    @property
    def digest(self) -> str:
        # The files are named by digests of their own.
        names = [path.name for path in (*self.thumbnail_paths, self.walking_graph_path) if path]
        return compute_digest(self.tile_set.digest, repr((self.bbox, self.zooms)), *names)

    def generate_entries(self) -> Iterator[tuple[str, bytes]]:
        for tile in list_tiles(self.bbox, self.zooms):
            yield f"tiles/{tile.zoom}/{tile.x}/{tile.y}", self.tile_set.load_tile(tile, Style.LIGHT)
        for path in self.thumbnail_paths:
            yield f"photos/{path.name}", path.read_bytes()
        if self.walking_graph_path:
            yield "walking-graph.json", gzip.decompress(self.walking_graph_path.read_bytes())

    def write_archive(self, path: Path) -> int:
        """Write the ZIP file and return its unpacked size. Equal entries give equal bytes."""
        with zipfile.ZipFile(path, "w") as archive:
            for name, data in self.generate_entries():
                # ZipInfo has a fixed date; a plain name would be stamped with the current time.
                archive.writestr(zipfile.ZipInfo(name), data, zipfile.ZIP_DEFLATED)
            return sum(entry.file_size for entry in archive.infolist())


def list_cover_thumbnail_paths(region: Region) -> list[Path]:
    digests_by_place_id: dict[str, str] = {}
    for photo in list_photos(region):
        if photo.digest:
            digests_by_place_id.setdefault(photo.place_id, photo.digest)
    return sorted(
        {get_variant_path(digest, "thumbnail") for digest in digests_by_place_id.values()}
    )


def build_manifest(pack: MapPack) -> Manifest:
    region = db.session.get_one(Region, pack.region_id)
    is_base = pack.kind is PackKind.BASE
    return Manifest(
        tile_set=get_tile_sets_by_region_id()[region.id],
        bbox=pack.bbox,
        zooms=range(MIN_ZOOM, MAX_ZOOMS[pack.kind] + 1),
        thumbnail_paths=list_cover_thumbnail_paths(region) if is_base else [],
        walking_graph_path=find_walking_graph_path(region) if is_base else None,
    )
