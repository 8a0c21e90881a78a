from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import func, select, tuple_
from sqlalchemy.orm import joinedload

from longtail.accounts.models import Profile
from longtail.errors import ApiError
from longtail.extensions import db
from longtail.member_records import find_record
from longtail.trail_tips import schemas
from longtail.trail_tips.models import TrailTip
from longtail.trails.service import require_trail

PAGE_SIZE = 20
# The limit bounds the list of a member's own tips, which is therefore not paginated.
MAX_TIP_COUNT = 200
EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
NEWEST_TIPS_QUERY = (
    select(TrailTip)
    .options(joinedload(TrailTip.author))
    .order_by(TrailTip.created_at.desc(), TrailTip.id.desc())
)


def serialize_tip(tip: TrailTip) -> schemas.TrailTip:
    return schemas.TrailTip(
        id=tip.id,
        trail_id=tip.trail_id,
        author_id=tip.user_id,
        author_name=tip.author.display_name,
        body=tip.body,
        created_at=tip.created_at,
    )


def encode_cursor(tip: TrailTip) -> str:
    return f"{(tip.created_at - EPOCH) // timedelta(microseconds=1)}_{tip.id.hex}"


def decode_cursor(cursor: str) -> tuple[datetime, UUID]:
    microseconds, tip_id = cursor.split("_")
    return EPOCH + timedelta(microseconds=int(microseconds)), UUID(tip_id)


def get_tip_page(trail_id: str, cursor: str | None) -> schemas.TrailTipPage:
    statement = NEWEST_TIPS_QUERY.where(TrailTip.trail_id == trail_id).limit(PAGE_SIZE + 1)
    if cursor:
        statement = statement.where(
            tuple_(TrailTip.created_at, TrailTip.id) < decode_cursor(cursor)
        )
    tips = db.session.scalars(statement).all()
    return schemas.TrailTipPage(
        items=[serialize_tip(tip) for tip in tips[:PAGE_SIZE]],
        next_cursor=encode_cursor(tips[PAGE_SIZE - 1]) if len(tips) > PAGE_SIZE else None,
    )


def list_own_tips(owner: Profile) -> list[schemas.TrailTip]:
    statement = NEWEST_TIPS_QUERY.where(TrailTip.user_id == owner.id)
    return [serialize_tip(tip) for tip in db.session.scalars(statement)]


def save_tip(tip_id: UUID, tip_input: schemas.TrailTipInput, owner: Profile) -> None:
    """A stored tip keeps its trail and its creation time."""
    if tip := find_record(TrailTip, tip_id, owner, for_update=True):
        tip.body = tip_input.body
        return
    require_trail(tip_input.trail_id)
    count_query = select(func.count()).where(TrailTip.user_id == owner.id)
    if db.session.execute(count_query).scalar_one() >= MAX_TIP_COUNT:
        raise ApiError(422, "tip_limit_reached", max_count=MAX_TIP_COUNT)
    db.session.add(
        TrailTip(id=tip_id, user_id=owner.id, trail_id=tip_input.trail_id, body=tip_input.body)
    )
