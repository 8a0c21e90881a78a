"""Serves sample feeds for the current time on FEED_PORT, in the formats of the real sources."""

import logging
import os
import time
from collections.abc import Callable
from datetime import datetime, timedelta, timezone
from typing import Any

from flask import Flask, Response, request
from sample_radar import render_tile
from sample_rates import RATES_FROM_THB
from sample_weather import sample_air, sample_conditions, sample_sea, summarize_day
from werkzeug.serving import make_server

UTC_OFFSET = timedelta(hours=7)
DAY_COUNT = 7
RADAR_FRAME_INTERVAL_S = 600
RADAR_FRAME_COUNT = 13
UNITS_BY_KEYWORD = {
    "temperature": "°C",
    "weather_code": "wmo code",
    "wind_speed": "km/h",
    "probability": "%",
    "uv_index": "",
    "height": "m",
    "period": "s",
    "pm2_5": "μg/m³",
}

Sampler = Callable[[datetime, float], dict[str, float]]
app = Flask(__name__)


def get_units(row: dict[str, float]) -> dict[str, str]:
    return {name: unit for name in row for key, unit in UNITS_BY_KEYWORD.items() if key in name}


def transpose_rows(times: list[str], rows: list[dict[str, float]]) -> dict[str, list[Any]]:
    return {"time": times} | {name: [row[name] for row in rows] for name in rows[0]}


def build_response(sample: Sampler, *, has_days: bool = False) -> dict[str, Any]:
    # Deriving the phase from the position gives each area its own values.
    phase = request.args.get("latitude", 0.0, type=float) * 9
    now = datetime.now(timezone(UTC_OFFSET))
    start = now.replace(hour=0, minute=0, second=0, microsecond=0) - timedelta(days=1)
    times = [start + timedelta(hours=index) for index in range((DAY_COUNT + 1) * 24)]
    hours = [sample(hour, phase) for hour in times]
    response = {
        "utc_offset_seconds": int(UTC_OFFSET.total_seconds()),
        "current_units": get_units(hours[0]),
        "current": {"time": f"{now:%Y-%m-%dT%H:%M}", **sample(now, phase)},
        "hourly_units": get_units(hours[0]),
        "hourly": transpose_rows([f"{hour:%Y-%m-%dT%H:%M}" for hour in times], hours),
    }
    if has_days:
        days = [summarize_day(hours[index : index + 24]) for index in range(0, len(hours), 24)]
        response["daily_units"] = get_units(days[0])
        response["daily"] = transpose_rows([f"{day:%Y-%m-%d}" for day in times[::24]], days)
    return response


@app.get("/forecast")
def get_forecast() -> dict[str, Any]:
    return build_response(sample_conditions, has_days=True)


@app.get("/marine")
def get_marine() -> dict[str, Any]:
    return build_response(sample_sea)


@app.get("/air_quality")
def get_air_quality() -> dict[str, Any]:
    return build_response(sample_air)


@app.get("/rates")
def get_rates() -> dict[str, Any]:
    today = datetime.now(timezone(UTC_OFFSET))
    return {"amount": 1.0, "base": "THB", "date": f"{today:%Y-%m-%d}", "rates": RATES_FROM_THB}


@app.get("/radar")
def list_radar_frames() -> dict[str, Any]:
    latest_s = int(time.time()) // RADAR_FRAME_INTERVAL_S * RADAR_FRAME_INTERVAL_S
    times_s = [latest_s - index * RADAR_FRAME_INTERVAL_S for index in range(RADAR_FRAME_COUNT)]
    frames = [{"time": time_s, "path": f"/radar/{time_s}"} for time_s in reversed(times_s)]
    return {"host": request.host_url, "radar": {"past": frames, "nowcast": []}}


@app.get("/radar/<int:time_s>/256/<int(max=7):zoom>/<int:x>/<int:y>/2/1_1.png")
def get_radar_tile(time_s: int, zoom: int, x: int, y: int) -> Response:
    headers = {"Cache-Control": "max-age=3600"}
    return Response(render_tile(time_s, zoom, x, y), mimetype="image/png", headers=headers)


if __name__ == "__main__":
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    make_server("127.0.0.1", int(os.environ["FEED_PORT"]), app, threaded=True).serve_forever()
