from datetime import UTC, datetime, timedelta
from threading import Event

import pytest
import time_machine
from werkzeug import Response

from longtail.feeds import service
from longtail.feeds.tasks import refresh_due_feeds
from tests.support.feeds import build_forecast_body

WEATHER_URL = "/api/v1/areas/kata/weather"
FETCH_TIME = datetime(2027, 1, 13, 3, tzinfo=UTC)
FAILED_RESPONSES = {
    "error status": Response(build_forecast_body(temperature=20), status=500),
    "oversized": Response(build_forecast_body(20) + b" " * service.MAX_BODY_BYTE_COUNT),
    "malformed": Response(b'{"utc_offset_seconds": "\\u0000"}'),
    "time out of range": Response(
        build_forecast_body(current={"time": "0001-01-01T00:00", "temperature_2m": 20})
    ),
}


@pytest.fixture(autouse=True)
def fake_clock(content):
    content.run_import()
    with time_machine.travel(FETCH_TIME, tick=False) as traveller:
        yield traveller


@pytest.fixture
def set_feed(content, httpserver):
    def run_command(path, *options):
        url = httpserver.url_for(path)
        arguments = ["forecast", url, "--region=phuket", "--credit=Test source", *options]
        return content.run_command("feeds", "set", *arguments)

    return run_command


@pytest.fixture
def fetch_forecast(app, client):
    """Runs the periodic job, and returns the forecast that the API then serves."""

    def run_job():
        with app.app_context():
            refresh_due_feeds()
        return client.get(WEATHER_URL).json["forecast"]

    return run_job


@pytest.fixture
def good_forecast(httpserver, set_feed, fetch_forecast):
    httpserver.expect_oneshot_request("/feed").respond_with_data(build_forecast_body())
    set_feed("/feed")
    return fetch_forecast()


def test_no_feed_is_set_by_default(client):
    assert set(client.get(WEATHER_URL).json.values()) == {"kata", None}


def test_fetched_value_is_served_with_its_time_and_credit(good_forecast):
    assert good_forecast["current"]["temperatureC"] == 30
    assert datetime.fromisoformat(good_forecast["fetchedAt"]) == FETCH_TIME
    assert good_forecast["credit"] == "Test source"


def test_feed_is_not_fetched_before_its_interval(good_forecast, httpserver, fetch_forecast):
    fetch_forecast()

    assert len(httpserver.log) == 1


def test_due_feed_gets_a_new_value(good_forecast, httpserver, fetch_forecast, fake_clock):
    httpserver.expect_request("/feed").respond_with_data(build_forecast_body(temperature=25))
    fake_clock.shift(timedelta(hours=1))

    assert fetch_forecast()["current"]["temperatureC"] == 25


@pytest.mark.parametrize("response", FAILED_RESPONSES.values(), ids=FAILED_RESPONSES)
def test_failed_response_keeps_the_last_good_value(
    response, good_forecast, httpserver, fetch_forecast, fake_clock
):
    httpserver.expect_request("/feed").respond_with_response(response)
    fake_clock.shift(timedelta(hours=1))

    assert fetch_forecast() == good_forecast
    assert len(httpserver.log) == 2


def test_timeout_keeps_the_last_good_value(
    good_forecast, httpserver, fetch_forecast, fake_clock, monkeypatch
):
    job_finished = Event()

    def respond_after_job(_request):
        job_finished.wait()
        return Response(build_forecast_body(temperature=20))

    monkeypatch.setattr(service, "TIMEOUT_S", 0.05)
    httpserver.expect_request("/feed").respond_with_handler(respond_after_job)
    fake_clock.shift(timedelta(hours=1))

    try:
        assert fetch_forecast() == good_forecast
    finally:
        job_finished.set()


def test_area_feed_takes_precedence(good_forecast, httpserver, set_feed, fetch_forecast):
    httpserver.expect_request("/kata").respond_with_data(build_forecast_body(temperature=28))
    set_feed("/kata", "--area=kata")

    forecast = fetch_forecast()

    assert (forecast["current"]["temperatureC"], forecast["isRegional"]) == (28, False)


def test_area_feed_without_a_value_falls_back_to_the_region(
    good_forecast, set_feed, fetch_forecast
):
    set_feed("/missing", "--area=kata")

    assert fetch_forecast() == good_forecast


def test_new_address_drops_the_previous_value(good_forecast, set_feed, fetch_forecast):
    set_feed("/missing")

    assert fetch_forecast() is None


def test_removed_feed_is_no_longer_served(good_forecast, content, fetch_forecast):
    content.run_command("feeds", "remove", "forecast", "--region=phuket")

    assert fetch_forecast() is None


def test_refresh_command_reports_a_failure(content, set_feed):
    set_feed("/missing")

    result = content.run_command("feeds", "refresh")

    assert (result.exit_code, "HTTP status 500" in result.output) == (1, True)


def test_unknown_area_is_refused(set_feed):
    assert "atlantis is not an area of phuket" in set_feed("/feed", "--area=atlantis").output


def test_address_that_is_not_http_is_refused(content):
    result = content.run_command(
        "feeds", "set", "radar", "frames.json", "--region=phuket", "--credit=Test"
    )

    assert "expected an http or https address" in result.output
