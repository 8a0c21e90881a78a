"""Import of `content/<region>/day-passes.yaml`."""

from datetime import date
from pathlib import Path
from typing import Any

from pydantic import Field, field_validator

from longtail.content_files import Choice, LoadedRecord, LocalizedText
from longtail.day_passes.models import DayPass, DayPassCategory
from longtail.hours import normalize_hours
from longtail.listings.records import HttpsUrl, SourcedListingRecord, VenueRecord
from longtail.listings.references import VenueResolver
from longtail.listings.service import import_listings
from longtail.regions.models import Region


class DayPassRecord(SourcedListingRecord):
    category: Choice[DayPassCategory]
    venue: VenueRecord
    price_thb: int = Field(gt=0, le=1_000_000)
    guest_count: int = Field(default=1, ge=1, le=50)
    is_agent_price: bool = False
    price_valid_until: date | None = None
    inclusions: list[LocalizedText] = Field(min_length=1)
    note: LocalizedText | None = None
    hours: str | None = None
    booking_url: HttpsUrl

    @field_validator("hours")
    @classmethod
    def validate_hours(cls, expression: str | None) -> str | None:
        if expression:
            normalize_hours(expression, date.today())
        return expression


def import_day_passes(region: Region, region_directory: Path) -> int:
    venues = VenueResolver(region)

    def build_columns(loaded: LoadedRecord[DayPassRecord]) -> dict[str, Any]:
        record = loaded.record
        return {
            "category": record.category,
            "price_thb": record.price_thb,
            "guest_count": record.guest_count,
            "is_agent_price": record.is_agent_price,
            "price_valid_until": record.price_valid_until,
            "inclusions": [inclusion.to_translations() for inclusion in record.inclusions],
            "note": record.note.to_translations() if record.note else None,
            "opening_hours": record.hours,
            "booking_url": record.booking_url,
            "source": record.to_source(),
            **venues.resolve_columns(record.venue, loaded),
        }

    path = region_directory / "day-passes.yaml"
    return import_listings(region, path, DayPassRecord, DayPass, build_columns)
