"""Travel times between everything that a plan can visit or start from."""

from collections.abc import Sequence
from functools import lru_cache
from io import BytesIO
from pathlib import Path

import numpy as np
from numpy.typing import NDArray

from longtail.config import get_settings
from longtail.media_files import compute_digest, delete_unused_files, write_atomically
from longtail.places.models import Place
from longtail.regions.models import Area, Region
from longtail.routing.schemas import Position
from longtail.routing.service import compute_travel_times, find_driving_graph_path

# The app's Services/Plan/timeline.js applies the same three values to edited days.
TIME_STEP_MINUTES = 5
PARKING_MINUTES = 3
# Departure piers vary by operator and season, so a boat-only place gets at least this long.
PIER_TRANSFER_MINUTES = 60

CACHED_MATRIX_COUNT = 4


def round_up_to_step(minutes: int) -> int:
    return -(-minutes // TIME_STEP_MINUTES) * TIME_STEP_MINUTES


def round_down_to_step(minutes: int) -> int:
    return minutes - minutes % TIME_STEP_MINUTES


@lru_cache(maxsize=CACHED_MATRIX_COUNT)
def read_matrix(path: Path) -> NDArray[np.int64]:
    return np.asarray(np.load(path))


def load_drive_durations(region: Region, positions: list[Position]) -> NDArray[np.int64]:
    """Return the matrix of seconds. Routing takes seconds, so workers share it as a file."""
    digest = compute_digest(str(find_driving_graph_path(region)), repr(positions))
    path = get_settings().media_directory / "travel-times" / region.id / f"{digest}.npy"
    if not path.is_file():
        buffer = BytesIO()
        np.save(buffer, compute_travel_times(region, positions))
        write_atomically(path, buffer.getvalue())
        delete_unused_files(path.parent, [path])
    return read_matrix(path)


class TravelTable:
    def __init__(self, region: Region, places: Sequence[Place], areas: Sequence[Area]) -> None:
        points: list[Place | Area] = [*places, *areas]
        self._indexes = {point: index for index, point in enumerate(points)}
        self._is_boat_only = np.array(
            [place.is_boat_only for place in places] + [False] * len(areas)
        )
        self._durations_s = load_drive_durations(region, [Position(p.lat, p.lng) for p in points])

    def get_drive_duration_s(self, origin: Place | Area, destination: Place) -> int | None:
        """Return None when either end is reached only by boat."""
        indexes = self._indexes[origin], self._indexes[destination]
        return None if self._is_boat_only[list(indexes)].any() else int(self._durations_s[indexes])

    def find_shore_index(self, index: int) -> int:
        """Return the nearest point with a road, which stands in for a boat-only place's pier."""
        return int(np.where(self._is_boat_only, np.inf, self._durations_s[index]).argmin())

    def compute_drive_minutes(
        self, stay: Area | None, places: Sequence[Place]
    ) -> NDArray[np.int64]:
        """Return the minutes to allow between `stay` (row 0, all zero if None) and `places`."""
        indexes = [self._indexes[stay] if stay else 0, *(self._indexes[place] for place in places)]
        indexes = [self.find_shore_index(i) if self._is_boat_only[i] else i for i in indexes]
        door_to_door = self._durations_s[np.ix_(indexes, indexes)] / 60 + PARKING_MINUTES
        minutes = np.ceil(door_to_door / TIME_STEP_MINUTES).astype(np.int64) * TIME_STEP_MINUTES
        if stay is None:
            minutes[0, :] = minutes[:, 0] = 0
        np.fill_diagonal(minutes, 0)
        return minutes


def add_pier_transfers(
    drive_minutes: NDArray[np.int64], places: Sequence[Place]
) -> NDArray[np.int64]:
    is_boat_only = np.array([False] + [place.is_boat_only for place in places])
    has_transfer = np.logical_or.outer(is_boat_only, is_boat_only)
    return np.asarray(np.maximum(drive_minutes, has_transfer * PIER_TRANSFER_MINUTES))
