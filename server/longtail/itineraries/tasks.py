from uuid import UUID

from celery import shared_task
from flask import current_app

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
    except Exception:
        current_app.logger.exception("Planning of itinerary %s failed", itinerary_id)
        db.session.rollback()
        plan = None
    generation.finish_generation(UUID(itinerary_id), generation_id, plan)
    db.session.commit()


@shared_task
def recover_generations() -> None:
    """Requeue the generations whose worker was killed or whose message was lost."""
    generation.fail_overdue_generations()
    db.session.commit()
    for itinerary_id in generation.list_unleased_ids():
        generate_itinerary.delay(str(itinerary_id))
