"""Import of `content/<region>/events.yaml`."""

from datetime import date
from pathlib import Path
from typing import Any, Literal, Self, get_args

from pydantic import Field, model_validator

from longtail.content_files import Choice, ContentSchema, LoadedRecord, LocalizedText
from longtail.events.models import Event, EventCategory
from longtail.hours import MINUTES_PER_DAY
from longtail.listings.records import ClockMinute, SourcedListingRecord, VenueRecord
from longtail.listings.references import VenueResolver
from longtail.listings.service import import_listings
from longtail.regions.models import Region, Scene

Weekday = Literal["mo", "tu", "we", "th", "fr", "sa", "su"]


class WeeklyRule(ContentSchema):
    days: list[Choice[Weekday]] = Field(min_length=1)
    first_date: date | None = None
    last_date: date | None = None

    @model_validator(mode="after")
    def validate_order(self) -> Self:
        if self.first_date and self.last_date and self.last_date < self.first_date:
            raise ValueError(f"last_date {self.last_date} precedes first_date {self.first_date}")
        return self


class EventRecord(SourcedListingRecord):
    category: Choice[EventCategory]
    scene: Choice[Scene] | None = None
    details: LocalizedText
    venue: VenueRecord | None = None
    dates: list[date] = []
    weekly: WeeklyRule | None = None
    day_count: int = Field(default=1, ge=1, le=31)
    start_time: ClockMinute | None = None
    end_time: ClockMinute | None = None
    is_date_calculated: bool = False
    has_alcohol_ban: bool = False
    price_thb: int | None = Field(default=None, ge=0, le=1_000_000)

    @model_validator(mode="after")
    def validate_schedule(self) -> Self:
        if bool(self.dates) == bool(self.weekly):
            raise ValueError("expected either dates or weekly")
        if self.category is EventCategory.PARTY and self.weekly and not self.weekly.last_date:
            raise ValueError("a party's weekly rule needs last_date")
        if self.end_time is not None and self.start_time is None:
            raise ValueError("end_time needs start_time")
        return self


def build_schedule_columns(record: EventRecord) -> dict[str, Any]:
    weekly = record.weekly
    end_minute = record.end_time
    if record.start_time is not None and end_minute is not None and end_minute <= record.start_time:
        end_minute += MINUTES_PER_DAY
    return {
        "dates": sorted(set(record.dates)),
        "weekdays": sorted({get_args(Weekday).index(day) for day in weekly.days}) if weekly else [],
        "first_date": weekly.first_date if weekly else None,
        "last_date": weekly.last_date if weekly else None,
        "day_count": record.day_count,
        "start_minute": record.start_time,
        "end_minute": end_minute,
    }


def import_events(region: Region, region_directory: Path) -> int:
    venues = VenueResolver(region)

    def build_columns(loaded: LoadedRecord[EventRecord]) -> dict[str, Any]:
        record = loaded.record
        return {
            "category": record.category,
            "scene": record.scene,
            "details": record.details.to_translations(),
            "is_date_calculated": record.is_date_calculated,
            "has_alcohol_ban": record.has_alcohol_ban,
            "price_thb": record.price_thb,
            "source": record.to_source(),
            **build_schedule_columns(record),
            **venues.resolve_columns(record.venue, loaded),
        }

    path = region_directory / "events.yaml"
    return import_listings(region, path, EventRecord, Event, build_columns)
