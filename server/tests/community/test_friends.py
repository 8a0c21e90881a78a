import pytest

from tests.support.community import API, get_member_id, list_items, make_friends, set_display_name


@pytest.fixture
def other_url(other_member_client):
    return f"{API}/friendships/{get_member_id(other_member_client)}"


def list_states(client):
    return [item["state"] for item in list_items(client, "/friendships")]


def block_member(client, other_client):
    client.put(f"{API}/blocks/{get_member_id(other_client)}")


def test_request_is_outgoing_for_one_and_incoming_for_the_other(
    member_client, other_member_client, other_url
):
    member_client.put(other_url)

    assert (list_states(member_client), list_states(other_member_client)) == (
        ["outgoing"],
        ["incoming"],
    )


def test_repeated_request_does_not_accept_itself(member_client, other_url):
    member_client.put(other_url)
    member_client.put(other_url)

    assert list_states(member_client) == ["outgoing"]


def test_accepted_request_makes_both_friends(member_client, other_member_client):
    make_friends(member_client, other_member_client)

    assert list_states(member_client) == list_states(other_member_client) == ["accepted"]


def test_declined_request_leaves_no_notification(member_client, other_member_client, other_url):
    other_member_client.put(f"{API}/friendships/{get_member_id(member_client)}")

    member_client.delete(other_url)

    assert list_items(member_client, "/notifications") == list_states(other_member_client) == []


def test_block_ends_the_friendship_and_is_hidden_from_the_other(member_client, other_member_client):
    make_friends(member_client, other_member_client)

    block_member(member_client, other_member_client)

    assert (list_states(member_client), list_states(other_member_client)) == (["blocked"], [])


def test_blocked_member_can_neither_lift_the_block_nor_send_a_request(
    member_client, other_member_client, other_url
):
    block_member(other_member_client, member_client)

    member_client.delete(other_url)

    assert member_client.put(other_url).status_code == 403


def test_unblocked_member_can_be_asked_again(member_client, other_member_client, other_url):
    block_member(member_client, other_member_client)

    member_client.delete(f"{API}/blocks/{get_member_id(other_member_client)}")

    assert member_client.put(other_url).status_code == 204


@pytest.mark.parametrize(
    ("query", "expected_count"), [("+JONAS+", 1), ("example.com", 0), ("%25%25", 0)]
)
def test_search_matches_only_display_names(
    member_client, other_member_client, query, expected_count
):
    set_display_name(other_member_client, "Jonas Meyer")

    assert len(list_items(member_client, f"/members?query={query}")) == expected_count
