import pytest

from tests.support.community import API, ask_question, list_items, post_answer


def list_answers(client, question_id):
    return client.get(f"{API}/questions/{question_id}").json["answers"]


@pytest.mark.parametrize(
    ("query", "expected_count"),
    [
        ("query=BOARD+rent", 1),
        ("query=เช่า", 1),
        ("query=%25", 0),
        ("tag=beaches", 1),
        ("tag=food", 0),
    ],
)
def test_guest_filters_the_feed(client, member_client, query, expected_count):
    ask_question(member_client, body="อยากเช่ากระดานโต้คลื่น")

    assert len(list_items(client, f"/questions?{query}")) == expected_count


def test_answers_are_sorted_by_upvotes(client, member_client, other_member_client):
    question_id = ask_question(member_client)
    post_answer(other_member_client, question_id, "First")
    second_id = post_answer(other_member_client, question_id, "Second")

    member_client.put(f"{API}/answers/{second_id}/vote")

    assert [answer["body"] for answer in list_answers(client, question_id)] == ["Second", "First"]


def test_repeated_upvote_counts_once(member_client, other_member_client):
    question_id = ask_question(member_client)
    vote_url = f"{API}/answers/{post_answer(other_member_client, question_id)}/vote"

    member_client.put(vote_url)
    member_client.put(vote_url)

    [answer] = list_answers(member_client, question_id)
    assert (answer["votes"], answer["hasVoted"]) == (1, True)


def test_own_answer_cannot_be_upvoted(member_client):
    answer_id = post_answer(member_client, ask_question(member_client))

    assert member_client.put(f"{API}/answers/{answer_id}/vote").json["code"] == "own_answer_vote"


def test_answer_notifies_the_member_who_asked(member_client, other_member_client):
    question_id = ask_question(member_client)

    post_answer(other_member_client, question_id)

    [notification] = list_items(member_client, "/notifications")
    assert (notification["type"], notification["refId"]) == ("answer", question_id)


def test_deleting_a_question_deletes_its_notification(member_client, other_member_client):
    question_id = ask_question(member_client)
    post_answer(other_member_client, question_id)

    member_client.delete(f"{API}/questions/{question_id}")

    assert list_items(member_client, "/notifications") == []


def test_author_carries_the_role_of_the_profile(client, member_client):
    profile = {"displayName": "Nok", "language": "th", "homeCountry": "TH", "role": "local"}
    member_client.put(f"{API}/profile", json=profile)

    ask_question(member_client)

    assert list_items(client, "/questions")[0]["author"]["role"] == "local"
