"""Registers a device for live events: a socket that connects with `auth: {token}`."""

from flask_socketio import join_room

from longtail.accounts.sessions import find_session
from longtail.realtime import get_room_name


def register_device(auth: object = None) -> bool:
    """Returns False, which refuses the connection, without a valid token."""
    token = auth.get("token") if isinstance(auth, dict) else None
    session = find_session(token) if isinstance(token, str) else None
    if session is None:
        return False
    join_room(get_room_name(session.profile_id))
    join_room(get_room_name(session.id))
    return True
