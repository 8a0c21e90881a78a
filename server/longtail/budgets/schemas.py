import datetime
from decimal import ROUND_HALF_UP, Decimal
from typing import Annotated, Self
from uuid import UUID

from pydantic import AwareDatetime, Field, field_validator, model_validator

from longtail.budgets.models import ExpenseCategory
from longtail.rates.models import BASE_CURRENCY
from longtail.rates.schemas import CurrencyCode, RateValue
from longtail.schemas import ApiSchema, SingleLineText

MAX_AMOUNT = 999_999_999
MAX_NAME_LENGTH = 60
MAX_NOTE_LENGTH = 120
MAX_FRACTION_DIGIT_COUNT = 3
SATANG = Decimal("0.01")

CreationTime = Annotated[
    AwareDatetime,
    Field(
        ge=datetime.datetime(1970, 1, 1, tzinfo=datetime.UTC),
        le=datetime.datetime(3000, 1, 1, tzinfo=datetime.UTC),
    ),
]


def to_decimal(number: float) -> Decimal:
    """Return the digits that JSON carried, and not the nearest binary fraction."""
    return Decimal(repr(number))


class BudgetTripInput(ApiSchema):
    name: SingleLineText = Field(max_length=MAX_NAME_LENGTH)
    total_thb: int = Field(gt=0, le=MAX_AMOUNT)
    created_at: CreationTime


class ExpenseInput(ApiSchema):
    trip_id: UUID
    amount: float = Field(gt=0, le=MAX_AMOUNT)
    currency: CurrencyCode
    rate: RateValue
    category: ExpenseCategory
    date: datetime.date
    note: Annotated[SingleLineText, Field(max_length=MAX_NOTE_LENGTH)] | None
    created_at: CreationTime

    @field_validator("amount")
    @classmethod
    def validate_precision(cls, amount: float) -> float:
        if round(amount, MAX_FRACTION_DIGIT_COUNT) != amount:
            raise ValueError(f"expected at most {MAX_FRACTION_DIGIT_COUNT} decimals, got {amount}")
        return amount

    @model_validator(mode="after")
    def validate_conversion(self) -> Self:
        if self.currency == BASE_CURRENCY and self.rate != 1:
            raise ValueError(f"expected rate 1 for {BASE_CURRENCY}, got {self.rate}")
        if self.calculate_amount_thb() > MAX_AMOUNT:
            raise ValueError(f"amount / rate exceeds {MAX_AMOUNT}")
        return self

    def calculate_amount_thb(self) -> Decimal:
        """Must equal convertToThb in src/Services/Money/conversion.js."""
        return (to_decimal(self.amount) / to_decimal(self.rate)).quantize(SATANG, ROUND_HALF_UP)


class Expense(ApiSchema):
    id: UUID
    trip_id: UUID
    amount: float
    currency: str
    rate: float
    amount_thb: float = Field(description="amount / rate, rounded half up to the satang.")
    category: ExpenseCategory
    date: datetime.date
    note: str | None
    created_at: datetime.datetime


class BudgetTrip(ApiSchema):
    id: UUID
    name: str
    total_thb: int
    created_at: datetime.datetime
    expenses: list[Expense]


class BudgetTripList(ApiSchema):
    items: list[BudgetTrip]
