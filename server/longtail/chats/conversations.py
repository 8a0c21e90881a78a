"""A member's list of chats, in a fixed number of queries."""

from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, Select, Uuid, any_, func, literal, select
from sqlalchemy.orm import aliased, joinedload

from longtail.accounts.models import Profile
from longtail.chats import schemas
from longtail.chats.messages import build_unblocked_condition, serialize_message
from longtail.chats.models import Chat, ChatMember, ChatType, Message
from longtail.events.models import Event
from longtail.extensions import db
from longtail.friends.service import select_friend_ids
from longtail.localization import Language, localize_text
from longtail.members.service import (
    build_visibility_condition,
    select_visible_posts,
    serialize_member,
)
from longtail.pagination import EPOCH


def select_chat_rows(reader: Profile) -> Select[Any, Any, Any, Any, Any]:
    """Select each chat with its event's title, member count, unread count and last message id."""
    newest_messages = (
        select(Message.id)
        .where(
            Message.chat_id == Chat.id,
            build_visibility_condition(Message),
            build_unblocked_condition(reader),
        )
        .order_by(Message.created_at.desc())
        .correlate(Chat, ChatMember)
    )
    unread_messages = newest_messages.where(
        Message.created_at > ChatMember.read_until, Message.user_id != reader.id
    )
    unread_count = select(func.count()).select_from(
        unread_messages.limit(schemas.MAX_UNREAD_COUNT).subquery()
    )
    any_member = aliased(ChatMember)
    member_count = select(func.count()).where(any_member.chat_id == Chat.id)
    return (
        select(
            Chat,
            Event.title,
            member_count.scalar_subquery(),
            unread_count.scalar_subquery(),
            newest_messages.limit(1).scalar_subquery(),
        )
        .join(ChatMember, ChatMember.chat_id == Chat.id)
        .outerjoin(Event, Event.id == Chat.event_id)
        .where(ChatMember.user_id == reader.id)
    )


def list_chats(
    reader: Profile, language: Language, chat_id: UUID | None = None
) -> list[schemas.Chat]:
    """Return the chats by latest message, or only `chat_id`."""
    statement = select_chat_rows(reader)
    rows = db.session.execute(statement.where(Chat.id == chat_id) if chat_id else statement).all()
    # A join loads the photos faster than the default second query, with its long list of ids.
    message_query = (
        select_visible_posts(Message)
        .options(joinedload(Message.photo))
        .where(Message.id == any_(literal([row[4] for row in rows], ARRAY(Uuid))))
    )
    messages = {
        message.id: serialize_message(message) for message in db.session.scalars(message_query)
    }
    peer_ids = [row[0].get_peer_id(reader.id) for row in rows]
    peer_query = select(Profile).where(Profile.id == any_(literal(peer_ids, ARRAY(Uuid))))
    peers = {profile.id: serialize_member(profile) for profile in db.session.scalars(peer_query)}
    friend_ids = set(db.session.scalars(select_friend_ids(reader.id)))

    chats = []
    for chat, event_title, member_count, unread_count, last_message_id in rows:
        peer = peers.get(chat.get_peer_id(reader.id))
        chats.append(
            schemas.Chat(
                id=chat.id,
                type=ChatType.DIRECT if peer else ChatType.MEETUP,
                title=peer.display_name if peer else localize_text(event_title, language),
                peer=peer,
                event_id=chat.event_id,
                member_count=member_count,
                can_send=peer is None or peer.id in friend_ids,
                unread_count=unread_count,
                last_message=messages.get(last_message_id),
            )
        )
    return sorted(
        chats,
        key=lambda item: item.last_message.created_at if item.last_message else EPOCH,
        reverse=True,
    )
