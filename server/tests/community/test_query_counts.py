import pytest
from sqlalchemy import event

from longtail.extensions import db
from tests.support import community

LIST_PATHS = [
    "/chats",
    "/friendships",
    "/members?query=trav",
    "/notifications",
    "/questions",
    "/regions/phuket/ratings",
    "/reviews/place/kata-beach",
    "/trails/kata-hill/tips",
]


@pytest.fixture
def count_queries(app, member_client):
    def count_queries_of_request(path):
        statements = []

        def record_statement(*arguments):
            statements.append(arguments)

        with app.app_context():
            engine = db.engine
        event.listen(engine, "before_cursor_execute", record_statement)
        assert member_client.get(f"{community.API}{path}").status_code == 200
        event.remove(engine, "before_cursor_execute", record_statement)
        return len(statements)

    return count_queries_of_request


def test_lists_issue_as_many_queries_for_fifty_rows_as_for_five(
    member_client, create_member, count_queries
):
    question_id = community.ask_question(member_client)
    meetup_id = member_client.put(f"{community.API}/meetup-chats/market").json["id"]
    paths = [*LIST_PATHS, f"/questions/{question_id}", f"/chats/{meetup_id}/messages"]

    def add_rows(row_count):
        for author in (create_member() for _ in range(row_count)):
            review = community.put_review(author, photoIds=[community.upload_photo(author)]).json
            tip = {"trailId": "kata-hill", "body": "Carry water."}
            author.put(f"{community.API}/trail-tips/{review['id']}", json=tip)
            community.ask_question(author)
            community.post_answer(author, question_id)
            community.put_message(author, community.open_direct_chat(author, member_client))
            author.put(f"{community.API}/meetup-chats/market")
            community.put_message(author, meetup_id)

    add_rows(5)
    expected_counts = {path: count_queries(path) for path in paths}
    add_rows(45)

    assert {path: count_queries(path) for path in paths} == expected_counts
