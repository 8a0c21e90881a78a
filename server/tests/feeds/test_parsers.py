import json
from datetime import UTC, datetime

import pytest

from longtail.feeds.open_meteo import parse_air_quality, parse_forecast
from longtail.feeds.rainviewer import parse_radar
from longtail.feeds.thai_aqi import classify_pm25
from tests.support.feeds import build_forecast_body

MALFORMED_FORECASTS = {
    "html": b"<html>Maintenance</html>",
    "array": b"[]",
    "error object": b'{"error": true, "reason": "Limit exceeded"}',
    "no values": build_forecast_body(current={}, hourly={}),
    "fahrenheit": build_forecast_body(current_units={"temperature_2m": "°F"}),
    "impossible value": build_forecast_body(temperature=-999),
    "not a number": build_forecast_body(temperature=float("nan")),
    "nested value": build_forecast_body(temperature={"value": 30}),
    "unequal lengths": build_forecast_body(hourly={"time": [], "temperature_2m": [30]}),
    "unix time": build_forecast_body(current={"time": 1799809200, "temperature_2m": 30}),
}


def test_local_time_is_converted_with_the_response_offset():
    forecast = parse_forecast(build_forecast_body())

    assert forecast.current.time == datetime(2027, 1, 13, 3, tzinfo=UTC)


@pytest.mark.parametrize("body", MALFORMED_FORECASTS.values(), ids=MALFORMED_FORECASTS)
def test_malformed_forecast_is_refused(body):
    with pytest.raises(ValueError, match=r"."):
        parse_forecast(body)


def test_air_quality_uses_the_mean_of_the_last_24_hours():
    units = {"pm2_5": "μg/m³"}
    response = {
        "utc_offset_seconds": 0,
        "current_units": units,
        "current": {"time": "2027-01-13T23:00", "pm2_5": 58},
        "hourly_units": units,
        "hourly": {
            "time": [*(f"2027-01-13T{hour:02}:00" for hour in range(24)), "2027-01-14T00:00"],
            "pm2_5": [*[10] * 23, 58, 500],
        },
    }

    assert parse_air_quality(json.dumps(response).encode()).pm25 == 12


@pytest.mark.parametrize(
    ("pm25", "expected"),
    [
        (15.04, ("very_good", 25)),
        (15.06, ("good", 26)),
        (75, ("unhealthy", 200)),
        (75.1, ("very_unhealthy", None)),
    ],
)
def test_pm25_is_classified_on_the_thai_scale(pm25, expected):
    assert classify_pm25(pm25) == expected


def test_radar_without_frames_is_refused():
    with pytest.raises(ValueError, match="frames"):
        parse_radar(b'{"host": "https://tiles.example", "radar": {"past": []}}')
