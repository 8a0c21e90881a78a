"""Builders of itinerary requests, and generation through the API without a worker."""

from datetime import date, timedelta
from random import Random
from uuid import UUID, uuid4

from longtail.itineraries.tasks import generate_itinerary

INTERESTS = [
    *["beaches", "food", "temples", "viewpoints", "markets", "islands"],
    *["nature", "culture", "activities", "cafes", "nightlife", "spas"],
]


def build_request(start_date="2027-02-01", day_count=1, **overrides):
    end_date = date.fromisoformat(start_date) + timedelta(days=day_count - 1)
    return {
        "regionId": "phuket",
        "status": "generating",
        "generationId": str(UUID(int=1)),
        "startDate": start_date,
        "endDate": end_date.isoformat(),
        "budget": "mid",
        "pace": "normal",
        "interests": ["beaches"],
    } | overrides


def build_random_request(seed, catalog):
    """Return a request within the next year, for which the catalog lists every closure."""
    random = Random(seed)
    place_ids = [place["id"] for place in catalog["places"] if place.get("isCurated")]
    return build_request(
        start_date=(date.today() + timedelta(days=random.randint(1, 365))).isoformat(),
        day_count=random.choice([1, 2, 3, 3, 4, 5, 7, 10, 14]),
        generationId=str(UUID(int=seed)),
        budget=random.choice(["low", "mid", "high"]),
        pace=random.choice(["relaxed", "normal", "packed"]),
        interests=random.sample(INTERESTS, random.randint(1, 5)),
        stayAreaId=random.choice([None] * 5 + [area["id"] for area in catalog["areas"]]),
        diet=random.choice([None, None, None, "vegetarian", "vegan", "halal"]),
        hasChildren=random.random() < 0.3,
        requiredPlaceIds=random.sample(place_ids, random.choice([0, 0, 1, 3])),
    )


def run_generation(client, itinerary_id):
    with client.application.app_context():
        generate_itinerary.run(str(itinerary_id))


def request_plan(client, request):
    """Return the generated itinerary, which is deleted again to stay within the member's limit."""
    itinerary_id = uuid4()
    url = f"/api/v1/itineraries/{itinerary_id}"
    client.put(url, json=request)
    run_generation(client, itinerary_id)
    itinerary = client.get(url).json
    client.delete(url)
    return itinerary


def list_stops(itinerary):
    return [stop for day in itinerary["days"] for stop in day["stops"]]


def list_place_ids(itinerary):
    return [stop["placeId"] for stop in list_stops(itinerary)]
