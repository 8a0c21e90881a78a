from collections.abc import Sequence

from sqlalchemy import select

from longtail.config import API_PREFIX
from longtail.extensions import db
from longtail.localization import Language, localize_text
from longtail.packs import schemas
from longtail.packs.models import MapPack, PackArchive
from longtail.regions.models import Region, RegionStatus


def list_packs() -> Sequence[MapPack]:
    """Return the packs of all live regions, base packs first."""
    statement = (
        select(MapPack)
        .join(Region)
        .where(Region.status == RegionStatus.LIVE, ~MapPack.is_withdrawn)
        .order_by(MapPack.sort_index, MapPack.id)
    )
    return db.session.scalars(statement).all()


def serialize_built_packs(region: Region, language: Language) -> list[schemas.MapPack]:
    statement = (
        select(MapPack, PackArchive)
        .join(PackArchive)
        .where(MapPack.region_id == region.id, ~MapPack.is_withdrawn)
        .order_by(MapPack.sort_index, MapPack.id)
    )
    return [
        schemas.MapPack(
            id=pack.id,
            kind=pack.kind,
            name=localize_text(pack.name, language),
            bbox=archive.bbox,
            min_zoom=archive.min_zoom,
            max_zoom=archive.max_zoom,
            size_bytes=archive.size_bytes,
            unpacked_size_bytes=archive.unpacked_size_bytes,
            version=archive.version,
            sha256=archive.sha256,
            url=f"{API_PREFIX}/packs/{archive.sha256}.zip",
        )
        for pack, archive in db.session.execute(statement)
    ]
