from datetime import date, datetime

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from longtail.database import Model
from longtail.feeds.models import Feed

BASE_CURRENCY = "THB"


class Rate(Model):
    """The units of `quote` that one baht buys, according to one feed."""

    __tablename__ = "rates"
    __table_args__ = (CheckConstraint("rate > 0", name="rate_positive"),)

    feed_id: Mapped[int] = mapped_column(
        ForeignKey("feeds.id", ondelete="CASCADE"), primary_key=True
    )
    quote: Mapped[str] = mapped_column(primary_key=True)
    rate: Mapped[float]
    published_on: Mapped[date]
    fetched_at: Mapped[datetime]

    feed: Mapped[Feed] = relationship()
