from uuid import UUID

from sqlalchemy import ColumnElement, select

from longtail.accounts.models import Profile
from longtail.chats import schemas
from longtail.chats.membership import get_membership, require_friendship
from longtail.chats.models import Chat, ChatMember, Message
from longtail.database import get_utc_now
from longtail.errors import ApiError
from longtail.extensions import db
from longtail.friends.service import select_blocked_ids, select_blocker_ids
from longtail.member_photos.models import MemberPhoto
from longtail.member_photos.service import get_attachable_photo, serialize_photo
from longtail.member_records import find_record
from longtail.members.service import get_visible_post, select_visible_posts, serialize_member
from longtail.notifications.models import NotificationType
from longtail.notifications.service import notify_members
from longtail.pagination import fetch_page
from longtail.places.models import Place
from longtail.realtime import emit_after_commit


def build_unblocked_condition(reader: Profile) -> ColumnElement[bool]:
    """Leaves out the messages of members whom `reader` has blocked."""
    return Message.user_id.not_in(select_blocked_ids(reader.id))


def serialize_message(message: Message) -> schemas.Message:
    return schemas.Message(
        id=message.id,
        chat_id=message.chat_id,
        sender=serialize_member(message.author),
        body=message.body,
        photo=serialize_photo(message.photo) if message.photo else None,
        place_id=message.place_id,
        created_at=message.created_at,
    )


def get_message_page(chat_id: UUID, cursor: str | None, reader: Profile) -> schemas.MessagePage:
    get_membership(chat_id, reader)
    statement = select_visible_posts(Message).where(
        Message.chat_id == chat_id, build_unblocked_condition(reader)
    )
    page = fetch_page(statement, Message, cursor)
    return schemas.MessagePage(
        items=[serialize_message(message) for message in page.records], next_cursor=page.next_cursor
    )


def announce_message(message: Message, sender: Profile) -> None:
    recipient_query = select(ChatMember.user_id).where(
        ChatMember.chat_id == message.chat_id,
        ChatMember.user_id != sender.id,
        ChatMember.user_id.not_in(select_blocker_ids(sender.id)),
    )
    recipient_ids = db.session.scalars(recipient_query).all()
    payload: dict[str, object] = {"chatId": message.chat_id, "messageId": message.id}
    emit_after_commit("chatMessage", payload, [*recipient_ids, sender.id])
    notify_members(
        recipient_ids,
        NotificationType.MESSAGE,
        message.chat_id,
        actor=sender,
        text=message.body,
        message_id=message.id,
        created_at=message.created_at,
    )


def send_message(message_id: UUID, message_input: schemas.MessageInput, sender: Profile) -> Message:
    """A repeated `message_id` returns the stored message and notifies nobody again."""
    if stored_message := find_record(Message, message_id, sender, for_update=True):
        return stored_message
    get_membership(message_input.chat_id, sender)
    # The lock makes a chat's messages commit in the order of `created_at`, which read marks need.
    chat = db.session.get_one(Chat, message_input.chat_id, with_for_update={"key_share": True})
    if peer_id := chat.get_peer_id(sender.id):
        require_friendship(sender, peer_id)
    body, photo_id, place_id = message_input.body, message_input.photo_id, message_input.place_id
    if not (body or photo_id or place_id):
        raise ApiError(422, "message_empty")
    if place_id and db.session.get(Place, place_id) is None:
        raise ApiError(422, "shared_place_unknown")

    message = Message(
        id=message_id,
        author=sender,
        chat_id=chat.id,
        body=body,
        place_id=place_id,
        photo=get_attachable_photo(photo_id, message_id, sender) if photo_id else None,
        created_at=get_utc_now(),
    )
    db.session.add(message)
    db.session.flush()
    announce_message(message, sender)
    return message


def get_chat_photo(photo_id: UUID, reader: Profile) -> MemberPhoto:
    photo = db.session.get(MemberPhoto, photo_id)
    if photo is None or photo.message_id is None:
        raise ApiError(404, "not_found")
    get_membership(get_visible_post(Message, photo.message_id).chat_id, reader)
    return photo
