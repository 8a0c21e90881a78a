from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from longtail.database import Model, get_utc_now
from longtail.member_photos.models import MemberPhoto
from longtail.members.models import Post


class ChatType(StrEnum):
    DIRECT = "direct"
    MEETUP = "meetup"


class Chat(Model):
    """A meetup has an event. A direct chat has two members, the lower id first."""

    __tablename__ = "chats"
    __table_args__ = (
        CheckConstraint("(event_id IS NULL) = (first_member_id IS NOT NULL)", name="one_subject"),
        CheckConstraint("first_member_id < second_member_id", name="ordered_members"),
        UniqueConstraint("first_member_id", "second_member_id"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    event_id: Mapped[str | None] = mapped_column(ForeignKey("events.id"), unique=True)
    first_member_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("profiles.id", ondelete="CASCADE")
    )
    second_member_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("profiles.id", ondelete="CASCADE"), index=True
    )

    def get_peer_id(self, member_id: UUID) -> UUID | None:
        """Return the other member of a direct chat; None for a meetup."""
        return self.second_member_id if self.first_member_id == member_id else self.first_member_id


class ChatMember(Model):
    __tablename__ = "chat_members"

    chat_id: Mapped[UUID] = mapped_column(
        ForeignKey("chats.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("profiles.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    # Messages created after this are unread.
    read_until: Mapped[datetime] = mapped_column(default=get_utc_now)


class Message(Post):
    __tablename__ = "messages"
    __table_args__ = (Index(None, "chat_id", "created_at", "id"),)

    chat_id: Mapped[UUID] = mapped_column(ForeignKey("chats.id", ondelete="CASCADE"))
    place_id: Mapped[str | None] = mapped_column(ForeignKey("places.id"))
    photo: Mapped[MemberPhoto | None] = relationship(lazy="selectin")
