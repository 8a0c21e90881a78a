from uuid import uuid4

import pytest

from tests.support.community import API, list_items, put_report, put_review

RATINGS_PATH = "/regions/phuket/ratings"


def get_averages(client):
    return [(item["average"], item["count"]) for item in list_items(client, RATINGS_PATH)]


@pytest.fixture
def review_id(member_client, other_member_client):
    """The member's 5 stars beside another's 2, after the ratings have been read and cached."""
    put_review(other_member_client, rating=2)
    review_id = put_review(member_client, rating=5).json["id"]
    assert get_averages(member_client) == [(3.5, 2)]
    return review_id


@pytest.fixture
def hidden_review_id(review_id, create_member):
    for _ in range(3):
        put_report(create_member(), "review", review_id)
    return review_id


def test_edit_changes_the_rating(member_client, review_id):
    put_review(member_client, review_id, rating=4)

    assert get_averages(member_client) == [(3, 2)]


def test_hidden_review_leaves_the_rating(client, hidden_review_id):
    assert get_averages(client) == [(2, 1)]


def test_restored_review_returns_to_the_rating(client, content, hidden_review_id):
    content.run_command("moderation", "restore", "review", hidden_review_id)

    assert get_averages(client) == [(3.5, 2)]


def test_removed_review_leaves_the_rating(client, content, review_id):
    content.run_command("moderation", "remove", "review", review_id)

    assert get_averages(client) == [(2, 1)]


def test_review_of_a_deleted_account_leaves_the_rating(client, member_client, review_id):
    member_client.delete(f"{API}/profile")

    assert get_averages(client) == [(2, 1)]


def test_target_leaves_the_list_with_its_last_review(member_client):
    review_id = uuid4()
    put_review(member_client, review_id)
    get_averages(member_client)

    member_client.delete(f"{API}/reviews/{review_id}")

    assert get_averages(member_client) == []


def test_unchanged_ratings_are_not_sent_again(client, review_id):
    etag = client.get(API + RATINGS_PATH).headers["ETag"]

    assert client.get(API + RATINGS_PATH, headers={"If-None-Match": etag}).status_code == 304
