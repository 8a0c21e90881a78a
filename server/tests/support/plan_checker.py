"""Checks an itinerary against the hard constraints, from API responses alone.

It imports nothing from the server, and has its own formula for the sun.
"""

import math
from collections import Counter
from dataclasses import dataclass
from datetime import date, timedelta
from itertools import pairwise

DIET_CUISINES = {"vegetarian": {"vegetarian", "vegan"}, "vegan": {"vegan"}, "halal": {"halal"}}
MAX_PRICE_LEVELS = {"low": 2, "mid": 3, "high": 4}
MEAL_STARTS = {"lunch": (11 * 60 + 30, 14 * 60), "dinner": (17 * 60 + 30, 21 * 60)}
TWILIGHT_MINUTES = 23
PIER_TRANSFER_MINUTES = 60
UTC_OFFSET_MINUTES = 7 * 60


@dataclass
class Visit:
    place: dict
    date: date
    start: int
    end: int
    slot: str | None
    has_road_leg: bool


def compute_daylight(day, lat, lng):
    """Return sunrise and sunset by NOAA's low-precision formulas."""
    angle = 2 * math.pi * (day.timetuple().tm_yday - 1) / 365
    sin1, cos1, sin2, cos2 = (f(n * angle) for n in (1, 2) for f in (math.sin, math.cos))
    equation = 229.18 * (0.000075 + 0.001868 * cos1 - 0.032077 * sin1)
    equation -= 229.18 * (0.014615 * cos2 + 0.040849 * sin2)
    declination = 0.006918 - 0.399912 * cos1 + 0.070257 * sin1 - 0.006758 * cos2 + 0.000907 * sin2
    lat = math.radians(lat)
    horizon = math.cos(math.radians(90.833)) / (math.cos(lat) * math.cos(declination))
    half_day = 4 * math.degrees(math.acos(horizon - math.tan(lat) * math.tan(declination)))
    noon = 720 - 4 * lng - equation + UTC_OFFSET_MINUTES
    return noon - half_day, noon + half_day


def is_open(place, day, start, end):
    hours = place["hours"]
    closures = hours.get("closures", [])
    if any(item["startDate"] <= day.isoformat() <= item["endDate"] for item in closures):
        return False
    return any(opens <= start and end <= closes for opens, closes in hours["weekly"][day.weekday()])


def suits_diet(place, diet):
    return diet is None or bool(DIET_CUISINES[diet] & set(place.get("cuisines", [])))


