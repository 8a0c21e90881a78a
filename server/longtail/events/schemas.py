from datetime import date

from pydantic import Field

from longtail.events.models import EventCategory
from longtail.listings.schemas import Venue
from longtail.places.schemas import Source
from longtail.regions.models import Scene
from longtail.schemas import ApiSchema


class Event(ApiSchema):
    id: str
    title: str
    category: EventCategory
    details: str
    source: Source
    dates: list[date] = Field(description="Local start dates; empty once the event has ended.")
    day_count: int = Field(description="Consecutive days that each occurrence lasts.")
    scene: Scene | None = None
    venue: Venue | None = Field(default=None, description="Omitted for a region-wide event.")
    weekdays: list[int] | None = Field(default=None, description="Of a weekly event; 0 is Monday.")
    last_date: date | None = Field(default=None, description="The end of a weekly rule.")
    start_minute: int | None = Field(default=None, description="Minutes after local midnight.")
    end_minute: int | None = Field(default=None, description="Above 1440 on the next day.")
    is_date_calculated: bool | None = None
    has_alcohol_ban: bool | None = None
    price_thb: int | None = Field(default=None, description="The lowest entry price; 0 is free.")
