from uuid import uuid4

import pytest

from longtail import pagination
from tests.support.community import (
    API,
    get_member_id,
    list_items,
    open_direct_chat,
    put_message,
    upload_photo,
)

MEETUP_URL = f"{API}/meetup-chats/market"


@pytest.fixture
def chat_id(member_client, other_member_client):
    return open_direct_chat(member_client, other_member_client)


@pytest.fixture
def meetup_id(member_client, other_member_client):
    other_member_client.put(MEETUP_URL)
    return member_client.put(MEETUP_URL).json["id"]


def list_bodies(client, chat_id):
    return [message["body"] for message in list_items(client, f"/chats/{chat_id}/messages")]


def list_event_names(socket):
    return [event["name"] for event in socket.get_received()]


def test_chat_with_a_stranger_is_refused(member_client, other_member_client):
    response = member_client.put(f"{API}/direct-chats/{get_member_id(other_member_client)}")

    assert response.json["code"] == "not_friends"


def test_resent_message_is_stored_and_announced_once(
    member_client, other_member_client, chat_id, connect_socket
):
    socket = connect_socket(other_member_client)
    message_id = uuid4()

    responses = [put_message(member_client, chat_id, message_id) for _ in range(2)]

    assert responses[0].json == responses[1].json
    assert list_bodies(other_member_client, chat_id) == ["See you at six."]
    assert list_event_names(socket) == ["chatMessage", "notification"]


def test_outsider_receives_no_event(member_client, chat_id, create_member, connect_socket):
    socket = connect_socket(create_member())

    put_message(member_client, chat_id)

    assert socket.get_received() == []


def test_socket_without_a_token_is_refused(client, connect_socket):
    assert not connect_socket(client).is_connected()


def test_sign_out_disconnects_the_socket(member_client, connect_socket):
    socket = connect_socket(member_client)

    member_client.delete(f"{API}/sessions/current")

    assert not socket.is_connected()


def test_read_mark_leaves_later_messages_unread(member_client, other_member_client, chat_id):
    until = put_message(member_client, chat_id).json["createdAt"]
    put_message(member_client, chat_id)

    other_member_client.put(f"{API}/chats/{chat_id}/read", json={"until": until})

    assert list_items(other_member_client, "/chats")[0]["unreadCount"] == 1


def test_reading_a_chat_marks_its_notification(member_client, other_member_client, chat_id):
    until = put_message(member_client, chat_id).json["createdAt"]

    other_member_client.put(f"{API}/chats/{chat_id}/read", json={"until": until})

    assert other_member_client.get(f"{API}/notifications").json["unreadCount"] == 0


def test_history_is_paged_newest_first(member_client, chat_id, monkeypatch):
    monkeypatch.setattr(pagination, "PAGE_SIZE", 2)
    for body in "abc":
        put_message(member_client, chat_id, body=body)

    first_page = member_client.get(f"{API}/chats/{chat_id}/messages").json
    older = list_items(
        member_client, f"/chats/{chat_id}/messages?cursor={first_page['nextCursor']}"
    )

    assert [message["body"] for message in first_page["items"] + older] == ["c", "b", "a"]


def test_block_stops_direct_messages_both_ways(member_client, other_member_client, chat_id):
    member_client.put(f"{API}/blocks/{get_member_id(other_member_client)}")

    statuses = [
        put_message(item, chat_id).status_code for item in (member_client, other_member_client)
    ]

    assert statuses == [403, 403]


def test_block_hides_the_member_in_a_meetup(member_client, other_member_client, meetup_id):
    member_client.put(f"{API}/blocks/{get_member_id(other_member_client)}")

    put_message(other_member_client, meetup_id)

    assert (
        list_bodies(member_client, meetup_id) == list_items(member_client, "/notifications") == []
    )
    assert list_items(member_client, "/chats")[0]["unreadCount"] == 0


def test_strangers_can_message_in_a_meetup(member_client, other_member_client, meetup_id):
    put_message(member_client, meetup_id, body="", placeId="kata-beach")

    assert list_items(other_member_client, "/chats")[0]["lastMessage"]["placeId"] == "kata-beach"


def test_member_who_left_a_meetup_cannot_read_it(member_client, meetup_id):
    member_client.delete(MEETUP_URL)

    assert member_client.get(f"{API}/chats/{meetup_id}/messages").status_code == 403


def test_empty_message_is_rejected(member_client, chat_id):
    assert put_message(member_client, chat_id, body="  ").json["code"] == "message_empty"


def test_only_a_chats_members_fetch_its_photos(
    client, member_client, other_member_client, chat_id, create_member
):
    url = put_message(member_client, chat_id, photoId=upload_photo(member_client)).json["photo"][
        "url"
    ]

    statuses = [
        item.get(url).status_code for item in (other_member_client, create_member(), client)
    ]

    assert statuses == [200, 403, 401]
    assert client.get(url.replace("chat-photos", "review-photos")).status_code == 404
