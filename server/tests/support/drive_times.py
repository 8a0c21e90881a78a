from longtail.regions.service import get_live_region
from longtail.routing.schemas import Position
from longtail.routing.service import compute_travel_times


def load_drive_times(app, catalog):
    """Return a function that gives the router's seconds between two places that can be stops."""
    places = [
        place
        for place in catalog["places"]
        if place.get("isCurated") or (place["category"] == "restaurant" and "hours" in place)
    ]
    indexes = {place["id"]: index for index, place in enumerate(places)}
    with app.app_context():
        positions = [Position(place["lat"], place["lng"]) for place in places]
        matrix = compute_travel_times(get_live_region(catalog["regionId"]), positions)
    return lambda origin, destination: matrix[indexes[origin["id"]], indexes[destination["id"]]]
