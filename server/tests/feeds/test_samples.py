"""Third-party responses, read in place from the optional directory ../shared/test-data/feeds."""

import csv
from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo

import pytest

from longtail.config import SERVER_DIRECTORY
from longtail.feeds.open_meteo import parse_air_quality, parse_forecast, parse_sea_forecast
from longtail.feeds.rainviewer import parse_radar
from longtail.feeds.thai_aqi import classify_pm25

SAMPLE_DIRECTORY = SERVER_DIRECTORY.parent.parent / "shared/test-data/feeds"
AMSTERDAM = ZoneInfo("Europe/Amsterdam")
HONOLULU = ZoneInfo("Pacific/Honolulu")

pytestmark = pytest.mark.skipif(not SAMPLE_DIRECTORY.exists(), reason="feed samples are absent")


def read_sample(name):
    return (SAMPLE_DIRECTORY / name).read_bytes()


def test_forecast_west_of_utc():
    forecast = parse_forecast(read_sample("open-meteo-forecast-honolulu.json"))

    assert forecast.current.time == datetime(2026, 9, 30, 15, 30, tzinfo=HONOLULU)
    assert (forecast.current.temperature_c, forecast.current.wind_kmh) == (27.6, 17.5)
    assert forecast.hours[1].time == datetime(2026, 9, 30, 1, tzinfo=HONOLULU)
    assert (len(forecast.hours), forecast.hours[1].rain_percent) == (384, 17)
    assert (forecast.days[0].date, forecast.days[0].max_uv_index) == (date(2026, 9, 30), 7.3)


def test_forecast_with_every_variable():
    forecast = parse_forecast(read_sample("open-meteo-forecast-all-variables.json"))

    assert forecast.current.time == datetime(2026, 10, 3, 12, 30, tzinfo=AMSTERDAM)
    assert (forecast.current.feels_like_c, forecast.current.uv_index) == (17.6, 2.75)
    assert [hour.temperature_c for hour in forecast.hours] == [11.8, 11.2, 11.0]
    assert [day.min_temperature_c for day in forecast.days] == [8.4, 10.8, 11.6]


def test_forecast_with_trailing_nulls():
    forecast = parse_forecast(read_sample("open-meteo-forecast-trailing-nulls.json"))

    assert (forecast.current, forecast.hours) == (None, [])
    assert [(day.date, day.max_temperature_c) for day in forecast.days] == [
        (date(2026, 10, 17), 18.3)
    ]


def test_marine_forecast():
    sea = parse_sea_forecast(read_sample("open-meteo-marine.json"))

    assert sea.current.time == datetime(2026, 10, 3, 13, 45, tzinfo=AMSTERDAM)
    assert (sea.current.wave_height_m, sea.current.water_temperature_c) == (0.76, 18.4)
    assert sea.hours[0].time == datetime(2026, 10, 3, tzinfo=AMSTERDAM)
    assert [hour.sea_level_m for hour in sea.hours] == [-0.16, -0.12, -0.32]


def test_air_quality():
    air = parse_air_quality(read_sample("open-meteo-air-quality.json"))

    assert air.time == datetime(2026, 10, 3, 12, tzinfo=AMSTERDAM)
    assert (air.pm25, air.aqi, air.level) == (22.1, 43, "good")


def test_radar_frames():
    frames = parse_radar(read_sample("rainviewer-weather-maps.json")).frames

    assert (len(frames), frames[0].time) == (13, datetime(2026, 9, 30, 23, 40, tzinfo=UTC))
    assert frames[0].tile_url.endswith("/v2/radar/9c44c8e37a02/256/{z}/{x}/{y}/2/1_1.png")


def test_index_matches_the_published_breakpoints():
    lines = read_sample("thailand-pm25-aqi-breakpoints.csv").decode().splitlines()
    expected_indexes = {
        float(row[f"pm25_{end}_ug_m3"]): int(row[f"aqi_{end}"])
        for row in csv.DictReader(lines)
        if row["aqi_max"]
        for end in ("min", "max")
    }

    assert {pm25: classify_pm25(pm25)[1] for pm25 in expected_indexes} == expected_indexes
