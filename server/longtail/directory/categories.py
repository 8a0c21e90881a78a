"""Maps OpenStreetMap tags to our categories and cuisines."""

from longtail.places.enums import Category, Cuisine, Kind

# The first matching row wins. `*` matches any value. Elements that match none are left out.
CATEGORY_RULES = [
    (Category.HOTEL, "tourism", "hotel guest_house apartment hostel motel chalet camp_site"),
    (Category.HOTEL, "leisure", "resort"),
    (Category.BEACH_CLUB, "leisure", "beach_resort"),
    (Category.RESTAURANT, "amenity", "restaurant fast_food food_court"),
    (Category.CAFE, "amenity", "cafe ice_cream"),
    (Category.CAFE, "shop", "bakery coffee tea"),
    (Category.BAR, "amenity", "bar pub biergarten"),
    (Category.NIGHTLIFE, "amenity", "nightclub theatre"),
    (Category.MARKET, "amenity", "marketplace"),
    (Category.TEMPLE, "amenity", "place_of_worship"),
    (Category.HEALTH, "amenity", "pharmacy clinic dentist hospital doctors"),
    (Category.TRANSPORT, "amenity", "car_rental motorcycle_rental bicycle_rental fuel"),
    (Category.TRANSPORT, "amenity", "ferry_terminal bus_station"),
    (Category.TRANSPORT, "leisure", "marina"),
    (Category.SERVICE, "amenity", "bank atm bureau_de_change police post_office coworking_space"),
    (Category.SERVICE, "shop", "laundry ticket"),
    (Category.SPA, "shop", "massage beauty"),
    (Category.SPA, "leisure", "sauna"),
    (Category.ACTIVITY, "amenity", "dive_centre dojo cinema"),
    (Category.ACTIVITY, "shop", "scuba_diving"),
    (Category.ACTIVITY, "leisure", "fitness_centre sports_centre golf_course water_park"),
    (Category.ACTIVITY, "leisure", "horse_riding indoor_play"),
    (Category.BEACH, "natural", "beach"),
    (Category.VIEWPOINT, "tourism", "viewpoint"),
    (Category.NATURE, "natural", "cape peak"),
    (Category.NATURE, "leisure", "park nature_reserve"),
    (Category.NATURE, "waterway", "waterfall"),
    (Category.MUSEUM, "tourism", "museum gallery"),
    (Category.MUSEUM, "amenity", "arts_centre"),
    (Category.SHOP, "shop", "*"),
    (Category.SHOP, "craft", "tailor handicraft"),
    # `tourism=zoo` is absent on purpose: most are animal shows or rides. An override admits one.
    (Category.ATTRACTION, "tourism", "attraction artwork theme_park aquarium"),
    (Category.ATTRACTION, "historic", "*"),
]

CUISINE_VALUES = {
    Cuisine.THAI: "thai local regional isan",
    Cuisine.SEAFOOD: "seafood fish",
    Cuisine.STREET_FOOD: "street_food",
    Cuisine.COFFEE: "coffee_shop coffee cafe",
    Cuisine.INTERNATIONAL: "international american burger chinese european fish_and_chips french "
    "georgian german greek indian italian italian_pizza japanese kebab korean mediterranean "
    "mexican pasta pizza russian steak_house sushi turkish vietnamese",
    Cuisine.VEGETARIAN: "vegetarian",
    Cuisine.VEGAN: "vegan",
    Cuisine.HALAL: "halal",
}


def find_category(tags: dict[str, str]) -> Category | None:
    for category, key, values in CATEGORY_RULES:
        if key in tags and (values == "*" or tags[key] in values.split()):
            return category
    return None


def list_cuisines(tags: dict[str, str], category: Category) -> list[str]:
    if category.kind is not Kind.EAT:
        return []
    tagged_values = {value.strip().lower() for value in tags.get("cuisine", "").split(";")}
    return [
        cuisine.value
        for cuisine, values in CUISINE_VALUES.items()
        if tagged_values.intersection(values.split())
        or tags.get(f"diet:{cuisine}") in ("yes", "only")
    ]
