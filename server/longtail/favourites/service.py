from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert

from longtail.accounts.models import Profile
from longtail.database import Model
from longtail.day_passes.models import DayPass
from longtail.errors import ApiError
from longtail.events.models import Event
from longtail.extensions import db
from longtail.favourites import schemas
from longtail.favourites.models import Favourite, TargetType
from longtail.places.models import Place
from longtail.trails.models import Trail

# The limit bounds the list response, which is therefore not paginated.
MAX_FAVOURITE_COUNT = 5000

TARGET_MODELS: dict[TargetType, type[Model]] = {
    TargetType.PLACE: Place,
    TargetType.TRAIL: Trail,
    TargetType.EVENT: Event,
    TargetType.DAY_PASS: DayPass,
}


def list_favourites(owner: Profile) -> list[schemas.Favourite]:
    statement = (
        select(Favourite.target_type, Favourite.target_id, Favourite.created_at)
        .where(Favourite.user_id == owner.id)
        .order_by(Favourite.created_at.desc())
    )
    return [
        schemas.Favourite(target_type=target_type, target_id=target_id, created_at=created_at)
        for target_type, target_id, created_at in db.session.execute(statement).all()
    ]


def save_favourite(target_type: TargetType, target_id: str, owner: Profile) -> None:
    if db.session.get(TARGET_MODELS[target_type], target_id) is None:
        raise ApiError(422, "favourite_target_unknown")
    statement = insert(Favourite).values(
        user_id=owner.id, target_type=target_type, target_id=target_id
    )
    db.session.execute(statement.on_conflict_do_nothing())
    count_query = select(func.count()).where(Favourite.user_id == owner.id)
    if db.session.execute(count_query).scalar_one() > MAX_FAVOURITE_COUNT:
        raise ApiError(422, "favourite_limit_reached", max_count=MAX_FAVOURITE_COUNT)


def delete_favourite(target_type: TargetType, target_id: str, owner: Profile) -> None:
    db.session.execute(
        delete(Favourite).filter_by(user_id=owner.id, target_type=target_type, target_id=target_id)
    )
