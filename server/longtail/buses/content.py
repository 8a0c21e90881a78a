"""Import of `content/<region>/buses.yaml`."""

from pathlib import Path
from typing import Annotated, Any, Self

from pydantic import BeforeValidator, Field, model_validator

from longtail.buses.models import BusLine
from longtail.buses.schemas import PaymentMethod
from longtail.content_files import Choice, ContentSchema, LoadedRecord, LocalizedText
from longtail.listings.records import ClockMinute, SourcedListingRecord
from longtail.listings.service import import_listings
from longtail.regions.models import Region


def split_times(value: object) -> object:
    return value.split() if isinstance(value, str) else value


class StopRecord(LocalizedText):
    # Travel time from the first stop; absent where the operator publishes none.
    minutes: int | None = Field(default=None, ge=1, le=600)


class FrequencyRecord(ContentSchema):
    first_time: ClockMinute
    last_time: ClockMinute
    headway_minutes: int = Field(ge=1, le=240)


class DirectionRecord(ContentSchema):
    title: LocalizedText
    stops: list[StopRecord] = Field(min_length=1)
    departures: Annotated[list[ClockMinute], BeforeValidator(split_times)] = []
    frequency: FrequencyRecord | None = None

    @model_validator(mode="after")
    def validate_timetable(self) -> Self:
        if bool(self.departures) == bool(self.frequency):
            raise ValueError("expected either departures or frequency")
        if self.departures != sorted(set(self.departures)):
            raise ValueError("departures are not in ascending order")
        offsets = [stop.minutes for stop in self.stops if stop.minutes]
        if offsets != sorted(offsets):
            raise ValueError(f"stop minutes {offsets} are not in ascending order")
        return self


class PassRecord(ContentSchema):
    day_count: int = Field(ge=1)
    price_thb: int = Field(gt=0)


class BusLineRecord(SourcedListingRecord):
    summary: LocalizedText
    operator: str | None = None
    min_fare_thb: int = Field(ge=0, le=10_000)
    max_fare_thb: int = Field(ge=0, le=10_000)
    payment_methods: list[Choice[PaymentMethod]] = []
    note: LocalizedText | None = None
    passes: list[PassRecord] = []
    directions: list[DirectionRecord] = Field(min_length=1, max_length=2)


def build_columns(loaded: LoadedRecord[BusLineRecord]) -> dict[str, Any]:
    record = loaded.record
    if record.max_fare_thb < record.min_fare_thb:
        raise loaded.build_error("max_fare_thb", f"is below min_fare_thb {record.min_fare_thb}")
    columns = record.model_dump(exclude={"id", "title", "source_url", "source_date"})
    return columns | {"source": record.to_source()}


def import_bus_lines(region: Region, region_directory: Path) -> int:
    path = region_directory / "buses.yaml"
    return import_listings(region, path, BusLineRecord, BusLine, build_columns)
