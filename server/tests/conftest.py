import os

import pytest
from flask_migrate import upgrade
from sqlalchemy import make_url

from longtail.app import create_app
from longtail.config import Settings
from tests.support.content import ContentDirectory
from tests.support.database import drop_database, recreate_database, reset_state
from tests.support.mailbox import Mailbox
from tests.support.members import create_member_client
from tests.support.open_data import OpenData


@pytest.fixture(scope="session")
def database_url():
    """A database of this test run alone, on the server that DATABASE_URL names."""
    url = make_url(os.environ["DATABASE_URL"])
    url = url.set(database=f"{url.database}_test_{os.getpid()}")
    recreate_database(url)
    yield url.render_as_string(hide_password=False)
    drop_database(url)


@pytest.fixture(scope="session")
def smtp_server():
    mailbox = Mailbox()
    mailbox.controller.start()
    yield mailbox
    mailbox.controller.stop()


@pytest.fixture(scope="session")
def migrated_app(database_url, smtp_server, tmp_path_factory):
    settings = Settings(
        database_url=database_url,
        redis_url=None,
        secret_key="test-secret-key-of-sufficient-length",
        media_directory=tmp_path_factory.mktemp("media"),
        open_data_directory=None,
        mail_sender="Longtail <hello@longtail.example>",
        smtp_host=smtp_server.controller.hostname,
        smtp_port=smtp_server.controller.port,
        smtp_security="none",
    )
    app = create_app(settings)
    with app.app_context():
        upgrade()
    return app


@pytest.fixture
def settings(migrated_app, tmp_path, monkeypatch):
    """This test's own settings, which it may change."""
    directories = {"media_directory": tmp_path / "media", "content_directory": tmp_path / "content"}
    settings = migrated_app.config["SETTINGS"].model_copy(update=directories)
    monkeypatch.setitem(migrated_app.config, "SETTINGS", settings)
    return settings


@pytest.fixture
def app(migrated_app, settings):
    """The application on empty tables. No context is pushed, so each request has its own."""
    yield migrated_app
    reset_state(migrated_app)


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture
def member_client(app):
    return create_member_client(app, "emma@example.com")


@pytest.fixture
def other_member_client(app):
    return create_member_client(app, "jonas@example.com")


@pytest.fixture
def mailbox(smtp_server):
    smtp_server.messages.clear()
    return smtp_server


@pytest.fixture
def content(app, settings):
    """A content directory with the region `phuket` and the area `kata`, not yet imported."""
    return ContentDirectory(app, settings.content_directory)


@pytest.fixture
def open_data(content, settings):
    return OpenData(content, settings)
