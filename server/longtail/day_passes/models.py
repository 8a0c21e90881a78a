from datetime import date
from enum import StrEnum

from sqlalchemy import CheckConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from longtail.listings.models import VenueListing


class DayPassCategory(StrEnum):
    BEACH_CLUB = "beach_club"
    POOL = "pool"
    SPA = "spa"
    WATER_PARK = "water_park"


class DayPass(VenueListing):
    __tablename__ = "day_passes"
    __table_args__ = (CheckConstraint("price_thb > 0", name="price_positive"),)

    category: Mapped[DayPassCategory]
    price_thb: Mapped[int]
    guest_count: Mapped[int]
    is_agent_price: Mapped[bool]
    price_valid_until: Mapped[date | None]
    # One `{language: text}` mapping per inclusion.
    inclusions: Mapped[list[dict[str, str]]] = mapped_column(JSONB)
    note: Mapped[dict[str, str] | None]
    opening_hours: Mapped[str | None]
    booking_url: Mapped[str]
    source: Mapped[dict[str, str]]
