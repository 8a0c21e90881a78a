from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from longtail.database import Model
from longtail.localization import Language


class CatalogSnapshot(Model):
    __tablename__ = "catalog_snapshots"

    region_id: Mapped[str] = mapped_column(ForeignKey("regions.id"), primary_key=True)
    language: Mapped[Language] = mapped_column(primary_key=True)
    etag: Mapped[str]
    gzipped_body: Mapped[bytes]
