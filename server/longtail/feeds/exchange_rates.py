"""Parser of the latest rates of Frankfurter v1 and of ExchangeRate-API."""

from datetime import datetime
from typing import Annotated

from pydantic import AliasChoices, BaseModel, Field

from longtail.rates.models import BASE_CURRENCY
from longtail.rates.schemas import CurrencyCode, RateTable

SIGNIFICANT_DIGIT_COUNT = 8

PositiveNumber = Annotated[float, Field(gt=0, allow_inf_nan=False)]


class RatesResponse(BaseModel):
    amount: PositiveNumber = 1
    base: CurrencyCode = Field(validation_alias=AliasChoices("base", "base_code"))
    published_at: datetime = Field(validation_alias=AliasChoices("date", "time_last_update_unix"))
    rates: dict[CurrencyCode, PositiveNumber] = Field(
        validation_alias=AliasChoices("rates", "conversion_rates")
    )


def parse_rates(body: bytes) -> RateTable:
    """Return rates from the baht, whatever the base. Raises ValueError for a malformed body."""
    response = RatesResponse.model_validate_json(body)
    amounts = response.rates | {response.base: response.amount}
    amount_thb = amounts.pop(BASE_CURRENCY, None)
    if amount_thb is None:
        raise ValueError(f"expected {BASE_CURRENCY} as the base or among the rates")
    return RateTable(
        published_on=response.published_at.date(),
        rates={
            quote: float(f"{amount / amount_thb:.{SIGNIFICANT_DIGIT_COUNT}g}")
            for quote, amount in amounts.items()
        },
    )
