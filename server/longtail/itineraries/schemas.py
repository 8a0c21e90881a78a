from datetime import date
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from longtail.itineraries.models import MAX_DAY_COUNT, GenerationFailure, ItineraryStatus
from longtail.planner.enums import Budget, Diet, Interest, OmissionCause, Pace, Slot
from longtail.schemas import ApiSchema, SingleLineText, Slug

MAX_STOP_COUNT_PER_DAY = 12
MAX_REQUIRED_PLACE_COUNT = 10
MAX_TITLE_LENGTH = 60
MAX_NOTE_LENGTH = 140

TripDate = Annotated[date, Field(ge=date(2020, 1, 1), le=date(2099, 12, 31))]
ClockTime = Annotated[str, StringConstraints(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]


class PlannedLeg(ApiSchema):
    """The drive that the planner allowed for. It applies while the stop follows `originId`."""

    origin_id: Slug = Field(description="A place, or the area of the stay.")
    duration_s: int = Field(ge=0, le=86_400)


class ItineraryStop(ApiSchema):
    id: UUID
    place_id: Slug
    duration_minutes: int = Field(ge=5, le=720)
    start_time: ClockTime | None = Field(
        default=None, description="Local time before which the stop does not start."
    )
    is_time_fixed: bool = Field(default=False, description="The member chose `startTime`.")
    slot: Slot | None = None
    note: Annotated[SingleLineText, Field(max_length=MAX_NOTE_LENGTH)] | None = None
    leg: PlannedLeg | None = None


class ItineraryDay(ApiSchema):
    stops: list[ItineraryStop] = Field(max_length=MAX_STOP_COUNT_PER_DAY)


class ItineraryFields(ApiSchema):
    region_id: Slug
    title: Annotated[SingleLineText, Field(max_length=MAX_TITLE_LENGTH)] | None = None
    start_date: TripDate
    end_date: TripDate
    budget: Budget
    interests: list[Interest] = Field(min_length=1, max_length=len(Interest))
    pace: Pace
    stay_area_id: Slug | None = None
    diet: Diet | None = None
    has_children: bool = False
    required_place_ids: list[Slug] = Field(default=[], max_length=MAX_REQUIRED_PLACE_COUNT)
    omission_causes: dict[Slug, OmissionCause] = Field(
        default={},
        max_length=MAX_REQUIRED_PLACE_COUNT,
        fail_fast=True,
        description="Why each required place that the plan lacks did not fit.",
    )
    offline: bool = False
    generation_id: UUID = Field(description="Identifies one request for a plan, and seeds it.")
    days: list[ItineraryDay] = Field(
        default=[], max_length=MAX_DAY_COUNT, description="One per date when ready; else empty."
    )


class ItineraryInput(ItineraryFields):
    status: Literal[ItineraryStatus.DRAFT, ItineraryStatus.GENERATING, ItineraryStatus.READY] = (
        Field(description="`generating` with a new `generationId` requests a plan.")
    )


class Itinerary(ItineraryFields):
    id: UUID
    status: ItineraryStatus
    failure_code: GenerationFailure | None = None


class ItineraryList(ApiSchema):
    items: list[Itinerary]
