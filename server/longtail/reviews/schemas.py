from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from longtail.accounts.models import ModerationStatus
from longtail.member_photos.schemas import MemberPhoto
from longtail.members.schemas import Member
from longtail.photos.schemas import Photo
from longtail.reviews.models import (
    MAX_BODY_LENGTH,
    MAX_PHOTO_COUNT,
    MIN_BODY_LENGTH,
    ReviewTargetType,
)
from longtail.schemas import ApiSchema, MultilineText, Slug


class ReviewInput(ApiSchema):
    target_type: ReviewTargetType
    target_id: Slug
    rating: int = Field(ge=1, le=5)
    body: Annotated[MultilineText, Field(min_length=MIN_BODY_LENGTH, max_length=MAX_BODY_LENGTH)]
    photo_ids: list[UUID] = Field(default=[], max_length=MAX_PHOTO_COUNT)


class Review(ApiSchema):
    id: UUID
    target_type: ReviewTargetType
    target_id: str
    author: Member
    rating: int
    body: str
    photos: list[MemberPhoto]
    status: ModerationStatus
    created_at: datetime


class ReviewList(ApiSchema):
    items: list[Review]


class ReviewPage(ApiSchema):
    items: list[Review]
    next_cursor: str | None
    counts_by_rating: list[int] = Field(description="Of all visible reviews, from 1 star to 5.")


class Rating(ApiSchema):
    target_type: ReviewTargetType
    target_id: str
    average: float
    count: int


class RatingList(ApiSchema):
    items: list[Rating]


class ExternalReview(ApiSchema):
    id: str
    source: str
    author_name: str | None
    rating: float
    text: str
    url: str | None
    photos: list[Photo]
    published_at: date
    fetched_at: datetime


class ExternalReviewList(ApiSchema):
    items: list[ExternalReview]
