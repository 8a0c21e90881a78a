"""Profiles and their avatars."""

from pathlib import Path
from uuid import UUID, uuid4

from flask import url_for
from sqlalchemy import select

from longtail import images
from longtail.accounts import schemas
from longtail.accounts.models import Profile
from longtail.config import get_settings
from longtail.extensions import db
from longtail.localization import Language, translate_message
from longtail.media_files import write_atomically
from longtail.uploads import encode_upload

AVATAR_SIZE_PX = 384


def get_or_create_profile(email: str, language: Language) -> Profile:
    profile = db.session.scalar(select(Profile).where(Profile.email == email))
    if profile is None:
        # Display names are public, so the default must not derive from the address.
        display_name = translate_message("default_display_name", language)
        profile = Profile(email=email, display_name=display_name, language=language)
        db.session.add(profile)
    return profile


def update_profile(profile: Profile, update: schemas.ProfileUpdate) -> None:
    profile.display_name = update.display_name
    profile.language = update.language
    profile.home_country = update.home_country
    profile.role = update.role or profile.role


def get_avatar_path(avatar_id: UUID) -> Path:
    return get_settings().media_directory / "avatars" / f"{avatar_id}.webp"


def store_avatar(data: bytes) -> UUID:
    webp_data = encode_upload(images.encode_square, data, AVATAR_SIZE_PX)
    avatar_id = uuid4()
    write_atomically(get_avatar_path(avatar_id), webp_data)
    return avatar_id


def commit_avatar(profile: Profile, avatar_id: UUID | None) -> None:
    """Commit the new avatar before deleting the old file, so that no row names a missing file."""
    previous_avatar_id = profile.avatar_id
    profile.avatar_id = avatar_id
    db.session.commit()
    if previous_avatar_id:
        get_avatar_path(previous_avatar_id).unlink(missing_ok=True)


def get_avatar_url(profile: Profile) -> str | None:
    avatar_id = profile.avatar_id
    return url_for("accounts.get_avatar", avatar_id=avatar_id) if avatar_id else None


def serialize_profile(profile: Profile) -> schemas.Profile:
    return schemas.Profile(
        id=profile.id,
        email=profile.email,
        display_name=profile.display_name,
        avatar_url=get_avatar_url(profile),
        role=profile.role,
        language=profile.language,
        home_country=profile.home_country,
        created_at=profile.created_at,
    )
