"""Builders of feed responses."""

import json


def build_forecast_body(temperature=30.0, **overrides):
    units = {"temperature_2m": "°C"}
    response = {
        "utc_offset_seconds": 7 * 3600,
        "current_units": units,
        "current": {"time": "2027-01-13T10:00", "temperature_2m": temperature},
        "hourly_units": units,
        "hourly": {"time": ["2027-01-13T11:00"], "temperature_2m": [31.0]},
    }
    return json.dumps(response | overrides).encode()
