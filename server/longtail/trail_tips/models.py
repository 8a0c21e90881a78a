from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from longtail.members.models import Post

MAX_BODY_LENGTH = 500


class TrailTip(Post):
    __tablename__ = "trail_tips"
    __table_args__ = (
        CheckConstraint(f"char_length(body) BETWEEN 1 AND {MAX_BODY_LENGTH}", name="body_length"),
        Index(None, "trail_id", "created_at", "id"),
    )

    trail_id: Mapped[str] = mapped_column(ForeignKey("trails.id"))
