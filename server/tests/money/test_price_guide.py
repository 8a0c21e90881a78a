from longtail.config import SERVER_DIRECTORY
from longtail.content_files import load_records
from longtail.price_guide.content import PriceRecord
from tests.support.content import SOURCE
from tests.support.listings import import_listings


def build_price(**overrides):
    return {
        "id": "noodle-soup",
        "title": {"en": "Noodle soup", "th": "ก๋วยเตี๋ยว"},
        "category": "food",
        "low_thb": 60,
        "high_thb": 80,
        "detail": {"en": "A bowl"},
        **SOURCE,
    } | overrides


def test_imported_price_is_in_the_catalog(content):
    import_listings(content, "prices.yaml", build_price())

    [price] = content.get_catalog("th")["prices"]

    assert (price["title"], price["lowThb"], price["highThb"]) == ("ก๋วยเตี๋ยว", 60, 80)


def test_reversed_range_is_refused(content):
    result = import_listings(content, "prices.yaml", build_price(low_thb=90))

    assert "low_thb 90 exceeds high_thb 80" in result.output


def test_phuket_has_at_least_35_prices():
    path = SERVER_DIRECTORY / "content/phuket/prices.yaml"

    assert len(load_records([path], PriceRecord)) >= 35
