from collections.abc import Sequence
from datetime import time
from uuid import UUID

from sqlalchemy import func, select

from longtail.accounts.models import Profile
from longtail.errors import ApiError
from longtail.extensions import db
from longtail.itineraries import schemas
from longtail.itineraries.generation import start_generation
from longtail.itineraries.models import MAX_DAY_COUNT, Itinerary, ItineraryStatus, ItineraryStop
from longtail.member_records import count_records, find_record
from longtail.places.models import Place
from longtail.regions.models import Area
from longtail.regions.service import get_live_region

# The limit bounds the list response, which is therefore not paginated, and the phone's storage.
MAX_ITINERARY_COUNT = 20


def list_itineraries(owner: Profile) -> Sequence[Itinerary]:
    statement = select(Itinerary).filter_by(user_id=owner.id)
    return db.session.scalars(statement.order_by(Itinerary.start_date, Itinerary.id)).all()


def get_itinerary(itinerary_id: UUID, owner: Profile) -> Itinerary:
    itinerary = find_record(Itinerary, itinerary_id, owner)
    if itinerary is None:
        raise ApiError(404, "not_found")
    return itinerary


def validate_dates(data: schemas.ItineraryInput) -> None:
    day_count = (data.end_date - data.start_date).days + 1
    if day_count < 1:
        raise ApiError(422, "itinerary_dates_reversed")
    if day_count > MAX_DAY_COUNT:
        raise ApiError(422, "itinerary_too_long", max_count=MAX_DAY_COUNT)
    if len(data.days) != (day_count if data.status is ItineraryStatus.READY else 0):
        raise ApiError(422, "itinerary_day_count_mismatch")


def validate_references(data: schemas.ItineraryInput) -> None:
    """Withdrawn places and areas stay valid, so that an older trip can still be edited."""
    region = get_live_region(data.region_id)
    if data.stay_area_id:
        area = db.session.get(Area, data.stay_area_id)
        if area is None or area.region_id != region.id:
            raise ApiError(422, "itinerary_area_unknown")
    place_ids = {stop.place_id for day in data.days for stop in day.stops}
    known_count = db.session.scalar(select(func.count()).where(Place.id.in_(place_ids)))
    if known_count != len(place_ids):
        raise ApiError(422, "itinerary_place_unknown")


def build_stops(days: list[schemas.ItineraryDay]) -> list[ItineraryStop]:
    return [
        ItineraryStop(
            day_index=day_index,
            order=order,
            start_time=time.fromisoformat(stop.start_time) if stop.start_time else None,
            **stop.model_dump(by_alias=False, exclude={"start_time"}),
        )
        for day_index, day in enumerate(days)
        for order, stop in enumerate(day.stops)
    ]


def save_itinerary(itinerary_id: UUID, data: schemas.ItineraryInput, owner: Profile) -> Itinerary:
    """Replace the whole itinerary. A repeated request for the same generation changes nothing."""
    itinerary = find_record(Itinerary, itinerary_id, owner, for_update=True)
    is_generation = data.status is ItineraryStatus.GENERATING
    if itinerary and is_generation and itinerary.generation_id == data.generation_id:
        return itinerary
    validate_dates(data)
    validate_references(data)
    if itinerary is None:
        if count_records(Itinerary, owner) >= MAX_ITINERARY_COUNT:
            raise ApiError(422, "itinerary_limit_reached", max_count=MAX_ITINERARY_COUNT)
        itinerary = Itinerary(id=itinerary_id, user_id=owner.id)

    for field, value in data.model_dump(by_alias=False, exclude={"days"}).items():
        setattr(itinerary, field, value)
    itinerary.failure_code = None
    itinerary.stops = build_stops(data.days)
    if is_generation:
        start_generation(itinerary)
    db.session.add(itinerary)
    return itinerary


def serialize_stop(stop: ItineraryStop) -> schemas.ItineraryStop:
    return schemas.ItineraryStop(
        id=stop.id,
        place_id=stop.place_id,
        duration_minutes=stop.duration_minutes,
        start_time=stop.start_time.isoformat("minutes") if stop.start_time else None,
        is_time_fixed=stop.is_time_fixed,
        slot=stop.slot,
        note=stop.note,
        leg=stop.leg,
    )


def serialize_itinerary(itinerary: Itinerary) -> schemas.Itinerary:
    result = schemas.Itinerary.model_validate(itinerary)
    if itinerary.status is ItineraryStatus.READY:
        result.days = [schemas.ItineraryDay(stops=[]) for _ in range(itinerary.day_count)]
        for stop in itinerary.stops:
            result.days[stop.day_index].stops.append(serialize_stop(stop))
    return result
