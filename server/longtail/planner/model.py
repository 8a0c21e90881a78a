"""Expresses a trip as an orienteering problem: a route per day, with the stay as its depot."""

from collections.abc import Hashable

import numpy as np
from numpy.typing import NDArray

from longtail.orienteering.problem import Problem, Quota, Visit
from longtail.planner.candidates import Candidate
from longtail.planner.quotas import list_quotas
from longtail.planner.scoring import compute_travel_costs, score_option
from longtail.planner.travel import add_pier_transfers
from longtail.planner.trip import StopOption, TripRequest
from longtail.planner.windows import get_day_limits, measure_occupied_minutes


def build_problem(
    request: TripRequest, candidates: list[Candidate], drive_minutes: NDArray[np.int64]
) -> tuple[Problem, dict[Visit, StopOption]]:
    """Row `i + 1` of `drive_minutes` belongs to `candidates[i]`."""
    quotas: list[Quota] = []
    quota_indexes: dict[Hashable, int] = {}
    visits_by_day: list[list[Visit]] = [[] for _ in request.dates]
    options_by_visit = {}

    def register_quota(key: Hashable, quota: Quota) -> int:
        if key not in quota_indexes:
            quota_indexes[key] = len(quotas)
            quotas.append(quota)
        return quota_indexes[key]

    for location, candidate in enumerate(candidates, start=1):
        for option in candidate.options:
            visit = Visit(
                location=location,
                earliest_start=float(option.start_window[0]),
                latest_start=float(option.start_window[1]),
                duration=float(measure_occupied_minutes(option)),
                score=score_option(option, request, is_weekly=candidate.is_weekly),
                quota_indexes=tuple(register_quota(*item) for item in list_quotas(option, request)),
            )
            visits_by_day[option.day.index].append(visit)
            options_by_visit[visit] = option

    places = [candidate.place for candidate in candidates]
    problem = Problem(
        visits_by_route=visits_by_day,
        quotas=quotas,
        end_time=get_day_limits(request)[1],
        travel_times=add_pier_transfers(drive_minutes, places).astype(float).tolist(),
        travel_costs=compute_travel_costs(drive_minutes).tolist(),
    )
    return problem, options_by_visit
