"""A database that an earlier release wrote must migrate with every member record intact.

`fixtures/database-<revision>.sql` is the dump, and the JSON file beside it holds that release's
responses by member and path. A later release may add fields to a response, and nothing else.
"""

import json
from pathlib import Path

import psycopg
import pytest
from flask_migrate import upgrade
from sqlalchemy import create_engine, make_url

from longtail.extensions import db
from tests.support.budgets import build_expense
from tests.support.community import API, list_items
from tests.support.database import drop_database, recreate_database
from tests.support.members import create_member_client

DUMP_PATH = Path(__file__).parent / "fixtures" / "database-0008.sql"
STORED_RESPONSES = json.loads(DUMP_PATH.with_suffix(".json").read_text(encoding="utf-8"))
DELETED_EXPENSE_ID = "00000000-0000-4000-8000-000000000001"


@pytest.fixture(scope="module")
def restored_app(migrated_app, database_url):
    """The application on a second database, which is restored from the dump and migrated."""
    url = make_url(database_url).set(drivername="postgresql")
    url = url.set(database=f"{url.database}_restored")
    recreate_database(url)
    with psycopg.connect(url.render_as_string(hide_password=False)) as connection:
        connection.execute(DUMP_PATH.read_text(encoding="utf-8"))
    options = migrated_app.config["SQLALCHEMY_ENGINE_OPTIONS"]
    engine = create_engine(url.set(drivername="postgresql+psycopg"), **options)
    with pytest.MonkeyPatch.context() as monkeypatch:
        with migrated_app.app_context():
            monkeypatch.setitem(db.engines, None, engine)
            upgrade()
        yield migrated_app
    engine.dispose()
    drop_database(url)


def omit_new_fields(value, stored_value):
    if isinstance(value, dict) and isinstance(stored_value, dict):
        shared_keys = value.keys() & stored_value.keys()
        return {key: omit_new_fields(value[key], stored_value[key]) for key in shared_keys}
    if isinstance(value, list) and isinstance(stored_value, list):
        return [*map(omit_new_fields, value, stored_value), *value[len(stored_value) :]]
    return value


@pytest.mark.parametrize(
    ("email", "path"),
    [(email, path) for email, paths in STORED_RESPONSES.items() for path in paths],
)
def test_records_read_as_they_did_before_the_migration(restored_app, email, path):
    stored_body = STORED_RESPONSES[email][path]

    body = create_member_client(restored_app, email).get(API + path).json

    assert omit_new_fields(body, stored_body) == stored_body


def test_deleted_record_stays_deleted(restored_app):
    client = create_member_client(restored_app, "emma@example.com")
    [trip] = list_items(client, "/budget-trips")

    response = client.put(f"{API}/expenses/{DELETED_EXPENSE_ID}", json=build_expense(trip["id"]))

    assert response.status_code == 410
