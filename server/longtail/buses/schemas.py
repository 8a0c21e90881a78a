from enum import StrEnum

from pydantic import Field

from longtail.places.schemas import Source
from longtail.schemas import ApiSchema


class PaymentMethod(StrEnum):
    CASH = "cash"
    QR = "qr"
    CARD = "card"


class BusStop(ApiSchema):
    name: str
    offset_minutes: int | None = Field(
        default=None, description="Typical travel time from the first stop, where published."
    )


class BusFrequency(ApiSchema):
    first_minute: int
    last_minute: int
    headway_minutes: int


class BusDirection(ApiSchema):
    title: str
    stops: list[BusStop]
    departure_minutes: list[int] = Field(
        description="Daily departures from the first stop, in minutes after local midnight."
    )
    frequency: BusFrequency | None = Field(default=None, description="Where no times are listed.")


class BusPass(ApiSchema):
    day_count: int
    price_thb: int


class BusLine(ApiSchema):
    id: str
    title: str
    summary: str
    min_fare_thb: int
    max_fare_thb: int
    payment_methods: list[PaymentMethod]
    passes: list[BusPass]
    directions: list[BusDirection]
    source: Source
    operator: str | None = None
    note: str | None = None
