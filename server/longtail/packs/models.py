from enum import StrEnum

from sqlalchemy import ARRAY, BigInteger, CheckConstraint, Double, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from longtail.database import Model


class PackKind(StrEnum):
    BASE = "base"
    AREA = "area"


class MapPack(Model):
    """What a pack should cover. Rows are withdrawn, not deleted, so that versions never repeat."""

    __tablename__ = "map_packs"

    id: Mapped[str] = mapped_column(primary_key=True)
    region_id: Mapped[str] = mapped_column(ForeignKey("regions.id"), index=True)
    kind: Mapped[PackKind]
    sort_index: Mapped[int]
    name: Mapped[dict[str, str]]
    bbox: Mapped[tuple[float, float, float, float]] = mapped_column(ARRAY(Double, as_tuple=True))
    is_withdrawn: Mapped[bool] = mapped_column(default=False)


class PackArchive(Model):
    """The latest build of a pack, which is served until the next one is complete."""

    __tablename__ = "pack_archives"
    __table_args__ = (CheckConstraint("version >= 1", name="version_positive"),)

    pack_id: Mapped[str] = mapped_column(ForeignKey("map_packs.id"), primary_key=True)
    version: Mapped[int]
    # Digest of everything that the archive was built from; a different one means it is outdated.
    input_digest: Mapped[str]
    sha256: Mapped[str]
    size_bytes: Mapped[int] = mapped_column(BigInteger)
    unpacked_size_bytes: Mapped[int] = mapped_column(BigInteger)
    bbox: Mapped[tuple[float, float, float, float]] = mapped_column(ARRAY(Double, as_tuple=True))
    min_zoom: Mapped[int]
    max_zoom: Mapped[int]
