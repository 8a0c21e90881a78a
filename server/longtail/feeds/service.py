from collections.abc import Sequence
from datetime import timedelta

from flask import current_app
from sqlalchemy import or_, select

from longtail.database import get_utc_now
from longtail.downloads import DownloadError, download_bytes
from longtail.extensions import db
from longtail.feeds.formats import FEED_FORMATS
from longtail.feeds.models import Feed, FeedKind

MAX_BODY_BYTE_COUNT = 1024 * 1024
TIMEOUT_S = 10.0
RETRY_DELAY = timedelta(minutes=2)
MAX_ERROR_LENGTH = 300


def list_feeds() -> Sequence[Feed]:
    statement = select(Feed).order_by(
        Feed.region_id, Feed.kind, Feed.area_id.nulls_first(), Feed.source_number
    )
    return db.session.scalars(statement).all()


def find_feed(
    kind: FeedKind, region_id: str, area_id: str | None, source_number: int = 1
) -> Feed | None:
    statement = select(Feed).filter_by(
        kind=kind, region_id=region_id, area_id=area_id, source_number=source_number
    )
    return db.session.scalar(statement)


def register_feed(
    kind: FeedKind,
    region_id: str,
    area_id: str | None,
    *,
    url: str,
    credit: str,
    source_number: int = 1,
) -> None:
    """Add or replace a feed, due at once. A new `url` drops the value of the previous source."""
    feed = find_feed(kind, region_id, area_id, source_number)
    if feed is None:
        feed = Feed(kind=kind, region_id=region_id, area_id=area_id, source_number=source_number)
        db.session.add(feed)
    if feed.url != url:
        feed.value = feed.fetched_at = feed.last_error = None
    feed.url = url
    feed.credit = credit
    feed.next_fetch_at = get_utc_now()


def get_fetched_feeds(region_id: str, area_id: str) -> dict[FeedKind, Feed]:
    """Return, per kind, the area's feed if it has a value, and otherwise the region's."""
    statement = (
        select(Feed)
        .where(Feed.region_id == region_id, Feed.fetched_at.is_not(None))
        .where(or_(Feed.area_id == area_id, Feed.area_id.is_(None)))
        .order_by(Feed.area_id.nulls_first())
    )
    return {feed.kind: feed for feed in db.session.scalars(statement)}


def list_due_feed_ids() -> Sequence[int]:
    statement = select(Feed.id).where(Feed.next_fetch_at <= get_utc_now())
    return db.session.scalars(statement.order_by(Feed.next_fetch_at)).all()


def lock_due_feed(feed_id: int) -> Feed | None:
    """Return None when another worker is fetching the feed, or has just fetched it."""
    statement = select(Feed).where(Feed.id == feed_id, Feed.next_fetch_at <= get_utc_now())
    return db.session.scalar(statement.with_for_update(skip_locked=True))


def refresh_feed(feed: Feed) -> None:
    """Fetch and parse the feed. A failure is recorded, and keeps `value` and `fetched_at`."""
    feed_format = FEED_FORMATS[feed.kind]
    try:
        body = download_bytes(feed.url, max_byte_count=MAX_BODY_BYTE_COUNT, timeout_s=TIMEOUT_S)
        value = feed_format.parse_body(body)
    # Converting a time at the edge of the calendar to UTC raises OverflowError.
    except (DownloadError, OverflowError, ValueError) as error:
        # PostgreSQL cannot store NUL, which a message may quote from the body.
        feed.last_error = " ".join(str(error).replace("\0", "").split())[:MAX_ERROR_LENGTH]
        feed.next_fetch_at = get_utc_now() + RETRY_DELAY
        current_app.logger.warning("Feed %s (%s) failed: %s", feed.id, feed.kind, feed.last_error)
        return
    feed.value = value.model_dump(mode="json", exclude_none=True)
    feed.last_error = None
    feed.fetched_at = get_utc_now()
    feed.next_fetch_at = feed.fetched_at + feed_format.refresh_interval
    if feed_format.store_rows:
        feed_format.store_rows(feed)
