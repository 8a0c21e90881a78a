from typing import Any

from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from longtail.listings.models import Listing


class BusLine(Listing):
    __tablename__ = "bus_lines"

    summary: Mapped[dict[str, str]]
    operator: Mapped[str | None]
    min_fare_thb: Mapped[int]
    max_fare_thb: Mapped[int]
    payment_methods: Mapped[list[str]]
    note: Mapped[dict[str, str] | None]
    # Dumps of PassRecord and DirectionRecord; a timetable is only ever read whole.
    passes: Mapped[list[dict[str, int]]] = mapped_column(JSONB)
    directions: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    source: Mapped[dict[str, str]]
