from uuid import uuid4

import pytest

from longtail.rides import service
from tests.support.trails import build_trail, import_trails

RIDE_URL = f"/api/v1/rides/{uuid4()}"
POINTS = [[7.82, 98.3, 12.5, 1_800_000_000_000, 0], [7.83, 98.3, None, 1_800_000_600_000, 0]]


def put_ride(client, url=RIDE_URL, **overrides):
    ride = {
        "name": "Morning run",
        "activity": "run",
        "trailId": None,
        "startedAt": "2027-01-15T08:00:00Z",
        "durationS": 600,
        "distanceM": 1112,
        "elevationGainM": 0,
        "points": POINTS,
    }
    return client.put(url, json=ride | overrides)


def list_rides(client):
    return client.get("/api/v1/rides").json["items"]


def test_repeated_put_stores_one_ride(member_client):
    put_ride(member_client)
    put_ride(member_client)

    assert [ride["name"] for ride in list_rides(member_client)] == ["Morning run"]


def test_rename_without_points_keeps_the_track(member_client):
    put_ride(member_client)

    put_ride(member_client, name="Lake laps", points=None)

    assert list_rides(member_client)[0]["name"] == "Lake laps"
    assert member_client.get(f"{RIDE_URL}/track").json["points"] == POINTS


def test_only_the_owner_reads_a_ride(client, member_client, other_member_client):
    put_ride(member_client)

    assert list_rides(other_member_client) == []
    assert other_member_client.get(f"{RIDE_URL}/track").status_code == 403
    assert client.get(f"{RIDE_URL}/track").status_code == 401


def test_only_the_owner_changes_a_ride(member_client, other_member_client):
    put_ride(member_client)

    assert put_ride(other_member_client).status_code == 403
    assert other_member_client.delete(RIDE_URL).status_code == 403


def test_deleted_ride_is_not_revived(member_client):
    put_ride(member_client)
    member_client.delete(RIDE_URL)

    assert put_ride(member_client).status_code == 410
    assert list_rides(member_client) == []


def test_ride_can_name_a_trail_that_was_withdrawn_meanwhile(content, member_client):
    import_trails(content, build_trail())
    import_trails(content)

    assert put_ride(member_client, trailId="kata-hill").status_code == 204


def test_ten_hour_ride_is_accepted(member_client):
    points = [[7.820001, 98.300001, 120.5, 1_800_000_000_000, 0]] * 36_000

    assert put_ride(member_client, points=points).status_code == 204


@pytest.mark.parametrize(
    ("overrides", "expected_code"),
    [
        ({"distanceM": 99}, "ride_too_short"),
        ({"points": None}, "ride_points_missing"),
        ({"trailId": "everest"}, "trail_unknown"),
        ({"name": " "}, "validation_failed"),
        ({"startedAt": "2027-01-15T08:00:00"}, "validation_failed"),
        ({"points": [[91, 0, None, None, 0], *POINTS]}, "validation_failed"),
    ],
)
def test_invalid_ride_is_refused(member_client, overrides, expected_code):
    assert put_ride(member_client, **overrides).json["code"] == expected_code


def test_ride_beyond_the_limit_is_refused(member_client, monkeypatch):
    monkeypatch.setattr(service, "MAX_RIDE_COUNT", 1)
    put_ride(member_client)

    response = put_ride(member_client, url=f"/api/v1/rides/{uuid4()}")

    assert response.json["code"] == "ride_limit_reached"
