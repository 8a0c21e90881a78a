from datetime import datetime
from enum import StrEnum
from typing import Any

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from longtail.database import Model


class FeedKind(StrEnum):
    FORECAST = "forecast"
    MARINE = "marine"
    AIR_QUALITY = "air_quality"
    RADAR = "radar"
    RATES = "rates"


class Feed(Model):
    __tablename__ = "feeds"
    __table_args__ = (
        UniqueConstraint(
            "region_id", "area_id", "kind", "source_number", postgresql_nulls_not_distinct=True
        ),
    )

    id: Mapped[int] = mapped_column(primary_key=True)
    region_id: Mapped[str] = mapped_column(ForeignKey("regions.id"))
    # Null for the feed that serves every area without one of its own.
    area_id: Mapped[str | None] = mapped_column(ForeignKey("areas.id"))
    kind: Mapped[FeedKind]
    # Distinguishes the feeds of a kind whose sources are merged, and is 1 for any other kind.
    source_number: Mapped[int] = mapped_column(server_default="1")
    url: Mapped[str]
    credit: Mapped[str]
    # The last response that parsed, in the schema of its kind.
    value: Mapped[dict[str, Any] | None]
    fetched_at: Mapped[datetime | None]
    next_fetch_at: Mapped[datetime]
    last_error: Mapped[str | None]
