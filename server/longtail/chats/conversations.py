"""A member's list of chats, in a fixed number of queries."""

from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, Select, Uuid, any_, case, func, literal, select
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

# Building an alias takes a millisecond.
ANY_MEMBER = aliased(ChatMember)


def select_chat_rows(reader: Profile) -> Select[*tuple[Any, ...]]:
    """Select each chat's columns, its counts, and the other member of a direct chat."""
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
    member_count = select(func.count()).where(ANY_MEMBER.chat_id == Chat.id)
    peer_id = case(
        (Chat.first_member_id == reader.id, Chat.second_member_id), else_=Chat.first_member_id
    )
    return (
        select(
            Chat.id,
            Chat.event_id,
            Event.title.label("event_title"),
            member_count.label("member_count"),
            unread_count.label("unread_count"),
            newest_messages.limit(1).label("last_message_id"),
            peer_id.in_(select_friend_ids(reader.id)).label("is_peer_friend"),
            Profile,
        )
        .join(ChatMember, ChatMember.chat_id == Chat.id)
        .outerjoin(Event, Event.id == Chat.event_id)
        .outerjoin(Profile, Profile.id == peer_id)
        .where(ChatMember.user_id == reader.id)
    )


def fetch_messages_by_id(message_ids: list[UUID]) -> dict[UUID, schemas.Message]:
    # A join loads the photos faster than the default second query, with its long list of ids.
    statement = (
        select_visible_posts(Message)
        .options(joinedload(Message.photo))
        .where(Message.id == any_(literal(message_ids, ARRAY(Uuid))))
    )
    return {message.id: serialize_message(message) for message in db.session.scalars(statement)}


def list_chats(
    reader: Profile, language: Language, chat_id: UUID | None = None
) -> list[schemas.Chat]:
    """Return the chats by latest message, or only `chat_id`."""
    statement = select_chat_rows(reader)
    rows = db.session.execute(statement.where(Chat.id == chat_id) if chat_id else statement).all()
    messages_by_id = fetch_messages_by_id([row.last_message_id for row in rows])

    chats = []
    for row in rows:
        peer = serialize_member(row.Profile) if row.Profile else None
        chats.append(
            schemas.Chat(
                id=row.id,
                type=ChatType.DIRECT if peer else ChatType.MEETUP,
                title=peer.display_name if peer else localize_text(row.event_title, language),
                peer=peer,
                event_id=row.event_id,
                member_count=row.member_count,
                can_send=peer is None or row.is_peer_friend,
                unread_count=row.unread_count,
                last_message=messages_by_id.get(row.last_message_id),
            )
        )
    return sorted(
        chats,
        key=lambda item: item.last_message.created_at if item.last_message else EPOCH,
        reverse=True,
    )
