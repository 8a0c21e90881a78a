from uuid import UUID

import pytest

from longtail.itineraries import service
from tests.support.content import build_place
from tests.support.itineraries import build_request, list_place_ids

LIST_URL = "/api/v1/itineraries"
URL = f"{LIST_URL}/{UUID(int=7)}"


@pytest.fixture(autouse=True)
def import_places(content):
    content.import_places(build_place(), build_place(id="kata-noi"))


def build_ready(*place_ids, **overrides):
    stops = [
        {"id": str(UUID(int=index)), "placeId": place_id, "durationMinutes": 60}
        for index, place_id in enumerate(place_ids)
    ]
    return build_request(status="ready", days=[{"stops": stops}]) | overrides


def test_itinerary_is_read_back_as_written(member_client):
    request = build_ready("kata-beach", title="ทริปแรก")
    stop = request["days"][0]["stops"][0]
    stop |= {"startTime": "09:05", "isTimeFixed": True, "note": "Hat", "slot": "lunch"}
    stop["leg"] = {"originId": "kata", "durationS": 90}

    member_client.put(URL, json=request)

    assert member_client.get(URL).json.items() >= request.items()


def test_put_replaces_the_stops(member_client):
    member_client.put(URL, json=build_ready("kata-beach", "kata-noi"))

    member_client.put(URL, json=build_ready("kata-noi"))

    (itinerary,) = member_client.get(LIST_URL).json["items"]
    assert list_place_ids(itinerary) == ["kata-noi"]


@pytest.mark.parametrize(
    ("request_body", "expected_code"),
    [
        (build_request(day_count=0), "itinerary_dates_reversed"),
        (build_request(day_count=15), "itinerary_too_long"),
        (build_request(interests=[]), "validation_failed"),
        (build_request(status="failed"), "validation_failed"),
        (build_request(stayAreaId="atlantis"), "itinerary_area_unknown"),
        (build_ready("atlantis"), "itinerary_place_unknown"),
        (build_ready(endDate="2027-02-02"), "itinerary_day_count_mismatch"),
        (build_ready(*["kata-beach"] * 13), "validation_failed"),
    ],
)
def test_invalid_itinerary_is_rejected(member_client, request_body, expected_code):
    response = member_client.put(URL, json=request_body)

    assert (response.status_code, response.json["code"]) == (422, expected_code)


def test_stop_outlives_the_withdrawal_of_its_place(member_client, content):
    content.import_places(build_place(id="kata-noi"))

    assert member_client.put(URL, json=build_ready("kata-beach")).status_code == 204


def test_itinerary_beyond_the_limit_is_rejected(member_client, monkeypatch):
    monkeypatch.setattr(service, "MAX_ITINERARY_COUNT", 1)
    member_client.put(URL, json=build_ready())

    response = member_client.put(f"{LIST_URL}/{UUID(int=8)}", json=build_ready())

    assert response.json["code"] == "itinerary_limit_reached"


def test_put_after_deletion_is_gone(member_client):
    member_client.put(URL, json=build_ready("kata-beach"))
    member_client.delete(URL)

    assert member_client.put(URL, json=build_ready()).status_code == 410


def test_delete_before_the_first_put_prevents_creation(member_client):
    member_client.delete(URL)

    assert member_client.put(URL, json=build_ready()).status_code == 410


def test_repeated_delete_succeeds(member_client):
    member_client.delete(URL)

    assert member_client.delete(URL).status_code == 204


@pytest.mark.parametrize("method", ["GET", "PUT", "DELETE"])
def test_other_member_is_forbidden(member_client, other_member_client, method):
    member_client.put(URL, json=build_ready())

    assert other_member_client.open(URL, method=method, json=build_ready()).status_code == 403


def test_list_holds_only_own_itineraries(member_client, other_member_client):
    member_client.put(URL, json=build_ready())

    assert other_member_client.get(LIST_URL).json["items"] == []


def test_guest_is_unauthorized(client):
    assert client.put(URL, json=build_request()).status_code == 401
