"""The facts of each date of a trip: the sun, alcohol bans and opening intervals."""

from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from opening_hours import OpeningHours, State

from longtail.events.service import list_alcohol_ban_dates
from longtail.hours import Interval, evaluate_intervals, normalize_spelling
from longtail.places.models import Place
from longtail.planner.trip import TripDay
from longtail.regions.models import Region


def compute_daylight(region: Region, day: date) -> Interval:
    """Return the local minutes of sunrise and sunset."""
    midnight = datetime.combine(day, time(), ZoneInfo(region.time_zone))
    schedule = OpeningHours("sunrise-sunset", coords=(region.lat, region.lng))
    sunrise, sunset = next(
        (start, end)
        for start, end, state, _ in schedule.intervals(midnight, midnight + timedelta(days=1))
        if state == State.OPEN
    )
    return (sunrise - midnight) // timedelta(minutes=1), (sunset - midnight) // timedelta(minutes=1)


def list_trip_days(region: Region, dates: list[date]) -> list[TripDay]:
    ban_dates = list_alcohol_ban_dates(region, dates[0], dates[-1])
    return [
        TripDay(index, day, *compute_daylight(region, day), has_alcohol_ban=day in ban_dates)
        for index, day in enumerate(dates)
    ]


def evaluate_opening_intervals(
    place: Place, dates: list[date]
) -> dict[date, list[Interval]] | None:
    """Return the intervals of each open date, or None for unknown hours."""
    if place.opening_hours is None:
        return None
    return evaluate_intervals(normalize_spelling(place.opening_hours), dates)
