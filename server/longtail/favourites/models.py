from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from longtail.database import Model, get_utc_now


class TargetType(StrEnum):
    PLACE = "place"
    TRAIL = "trail"
    EVENT = "event"
    DAY_PASS = "daypass"  # noqa: S105


class Favourite(Model):
    __tablename__ = "favourites"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("profiles.id", ondelete="CASCADE"), primary_key=True
    )
    target_type: Mapped[TargetType] = mapped_column(primary_key=True)
    target_id: Mapped[str] = mapped_column(primary_key=True)
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now)
