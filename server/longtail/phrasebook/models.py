from sqlalchemy.orm import Mapped, mapped_column

from longtail.database import Model


class PhrasebookSnapshot(Model):
    """The table holds at most one row."""

    __tablename__ = "phrasebook_snapshots"

    etag: Mapped[str] = mapped_column(primary_key=True)
    gzipped_body: Mapped[bytes]
