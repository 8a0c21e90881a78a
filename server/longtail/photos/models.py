from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from longtail.database import Model


class Photo(Model):
    """The credit of a place's photo. It is published once its image has been stored."""

    __tablename__ = "photos"

    place_id: Mapped[str] = mapped_column(ForeignKey("places.id"), primary_key=True)
    file_name: Mapped[str] = mapped_column(primary_key=True)
    region_id: Mapped[str] = mapped_column(ForeignKey("regions.id"), index=True)
    sort_index: Mapped[int]
    author: Mapped[str]
    licence: Mapped[str]
    licence_url: Mapped[str | None]
    source_page_url: Mapped[str | None]
    image_url: Mapped[str | None]
    # Digest of the original image, which names its resized variants.
    digest: Mapped[str | None]
