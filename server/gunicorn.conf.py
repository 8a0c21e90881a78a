"""Read by gunicorn when it starts in this directory."""

import os
import sys

from gunicorn.arbiter import Arbiter
from gunicorn.workers.base import Worker

from longtail.log_format import JSON_LOG_CONFIG

worker_class = "gevent"
# Each open app holds one connection for its socket, so the default of 1,000 is too low.
worker_connections = 10_000

if os.environ.get("LOG_FORMAT") != "text":
    logconfig_dict = JSON_LOG_CONFIG


def on_starting(server: Arbiter) -> None:
    if server.num_workers > 1 and not os.environ.get("REDIS_URL"):
        raise SystemExit(
            f"Invalid settings: REDIS_URL is required for {server.num_workers} workers"
        )


def worker_exit(server: Arbiter, worker: Worker) -> None:
    """Stop when a start-up check of `wsgi.py` fails; gunicorn would restart the worker forever.

    A replacement worker is left to retry, so that it does not stop the ones that are serving.
    """
    error = sys.exception()
    is_failed_check = isinstance(error, SystemExit) and isinstance(error.code, str)
    if is_failed_check and worker.age <= server.num_workers:
        print(error, file=sys.stderr)
        sys.exit(Arbiter.WORKER_BOOT_ERROR)
