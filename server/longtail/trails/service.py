from longtail.errors import ApiError
from longtail.extensions import db
from longtail.listings.service import list_listings
from longtail.localization import Language, localize_text
from longtail.regions.models import Region
from longtail.trails import schemas
from longtail.trails.models import Trail


def require_trail(trail_id: str) -> None:
    """A withdrawn trail passes, because a write may have been queued while it was listed."""
    if db.session.get(Trail, trail_id) is None:
        raise ApiError(422, "trail_unknown")


def serialize_trail(trail: Trail, language: Language) -> schemas.Trail:
    name = localize_text(trail.title, language)
    return schemas.Trail(
        id=trail.id,
        area_id=trail.area_id,
        pack_id=trail.pack_id,
        name=name,
        aliases=sorted(set(trail.title.values()) - {name}),
        activity=trail.activity,
        difficulty=trail.difficulty,
        scene=trail.scene,
        description=localize_text(trail.description, language),
        access=localize_text(trail.access, language),
        hazards=localize_text(trail.hazards, language),
        is_planned_from_map=trail.is_planned_from_map,
        geometry=trail.geometry,
    )


def serialize_trails(region: Region, language: Language) -> list[schemas.Trail]:
    return [serialize_trail(trail, language) for trail in list_listings(Trail, region)]
