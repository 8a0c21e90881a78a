"""The parsed value of each kind of feed. Instants are UTC; an unknown measurement is null."""

from datetime import date
from enum import StrEnum
from typing import Annotated

from pydantic import AwareDatetime, Field

from longtail.schemas import ApiSchema

# The bounds reject values that no weather produces, such as a source's -999 for "missing".
Celsius = Annotated[float, Field(ge=-90, le=70)]
Percent = Annotated[float, Field(ge=0, le=100)]
UvIndex = Annotated[float, Field(ge=0, le=30)]
WeatherCode = Annotated[int, Field(ge=0, le=99, description="WMO weather interpretation code.")]


class Conditions(ApiSchema):
    time: AwareDatetime
    temperature_c: Celsius
    feels_like_c: Celsius | None = None
    weather_code: WeatherCode | None = None
    wind_kmh: float | None = Field(default=None, ge=0, le=500)
    rain_percent: Percent | None = None
    uv_index: UvIndex | None = None


class ForecastDay(ApiSchema):
    date: date
    max_temperature_c: Celsius
    min_temperature_c: Celsius | None = None
    weather_code: WeatherCode | None = None
    rain_percent: Percent | None = None
    max_uv_index: UvIndex | None = None


class Forecast(ApiSchema):
    current: Conditions | None = None
    hours: list[Conditions]
    days: list[ForecastDay]


class SeaConditions(ApiSchema):
    time: AwareDatetime
    wave_height_m: float | None = Field(default=None, ge=0, le=40)
    wave_period_s: float | None = Field(default=None, ge=0, le=60)
    water_temperature_c: Celsius | None = None
    sea_level_m: float | None = Field(default=None, ge=-20, le=20)


class SeaForecast(ApiSchema):
    current: SeaConditions | None = None
    hours: list[SeaConditions]


class AirQualityLevel(StrEnum):
    VERY_GOOD = "very_good"
    GOOD = "good"
    MODERATE = "moderate"
    UNHEALTHY = "unhealthy"
    VERY_UNHEALTHY = "very_unhealthy"


class AirQuality(ApiSchema):
    time: AwareDatetime
    pm25: float = Field(description="Micrograms per cubic metre.")
    level: AirQualityLevel
    aqi: int | None = Field(default=None, description="Thai index; its scale ends at 200.")


class RadarFrame(ApiSchema):
    time: AwareDatetime
    tile_url: str = Field(description="A template with {z}, {x} and {y}, up to zoom 7.")


class Radar(ApiSchema):
    frames: list[RadarFrame] = Field(min_length=1)
