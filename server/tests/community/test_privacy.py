import json
from io import BytesIO
from zipfile import ZipFile

import pytest
from sqlalchemy import select

from longtail.extensions import db
from longtail.privacy.deletion import erase_requested_accounts
from tests.support.community import API, REVIEWS_URL, get_member_id, list_items
from tests.support.member_records import PRIVATE_TEXT, create_every_record
from tests.support.members import create_member_client


@pytest.fixture
def record_ids(member_client, other_member_client):
    return create_every_record(member_client, friend_client=other_member_client)


def dump_database(app):
    with app.app_context():
        return str([db.session.execute(select(table)).all() for table in db.metadata.sorted_tables])


def erase_account(app, client):
    client.delete(f"{API}/profile")
    with app.app_context():
        erase_requested_accounts()


def test_no_row_refers_to_an_erased_member(app, member_client, record_ids):
    traces = [record_ids["member_id"], "emma@example.com", PRIVATE_TEXT]
    assert all(trace in dump_database(app) for trace in traces)

    erase_account(app, member_client)

    assert [trace for trace in traces if trace in dump_database(app)] == []


def test_no_file_of_an_erased_member_remains(app, settings, member_client, record_ids):
    assert list(settings.media_directory.rglob("*.webp"))

    erase_account(app, member_client)

    assert list(settings.media_directory.rglob("*.webp")) == []


def test_deletion_signs_out_every_device(app, member_client):
    second_device = create_member_client(app, "emma@example.com")

    member_client.delete(f"{API}/profile")

    assert second_device.get(f"{API}/profile").status_code == 401


def test_deletion_disconnects_sockets(member_client, connect_socket):
    socket = connect_socket(member_client)

    member_client.delete(f"{API}/profile")

    assert not socket.is_connected()


def test_posts_are_hidden_before_the_job_runs(client, member_client, record_ids):
    member_client.delete(f"{API}/profile")

    assert client.get(REVIEWS_URL).json["items"] == []
    assert client.get(f"{API}/questions/{record_ids['question_id']}").status_code == 404


def test_friend_loses_the_chat_at_once(member_client, other_member_client, record_ids):
    member_client.delete(f"{API}/profile")

    assert list_items(other_member_client, "/chats") == []


def test_address_of_a_deleted_account_starts_an_empty_one(app, member_client, record_ids):
    member_client.delete(f"{API}/profile")

    new_client = create_member_client(app, "emma@example.com")

    assert get_member_id(new_client) != record_ids["member_id"]


def test_export_holds_the_records_and_photos(member_client, record_ids):
    archive = ZipFile(BytesIO(member_client.get(f"{API}/profile/export").data))

    assert json.loads(archive.read("rides.json"))[0]["name"] == PRIVATE_TEXT
    assert json.loads(archive.read("messages.json"))[0]["body"] == PRIVATE_TEXT
    assert f"photos/{record_ids['photo_id']}-large.webp" in archive.namelist()


def test_export_holds_nothing_of_another_member(other_member_client, record_ids):
    archive = ZipFile(BytesIO(other_member_client.get(f"{API}/profile/export").data))

    text = "".join(archive.read(name).decode() for name in archive.namelist())

    assert PRIVATE_TEXT not in text
    assert "emma@example.com" not in text