class PlanChecker:
    def __init__(self, catalog, get_drive_seconds):
        """`get_drive_seconds` takes two of the catalog's places or areas."""
        self.places = {place["id"]: place for place in catalog["places"]}
        self.region = next(item for item in catalog["regions"] if item["id"] == catalog["regionId"])
        self.get_drive_seconds = get_drive_seconds
        self.ban_dates = {
            date.fromisoformat(start) + timedelta(days=offset)
            for event in catalog.get("events", [])
            if event.get("hasAlcoholBan")
            for start in event["dates"]
            for offset in range(event["dayCount"])
        }

    def read_visit(self, stop, day):
        hour, minute = map(int, stop["startTime"].split(":"))
        start = hour * 60 + minute
        end = start + stop["durationMinutes"]
        return Visit(self.places[stop["placeId"]], day, start, end, stop["slot"], bool(stop["leg"]))

    def get_travel_minutes(self, origin, destination):
        if origin.get("isBoatOnly") or destination.get("isBoatOnly"):
            return PIER_TRANSFER_MINUTES
        return self.get_drive_seconds(origin, destination) / 60

    def check_visit(self, visit, trip):
        place, category = visit.place, visit.place["category"]
        sunrise, sunset = compute_daylight(visit.date, self.region["lat"], self.region["lng"])
        is_meal = visit.slot in MEAL_STARTS
        earliest, latest = MEAL_STARTS.get(visit.slot, (0, math.inf))
        is_eatery = place["kind"] == "eat" and place.get("cuisines") != ["coffee"]
        failures = {
            "closed": "hours" in place and not is_open(place, visit.date, visit.start, visit.end),
            "season": visit.date.month not in place.get("seasonMonths", range(1, 13)),
            "diet": (is_meal or is_eatery) and not suits_diet(place, trip["diet"]),
            "age": trip["hasChildren"] and "minimumAge" in place,
            "budget": place.get("priceLevel", 0) > MAX_PRICE_LEVELS[trip["budget"]],
            "meal time": not earliest <= visit.start <= latest,
            "restaurant outside a meal": category == "restaurant" and not is_meal,
            "dark": category in ("beach", "viewpoint")
            and (visit.start < sunrise or visit.end > sunset + TWILIGHT_MINUTES),
            "road to a boat-only place": place.get("isBoatOnly") and visit.has_road_leg,
            "shortened boat trip": place.get("isBoatOnly")
            and visit.end - visit.start < place["visitMinutes"],
            "alcohol ban": category in ("bar", "nightlife") and visit.date in self.ban_dates,
            "hotel": place["kind"] == "stay",
            "directory entry": not place.get("isCurated") and not (is_meal and "hours" in place),
        }
        return [
            f"{visit.date} {place['id']}: {rule}" for rule, failed in failures.items() if failed
        ]

    def check_day(self, visits):
        for previous, visit in pairwise(visits):
            if previous.end + self.get_travel_minutes(previous.place, visit.place) > visit.start:
                yield f"{visit.date} {visit.place['id']}: travel does not fit"
            if previous.place.get("isBoatOnly") and visit.has_road_leg:
                yield f"{visit.date} {visit.place['id']}: road from a boat-only place"
        if len(visits) < 2:
            yield f"a day has {len(visits)} stops"
        slot_counts = Counter(visit.slot for visit in visits)
        if slot_counts["lunch"] > 1 or slot_counts["dinner"] > 1:
            yield f"{visits[0].date}: a meal repeats"

    def can_replace(self, place, visit, day_visits):
        """Return whether `place` could take the meal without moving any other stop."""
        others = [other for other in day_visits if other is not visit]
        duration = place.get("visitMinutes", 60)
        return is_open(place, visit.date, visit.start, visit.start + duration) and all(
            other.end + self.get_travel_minutes(other.place, place) + 8 <= visit.start
            or visit.start + duration + self.get_travel_minutes(place, other.place) + 8
            <= other.start
            for other in others
        )

    def check_repeats(self, visits_by_day, trip):
        counts = Counter(visit.place["id"] for visits in visits_by_day for visit in visits)
        unused_restaurants = [
            place
            for place in self.places.values()
            if place["id"] not in counts
            and place["category"] == "restaurant"
            and place.get("isCurated")
            and "hours" in place
            and suits_diet(place, trip["diet"])
            and place.get("priceLevel", 0) <= MAX_PRICE_LEVELS[trip["budget"]]
        ]
        for visits in visits_by_day:
            for visit in visits:
                if counts[visit.place["id"]] == 1:
                    continue
                if not trip["diet"] or visit.place["kind"] != "eat":
                    yield f"{visit.place['id']} repeats"
                elif any(self.can_replace(place, visit, visits) for place in unused_restaurants):
                    yield f"{visit.date} {visit.place['id']} repeats although another was possible"

    def list_violations(self, trip):
        if trip["status"] != "ready":
            return [f"status is {trip['status']}: {trip['failureCode']}"]
        first_date = date.fromisoformat(trip["startDate"])
        visits_by_day = [
            [self.read_visit(stop, first_date + timedelta(days=index)) for stop in day["stops"]]
            for index, day in enumerate(trip["days"])
        ]
        violations = list(self.check_repeats(visits_by_day, trip))
        for visits in visits_by_day:
            violations += self.check_day(visits)
            violations += [item for visit in visits for item in self.check_visit(visit, trip)]
        visited_ids = {visit.place["id"] for visits in visits_by_day for visit in visits}
        if set(trip["requiredPlaceIds"]) - visited_ids != set(trip["omissionCauses"]):
            violations.append("the omitted favourites are not the ones named")
        return violations
