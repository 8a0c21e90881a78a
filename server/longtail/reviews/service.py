from uuid import UUID

from sqlalchemy import select

from longtail.accounts.models import Profile
from longtail.errors import ApiError
from longtail.extensions import db
from longtail.member_photos.models import MemberPhoto
from longtail.member_photos.service import get_attachable_photo, serialize_photo
from longtail.member_records import delete_record, find_record
from longtail.members.service import (
    get_visible_post,
    select_visible_posts,
    serialize_member,
)
from longtail.pagination import fetch_page
from longtail.reviews import schemas
from longtail.reviews.models import Review, ReviewTargetType
from longtail.reviews.ratings import (
    TARGET_COLUMNS,
    TARGET_MODELS,
    get_counts_by_rating,
    refresh_ratings,
)

# The limit bounds the list of a member's own reviews, which is therefore not paginated.
MAX_REVIEW_COUNT = 500


def serialize_review(review: Review) -> schemas.Review:
    return schemas.Review(
        id=review.id,
        target_type=review.target_type,
        target_id=review.target_id,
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
    return schemas.ReviewPage(
        items=[serialize_review(review) for review in page.records],
        next_cursor=page.next_cursor,
        counts_by_rating=get_counts_by_rating(target_type, target_id),
    )


def list_own_reviews(owner: Profile) -> list[schemas.Review]:
    statement = select(Review).filter_by(user_id=owner.id).order_by(Review.created_at.desc())
    return [serialize_review(review) for review in db.session.scalars(statement)]


def create_review(review_id: UUID, review_input: schemas.ReviewInput, owner: Profile) -> Review:
    target_type, target_id = review_input.target_type, review_input.target_id
    if db.session.get(TARGET_MODELS[target_type], target_id) is None:
        raise ApiError(422, "review_target_unknown")
    target_column = TARGET_COLUMNS[target_type]
    # Reviews of the other target type give None, so the length counts all of `owner`'s reviews.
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
    refresh_ratings([review])
    return review


def delete_review(review_id: UUID, owner: Profile) -> None:
    if review := delete_record(Review, review_id, owner):
        refresh_ratings([review])


def get_review_photo(photo_id: UUID) -> MemberPhoto:
    photo = db.session.get(MemberPhoto, photo_id)
    if photo is None or photo.review_id is None:
        raise ApiError(404, "not_found")
    get_visible_post(Review, photo.review_id)
    return photo
