"""Rules that span several stops: no repeats, daily meals, pace, variety and interests."""

from collections.abc import Hashable, Iterator

from longtail.orienteering.problem import Quota
from longtail.places.enums import Category, Kind
from longtail.planner.enums import Interest, Pace, Slot
from longtail.planner.scoring import find_interest
from longtail.planner.trip import StopOption, TripRequest
from longtail.planner.windows import HOUR

MIN_STOP_COUNT_PER_DAY = 2
MAX_STOP_COUNT_PER_DAY = 8

DAY_QUOTA = Quota((0,) * MAX_STOP_COUNT_PER_DAY, 20_000, MIN_STOP_COUNT_PER_DAY)
FORBIDDEN_QUOTA = Quota(())
REQUIRED_PLACE_QUOTA = Quota(absence_penalty=8000)
MEAL_QUOTA = Quota(absence_penalty=3000)
# The first repeat costs more than any drive, and the last less than a missing meal.
DIET_REPEAT_SCORES = (0, *range(-800, -2000, -40))
# Falling scores spread the sights over the days; the length is the pace's limit.
SIGHT_QUOTAS = {
    Pace.RELAXED: Quota((80, 40, 10), absence_penalty=2000),
    Pace.NORMAL: Quota((80, 50, 25, 0), absence_penalty=2000),
    Pace.PACKED: Quota((80, 60, 40, 25, 10, 0), absence_penalty=2000),
}
HALF_DAY_QUOTA = Quota((70, 25, *[0] * MAX_STOP_COUNT_PER_DAY))
INTEREST_SCORES = (60, 30, 15)
INTEREST_ABSENCE_PENALTY = 1800
DEFAULT_VARIETY_QUOTA = Quota()
VARIETY_QUOTAS = {
    Category.ATTRACTION: Quota((0, -10, -40)),
    Category.MUSEUM: Quota((0, -50)),
    Category.TEMPLE: Quota((0, -40)),
    Category.VIEWPOINT: Quota((0, -40)),
}
EVENING_QUOTA = Quota((0, -120))
# The attractions of one area overlap, as a quarter does with its streets.
AREA_ATTRACTION_QUOTA = Quota((0, -60, *[-100] * MAX_STOP_COUNT_PER_DAY))
DAYS_PER_BOAT_TRIP = 4
DAYS_PER_BOAT_TRIP_BY_CHOICE = 3
# Boat trips whose positions round to the same cell go to the same islands.
BOAT_CELL_DEGREES = 0.2

KeyedQuota = tuple[Hashable, Quota]


def list_place_quotas(option: StopOption, request: TripRequest) -> Iterator[KeyedQuota]:
    place = option.place
    is_required = place.id in request.required_place_ids
    is_meal = option.slot in (Slot.LUNCH, Slot.DINNER)
    if request.diet and place.category.kind is Kind.EAT:
        penalty = REQUIRED_PLACE_QUOTA.absence_penalty if is_required else 0
        yield place.id, Quota(DIET_REPEAT_SCORES, penalty)
        yield (place.id, option.day.index if is_meal else None), Quota()
    else:
        yield place.id, REQUIRED_PLACE_QUOTA if is_required else Quota()


def count_boat_trips(request: TripRequest) -> int:
    if Interest.ISLANDS in request.interests:
        return max(request.day_count // DAYS_PER_BOAT_TRIP_BY_CHOICE, 1)
    return request.day_count // DAYS_PER_BOAT_TRIP


def list_boat_quotas(option: StopOption, request: TripRequest) -> Iterator[KeyedQuota]:
    place, day_index = option.place, option.day.index
    # Lunch is eaten during the trip.
    yield (Slot.LUNCH, day_index), MEAL_QUOTA
    yield ("morning", day_index), HALF_DAY_QUOTA
    yield ("afternoon", day_index), HALF_DAY_QUOTA
    if place.id not in request.required_place_ids:
        yield Slot.DAY_TRIP, Quota((0,) * count_boat_trips(request))
        if option.day.is_monsoon and Interest.ISLANDS not in request.interests:
            yield "monsoon crossing", FORBIDDEN_QUOTA
        cell = round(place.lat / BOAT_CELL_DEGREES), round(place.lng / BOAT_CELL_DEGREES)
        yield (Slot.DAY_TRIP, cell), Quota()


def list_sight_quotas(option: StopOption, request: TripRequest) -> Iterator[KeyedQuota]:
    day_index, category = option.day.index, option.place.category
    yield ("sights", day_index), SIGHT_QUOTAS[request.pace]
    if option.place.id not in request.required_place_ids:
        yield (category, day_index), VARIETY_QUOTAS.get(category, DEFAULT_VARIETY_QUOTA)
    if category is Category.ATTRACTION:
        yield (category, option.place.area_id), AREA_ATTRACTION_QUOTA
    if option.slot is Slot.EVENING:
        yield (Slot.EVENING, day_index), EVENING_QUOTA
    if option.slot in (Slot.SUNSET, Slot.DAY_TRIP):
        # A day has at most one of a boat trip and a sunset stop.
        yield (Slot.SUNSET, day_index), Quota()
    if option.slot is Slot.DAY_TRIP:
        yield from list_boat_quotas(option, request)
    elif option.slot is None and option.start_window[1] <= 11 * HOUR:
        yield ("morning", day_index), HALF_DAY_QUOTA
    elif option.slot in (None, Slot.SUNSET) and 13 * HOUR <= option.start_window[0] <= 16 * HOUR:
        yield ("afternoon", day_index), HALF_DAY_QUOTA


def list_quotas(option: StopOption, request: TripRequest) -> Iterator[KeyedQuota]:
    """Yield the quotas that `option` counts towards. Options with an equal key share one."""
    yield from list_place_quotas(option, request)
    yield ("stops", option.day.index), DAY_QUOTA
    if option.slot in (Slot.LUNCH, Slot.DINNER):
        yield (option.slot, option.day.index), MEAL_QUOTA
    else:
        yield from list_sight_quotas(option, request)
    if interest := find_interest(option.place, request):
        padding = (0,) * MAX_STOP_COUNT_PER_DAY * request.day_count
        yield ("interest", interest), Quota(INTEREST_SCORES + padding, INTEREST_ABSENCE_PENALTY)
