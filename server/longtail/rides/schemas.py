from datetime import UTC, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, Field

from longtail.gpx.schemas import MAX_POINT_COUNT, TrackPoint
from longtail.schemas import ApiSchema, SingleLineText, Slug
from longtail.trails.models import TrailActivity

MAX_NAME_LENGTH = 80

Measurement = Annotated[int, Field(ge=0, le=10**9)]


class RideFields(ApiSchema):
    name: SingleLineText = Field(max_length=MAX_NAME_LENGTH)
    activity: TrailActivity
    trail_id: Slug | None
    started_at: AwareDatetime = Field(
        ge=datetime(1970, 1, 1, tzinfo=UTC), lt=datetime(3000, 1, 1, tzinfo=UTC)
    )
    duration_s: Measurement = Field(description="Pauses are excluded.")
    distance_m: Measurement
    elevation_gain_m: Measurement


class RideInput(RideFields):
    points: (
        Annotated[list[TrackPoint], Field(min_length=2, max_length=MAX_POINT_COUNT, fail_fast=True)]
        | None
    ) = Field(default=None, description="Required for a new ride; omit it to keep the stored ones.")


class Ride(RideFields):
    id: UUID


class RideList(ApiSchema):
    items: list[Ride]


class RideTrack(ApiSchema):
    points: list[TrackPoint]
