from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import Text, cast, func, select, text
from sqlalchemy.dialects.postgresql import aggregate_order_by

from longtail.accounts.models import Profile
from longtail.budgets import schemas
from longtail.budgets.models import BudgetTrip, Expense
from longtail.errors import ApiError
from longtail.extensions import db
from longtail.member_records import count_records, find_record

# The limits bound a member's list, which is therefore not paginated.
MAX_TRIP_COUNT = 50
MAX_EXPENSE_COUNT = 5000
EXPENSE_LIST = TypeAdapter(list[schemas.Expense])


def list_trips(owner: Profile) -> list[schemas.BudgetTrip]:
    """PostgreSQL sends a trip's expenses as JSON, which parses several times faster than rows."""
    expense = text(Expense.__tablename__)
    expenses_json = (
        select(cast(func.json_agg(aggregate_order_by(expense, Expense.created_at)), Text))
        .where(Expense.trip_id == BudgetTrip.id)
        .scalar_subquery()
    )
    statement = (
        select(BudgetTrip, expenses_json)
        .where(BudgetTrip.user_id == owner.id)
        .order_by(BudgetTrip.created_at.desc())
    )
    return [
        schemas.BudgetTrip(
            id=trip.id,
            name=trip.name,
            total_thb=trip.total_thb,
            created_at=trip.created_at,
            expenses=EXPENSE_LIST.validate_json(expenses or "[]"),
        )
        for trip, expenses in db.session.execute(statement)
    ]


def save_trip(trip_id: UUID, trip_input: schemas.BudgetTripInput, owner: Profile) -> None:
    trip = find_record(BudgetTrip, trip_id, owner, for_update=True)
    if trip is None:
        if count_records(BudgetTrip, owner) >= MAX_TRIP_COUNT:
            raise ApiError(422, "budget_trip_limit_reached", max_count=MAX_TRIP_COUNT)
        trip = BudgetTrip(id=trip_id, user_id=owner.id, created_at=trip_input.created_at)
        db.session.add(trip)
    trip.name = trip_input.name
    trip.total_thb = trip_input.total_thb


def save_expense(expense_id: UUID, expense_input: schemas.ExpenseInput, owner: Profile) -> None:
    """Convert at the input's rate, which the member saw and which may be days old."""
    expense = find_record(Expense, expense_id, owner, for_update=True)
    if find_record(BudgetTrip, expense_input.trip_id, owner) is None:
        raise ApiError(422, "budget_trip_unknown")
    if expense is None:
        if count_records(Expense, owner) >= MAX_EXPENSE_COUNT:
            raise ApiError(422, "expense_limit_reached", max_count=MAX_EXPENSE_COUNT)
        expense = Expense(id=expense_id, user_id=owner.id, created_at=expense_input.created_at)
        db.session.add(expense)
    expense.trip_id = expense_input.trip_id
    expense.amount = schemas.to_decimal(expense_input.amount)
    expense.currency = expense_input.currency
    expense.rate = schemas.to_decimal(expense_input.rate)
    expense.amount_thb = expense_input.calculate_amount_thb()
    expense.category = expense_input.category
    expense.date = expense_input.date
    expense.note = expense_input.note
