"""Field types of listings' content files."""

from typing import Annotated, Self

from pydantic import AfterValidator, BeforeValidator, model_validator

from longtail.content_files import (
    ContentRecord,
    ContentSchema,
    Latitude,
    LocalizedText,
    Longitude,
    SourcedFact,
    WebUrl,
)
from longtail.hours import MINUTES_PER_DAY
from longtail.schemas import Slug


def require_https(url: str) -> str:
    if not url.startswith("https://"):
        raise ValueError(f"expected an https address, got {url!r}")
    return url


def parse_clock_time(value: object) -> int:
    """Convert `HH:MM`, from 00:00 to 24:00, to minutes after midnight."""
    hours, _, minutes = str(value).partition(":")
    if hours.isdecimal() and minutes.isdecimal() and int(minutes) < 60:
        minute = int(hours) * 60 + int(minutes)
        if minute <= MINUTES_PER_DAY:
            return minute
    raise ValueError(f"expected HH:MM, got {value!r}")


HttpsUrl = Annotated[WebUrl, AfterValidator(require_https)]
ClockMinute = Annotated[int, BeforeValidator(parse_clock_time)]


class ListingRecord(ContentRecord):
    title: LocalizedText


class SourcedListingRecord(ListingRecord, SourcedFact):
    def to_source(self) -> dict[str, str]:
        return {"url": self.source_url, "date": self.source_date}


class VenueRecord(ContentSchema):
    """`place_id` supplies the name and position that the other fields leave out."""

    place_id: Slug | None = None
    name: LocalizedText | None = None
    lat: Latitude | None = None
    lng: Longitude | None = None
    # Needed only for a venue whose position is unknown.
    area_id: Slug | None = None

    @model_validator(mode="after")
    def validate_completeness(self) -> Self:
        if self.place_id is None and self.name is None:
            raise ValueError("expected place_id or name")
        if (self.lat is None) != (self.lng is None):
            raise ValueError("expected both lat and lng, or neither")
        return self
