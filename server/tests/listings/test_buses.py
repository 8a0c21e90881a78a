from tests.support.content import SOURCE
from tests.support.listings import import_listings


def import_line(content, departures):
    stops = [{"en": "Airport"}, {"en": "Thalang"}, {"en": "Kata", "minutes": 112}]
    line = {
        "id": "route-1",
        "title": {"en": "Route 1"},
        "summary": {"en": "West coast"},
        "min_fare_thb": 100,
        "max_fare_thb": 100,
        "directions": [{"title": {"en": "To Kata"}, "stops": stops, "departures": departures}],
        **SOURCE,
    }
    return import_listings(content, "buses.yaml", line)


def test_only_the_terminus_and_timed_stops_have_an_offset(content):
    import_line(content, "08:15 09:00")

    direction = content.get_catalog()["busLines"][0]["directions"][0]

    assert direction["departureMinutes"] == [495, 540]
    assert [stop.get("offsetMinutes") for stop in direction["stops"]] == [0, None, 112]


def test_unordered_departures_are_refused(content):
    assert "not in ascending order" in import_line(content, "09:00 08:15").output
