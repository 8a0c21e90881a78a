from datetime import timedelta
from uuid import UUID

import pytest
import time_machine

from longtail.database import get_utc_now
from longtail.extensions import db
from longtail.itineraries import generation, tasks
from longtail.planner.trip import PlannedStop, TripPlan
from tests.support.content import build_place
from tests.support.itineraries import build_request, list_place_ids, run_generation

ITINERARY_ID = UUID(int=7)
URL = f"/api/v1/itineraries/{ITINERARY_ID}"


@pytest.fixture(autouse=True)
def request_generation(content, member_client):
    content.import_places(build_place(), build_place(id="temple", category="temple"))
    member_client.put(URL, json=build_request())


@pytest.fixture
def generate_with(member_client, monkeypatch):
    """Return a function that runs the job with a planner that returns `place_ids` as one day."""

    def run_job(*place_ids, during_planning=lambda: None):
        def plan_trip(*_, **__):
            # A context of its own gives a request made meanwhile its own database session.
            with member_client.application.app_context():
                during_planning()
            stops = [PlannedStop(place_id, 600, 60, None, None, None) for place_id in place_ids]
            return TripPlan([stops], {})

        monkeypatch.setattr(tasks, "plan_trip", plan_trip)
        run_generation(member_client, ITINERARY_ID)
        return member_client.get(URL).json

    return run_job


def abandon_lease(app):
    """Leave the row as a worker does that is killed while planning."""
    with app.app_context():
        generation.acquire_lease(ITINERARY_ID)
        db.session.commit()


def skip_time(duration):
    return time_machine.travel(get_utc_now() + duration + timedelta(seconds=1))


def test_unknown_place_id_is_dropped(generate_with):
    itinerary = generate_with("kata-beach", "atlantis", "temple")

    assert list_place_ids(itinerary) == ["kata-beach", "temple"]


def test_day_with_one_stop_fails(generate_with):
    itinerary = generate_with("kata-beach", "atlantis")

    assert (itinerary["status"], itinerary["failureCode"]) == ("failed", "too_few_stops")


def test_planner_error_fails(generate_with):
    assert generate_with(during_planning=lambda: 1 / 0)["status"] == "failed"


def test_new_generation_id_retries_a_failure(generate_with, member_client):
    generate_with()

    member_client.put(URL, json=build_request(generationId=str(UUID(int=2))))

    assert generate_with("kata-beach", "temple")["status"] == "ready"


def test_resent_request_keeps_the_finished_plan(generate_with, member_client):
    itinerary = generate_with("kata-beach", "temple")

    member_client.put(URL, json=build_request())

    assert member_client.get(URL).json == itinerary


@pytest.mark.parametrize(
    "edit", [{"status": "draft"}, {"status": "generating", "generationId": str(UUID(int=2))}]
)
def test_edit_during_planning_is_not_overwritten(generate_with, member_client, edit):
    def put_edit():
        member_client.put(URL, json=build_request(**edit))

    itinerary = generate_with("kata-beach", "temple", during_planning=put_edit)

    assert itinerary["status"] == edit["status"]


def test_deletion_during_planning_is_not_undone(generate_with, member_client):
    generate_with("kata-beach", "temple", during_planning=lambda: member_client.delete(URL))

    assert member_client.get("/api/v1/itineraries").json["items"] == []


def test_leased_generation_is_not_run_twice(app, generate_with):
    abandon_lease(app)

    assert generate_with("kata-beach", "temple")["status"] == "generating"


def test_generation_of_a_killed_worker_is_requeued(app, member_client, monkeypatch):
    monkeypatch.setattr(tasks.generate_itinerary, "delay", tasks.generate_itinerary.run)
    abandon_lease(app)

    with skip_time(generation.LEASE_DURATION), app.app_context():
        tasks.recover_generations.run()

    assert member_client.get(URL).json["status"] == "ready"


def test_generation_without_any_worker_fails_at_its_deadline(member_client):
    with skip_time(generation.GENERATION_TIMEOUT):
        assert member_client.get(URL).json["failureCode"] == "interrupted"
