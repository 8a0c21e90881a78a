"""JSON log lines without personal data.

gunicorn's master process imports this module before gevent patches the standard library, so it
must not import Flask or another module of this package.
"""

import logging
import re
import traceback
from typing import Any

from pythonjsonlogger.json import JsonFormatter

APP_LOGGER_NAME = "longtail"
# The library messages whose variable part is not in `record.args`: gunicorn's and Engine.IO's
# reports of a malformed request, and a Python warning.
PREFORMATTED_MESSAGE = re.compile(r"Invalid request|Invalid session|\S+:\d+: \w*Warning")


def format_message(record: logging.LogRecord) -> str:
    """Leave out the arguments of a library's message, which can quote a request."""
    if not isinstance(record.msg, str):
        return type(record.msg).__name__
    if match := PREFORMATTED_MESSAGE.match(record.msg):
        return match[0]
    is_process_event = record.name == "gunicorn.error" and not record.exc_info
    return record.getMessage() if record.name == APP_LOGGER_NAME or is_process_event else record.msg


def serialize_exception_chain(error: BaseException) -> list[dict[str, object]]:
    """Return the type and frames of `error` and its causes. A message can quote any value."""
    chain: list[BaseException] = []
    cause: BaseException | None = error
    while cause is not None and cause not in chain:
        chain.append(cause)
        cause = cause.__cause__ or cause.__context__
    return [
        {
            "type": f"{type(item).__module__}.{type(item).__qualname__}",
            "frames": [
                f"{frame.f_code.co_filename}:{line_number} {frame.f_code.co_name}"
                for frame, line_number in traceback.walk_tb(item.__traceback__)
            ],
        }
        for item in chain
    ]


class RedactingJsonFormatter(JsonFormatter):
    """Writes only the fields named here, and those of `extra={"fields": {...}}`."""

    def add_fields(
        self, log_data: dict[str, Any], record: logging.LogRecord, message_dict: dict[str, Any]
    ) -> None:
        log_data.update(
            time=self.formatTime(record, "%Y-%m-%dT%H:%M:%S%z"),
            level=record.levelname,
            logger=record.name,
            pid=record.process,
            message=format_message(record),
            **getattr(record, "fields", {}),
        )
        if record.exc_info and record.exc_info[1]:
            log_data["exceptions"] = serialize_exception_chain(record.exc_info[1])


JSON_LOG_CONFIG: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"json": {"()": RedactingJsonFormatter}},
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "json"}},
    "root": {"level": "WARNING", "handlers": ["stderr"]},
    "loggers": {
        APP_LOGGER_NAME: {"level": "INFO"},
        "gunicorn.error": {"level": "INFO", "handlers": [], "propagate": True},
        # Its lines hold the client's address and the query string.
        "gunicorn.access": {"level": "WARNING", "handlers": [], "propagate": False},
    },
}
