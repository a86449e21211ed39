"""Socket.IO notifications. They carry no content; the app reacts with a pull."""

from flask import Flask, current_app
from flask_socketio import SocketIO, join_room
from socketio.exceptions import ConnectionRefusedError
from sqlalchemy import select

from roamink.auth.installs import BoundInstall, find_install
from roamink.database import db
from roamink.errors import ErrorCode, log_exception
from roamink.models import Install
from roamink.settings import Settings

CHANGE_EVENT = "changed"
MAX_PACKET_BYTES = 4096


def handle_connect(auth: object = None) -> None:
    install = find_install(auth.get("token") if isinstance(auth, dict) else None)
    if install is None:
        raise ConnectionRefusedError(ErrorCode.UNAUTHORIZED.value)
    # A room per install, not per journal: a socket that outlives its sign-in receives nothing.
    join_room(install.token_hash)


def handle_socket_error(error: BaseException) -> None:
    log_exception(error)
    raise ConnectionRefusedError(ErrorCode.SERVICE_UNAVAILABLE.value)


def init_events(app: Flask, settings: Settings) -> None:
    socketio = SocketIO(  # type: ignore[call-arg]  # The stubs lack transports.
        app,
        async_mode="gevent",
        transports=["websocket"],
        message_queue=settings.redis_url.get_secret_value() if settings.redis_url else None,
        max_http_buffer_size=MAX_PACKET_BYTES,
        # React Native sends an Origin of its own choice. No cookie authenticates a socket.
        cors_allowed_origins="*",
    )
    socketio.on_event("connect", handle_connect)
    socketio.on_error_default(handle_socket_error)


def find_peer_rooms(install: BoundInstall) -> list[str]:
    """Return the rooms of the other installs of the journal."""
    query = select(Install.token_hash).where(
        Install.journal_id == install.journal_id, Install.token_hash != install.token_hash
    )
    return list(db.session.scalars(query))


def emit_change(rooms: list[str]) -> None:
    """Emit in the background, so that an unreachable Redis cannot delay or fail the request."""
    # Socket.IO treats an empty list of rooms as a broadcast.
    if rooms:
        socketio = current_app.extensions["socketio"]
        socketio.start_background_task(socketio.emit, CHANGE_EVENT, to=rooms)
