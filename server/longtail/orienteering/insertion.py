"""The recreate step: greedy insertion by gain² per unit of added time, with noise."""

from collections.abc import Iterable, Sequence
from math import inf
from operator import itemgetter
from random import Random

from longtail.orienteering.problem import Visit
from longtail.orienteering.solution import Solution

MIN_NOISE_FACTOR = 0.2
MIN_ADDED_TIME = 1e-6

# The penalty that it lifts, its efficiency, the visit and the gap.
Insertion = tuple[float, float, Visit, int]

get_efficiency = itemgetter(1)
get_penalty_and_efficiency = itemgetter(0, 1)


def list_insertions(
    solution: Solution, route_index: int, visits: Iterable[Visit], random: Random | None
) -> list[Insertion]:
    """Return the feasible insertions that raise the score. `random` adds the noise."""
    route = solution.routes[route_index]
    next_scores, open_penalties = solution.next_scores, solution.open_penalties
    insertions = []
    for visit in visits:
        gain = visit.score
        for index in visit.quota_indexes:
            gain += next_scores[index]
        if gain == -inf or (best_gap := route.find_best_gap(visit)) is None:
            continue
        gap, detour = best_gap
        gain -= route.measure_added_cost(visit, gap)
        penalty = 0.0
        for index in visit.quota_indexes:
            penalty += open_penalties[index]
        if gain > 0:
            noise_factor = MIN_NOISE_FACTOR + random.random() if random else 1
            efficiency = gain * gain * noise_factor / max(detour + visit.duration, MIN_ADDED_TIME)
            insertions.append((penalty, efficiency, visit, gap))
        elif gain + penalty > 0:
            insertions.append((penalty, gain, visit, gap))
    return insertions


def fill_routes(
    solution: Solution,
    visits_by_route: Sequence[Sequence[Visit]],
    random: Random | None,
    *,
    is_penalty_first: bool,
) -> None:
    """Insert visits until none fits. `is_penalty_first` ranks absence penalties above gains."""
    get_rank = get_penalty_and_efficiency if is_penalty_first else get_efficiency
    insertions_by_route = {
        route_index: insertions
        for route_index, visits in enumerate(visits_by_route)
        if (insertions := list_insertions(solution, route_index, visits, random))
    }
    best_by_route = {
        index: max(items, key=get_rank) for index, items in insertions_by_route.items()
    }
    while best_by_route:
        route_index = max(best_by_route, key=lambda index: get_rank(best_by_route[index]))
        _, _, visit, gap = best_by_route[route_index]
        solution.insert_visit(route_index, visit, gap)

        # Other routes are reevaluated only when the insertion changed their best visit's gain.
        changed_quotas = set(visit.quota_indexes)
        for index, best in list(best_by_route.items()):
            if index != route_index and changed_quotas.isdisjoint(best[2].quota_indexes):
                continue
            remaining_visits = [insertion[2] for insertion in insertions_by_route[index]]
            insertions_by_route[index] = list_insertions(solution, index, remaining_visits, random)
            if insertions_by_route[index]:
                best_by_route[index] = max(insertions_by_route[index], key=get_rank)
            else:
                del best_by_route[index]
