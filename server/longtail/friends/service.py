from uuid import UUID

from sqlalchemy import Select, delete, func, select, tuple_

from longtail.accounts.models import Profile
from longtail.errors import ApiError
from longtail.extensions import db
from longtail.friends import schemas
from longtail.friends.models import Friendship, FriendshipStatus
from longtail.members.service import get_member, serialize_member
from longtail.notifications.models import Notification, NotificationType
from longtail.notifications.service import delete_notifications, notify_members
from longtail.realtime import emit_after_commit

# The limit bounds the list of friendships, which is therefore not paginated.
MAX_FRIENDSHIP_COUNT = 1000
PAIR_LOCK_CLASS_ID = 3
OWN_STATES = {
    FriendshipStatus.ACCEPTED: "accepted",
    FriendshipStatus.PENDING: "outgoing",
    FriendshipStatus.BLOCKED: "blocked",
}


def select_blocked_ids(member_id: UUID) -> Select[UUID]:
    """Select the members whom `member_id` has blocked."""
    return select(Friendship.friend_id).filter_by(
        user_id=member_id, status=FriendshipStatus.BLOCKED
    )


def select_blocker_ids(member_id: UUID) -> Select[UUID]:
    """Select the members who have blocked `member_id`."""
    return select(Friendship.user_id).filter_by(
        friend_id=member_id, status=FriendshipStatus.BLOCKED
    )


def select_friend_ids(member_id: UUID) -> Select[UUID]:
    return select(Friendship.friend_id).filter_by(
        user_id=member_id, status=FriendshipStatus.ACCEPTED
    )


def find_status(user_id: UUID, friend_id: UUID) -> FriendshipStatus | None:
    return db.session.scalar(
        select(Friendship.status).filter_by(user_id=user_id, friend_id=friend_id)
    )


def list_friendships(owner: Profile) -> list[schemas.Friendship]:
    """Does not reveal who has blocked `owner`."""
    own_query = (
        select(Profile, Friendship.status)
        .join(Friendship, Friendship.friend_id == Profile.id)
        .where(Friendship.user_id == owner.id)
    )
    incoming_query = (
        select(Profile)
        .join(Friendship, Friendship.user_id == Profile.id)
        .where(Friendship.friend_id == owner.id, Friendship.status == FriendshipStatus.PENDING)
        .limit(MAX_FRIENDSHIP_COUNT)
    )
    states = [(profile, OWN_STATES[status]) for profile, status in db.session.execute(own_query)]
    states += [(profile, "incoming") for profile in db.session.scalars(incoming_query)]
    items = [
        schemas.Friendship(member=serialize_member(item), state=state) for item, state in states
    ]
    return sorted(items, key=lambda item: item.member.display_name.casefold())


def lock_pair(owner: Profile, member_id: UUID) -> None:
    """Serialise changes between two members, such as requests that cross, and announce them."""
    if get_member(member_id).id == owner.id:
        raise ApiError(422, "friendship_with_self")
    pair_key = func.hashtext(str(sorted([owner.id, member_id])))
    db.session.execute(select(func.pg_advisory_xact_lock(PAIR_LOCK_CLASS_ID, pair_key)))
    emit_after_commit("friendship", {}, [owner.id, member_id])


def require_capacity(owner: Profile) -> None:
    count_query = select(func.count()).where(Friendship.user_id == owner.id)
    if db.session.execute(count_query).scalar_one() >= MAX_FRIENDSHIP_COUNT:
        raise ApiError(422, "friendship_limit_reached", max_count=MAX_FRIENDSHIP_COUNT)


def delete_request_notifications(owner: Profile, member_id: UUID) -> None:
    pairs = [(owner.id, member_id), (member_id, owner.id)]
    delete_notifications(tuple_(Notification.user_id, Notification.ref_id).in_(pairs))


def request_or_accept_friendship(member_id: UUID, owner: Profile) -> None:
    lock_pair(owner, member_id)
    own_status, other_status = find_status(owner.id, member_id), find_status(member_id, owner.id)
    if FriendshipStatus.BLOCKED in (own_status, other_status):
        raise ApiError(403, "friend_request_refused")
    if own_status:
        return
    require_capacity(owner)
    if other_status is None:
        db.session.add(
            Friendship(user_id=owner.id, friend_id=member_id, status=FriendshipStatus.PENDING)
        )
        notify_members([member_id], NotificationType.FRIEND_REQUEST, owner.id, actor=owner)
        return
    for user_id, friend_id in [(owner.id, member_id), (member_id, owner.id)]:
        db.session.merge(
            Friendship(user_id=user_id, friend_id=friend_id, status=FriendshipStatus.ACCEPTED)
        )
    delete_request_notifications(owner, member_id)
    notify_members([member_id], NotificationType.FRIEND_ACCEPTED, owner.id, actor=owner)


def end_friendship(member_id: UUID, owner: Profile) -> None:
    """Cancel, decline or remove. Blocks in either direction stay."""
    lock_pair(owner, member_id)
    pairs = [(owner.id, member_id), (member_id, owner.id)]
    db.session.execute(
        delete(Friendship).where(
            tuple_(Friendship.user_id, Friendship.friend_id).in_(pairs),
            Friendship.status != FriendshipStatus.BLOCKED,
        )
    )
    delete_request_notifications(owner, member_id)


def block_member(member_id: UUID, owner: Profile) -> None:
    end_friendship(member_id, owner)
    if find_status(owner.id, member_id) is None:
        require_capacity(owner)
        db.session.add(
            Friendship(user_id=owner.id, friend_id=member_id, status=FriendshipStatus.BLOCKED)
        )
    delete_notifications(Notification.user_id == owner.id, Notification.actor_id == member_id)


def unblock_member(member_id: UUID, owner: Profile) -> None:
    db.session.execute(
        delete(Friendship).filter_by(
            user_id=owner.id, friend_id=member_id, status=FriendshipStatus.BLOCKED
        )
    )
    emit_after_commit("friendship", {}, [owner.id])
