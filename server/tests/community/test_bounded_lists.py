"""Limits that keep a list's cost independent of the size of the community."""

from uuid import uuid4

from longtail.chats import membership
from longtail.chats import schemas as chat_schemas
from longtail.friends import search
from longtail.friends import service as friends
from longtail.questions import service as questions
from longtail.reviews import service as reviews
from tests.support import community
from tests.support.community import API


def test_search_finds_substrings_too_short_for_a_trigram(member_client, other_member_client):
    community.set_display_name(other_member_client, "Jo 王伟 ป่า")

    result_counts = [
        len(member_client.get(f"{API}/members", query_string={"query": query}).json["items"])
        for query in ["jO", "王伟", "ป่า", "o 王", "伟王"]
    ]

    assert result_counts == [1, 1, 1, 1, 0]


def test_search_finds_the_exact_name_among_too_many_matches(
    member_client, create_member, monkeypatch
):
    monkeypatch.setattr(search, "MAX_CANDIDATE_COUNT", 1)
    for name in ["Tommy", "Tomas", "Tom"]:
        community.set_display_name(create_member(), name)

    assert community.list_items(member_client, "/members?query=tom")[0]["displayName"] == "Tom"


def test_unread_count_stops_at_its_limit(member_client, other_member_client, monkeypatch):
    monkeypatch.setattr(chat_schemas, "MAX_UNREAD_COUNT", 2)
    chat_id = community.open_direct_chat(member_client, other_member_client)

    for _ in range(3):
        community.put_message(other_member_client, chat_id)

    assert community.list_items(member_client, "/chats")[0]["unreadCount"] == 2


def test_full_meetup_refuses_a_member(member_client, other_member_client, monkeypatch):
    monkeypatch.setattr(membership, "MAX_MEETUP_MEMBER_COUNT", 1)
    member_client.put(f"{API}/meetup-chats/market")

    assert other_member_client.put(f"{API}/meetup-chats/market").json["code"] == "meetup_full"


def test_friend_request_past_the_limit_is_refused(member_client, create_member, monkeypatch):
    monkeypatch.setattr(friends, "MAX_FRIENDSHIP_COUNT", 1)
    community.make_friends(member_client, create_member())

    response = member_client.put(f"{API}/friendships/{community.get_member_id(create_member())}")

    assert response.json["code"] == "friendship_limit_reached"


def test_answer_past_the_limit_is_refused(member_client, monkeypatch):
    monkeypatch.setattr(questions, "MAX_ANSWER_COUNT", 1)
    question_id = community.ask_question(member_client)
    community.post_answer(member_client, question_id)

    response = member_client.put(
        f"{API}/answers/{uuid4()}", json={"questionId": question_id, "body": "Kata."}
    )

    assert response.json["code"] == "answer_limit_reached"


def test_review_past_the_limit_is_refused(member_client, monkeypatch):
    monkeypatch.setattr(reviews, "MAX_REVIEW_COUNT", 1)
    community.put_review(member_client)

    response = community.put_review(member_client, targetType="trail", targetId="kata-hill")

    assert response.json["code"] == "review_limit_reached"
