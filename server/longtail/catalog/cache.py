"""Per-process cache of snapshots, so that most requests run no query."""

import time
from dataclasses import dataclass

from sqlalchemy import select

from longtail.catalog.models import CatalogSnapshot
from longtail.extensions import db
from longtail.localization import Language

REVALIDATION_INTERVAL_S = 1.0


@dataclass
class CachedSnapshot:
    etag: str
    gzipped_body: bytes
    validated_at_s: float


snapshots_by_key: dict[tuple[str, Language], CachedSnapshot] = {}


def find_snapshot(region_id: str, language: Language) -> CachedSnapshot | None:
    """Return the published snapshot, at most REVALIDATION_INTERVAL_S out of date."""
    now_s = time.monotonic()
    cached = snapshots_by_key.get((region_id, language))
    if cached and now_s - cached.validated_at_s < REVALIDATION_INTERVAL_S:
        return cached

    etag_query = select(CatalogSnapshot.etag).filter_by(region_id=region_id, language=language)
    if cached and db.session.scalar(etag_query) == cached.etag:
        cached.validated_at_s = now_s
        return cached

    snapshot = db.session.get(CatalogSnapshot, (region_id, language))
    if snapshot is None:
        return None
    cached = CachedSnapshot(snapshot.etag, snapshot.gzipped_body, now_s)
    snapshots_by_key[region_id, language] = cached
    return cached
