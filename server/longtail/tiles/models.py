from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from longtail.database import Model


class TileSource(Model):
    """Names the stored feature files from which a region's tiles are drawn."""

    __tablename__ = "tile_sources"

    region_id: Mapped[str] = mapped_column(ForeignKey("regions.id"), primary_key=True)
    overview_digest: Mapped[str]
    basemap_digest: Mapped[str | None]
