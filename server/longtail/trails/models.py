from enum import StrEnum

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from longtail.listings.models import Listing
from longtail.regions.models import Scene


class TrailActivity(StrEnum):
    HIKE = "hike"
    RUN = "run"
    MOUNTAIN_BIKE = "mtb"
    ENDURO = "enduro"
    OFF_ROAD = "offroad"


class Difficulty(StrEnum):
    EASY = "easy"
    MODERATE = "moderate"
    HARD = "hard"
    EXPERT = "expert"


class Trail(Listing):
    __tablename__ = "trails"

    area_id: Mapped[str] = mapped_column(ForeignKey("areas.id"))
    pack_id: Mapped[str] = mapped_column(ForeignKey("map_packs.id"))
    activity: Mapped[TrailActivity]
    difficulty: Mapped[Difficulty]
    scene: Mapped[Scene]
    description: Mapped[dict[str, str]]
    access: Mapped[dict[str, str]]
    hazards: Mapped[dict[str, str]]
    is_planned_from_map: Mapped[bool]
    # Rows of latitude, longitude and height in metres.
    geometry: Mapped[list[list[float]]] = mapped_column(JSONB)
