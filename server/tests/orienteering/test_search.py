from random import Random

from longtail.orienteering.problem import Problem, Quota, Visit
from longtail.orienteering.search import count_iterations, solve_problem


def build_visit(location, score=10, window=(0, 100), quota_indexes=()):
    return Visit(location, *window, 10, score, (location, *quota_indexes))


def build_problem(visits, extra_quotas=(), route_count=1, end_time=100, travel_cost=0):
    """Every trip takes 5. Quota `i` is location `i`'s own, and `extra_quotas` follow those."""
    size = len(visits) + 1

    def build_matrix(value):
        return [[value * (row != column) for column in range(size)] for row in range(size)]

    quotas = [Quota()] * size + list(extra_quotas)
    return Problem(
        [visits] * route_count, quotas, end_time, build_matrix(5), build_matrix(travel_cost)
    )


def solve_locations(problem, seed=1):
    solution = solve_problem(problem, seed, count_iterations(50))
    return [[visit.location for visit in route.visits] for route in solution.routes]


def test_visits_follow_their_time_windows():
    visits = [build_visit(1, window=(50, 60)), build_visit(2, window=(0, 10))]

    assert solve_locations(build_problem(visits)) == [[2, 1]]


def test_highest_score_wins_when_only_one_visit_fits():
    visits = [build_visit(1, score=10), build_visit(2, score=30)]

    assert solve_locations(build_problem(visits, end_time=20)) == [[2]]


def test_location_is_visited_by_one_route_only():
    routes = solve_locations(build_problem([build_visit(1)], route_count=2))

    assert sorted(routes) == [[], [1]]


def test_shared_quota_limits_its_visits():
    visits = [build_visit(1, quota_indexes=[3]), build_visit(2, score=20, quota_indexes=[3])]

    assert solve_locations(build_problem(visits, [Quota()])) == [[2]]


def test_absence_penalty_outweighs_a_higher_score():
    visits = [build_visit(1, score=1, quota_indexes=[3]), build_visit(2, score=30)]
    problem = build_problem(visits, [Quota(absence_penalty=100)], end_time=20)

    assert solve_locations(problem) == [[1]]


def test_visit_that_costs_more_than_it_scores_is_skipped():
    assert solve_locations(build_problem([build_visit(1)], travel_cost=6)) == [[]]


def test_same_seed_gives_the_same_routes():
    random = Random(1)
    visits = [build_visit(location, score=random.randint(1, 9)) for location in range(1, 30)]
    problem = build_problem(visits, route_count=2)

    assert solve_locations(problem, seed=7) == solve_locations(problem, seed=7)
