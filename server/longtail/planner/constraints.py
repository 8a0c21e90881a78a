"""Hard constraints on which places a trip may visit, and on which dates."""

from longtail.places.enums import Category, Cuisine, DressCode, Kind
from longtail.places.models import Place
from longtail.planner.enums import Budget, Diet, OmissionCause
from longtail.planner.trip import TripDay, TripRequest

NON_STOP_CATEGORIES = {Category.HOTEL, Category.HEALTH, Category.TRANSPORT, Category.SERVICE}
ADULT_CATEGORIES = {Category.BAR, Category.NIGHTLIFE}
ALCOHOL_CATEGORIES = ADULT_CATEGORIES | {Category.BEACH_CLUB}

CUISINES_BY_DIET = {
    Diet.VEGETARIAN: {Cuisine.VEGETARIAN, Cuisine.VEGAN},
    Diet.VEGAN: {Cuisine.VEGAN},
    Diet.HALAL: {Cuisine.HALAL},
}
MAX_PRICE_LEVELS = {Budget.LOW: 2, Budget.MID: 3, Budget.HIGH: 4}
MAX_ENTRY_FEES_THB = {Budget.LOW: 500, Budget.MID: 2000}
MIN_MEAL_MINUTES = 35
MIN_DAY_TRIP_MINUTES = 300


def is_day_trip(place: Place) -> bool:
    duration_minutes = place.visit_minutes or 0
    return (
        place.is_boat_only
        and place.category.kind is Kind.DO
        and duration_minutes >= MIN_DAY_TRIP_MINUTES
    )


def matches_diet(place: Place, diet: Diet | None) -> bool:
    return diet is None or not CUISINES_BY_DIET[diet].isdisjoint(place.cuisines)


def can_serve_meal(place: Place, diet: Diet | None) -> bool:
    if place.category is Category.RESTAURANT:
        return matches_diet(place, diet)
    return (
        place.category in (Category.CAFE, Category.MARKET)
        and any(cuisine != Cuisine.COFFEE for cuisine in place.cuisines)
        and (place.visit_minutes or 0) >= MIN_MEAL_MINUTES
        and matches_diet(place, diet)
    )


def fits_budget(place: Place, budget: Budget) -> bool:
    """An unknown price does not exclude a place, unless a dress code points to a high one."""
    if budget in MAX_ENTRY_FEES_THB and (place.foreigner_fee_thb or 0) > MAX_ENTRY_FEES_THB[budget]:
        return False
    if place.price_level is None:
        return budget is not Budget.LOW or place.dress_code is not DressCode.SMART_CASUAL
    return place.price_level <= MAX_PRICE_LEVELS[budget]


def find_trip_exclusion(place: Place, request: TripRequest) -> OmissionCause | None:
    """Return why `place` is ruled out on every date, if it is."""
    is_listed_meal = place.category is Category.RESTAURANT and place.opening_hours is not None
    if place.category in NON_STOP_CATEGORIES or not (place.is_curated or is_listed_meal):
        return OmissionCause.NOT_A_STOP
    if request.has_children and (place.minimum_age or place.category in ADULT_CATEGORIES):
        return OmissionCause.AGE
    is_coffee_only = place.category is Category.CAFE and place.cuisines == [Cuisine.COFFEE]
    if place.category.kind is Kind.EAT and not (
        is_coffee_only or matches_diet(place, request.diet)
    ):
        return OmissionCause.DIET
    if not fits_budget(place, request.budget):
        return OmissionCause.BUDGET
    return None


def find_day_exclusion(place: Place, day: TripDay, *, is_required: bool) -> OmissionCause | None:
    """Return why `place` is ruled out on `day`, its opening hours apart."""
    month = day.date.month
    # A season can start or end in mid-month, so only a required place relies on those months.
    needed_months = {month} if is_required else {(month - 2) % 12 + 1, month, month % 12 + 1}
    if place.season_months and not needed_months.issubset(place.season_months):
        return OmissionCause.SEASON
    if day.has_alcohol_ban and place.category in ALCOHOL_CATEGORIES:
        return OmissionCause.ALCOHOL_BAN
    return None
