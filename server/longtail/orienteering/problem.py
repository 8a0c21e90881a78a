"""The solver's input. All times share one unit, and location 0 is the depot."""

from collections.abc import Sequence
from dataclasses import dataclass

DEPOT = 0

Matrix = Sequence[Sequence[float]]


@dataclass(frozen=True, slots=True)
class Quota:
    """Limits and rewards the visits that count towards it, on whichever routes they are.

    The nth such visit adds `marginal_scores[n - 1]`, and no more than that many are allowed.
    A solution loses `absence_penalty` for each visit that it lacks of `required_count`.
    """

    marginal_scores: tuple[float, ...] = (0,)
    absence_penalty: float = 0
    required_count: int = 1


@dataclass(frozen=True, slots=True, eq=False)
class Visit:
    """One way to visit a location. Alternatives exclude each other by sharing a quota."""

    location: int
    earliest_start: float
    latest_start: float
    duration: float
    score: float
    quota_indexes: tuple[int, ...]


@dataclass(frozen=True)
class Problem:
    """Each route leaves the depot at time 0 and is back by `end_time`."""

    visits_by_route: Sequence[Sequence[Visit]]
    quotas: Sequence[Quota]
    end_time: float
    # Both matrices are symmetric. Costs are subtracted from the score.
    travel_times: Matrix
    travel_costs: Matrix
