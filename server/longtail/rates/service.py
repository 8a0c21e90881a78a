from sqlalchemy import delete, select
from sqlalchemy.orm import contains_eager

from longtail.extensions import db
from longtail.feeds.models import Feed
from longtail.rates import schemas
from longtail.rates.models import Rate


def store_rates(feed: Feed) -> None:
    """Replace the rows of `feed` with those of its newly fetched value."""
    table = schemas.RateTable.model_validate(feed.value)
    db.session.execute(delete(Rate).filter_by(feed_id=feed.id))
    db.session.add_all(
        Rate(
            feed_id=feed.id,
            quote=quote,
            rate=rate,
            published_on=table.published_on,
            fetched_at=feed.fetched_at,
        )
        for quote, rate in table.rates.items()
    )


def list_rates(region_id: str) -> list[schemas.Rate]:
    """Merge the region's feeds: the latest publication wins, then the lowest source number."""
    statement = (
        select(Rate)
        .join(Rate.feed)
        .options(contains_eager(Rate.feed).load_only(Feed.credit))
        .where(Feed.region_id == region_id, Feed.fetched_at.is_not(None))
        .order_by(Rate.quote, Rate.published_on.desc(), Feed.source_number)
    )
    rates_by_quote: dict[str, Rate] = {}
    for rate in db.session.scalars(statement):
        rates_by_quote.setdefault(rate.quote, rate)
    return [
        schemas.Rate(
            quote=rate.quote,
            rate=rate.rate,
            published_on=rate.published_on,
            fetched_at=rate.fetched_at,
            credit=rate.feed.credit,
        )
        for rate in rates_by_quote.values()
    ]
