"""The content that ships in `content/`. Its import takes seconds, so a module's tests share one."""

import pytest

from tests.support.database import reset_state


@pytest.fixture(scope="module")
def app(migrated_app):
    result = migrated_app.test_cli_runner().invoke(args=["content", "import"])
    assert result.exit_code == 0, result.output
    yield migrated_app
    reset_state(migrated_app)


@pytest.fixture(scope="module")
def shipped_catalogs(app):
    """The catalogs of Phuket by language."""
    client = app.test_client()
    return {
        language: client.get(f"/api/v1/regions/phuket/catalog?language={language}").json
        for language in ("en", "th")
    }
