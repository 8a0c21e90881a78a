from enum import StrEnum

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from longtail.listings.models import Listing
from longtail.regions.models import Scene


class VideoTopic(StrEnum):
    FOOD = "food"
    BEACHES = "beaches"
    AREAS = "areas"
    ACTIVITIES = "activities"
    TRANSPORT = "transport"


class Video(Listing):
    __tablename__ = "videos"

    topic: Mapped[VideoTopic]
    scene: Mapped[Scene]
    creator: Mapped[str]
    url: Mapped[str]


class Cam(Listing):
    __tablename__ = "cams"

    area_id: Mapped[str] = mapped_column(ForeignKey("areas.id"))
    scene: Mapped[Scene]
    provider: Mapped[str]
    page_url: Mapped[str]
    # Null when the owner forbids embedding.
    stream_url: Mapped[str | None]
    source: Mapped[dict[str, str]]
