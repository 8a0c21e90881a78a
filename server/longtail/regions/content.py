"""Import of `regions.yaml` and each region's `areas.yaml`."""

from pathlib import Path
from typing import Annotated, Any
from zoneinfo import ZoneInfo

from pydantic import AfterValidator, Field, field_validator
from shapely import MultiPolygon, Polygon, is_valid_reason
from shapely.geometry import mapping
from sqlalchemy import update

from longtail.content_files import (
    Choice,
    ContentRecord,
    Latitude,
    LocalizedText,
    Longitude,
    load_records,
)
from longtail.content_paths import find_path
from longtail.extensions import db
from longtail.geodata.mercator import Bounds
from longtail.regions.models import Area, Region, RegionStatus, Scene

# Web Mercator ends at this latitude.
MAX_MAP_LAT = 85

Ring = Annotated[list[tuple[Longitude, Latitude]], Field(min_length=3)]


def validate_bbox(bbox: Bounds) -> Bounds:
    west, south, east, north = bbox
    if not (-180 <= west < east <= 180 and -MAX_MAP_LAT <= south < north <= MAX_MAP_LAT):
        raise ValueError(f"expected [west, south, east, north] in degrees, got {list(bbox)}")
    return bbox


Bbox = Annotated[Bounds, AfterValidator(validate_bbox)]


class NamedRecord(ContentRecord):
    name: str
    name_th: str
    tagline: LocalizedText
    scene: Choice[Scene]
    lat: Latitude
    lng: Longitude


class RegionRecord(NamedRecord):
    status: Choice[RegionStatus]
    time_zone: ZoneInfo
    bbox: Bbox | None = None


class AreaRecord(NamedRecord):
    aliases: list[str] = []
    boundary: list[Ring] = Field(min_length=1)

    @field_validator("boundary")
    @classmethod
    def validate_boundary(cls, rings: list[Ring]) -> list[Ring]:
        geometry = build_geometry(rings)
        if not geometry.is_valid:
            raise ValueError(is_valid_reason(geometry))
        return rings


def build_geometry(rings: list[Ring]) -> MultiPolygon:
    return MultiPolygon([Polygon(ring) for ring in rings])


def import_regions(content_directory: Path) -> list[Region]:
    """Upsert the listed regions. One that is no longer listed stops being live."""
    regions = []
    loaded_regions = load_records([find_path(content_directory, "regions.yaml")], RegionRecord)
    for sort_index, loaded in enumerate(loaded_regions):
        values: dict[str, Any] = loaded.record.model_dump(exclude_none=True)
        values["time_zone"] = loaded.record.time_zone.key
        values["bbox"] = loaded.record.bbox
        regions.append(db.session.merge(Region(sort_index=sort_index, **values)))
    unlisted = Region.id.not_in([region.id for region in regions])
    db.session.execute(update(Region).where(unlisted).values(status=RegionStatus.COMING_SOON))
    return regions


def import_areas(region: Region, region_directory: Path) -> int:
    """Upsert the listed areas and withdraw the others. Returns the number listed."""
    loaded_areas = load_records([find_path(region_directory, "areas.yaml")], AreaRecord)
    for sort_index, loaded in enumerate(loaded_areas):
        stored_area = db.session.get(Area, loaded.record.id)
        if stored_area and stored_area.region_id != region.id:
            raise loaded.build_error("id", f"already used in region {stored_area.region_id}")
        values: dict[str, Any] = loaded.record.model_dump(exclude_none=True)
        values["boundary"] = mapping(build_geometry(loaded.record.boundary))
        db.session.merge(
            Area(region_id=region.id, sort_index=sort_index, is_withdrawn=False, **values)
        )
    unlisted = Area.id.not_in([loaded.record.id for loaded in loaded_areas])
    db.session.execute(
        update(Area).where(Area.region_id == region.id, unlisted).values(is_withdrawn=True)
    )
    return len(loaded_areas)
