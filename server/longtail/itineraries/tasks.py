from uuid import UUID

from celery import shared_task
from flask import current_app
from kombu.exceptions import OperationalError as BrokerError
from sqlalchemy.exc import OperationalError, SQLAlchemyError

from longtail.extensions import db
from longtail.itineraries import generation
from longtail.planner.service import plan_trip
from longtail.regions.service import get_live_region


@shared_task
def generate_itinerary(itinerary_id: str) -> None:
    """Idempotent: a duplicate message finds the itinerary leased or finished."""
    itinerary = generation.acquire_lease(UUID(itinerary_id))
    if itinerary is None:
        return
    region_id, generation_id = itinerary.region_id, itinerary.generation_id
    request = generation.build_trip_request(itinerary)
    db.session.commit()

    try:
        plan = plan_trip(get_live_region(region_id), request, seed=generation_id.int)
    except OperationalError:
        # The connection dropped. The lease expires, and `recover_generations` queues it again.
        raise
    except Exception:
        current_app.logger.exception("Planning of itinerary %s failed", itinerary_id)
        db.session.rollback()
        plan = None
    generation.finish_generation(UUID(itinerary_id), generation_id, plan)
    db.session.commit()


def queue_generation(itinerary_id: UUID) -> None:
    """Call this after the commit. If the broker is down, `recover_generations` queues it later."""
    try:
        generate_itinerary.delay(str(itinerary_id))
    except (BrokerError, SQLAlchemyError):
        current_app.logger.exception("Queueing of itinerary %s failed", itinerary_id)


@shared_task
def recover_generations() -> None:
    """Requeue the generations whose worker was killed or whose message was lost."""
    generation.fail_overdue_generations()
    db.session.commit()
    for itinerary_id in generation.list_unleased_ids():
        queue_generation(itinerary_id)
