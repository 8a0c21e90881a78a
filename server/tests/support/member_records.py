"""One record of every kind that a member can own."""

from io import BytesIO
from uuid import uuid4

from tests.support.budgets import build_budget_trip, build_expense
from tests.support.community import API, get_member_id, open_direct_chat, put_report, upload_photo
from tests.support.images import build_image_bytes
from tests.support.itineraries import build_request
from tests.support.trails import build_trail

PRIVATE_TEXT = "Known only to its owner"


def build_bodies(ids):
    """Return a valid JSON body for each PUT path that takes one."""
    return {
        "/questions/{question_id}": {"title": "Where can I rent a board?", "body": "", "tags": []},
        "/answers/{answer_id}": {"questionId": ids["question_id"], "body": "At the south end."},
        "/reviews/{review_id}": {
            "targetType": "place",
            "targetId": "kata-beach",
            "rating": 5,
            "body": "Lovely soft sand.",
            "photoIds": [ids["review_photo_id"]],
        },
        "/trail-tips/{tip_id}": {"trailId": ids["trail_id"], "body": "Carry water."},
        "/rides/{ride_id}": {
            "name": PRIVATE_TEXT,
            "activity": "hike",
            "trailId": None,
            "startedAt": "2027-01-10T01:00:00Z",
            "durationS": 60,
            "distanceM": 100,
            "elevationGainM": 0,
            "points": [[7.81, 98.3, None, None, 0], [7.82, 98.3, None, None, 0]],
        },
        "/itineraries/{itinerary_id}": build_request(status="draft", title=PRIVATE_TEXT),
        "/budget-trips/{budget_trip_id}": build_budget_trip(name=PRIVATE_TEXT),
        "/expenses/{expense_id}": build_expense(ids["budget_trip_id"], note=PRIVATE_TEXT),
        "/messages/{message_id}": {
            "chatId": ids["chat_id"],
            "body": PRIVATE_TEXT,
            "photoId": ids["photo_id"],
        },
        "/chats/{chat_id}/read": {"until": "2999-01-01T00:00:00Z"},
    }


def build_upload():
    return {"photo": (BytesIO(build_image_bytes((40, 30))), "photo.jpg")}


def create_every_record(client, friend_client):
    """Return the records' ids, by the name that each has as a path parameter."""
    record_names = [
        "question",
        "answer",
        "review",
        "tip",
        "ride",
        "itinerary",
        "message",
        "budget_trip",
        "expense",
    ]
    ids = {f"{name}_id": str(uuid4()) for name in record_names} | {
        "member_id": get_member_id(client),
        "chat_id": open_direct_chat(client, friend_client),
        "photo_id": upload_photo(client),
        "review_photo_id": upload_photo(client),
        "trail_id": build_trail()["id"],
    }
    responses = [
        client.put(API + path.format(**ids), json=body) for path, body in build_bodies(ids).items()
    ]
    responses += [
        client.put(f"{API}/profile/avatar", data=build_upload()),
        client.put(f"{API}/favourites/place/kata-beach"),
        client.put(f"{API}/meetup-chats/market"),
        friend_client.put(f"{API}/answers/{ids['answer_id']}/vote"),
        put_report(client, "profile", get_member_id(friend_client)),
        put_report(friend_client, "profile", ids["member_id"]),
        put_report(friend_client, "question", ids["question_id"]),
    ]
    assert [response.text for response in responses if response.status_code >= 400] == []
    return ids
