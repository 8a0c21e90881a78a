from datetime import timedelta
from pathlib import Path
from uuid import UUID

from flask import Response, send_from_directory
from sqlalchemy import select

from longtail.accounts.models import Profile
from longtail.config import API_PREFIX, get_settings
from longtail.database import get_utc_now
from longtail.errors import ApiError
from longtail.extensions import db
from longtail.images import encode_variants
from longtail.media_files import write_atomically
from longtail.member_photos import schemas
from longtail.member_photos.models import MemberPhoto
from longtail.member_records import find_record
from longtail.photos.variants import MAX_SIZES_PX
from longtail.uploads import encode_upload

VARIANT_RULE = f"<uuid:photo_id>-<any({', '.join(MAX_SIZES_PX)}):variant>.webp"
UNATTACHED_LIFETIME = timedelta(days=1)
# Short, because moderation or a deletion request can withdraw a photo.
PHOTO_MAX_AGE_S = 3600


def get_member_directory(member_id: UUID) -> Path:
    return get_settings().media_directory / "members" / str(member_id)


def get_photo_path(photo: MemberPhoto, variant: str) -> Path:
    return get_member_directory(photo.user_id) / f"{photo.id}-{variant}.webp"


def store_photo(photo_id: UUID, data: bytes, owner: Profile) -> None:
    """A repeated upload keeps the first image, so that a reported photo cannot be swapped."""
    if find_record(MemberPhoto, photo_id, owner):
        return
    image = encode_upload(encode_variants, data, list(MAX_SIZES_PX.values()))
    # A repeated request may have stored it in the meantime.
    if find_record(MemberPhoto, photo_id, owner, for_update=True):
        return
    photo = MemberPhoto(
        id=photo_id, user_id=owner.id, width_px=image.width_px, height_px=image.height_px
    )
    for variant, webp_data in zip(MAX_SIZES_PX, image.variants, strict=True):
        write_atomically(get_photo_path(photo, variant), webp_data)
    db.session.add(photo)


def get_attachable_photo(photo_id: UUID, post_id: UUID, owner: Profile) -> MemberPhoto:
    """Refuses another member's photo, and one that belongs to another post."""
    photo = db.session.get(MemberPhoto, photo_id)
    if photo is None or photo.user_id != owner.id:
        raise ApiError(422, "photo_unknown")
    if (photo.review_id or photo.message_id or post_id) != post_id:
        raise ApiError(422, "photo_unknown")
    return photo


def serialize_photo(photo: MemberPhoto) -> schemas.MemberPhoto:
    prefix = f"{API_PREFIX}/{'review' if photo.review_id else 'chat'}-photos/{photo.id}"
    return schemas.MemberPhoto(
        id=photo.id,
        url=f"{prefix}-large.webp",
        thumbnail_url=f"{prefix}-thumbnail.webp",
        width_px=photo.width_px,
        height_px=photo.height_px,
    )


def send_photo(photo: MemberPhoto, variant: str) -> Response:
    path = get_photo_path(photo, variant)
    response = send_from_directory(path.parent, path.name, mimetype="image/webp")
    response.headers["Cache-Control"] = f"private, max-age={PHOTO_MAX_AGE_S}"
    return response


def delete_unattached_photos() -> None:
    statement = select(MemberPhoto).where(
        MemberPhoto.review_id.is_(None),
        MemberPhoto.message_id.is_(None),
        MemberPhoto.created_at < get_utc_now() - UNATTACHED_LIFETIME,
    )
    for photo in db.session.scalars(statement.with_for_update(skip_locked=True)):
        for variant in MAX_SIZES_PX:
            get_photo_path(photo, variant).unlink(missing_ok=True)
        db.session.delete(photo)
