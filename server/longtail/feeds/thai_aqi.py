"""Thailand's 2023 air quality index for PM2.5."""

from typing import NamedTuple

from longtail.feeds.schemas import AirQualityLevel


class Band(NamedTuple):
    level: AirQualityLevel
    min_pm25: float
    max_pm25: float
    min_aqi: int
    max_aqi: int


BANDS = [
    Band(AirQualityLevel.VERY_GOOD, 0, 15.0, 0, 25),
    Band(AirQualityLevel.GOOD, 15.1, 25.0, 26, 50),
    Band(AirQualityLevel.MODERATE, 25.1, 37.5, 51, 100),
    Band(AirQualityLevel.UNHEALTHY, 37.6, 75.0, 101, 200),
]


def classify_pm25(pm25: float) -> tuple[AirQualityLevel, int | None]:
    """Return the level and index of `pm25` in µg/m³. The top level is open-ended: no index."""
    pm25 = round(pm25, 1)
    for band in BANDS:
        if pm25 <= band.max_pm25:
            fraction = (pm25 - band.min_pm25) / (band.max_pm25 - band.min_pm25)
            return band.level, round(band.min_aqi + fraction * (band.max_aqi - band.min_aqi))
    return AirQualityLevel.VERY_UNHEALTHY, None
