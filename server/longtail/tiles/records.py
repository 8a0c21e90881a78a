"""The format of `content/<region>/map/*.yaml`."""

from typing import Annotated, Literal

from pydantic import Field

from longtail.content_files import Choice, ContentRecord, Latitude, Longitude
from longtail.tiles.features import MAX_ZOOM, MIN_ZOOM, Side

Waypoints = Annotated[list[tuple[Longitude, Latitude]], Field(min_length=2)]


class LabelRecord(ContentRecord):
    kind: Choice[Literal["city", "sea", "area", "island", "nature"]]
    name: str
    name_th: str | None = None
    lat: Latitude
    lng: Longitude
    min_zoom: int = Field(ge=MIN_ZOOM, le=MAX_ZOOM)
    max_zoom: int = Field(default=MAX_ZOOM, ge=MIN_ZOOM, le=MAX_ZOOM)
    side: Choice[Side] | None = None


class RoadRecord(ContentRecord):
    waypoints: Waypoints


class RidgeRecord(ContentRecord):
    waypoints: Waypoints
    height_m: int = Field(gt=0)
    half_width_m: int = Field(gt=0)


class LandRecord(ContentRecord):
    waypoints: Waypoints = Field(min_length=3)
