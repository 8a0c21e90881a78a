from typing import Annotated

from apiflask.fields import UploadFile
from pydantic import Field

from longtail.content_files import Latitude, Longitude
from longtail.schemas import ApiSchema

MAX_POINT_COUNT = 200_000
MAX_ELEVATION_M = 20_000

ElevationM = Annotated[float, Field(ge=-MAX_ELEVATION_M, le=MAX_ELEVATION_M)]
# The upper bound is in the year 5138, which JavaScript's Date can still format.
TimeMs = Annotated[int, Field(ge=-(10**14), le=10**14)]
SegmentIndex = Annotated[int, Field(ge=0, le=MAX_POINT_COUNT * 2)]
TrackPoint = Annotated[
    tuple[Latitude, Longitude, ElevationM | None, TimeMs | None, SegmentIndex],
    Field(description="Latitude, longitude, metres, Unix milliseconds and segment index."),
]


class GpxUpload(ApiSchema):
    file: UploadFile


class GpxRoute(ApiSchema):
    name: str | None
    points: list[TrackPoint] = Field(fail_fast=True)
