from collections.abc import Iterable, Sequence
from datetime import date
from pathlib import Path

from sqlalchemy import select

from longtail.content_files import ContentError
from longtail.directory.entries import Entry, build_entry, merge_entry
from longtail.directory.overpass import read_overpass_file
from longtail.directory.overrides import load_overrides
from longtail.extensions import db
from longtail.places.duplicates import DuplicateIndex, build_curated_index
from longtail.places.models import Place
from longtail.regions.models import Region
from longtail.regions.service import AreaIndex, get_local_date, list_areas


def read_entries(
    region: Region, path: Path, region_directory: Path, fallback_date: date | None
) -> list[Entry]:
    response = read_overpass_file(path)
    timestamp = response.osm3s.timestamp_osm_base
    source_date = timestamp.date() if timestamp else fallback_date
    if source_date is None:
        raise ContentError(f"{path}: field osm3s.timestamp_osm_base: required without a basemap")
    overrides = load_overrides(region_directory)
    today = get_local_date(region)
    elements_by_osm_id = {element.osm_id: element for element in response.elements}
    entries = [
        build_entry(element, overrides.get(osm_id), source_date=source_date, today=today)
        for osm_id, element in elements_by_osm_id.items()
    ]
    return [entry for entry in entries if entry]


def merge_duplicates(entries: Iterable[Entry]) -> list[Entry]:
    """Merge each entry into the first earlier one that describes the same place."""
    index = DuplicateIndex[Entry]()
    merged_entries = []
    for entry in entries:
        if original := index.find_duplicate(entry):
            merge_entry(original, entry)
        else:
            index.add_listing(entry)
            merged_entries.append(entry)
    return merged_entries


def store_entries(region: Region, entries: Sequence[Entry]) -> int:
    """Upsert the entries inside the region's areas and withdraw the rest. Returns their number."""
    stored_places = db.session.scalars(select(Place).where(~Place.is_curated))
    places_by_id = {place.id: place for place in stored_places}
    listed_ids = {place.id for place in places_by_id.values() if not place.is_withdrawn}
    area_index = AreaIndex(list_areas(region))
    curated_index = build_curated_index(region)
    area_ids = {entry.id: area_index.find_area_id(entry.lat, entry.lng) for entry in entries}
    candidates = [
        entry for entry in entries if area_ids[entry.id] and not curated_index.find_duplicate(entry)
    ]
    # Among duplicates the listed entry survives, because members' records may refer to it.
    candidates.sort(key=lambda entry: (entry.id not in listed_ids, len(entry.id), entry.id))

    entries_by_id = {entry.id: entry for entry in merge_duplicates(candidates)}
    for entry in entries_by_id.values():
        place = places_by_id.get(entry.id) or Place(is_curated=False)
        values = {"region_id": region.id, "area_id": area_ids[entry.id], "is_withdrawn": False}
        for name, value in (vars(entry) | values).items():
            setattr(place, name, value)
        db.session.add(place)
    for place in places_by_id.values():
        if place.region_id == region.id and place.id not in entries_by_id:
            place.is_withdrawn = True
    db.session.flush()
    return len(entries_by_id)


def import_directory(
    region: Region, path: Path, region_directory: Path, fallback_date: date | None
) -> int:
    """Replace the region's directory with the Overpass file `path`. Returns the entry count.

    `fallback_date` dates the opening hours of a file that has no timestamp.
    """
    entries = read_entries(region, path, region_directory, fallback_date) if path.is_file() else []
    return store_entries(region, entries)
