"""One log line per request and per task, and the choice of the log format."""

import logging
import logging.config
import time
from typing import Any

from celery import Task
from celery.signals import setup_logging, task_postrun, task_prerun
from flask import Response, g, request, request_finished, request_started

from longtail.config import Settings
from longtail.log_format import APP_LOGGER_NAME, JSON_LOG_CONFIG

logger = logging.getLogger(APP_LOGGER_NAME)


def configure_logging(settings: Settings) -> None:
    """The `text` format is each library's own, and shows only warnings and errors."""
    if settings.log_format == "json":
        apply_json_config()
        # Celery installs its own handlers unless this signal has a receiver.
        setup_logging.connect(apply_json_config)


def apply_json_config(**_signal_arguments: object) -> None:
    logging.config.dictConfig(JSON_LOG_CONFIG)
    logging.captureWarnings(True)


def measure_duration_ms(start_s: float) -> float:
    return round((time.perf_counter() - start_s) * 1000, 1)


def get_route_template() -> str | None:
    """The path itself can hold a member's id or a tile's position."""
    return request.url_rule.rule if request.url_rule else None


@request_started.connect
def start_request_timer(_app: object) -> None:
    g.request_start_s = time.perf_counter()


@request_finished.connect
def log_request(_app: object, response: Response) -> None:
    fields = {
        "method": request.method,
        "route": get_route_template(),
        "status": response.status_code,
        "duration_ms": measure_duration_ms(g.request_start_s),
    }
    logger.info("Request finished", extra={"fields": fields})


@task_prerun.connect
def start_task_timer(task: "Task[Any, Any]", **_signal_arguments: object) -> None:
    task.request.update(start_s=time.perf_counter())


@task_postrun.connect
def log_task(task: "Task[Any, Any]", state: str | None, **_signal_arguments: object) -> None:
    duration_ms = measure_duration_ms(task.request.get("start_s"))
    fields = {"task": task.name, "state": state, "duration_ms": duration_ms}
    logger.info("Task finished", extra={"fields": fields})
