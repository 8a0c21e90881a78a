from datetime import datetime
from uuid import UUID

from pydantic import Field

from longtail.members.schemas import Member
from longtail.schemas import ApiSchema, MultilineText, Slug
from longtail.trail_tips.models import MAX_BODY_LENGTH


class TrailTipInput(ApiSchema):
    trail_id: Slug
    body: MultilineText = Field(max_length=MAX_BODY_LENGTH)


class TrailTip(ApiSchema):
    id: UUID
    trail_id: str
    author: Member
    body: str
    created_at: datetime


class TrailTipList(ApiSchema):
    items: list[TrailTip]


class TrailTipPage(ApiSchema):
    items: list[TrailTip]
    next_cursor: str | None
