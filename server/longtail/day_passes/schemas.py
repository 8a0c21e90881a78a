from datetime import date

from pydantic import Field

from longtail.day_passes.models import DayPassCategory
from longtail.hours import Hours
from longtail.listings.schemas import Venue
from longtail.places.schemas import Source
from longtail.schemas import ApiSchema


class DayPass(ApiSchema):
    id: str
    title: str
    category: DayPassCategory
    venue: Venue
    price_thb: int
    guest_count: int = Field(description="The most people that the price covers.")
    inclusions: list[str]
    booking_url: str
    source: Source
    is_agent_price: bool | None = None
    price_valid_until: date | None = Field(default=None, description="Inclusive, local date.")
    hours: Hours | None = None
    note: str | None = None
