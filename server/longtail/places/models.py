from datetime import datetime
from typing import Any

from sqlalchemy import ARRAY, CheckConstraint, ForeignKey, Index, SmallInteger, text
from sqlalchemy.orm import Mapped, mapped_column

from longtail.database import Model, get_utc_now
from longtail.places.enums import Category, DressCode, MonsoonExposure
from longtail.regions.models import Scene


class Place(Model):
    """Rows are never deleted, because members' records refer to them; they are withdrawn."""

    __tablename__ = "places"
    __table_args__ = (
        CheckConstraint("price_level BETWEEN 1 AND 4", name="price_level_range"),
        CheckConstraint("priority BETWEEN 0 AND 5", name="priority_range"),
        CheckConstraint("lat BETWEEN -90 AND 90 AND lng BETWEEN -180 AND 180", name="position"),
        # The planner's candidates, which are a small part of the directory.
        Index(
            "ix_places_plannable",
            "region_id",
            postgresql_where=text(
                "is_curated OR (category = 'restaurant' AND opening_hours IS NOT NULL)"
            ),
        ),
    )

    id: Mapped[str] = mapped_column(primary_key=True)
    region_id: Mapped[str] = mapped_column(ForeignKey("regions.id"), index=True)
    area_id: Mapped[str] = mapped_column(ForeignKey("areas.id"), index=True)
    is_curated: Mapped[bool]
    is_withdrawn: Mapped[bool] = mapped_column(default=False)
    # The editors' ranking: 5 is a first-time highlight; 0 is unranked.
    priority: Mapped[int] = mapped_column(default=0)

    name: Mapped[str]
    name_th: Mapped[str | None]
    aliases: Mapped[list[str]] = mapped_column(default=list)
    category: Mapped[Category]
    cuisines: Mapped[list[str]] = mapped_column(default=list)
    scene: Mapped[Scene | None]
    description: Mapped[dict[str, str] | None]
    tip: Mapped[dict[str, str] | None]
    lat: Mapped[float]
    lng: Mapped[float]
    phone: Mapped[str | None]
    website: Mapped[str | None]
    # OpenStreetMap element, such as `node/265689795`.
    osm_id: Mapped[str | None]

    # An expression that `longtail.hours.normalize_hours` accepts.
    opening_hours: Mapped[str | None]
    price_level: Mapped[int | None]
    foreigner_fee_thb: Mapped[int | None]
    thai_fee_thb: Mapped[int | None]
    minimum_age: Mapped[int | None]
    # Months (1 to 12) in which the place can be visited; empty for all year.
    season_months: Mapped[list[int]] = mapped_column(ARRAY(SmallInteger), default=list)
    # `{fact name: {url, date}}` for the facts above.
    sources: Mapped[dict[str, Any]] = mapped_column(default=dict)

    visit_minutes: Mapped[int | None]
    best_times: Mapped[list[str]] = mapped_column(default=list)
    dress_code: Mapped[DressCode | None]
    is_boat_only: Mapped[bool] = mapped_column(default=False)
    monsoon_exposure: Mapped[MonsoonExposure | None]
    updated_at: Mapped[datetime] = mapped_column(default=get_utc_now, onupdate=get_utc_now)
