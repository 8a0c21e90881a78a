from uuid import uuid4

import pytest

from tests.support.community import (
    API,
    ask_question,
    get_member_id,
    list_items,
    put_report,
    put_review,
    set_display_name,
)


@pytest.fixture
def review_id(member_client):
    return put_review(member_client).json["id"]


@pytest.fixture
def report_thrice(create_member):
    def put_reports(target_type, target_id):
        reporters = [create_member() for _ in range(3)]
        for reporter in reporters:
            put_report(reporter, target_type, target_id)
        return reporters

    return put_reports


def list_reviews(client):
    return list_items(client, "/reviews/place/kata-beach")


def test_repeated_reports_of_one_member_do_not_hide(client, other_member_client, review_id):
    for _ in range(3):
        put_report(other_member_client, "review", review_id)

    assert len(list_reviews(client)) == 1


def test_three_reporters_hide_a_review_and_its_rating(client, review_id, report_thrice):
    report_thrice("review", review_id)

    assert list_reviews(client) == list_items(client, "/regions/phuket/ratings") == []


def test_three_reporters_hide_a_tip(client, member_client, report_thrice):
    tip_id = uuid4()
    member_client.put(
        f"{API}/trail-tips/{tip_id}", json={"trailId": "kata-hill", "body": "Buy now"}
    )

    report_thrice("tip", tip_id)

    assert list_items(client, "/trails/kata-hill/tips") == []


def test_three_reporters_mask_a_profile(client, member_client, report_thrice):
    set_display_name(member_client, "Rude name")
    ask_question(member_client)

    report_thrice("profile", get_member_id(member_client))

    assert list_items(client, "/questions")[0]["author"]["displayName"] == "Traveller"


def test_edit_does_not_unhide_a_review(client, member_client, review_id, report_thrice):
    report_thrice("review", review_id)

    put_review(member_client, review_id, rating=1)

    assert list_reviews(client) == []


def test_list_shows_status_reasons_and_text(content, review_id, report_thrice):
    report_thrice("review", review_id)

    output = content.run_command("moderation", "list").output

    assert output == f"review {review_id} hidden (spam, spam, spam): 'Lovely soft sand.'\n"


def test_restored_review_is_not_hidden_again_by_the_same_reporters(
    client, content, review_id, report_thrice
):
    reporters = report_thrice("review", review_id)

    content.run_command("moderation", "restore", "review", review_id)
    for reporter in reporters:
        put_report(reporter, "review", review_id)

    assert len(list_reviews(client)) == 1


def test_removed_review_cannot_be_revived(content, member_client, review_id):
    content.run_command("moderation", "remove", "review", review_id)

    assert put_review(member_client, review_id).status_code == 410
