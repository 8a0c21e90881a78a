"""Requests that community tests repeat."""

from io import BytesIO
from uuid import uuid4

from tests.support.images import build_image_bytes

API = "/api/v1"
REVIEWS_URL = f"{API}/reviews/place/kata-beach"


def get_member_id(client):
    return client.get(f"{API}/profile").json["id"]


def list_items(client, path):
    return client.get(f"{API}{path}").json["items"]


def set_display_name(client, name):
    client.put(f"{API}/profile", json={"displayName": name, "language": "en", "homeCountry": None})


def upload_photo(client, data=None):
    photo_id = str(uuid4())
    upload = {"photo": (BytesIO(data or build_image_bytes((40, 30))), "photo.jpg")}
    assert client.put(f"{API}/member-photos/{photo_id}", data=upload).status_code == 204
    return photo_id


def put_review(client, review_id=None, **overrides):
    body = {
        "targetType": "place",
        "targetId": "kata-beach",
        "rating": 5,
        "body": "Lovely soft sand.",
    }
    return client.put(f"{API}/reviews/{review_id or uuid4()}", json=body | overrides)


def ask_question(client, **overrides):
    question_id = str(uuid4())
    body = {"title": "Where can I rent a board?", "body": "", "tags": ["beaches"]} | overrides
    assert client.put(f"{API}/questions/{question_id}", json=body).status_code == 204
    return question_id


def post_answer(client, question_id, body="At the south end."):
    answer_id = str(uuid4())
    response = client.put(
        f"{API}/answers/{answer_id}", json={"questionId": question_id, "body": body}
    )
    assert response.status_code == 204
    return answer_id


def make_friends(client, other_client):
    client.put(f"{API}/friendships/{get_member_id(other_client)}")
    other_client.put(f"{API}/friendships/{get_member_id(client)}")


def open_direct_chat(client, other_client):
    make_friends(client, other_client)
    return client.put(f"{API}/direct-chats/{get_member_id(other_client)}").json["id"]


def put_message(client, chat_id, message_id=None, **overrides):
    body = {"chatId": chat_id, "body": "See you at six."} | overrides
    return client.put(f"{API}/messages/{message_id or uuid4()}", json=body)


def put_report(client, target_type, target_id):
    return client.put(f"{API}/reports/{target_type}/{target_id}", json={"reason": "spam"})
