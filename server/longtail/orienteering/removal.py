"""The ruin step: which visits to take out of a solution."""

from random import Random

from longtail.orienteering.solution import Assignment, Solution

MAX_REMOVAL_COUNT = 12


def select_random_visits(solution: Solution, count: int, random: Random) -> list[Assignment]:
    assignments = solution.list_assignments()
    return random.sample(assignments, min(count, len(assignments)))


def select_neighbouring_visits(solution: Solution, count: int, random: Random) -> list[Assignment]:
    assignments = solution.list_assignments()
    times = solution.problem.travel_times[random.choice(assignments)[1].location]
    return sorted(assignments, key=lambda assignment: times[assignment[1].location])[:count]


def select_consecutive_visits(solution: Solution, count: int, random: Random) -> list[Assignment]:
    """Select a run of visits from each of one or two routes."""
    route_indexes = [index for index, route in enumerate(solution.routes) if route.visits]
    route_count = random.randint(1, min(2, len(route_indexes)))
    assignments = []
    for route_index in random.sample(route_indexes, route_count):
        visits = solution.routes[route_index].visits
        length = min(max(count // route_count, 1), len(visits))
        start = random.randint(0, len(visits) - length)
        assignments += [(route_index, visit) for visit in visits[start : start + length]]
    return assignments


SELECTORS = [
    select_random_visits,
    select_neighbouring_visits,
    select_consecutive_visits,
    select_consecutive_visits,
]


def select_removals(solution: Solution, random: Random) -> list[Assignment]:
    """`solution` must have at least one visit."""
    return random.choice(SELECTORS)(solution, random.randint(1, MAX_REMOVAL_COUNT), random)
