"""Plausible tropical weather as a function of time and position. None of it is measured."""

import math
from datetime import datetime

LUNAR_TIDE_PERIOD_H = 12.42
SOLAR_TIDE_PERIOD_H = 12.0
MONSOON_MONTHS = range(5, 11)


def oscillate_over(time: datetime, period_h: float, phase: float = 0) -> float:
    """Return a value from -1 to 1 that repeats every `period_h` hours."""
    return math.sin(2 * math.pi * time.timestamp() / 3600 / period_h + phase)


def select_weather_code(rain_percent: int) -> int:
    codes_by_min_percent = {75: 95, 55: 80, 40: 3, 22: 2, 10: 1, 0: 0}
    return next(code for minimum, code in codes_by_min_percent.items() if rain_percent >= minimum)


def sample_conditions(time: datetime, phase: float) -> dict[str, float]:
    hour = time.hour + time.minute / 60
    warmth = math.cos(2 * math.pi * (hour - 14) / 24)
    base_rain_percent = 45 if time.month in MONSOON_MONTHS else 16
    rain_percent = max(
        0, round(base_rain_percent + 12 * warmth + 30 * oscillate_over(time, 110, phase / 4))
    )
    temperature = 28.4 + 3.6 * warmth + 0.9 * oscillate_over(time, 79, phase)
    sun_height = max(0.0, math.cos(math.pi * (hour - 12.5) / 12))
    return {
        "temperature_2m": round(temperature, 1),
        "apparent_temperature": round(temperature + 3.8, 1),
        "weather_code": select_weather_code(rain_percent),
        "wind_speed_10m": round(11 + 4 * warmth + 2 * oscillate_over(time, 31, phase), 1),
        "precipitation_probability": rain_percent,
        "uv_index": round(11 * sun_height**2 * (1 - rain_percent / 200), 1),
    }


def summarize_day(hours: list[dict[str, float]]) -> dict[str, float]:
    return {
        "temperature_2m_max": max(hour["temperature_2m"] for hour in hours),
        "temperature_2m_min": min(hour["temperature_2m"] for hour in hours),
        "weather_code": hours[len(hours) // 2]["weather_code"],
        "precipitation_probability_max": max(hour["precipitation_probability"] for hour in hours),
        "uv_index_max": max(hour["uv_index"] for hour in hours),
    }


def sample_sea(time: datetime, phase: float) -> dict[str, float]:
    base_wave_height_m = 1.6 if time.month in MONSOON_MONTHS else 0.45
    lunar_tide_m = 0.8 * oscillate_over(time, LUNAR_TIDE_PERIOD_H)
    return {
        "wave_height": round(base_wave_height_m + 0.2 * oscillate_over(time, 61, phase), 2),
        "wave_period": round(9 + 2 * oscillate_over(time, 83, phase), 1),
        "sea_surface_temperature": round(29 + 0.4 * oscillate_over(time, 24), 1),
        "sea_level_height_msl": round(
            lunar_tide_m + 0.35 * oscillate_over(time, SOLAR_TIDE_PERIOD_H), 2
        ),
    }


def sample_air(time: datetime, phase: float) -> dict[str, float]:
    return {"pm2_5": round(17 + 5 * oscillate_over(time, 97, phase), 1)}
