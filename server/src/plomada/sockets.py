"""The Socket.IO server: its handshake and its periodic access checks."""

import logging
import time
from contextlib import suppress
from dataclasses import dataclass
from typing import Any, Literal, Protocol, cast
from urllib.parse import urlsplit

from flask import Flask, current_app, request, session
from flask.ctx import AppContext
from flask_jwt_extended import decode_token
from flask_socketio import join_room
from redis import RedisError
from sqlalchemy.exc import OperationalError

from plomada.auth.models import User
from plomada.auth.sessions import authenticate_token
from plomada.core.database import db
from plomada.core.errors import UnauthorizedError
from plomada.core.realtime import (
    get_project_room,
    get_socket_server,
    get_user_room,
    register_socket,
    socketio,
    unregister_socket,
)
from plomada.core.socket_manager import SocketManager
from plomada.projects.access import select_visible_project_ids

MAX_EVENT_BYTES = 64 * 1024
ACCESS_CHECK_INTERVAL_SECONDS = 60.0


logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class SocketOptions:
    async_mode: Literal["threading", "gevent"] = "threading"
    extra_origins: tuple[str, ...] = ()


class SocketRequest(Protocol):
    """Flask-SocketIO adds `sid` to the request of each event."""

    sid: str


def _get_socket_id() -> str:
    return cast(SocketRequest, request).sid


def _list_allowed_rooms(user: User) -> list[str]:
    project_ids = db.session.scalars(select_visible_project_ids(user))
    return [get_user_room(user.id), *map(get_project_room, project_ids)]


def _has_access(socket_id: str, token: str) -> bool:
    joined_rooms = set(get_socket_server().rooms(socket_id))
    try:
        user, _session_id = authenticate_token(token)
        return joined_rooms <= {socket_id, *_list_allowed_rooms(user)}
    except (UnauthorizedError, OperationalError):
        return False


def _watch_access(context: AppContext, socket_id: str, token: str, expires_at: float) -> None:
    """Disconnect when `token` expires, or after a revocation that Redis did not deliver."""
    with context:
        server = get_socket_server()
    while True:
        server.sleep(min(ACCESS_CHECK_INTERVAL_SECONDS, max(expires_at - time.time(), 1)))
        if not server.manager.is_connected(socket_id, "/"):
            return
        with context:
            if not _has_access(socket_id, token):
                server.disconnect(socket_id, ignore_queue=True)


@socketio.on("connect")
def accept_socket(auth: object = None) -> bool:
    """Check the handshake's token, and join the user's room and that of each of their projects."""
    token, socket_id = str(auth.get("token") if isinstance(auth, dict) else None), _get_socket_id()
    try:
        user, session_id = authenticate_token(token)
        register_socket(user.id, session_id, socket_id)
    except UnauthorizedError:
        return False
    except (RedisError, OperationalError):
        logger.exception("A backing service is unavailable for a handshake")
        return False

    session.update(token=token, user_id=user.id)
    for room in _list_allowed_rooms(user):
        join_room(room)
    socketio.start_background_task(
        _watch_access, current_app.app_context(), socket_id, token, decode_token(token)["exp"]
    )
    return True


@socketio.on("disconnect")
def handle_disconnect(_reason: object = None) -> None:
    # A stale entry is harmless, and expires with the registry.
    with suppress(RedisError):
        unregister_socket(session["user_id"], _get_socket_id())


def init_sockets(app: Flask, redis_url: str, options: SocketOptions) -> None:
    def is_allowed_origin(origin: str | None, environ: dict[str, str]) -> bool:
        # React Native sends the server's own address as the origin.
        return origin in options.extra_origins or urlsplit(origin).netloc == environ["HTTP_HOST"]

    server_options: dict[str, Any] = {
        "client_manager": SocketManager(redis_url),
        "async_mode": options.async_mode,
        "async_handlers": False,
        "cors_allowed_origins": is_allowed_origin,
        "max_http_buffer_size": MAX_EVENT_BYTES,
        "transports": ["websocket"],
    }
    socketio.init_app(app, **server_options)
