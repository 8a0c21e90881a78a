from pydantic import Field

from longtail.regions.models import RegionStatus, Scene
from longtail.schemas import ApiSchema


class Region(ApiSchema):
    id: str
    status: RegionStatus
    name: str
    name_th: str
    tagline: str
    scene: Scene
    time_zone: str
    lat: float
    lng: float
    bbox: list[float] | None = Field(
        default=None, description="West, south, east, north: the extent in which tiles are served."
    )


class Area(ApiSchema):
    id: str
    name: str
    name_th: str
    aliases: list[str]
    tagline: str
    scene: Scene
    lat: float
    lng: float
