from collections.abc import Sequence
from datetime import date

from sqlalchemy import select

from longtail.extensions import db
from longtail.hours import find_hours
from longtail.localization import Language, localize_text
from longtail.photos.schemas import Photo
from longtail.places import schemas
from longtail.places.models import Place
from longtail.regions.models import Region


def list_places(region: Region, *, is_withdrawn: bool = False) -> Sequence[Place]:
    """Return the region's places in recommended order."""
    statement = (
        select(Place)
        .where(Place.region_id == region.id, Place.is_withdrawn == is_withdrawn)
        .order_by(Place.priority.desc(), Place.id)
    )
    return db.session.scalars(statement).all()


def list_curated_places(region: Region) -> Sequence[Place]:
    statement = select(Place).filter_by(region_id=region.id, is_curated=True, is_withdrawn=False)
    return db.session.scalars(statement.order_by(Place.priority.desc(), Place.id)).all()


def serialize_place(
    place: Place, *, language: Language, today: date, photos: list[Photo] | None
) -> schemas.Place:
    return schemas.Place(
        id=place.id,
        area_id=place.area_id,
        kind=place.category.kind,
        category=place.category,
        name=place.name,
        lat=place.lat,
        lng=place.lng,
        name_th=place.name_th,
        aliases=place.aliases or None,
        is_curated=place.is_curated or None,
        priority=place.priority or None,
        cuisines=place.cuisines or None,
        scene=place.scene,
        description=localize_text(place.description, language) if place.description else None,
        tip=localize_text(place.tip, language) if place.tip else None,
        phone=place.phone,
        website=place.website,
        hours=find_hours(place.opening_hours, today),
        price_level=place.price_level,
        foreigner_fee_thb=place.foreigner_fee_thb,
        thai_fee_thb=place.thai_fee_thb,
        minimum_age=place.minimum_age,
        season_months=place.season_months or None,
        sources=place.sources or None,
        visit_minutes=place.visit_minutes,
        best_times=place.best_times or None,
        dress_code=place.dress_code,
        is_boat_only=place.is_boat_only or None,
        monsoon_exposure=place.monsoon_exposure,
        photos=photos,
    )
