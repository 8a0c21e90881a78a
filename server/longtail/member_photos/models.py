from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from longtail.database import get_utc_now
from longtail.member_records import MemberRecord


class MemberPhoto(MemberRecord):
    """Uploaded before the review or message that it belongs to; until then nobody can fetch it."""

    __tablename__ = "member_photos"
    __table_args__ = (
        Index(
            None, "created_at", postgresql_where=text("review_id IS NULL AND message_id IS NULL")
        ),
    )

    review_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("reviews.id", ondelete="SET NULL"), index=True
    )
    message_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("messages.id", ondelete="SET NULL"), unique=True
    )
    sort_index: Mapped[int] = mapped_column(default=0)
    width_px: Mapped[int]
    height_px: Mapped[int]
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now)
