from datetime import date, datetime, time
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from longtail.database import Model
from longtail.member_records import MemberRecord
from longtail.planner.enums import Budget, Diet, Pace, Slot

MAX_DAY_COUNT = 14


class ItineraryStatus(StrEnum):
    DRAFT = "draft"
    GENERATING = "generating"
    READY = "ready"
    FAILED = "failed"


class GenerationFailure(StrEnum):
    TOO_FEW_STOPS = "too_few_stops"
    INTERRUPTED = "interrupted"


class ItineraryStop(Model):
    __tablename__ = "itinerary_stops"

    itinerary_id: Mapped[UUID] = mapped_column(
        ForeignKey("itineraries.id", ondelete="CASCADE"), primary_key=True
    )
    day_index: Mapped[int] = mapped_column(primary_key=True)
    order: Mapped[int] = mapped_column(primary_key=True)
    id: Mapped[UUID]
    place_id: Mapped[str] = mapped_column(ForeignKey("places.id"))
    start_time: Mapped[time | None]
    is_time_fixed: Mapped[bool] = mapped_column(default=False)
    duration_minutes: Mapped[int]
    slot: Mapped[Slot | None]
    note: Mapped[str | None]
    # The JSON form of `schemas.PlannedLeg`.
    leg: Mapped[dict[str, Any] | None]


class Itinerary(MemberRecord):
    __tablename__ = "itineraries"
    __table_args__ = (
        CheckConstraint(f"end_date - start_date BETWEEN 0 AND {MAX_DAY_COUNT - 1}", name="dates"),
    )

    region_id: Mapped[str] = mapped_column(ForeignKey("regions.id"))
    title: Mapped[str | None]
    start_date: Mapped[date]
    end_date: Mapped[date]
    budget: Mapped[Budget]
    interests: Mapped[list[str]]
    pace: Mapped[Pace]
    stay_area_id: Mapped[str | None] = mapped_column(ForeignKey("areas.id"))
    diet: Mapped[Diet | None]
    has_children: Mapped[bool]
    required_place_ids: Mapped[list[str]]
    offline: Mapped[bool]

    status: Mapped[ItineraryStatus] = mapped_column(index=True)
    failure_code: Mapped[GenerationFailure | None]
    # `{place id: OmissionCause}` for the required places that the plan lacks.
    omission_causes: Mapped[dict[str, str]]
    generation_id: Mapped[UUID]
    generation_deadline: Mapped[datetime | None]
    lease_expires_at: Mapped[datetime | None]

    stops: Mapped[list[ItineraryStop]] = relationship(
        cascade="all, delete-orphan",
        passive_deletes=True,
        lazy="selectin",
        order_by=(ItineraryStop.day_index, ItineraryStop.order),
    )

    @property
    def day_count(self) -> int:
        return (self.end_date - self.start_date).days + 1
