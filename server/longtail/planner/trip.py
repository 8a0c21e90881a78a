"""The planner's input and output. Minutes count from the local midnight of their day."""

from dataclasses import dataclass
from datetime import date, timedelta

from longtail.hours import Interval
from longtail.places.models import Place
from longtail.planner.enums import Budget, Diet, Interest, OmissionCause, Pace, Slot

MONSOON_MONTHS = range(5, 11)


@dataclass(frozen=True)
class TripRequest:
    start_date: date
    end_date: date
    budget: Budget
    pace: Pace
    interests: tuple[Interest, ...]
    stay_area_id: str | None = None
    diet: Diet | None = None
    has_children: bool = False
    required_place_ids: tuple[str, ...] = ()

    @property
    def day_count(self) -> int:
        return (self.end_date - self.start_date).days + 1

    @property
    def dates(self) -> list[date]:
        return [self.start_date + timedelta(days=offset) for offset in range(self.day_count)]


@dataclass(frozen=True)
class TripDay:
    index: int
    date: date
    sunrise_minute: int
    sunset_minute: int
    has_alcohol_ban: bool

    @property
    def is_monsoon(self) -> bool:
        return self.date.month in MONSOON_MONTHS


@dataclass(frozen=True)
class StopOption:
    """A way to visit `place` on `day` that breaks no constraint on its own."""

    place: Place
    day: TripDay
    start_window: Interval
    duration_minutes: int
    slot: Slot | None
    is_best_time: bool = True


@dataclass(frozen=True)
class PlannedStop:
    place_id: str
    start_minute: int
    duration_minutes: int
    slot: Slot | None
    # The place or stay area that a car comes from, and its time; None without a road leg.
    origin_id: str | None
    drive_duration_s: int | None


@dataclass(frozen=True)
class TripPlan:
    stops_by_day: list[list[PlannedStop]]
    omission_causes: dict[str, OmissionCause]
