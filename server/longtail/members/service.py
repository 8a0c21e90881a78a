from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, select
from sqlalchemy.orm import contains_eager

from longtail.accounts.models import ModerationStatus, Profile
from longtail.accounts.profiles import get_avatar_url
from longtail.errors import ApiError
from longtail.extensions import db
from longtail.localization import get_request_language, translate_message
from longtail.members.models import Post
from longtail.members.schemas import Member

PostT = TypeVar("PostT", bound=Post)

# Never correlated with the authors that an enclosing query joins.
DELETED_MEMBER_IDS = (
    select(Profile.id).where(Profile.deletion_requested_at.is_not(None)).correlate(None)
)


def build_visibility_condition(model: type[Post]) -> ColumnElement[bool]:
    """Excludes the few members who await erasure by id, so that a count needs no join."""
    return and_(model.status != ModerationStatus.HIDDEN, model.user_id.not_in(DELETED_MEMBER_IDS))


def select_visible_posts(model: type[Post]) -> Select[Any]:
    """Select, with their authors, the posts that neither reports nor a deletion request hide."""
    statement = select(model).join(model.author).options(contains_eager(model.author))
    return statement.where(build_visibility_condition(model))


def get_visible_post(model: type[PostT], post_id: UUID) -> PostT:
    post: PostT | None = db.session.scalar(select_visible_posts(model).where(model.id == post_id))
    if post is None:
        raise ApiError(404, "not_found")
    return post


def get_member(member_id: UUID) -> Profile:
    profile = db.session.get(Profile, member_id)
    if profile is None or profile.deletion_requested_at:
        raise ApiError(404, "not_found")
    return profile


def serialize_member(profile: Profile) -> Member:
    """A profile that reports have hidden shows neither its name nor its avatar."""
    if profile.status is ModerationStatus.HIDDEN:
        name = translate_message("default_display_name", get_request_language())
        return Member(id=profile.id, display_name=name, avatar_url=None, role=profile.role)
    return Member(
        id=profile.id,
        display_name=profile.display_name,
        avatar_url=get_avatar_url(profile),
        role=profile.role,
    )
