"""Parsers of Open-Meteo responses. Each raises ValueError for a malformed body."""

from datetime import UTC, datetime, timedelta, timezone
from statistics import fmean
from typing import Any

from pydantic import AwareDatetime, BaseModel, Field, NaiveDatetime, TypeAdapter

from longtail.feeds.schemas import AirQuality, Forecast, SeaForecast
from longtail.feeds.thai_aqi import classify_pm25

Row = dict[str, Any]

# Each table maps our field to Open-Meteo's variable and the unit that it must have.
CONDITION_VARIABLES = {
    "temperature_c": ("temperature_2m", "°C"),
    "feels_like_c": ("apparent_temperature", "°C"),
    "weather_code": ("weather_code", "wmo code"),
    "wind_kmh": ("wind_speed_10m", "km/h"),
    "rain_percent": ("precipitation_probability", "%"),
    "uv_index": ("uv_index", ""),
}
DAY_VARIABLES = {
    "max_temperature_c": ("temperature_2m_max", "°C"),
    "min_temperature_c": ("temperature_2m_min", "°C"),
    "weather_code": ("weather_code", "wmo code"),
    "rain_percent": ("precipitation_probability_max", "%"),
    "max_uv_index": ("uv_index_max", ""),
}
SEA_VARIABLES = {
    "wave_height_m": ("wave_height", "m"),
    "wave_period_s": ("wave_period", "s"),
    "water_temperature_c": ("sea_surface_temperature", "°C"),
    "sea_level_m": ("sea_level_height_msl", "m"),
}
AIR_VARIABLES = {"pm25": ("pm2_5", "μg/m³")}

AVERAGING_PERIOD = timedelta(hours=24)
MIN_AVERAGED_HOUR_COUNT = 18
LOCAL_TIME = TypeAdapter[datetime](NaiveDatetime)


class AirReading(BaseModel):
    time: AwareDatetime
    pm25: float = Field(ge=0, le=5000)


class OpenMeteoResponse(BaseModel):
    utc_offset_seconds: int = Field(gt=-86_400, lt=86_400)
    current: dict[str, Any] = {}
    current_units: dict[str, str] = {}
    hourly: dict[str, list[Any]] = {}
    hourly_units: dict[str, str] = {}
    daily: dict[str, list[Any]] = {}
    daily_units: dict[str, str] = {}

    def convert_to_utc(self, local_time: object) -> datetime:
        """Times in the response are local and carry no offset."""
        zone = timezone(timedelta(seconds=self.utc_offset_seconds))
        return LOCAL_TIME.validate_python(local_time).replace(tzinfo=zone).astimezone(UTC)

    def read_current(self, variables: dict[str, tuple[str, str]]) -> Row | None:
        columns = {name: [value] for name, value in self.current.items()}
        rows = read_rows(columns, self.current_units, variables)
        return rows[0] | {"time": self.convert_to_utc(rows[0]["time"])} if rows else None

    def read_hours(self, variables: dict[str, tuple[str, str]]) -> list[Row]:
        rows = read_rows(self.hourly, self.hourly_units, variables)
        return [row | {"time": self.convert_to_utc(row["time"])} for row in rows]

    def read_days(self, variables: dict[str, tuple[str, str]]) -> list[Row]:
        rows = read_rows(self.daily, self.daily_units, variables)
        return [row | {"date": row["time"]} for row in rows]


def read_rows(
    columns: dict[str, list[Any]], units: dict[str, str], variables: dict[str, tuple[str, str]]
) -> list[Row]:
    """Transpose `columns` into rows without nulls, dropping rows that have only a time."""
    rows: list[Row] = [{"time": time} for time in columns.get("time", [])]
    for field, (variable, expected_unit) in variables.items():
        values = columns.get(variable)
        if values is None:
            continue
        if len(values) != len(rows):
            raise ValueError(f"{variable} has {len(values)} values for {len(rows)} times")
        for row, value in zip(rows, values, strict=True):
            if value is None:
                continue
            if units.get(variable) != expected_unit:
                raise ValueError(f"{variable} is in {units.get(variable)}, not {expected_unit}")
            row[field] = value
    return [row for row in rows if len(row) > 1]


def parse_forecast(body: bytes) -> Forecast:
    response = OpenMeteoResponse.model_validate_json(body)
    current = response.read_current(CONDITION_VARIABLES)
    forecast = Forecast(
        current=current if current and "temperature_c" in current else None,
        hours=[row for row in response.read_hours(CONDITION_VARIABLES) if "temperature_c" in row],
        days=[row for row in response.read_days(DAY_VARIABLES) if "max_temperature_c" in row],
    )
    if not (forecast.current or forecast.hours or forecast.days):
        raise ValueError("response has no temperature")
    return forecast


def parse_sea_forecast(body: bytes) -> SeaForecast:
    response = OpenMeteoResponse.model_validate_json(body)
    forecast = SeaForecast(
        current=response.read_current(SEA_VARIABLES), hours=response.read_hours(SEA_VARIABLES)
    )
    if not (forecast.current or forecast.hours):
        raise ValueError("response has no marine variable")
    return forecast


def parse_air_quality(body: bytes) -> AirQuality:
    """The Thai index is defined on the 24-hour mean; without enough hours, use the latest value."""
    response = OpenMeteoResponse.model_validate_json(body)
    current_row = response.read_current(AIR_VARIABLES)
    if current_row is None:
        raise ValueError("response has no current pm2_5")
    current = AirReading.model_validate(current_row)
    hours = [AirReading.model_validate(row) for row in response.read_hours(AIR_VARIABLES)]
    recent = [
        hour.pm25 for hour in hours if timedelta() <= current.time - hour.time < AVERAGING_PERIOD
    ]
    pm25 = round(fmean(recent) if len(recent) >= MIN_AVERAGED_HOUR_COUNT else current.pm25, 1)
    level, aqi = classify_pm25(pm25)
    return AirQuality(time=current.time, pm25=pm25, level=level, aqi=aqi)
