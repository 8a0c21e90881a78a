"""Preferences. One point is worth about one minute in a car between two stops."""

import numpy as np
from numpy.typing import NDArray

from longtail.places.enums import Category, Cuisine, MonsoonExposure, TimeOfDay
from longtail.places.models import Place
from longtail.planner.enums import Budget, Diet, Interest, Slot
from longtail.planner.trip import StopOption, TripRequest

INTERESTS_BY_CATEGORY = {
    Category.BEACH: Interest.BEACHES,
    Category.RESTAURANT: Interest.FOOD,
    Category.TEMPLE: Interest.TEMPLES,
    Category.VIEWPOINT: Interest.VIEWPOINTS,
    Category.MARKET: Interest.MARKETS,
    Category.ISLAND: Interest.ISLANDS,
    Category.NATURE: Interest.NATURE,
    Category.ATTRACTION: Interest.CULTURE,
    Category.MUSEUM: Interest.CULTURE,
    Category.ACTIVITY: Interest.ACTIVITIES,
    Category.CAFE: Interest.CAFES,
    Category.BAR: Interest.NIGHTLIFE,
    Category.NIGHTLIFE: Interest.NIGHTLIFE,
    Category.SPA: Interest.SPAS,
}
# These cost money or suit only some travellers, so they mostly need a matching interest.
NICHE_CATEGORIES = {
    Category.ACTIVITY,
    Category.BAR,
    Category.BEACH_CLUB,
    Category.NIGHTLIFE,
    Category.SHOP,
    Category.SPA,
}

# By the editors' priority; 0 is a directory entry.
SIGHT_SCORES = (0, 15, 30, 60, 115, 210)
MEAL_SCORES = (10, 30, 45, 65, 90, 110)
DAILY_DECAY_BY_PRIORITY = {4: 3, 5: 14}
SCORE_PER_MINUTE = 0.25
MAX_SCORED_MINUTES = 180

INTEREST_FACTOR = 1.6
NICHE_FACTOR = 0.4
OFF_TIME_FACTOR = 0.6
DAY_TRIP_FACTOR = 3
FIRST_DAY_BOAT_FACTOR = 0.6
LONG_BOAT_TRIP_FACTOR = 0.4
MAX_GENTLE_BOAT_MINUTES = 480
MONSOON_FACTORS = {MonsoonExposure.EXPOSED: 0.4, MonsoonExposure.SHELTERED: 1.6}
UNPRICED_LOW_BUDGET_FACTOR = 0.5
UNSUITABLE_FACTOR = 0.2
MIN_HIKE_MINUTES = 120

SUNSET_BONUS = 40
PRIME_SUNSET_BONUS = 100
MARKET_BONUS = 40
WEEKLY_MARKET_BONUS = 100
REQUIRED_BONUS = 300
# Added to a meal by price level; index 0 is an unknown price.
PRICE_BONUSES = {
    Budget.LOW: (-25, 25, 0, 0, 0),
    Budget.MID: (0, 0, 10, 0, 0),
    Budget.HIGH: (0, -10, 0, 25, 40),
}
MAX_CHILDREN_MEAL_MINUTES = 90

LONG_LEG_MINUTES = 15
LONG_LEG_SURCHARGE = 3
STAY_LEG_FACTOR = 0.8
LONG_STAY_LEG_MINUTES = 40
LONG_STAY_LEG_SURCHARGE = 1.5


def find_interest(place: Place, request: TripRequest) -> Interest | None:
    """Return the chosen interest that `place` serves."""
    interest = INTERESTS_BY_CATEGORY.get(place.category)
    return interest if interest in request.interests else None


def score_meal(option: StopOption, request: TripRequest, *, is_weekly: bool) -> float:
    place = option.place
    score = float(MEAL_SCORES[place.priority])
    if find_interest(place, request):
        score *= INTEREST_FACTOR
    if not option.is_best_time:
        score *= OFF_TIME_FACTOR
    if place.category is Category.MARKET:
        score += WEEKLY_MARKET_BONUS if is_weekly else MARKET_BONUS
    elif request.has_children:
        score -= max(option.duration_minutes - MAX_CHILDREN_MEAL_MINUTES, 0)
    return score + PRICE_BONUSES[request.budget][place.price_level or 0]


