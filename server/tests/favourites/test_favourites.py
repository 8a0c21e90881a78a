import pytest

from longtail.favourites import service
from tests.support.content import build_place

BEACH_URL = "/api/v1/favourites/place/kata-beach"


@pytest.fixture(autouse=True)
def import_places(content):
    content.import_places(build_place(), build_place(id="kata-noi"))


def list_target_ids(client):
    return [item["targetId"] for item in client.get("/api/v1/favourites").json["items"]]


def test_new_member_has_no_favourites(member_client):
    assert list_target_ids(member_client) == []


def test_favourites_are_listed_newest_first(member_client):
    member_client.put(BEACH_URL)
    member_client.put("/api/v1/favourites/place/kata-noi")

    assert list_target_ids(member_client) == ["kata-noi", "kata-beach"]


def test_repeated_put_stores_one_favourite(member_client):
    member_client.put(BEACH_URL)

    assert member_client.put(BEACH_URL).status_code == 204
    assert list_target_ids(member_client) == ["kata-beach"]


def test_repeated_delete_succeeds(member_client):
    member_client.put(BEACH_URL)
    member_client.delete(BEACH_URL)

    assert member_client.delete(BEACH_URL).status_code == 204
    assert list_target_ids(member_client) == []


def test_favourites_belong_to_one_member(member_client, other_member_client):
    member_client.put(BEACH_URL)

    other_member_client.delete(BEACH_URL)

    assert list_target_ids(other_member_client) == []
    assert list_target_ids(member_client) == ["kata-beach"]


def test_guest_is_unauthorized(client):
    assert client.put(BEACH_URL).status_code == 401


def test_unknown_place_is_rejected(member_client):
    response = member_client.put("/api/v1/favourites/place/atlantis")

    assert response.json["code"] == "favourite_target_unknown"


def test_favourite_beyond_the_limit_is_rejected(member_client, monkeypatch):
    monkeypatch.setattr(service, "MAX_FAVOURITE_COUNT", 1)
    member_client.put(BEACH_URL)

    response = member_client.put("/api/v1/favourites/place/kata-noi")

    assert response.json["code"] == "favourite_limit_reached"
    assert list_target_ids(member_client) == ["kata-beach"]


def test_favourite_outlives_the_withdrawal_of_its_place(member_client, content):
    member_client.put(BEACH_URL)

    content.import_places(build_place(id="kata-noi"))

    assert list_target_ids(member_client) == ["kata-beach"]
