from pydantic import Field

from longtail.regions.models import Scene
from longtail.schemas import ApiSchema
from longtail.trails.models import Difficulty, TrailActivity


class Trail(ApiSchema):
    """The app derives distance and elevation gain from `geometry`, as it does for a ride."""

    id: str
    area_id: str
    pack_id: str
    name: str
    aliases: list[str] = Field(default=[], description="The name in other languages, for search.")
    activity: TrailActivity
    difficulty: Difficulty
    scene: Scene
    description: str
    access: str
    hazards: str
    is_planned_from_map: bool = Field(description="The surface is unknown, difficulty estimated.")
    geometry: list[tuple[float, float, int]] = Field(description="Latitude, longitude and metres.")
