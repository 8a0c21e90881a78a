from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from longtail.database import Model


class RoutingGraph(Model):
    """Names a region's stored walking and driving graph."""

    __tablename__ = "routing_graphs"

    region_id: Mapped[str] = mapped_column(ForeignKey("regions.id"), primary_key=True)
    digest: Mapped[str]
