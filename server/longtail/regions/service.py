from collections.abc import Sequence
from datetime import date, datetime
from zoneinfo import ZoneInfo

from shapely import Point, STRtree
from shapely.geometry import shape
from sqlalchemy import select

from longtail.errors import ApiError
from longtail.extensions import db
from longtail.localization import Language, localize_text
from longtail.regions import schemas
from longtail.regions.models import Area, Region, RegionStatus


class AreaIndex:
    """Finds the area whose boundary contains a position."""

    def __init__(self, areas: Sequence[Area]) -> None:
        self._area_ids = [area.id for area in areas]
        self._tree = STRtree([shape(area.boundary) for area in areas])

    def find_area_id(self, lat: float, lng: float) -> str | None:
        indexes = self._tree.query(Point(lng, lat), predicate="intersects")
        return self._area_ids[int(min(indexes))] if len(indexes) else None


def list_regions() -> Sequence[Region]:
    return db.session.scalars(select(Region).order_by(Region.sort_index, Region.id)).all()


def list_live_regions() -> list[Region]:
    return [region for region in list_regions() if region.status is RegionStatus.LIVE]


def get_live_region(region_id: str) -> Region:
    region = db.session.get(Region, region_id)
    if region is None or region.status is not RegionStatus.LIVE:
        raise ApiError(404, "not_found")
    return region


def list_areas(region: Region) -> Sequence[Area]:
    statement = select(Area).where(Area.region_id == region.id, ~Area.is_withdrawn)
    return db.session.scalars(statement.order_by(Area.sort_index)).all()


def get_local_date(region: Region) -> date:
    return datetime.now(ZoneInfo(region.time_zone)).date()


def serialize_region(region: Region, language: Language) -> schemas.Region:
    return schemas.Region(
        id=region.id,
        status=region.status,
        name=region.name,
        name_th=region.name_th,
        tagline=localize_text(region.tagline, language),
        scene=region.scene,
        time_zone=region.time_zone,
        lat=region.lat,
        lng=region.lng,
        bbox=region.bbox,
    )


def serialize_area(area: Area, language: Language) -> schemas.Area:
    return schemas.Area(
        id=area.id,
        name=area.name,
        name_th=area.name_th,
        aliases=area.aliases,
        tagline=localize_text(area.tagline, language),
        scene=area.scene,
        lat=area.lat,
        lng=area.lng,
    )