def compute_boat_factor(option: StopOption, request: TripRequest) -> float:
    """The first day leaves no time to book, and the longest trips cross the most open sea."""
    factor = DAY_TRIP_FACTOR * (FIRST_DAY_BOAT_FACTOR if option.day.index == 0 else 1)
    is_long = option.duration_minutes > MAX_GENTLE_BOAT_MINUTES
    if is_long and (request.has_children or option.day.is_monsoon):
        factor *= LONG_BOAT_TRIP_FACTOR
    return factor


def compute_sight_factor(option: StopOption, request: TripRequest) -> float:
    place, is_day_trip = option.place, option.slot is Slot.DAY_TRIP
    is_niche = place.category in NICHE_CATEGORIES
    is_unpriced = place.price_level is None and place.foreigner_fee_thb is None
    is_hike = place.category is Category.VIEWPOINT and option.duration_minutes >= MIN_HIKE_MINUTES
    is_chosen = find_interest(place, request) is not None
    factor = INTEREST_FACTOR if is_chosen else 1.0
    if is_niche and not is_chosen:
        factor *= NICHE_FACTOR
    if not option.is_best_time:
        factor *= OFF_TIME_FACTOR
    if is_day_trip:
        factor *= compute_boat_factor(option, request)
    if option.day.is_monsoon and place.monsoon_exposure:
        factor *= MONSOON_FACTORS[place.monsoon_exposure]
    if request.budget is Budget.LOW and is_unpriced and (is_niche or is_day_trip):
        factor *= UNPRICED_LOW_BUDGET_FACTOR
    is_meat_free = request.diet in (Diet.VEGETARIAN, Diet.VEGAN)
    is_fish_market = place.cuisines[:1] == [Cuisine.SEAFOOD]
    if request.diet and place.category is Category.MARKET and not is_chosen:
        factor *= NICHE_FACTOR
    if (request.has_children and is_hike) or (is_meat_free and is_fish_market):
        factor *= UNSUITABLE_FACTOR
    return factor


def score_sight(option: StopOption, request: TripRequest, *, is_weekly: bool) -> float:
    place = option.place
    scored_minutes = min(option.duration_minutes, MAX_SCORED_MINUTES)
    score = SIGHT_SCORES[place.priority] + SCORE_PER_MINUTE * scored_minutes
    if option.slot is Slot.SUNSET:
        score += PRIME_SUNSET_BONUS if place.best_times[0] == TimeOfDay.SUNSET else SUNSET_BONUS
    if place.category is Category.MARKET and is_weekly:
        score += MARKET_BONUS
    decay = DAILY_DECAY_BY_PRIORITY.get(place.priority, 0) * option.day.index
    return score * compute_sight_factor(option, request) - decay


def score_option(option: StopOption, request: TripRequest, *, is_weekly: bool) -> float:
    """`is_weekly` marks a place that opens on only a few days of the week."""
    score_stop = score_meal if option.slot in (Slot.LUNCH, Slot.DINNER) else score_sight
    bonus = REQUIRED_BONUS if option.place.id in request.required_place_ids else 0
    return score_stop(option, request, is_weekly=is_weekly) + bonus


def compute_travel_costs(minutes: NDArray[np.int64]) -> NDArray[np.float64]:
    """Long legs cost extra, which keeps a day in one part of the region. Row 0 is the stay."""
    costs = minutes + LONG_LEG_SURCHARGE * np.maximum(minutes - LONG_LEG_MINUTES, 0.0)
    stay_surcharge = LONG_STAY_LEG_SURCHARGE * np.maximum(minutes[0] - LONG_STAY_LEG_MINUTES, 0.0)
    costs[0, :] = costs[:, 0] = STAY_LEG_FACTOR * minutes[0] + stay_surcharge
    return np.asarray(costs, dtype=np.float64)
