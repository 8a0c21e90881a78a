from datetime import datetime

from pydantic import Field

from longtail.feeds.schemas import AirQuality, Forecast, Radar, SeaForecast
from longtail.schemas import ApiSchema


class FeedOrigin(ApiSchema):
    fetched_at: datetime
    credit: str
    is_regional: bool = Field(description="True when the area has no feed of its own.")


class ForecastReport(Forecast, FeedOrigin):
    pass


class SeaReport(SeaForecast, FeedOrigin):
    pass


class AirQualityReport(AirQuality, FeedOrigin):
    pass


class RadarReport(Radar, FeedOrigin):
    pass


class DiveReport(ApiSchema):
    summary: str
    visibility_m: int | None
    credit: str
    reported_at: datetime


class Weather(ApiSchema):
    """A part is null until its feed has been fetched once."""

    area_id: str
    forecast: ForecastReport | None
    sea: SeaReport | None
    air_quality: AirQualityReport | None
    radar: RadarReport | None
    dive_report: DiveReport | None
