from collections.abc import Callable, Sequence
from pathlib import Path
from typing import Any, TypeVar

from sqlalchemy import select, update

from longtail.content_files import LoadedRecord, load_records
from longtail.content_paths import find_optional_paths
from longtail.extensions import db
from longtail.listings.models import Listing, VenueListing
from longtail.listings.records import ListingRecord
from longtail.listings.schemas import Venue, WithdrawnListing
from longtail.localization import Language, localize_text
from longtail.regions.models import Region

ListingT = TypeVar("ListingT", bound=Listing)
RecordT = TypeVar("RecordT", bound=ListingRecord)


def import_listings(
    region: Region,
    path: Path,
    schema: type[RecordT],
    model: type[Listing],
    build_columns: Callable[[LoadedRecord[RecordT]], dict[str, Any]],
) -> int:
    """Upsert the records of the optional file `path` and withdraw the region's others.

    Returns the number listed.
    """
    loaded_records = load_records(find_optional_paths(path.parent, path.name), schema)
    for sort_index, loaded in enumerate(loaded_records):
        stored = db.session.get(model, loaded.record.id)
        if stored and stored.region_id != region.id:
            raise loaded.build_error("id", f"already used in region {stored.region_id}")
        listing = model(
            id=loaded.record.id,
            region_id=region.id,
            sort_index=sort_index,
            is_withdrawn=False,
            title=loaded.record.title.to_translations(),
            **build_columns(loaded),
        )
        db.session.merge(listing)
    unlisted = model.id.not_in([loaded.record.id for loaded in loaded_records])
    db.session.execute(
        update(model).where(model.region_id == region.id, unlisted).values(is_withdrawn=True)
    )
    return len(loaded_records)


def list_listings(
    model: type[ListingT], region: Region, *, is_withdrawn: bool = False
) -> Sequence[ListingT]:
    """Return the region's rows in the order of their content file."""
    statement = select(model).filter_by(region_id=region.id, is_withdrawn=is_withdrawn)
    return db.session.scalars(statement.order_by(model.sort_index, model.id)).all()


def serialize_withdrawn(
    model: type[Listing], region: Region, language: Language
) -> list[WithdrawnListing]:
    return [
        WithdrawnListing(id=listing.id, title=localize_text(listing.title, language))
        for listing in list_listings(model, region, is_withdrawn=True)
    ]


def serialize_venue(listing: VenueListing, language: Language) -> Venue | None:
    if listing.venue_name is None:
        return None
    return Venue(
        name=localize_text(listing.venue_name, language),
        place_id=listing.place_id,
        area_id=listing.area_id,
        lat=listing.lat,
        lng=listing.lng,
    )
