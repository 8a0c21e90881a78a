"""Ruin and recreate under simulated annealing."""

from collections import defaultdict
from collections.abc import Iterable, Iterator
from math import log
from random import Random
from statistics import fmean

from longtail.orienteering.insertion import fill_routes
from longtail.orienteering.problem import Problem, Visit
from longtail.orienteering.removal import select_removals
from longtail.orienteering.solution import Assignment, Solution

# Multiples of the mean score of a visit.
START_TEMPERATURE = 0.6
END_TEMPERATURE = 0.06
PENALTY_FIRST_PROBABILITY = 0.5
MAX_SAMPLE_SIZE = 100
MIN_IMPROVEMENT = 1e-6


class Neighbourhood:
    def __init__(self, problem: Problem) -> None:
        self._problem = problem
        self._nearest_visits: dict[tuple[int, int], list[Visit]] = {}
        self._assignments_by_location: dict[int, list[Assignment]] = defaultdict(list)
        for route_index, visits in enumerate(problem.visits_by_route):
            for visit in visits:
                self._assignments_by_location[visit.location].append((route_index, visit))

    def select_visits(
        self, route_index: int, kept_visits: list[Visit], random: Random | None
    ) -> list[Visit]:
        """Return the route's visits; of many, the best ones near one of `kept_visits`."""
        visits = self._problem.visits_by_route[route_index]
        if random is None or len(visits) <= MAX_SAMPLE_SIZE:
            return list(visits)
        key = route_index, random.choice(kept_visits or visits).location
        if key not in self._nearest_visits:
            costs = self._problem.travel_costs[key[1]]
            ranked_visits = sorted(visits, key=lambda visit: costs[visit.location] - visit.score)
            self._nearest_visits[key] = ranked_visits[:MAX_SAMPLE_SIZE]
        return self._nearest_visits[key]

    def rebuild_solution(
        self, solution: Solution, removals: list[Assignment], random: Random | None
    ) -> Solution:
        """Return a copy without `removals`, filled again. Without `random`, filling is greedy."""
        neighbour = solution.clone()
        neighbour.remove_visits(removals)
        # Where travel times break the triangle inequality, a removal can delay a later visit.
        if not all(route.is_feasible for route in neighbour.routes):
            return solution

        # A route that kept all its visits had no room for any but the freed locations.
        visits_by_route: list[list[Visit]] = [[] for _ in neighbour.routes]
        for location in dict.fromkeys(visit.location for _, visit in removals):
            for route_index, visit in self._assignments_by_location[location]:
                visits_by_route[route_index].append(visit)
        for route_index in sorted({route_index for route_index, _ in removals}):
            visits = self.select_visits(route_index, neighbour.routes[route_index].visits, random)
            visits_by_route[route_index] = list(
                dict.fromkeys(visits + visits_by_route[route_index])
            )

        is_penalty_first = random is None or random.random() < PENALTY_FIRST_PROBABILITY
        fill_routes(neighbour, visits_by_route, random, is_penalty_first=is_penalty_first)
        return neighbour

    def apply_local_search(self, solution: Solution) -> Solution:
        """Replace single visits until no greedy replacement raises the score."""
        is_improved = True
        while is_improved:
            is_improved = False
            for route_index, visit in solution.list_assignments():
                if visit in solution.routes[route_index].visits:
                    neighbour = self.rebuild_solution(solution, [(route_index, visit)], None)
                    if neighbour.score > solution.score + MIN_IMPROVEMENT:
                        solution, is_improved = neighbour, True
        return solution


def count_iterations(iteration_count: int) -> Iterator[float]:
    return (index / iteration_count for index in range(iteration_count))


def solve_problem(problem: Problem, seed: int, progress_steps: Iterable[float]) -> Solution:
    """Run one iteration for each of `progress_steps`, which rise from 0 to 1.

    The same problem, seed and steps give the same solution.
    """
    random = Random(seed)  # noqa: S311
    current = Solution(problem)
    fill_routes(current, problem.visits_by_route, random, is_penalty_first=True)
    if not current.list_assignments():
        return current

    neighbourhood = Neighbourhood(problem)
    mean_score = fmean(abs(visit.score) for visits in problem.visits_by_route for visit in visits)
    best = current
    for progress in progress_steps:
        temperature = START_TEMPERATURE * (END_TEMPERATURE / START_TEMPERATURE) ** progress
        tolerance = -mean_score * temperature * log(1 - random.random())
        candidate = neighbourhood.rebuild_solution(
            current, select_removals(current, random), random
        )
        if candidate.score >= current.score - tolerance and candidate.list_assignments():
            current = candidate
            if current.score > best.score:
                best = current
    return neighbourhood.apply_local_search(best)
