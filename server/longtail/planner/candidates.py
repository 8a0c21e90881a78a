"""Which places the planner considers, and their options on each day."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, timedelta

from sqlalchemy import select

from longtail.extensions import db
from longtail.places.enums import Category
from longtail.places.models import Place
from longtail.planner.constraints import find_day_exclusion, find_trip_exclusion
from longtail.planner.days import evaluate_opening_intervals
from longtail.planner.enums import OmissionCause
from longtail.planner.trip import StopOption, TripDay, TripRequest
from longtail.planner.windows import assume_opening_interval, list_options
from longtail.regions.models import Region
from longtail.routing.directions import measure_straight_distances
from longtail.routing.schemas import Position

# The directory does not say which entries need a boat; one this near a mainland place does not.
MAX_DIRECTORY_DISTANCE_M = 1000
# The travel table grows with the square of the number of places.
MAX_DIRECTORY_COUNT = 1000
MAX_DIRECTORY_COUNT_PER_AREA = 2
MAX_WEEKLY_OPEN_DAY_COUNT = 4


@dataclass(frozen=True)
class Candidate:
    place: Place
    options: list[StopOption]
    is_weekly: bool
    # What to report if the place is required and the plan lacks it.
    omission_cause: OmissionCause


def list_plannable_places(region: Region) -> list[Place]:
    """Return the curated places, then the directory's restaurants with hours, nearest first."""
    is_listed_meal = (Place.category == Category.RESTAURANT) & Place.opening_hours.is_not(None)
    statement = select(Place).where(
        Place.region_id == region.id, ~Place.is_withdrawn, Place.is_curated | is_listed_meal
    )
    places = db.session.scalars(statement.order_by(Place.id)).all()
    curated = [place for place in places if place.is_curated]
    entries = [place for place in places if not place.is_curated]
    mainland = [place for place in curated if not place.is_boat_only]
    if not entries or not mainland:
        return curated
    nearest_m = measure_straight_distances(
        [Position(place.lat, place.lng) for place in entries],
        [Position(place.lat, place.lng) for place in mainland],
    ).min(axis=1)
    indexes = nearest_m.argsort(kind="stable")[:MAX_DIRECTORY_COUNT]
    return curated + [entries[i] for i in indexes if nearest_m[i] <= MAX_DIRECTORY_DISTANCE_M]


def select_places(places: Sequence[Place], request: TripRequest) -> list[Place]:
    """Drop excluded places. Without a diet, a few directory entries per area are enough."""
    selected = []
    entry_counts: Counter[str] = Counter()
    for place in places:
        if find_trip_exclusion(place, request):
            continue
        if not (place.is_curated or request.diet or place.id in request.required_place_ids):
            entry_counts[place.area_id] += 1
            if entry_counts[place.area_id] > MAX_DIRECTORY_COUNT_PER_AREA:
                continue
        selected.append(place)
    return selected


def is_weekly_market(place: Place, first_date: date) -> bool:
    if place.category is not Category.MARKET:
        return False
    week = [first_date + timedelta(days=offset) for offset in range(7)]
    intervals_by_date = evaluate_opening_intervals(place, week)
    return intervals_by_date is not None and len(intervals_by_date) <= MAX_WEEKLY_OPEN_DAY_COUNT


def build_candidate(
    place: Place, days: list[TripDay], request: TripRequest, minutes_from_stay: int
) -> Candidate:
    intervals_by_date = evaluate_opening_intervals(place, [day.date for day in days])
    is_required = place.id in request.required_place_ids
    options: list[StopOption] = []
    causes = []
    for day in days:
        if intervals_by_date is None:
            intervals = [assume_opening_interval(place)]
        else:
            intervals = intervals_by_date.get(day.date, [])
        if cause := find_day_exclusion(place, day, is_required=is_required):
            causes.append(cause)
        elif not intervals:
            causes.append(OmissionCause.CLOSED)
        else:
            options += list_options(
                place,
                day,
                request,
                opening_intervals=intervals,
                minutes_from_stay=minutes_from_stay,
            )
    omission_cause = causes[0] if len(causes) == len(days) else OmissionCause.NO_TIME
    return Candidate(place, options, is_weekly_market(place, days[0].date), omission_cause)
