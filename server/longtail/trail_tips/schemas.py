from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from longtail.schemas import ApiSchema, Slug
from longtail.trail_tips.models import MAX_BODY_LENGTH

TipBody = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True,
        min_length=1,
        max_length=MAX_BODY_LENGTH,
        # Allows tabs and line breaks, and no other control character.
        pattern=r"^[^\x00-\x08\x0b\x0c\x0e-\x1f\x7f]+$",
    ),
]


class TrailTipInput(ApiSchema):
    trail_id: Slug
    body: TipBody


class TrailTip(ApiSchema):
    id: UUID
    trail_id: str
    author_id: UUID
    author_name: str
    body: str
    created_at: datetime


class TrailTipList(ApiSchema):
    items: list[TrailTip]


class TrailTipQuery(ApiSchema):
    cursor: str | None = Field(
        default=None, pattern=r"^[0-9]{1,17}_[0-9a-f]{32}$", description="A page's `nextCursor`."
    )


class TrailTipPage(ApiSchema):
    items: list[TrailTip]
    next_cursor: str | None
