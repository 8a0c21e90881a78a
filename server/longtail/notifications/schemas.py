from datetime import datetime
from uuid import UUID

from pydantic import AwareDatetime, Field

from longtail.members.schemas import Member
from longtail.notifications.models import NotificationType
from longtail.schemas import ApiSchema


class Notification(ApiSchema):
    id: UUID
    type: NotificationType
    ref_id: UUID = Field(description="The chat, the other member or the question.")
    actor: Member
    preview: str = Field(description="The start of the message or answer; empty without text.")
    read: bool
    created_at: datetime


class NotificationPage(ApiSchema):
    items: list[Notification]
    next_cursor: str | None
    unread_count: int


class NotificationReadMark(ApiSchema):
    id: UUID | None = Field(default=None, description="Omit it to mark every notification.")
    until: AwareDatetime = Field(description="The newest `createdAt` that the member has seen.")
