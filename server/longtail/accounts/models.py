from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from longtail.database import Model, get_utc_now
from longtail.localization import Language
from longtail.text_search import build_search_indexes

MAX_DISPLAY_NAME_LENGTH = 50


class MemberRole(StrEnum):
    LOCAL = "local"
    EXPAT = "expat"
    TRAVELLER = "traveller"


class ModerationStatus(StrEnum):
    VISIBLE = "visible"
    # Still shown, with fewer reports than it takes to hide it.
    REPORTED = "reported"
    HIDDEN = "hidden"


class Profile(Model):
    __tablename__ = "profiles"
    __table_args__ = (
        CheckConstraint("email = lower(email)", name="email_lower_case"),
        CheckConstraint(
            f"char_length(display_name) BETWEEN 1 AND {MAX_DISPLAY_NAME_LENGTH}",
            name="display_name_length",
        ),
        *build_search_indexes("profiles_display_name", "display_name"),
        Index("ix_profiles_lower_display_name", text("lower(display_name)"), "id"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str]
    avatar_id: Mapped[UUID | None]
    language: Mapped[Language]
    home_country: Mapped[str | None]
    role: Mapped[MemberRole] = mapped_column(
        default=MemberRole.TRAVELLER, server_default=MemberRole.TRAVELLER.value
    )
    status: Mapped[ModerationStatus] = mapped_column(
        default=ModerationStatus.VISIBLE, server_default=ModerationStatus.VISIBLE.value
    )
    deletion_requested_at: Mapped[datetime | None] = mapped_column(index=True)
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now)


class SignInCode(Model):
    """The one valid code of an address; requesting another replaces it."""

    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)


class Session(Model):
    """One signed-in device. Its token is valid only while this row exists."""

    __tablename__ = "sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    profile_id: Mapped[UUID] = mapped_column(
        ForeignKey("profiles.id", ondelete="CASCADE"), index=True
    )
    expires_at: Mapped[datetime] = mapped_column(index=True)

    profile: Mapped[Profile] = relationship(lazy="joined", innerjoin=True)
