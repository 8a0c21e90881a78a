from enum import StrEnum
from typing import Any

from sqlalchemy import ARRAY, Double, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from longtail.database import Model


class RegionStatus(StrEnum):
    LIVE = "live"
    COMING_SOON = "coming_soon"


class Scene(StrEnum):
    """An illustration that ships with the app."""

    BAR = "bar"
    BEACH = "beach"
    CAFE = "cafe"
    HOTEL = "hotel"
    ISLAND = "island"
    JUNGLE_TRAIL = "jungle_trail"
    NIGHT_MARKET = "night_market"
    OLD_TOWN = "old_town"
    POOL = "pool"
    SEAFOOD = "seafood"
    SPA = "spa"
    TEMPLE = "temple"
    THAI_FOOD = "thai_food"
    VIEWPOINT = "viewpoint"
    WATERFALL = "waterfall"


class Region(Model):
    __tablename__ = "regions"

    id: Mapped[str] = mapped_column(primary_key=True)
    sort_index: Mapped[int]
    status: Mapped[RegionStatus]
    name: Mapped[str]
    name_th: Mapped[str]
    tagline: Mapped[dict[str, str]]
    scene: Mapped[Scene]
    time_zone: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    # West, south, east, north of the map. A region without it has no tiles and no packs.
    bbox: Mapped[tuple[float, float, float, float] | None] = mapped_column(
        ARRAY(Double, as_tuple=True)
    )


class Area(Model):
    __tablename__ = "areas"

    id: Mapped[str] = mapped_column(primary_key=True)
    region_id: Mapped[str] = mapped_column(ForeignKey("regions.id"), index=True)
    sort_index: Mapped[int]
    name: Mapped[str]
    name_th: Mapped[str]
    aliases: Mapped[list[str]]
    tagline: Mapped[dict[str, str]]
    scene: Mapped[Scene]
    lat: Mapped[float]
    lng: Mapped[float]
    # A GeoJSON Polygon or MultiPolygon.
    boundary: Mapped[dict[str, Any]]
    is_withdrawn: Mapped[bool] = mapped_column(default=False)
