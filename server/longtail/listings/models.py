from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from longtail.database import Model


class Listing(Model):
    """A curated record. Rows are withdrawn and never deleted, because favourites refer to them."""

    __abstract__ = True

    id: Mapped[str] = mapped_column(primary_key=True, sort_order=-1)
    region_id: Mapped[str] = mapped_column(ForeignKey("regions.id"), index=True, sort_order=-1)
    sort_index: Mapped[int]
    is_withdrawn: Mapped[bool] = mapped_column(default=False)
    title: Mapped[dict[str, str]]


class VenueListing(Listing):
    """A listing that happens somewhere. Every venue column is null for a region-wide one."""

    __abstract__ = True

    place_id: Mapped[str | None] = mapped_column(ForeignKey("places.id"))
    area_id: Mapped[str | None] = mapped_column(ForeignKey("areas.id"))
    venue_name: Mapped[dict[str, str] | None]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
