"""Planning uses this process's CPU for about a second, so it belongs in a Celery task."""

from longtail.extensions import db
from longtail.orienteering.problem import Visit
from longtail.orienteering.route import Route
from longtail.orienteering.search import count_iterations, solve_problem
from longtail.places.models import Place
from longtail.planner.candidates import (
    Candidate,
    build_candidate,
    list_plannable_places,
    select_places,
)
from longtail.planner.constraints import find_trip_exclusion
from longtail.planner.days import list_trip_days
from longtail.planner.enums import OmissionCause
from longtail.planner.model import build_problem
from longtail.planner.travel import TravelTable
from longtail.planner.trip import PlannedStop, StopOption, TripPlan, TripRequest
from longtail.regions.models import Area, Region
from longtail.regions.service import list_areas

BASE_ITERATION_COUNT = 300
ITERATION_COUNT_PER_DAY = 70


def prepare_travel_table(region: Region) -> None:
    """Store the region's travel times, so that no traveller waits for them."""
    TravelTable(region, list_plannable_places(region), list_areas(region))


def list_stops(
    route: Route, options_by_visit: dict[Visit, StopOption], travel: TravelTable, stay: Area | None
) -> list[PlannedStop]:
    stops = []
    origin: Place | Area | None = stay
    for visit, start_minute in zip(route.visits, route.list_start_times(), strict=True):
        option = options_by_visit[visit]
        duration_s = travel.get_drive_duration_s(origin, option.place) if origin else None
        stop = PlannedStop(
            place_id=option.place.id,
            start_minute=round(start_minute),
            duration_minutes=option.duration_minutes,
            slot=option.slot,
            origin_id=origin.id if origin and duration_s is not None else None,
            drive_duration_s=duration_s,
        )
        stops.append(stop)
        origin = option.place
    return stops


def find_omission_cause(
    place_id: str, request: TripRequest, candidates: list[Candidate]
) -> OmissionCause:
    for candidate in candidates:
        if candidate.place.id == place_id:
            return candidate.omission_cause
    place = db.session.get(Place, place_id)
    if place is None or place.is_withdrawn:
        return OmissionCause.UNLISTED
    return find_trip_exclusion(place, request) or OmissionCause.NOT_A_STOP


def plan_trip(region: Region, request: TripRequest, seed: int) -> TripPlan:
    """The same content, request and seed give the same plan."""
    areas = list_areas(region)
    plannable_places = list_plannable_places(region)
    travel = TravelTable(region, plannable_places, areas)
    stay = next((area for area in areas if area.id == request.stay_area_id), None)
    places = select_places(plannable_places, request)
    drive_minutes = travel.compute_drive_minutes(stay, places)
    days = list_trip_days(region, request.dates)
    candidates = [
        build_candidate(place, days, request, minutes_from_stay=int(minutes))
        for place, minutes in zip(places, drive_minutes[0, 1:], strict=True)
    ]

    problem, options_by_visit = build_problem(request, candidates, drive_minutes)
    iteration_count = BASE_ITERATION_COUNT + ITERATION_COUNT_PER_DAY * len(days)
    solution = solve_problem(problem, seed, count_iterations(iteration_count))

    stops_by_day = [list_stops(route, options_by_visit, travel, stay) for route in solution.routes]
    planned_ids = {stop.place_id for stops in stops_by_day for stop in stops}
    omission_causes = {
        place_id: find_omission_cause(place_id, request, candidates)
        for place_id in request.required_place_ids
        if place_id not in planned_ids
    }
    return TripPlan(stops_by_day, omission_causes)
