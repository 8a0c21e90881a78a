"""Checks of the listings that ship in `content/phuket`."""

import re

THAI_LETTER = re.compile("[ก-ฮ]")
PLACE_LINK = re.compile(r"\(place:([\w-]+)\)")


def test_at_least_25_events_have_thai_details(shipped_catalogs):
    events = shipped_catalogs["th"]["events"]

    assert len(events) >= 25
    assert all(THAI_LETTER.search(event["details"]) for event in events)


def test_at_least_12_guides_link_to_the_same_places_in_both_languages(shipped_catalogs):
    links = {
        language: [
            PLACE_LINK.findall(guide["body"])
            for guide in catalog["guides"]
            if guide["language"] == language
        ]
        for language, catalog in shipped_catalogs.items()
    }

    assert len(links["en"]) >= 12
    assert all(links["en"])
    assert links["th"] == links["en"]
