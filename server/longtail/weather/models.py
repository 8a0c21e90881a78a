from datetime import datetime

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from longtail.database import Model


class DiveReport(Model):
    """A region's latest report; publishing replaces it."""

    __tablename__ = "dive_reports"
    __table_args__ = (CheckConstraint("visibility_m BETWEEN 0 AND 100", name="visibility_range"),)

    region_id: Mapped[str] = mapped_column(ForeignKey("regions.id"), primary_key=True)
    summary: Mapped[dict[str, str]]
    visibility_m: Mapped[int | None]
    credit: Mapped[str]
    reported_at: Mapped[datetime]
