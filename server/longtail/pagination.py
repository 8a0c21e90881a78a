"""Cursor pagination of records, newest first."""

from datetime import UTC, datetime, timedelta
from typing import Any, NamedTuple
from uuid import UUID

from pydantic import Field
from sqlalchemy import Select, tuple_

from longtail.extensions import db
from longtail.schemas import ApiSchema

PAGE_SIZE = 20
EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
MICROSECOND = timedelta(microseconds=1)


class PageQuery(ApiSchema):
    cursor: str | None = Field(
        default=None, pattern=r"^[0-9]{1,17}_[0-9a-f]{32}$", description="A page's `nextCursor`."
    )


class Page(NamedTuple):
    records: list[Any]
    next_cursor: str | None


def fetch_page(statement: Select[Any], model: type[Any], cursor: str | None) -> Page:
    """`statement` selects `model`, which has the columns `created_at` and `id`."""
    if cursor:
        microseconds, record_id = cursor.split("_")
        position = (EPOCH + int(microseconds) * MICROSECOND, UUID(record_id))
        statement = statement.where(tuple_(model.created_at, model.id) < position)
    statement = statement.order_by(model.created_at.desc(), model.id.desc()).limit(PAGE_SIZE + 1)
    records = list(db.session.scalars(statement))
    if len(records) <= PAGE_SIZE:
        return Page(records, None)
    last = records[PAGE_SIZE - 1]
    return Page(records[:PAGE_SIZE], f"{(last.created_at - EPOCH) // MICROSECOND}_{last.id.hex}")
