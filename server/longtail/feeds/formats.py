"""How each kind of feed is parsed, and how often it is fetched."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta

from longtail.feeds.exchange_rates import parse_rates
from longtail.feeds.models import Feed, FeedKind
from longtail.feeds.open_meteo import parse_air_quality, parse_forecast, parse_sea_forecast
from longtail.feeds.rainviewer import parse_radar
from longtail.rates.service import store_rates
from longtail.schemas import ApiSchema


@dataclass(frozen=True)
class FeedFormat:
    # Raises ValueError for a malformed body.
    parse_body: Callable[[bytes], ApiSchema]
    refresh_interval: timedelta
    # Copies a newly fetched value into the tables of its feature.
    store_rows: Callable[[Feed], None] | None = None


FEED_FORMATS = {
    FeedKind.FORECAST: FeedFormat(parse_forecast, timedelta(minutes=30)),
    FeedKind.MARINE: FeedFormat(parse_sea_forecast, timedelta(hours=1)),
    FeedKind.AIR_QUALITY: FeedFormat(parse_air_quality, timedelta(hours=1)),
    FeedKind.RADAR: FeedFormat(parse_radar, timedelta(minutes=5)),
    FeedKind.RATES: FeedFormat(parse_rates, timedelta(hours=1), store_rates),
}
