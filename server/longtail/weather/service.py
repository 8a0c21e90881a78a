from datetime import timedelta
from typing import TypeVar

from longtail.database import get_utc_now
from longtail.errors import ApiError
from longtail.extensions import db
from longtail.feeds.models import Feed, FeedKind
from longtail.feeds.schemas import Conditions, SeaConditions
from longtail.feeds.service import get_fetched_feeds
from longtail.localization import Language, localize_text
from longtail.regions.models import Area
from longtail.weather import schemas
from longtail.weather.models import DiveReport

# Past hours serve the tide curve and a phone whose clock is behind; future ones, a phone offline.
PAST_WINDOW = timedelta(hours=24)
FUTURE_WINDOW = timedelta(hours=48)

ReportT = TypeVar("ReportT", bound=schemas.FeedOrigin)
HourT = TypeVar("HourT", Conditions, SeaConditions)


def read_report(schema: type[ReportT], feed: Feed | None) -> ReportT | None:
    if feed is None or feed.value is None:
        return None
    return schema(
        **feed.value,
        fetched_at=feed.fetched_at,
        credit=feed.credit,
        is_regional=feed.area_id is None,
    )


def select_nearby_hours(hours: list[HourT]) -> list[HourT]:
    now = get_utc_now()
    return [hour for hour in hours if now - PAST_WINDOW <= hour.time <= now + FUTURE_WINDOW]


def serialize_dive_report(region_id: str, language: Language) -> schemas.DiveReport | None:
    report = db.session.get(DiveReport, region_id)
    if report is None:
        return None
    return schemas.DiveReport(
        summary=localize_text(report.summary, language),
        visibility_m=report.visibility_m,
        credit=report.credit,
        reported_at=report.reported_at,
    )


def get_weather(area_id: str, language: Language) -> schemas.Weather:
    area = db.session.get(Area, area_id)
    if area is None or area.is_withdrawn:
        raise ApiError(404, "not_found")
    feeds = get_fetched_feeds(area.region_id, area.id)
    forecast = read_report(schemas.ForecastReport, feeds.get(FeedKind.FORECAST))
    if forecast:
        forecast.hours = select_nearby_hours(forecast.hours)
    sea = read_report(schemas.SeaReport, feeds.get(FeedKind.MARINE))
    if sea:
        sea.hours = select_nearby_hours(sea.hours)
    return schemas.Weather(
        area_id=area.id,
        forecast=forecast,
        sea=sea,
        air_quality=read_report(schemas.AirQualityReport, feeds.get(FeedKind.AIR_QUALITY)),
        radar=read_report(schemas.RadarReport, feeds.get(FeedKind.RADAR)),
        dive_report=serialize_dive_report(area.region_id, language),
    )


def publish_dive_report(
    region_id: str, *, summary: dict[str, str], visibility_m: int | None, credit: str
) -> None:
    report = DiveReport(
        region_id=region_id,
        summary=summary,
        visibility_m=visibility_m,
        credit=credit,
        reported_at=get_utc_now(),
    )
    db.session.merge(report)
