"""Each process holds a region's ratings as gzipped JSON, and reads only the changed summaries."""

import gzip
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from longtail.extensions import db
from longtail.reviews import schemas
from longtail.reviews.models import RATINGS, RatingRevision, RatingSummary, ReviewTargetType

# The fastest level, because the request after each review compresses the whole list.
COMPRESSION_LEVEL = 1

ItemsByTarget = dict[tuple[ReviewTargetType, str], bytes]


@dataclass(frozen=True)
class RatingSnapshot:
    series_id: UUID | None
    revision_number: int
    # Each value is the JSON of a `schemas.Rating`, or empty once the target has no visible review.
    items_by_target: ItemsByTarget
    gzipped_body: bytes

    @property
    def etag(self) -> str:
        return f"{self.series_id or 'empty'}-{self.revision_number}"


def compress_items(items_by_target: ItemsByTarget) -> bytes:
    items = b",".join(filter(None, items_by_target.values()))
    return gzip.compress(b'{"items":[%b]}' % items, COMPRESSION_LEVEL)


EMPTY_SNAPSHOT = RatingSnapshot(None, 0, {}, compress_items({}))
snapshots_by_region_id: dict[str, RatingSnapshot] = {}


def serialize_rating(target_type: ReviewTargetType, target_id: str, counts: list[int]) -> bytes:
    if not any(counts):
        return b""
    star_count = sum(rating * count for rating, count in zip(RATINGS, counts, strict=True))
    average = round(star_count / sum(counts), 2)
    rating = schemas.Rating(
        target_type=target_type, target_id=target_id, average=average, count=sum(counts)
    )
    return rating.model_dump_json().encode()


def read_changed_items(region_id: str, after_revision_number: int) -> ItemsByTarget:
    statement = select(
        RatingSummary.target_type, RatingSummary.target_id, RatingSummary.counts_by_rating
    ).where(
        RatingSummary.region_id == region_id, RatingSummary.revision_number > after_revision_number
    )
    return {
        (target_type, target_id): serialize_rating(target_type, target_id, counts)
        for target_type, target_id, counts in db.session.execute(statement)
    }


def get_rating_snapshot(region_id: str) -> RatingSnapshot:
    """Return a snapshot that includes every committed review."""
    snapshot = snapshots_by_region_id.get(region_id, EMPTY_SNAPSHOT)
    revision = db.session.get(RatingRevision, region_id)
    if revision is None:
        return EMPTY_SNAPSHOT
    if snapshot.series_id != revision.series_id or snapshot.revision_number > revision.number:
        snapshot = EMPTY_SNAPSHOT
    if snapshot.revision_number < revision.number:
        items = snapshot.items_by_target | read_changed_items(region_id, snapshot.revision_number)
        snapshot = RatingSnapshot(revision.series_id, revision.number, items, compress_items(items))
        snapshots_by_region_id[region_id] = snapshot
    return snapshot
