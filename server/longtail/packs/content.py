"""Import of `content/<region>/packs.yaml`."""

from pathlib import Path

import shapely
from pydantic import field_validator
from sqlalchemy import update

from longtail.content_files import ContentRecord, LoadedRecord, LocalizedText, load_records
from longtail.content_paths import find_optional_paths
from longtail.extensions import db
from longtail.geodata.mercator import Bounds, get_tile_ranges
from longtail.packs.manifest import MAX_ZOOMS
from longtail.packs.models import MapPack, PackKind
from longtail.regions.content import Bbox
from longtail.regions.models import Region

# At the highest zoom. It bounds a pack's download to roughly 50 MB.
MAX_AREA_TILE_COUNT = 1500


class PackRecord(ContentRecord):
    name: LocalizedText
    bbox: Bbox

    @field_validator("bbox")
    @classmethod
    def validate_tile_count(cls, bbox: Bounds) -> Bounds:
        x_range, y_range = get_tile_ranges(bbox, MAX_ZOOMS[PackKind.AREA])
        tile_count = len(x_range) * len(y_range)
        if tile_count > MAX_AREA_TILE_COUNT:
            raise ValueError(f"covers {tile_count} tiles; the limit is {MAX_AREA_TILE_COUNT}")
        return bbox


def get_base_pack_id(region: Region) -> str:
    return f"{region.id}-base"


def upsert_area_pack(region: Region, loaded: LoadedRecord[PackRecord], sort_index: int) -> None:
    record = loaded.record
    stored_pack = db.session.get(MapPack, record.id)
    if stored_pack and (stored_pack.region_id, stored_pack.kind) != (region.id, PackKind.AREA):
        raise loaded.build_error("id", f"already used in region {stored_pack.region_id}")
    if region.bbox is None or not shapely.box(*region.bbox).covers(shapely.box(*record.bbox)):
        raise loaded.build_error("bbox", f"is not inside the region's bbox {region.bbox}")
    pack = MapPack(
        id=record.id,
        region_id=region.id,
        kind=PackKind.AREA,
        sort_index=sort_index,
        name=record.name.to_translations(),
        bbox=record.bbox,
        is_withdrawn=False,
    )
    db.session.merge(pack)


def import_packs(region: Region, region_directory: Path) -> int:
    """Upsert the base pack and the listed ones, and withdraw the others. Returns their number."""
    db.session.execute(update(MapPack).filter_by(region_id=region.id).values(is_withdrawn=True))
    if region.bbox is None:
        return 0
    base_pack = MapPack(
        id=get_base_pack_id(region),
        region_id=region.id,
        kind=PackKind.BASE,
        sort_index=0,
        name={"en": region.name, "th": region.name_th},
        bbox=region.bbox,
        is_withdrawn=False,
    )
    db.session.merge(base_pack)
    loaded_packs = load_records(find_optional_paths(region_directory, "packs.yaml"), PackRecord)
    for sort_index, loaded in enumerate(loaded_packs, start=1):
        upsert_area_pack(region, loaded, sort_index)
    return 1 + len(loaded_packs)
