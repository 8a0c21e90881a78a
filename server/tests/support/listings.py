"""Builders of listing records."""

from tests.support.content import SOURCE, build_place


def import_listings(content, file_name, *records):
    """Import `records` as `phuket/<file_name>`, in a region that has the place `kata-beach`."""
    content.write_records(f"phuket/{file_name}", list(records))
    return content.import_places(build_place(name_th="หาดกะตะ"))


def build_event(**overrides):
    return {
        "id": "kata-market",
        "title": {"en": "Kata Market", "th": "ตลาดกะตะ"},
        "category": "market",
        "details": {"en": "Street food."},
        "weekly": {"days": ["su"]},
        **SOURCE,
    } | overrides


def build_day_pass(**overrides):
    return {
        "id": "sunbed",
        "title": {"en": "Sunbed"},
        "category": "pool",
        "venue": {"place_id": "kata-beach"},
        "price_thb": 500,
        "inclusions": [{"en": "Towel", "th": "ผ้าเช็ดตัว"}],
        "booking_url": "https://example.com/book",
        **SOURCE,
    } | overrides
