"""Account deletion: hidden at once by the request, then erased by a periodic job."""

import shutil

from sqlalchemy import delete, or_, select

from longtail.accounts.models import Profile, Session, SignInCode
from longtail.accounts.profiles import commit_avatar
from longtail.chats.models import Chat, ChatMember
from longtail.database import get_utc_now
from longtail.extensions import db
from longtail.friends.models import Friendship
from longtail.member_photos.service import get_member_directory
from longtail.notifications.models import Notification
from longtail.questions.models import AnswerVote
from longtail.realtime import disconnect_after_commit
from longtail.reviews.models import Review
from longtail.reviews.ratings import refresh_ratings


def request_deletion(member: Profile) -> None:
    """Sign the member out everywhere and remove them from other members' lists. Commits.

    Their posts stay in their tables until the job runs; every query hides them meanwhile.
    """
    statements = [
        delete(Session).filter_by(profile_id=member.id),
        delete(SignInCode).filter_by(email=member.email),
        delete(Friendship).where(
            or_(Friendship.user_id == member.id, Friendship.friend_id == member.id)
        ),
        delete(Chat).where(
            or_(Chat.first_member_id == member.id, Chat.second_member_id == member.id)
        ),
        delete(ChatMember).filter_by(user_id=member.id),
        delete(Notification).filter_by(actor_id=member.id),
        delete(AnswerVote).filter_by(user_id=member.id),
    ]
    for statement in statements:
        db.session.execute(statement)
    member.deletion_requested_at = get_utc_now()
    # Frees the address, so that signing in with it again starts an empty account.
    member.email = f"{member.id}@deleted.invalid"
    refresh_ratings(db.session.scalars(select(Review).filter_by(user_id=member.id)).all())
    disconnect_after_commit(member.id)
    commit_avatar(member, None)


def erase_requested_accounts() -> None:
    """Files go first, so that an interrupted run is finished by the next. Rows cascade."""
    statement = select(Profile.id).where(Profile.deletion_requested_at.is_not(None))
    for member_id in db.session.scalars(statement).all():
        directory = get_member_directory(member_id)
        if directory.exists():
            shutil.rmtree(directory)
        db.session.execute(delete(Profile).filter_by(id=member_id))
        db.session.commit()
