from typing import Annotated
from uuid import UUID

from pydantic import Field

from longtail.accounts.models import MAX_DISPLAY_NAME_LENGTH, MemberRole
from longtail.schemas import ApiSchema, SingleLineText


class Member(ApiSchema):
    """A profile as other members see it. It never holds the email address."""

    id: UUID
    display_name: str
    avatar_url: str | None
    role: MemberRole


class MemberList(ApiSchema):
    items: list[Member]


class MemberQuery(ApiSchema):
    query: Annotated[SingleLineText, Field(min_length=2, max_length=MAX_DISPLAY_NAME_LENGTH)]
