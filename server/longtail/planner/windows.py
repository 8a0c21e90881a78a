"""Hard constraints on time: opening hours, meal times, daylight and the length of a day."""

from collections.abc import Iterator
from dataclasses import replace

from longtail.hours import MINUTES_PER_DAY, Interval
from longtail.places.enums import Category, Cuisine, TimeOfDay
from longtail.places.models import Place
from longtail.planner.constraints import ADULT_CATEGORIES, can_serve_meal, is_day_trip
from longtail.planner.enums import Interest, Pace, Slot
from longtail.planner.travel import round_down_to_step, round_up_to_step
from longtail.planner.trip import StopOption, TripDay, TripRequest

HOUR = 60
# When the traveller sets out, and is back at the latest.
DAY_LIMITS = {
    Pace.RELAXED: (9 * HOUR + 30, 22 * HOUR + 30),
    Pace.NORMAL: (9 * HOUR, 23 * HOUR),
    Pace.PACKED: (8 * HOUR, 23 * HOUR + 30),
}
CHILDREN_DAY_END = 21 * HOUR + 30
NIGHTLIFE_DAY_END = 25 * HOUR

MEAL_WINDOWS = {
    Slot.LUNCH: (12 * HOUR, 13 * HOUR + 30),
    Slot.DINNER: (18 * HOUR, 20 * HOUR + 30),
}
MEAL_BEST_TIMES = {Slot.LUNCH: TimeOfDay.MIDDAY, Slot.DINNER: TimeOfDay.EVENING}
DAYTIME_WINDOWS = {
    TimeOfDay.MORNING: (0, 11 * HOUR),
    TimeOfDay.MIDDAY: (11 * HOUR, 14 * HOUR),
    TimeOfDay.AFTERNOON: (13 * HOUR + 30, 17 * HOUR),
}
# Apart from meals, so that a cafe does not directly follow lunch.
CAFE_WINDOWS = {TimeOfDay.MORNING: (0, 10 * HOUR + 30), TimeOfDay.AFTERNOON: (15 * HOUR, 17 * HOUR)}
WHOLE_DAY_WINDOW = (0, 17 * HOUR + 30)
EVENING_WINDOW = (17 * HOUR + 30, 21 * HOUR)
BAR_WINDOW = (19 * HOUR + 30, 22 * HOUR)
DAY_TRIP_STARTS = (6 * HOUR + 30, 9 * HOUR)
DAY_TRIP_END = 17 * HOUR + 30
DAY_TRIP_REST_END = 16 * HOUR + 45
# A venue with unknown hours is planned only within these, or later if it is an evening venue.
ASSUMED_HOURS = (10 * HOUR, 17 * HOUR)
TWILIGHT_MINUTES = 20
MIN_MINUTES_AFTER_SUNSET = 5

DIRECTORY_MEAL_MINUTES = 60
MAX_BEACH_MINUTES = {Pace.RELAXED: 180, Pace.NORMAL: 150, Pace.PACKED: 105}
DAYLIGHT_CATEGORIES = {Category.BEACH, Category.VIEWPOINT, Category.NATURE, Category.ISLAND}
EVENING_CATEGORIES = ADULT_CATEGORIES | {Category.MARKET, Category.SPA}


def get_day_limits(request: TripRequest) -> Interval:
    start, end = DAY_LIMITS[request.pace]
    if request.has_children:
        return start, CHILDREN_DAY_END
    return start, NIGHTLIFE_DAY_END if Interest.NIGHTLIFE in request.interests else end


def get_duration_minutes(place: Place, pace: Pace) -> int:
    minutes = round_up_to_step(place.visit_minutes or DIRECTORY_MEAL_MINUTES)
    return min(minutes, MAX_BEACH_MINUTES[pace]) if place.category is Category.BEACH else minutes


def measure_occupied_minutes(option: StopOption) -> int:
    """Even a short boat trip leaves only the evening for other stops."""
    if option.slot is Slot.DAY_TRIP:
        return max(option.duration_minutes, DAY_TRIP_REST_END - option.start_window[0])
    return option.duration_minutes


def assume_opening_interval(place: Place) -> Interval:
    if place.category in DAYLIGHT_CATEGORIES or is_day_trip(place):
        return 0, MINUTES_PER_DAY
    is_open_late = TimeOfDay.EVENING in place.best_times or TimeOfDay.SUNSET in place.best_times
    return ASSUMED_HOURS[0], MINUTES_PER_DAY if is_open_late else ASSUMED_HOURS[1]


