from enum import StrEnum


class Kind(StrEnum):
    EAT = "eat"
    STAY = "stay"
    PLAY = "play"
    DO = "do"


class Category(StrEnum):
    RESTAURANT = "restaurant"
    CAFE = "cafe"
    HOTEL = "hotel"
    BEACH_CLUB = "beach_club"
    BAR = "bar"
    NIGHTLIFE = "nightlife"
    SPA = "spa"
    SHOP = "shop"
    MARKET = "market"
    BEACH = "beach"
    VIEWPOINT = "viewpoint"
    TEMPLE = "temple"
    ATTRACTION = "attraction"
    MUSEUM = "museum"
    NATURE = "nature"
    ISLAND = "island"
    ACTIVITY = "activity"
    HEALTH = "health"
    TRANSPORT = "transport"
    SERVICE = "service"

    @property
    def kind(self) -> Kind:
        return KINDS_BY_CATEGORY.get(self, Kind.DO)


KINDS_BY_CATEGORY = {
    Category.RESTAURANT: Kind.EAT,
    Category.CAFE: Kind.EAT,
    Category.HOTEL: Kind.STAY,
    Category.BEACH_CLUB: Kind.PLAY,
    Category.BAR: Kind.PLAY,
    Category.NIGHTLIFE: Kind.PLAY,
    Category.SPA: Kind.PLAY,
    Category.SHOP: Kind.PLAY,
    Category.MARKET: Kind.PLAY,
}


class Cuisine(StrEnum):
    THAI = "thai"
    SEAFOOD = "seafood"
    STREET_FOOD = "street_food"
    INTERNATIONAL = "international"
    COFFEE = "coffee"
    VEGETARIAN = "vegetarian"
    VEGAN = "vegan"
    HALAL = "halal"


class TimeOfDay(StrEnum):
    MORNING = "morning"
    MIDDAY = "midday"
    AFTERNOON = "afternoon"
    SUNSET = "sunset"
    EVENING = "evening"


class DressCode(StrEnum):
    COVER_UP = "cover_up"
    SMART_CASUAL = "smart_casual"


class MonsoonExposure(StrEnum):
    EXPOSED = "exposed"
    SHELTERED = "sheltered"
