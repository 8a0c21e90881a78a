"""Walks every operation of openapi.json, so that a new one is covered or fails here."""

import json
from pathlib import Path

import pytest
from sqlalchemy import select

from longtail.extensions import db
from tests.support.community import API
from tests.support.member_records import (
    PRIVATE_TEXT,
    build_bodies,
    build_upload,
    create_every_record,
)

SPECIFICATION = json.loads((Path(__file__).parents[2] / "openapi.json").read_text())
OPERATIONS = [
    (method, path.removeprefix(API), operation)
    for path, operations in SPECIFICATION["paths"].items()
    for method, operation in operations.items()
]
PUBLIC_WRITE_PATHS = {"/sessions", "/sign-in-codes", "/translations"}
PUBLIC_IDS = {
    "area_id": "kata",
    "event_id": "market",
    "place_id": "kata-beach",
    "region_id": "phuket",
    "target_type": "place",
    "target_id": "kata-beach",
    "variant": "large",
    "avatar_id": "00000000-0000-4000-8000-000000000000",
    "name": "unknown",
    "sha256": "0" * 64,
    "style": "light",
    "x": 0,
    "y": 0,
    "z": 0,
}
# These end the caller's own session, after which every other request would be refused.
SESSION_ENDING_OPERATIONS = {("delete", "/profile"), ("delete", "/sessions/current")}


@pytest.fixture
def ids(member_client, other_member_client):
    return PUBLIC_IDS | create_every_record(member_client, friend_client=other_member_client)


def call_every_operation(client, ids):
    """Return the response of each operation, called with the owner's ids and valid bodies."""
    bodies = build_bodies(ids)

    def call_operation(method, path):
        body = {"json": bodies.get(path)} if method == "put" else {}
        if path == "/member-photos/{photo_id}":
            body = {"data": build_upload()}
        if path.startswith("/reports/"):
            path, body = "/reports/message/{message_id}", {"json": {"reason": "spam"}}
        return client.open(API + path.format(**ids), method=method, **body)

    keys = [(method, path) for method, path, _ in OPERATIONS]
    keys.sort(key=lambda key: (key in SESSION_ENDING_OPERATIONS, key[0] == "delete"))
    return {key: call_operation(*key) for key in keys}


def dump_rows(app):
    with app.app_context():
        return {
            f"{table.name} {row}"
            for table in db.metadata.sorted_tables
            for row in db.session.execute(select(table))
        }


@pytest.fixture(params=["guest", "other member"])
def caller(request, client, create_member):
    return client if request.param == "guest" else create_member()


def test_every_write_declares_authentication():
    open_paths = {
        path
        for method, path, operation in OPERATIONS
        if method != "get" and "security" not in operation
    }

    assert open_paths == PUBLIC_WRITE_PATHS


def test_guest_is_refused_by_every_authenticated_operation(client, ids):
    responses = call_every_operation(client, ids)

    statuses = {
        responses[method, path].status_code
        for method, path, operation in OPERATIONS
        if "security" in operation
    }

    assert statuses == {401}


def test_no_response_reveals_private_text(caller, ids):
    responses = call_every_operation(caller, ids)

    secrets = [PRIVATE_TEXT.encode(), b"emma@example.com"]
    assert [
        key
        for key, response in responses.items()
        if any(secret in response.data for secret in secrets)
    ] == []


def test_chat_photo_is_served_by_no_operation(caller, ids):
    responses = call_every_operation(caller, ids)

    assert [key for key, response in responses.items() if response.mimetype == "image/webp"] == []


def test_no_operation_changes_the_records_of_another(app, client, ids, create_member):
    rows_before = dump_rows(app)

    call_every_operation(client, ids)
    call_every_operation(create_member(), ids)

    assert rows_before - dump_rows(app) == set()
