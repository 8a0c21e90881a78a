"""Keeps the rating summaries equal to the visible reviews."""

from collections.abc import Iterable
from uuid import uuid4

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert

from longtail.extensions import db
from longtail.members.service import build_visibility_condition
from longtail.places.models import Place
from longtail.reviews.models import (
    RATINGS,
    RatingRevision,
    RatingSummary,
    Review,
    ReviewTargetType,
)
from longtail.trails.models import Trail

TARGET_COLUMNS = {ReviewTargetType.PLACE: Review.place_id, ReviewTargetType.TRAIL: Review.trail_id}
TARGET_MODELS: dict[ReviewTargetType, type[Place] | type[Trail]] = {
    ReviewTargetType.PLACE: Place,
    ReviewTargetType.TRAIL: Trail,
}


def get_counts_by_rating(target_type: ReviewTargetType, target_id: str) -> list[int]:
    summary = db.session.get(RatingSummary, (target_type, target_id))
    return summary.counts_by_rating if summary else [0 for _ in RATINGS]


def find_region_id(review: Review) -> str:
    model = TARGET_MODELS[review.target_type]
    return db.session.scalars(select(model.region_id).filter_by(id=review.target_id)).one()


def increment_revision(region_id: str) -> int:
    """The row stays locked until the commit, so revisions commit in the order of their numbers."""
    statement = insert(RatingRevision).values(region_id=region_id, series_id=uuid4(), number=1)
    upsert = statement.on_conflict_do_update(
        index_elements=["region_id"], set_={"number": RatingRevision.number + 1}
    )
    return db.session.scalars(upsert.returning(RatingRevision.number)).one()


def count_reviews_by_rating(target_type: ReviewTargetType, target_id: str) -> list[int]:
    statement = (
        select(Review.rating, func.count())
        .where(TARGET_COLUMNS[target_type] == target_id, build_visibility_condition(Review))
        .group_by(Review.rating)
    )
    counts = dict(db.session.execute(statement).all())
    return [counts.get(rating, 0) for rating in RATINGS]


def refresh_ratings(changed_reviews: Iterable[Review]) -> None:
    """Call this after saving, deleting, hiding or restoring reviews, and before the commit."""
    # Sorted, so that concurrent transactions lock regions in the same order.
    targets = sorted(
        (find_region_id(review), review.target_type, review.target_id) for review in changed_reviews
    )
    for region_id, target_type, target_id in targets:
        # The lock comes before the count, which therefore includes every earlier revision.
        revision_number = increment_revision(region_id)
        summary = RatingSummary(
            target_type=target_type,
            target_id=target_id,
            region_id=region_id,
            revision_number=revision_number,
            counts_by_rating=count_reviews_by_rating(target_type, target_id),
        )
        db.session.merge(summary)
