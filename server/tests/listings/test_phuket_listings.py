"""Checks of the listings that ship in `content/phuket`."""

import re

import pytest

from longtail.config import SERVER_DIRECTORY

THAI_LETTER = re.compile("[ก-ฮ]")
PLACE_LINK = re.compile(r"\(place:([\w-]+)\)")


@pytest.fixture
def catalogs_by_language(content, settings):
    settings.content_directory = SERVER_DIRECTORY / "content"
    result = content.run_import()
    assert result.exit_code == 0, result.output
    return {language: content.get_catalog(language) for language in ("en", "th")}


def test_at_least_25_events_have_thai_details(catalogs_by_language):
    events = catalogs_by_language["th"]["events"]

    assert len(events) >= 25
    assert all(THAI_LETTER.search(event["details"]) for event in events)


def test_at_least_12_guides_link_to_the_same_places_in_both_languages(catalogs_by_language):
    links = {
        language: [
            PLACE_LINK.findall(guide["body"])
            for guide in catalog["guides"]
            if guide["language"] == language
        ]
        for language, catalog in catalogs_by_language.items()
    }

    assert len(links["en"]) >= 12
    assert all(links["en"])
    assert links["th"] == links["en"]
