"""Each hard constraint, through the cause that it gives for omitting a required place."""

import pytest

from tests.support.content import SOURCE, build_place
from tests.support.itineraries import build_request, list_place_ids, list_stops, request_plan
from tests.support.listings import build_event

MONDAY = "2027-02-01"


def build_fact(value):
    return {"value": value} | SOURCE


def build_restaurant(place_id, **overrides):
    fields = {"category": "restaurant", "visit_minutes": 60, "best_times": ["midday", "evening"]}
    return build_place(id=place_id, hours=build_fact("10:00-22:00"), **fields) | overrides


def import_with_basics(content, *places):
    temple = build_place(id="temple", category="temple", visit_minutes=30)
    vegan_restaurant = build_restaurant("vegan-kitchen", cuisines=["vegan"])
    content.import_places(build_place(), temple, vegan_restaurant, *places)


@pytest.mark.parametrize(
    ("place", "choices", "expected_cause"),
    [
        (build_place(id="x", category="hotel"), {}, "not_a_stop"),
        (build_place(id="x", minimum_age=build_fact(16)), {"hasChildren": True}, "age"),
        (build_restaurant("x", cuisines=["seafood"]), {"diet": "vegan"}, "diet"),
        (build_restaurant("x", price_level=build_fact(3)), {"budget": "low"}, "budget"),
        (build_place(id="x", season={"months": [6, 7]} | SOURCE), {}, "season"),
        (build_place(id="x", hours=build_fact("Tu-Su 09:00-17:00")), {}, "closed"),
        (build_place(id="x", hours=build_fact("19:00-23:00")), {}, "no_time"),
        (build_place(id="other"), {}, "unlisted"),
    ],
)
def test_omitted_favourite_has_its_cause(member_client, content, place, choices, expected_cause):
    import_with_basics(content, place)

    itinerary = request_plan(
        member_client, build_request(MONDAY, requiredPlaceIds=["x"], **choices)
    )

    assert itinerary["omissionCauses"] == {"x": expected_cause}


def test_bar_is_omitted_on_an_alcohol_ban_day(member_client, content):
    event = build_event(dates=[MONDAY], has_alcohol_ban=True)
    del event["weekly"]
    content.write_records("phuket/events.yaml", [event])
    import_with_basics(content, build_place(id="x", category="bar", best_times=["evening"]))

    itinerary = request_plan(member_client, build_request(MONDAY, requiredPlaceIds=["x"]))

    assert itinerary["omissionCauses"] == {"x": "alcohol_ban"}


def test_restaurant_does_not_repeat_without_a_diet(member_client, content):
    import_with_basics(content, build_restaurant("grill"))

    place_ids = list_place_ids(request_plan(member_client, build_request(day_count=2)))

    assert place_ids.count("vegan-kitchen") == 1


def test_only_restaurant_of_a_diet_repeats(member_client, content):
    import_with_basics(content)

    itinerary = request_plan(member_client, build_request(day_count=2, diet="vegan"))

    assert list_place_ids(itinerary).count("vegan-kitchen") == 2


def test_boat_trip_has_its_full_length_and_no_road_leg(member_client, content):
    island = build_place(id="x", category="island", is_boat_only=True, visit_minutes=480)
    import_with_basics(content, island)
    request = build_request(requiredPlaceIds=["x"], stayAreaId="kata")

    trip, dinner = list_stops(request_plan(member_client, request))

    assert (trip["durationMinutes"], trip["leg"], dinner["leg"]) == (480, None, None)
