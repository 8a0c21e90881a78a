import json
from datetime import date

import pytest

from longtail.config import SERVER_DIRECTORY
from longtail.feeds.exchange_rates import parse_rates

SAMPLE_PATH = SERVER_DIRECTORY.parent.parent / "shared/test-data/feeds/frankfurter-v1-thb.json"


def build_body(rates, **overrides):
    return json.dumps({"base": "THB", "date": "2027-01-13", "rates": rates} | overrides).encode()


@pytest.fixture
def fetch_sources(content, httpserver):
    """Registers one source per body, numbered from 1, and fetches them all."""
    content.run_import()

    def register_and_fetch(*bodies):
        httpserver.clear()
        for number, body in enumerate(bodies, start=1):
            httpserver.expect_request(f"/{number}").respond_with_data(body)
            options = ["--region=phuket", f"--source={number}", f"--credit=Source {number}"]
            content.run_command("feeds", "set", "rates", httpserver.url_for(f"/{number}"), *options)
        content.run_command("feeds", "refresh")

    return register_and_fetch


def get_rates(client):
    items = client.get("/api/v1/regions/phuket/rates").json["items"]
    return {item["quote"]: item["rate"] for item in items}


def test_list_is_empty_without_a_feed(client):
    assert get_rates(client) == {}


def test_second_source_adds_only_what_the_first_lacks(client, fetch_sources):
    fetch_sources(build_body({"USD": 0.028}), build_body({"USD": 0.029, "RUB": 2.3}))

    assert get_rates(client) == {"USD": 0.028, "RUB": 2.3}


def test_later_publication_wins(client, fetch_sources):
    fetch_sources(build_body({"USD": 0.028}, date="2027-01-05"), build_body({"USD": 0.029}))

    assert get_rates(client) == {"USD": 0.029}


def test_refresh_replaces_the_rates(client, fetch_sources):
    fetch_sources(build_body({"USD": 0.028}))

    fetch_sources(build_body({"USD": 0.03}))

    assert get_rates(client) == {"USD": 0.03}


def test_failed_refresh_keeps_the_rates(client, fetch_sources):
    fetch_sources(build_body({"USD": 0.028}))

    fetch_sources(b"<html>")

    assert get_rates(client) == {"USD": 0.028}


def test_removing_a_source_deletes_its_rates(client, content, fetch_sources):
    fetch_sources(build_body({"USD": 0.028}), build_body({"RUB": 2.3}))

    content.run_command("feeds", "remove", "rates", "--region=phuket", "--source=2")

    assert get_rates(client) == {"USD": 0.028}


def test_other_base_is_converted_to_baht():
    table = parse_rates(build_body({"THB": 40, "EUR": 0.8}, base="USD"))

    assert table.rates == {"USD": 0.025, "EUR": 0.02}


def test_exchangerate_api_response():
    body = {
        "base_code": "THB",
        "time_last_update_unix": 1799798551,
        "rates": {"THB": 1, "RUB": 2.3},
    }

    table = parse_rates(json.dumps(body).encode())

    assert (table.published_on, table.rates) == (date(2027, 1, 13), {"RUB": 2.3})


@pytest.mark.parametrize(
    ("body", "expected_message"),
    [
        (build_body({}), "at least 1 item"),
        (build_body({"USD": 0}), "greater than 0"),
        (build_body({"EUR": 0.8}, base="USD"), "expected THB"),
    ],
)
def test_unusable_response_is_refused(body, expected_message):
    with pytest.raises(ValueError, match=expected_message):
        parse_rates(body)


@pytest.mark.skipif(not SAMPLE_PATH.exists(), reason="feed samples are absent")
def test_recorded_frankfurter_response():
    table = parse_rates(SAMPLE_PATH.read_bytes())

    assert (table.published_on, table.rates["USD"]) == (date(2026, 10, 14), 0.02978)
