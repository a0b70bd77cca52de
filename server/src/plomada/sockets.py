"""The Socket.IO server and its handshake."""

from dataclasses import dataclass
from typing import Any, Literal
from urllib.parse import urlsplit

from flask import Flask, request, session
from flask_socketio import join_room
from socketio import RedisManager

from plomada.auth.sessions import authenticate_token
from plomada.core.database import db
from plomada.core.errors import UnauthorizedError
from plomada.core.realtime import (
    get_project_room,
    get_user_room,
    register_socket,
    socketio,
    unregister_socket,
)
from plomada.projects.access import select_visible_project_ids

MAX_EVENT_BYTES = 64 * 1024


@dataclass(frozen=True)
class SocketOptions:
    async_mode: Literal["threading", "gevent"] = "threading"
    extra_origins: tuple[str, ...] = ()


def _get_socket_id() -> str:
    return str(request.sid)  # type: ignore[attr-defined]


@socketio.on("connect")
def accept_socket(auth: object = None) -> bool:
    """Check the handshake's token, and join the user's room and that of each of their projects."""
    token = auth.get("token") if isinstance(auth, dict) else None
    try:
        user, session_id = authenticate_token(str(token))
    except UnauthorizedError:
        return False

    session.update(token=token, user_id=user.id)
    register_socket(user.id, session_id, _get_socket_id())
    join_room(get_user_room(user.id))
    for project_id in db.session.scalars(select_visible_project_ids(user)):
        join_room(get_project_room(project_id))
    return True


@socketio.on("disconnect")
def forget_socket(_reason: object = None) -> None:
    unregister_socket(session["user_id"], _get_socket_id())


def init_sockets(app: Flask, redis_url: str, options: SocketOptions) -> None:
    def is_allowed_origin(origin: str | None, environ: dict[str, str]) -> bool:
        # React Native sends the server's own address as the origin.
        return origin in options.extra_origins or urlsplit(origin).netloc == environ["HTTP_HOST"]

    # Redis pub/sub ignores database numbers, so the channel carries it.
    channel = f"socketio{urlsplit(redis_url).path}"
    server_options: dict[str, Any] = {
        "client_manager": RedisManager(redis_url, channel=channel),
        "async_mode": options.async_mode,
        "async_handlers": False,
        "cors_allowed_origins": is_allowed_origin,
        "max_http_buffer_size": MAX_EVENT_BYTES,
        "transports": ["websocket"],
    }
    socketio.init_app(app, **server_options)
