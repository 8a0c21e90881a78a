from uuid import UUID

from sqlalchemy import func, select

from longtail.accounts.models import Profile
from longtail.errors import ApiError
from longtail.extensions import db
from longtail.member_photos.models import MemberPhoto
from longtail.member_photos.service import get_attachable_photo, serialize_photo
from longtail.member_records import find_record
from longtail.members.service import (
    build_visibility_condition,
    get_visible_post,
    select_visible_posts,
    serialize_member,
)
from longtail.pagination import fetch_page
from longtail.places.models import Place
from longtail.regions.models import Region
from longtail.reviews import schemas
from longtail.reviews.models import Review, ReviewTargetType
from longtail.trails.models import Trail

# The limit bounds the list of a member's own reviews, which is therefore not paginated.
MAX_REVIEW_COUNT = 500
TARGET_COLUMNS = {ReviewTargetType.PLACE: Review.place_id, ReviewTargetType.TRAIL: Review.trail_id}
TARGET_MODELS: dict[ReviewTargetType, type[Place] | type[Trail]] = {
    ReviewTargetType.PLACE: Place,
    ReviewTargetType.TRAIL: Trail,
}


def serialize_review(review: Review) -> schemas.Review:
    return schemas.Review(
        id=review.id,
        target_type=ReviewTargetType.PLACE if review.place_id else ReviewTargetType.TRAIL,
        target_id=review.place_id or review.trail_id,
        author=serialize_member(review.author),
        rating=review.rating,
        body=review.body,
        photos=[serialize_photo(photo) for photo in review.photos],
        status=review.status,
        created_at=review.created_at,
    )


def get_review_page(
    target_type: ReviewTargetType, target_id: str, cursor: str | None
) -> schemas.ReviewPage:
    is_of_target = TARGET_COLUMNS[target_type] == target_id
    page = fetch_page(select_visible_posts(Review).where(is_of_target), Review, cursor)
    count_query = (
        select(Review.rating, func.count())
        .join(Review.author)
        .where(is_of_target, build_visibility_condition(Review))
        .group_by(Review.rating)
    )
    counts = dict(db.session.execute(count_query).all())
    return schemas.ReviewPage(
        items=[serialize_review(review) for review in page.records],
        next_cursor=page.next_cursor,
        counts_by_rating=[counts.get(rating, 0) for rating in range(1, 6)],
    )


def list_ratings(region: Region) -> list[schemas.Rating]:
    ratings = []
    for target_type, model in TARGET_MODELS.items():
        statement = (
            select(model.id, func.avg(Review.rating), func.count())
            .join(Review, TARGET_COLUMNS[target_type] == model.id)
            .join(Review.author)
            .where(model.region_id == region.id, build_visibility_condition(Review))
            .group_by(model.id)
        )
        ratings += [
            schemas.Rating(
                target_type=target_type, target_id=target_id, average=round(mean, 2), count=count
            )
            for target_id, mean, count in db.session.execute(statement)
        ]
    return ratings


def list_own_reviews(owner: Profile) -> list[schemas.Review]:
    statement = select(Review).filter_by(user_id=owner.id).order_by(Review.created_at.desc())
    return [serialize_review(review) for review in db.session.scalars(statement)]


def create_review(review_id: UUID, review_input: schemas.ReviewInput, owner: Profile) -> Review:
    target_type, target_id = review_input.target_type, review_input.target_id
    if db.session.get(TARGET_MODELS[target_type], target_id) is None:
        raise ApiError(422, "review_target_unknown")
    target_column = TARGET_COLUMNS[target_type]
    reviewed_ids = db.session.scalars(select(target_column).filter_by(user_id=owner.id)).all()
    if target_id in reviewed_ids:
        is_place = target_type is ReviewTargetType.PLACE
        raise ApiError(422, "duplicate_review" if is_place else "duplicate_trail_review")
    if len(reviewed_ids) >= MAX_REVIEW_COUNT:
        raise ApiError(422, "review_limit_reached", max_count=MAX_REVIEW_COUNT)
    return Review(id=review_id, user_id=owner.id, **{target_column.key: target_id})


def save_review(review_id: UUID, review_input: schemas.ReviewInput, owner: Profile) -> Review:
    """A stored review keeps its target, its creation time and its moderation status."""
    review = find_record(Review, review_id, owner, for_update=True)
    review = review or create_review(review_id, review_input, owner)
    photo_ids = dict.fromkeys(review_input.photo_ids)
    photos = [get_attachable_photo(photo_id, review_id, owner) for photo_id in photo_ids]
    for sort_index, photo in enumerate(photos):
        photo.sort_index = sort_index
    review.rating, review.body, review.photos = review_input.rating, review_input.body, photos
    db.session.add(review)
    return review


def get_review_photo(photo_id: UUID) -> MemberPhoto:
    photo = db.session.get(MemberPhoto, photo_id)
    if photo is None or photo.review_id is None:
        raise ApiError(404, "not_found")
    get_visible_post(Review, photo.review_id)
    return photo
