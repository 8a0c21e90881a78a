"""What the broker, the Socket.IO queue and the rate limits share when REDIS_URL is set."""

from redis import Redis, RedisError

from longtail.config import Settings

REDIS_TIMEOUT_S = 2
REDIS_TIMEOUT_OPTIONS = {
    "socket_connect_timeout": REDIS_TIMEOUT_S,
    "socket_timeout": REDIS_TIMEOUT_S,
}


def verify_redis_connection(settings: Settings) -> None:
    """Exit with one line that names REDIS_URL, without its password, when it is unreachable."""
    if settings.redis_url is None:
        return
    try:
        with Redis.from_url(settings.redis_url, **REDIS_TIMEOUT_OPTIONS) as client:
            client.ping()
    except ValueError:
        raise SystemExit("Invalid settings: REDIS_URL: malformed URL") from None
    except RedisError as error:
        raise SystemExit(f"Cannot connect to REDIS_URL: {error}") from None
