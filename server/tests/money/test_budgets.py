from uuid import uuid4

import pytest

from longtail.budgets import service
from tests.support.budgets import build_budget_trip, build_expense

TRIPS_URL = "/api/v1/budget-trips"
TRIP_ID = str(uuid4())
TRIP_URL = f"{TRIPS_URL}/{TRIP_ID}"
EXPENSE_URL = f"/api/v1/expenses/{uuid4()}"


@pytest.fixture(autouse=True)
def create_trip(member_client):
    member_client.put(TRIP_URL, json=build_budget_trip())


def put_expense(client, url=EXPENSE_URL, **overrides):
    return client.put(url, json=build_expense(TRIP_ID, **overrides))


def list_expenses(client):
    return client.get(TRIPS_URL).json["items"][0]["expenses"]


# The app's conversion.test.js has the same cases.
@pytest.mark.parametrize(
    ("amount", "rate", "expected_thb"),
    [(10, 0.028, 357.14), (2.01, 2, 1.01), (1.07, 0.4, 2.68), (1, 735, 0), (1.234, 0.0086, 143.49)],
)
def test_amount_is_converted_half_up_to_the_satang(member_client, amount, rate, expected_thb):
    put_expense(member_client, amount=amount, currency="KWD", rate=rate)

    assert list_expenses(member_client)[0]["amountThb"] == expected_thb


def test_second_put_edits_the_expense(member_client):
    put_expense(member_client)

    put_expense(member_client, amount=99.5, note="Lunch")

    assert [(item["amountThb"], item["note"]) for item in list_expenses(member_client)] == [
        (99.5, "Lunch")
    ]


@pytest.mark.parametrize(
    "overrides",
    [
        {"amount": 0},
        {"amount": 1e300},
        {"amount": 0.0001},
        {"rate": 2},
        {"currency": "usd"},
        {"currency": "USD", "rate": 0},
        {"currency": "USD", "rate": 0.028, "amount": 999_999_999},
        {"note": "a\0b"},
        {"note": "a" * 121},
        {"createdAt": "0001-01-01T00:00:00+07:00"},
    ],
)
def test_invalid_expense_is_refused(member_client, overrides):
    assert put_expense(member_client, **overrides).status_code == 422


def test_expense_of_an_unknown_trip_is_refused(member_client):
    response = put_expense(member_client, tripId=str(uuid4()))

    assert response.json["code"] == "budget_trip_unknown"


def test_expense_in_the_trip_of_another_member_is_refused(other_member_client):
    assert put_expense(other_member_client).status_code == 403


def test_deleted_expense_leaves_the_list(member_client):
    put_expense(member_client)

    member_client.delete(EXPENSE_URL)

    assert list_expenses(member_client) == []


def test_expense_of_a_deleted_trip_is_not_revived(member_client):
    put_expense(member_client)

    member_client.delete(TRIP_URL)

    assert put_expense(member_client).status_code == 410


def test_trip_beyond_the_limit_is_refused(member_client, monkeypatch):
    monkeypatch.setattr(service, "MAX_TRIP_COUNT", 1)

    response = member_client.put(f"{TRIPS_URL}/{uuid4()}", json=build_budget_trip())

    assert response.json["code"] == "budget_trip_limit_reached"


def test_expense_beyond_the_limit_is_refused(member_client, monkeypatch):
    monkeypatch.setattr(service, "MAX_EXPENSE_COUNT", 1)
    put_expense(member_client)

    response = put_expense(member_client, f"/api/v1/expenses/{uuid4()}")

    assert response.json["code"] == "expense_limit_reached"


def test_members_at_one_address_have_separate_write_limits(member_client, other_member_client):
    statuses = [member_client.delete(EXPENSE_URL).status_code for _ in range(121)]

    response = other_member_client.delete(EXPENSE_URL)

    assert (statuses[-1], response.status_code) == (429, 204)
