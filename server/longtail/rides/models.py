from datetime import datetime
from typing import Any

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from longtail.member_records import MemberRecord
from longtail.trails.models import TrailActivity

MIN_DISTANCE_M = 100


class Ride(MemberRecord):
    __tablename__ = "rides"
    __table_args__ = (CheckConstraint(f"distance_m >= {MIN_DISTANCE_M}", name="min_distance"),)

    trail_id: Mapped[str | None] = mapped_column(ForeignKey("trails.id"))
    name: Mapped[str]
    activity: Mapped[TrailActivity]
    started_at: Mapped[datetime]
    duration_s: Mapped[int]
    distance_m: Mapped[int]
    elevation_gain_m: Mapped[int]
    # Deferred, so that listing rides does not load their tracks.
    points: Mapped[list[Any]] = mapped_column(JSONB, deferred=True)
