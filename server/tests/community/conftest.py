from itertools import count

import pytest

from longtail.extensions import socketio
from tests.support.content import build_place
from tests.support.listings import build_event
from tests.support.members import create_member_client
from tests.support.trails import build_trail, import_trails


@pytest.fixture(autouse=True)
def import_content(content):
    content.write_records("phuket/events.yaml", [build_event(id="market")])
    content.write_records("phuket/places/kata.yaml", [build_place()])
    assert import_trails(content, build_trail()).exit_code == 0


@pytest.fixture
def create_member(app):
    numbers = count()
    return lambda: create_member_client(app, f"member{next(numbers)}@example.com")


@pytest.fixture
def connect_socket(app):
    def connect_with_token_of(client):
        token = client.environ_base.get("HTTP_AUTHORIZATION", "").removeprefix("Bearer ")
        return socketio.test_client(app, auth={"token": token})

    return connect_with_token_of
