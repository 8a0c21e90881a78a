"""The lifecycle of a generation: a row with a deadline, which one worker at a time leases."""

from collections.abc import Sequence
from datetime import time, timedelta
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, select, update

from longtail.database import get_utc_now
from longtail.extensions import db
from longtail.itineraries.models import GenerationFailure, Itinerary, ItineraryStatus, ItineraryStop
from longtail.places.models import Place
from longtail.planner.enums import Interest
from longtail.planner.quotas import MIN_STOP_COUNT_PER_DAY
from longtail.planner.trip import PlannedStop, TripPlan, TripRequest

LEASE_DURATION = timedelta(seconds=20)
# Leaves time for a few leases, should workers be killed.
GENERATION_TIMEOUT = timedelta(seconds=90)


def start_generation(itinerary: Itinerary) -> None:
    itinerary.generation_deadline = get_utc_now() + GENERATION_TIMEOUT
    itinerary.lease_expires_at = None


def build_unleased_condition() -> ColumnElement[bool]:
    is_free = Itinerary.lease_expires_at.is_(None) | (Itinerary.lease_expires_at < get_utc_now())
    return (Itinerary.status == ItineraryStatus.GENERATING) & is_free


def list_unleased_ids() -> Sequence[UUID]:
    return db.session.scalars(select(Itinerary.id).where(build_unleased_condition())).all()


def acquire_lease(itinerary_id: UUID) -> Itinerary | None:
    """Return None when the itinerary needs no plan, or another worker is making it."""
    statement = (
        update(Itinerary)
        .where(Itinerary.id == itinerary_id, build_unleased_condition())
        .values(lease_expires_at=get_utc_now() + LEASE_DURATION)
        .returning(Itinerary)
    )
    return db.session.scalar(statement)


def fail_overdue_generations() -> None:
    db.session.execute(
        update(Itinerary)
        .where(
            Itinerary.status == ItineraryStatus.GENERATING,
            Itinerary.generation_deadline < get_utc_now(),
        )
        .values(status=ItineraryStatus.FAILED, failure_code=GenerationFailure.INTERRUPTED)
    )


def build_trip_request(itinerary: Itinerary) -> TripRequest:
    return TripRequest(
        start_date=itinerary.start_date,
        end_date=itinerary.end_date,
        budget=itinerary.budget,
        pace=itinerary.pace,
        interests=tuple(map(Interest, itinerary.interests)),
        stay_area_id=itinerary.stay_area_id,
        diet=itinerary.diet,
        has_children=itinerary.has_children,
        required_place_ids=tuple(itinerary.required_place_ids),
    )


def build_stop(stop: PlannedStop, day_index: int, order: int) -> ItineraryStop:
    leg = {"origin_id": stop.origin_id, "duration_s": stop.drive_duration_s}
    return ItineraryStop(
        id=uuid4(),
        day_index=day_index,
        order=order,
        place_id=stop.place_id,
        start_time=time(*divmod(stop.start_minute, 60)),
        duration_minutes=stop.duration_minutes,
        slot=stop.slot,
        leg=leg if stop.origin_id else None,
    )


def drop_unknown_places(stops_by_day: list[list[PlannedStop]]) -> list[list[PlannedStop]]:
    place_ids = {stop.place_id for stops in stops_by_day for stop in stops}
    statement = select(Place.id).where(Place.id.in_(place_ids), ~Place.is_withdrawn)
    known_ids = set(db.session.scalars(statement))
    return [[stop for stop in stops if stop.place_id in known_ids] for stops in stops_by_day]


def finish_generation(itinerary_id: UUID, generation_id: UUID, plan: TripPlan | None) -> None:
    """Store `plan`, or the failure if None, unless the member has since changed the itinerary."""
    statement = select(Itinerary).filter_by(
        id=itinerary_id, generation_id=generation_id, status=ItineraryStatus.GENERATING
    )
    itinerary = db.session.scalar(statement.with_for_update())
    if itinerary is None:
        return
    if plan is None:
        itinerary.status = ItineraryStatus.FAILED
        itinerary.failure_code = GenerationFailure.INTERRUPTED
        return
    stops_by_day = drop_unknown_places(plan.stops_by_day)
    if any(len(stops) < MIN_STOP_COUNT_PER_DAY for stops in stops_by_day):
        itinerary.status = ItineraryStatus.FAILED
        itinerary.failure_code = GenerationFailure.TOO_FEW_STOPS
        return
    itinerary.status = ItineraryStatus.READY
    itinerary.omission_causes = dict(plan.omission_causes)
    itinerary.stops = [
        build_stop(stop, day_index, order)
        for day_index, stops in enumerate(stops_by_day)
        for order, stop in enumerate(stops)
    ]
