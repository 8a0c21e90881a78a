import gzip

from sqlalchemy import delete, select

from longtail.extensions import db
from longtail.media_files import compute_digest
from longtail.phrasebook.models import PhrasebookSnapshot
from longtail.phrasebook.schemas import Phrasebook


def build_snapshot(phrasebook: Phrasebook) -> PhrasebookSnapshot:
    body = phrasebook.model_dump_json().encode()
    return PhrasebookSnapshot(etag=compute_digest(body), gzipped_body=gzip.compress(body))


def publish_phrasebook(phrasebook: Phrasebook) -> None:
    """Replace the snapshot. Unchanged content keeps its ETag."""
    db.session.execute(delete(PhrasebookSnapshot))
    db.session.add(build_snapshot(phrasebook))
    db.session.flush()


def get_snapshot() -> PhrasebookSnapshot:
    """Return the published snapshot, or an empty one before the first import."""
    snapshot = db.session.scalar(select(PhrasebookSnapshot))
    return snapshot or build_snapshot(Phrasebook(phrases=[], lessons=[]))


def load_phrasebook() -> Phrasebook:
    return Phrasebook.model_validate_json(gzip.decompress(get_snapshot().gzipped_body))