def is_evening_stop(place: Place) -> bool:
    if place.category in EVENING_CATEGORIES:
        return TimeOfDay.EVENING in place.best_times
    return place.best_times[0] == TimeOfDay.EVENING and place.category not in DAYLIGHT_CATEGORIES


def propose_meals(option: StopOption, request: TripRequest) -> Iterator[StopOption]:
    place = option.place
    is_required = place.id in request.required_place_ids
    if not can_serve_meal(place, request.diet) or not (place.opening_hours or is_required):
        return
    is_any_meal_allowed = is_required or request.diet is not None
    for slot, window in MEAL_WINDOWS.items():
        is_best_time = not place.is_curated or MEAL_BEST_TIMES[slot] in place.best_times
        if is_best_time or is_any_meal_allowed:
            yield replace(option, start_window=window, slot=slot, is_best_time=is_best_time)


def propose_sightseeing(option: StopOption, request: TripRequest) -> Iterator[StopOption]:
    place, sunset_minute = option.place, option.day.sunset_minute
    is_bar = place.category in ADULT_CATEGORIES
    daytime_windows = [
        DAYTIME_WINDOWS[time] for time in DAYTIME_WINDOWS if time in place.best_times
    ]
    if place.category is Category.CAFE and place.id not in request.required_place_ids:
        for time, window in CAFE_WINDOWS.items():
            if time in place.best_times:
                yield replace(option, start_window=window)
        return
    for window in daytime_windows:
        yield replace(option, start_window=window)
    if TimeOfDay.SUNSET in place.best_times:
        start_minute = sunset_minute - option.duration_minutes
        # A short stop would otherwise start after the sun has set.
        latest_minute = min(start_minute + TWILIGHT_MINUTES, sunset_minute - 5)
        window = start_minute + MIN_MINUTES_AFTER_SUNSET, latest_minute
        yield replace(option, start_window=window, slot=Slot.SUNSET)
    if is_evening_stop(place):
        window = BAR_WINDOW if is_bar else EVENING_WINDOW
        yield replace(option, start_window=window, slot=Slot.EVENING)
    if not is_bar and (daytime_windows or place.id in request.required_place_ids):
        yield replace(option, start_window=WHOLE_DAY_WINDOW, is_best_time=False)


def propose_options(place: Place, day: TripDay, request: TripRequest) -> Iterator[StopOption]:
    duration_minutes = get_duration_minutes(place, request.pace)
    option = StopOption(place, day, WHOLE_DAY_WINDOW, duration_minutes, slot=None)
    if is_day_trip(place):
        start = min(max(DAY_TRIP_END - duration_minutes, DAY_TRIP_STARTS[0]), DAY_TRIP_STARTS[1])
        yield replace(option, start_window=(start, start), slot=Slot.DAY_TRIP)
        return
    meals = list(propose_meals(option, request))
    yield from meals
    # A food market or an eatery is the meal itself: a restaurant would otherwise follow it.
    is_meal_only = bool(meals) and Cuisine.COFFEE not in place.cuisines
    if place.category is not Category.RESTAURANT and not is_meal_only:
        yield from propose_sightseeing(option, request)


def list_options(
    place: Place,
    day: TripDay,
    request: TripRequest,
    *,
    opening_intervals: list[Interval],
    minutes_from_stay: int,
) -> Iterator[StopOption]:
    """Yield the proposals, each narrowed to the starts at which the whole visit is possible."""
    first_arrival = get_day_limits(request)[0] + minutes_from_stay
    for option in propose_options(place, day, request):
        earliest, latest = option.start_window
        if option.slot is not Slot.DAY_TRIP:
            earliest = max(earliest, first_arrival)
        if place.category in DAYLIGHT_CATEGORIES and option.slot is not Slot.DAY_TRIP:
            dusk_minute = day.sunset_minute + (TWILIGHT_MINUTES if option.slot else 0)
            earliest = max(earliest, day.sunrise_minute)
            latest = min(latest, dusk_minute - option.duration_minutes)
        for open_minute, close_minute in opening_intervals:
            start = round_up_to_step(max(earliest, open_minute))
            end = round_down_to_step(min(latest, close_minute - option.duration_minutes))
            if start <= end:
                yield replace(option, start_window=(start, end))
