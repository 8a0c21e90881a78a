from enum import StrEnum


class Budget(StrEnum):
    LOW = "low"
    MID = "mid"
    HIGH = "high"


class Pace(StrEnum):
    RELAXED = "relaxed"
    NORMAL = "normal"
    PACKED = "packed"


class Diet(StrEnum):
    VEGETARIAN = "vegetarian"
    VEGAN = "vegan"
    HALAL = "halal"


class Interest(StrEnum):
    BEACHES = "beaches"
    FOOD = "food"
    TEMPLES = "temples"
    VIEWPOINTS = "viewpoints"
    MARKETS = "markets"
    ISLANDS = "islands"
    NATURE = "nature"
    CULTURE = "culture"
    ACTIVITIES = "activities"
    CAFES = "cafes"
    NIGHTLIFE = "nightlife"
    SPAS = "spas"


class Slot(StrEnum):
    """A role that ties a stop to a time of day."""

    LUNCH = "lunch"
    DINNER = "dinner"
    SUNSET = "sunset"
    EVENING = "evening"
    DAY_TRIP = "day_trip"


class OmissionCause(StrEnum):
    """Why a required place is not in the plan."""

    UNLISTED = "unlisted"
    NOT_A_STOP = "not_a_stop"
    AGE = "age"
    DIET = "diet"
    BUDGET = "budget"
    SEASON = "season"
    ALCOHOL_BAN = "alcohol_ban"
    CLOSED = "closed"
    NO_TIME = "no_time"
