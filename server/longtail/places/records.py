"""The format of a place in `content/<region>/places/*.yaml`."""

from datetime import date
from typing import Annotated

from pydantic import Field, field_validator

from longtail.content_files import (
    Choice,
    ContentRecord,
    Latitude,
    LocalizedText,
    Longitude,
    SourcedFact,
    WebUrl,
)
from longtail.hours import normalize_hours
from longtail.photos.records import PhotoRecord
from longtail.places.enums import Category, Cuisine, DressCode, MonsoonExposure, TimeOfDay
from longtail.regions.models import Scene

OsmId = Choice[Annotated[str, Field(pattern=r"^(node|way|relation)/[0-9]+$")]]
PHONE_PATTERN = r"^\+?[0-9 ()-]{4,20}$"


class HoursFact(SourcedFact):
    value: str

    @field_validator("value")
    @classmethod
    def validate_expression(cls, expression: str) -> str:
        normalize_hours(expression, date.today())
        return expression


class PriceLevelFact(SourcedFact):
    value: int = Field(ge=1, le=4)


class EntryFeeFact(SourcedFact):
    foreigner_thb: int = Field(ge=0, le=100_000)
    thai_thb: int | None = Field(default=None, ge=0, le=100_000)


class MinimumAgeFact(SourcedFact):
    value: int = Field(ge=1, le=25)


class SeasonFact(SourcedFact):
    months: list[Annotated[int, Field(ge=1, le=12)]] = Field(min_length=1)


class PlaceRecord(ContentRecord):
    name: str
    name_th: str | None = None
    aliases: list[str] = []
    category: Choice[Category]
    cuisines: list[Choice[Cuisine]] = []
    scene: Choice[Scene] | None = None
    priority: int = Field(ge=1, le=5)
    description: LocalizedText
    tip: LocalizedText | None = None
    lat: Latitude
    lng: Longitude
    phone: str | None = Field(default=None, pattern=PHONE_PATTERN)
    website: WebUrl | None = None
    osm_id: OsmId | None = None

    hours: HoursFact | None = None
    price_level: PriceLevelFact | None = None
    entry_fee: EntryFeeFact | None = None
    minimum_age: MinimumAgeFact | None = None
    season: SeasonFact | None = None

    visit_minutes: int = Field(ge=5, le=720)
    best_times: list[Choice[TimeOfDay]] = Field(min_length=1)
    dress_code: Choice[DressCode] | None = None
    is_boat_only: bool = False
    monsoon_exposure: Choice[MonsoonExposure] | None = None
    photos: list[PhotoRecord] = Field(default=[], max_length=20)
