"""Plans on the content that ships in `content/phuket`."""

import pytest

from tests.support.drive_times import load_drive_times
from tests.support.itineraries import (
    build_random_request,
    build_request,
    list_place_ids,
    list_stops,
    request_plan,
)
from tests.support.plan_checker import PlanChecker

SAMPLE_REQUEST_COUNT = 8


@pytest.fixture
def shipped_catalog(shipped_catalogs):
    return shipped_catalogs["en"]


@pytest.fixture
def plan_checker(app, shipped_catalog):
    return PlanChecker(shipped_catalog, load_drive_times(app, shipped_catalog))


def list_places(itinerary, shipped_catalog):
    place_ids = list_place_ids(itinerary)
    return [place for place in shipped_catalog["places"] if place["id"] in place_ids]


def test_random_requests_break_no_hard_constraint(member_client, shipped_catalog, plan_checker):
    requests = [build_random_request(seed, shipped_catalog) for seed in range(SAMPLE_REQUEST_COUNT)]

    violations = [
        plan_checker.list_violations(request_plan(member_client, item)) for item in requests
    ]

    assert violations == [[]] * SAMPLE_REQUEST_COUNT


def test_checker_reports_a_stop_moved_outside_its_hours(member_client, plan_checker):
    itinerary = request_plan(member_client, build_request(requiredPlaceIds=["wat-chalong"]))
    temple = next(stop for stop in list_stops(itinerary) if stop["placeId"] == "wat-chalong")

    temple["startTime"] = "22:00"

    assert "2027-02-01 wat-chalong: closed" in plan_checker.list_violations(itinerary)


def test_same_generation_id_gives_the_same_plan(member_client):
    plans = [request_plan(member_client, build_request(day_count=2)) for _ in range(2)]

    assert list_place_ids(plans[0]) == list_place_ids(plans[1])


def test_each_chosen_interest_has_a_stop(member_client, shipped_catalog):
    request = build_request(day_count=3, interests=["spas", "nature", "islands", "nightlife"])

    places = list_places(request_plan(member_client, request), shipped_catalog)

    categories = {place["category"] for place in places}
    assert {"spa", "nature", "island"} <= categories
    assert categories & {"bar", "nightlife"}


def test_monsoon_beach_trip_includes_a_sheltered_beach(member_client, shipped_catalog):
    request = build_request("2027-08-09", day_count=4, stayAreaId="kata")

    places = list_places(request_plan(member_client, request), shipped_catalog)

    assert "sheltered" in {place.get("monsoonExposure") for place in places}


def test_sunset_spot_spans_the_sunset(member_client):
    request = build_request("2027-01-15", requiredPlaceIds=["promthep-cape"])

    stops = list_stops(request_plan(member_client, request))

    cape = next(stop for stop in stops if stop["placeId"] == "promthep-cape")
    assert "17:15" <= cape["startTime"] <= "17:35"
