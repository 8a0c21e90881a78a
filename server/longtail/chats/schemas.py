from datetime import datetime
from uuid import UUID

from pydantic import AwareDatetime, Field

from longtail.chats.models import ChatType
from longtail.member_photos.schemas import MemberPhoto
from longtail.members.schemas import Member
from longtail.schemas import ApiSchema, OptionalMultilineText, Slug

# The app shows 99+ for this many.
MAX_UNREAD_COUNT = 100


class MessageInput(ApiSchema):
    """Needs at least one of `body`, `photoId` and `placeId`."""

    chat_id: UUID
    body: OptionalMultilineText = Field(default="", max_length=2000)
    photo_id: UUID | None = None
    place_id: Slug | None = None


class Message(ApiSchema):
    id: UUID
    chat_id: UUID
    sender: Member
    body: str
    photo: MemberPhoto | None = Field(description="Its URLs need the bearer token.")
    place_id: str | None
    created_at: datetime


class MessagePage(ApiSchema):
    items: list[Message]
    next_cursor: str | None


class Chat(ApiSchema):
    id: UUID
    type: ChatType
    title: str = Field(description="The other member's name, or the event's title.")
    peer: Member | None
    event_id: str | None
    member_count: int
    can_send: bool = Field(description="False in a direct chat whose members are not friends.")
    unread_count: int = Field(description=f"Counts no further than {MAX_UNREAD_COUNT}.")
    last_message: Message | None


class ChatList(ApiSchema):
    items: list[Chat]


class ChatReadMark(ApiSchema):
    until: AwareDatetime = Field(description="`createdAt` of the newest message seen.")
