"""Socket.IO events. They carry only identifiers; the app fetches the records over HTTP."""

from collections.abc import Callable, Iterable
from functools import partial
from uuid import UUID

from sqlalchemy import event
from sqlalchemy.orm import Session

from longtail.extensions import db, socketio

CALLBACKS_KEY = "after_commit_callbacks"
NAMESPACE = "/"


def get_room_name(member_or_session_id: UUID) -> str:
    return str(member_or_session_id)


def run_after_commit(callback: Callable[[], object]) -> None:
    db.session.info.setdefault(CALLBACKS_KEY, []).append(callback)


def emit_after_commit(name: str, payload: dict[str, object], member_ids: Iterable[UUID]) -> None:
    """Send the event once the records that it names can be read."""
    rooms = [get_room_name(member_id) for member_id in member_ids]
    # An empty list of rooms would broadcast to every socket.
    if rooms:
        data = {key: str(value) for key, value in payload.items()}
        run_after_commit(partial(socketio.emit, name, data, to=rooms))  # type: ignore[arg-type]


def disconnect_after_commit(member_or_session_id: UUID) -> None:
    """Disconnect the room's sockets on every web process; see `DisconnectingManager`."""
    run_after_commit(partial(socketio.close_room, get_room_name(member_or_session_id), NAMESPACE))


@event.listens_for(Session, "after_commit")
def run_callbacks(session: Session) -> None:
    for callback in session.info.pop(CALLBACKS_KEY, []):
        callback()


@event.listens_for(Session, "after_rollback")
def discard_callbacks(session: Session) -> None:
    session.info.pop(CALLBACKS_KEY, None)
