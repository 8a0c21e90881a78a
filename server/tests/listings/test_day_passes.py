import pytest

from tests.support.listings import build_day_pass, build_event, import_listings


def test_day_pass_has_normalised_hours_and_localised_inclusions(content):
    import_listings(content, "day-passes.yaml", build_day_pass(hours="Mo 11:00-18:00"))

    day_pass = content.get_catalog("th")["dayPasses"][0]

    assert (day_pass["hours"]["weekly"][0], day_pass["inclusions"]) == ([[660, 1080]], ["ผ้าเช็ดตัว"])


def test_booking_link_must_be_https(content):
    record = build_day_pass(booking_url="http://example.com/book")

    assert "expected an https address" in import_listings(content, "day-passes.yaml", record).output


@pytest.mark.parametrize(
    ("file_name", "record", "target_type"),
    [("day-passes.yaml", build_day_pass(), "daypass"), ("events.yaml", build_event(), "event")],
)
def test_listing_can_be_saved_as_a_favourite(
    content, member_client, file_name, record, target_type
):
    import_listings(content, file_name, record)

    response = member_client.put(f"/api/v1/favourites/{target_type}/{record['id']}")

    assert response.status_code == 204
