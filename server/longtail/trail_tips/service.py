from uuid import UUID

from sqlalchemy import select

from longtail.accounts.models import Profile
from longtail.errors import ApiError
from longtail.extensions import db
from longtail.member_records import count_records, find_record
from longtail.members.service import select_visible_posts, serialize_member
from longtail.pagination import fetch_page
from longtail.trail_tips import schemas
from longtail.trail_tips.models import TrailTip
from longtail.trails.service import require_trail

# The limit bounds the list of a member's own tips, which is therefore not paginated.
MAX_TIP_COUNT = 200


def serialize_tip(tip: TrailTip) -> schemas.TrailTip:
    return schemas.TrailTip(
        id=tip.id,
        trail_id=tip.trail_id,
        author=serialize_member(tip.author),
        body=tip.body,
        created_at=tip.created_at,
    )


def get_tip_page(trail_id: str, cursor: str | None) -> schemas.TrailTipPage:
    statement = select_visible_posts(TrailTip).where(TrailTip.trail_id == trail_id)
    page = fetch_page(statement, TrailTip, cursor)
    return schemas.TrailTipPage(
        items=[serialize_tip(tip) for tip in page.records], next_cursor=page.next_cursor
    )


def list_own_tips(owner: Profile) -> list[schemas.TrailTip]:
    statement = select(TrailTip).filter_by(user_id=owner.id).order_by(TrailTip.created_at.desc())
    return [serialize_tip(tip) for tip in db.session.scalars(statement)]


def save_tip(tip_id: UUID, tip_input: schemas.TrailTipInput, owner: Profile) -> None:
    """A stored tip keeps its trail and its creation time."""
    if tip := find_record(TrailTip, tip_id, owner, for_update=True):
        tip.body = tip_input.body
        return
    require_trail(tip_input.trail_id)
    if count_records(TrailTip, owner) >= MAX_TIP_COUNT:
        raise ApiError(422, "tip_limit_reached", max_count=MAX_TIP_COUNT)
    db.session.add(
        TrailTip(id=tip_id, user_id=owner.id, trail_id=tip_input.trail_id, body=tip_input.body)
    )
