"""Search for members by display name."""

from uuid import UUID

from sqlalchemy import CompoundSelect, func, select, union

from longtail.accounts.models import ModerationStatus, Profile
from longtail.extensions import db
from longtail.friends.service import select_blocker_ids
from longtail.members.schemas import Member
from longtail.members.service import serialize_member
from longtail.text_search import build_substring_condition

MAX_RESULT_COUNT = 20
# Bounds the sort when a substring is in thousands of names.
MAX_CANDIDATE_COUNT = 200


def search_members(query: str, searcher: Profile) -> list[Member]:
    """Return the shortest names that contain `query`. A name equal to it is always a candidate."""
    name = " ".join(query.split())
    findable_ids = select(Profile.id).where(
        Profile.id != searcher.id,
        Profile.id.not_in(select_blocker_ids(searcher.id)),
        Profile.status != ModerationStatus.HIDDEN,
        Profile.deletion_requested_at.is_(None),
    )
    exact_matches = findable_ids.where(func.lower(Profile.display_name) == func.lower(name))
    # Materialised, because with the LIMIT PostgreSQL would choose a sequential scan.
    partial_matches = (
        findable_ids.where(build_substring_condition(Profile.display_name, name))
        .cte()
        .prefix_with("MATERIALIZED")
    )
    candidate_ids: CompoundSelect[UUID] = union(
        exact_matches.order_by(Profile.id).limit(MAX_RESULT_COUNT),
        select(partial_matches).limit(MAX_CANDIDATE_COUNT),
    )
    statement = (
        select(Profile)
        .where(Profile.id.in_(candidate_ids))
        .order_by(func.length(Profile.display_name), Profile.id)
        .limit(MAX_RESULT_COUNT)
    )
    return [serialize_member(profile) for profile in db.session.scalars(statement)]
