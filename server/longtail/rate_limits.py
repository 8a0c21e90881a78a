"""Where Flask-Limiter counts requests: in Redis with REDIS_URL, and otherwise in memory."""

from typing import Any

from longtail.config import Settings
from longtail.redis_connection import REDIS_TIMEOUT_OPTIONS


def build_limiter_config(settings: Settings) -> dict[str, Any]:
    if settings.redis_url is None:
        return {"RATELIMIT_STORAGE_URI": "memory://"}
    return {
        "RATELIMIT_STORAGE_URI": settings.redis_url,
        "RATELIMIT_STORAGE_OPTIONS": {
            "key_prefix": f"{settings.redis_key_prefix}:limits",
            **REDIS_TIMEOUT_OPTIONS,
        },
        # While Redis is down, each process enforces the same limits on its own and logs a warning.
        "RATELIMIT_IN_MEMORY_FALLBACK_ENABLED": True,
    }
