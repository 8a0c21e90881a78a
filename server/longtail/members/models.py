from datetime import datetime

from sqlalchemy.orm import Mapped, declared_attr, mapped_column, relationship

from longtail.accounts.models import ModerationStatus, Profile
from longtail.database import get_utc_now
from longtail.member_records import MemberRecord


class Post(MemberRecord):
    """A member's record that other members can read and report."""

    __abstract__ = True

    status: Mapped[ModerationStatus] = mapped_column(
        default=ModerationStatus.VISIBLE, server_default=ModerationStatus.VISIBLE.value
    )
    body: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now)

    @declared_attr
    @classmethod
    def author(cls) -> Mapped[Profile]:
        return relationship(Profile)
