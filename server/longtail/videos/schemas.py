from pydantic import Field

from longtail.places.schemas import Source
from longtail.regions.models import Scene
from longtail.schemas import ApiSchema
from longtail.videos.models import VideoTopic


class Video(ApiSchema):
    id: str
    title: str
    topic: VideoTopic
    scene: Scene
    creator: str
    url: str
    player_url: str


class Cam(ApiSchema):
    id: str
    name: str
    area_id: str
    scene: Scene
    provider: str
    page_url: str
    source: Source
    stream_url: str | None = Field(default=None, description="Omitted if embedding is forbidden.")
