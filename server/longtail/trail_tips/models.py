from datetime import datetime

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from longtail.accounts.models import Profile
from longtail.database import get_utc_now
from longtail.member_records import MemberRecord

MAX_BODY_LENGTH = 500


class TrailTip(MemberRecord):
    __tablename__ = "trail_tips"
    __table_args__ = (
        CheckConstraint(f"char_length(body) BETWEEN 1 AND {MAX_BODY_LENGTH}", name="body_length"),
        Index(None, "trail_id", "created_at", "id"),
    )

    trail_id: Mapped[str] = mapped_column(ForeignKey("trails.id"))
    body: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now)
    author: Mapped[Profile] = relationship()
