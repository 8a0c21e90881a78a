"""A set of routes, and the state of the quotas that their visits count towards."""

from copy import copy
from math import inf

from longtail.orienteering.problem import Problem, Visit
from longtail.orienteering.route import Route

# A route index and one of that route's visits.
Assignment = tuple[int, Visit]


class Solution:
    def __init__(self, problem: Problem) -> None:
        self.problem = problem
        self.routes = [Route(problem, []) for _ in problem.visits_by_route]
        self.quota_counts = [0] * len(problem.quotas)
        # What the next visit of each quota would add: its marginal score, and the penalty it lifts.
        self.next_scores = [0.0] * len(problem.quotas)
        self.open_penalties = [0.0] * len(problem.quotas)
        for index in range(len(problem.quotas)):
            self._set_quota_count(index, 0)
        self._quota_score = -sum(
            quota.absence_penalty * quota.required_count for quota in problem.quotas
        )

    @property
    def score(self) -> float:
        return self._quota_score + sum(route.score for route in self.routes)

    def clone(self) -> "Solution":
        solution = copy(self)
        solution.routes = self.routes.copy()
        solution.quota_counts = self.quota_counts.copy()
        solution.next_scores = self.next_scores.copy()
        solution.open_penalties = self.open_penalties.copy()
        return solution

    def list_assignments(self) -> list[Assignment]:
        return [(index, visit) for index, route in enumerate(self.routes) for visit in route.visits]

    def insert_visit(self, route_index: int, visit: Visit, gap: int) -> None:
        visits = self.routes[route_index].visits
        self.routes[route_index] = Route(self.problem, [*visits[:gap], visit, *visits[gap:]])
        for index in visit.quota_indexes:
            self._quota_score += self.next_scores[index] + self.open_penalties[index]
            self._set_quota_count(index, self.quota_counts[index] + 1)

    def remove_visits(self, assignments: list[Assignment]) -> None:
        for route_index in {route_index for route_index, _ in assignments}:
            removed = {visit for index, visit in assignments if index == route_index}
            visits = [visit for visit in self.routes[route_index].visits if visit not in removed]
            self.routes[route_index] = Route(self.problem, visits)
        for _, visit in assignments:
            for index in visit.quota_indexes:
                self._set_quota_count(index, self.quota_counts[index] - 1)
                self._quota_score -= self.next_scores[index] + self.open_penalties[index]

    def _set_quota_count(self, index: int, count: int) -> None:
        quota = self.problem.quotas[index]
        is_full = count == len(quota.marginal_scores)
        self.quota_counts[index] = count
        self.next_scores[index] = -inf if is_full else quota.marginal_scores[count]
        self.open_penalties[index] = quota.absence_penalty if count < quota.required_count else 0
