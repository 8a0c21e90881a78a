from datetime import date, datetime
from typing import Annotated

from pydantic import Field, StringConstraints

from longtail.schemas import ApiSchema

CurrencyCode = Annotated[str, StringConstraints(pattern=r"^[A-Z]{3}$")]
RateValue = Annotated[float, Field(ge=1e-6, le=1e6, description="Units that one baht buys.")]


class RateTable(ApiSchema):
    """The value of a rates feed."""

    published_on: date
    rates: dict[CurrencyCode, RateValue] = Field(min_length=1)


class Rate(ApiSchema):
    quote: CurrencyCode
    rate: RateValue
    published_on: date
    fetched_at: datetime
    credit: str


class RateList(ApiSchema):
    base: CurrencyCode
    items: list[Rate]
