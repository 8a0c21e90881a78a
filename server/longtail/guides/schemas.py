from pydantic import Field

from longtail.guides.models import GuideTopic
from longtail.localization import Language
from longtail.places.schemas import Source
from longtail.regions.models import Scene
from longtail.schemas import ApiSchema


class GuideSource(Source):
    title: str


class Guide(ApiSchema):
    id: str
    title: str
    topic: GuideTopic
    scene: Scene
    summary: str
    body: str = Field(description="Markdown. A link to `place:<id>` opens that place.")
    language: Language = Field(description="The language of `body`.")
    sources: list[GuideSource]
