from datetime import date
from enum import StrEnum

from sqlalchemy import ARRAY, Date, SmallInteger
from sqlalchemy.orm import Mapped, mapped_column

from longtail.listings.models import VenueListing
from longtail.regions.models import Scene


class EventCategory(StrEnum):
    MARKET = "market"
    PARTY = "party"
    FESTIVAL = "festival"
    RELIGIOUS_DAY = "religious_day"
    SPORT = "sport"


class Event(VenueListing):
    """An event has either `dates`, or `weekdays` between `first_date` and `last_date`."""

    __tablename__ = "events"

    category: Mapped[EventCategory]
    scene: Mapped[Scene | None]
    details: Mapped[dict[str, str]]
    dates: Mapped[list[date]] = mapped_column(ARRAY(Date))
    # 0 is Monday.
    weekdays: Mapped[list[int]] = mapped_column(ARRAY(SmallInteger))
    first_date: Mapped[date | None]
    last_date: Mapped[date | None]
    day_count: Mapped[int]
    # Minutes after local midnight; an end above 1440 falls on the next day.
    start_minute: Mapped[int | None]
    end_minute: Mapped[int | None]
    is_date_calculated: Mapped[bool]
    has_alcohol_ban: Mapped[bool]
    price_thb: Mapped[int | None]
    source: Mapped[dict[str, str]]
