"""The limits of docs/api.md, at the limit and one step past it."""

import json
from io import BytesIO
from uuid import uuid4

import pytest

from longtail import images
from longtail.app import MAX_REQUEST_BYTE_COUNT
from longtail.gpx.schemas import MAX_POINT_COUNT
from tests.support.community import API
from tests.support.images import build_image_bytes
from tests.support.member_records import build_bodies

BODIES = build_bodies(
    dict.fromkeys(
        ["question_id", "review_photo_id", "budget_trip_id", "chat_id", "photo_id"], str(uuid4())
    )
    | {"trail_id": "kata-hill"}
)
PROFILE = {"displayName": "Emma", "language": "en", "homeCountry": None}
RIDE = BODIES["/rides/{ride_id}"] | {"trailId": None}
POINT = [7.812345, 98.312345, 123.4, 1_800_000_000_000, 0]
# The path, the field, one element of its value, and the most elements that it can have.
LENGTH_LIMITS = [
    ("/questions/{question_id}", "title", "ก", 150),
    ("/questions/{question_id}", "body", "ก", 2000),
    ("/questions/{question_id}", "tags", ["food"], 3),
    ("/answers/{answer_id}", "body", "ก", 2000),
    ("/reviews/{review_id}", "body", "ก", 2000),
    ("/reviews/{review_id}", "photoIds", [str(uuid4())], 6),
    ("/messages/{message_id}", "body", "ก", 2000),
    ("/trail-tips/{tip_id}", "body", "ก", 500),
    ("/rides/{ride_id}", "name", "ก", 80),
    ("/itineraries/{itinerary_id}", "title", "ก", 60),
    ("/itineraries/{itinerary_id}", "requiredPlaceIds", ["kata-beach"], 10),
    ("/budget-trips/{budget_trip_id}", "name", "ก", 60),
    ("/expenses/{expense_id}", "note", "ก", 120),
]


def put_record(client, path, **overrides):
    url = f"{API}{path.partition('{')[0]}{uuid4()}"
    return client.put(url, json=BODIES[path] | overrides)


def put_profile_text(client, text):
    return client.put(f"{API}/profile", data=text, content_type="application/json")


def put_photo(client, data):
    upload = {"photo": (BytesIO(data), "photo.jpg")}
    return client.put(f"{API}/member-photos/{uuid4()}", data=upload)


def list_invalid_fields(client, excess_count):
    responses = [
        put_record(client, path, **{field: element * (max_length + excess_count)})
        for path, field, element, max_length in LENGTH_LIMITS
    ]
    return [
        name
        for response in responses
        for name in (response.json if response.data else {}).get("fields", {})
    ]


def test_field_at_its_length_limit_is_valid(member_client):
    assert list_invalid_fields(member_client, excess_count=0) == []


def test_field_past_its_length_limit_is_named_in_the_refusal(member_client):
    expected_fields = [field for _, field, _, _ in LENGTH_LIMITS]

    assert list_invalid_fields(member_client, excess_count=1) == expected_fields


@pytest.mark.parametrize(("excess_count", "expected_status"), [(0, 200), (1, 413)])
def test_body_size_limit(member_client, excess_count, expected_status):
    text = json.dumps(PROFILE).ljust(MAX_REQUEST_BYTE_COUNT + excess_count)

    assert put_profile_text(member_client, text).status_code == expected_status


@pytest.mark.parametrize(("depth", "expected_status"), [(200, 200), (202, 400)])
def test_nesting_limit(member_client, depth, expected_status):
    text = json.dumps(PROFILE | {"unknown": "value"}).replace(
        '"value"', "[" * (depth - 1) + "]" * (depth - 1)
    )

    assert put_profile_text(member_client, text).status_code == expected_status


def test_ride_at_the_point_limit_is_returned_whole(member_client):
    url, points = f"{API}/rides/{uuid4()}", [POINT] * MAX_POINT_COUNT

    member_client.put(url, json=RIDE | {"points": points})

    assert member_client.get(f"{url}/track").json == {"points": points}


def test_ride_past_the_point_limit_is_refused_with_the_limit(member_client):
    points = [[7, 98, None, None, 0]] * (MAX_POINT_COUNT + 1)

    response = put_record(member_client, "/rides/{ride_id}", points=points)

    assert "200,000" in response.json["message"]


def test_refusal_of_a_ride_stops_at_the_first_invalid_point(member_client):
    response = put_record(
        member_client, "/rides/{ride_id}", points=[[91, 98, None, None, 0]] * 1000
    )

    assert len(response.json["fields"]) == 1


def test_body_of_more_values_than_the_largest_ride_is_too_large(member_client):
    text = "[" + "[]," * 700_000 + "[]]"

    assert member_client.put(f"{API}/rides/{uuid4()}", data=text).status_code == 413


@pytest.mark.parametrize(("excess_count", "expected_status"), [(0, 204), (1, 413)])
def test_photo_size_limit(member_client, excess_count, expected_status):
    data = build_image_bytes((40, 30)).ljust(images.MAX_BYTE_COUNT + excess_count, b"\0")

    assert put_photo(member_client, data).status_code == expected_status


@pytest.mark.parametrize(("width_px", "expected_status"), [(10_000, 204), (10_001, 413)])
def test_photo_pixel_limit(member_client, width_px, expected_status):
    data = build_image_bytes((width_px, 5000), mode="L")

    assert put_photo(member_client, data).status_code == expected_status


def test_photo_side_limit(member_client):
    data = build_image_bytes((1, images.MAX_SIDE_PX + 1), "PNG", mode="1")

    assert put_photo(member_client, data).json["code"] == "image_too_large"


def test_request_past_a_member_rate_limit_is_refused(member_client):
    statuses = [
        put_record(member_client, "/questions/{question_id}").status_code for _ in range(31)
    ]

    assert statuses == [204] * 30 + [429]
