"""The options of the Socket.IO server. With REDIS_URL, its rooms span every web process."""

import logging
from typing import Any

from socketio import Manager, RedisManager

from longtail.config import API_PREFIX, Settings
from longtail.redis_connection import REDIS_TIMEOUT_OPTIONS


class DisconnectingManager(Manager):  # type: ignore[misc]
    """Closing a room also disconnects this process's sockets in it."""

    def close_room(self, room: str, namespace: str) -> None:
        for socket_id, _ in list(self.get_participants(namespace, room)):
            self.server.disconnect(socket_id, namespace, ignore_queue=True)
        super().close_room(room, namespace)


class DisconnectingRedisManager(RedisManager, DisconnectingManager):  # type: ignore[misc]
    """RedisManager relays `close_room` to each process, where the second base handles it."""


def create_client_manager(settings: Settings) -> DisconnectingManager:
    if settings.redis_url is None:
        return DisconnectingManager()
    return DisconnectingRedisManager(
        settings.redis_url,
        channel=f"{settings.redis_key_prefix}:sockets",
        redis_options=REDIS_TIMEOUT_OPTIONS,
    )


def build_socket_options(settings: Settings) -> dict[str, Any]:
    return {
        "path": f"{API_PREFIX}/socket",
        "async_mode": "gevent",
        "transports": ["websocket"],
        # A socket authenticates with a token and not a cookie, so its origin grants nothing.
        "cors_allowed_origins": "*",
        "manage_session": False,
        # Devices send nothing but their token.
        "max_http_buffer_size": 4096,
        "client_manager": create_client_manager(settings),
        # The default loggers have handlers of their own, which would bypass the log format.
        "logger": logging.getLogger("socketio"),
        "engineio_logger": logging.getLogger("engineio"),
    }
