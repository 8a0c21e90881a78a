from collections import defaultdict
from typing import cast
from uuid import UUID

from sqlalchemy import delete, func, select, update
from sqlalchemy.dialects.postgresql import insert

from longtail.accounts.models import ModerationStatus, Profile
from longtail.accounts.profiles import commit_avatar
from longtail.chats.membership import get_membership
from longtail.chats.models import Message
from longtail.errors import ApiError
from longtail.extensions import db
from longtail.localization import translate_message
from longtail.member_records import delete_record
from longtail.members.models import Post
from longtail.moderation.models import Report, ReportReason, ReportTargetType
from longtail.notifications.models import Notification
from longtail.notifications.service import delete_notifications
from longtail.questions.models import Answer, Question
from longtail.reviews.models import Review
from longtail.reviews.ratings import refresh_ratings
from longtail.trail_tips.models import TrailTip

HIDING_REPORT_COUNT = 3

Target = Post | Profile
TARGET_MODELS: dict[ReportTargetType, type[Target]] = {
    ReportTargetType.REVIEW: Review,
    ReportTargetType.TIP: TrailTip,
    ReportTargetType.QUESTION: Question,
    ReportTargetType.ANSWER: Answer,
    ReportTargetType.MESSAGE: Message,
    ReportTargetType.PROFILE: Profile,
}


def find_target(target_type: ReportTargetType, target_id: UUID) -> Target | None:
    """Locks the target, so that concurrent reports count each other."""
    model = TARGET_MODELS[target_type]
    return cast(
        Target | None, db.session.get(model, target_id, with_for_update={"key_share": True})
    )


def refresh_target_rating(target: Target) -> None:
    if isinstance(target, Review):
        refresh_ratings([target])


def save_report(
    target_type: ReportTargetType, target_id: UUID, reason: ReportReason, reporter: Profile
) -> None:
    target = find_target(target_type, target_id)
    if target is None:
        raise ApiError(404, "not_found")
    if isinstance(target, Message):
        get_membership(target.chat_id, reporter)
    author_id = target.id if isinstance(target, Profile) else target.user_id
    if author_id == reporter.id:
        raise ApiError(422, "own_content_report")

    key = {"target_type": target_type, "target_id": target_id}
    values = {"reporter_id": reporter.id, "author_id": author_id, "reason": reason}
    db.session.execute(insert(Report).values(**key, **values).on_conflict_do_nothing())
    count_query = select(func.count()).select_from(Report).filter_by(**key, is_dismissed=False)
    report_count = db.session.execute(count_query).scalar_one()
    if report_count >= HIDING_REPORT_COUNT:
        target.status = ModerationStatus.HIDDEN
        refresh_target_rating(target)
        # A notification quotes its message or answer.
        delete_notifications(
            (Notification.message_id == target_id) | (Notification.answer_id == target_id)
        )
    elif report_count and target.status is ModerationStatus.VISIBLE:
        target.status = ModerationStatus.REPORTED


def list_pending_reports() -> dict[tuple[ReportTargetType, UUID], list[Report]]:
    """Group the reports that await an editor by target, oldest first."""
    reports_by_target = defaultdict(list)
    statement = select(Report).filter_by(is_dismissed=False).order_by(Report.created_at)
    for report in db.session.scalars(statement):
        reports_by_target[report.target_type, report.target_id].append(report)
    return reports_by_target


def restore_target(target: Target) -> None:
    target.status = ModerationStatus.VISIBLE
    db.session.execute(update(Report).filter_by(target_id=target.id).values(is_dismissed=True))
    refresh_target_rating(target)


def remove_target(target: Target) -> None:
    """Delete a post for good, or reset a profile's name and avatar. Commits."""
    db.session.execute(delete(Report).filter_by(target_id=target.id))
    if isinstance(target, Profile):
        target.display_name = translate_message("default_display_name", target.language)
        target.status = ModerationStatus.VISIBLE
        commit_avatar(target, None)
    else:
        delete_record(type(target), target.id, owner=target.author)
        refresh_target_rating(target)
        db.session.commit()
