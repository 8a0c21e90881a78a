from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Uuid, delete, func, literal, select, update
from sqlalchemy.dialects.postgresql import insert

from longtail.accounts.models import Profile
from longtail.database import get_utc_now
from longtail.extensions import db
from longtail.members.service import serialize_member
from longtail.notifications import schemas
from longtail.notifications.models import Notification, NotificationType
from longtail.pagination import fetch_page
from longtail.realtime import emit_after_commit

MAX_PREVIEW_LENGTH = 120


def build_preview(text: str) -> str:
    return " ".join(text.split())[:MAX_PREVIEW_LENGTH]


def notify_members(
    member_ids: Collection[UUID],
    notification_type: NotificationType,
    ref_id: UUID,
    *,
    actor: Profile,
    text: str = "",
    message_id: UUID | None = None,
    answer_id: UUID | None = None,
    created_at: datetime | None = None,
) -> None:
    """Write an unread row for each member, and push it to their devices after the commit."""
    if not member_ids:
        return
    values = {
        "actor_id": actor.id,
        "message_id": message_id,
        "answer_id": answer_id,
        "preview": build_preview(text),
        "is_read": False,
        "created_at": created_at or get_utc_now(),
    }
    # One array, because compiling a row of values for each member of a meetup takes far longer.
    user_ids = func.unnest(literal(sorted(member_ids), ARRAY(Uuid)))
    constants = {"type": notification_type, "ref_id": ref_id, **values}
    columns = Notification.__table__.c
    rows = select(
        func.gen_random_uuid(),
        user_ids,
        *(literal(value, columns[name].type) for name, value in constants.items()),
    )
    statement = insert(Notification).from_select(["id", "user_id", *constants], rows)
    db.session.execute(
        statement.on_conflict_do_update(index_elements=["user_id", "type", "ref_id"], set_=values)
    )
    emit_after_commit("notification", {"type": notification_type, "refId": ref_id}, member_ids)


def get_notification_page(owner: Profile, cursor: str | None) -> schemas.NotificationPage:
    page = fetch_page(select(Notification).filter_by(user_id=owner.id), Notification, cursor)
    unread_query = select(func.count()).where(
        Notification.user_id == owner.id, ~Notification.is_read
    )
    items = [
        schemas.Notification(
            id=notification.id,
            type=notification.type,
            ref_id=notification.ref_id,
            actor=serialize_member(notification.actor),
            preview=notification.preview,
            read=notification.is_read,
            created_at=notification.created_at,
        )
        for notification in page.records
    ]
    return schemas.NotificationPage(
        items=items,
        next_cursor=page.next_cursor,
        unread_count=db.session.execute(unread_query).scalar_one(),
    )


def mark_notifications_read(owner: Profile, *conditions: ColumnElement[bool]) -> None:
    statement = update(Notification).where(
        Notification.user_id == owner.id, ~Notification.is_read, *conditions
    )
    db.session.execute(statement.values(is_read=True))


def apply_read_mark(mark: schemas.NotificationReadMark, owner: Profile) -> None:
    """A mark that was queued offline leaves later notifications unread."""
    id_conditions = [Notification.id == mark.id] if mark.id else []
    mark_notifications_read(owner, Notification.created_at <= mark.until, *id_conditions)


def delete_notifications(*conditions: ColumnElement[bool]) -> None:
    db.session.execute(delete(Notification).where(*conditions))
