from uuid import uuid4

import pytest

from longtail import pagination
from longtail.trail_tips import service
from tests.support.trails import build_trail, import_trails

TIPS_URL = "/api/v1/trails/kata-hill/tips"
TIP_ID = uuid4()


@pytest.fixture(autouse=True)
def import_trail(content):
    import_trails(content, build_trail())


def put_tip(client, body="Carry water.", tip_id=TIP_ID, trail_id="kata-hill"):
    return client.put(f"/api/v1/trail-tips/{tip_id}", json={"trailId": trail_id, "body": body})


def list_bodies(response):
    return [tip["body"] for tip in response.json["items"]]


def test_guest_reads_a_tip_without_its_authors_email(client, member_client):
    put_tip(member_client)

    response = client.get(TIPS_URL)

    assert list_bodies(response) == ["Carry water."]
    assert "emma" not in response.text.lower()


def test_guest_cannot_write_a_tip(client):
    assert put_tip(client).status_code == 401


def test_second_put_edits_the_tip(member_client):
    put_tip(member_client)

    put_tip(member_client, "Carry two litres.")

    assert list_bodies(member_client.get(TIPS_URL)) == ["Carry two litres."]


def test_only_the_author_changes_a_tip(member_client, other_member_client):
    put_tip(member_client)

    assert put_tip(other_member_client, "Mine now.").status_code == 403
    assert other_member_client.delete(f"/api/v1/trail-tips/{TIP_ID}").status_code == 403


def test_deleted_tip_is_not_revived(member_client):
    put_tip(member_client)
    member_client.delete(f"/api/v1/trail-tips/{TIP_ID}")

    assert put_tip(member_client).status_code == 410
    assert list_bodies(member_client.get(TIPS_URL)) == []


def test_own_list_omits_other_members_tips(member_client, other_member_client):
    put_tip(other_member_client)

    assert list_bodies(member_client.get("/api/v1/trail-tips")) == []


def test_cursor_continues_after_the_previous_page(client, member_client, monkeypatch):
    monkeypatch.setattr(pagination, "PAGE_SIZE", 2)
    for body in ("first", "second", "third"):
        put_tip(member_client, body, uuid4())

    first_page = client.get(TIPS_URL)
    second_page = client.get(TIPS_URL, query_string={"cursor": first_page.json["nextCursor"]})

    assert list_bodies(first_page) + list_bodies(second_page) == ["third", "second", "first"]
    assert second_page.json["nextCursor"] is None


@pytest.mark.parametrize("body", ["", "   ", "x" * 501, "a\x00b"])
def test_invalid_body_is_refused(member_client, body):
    assert put_tip(member_client, body).status_code == 422


def test_tip_about_an_unknown_trail_is_refused(member_client):
    assert put_tip(member_client, trail_id="everest").json["code"] == "trail_unknown"


def test_tip_beyond_the_limit_is_refused(member_client, monkeypatch):
    monkeypatch.setattr(service, "MAX_TIP_COUNT", 1)
    put_tip(member_client)

    assert put_tip(member_client, tip_id=uuid4()).json["code"] == "tip_limit_reached"
