"""An immutable sequence of visits, with the slack that makes an insertion check O(1)."""

from bisect import bisect_left
from math import inf

from longtail.orienteering.problem import DEPOT, Problem, Visit


class Route:
    """Gap `i` lies before `visits[i]`, between `locations[i]` and `locations[i + 1]`."""

    def __init__(self, problem: Problem, visits: list[Visit]) -> None:
        self.problem = problem
        self.visits = visits
        self.locations = [DEPOT, *[visit.location for visit in visits], DEPOT]
        self.score = 0.0
        # The earliest time at which each gap starts, and the latest at which it may end.
        self.gap_starts = [0.0]
        self.gap_ends = [problem.end_time]
        self.is_feasible = True
        self._schedule_forwards()
        self._schedule_backwards()

    def _schedule_forwards(self) -> None:
        times, costs = self.problem.travel_times, self.problem.travel_costs
        time, location = 0.0, DEPOT
        for visit in self.visits:
            time = max(time + times[location][visit.location], visit.earliest_start)
            if time > visit.latest_start:
                self.is_feasible = False
            time += visit.duration
            self.gap_starts.append(time)
            self.score += visit.score - costs[location][visit.location]
            location = visit.location
        self.score -= costs[location][DEPOT]
        if time + times[location][DEPOT] > self.problem.end_time:
            self.is_feasible = False

    def _schedule_backwards(self) -> None:
        times = self.problem.travel_times
        time, location = self.problem.end_time, DEPOT
        for visit in reversed(self.visits):
            time = min(time - times[visit.location][location] - visit.duration, visit.latest_start)
            self.gap_ends.append(time)
            location = visit.location
        self.gap_ends.reverse()

    def list_start_times(self) -> list[float]:
        end_times = self.gap_starts[1:]
        return [end - visit.duration for visit, end in zip(self.visits, end_times, strict=True)]

    def find_best_gap(self, visit: Visit) -> tuple[int, float] | None:
        """Return the feasible gap that adds the least travel time, and that time."""
        gap_starts, gap_ends, locations = self.gap_starts, self.gap_ends, self.locations
        times = self.problem.travel_times
        visit_times = times[visit.location]
        earliest_start, latest_start = visit.earliest_start, visit.latest_start
        duration = visit.duration
        best_gap, best_detour = -1, inf
        for gap in range(bisect_left(gap_ends, earliest_start + duration), len(gap_ends)):
            start = gap_starts[gap]
            if start > latest_start:
                break
            origin, destination = locations[gap], locations[gap + 1]
            inbound_time, outbound_time = visit_times[origin], visit_times[destination]
            start += inbound_time
            # This is the solver's innermost loop, where max() costs a fifth of the run time.
            if start < earliest_start:
                start = earliest_start
            if start <= latest_start and start + duration + outbound_time <= gap_ends[gap]:
                detour = inbound_time + outbound_time - times[origin][destination]
                if detour < best_detour:
                    best_gap, best_detour = gap, detour
        return None if best_gap < 0 else (best_gap, best_detour)

    def measure_added_cost(self, visit: Visit, gap: int) -> float:
        costs = self.problem.travel_costs
        origin, destination = self.locations[gap], self.locations[gap + 1]
        visit_costs = costs[visit.location]
        return visit_costs[origin] + visit_costs[destination] - costs[origin][destination]
