"""Ownership and tombstones of records that members create under their own UUIDs."""

from datetime import datetime
from typing import TypeVar
from uuid import UUID

from apiflask.types import ResponsesType
from sqlalchemy import ForeignKey, func, select
from sqlalchemy.orm import Mapped, mapped_column

from longtail.accounts.models import Profile
from longtail.database import Model, get_utc_now
from longtail.errors import ApiError
from longtail.extensions import db

# For `blueprint.doc`: the refusals of `find_record` and of `delete_record`.
FIND_RESPONSES: ResponsesType = {403: "Another member's record.", 410: "The record was deleted."}
DELETE_RESPONSES: ResponsesType = {403: "Another member's record."}


class MemberRecord(Model):
    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("profiles.id", ondelete="CASCADE"), index=True, sort_order=-1
    )


class Tombstone(Model):
    """Keeps a write that was queued on another phone from reviving a deleted record."""

    __tablename__ = "tombstones"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("profiles.id", ondelete="CASCADE"), primary_key=True
    )
    record_id: Mapped[UUID] = mapped_column(primary_key=True)
    deleted_at: Mapped[datetime] = mapped_column(default=get_utc_now)


RecordT = TypeVar("RecordT", bound=MemberRecord)


def lock_member_records(owner: Profile) -> None:
    """Serialise `owner`'s writes until the transaction ends, so that limits and tombstones hold."""
    db.session.execute(select(Profile.id).filter_by(id=owner.id).with_for_update(key_share=True))


def count_records(model: type[MemberRecord], owner: Profile) -> int:
    return db.session.execute(select(func.count()).where(model.user_id == owner.id)).scalar_one()


def is_deleted(record_id: UUID, owner: Profile) -> bool:
    return db.session.get(Tombstone, (owner.id, record_id)) is not None


def find_record(
    model: type[RecordT], record_id: UUID, owner: Profile, *, for_update: bool = False
) -> RecordT | None:
    """Return None for an unused id. Refuses a deleted record with 410, and another's with 403."""
    if for_update:
        lock_member_records(owner)
    if is_deleted(record_id, owner):
        raise ApiError(410, "record_deleted")
    record = db.session.get(model, record_id, with_for_update=for_update or None)
    if record and record.user_id != owner.id:
        raise ApiError(403, "forbidden")
    return record


def delete_record(model: type[RecordT], record_id: UUID, owner: Profile) -> RecordT | None:
    """Idempotent; returns the record if it existed.

    An unused id gets a tombstone too, because its PUT may still be on its way.
    """
    lock_member_records(owner)
    if is_deleted(record_id, owner):
        return None
    if record := find_record(model, record_id, owner, for_update=True):
        db.session.delete(record)
    db.session.add(Tombstone(user_id=owner.id, record_id=record_id))
    return record
