from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from longtail.database import Model, get_utc_now


class ReportTargetType(StrEnum):
    REVIEW = "review"
    TIP = "tip"
    QUESTION = "question"
    ANSWER = "answer"
    MESSAGE = "message"
    PROFILE = "profile"


class ReportReason(StrEnum):
    SPAM = "spam"
    OFFENSIVE = "offensive"
    MISLEADING = "misleading"
    PRIVATE_INFORMATION = "private_information"
    OTHER = "other"


class Report(Model):
    __tablename__ = "reports"
    __table_args__ = (Index(None, "created_at", postgresql_where=text("NOT is_dismissed")),)

    target_type: Mapped[ReportTargetType] = mapped_column(primary_key=True)
    target_id: Mapped[UUID] = mapped_column(primary_key=True, index=True)
    reporter_id: Mapped[UUID] = mapped_column(
        ForeignKey("profiles.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    # Deletes the report together with the reported member.
    author_id: Mapped[UUID] = mapped_column(
        ForeignKey("profiles.id", ondelete="CASCADE"), index=True
    )
    reason: Mapped[ReportReason]
    # An editor has restored the target, so this report no longer counts and cannot be repeated.
    is_dismissed: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now)
