from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from longtail.accounts.models import Profile
from longtail.database import Model


class NotificationType(StrEnum):
    MESSAGE = "message"
    FRIEND_REQUEST = "friend_request"
    FRIEND_ACCEPTED = "friend_accepted"
    ANSWER = "answer"


class Notification(Model):
    """One row per subject: a chat's next message renews that chat's notification."""

    __tablename__ = "notifications"
    __table_args__ = (
        UniqueConstraint("user_id", "type", "ref_id"),
        Index(None, "user_id", "created_at", "id"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id", ondelete="CASCADE"))
    type: Mapped[NotificationType]
    # The chat, the other member or the question.
    ref_id: Mapped[UUID]
    actor_id: Mapped[UUID] = mapped_column(
        ForeignKey("profiles.id", ondelete="CASCADE"), index=True
    )
    # The post that `preview` quotes; the notification is deleted with it.
    message_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("messages.id", ondelete="CASCADE"), index=True
    )
    answer_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("answers.id", ondelete="CASCADE"), index=True
    )
    preview: Mapped[str]
    is_read: Mapped[bool]
    created_at: Mapped[datetime]

    actor: Mapped[Profile] = relationship(foreign_keys=actor_id, lazy="joined", innerjoin=True)
