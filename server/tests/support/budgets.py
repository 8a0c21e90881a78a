"""Builders of budget request bodies."""

CREATED_AT = "2027-01-13T03:00:00Z"


def build_budget_trip(**overrides):
    return {"name": "Phuket", "totalThb": 10000, "createdAt": CREATED_AT} | overrides


def build_expense(trip_id, **overrides):
    return {
        "tripId": trip_id,
        "amount": 640,
        "currency": "THB",
        "rate": 1,
        "category": "food",
        "date": "2027-01-13",
        "note": None,
        "createdAt": CREATED_AT,
    } | overrides
