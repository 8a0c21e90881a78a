"""Import of `content/<region>/places/*.yaml`."""

from pathlib import Path

from sqlalchemy import select

from longtail.content_files import SourcedFact, load_records
from longtail.content_paths import find_path, list_yaml_paths
from longtail.extensions import db
from longtail.photos.service import replace_photo_credits
from longtail.places.duplicates import withdraw_curated_duplicates
from longtail.places.models import Place
from longtail.places.records import PlaceRecord
from longtail.regions.models import Area, Region
from longtail.regions.service import AreaIndex, list_areas

COPIED_FIELDS = {
    "name",
    "name_th",
    "aliases",
    "category",
    "cuisines",
    "scene",
    "priority",
    "lat",
    "lng",
    "phone",
    "website",
    "osm_id",
    "visit_minutes",
    "best_times",
    "dress_code",
    "is_boat_only",
    "monsoon_exposure",
}


def apply_record(place: Place, record: PlaceRecord) -> None:
    for field in COPIED_FIELDS:
        setattr(place, field, getattr(record, field))
    place.description = record.description.to_translations()
    place.tip = record.tip.to_translations() if record.tip else None
    place.opening_hours = record.hours.value if record.hours else None
    place.price_level = record.price_level.value if record.price_level else None
    place.foreigner_fee_thb = record.entry_fee.foreigner_thb if record.entry_fee else None
    place.thai_fee_thb = record.entry_fee.thai_thb if record.entry_fee else None
    place.minimum_age = record.minimum_age.value if record.minimum_age else None
    place.season_months = record.season.months if record.season else []
    place.sources = {
        field: {"url": value.source_url, "date": value.source_date}
        for field, value in record
        if isinstance(value, SourcedFact)
    }


def reassign_directory_entries(region: Region, area_index: AreaIndex) -> None:
    """Move entries out of withdrawn areas, because the app requires each place's area."""
    statement = select(Place).filter_by(region_id=region.id, is_curated=False, is_withdrawn=False)
    for place in db.session.scalars(statement.join(Area).where(Area.is_withdrawn)):
        if area_id := area_index.find_area_id(place.lat, place.lng):
            place.area_id = area_id
        else:
            place.is_withdrawn = True


def import_places(region: Region, region_directory: Path) -> int:
    """Upsert the listed places and withdraw the other curated ones. Returns the number listed."""
    paths = list_yaml_paths(find_path(region_directory, "places"))
    loaded_places = load_records(paths, PlaceRecord)
    area_index = AreaIndex(list_areas(region))
    stored_places = db.session.scalars(select(Place).where(Place.is_curated))
    unlisted_by_id = {place.id: place for place in stored_places}

    for loaded in loaded_places:
        record = loaded.record
        if record.id.startswith("osm-"):
            raise loaded.build_error("id", "the prefix osm- is reserved for directory entries")
        area_id = area_index.find_area_id(record.lat, record.lng)
        if area_id is None:
            raise loaded.build_error("lat", f"({record.lat}, {record.lng}) is outside every area")
        place = unlisted_by_id.pop(record.id, None)
        if place is None:
            place = Place(id=record.id, region_id=region.id, is_curated=True)
            db.session.add(place)
        elif place.region_id != region.id:
            raise loaded.build_error("id", f"already used in region {place.region_id}")
        place.area_id = area_id
        place.is_withdrawn = False
        apply_record(place, record)

    for place in unlisted_by_id.values():
        if place.region_id == region.id:
            place.is_withdrawn = True
    db.session.flush()
    reassign_directory_entries(region, area_index)
    withdraw_curated_duplicates(region)
    replace_photo_credits(region, {item.record.id: item.record.photos for item in loaded_places})
    return len(loaded_places)
