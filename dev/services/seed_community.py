"""Fills an empty development database with sample members and posts, through the API."""

from typing import Any
from uuid import uuid4

from flask.testing import FlaskClient
from sqlalchemy import select

from longtail.accounts.models import Profile
from longtail.accounts.profiles import get_or_create_profile
from longtail.accounts.sessions import issue_token
from longtail.app import create_app
from longtail.extensions import db
from longtail.localization import Language

# Login (with @example.com): display name and role.
MEMBERS = {
    "emma": ("Emma L.", "traveller"),
    "nok": ("Nok S.", "local"),
    "tom": ("Tom H.", "expat"),
    "ravi": ("Ravi K.", "traveller"),
    "mia": ("Mia B.", "traveller"),
}
REVIEWS = [
    ("tom", "place", "kata-beach", 5, "Calm, clear water all January. The south end has shade."),
    ("mia", "place", "kata-beach", 4, "Great with children. It gets busy after three."),
    ("nok", "place", "promthep-cape", 5, "Come an hour before sunset and walk down to the point."),
    ("ravi", "place", "promthep-cape", 4, "A wonderful view, shared with a lot of coaches."),
    ("emma", "place", "wat-chalong", 5, "Quiet at eight. Bring something to cover your shoulders."),
    ("tom", "trail", "big-buddha-trail", 4, "Steep and sweaty. Start early and carry water."),
]
# Asker, title, tag, and each answer with its author.
QUESTIONS = [
    (
        "mia",
        "Which hike is best for a first morning?",
        "trails",
        [("tom", "Black Rock viewpoint. It is short, and shaded most of the way.")],
    ),
    (
        "ravi",
        "Where can I eat vegan in Old Town?",
        "food",
        [("nok", "Look for yellow flags marked เจ along Ranong Road.")],
    ),
    (
        "emma",
        "What is the cheapest way from the airport to Kata?",
        "transport",
        [
            ("nok", "Take the Smart Bus down the west coast. Allow about two hours."),
            ("tom", "A shared minivan is quicker, but only leaves when it is full."),
        ],
    ),
]
MEETUP_EVENT_ID = "sunday-walking-street"
MEETUP_MESSAGES = [
    ("nok", {"body": "Let's meet at the east end of Thalang Road at six. Come hungry!"}),
    ("nok", {"placeId": "sunday-walking-street"}),
    ("emma", {"body": "Perfect. Is there anywhere to park a scooter?"}),
    ("tom", {"body": "Yes, by Queen Sirikit Park. Save room for o-aew, the shaved ice."}),
]

app = create_app()


class SampleMember:
    def __init__(self, login: str) -> None:
        with app.app_context():
            profile = get_or_create_profile(f"{login}@example.com", Language.ENGLISH)
            token = issue_token(profile)
            self.id = profile.id
            db.session.commit()
        self.client: FlaskClient = app.test_client()
        self.client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token}"
        name, role = MEMBERS[login]
        self.put("/profile", displayName=name, role=role, language="en", homeCountry=None)

    def put(self, path: str, **body: object) -> Any:
        response = self.client.put(f"/api/v1{path}", json=body)
        if response.status_code >= 400:
            raise RuntimeError(f"PUT {path} failed with {response.status_code}: {response.text}")
        return response.get_json(silent=True)


def seed_posts(members: dict[str, SampleMember]) -> None:
    for login, target_type, target_id, rating, body in REVIEWS:
        target = {"targetType": target_type, "targetId": target_id}
        members[login].put(f"/reviews/{uuid4()}", rating=rating, body=body, **target)
    for asker, title, tag, answers in QUESTIONS:
        question_id = str(uuid4())
        members[asker].put(f"/questions/{question_id}", title=title, body="", tags=[tag])
        answer_ids = [uuid4() for _ in answers]
        for answer_id, (login, body) in zip(answer_ids, answers, strict=True):
            members[login].put(f"/answers/{answer_id}", questionId=question_id, body=body)
        members[asker].put(f"/answers/{answer_ids[0]}/vote")


def seed_chats(members: dict[str, SampleMember]) -> None:
    emma, nok = members["emma"], members["nok"]
    emma.put(f"/friendships/{nok.id}")
    nok.put(f"/friendships/{emma.id}")
    members["ravi"].put(f"/friendships/{emma.id}")
    chat_id = nok.put(f"/direct-chats/{emma.id}")["id"]
    nok.put(f"/messages/{uuid4()}", chatId=chat_id, body="Welcome to Phuket! How was the bus?")
    for member in members.values():
        meetup_id = member.put(f"/meetup-chats/{MEETUP_EVENT_ID}")["id"]
    for login, content in MEETUP_MESSAGES:
        members[login].put(f"/messages/{uuid4()}", chatId=meetup_id, **content)


def main() -> None:
    with app.app_context():
        if db.session.scalar(select(Profile.id).limit(1)):
            return
    members = {login: SampleMember(login) for login in MEMBERS}
    seed_posts(members)
    seed_chats(members)


if __name__ == "__main__":
    main()
