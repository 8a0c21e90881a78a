"""Who belongs to a chat, and who may write in it."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert

from longtail.accounts.models import Profile
from longtail.chats.models import Chat, ChatMember
from longtail.database import get_utc_now
from longtail.errors import ApiError
from longtail.events.models import Event
from longtail.extensions import db
from longtail.friends.models import FriendshipStatus
from longtail.friends.service import find_status
from longtail.notifications.models import Notification
from longtail.notifications.service import delete_notifications, mark_notifications_read

MAX_MEETUP_MEMBER_COUNT = 1000


def get_membership(chat_id: UUID, member: Profile) -> ChatMember:
    membership = db.session.get(ChatMember, (chat_id, member.id))
    if membership is None:
        raise ApiError(403, "not_in_chat")
    return membership


def require_friendship(member: Profile, peer_id: UUID) -> None:
    """A block ends the friendship, so this also stops messages in both directions."""
    if find_status(member.id, peer_id) is not FriendshipStatus.ACCEPTED:
        raise ApiError(403, "not_friends")


def get_or_create_chat(**subject: UUID | str) -> Chat:
    db.session.execute(insert(Chat).values(**subject).on_conflict_do_nothing())
    return db.session.scalars(select(Chat).filter_by(**subject).with_for_update()).one()


def add_member(chat: Chat, member_id: UUID) -> None:
    statement = insert(ChatMember).values(chat_id=chat.id, user_id=member_id)
    db.session.execute(statement.on_conflict_do_nothing())


def open_direct_chat(peer_id: UUID, member: Profile) -> Chat:
    require_friendship(member, peer_id)
    first_id, second_id = sorted([member.id, peer_id])
    chat = get_or_create_chat(first_member_id=first_id, second_member_id=second_id)
    add_member(chat, first_id)
    add_member(chat, second_id)
    return chat


def join_meetup(event_id: str, member: Profile) -> Chat:
    event = db.session.get(Event, event_id)
    if event is None or event.is_withdrawn:
        raise ApiError(404, "not_found")
    chat = get_or_create_chat(event_id=event_id)
    add_member(chat, member.id)
    count_query = select(func.count()).where(ChatMember.chat_id == chat.id)
    if db.session.execute(count_query).scalar_one() > MAX_MEETUP_MEMBER_COUNT:
        raise ApiError(422, "meetup_full", max_count=MAX_MEETUP_MEMBER_COUNT)
    return chat


def leave_meetup(event_id: str, member: Profile) -> None:
    chat_id = db.session.scalar(select(Chat.id).filter_by(event_id=event_id))
    db.session.execute(delete(ChatMember).filter_by(chat_id=chat_id, user_id=member.id))
    delete_notifications(Notification.user_id == member.id, Notification.ref_id == chat_id)


def mark_chat_read(chat_id: UUID, until: datetime, member: Profile) -> None:
    """Also marks the chat's notification, unless a later message has renewed it."""
    membership = get_membership(chat_id, member)
    membership.read_until = max(membership.read_until, min(until, get_utc_now()))
    mark_notifications_read(
        member, Notification.ref_id == chat_id, Notification.created_at <= membership.read_until
    )
