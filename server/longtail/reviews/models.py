from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    BigInteger,
    CheckConstraint,
    ForeignKey,
    Index,
    Integer,
    UniqueConstraint,
)
from sqlalchemy.orm import Mapped, mapped_column, relationship

from longtail.database import Model
from longtail.member_photos.models import MemberPhoto
from longtail.members.models import Post

MIN_BODY_LENGTH = 10
MAX_BODY_LENGTH = 2000
MAX_PHOTO_COUNT = 6
RATINGS = range(1, 6)


class ReviewTargetType(StrEnum):
    PLACE = "place"
    TRAIL = "trail"


class Review(Post):
    __tablename__ = "reviews"
    __table_args__ = (
        CheckConstraint("num_nonnulls(place_id, trail_id) = 1", name="one_target"),
        CheckConstraint("rating BETWEEN 1 AND 5", name="rating_range"),
        CheckConstraint(
            f"char_length(body) BETWEEN {MIN_BODY_LENGTH} AND {MAX_BODY_LENGTH}", name="body_length"
        ),
        UniqueConstraint("user_id", "place_id"),
        UniqueConstraint("user_id", "trail_id"),
        Index(None, "place_id", "created_at", "id"),
        Index(None, "trail_id", "created_at", "id"),
    )

    place_id: Mapped[str | None] = mapped_column(ForeignKey("places.id"))
    trail_id: Mapped[str | None] = mapped_column(ForeignKey("trails.id"))
    rating: Mapped[int]
    photos: Mapped[list[MemberPhoto]] = relationship(
        order_by=MemberPhoto.sort_index, lazy="selectin"
    )

    @property
    def target_type(self) -> ReviewTargetType:
        return ReviewTargetType.PLACE if self.place_id else ReviewTargetType.TRAIL

    @property
    def target_id(self) -> str:
        return str(self.place_id or self.trail_id)


class RatingRevision(Model):
    """Numbers the changes to a region's rating summaries."""

    __tablename__ = "rating_revisions"

    region_id: Mapped[str] = mapped_column(ForeignKey("regions.id"), primary_key=True)
    # Random, so that caches can tell when the row was recreated and its numbers began again.
    series_id: Mapped[UUID]
    number: Mapped[int] = mapped_column(BigInteger)


class RatingSummary(Model):
    """The visible reviews of one target, counted. The row stays when its counts fall to zero."""

    __tablename__ = "rating_summaries"
    __table_args__ = (Index(None, "region_id", "revision_number"),)

    target_type: Mapped[ReviewTargetType] = mapped_column(primary_key=True)
    target_id: Mapped[str] = mapped_column(primary_key=True)
    region_id: Mapped[str] = mapped_column(ForeignKey("regions.id"))
    revision_number: Mapped[int] = mapped_column(BigInteger)
    # One count for each of RATINGS.
    counts_by_rating: Mapped[list[int]] = mapped_column(ARRAY(Integer))


class ExternalReview(Model):
    __tablename__ = "external_reviews"
    __table_args__ = (CheckConstraint("rating BETWEEN 0 AND 5", name="rating_range"),)

    source: Mapped[str] = mapped_column(primary_key=True)
    id: Mapped[str] = mapped_column(primary_key=True)
    place_id: Mapped[str] = mapped_column(ForeignKey("places.id"), index=True)
    author_name: Mapped[str | None]
    rating: Mapped[float]
    text: Mapped[str]
    url: Mapped[str | None]
    photo_digests: Mapped[list[str]]
    published_at: Mapped[date]
    fetched_at: Mapped[datetime]
