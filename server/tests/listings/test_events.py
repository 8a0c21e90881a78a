from datetime import UTC, date, datetime

import pytest
import time_machine

from longtail.events.service import list_alcohol_ban_dates
from longtail.extensions import db
from longtail.regions.models import Region
from tests.support.listings import build_event, import_listings

# 01:00 on Wednesday 13 January in Bangkok.
NOW = datetime(2027, 1, 12, 18, tzinfo=UTC)


@pytest.fixture(autouse=True)
def fake_clock():
    with time_machine.travel(NOW) as traveller:
        yield traveller


def publish_event(content, **overrides):
    import_listings(content, "events.yaml", build_event(**overrides))
    return content.get_catalog()["events"][0]


def test_weekly_rule_is_expanded_for_half_a_year(content):
    dates = publish_event(content)["dates"]

    assert (dates[0], dates[1], dates[-1]) == ("2027-01-17", "2027-01-24", "2027-07-11")


def test_weekly_market_still_has_dates_years_later(content, fake_clock):
    fake_clock.move_to(NOW.replace(year=2032))

    assert publish_event(content)["dates"][0] == "2032-01-18"


def test_weekly_rule_stays_between_its_dates(content):
    weekly = {"days": ["sa"], "first_date": "2027-01-23", "last_date": "2027-01-30"}

    assert publish_event(content, weekly=weekly)["dates"] == ["2027-01-23", "2027-01-30"]


def test_yesterday_is_listed_because_hours_can_pass_midnight(content):
    event = publish_event(content, weekly={"days": ["tu"]}, start_time="23:30", end_time="04:00")

    assert (event["dates"][0], event["endMinute"]) == ("2027-01-12", 28 * 60)


def test_ended_event_has_no_dates(content):
    assert publish_event(content, weekly=None, dates=["2027-01-01"])["dates"] == []


def test_venue_takes_its_name_and_area_from_the_place(content):
    publish_event(content, venue={"place_id": "kata-beach"})

    venue = content.get_catalog("th")["events"][0]["venue"]

    assert (venue["name"], venue["areaId"]) == ("หาดกะตะ", "kata")


def test_venue_outside_the_region_has_no_area(content):
    venue = {"name": {"en": "Natai"}, "lat": 8.25, "lng": 98.28}

    assert "areaId" not in publish_event(content, venue=venue)["venue"]


def test_removed_event_is_withdrawn(content):
    publish_event(content)

    import_listings(content, "events.yaml")

    catalog = content.get_catalog()
    assert "events" not in catalog
    assert catalog["withdrawnEvents"] == [{"id": "kata-market", "title": "Kata Market"}]


@pytest.mark.parametrize(
    ("overrides", "expected_message"),
    [
        ({"category": "party"}, "a party's weekly rule needs last_date"),
        ({"dates": ["2027-02-01"]}, "expected either dates or weekly"),
        ({"start_time": "25:00"}, "expected HH:MM"),
        ({"venue": {"place_id": "atlantis"}}, "atlantis is not a curated place"),
    ],
)
def test_invalid_event_is_refused(content, overrides, expected_message):
    result = import_listings(content, "events.yaml", build_event(**overrides))

    assert expected_message in result.output


def test_alcohol_ban_dates_are_limited_to_the_range(app, content):
    ban = build_event(
        id="lent", weekly=None, dates=["2027-07-18"], day_count=2, has_alcohol_ban=True
    )
    import_listings(content, "events.yaml", ban, build_event())

    with app.app_context():
        region = db.session.get(Region, "phuket")
        ban_dates = list_alcohol_ban_dates(region, date(2027, 7, 19), date(2027, 7, 31))

    assert ban_dates == [date(2027, 7, 19)]
