import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Numeric
from sqlalchemy.orm import Mapped, mapped_column

from longtail.member_records import MemberRecord


class ExpenseCategory(StrEnum):
    FOOD = "food"
    TRANSPORT = "transport"
    STAY = "stay"
    ACTIVITIES = "activities"
    SHOPPING = "shopping"
    OTHER = "other"


class Expense(MemberRecord):
    __tablename__ = "expenses"
    __table_args__ = (CheckConstraint("amount > 0 AND rate > 0", name="amount_and_rate_positive"),)

    trip_id: Mapped[UUID] = mapped_column(
        ForeignKey("budget_trips.id", ondelete="CASCADE"), index=True
    )
    amount: Mapped[Decimal] = mapped_column(Numeric(12, 3))
    currency: Mapped[str]
    # Units of `currency` per baht when the expense was entered. Later rates never change it.
    rate: Mapped[Decimal]
    amount_thb: Mapped[Decimal] = mapped_column(Numeric(11, 2))
    category: Mapped[ExpenseCategory]
    date: Mapped[datetime.date]
    note: Mapped[str | None]
    created_at: Mapped[datetime.datetime]


class BudgetTrip(MemberRecord):
    __tablename__ = "budget_trips"
    __table_args__ = (CheckConstraint("total_thb > 0", name="total_positive"),)

    name: Mapped[str]
    total_thb: Mapped[int]
    created_at: Mapped[datetime.datetime]
