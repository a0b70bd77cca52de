"""The Socket.IO server: its handshake, its access checks and the decorator of its events."""

import logging
import time
from collections.abc import Callable
from contextlib import suppress
from dataclasses import dataclass
from http import HTTPStatus
from typing import Any, Literal, TypeVar
from urllib.parse import urlsplit

from flask import Flask, current_app, request, session
from flask.ctx import AppContext
from flask_babel import force_locale
from flask_jwt_extended import decode_token
from flask_socketio import disconnect, join_room
from limits import parse
from pydantic import ValidationError
from redis import RedisError
from sqlalchemy.exc import OperationalError
from werkzeug.exceptions import TooManyRequests

from plomada.auth.models import User
from plomada.auth.sessions import authenticate_token
from plomada.core.database import db
from plomada.core.errors import ServiceUnavailableError, UnauthorizedError
from plomada.core.rate_limits import limiter
from plomada.core.realtime import (
    get_project_room,
    get_socket_server,
    get_user_room,
    register_socket,
    socketio,
    unregister_socket,
)
from plomada.core.schemas import RequestSchema, ResponseSchema
from plomada.core.socket_manager import SocketManager
from plomada.core.transaction import commit_transaction
from plomada.core.validation import convert_validation_error
from plomada.projects.access import select_visible_project_ids

MAX_EVENT_BYTES = 64 * 1024
ACCESS_CHECK_INTERVAL_SECONDS = 60.0

RequestT = TypeVar("RequestT", bound=RequestSchema)
EventHandler = Callable[[User, RequestT], ResponseSchema]

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class SocketOptions:
    async_mode: Literal["threading", "gevent"] = "threading"
    extra_origins: tuple[str, ...] = ()


def _get_socket_id() -> str:
    return str(request.sid)  # type: ignore[attr-defined]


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
def forget_socket(_reason: object = None) -> None:
    # A stale entry is harmless, and expires with the registry.
    with suppress(RedisError):
        unregister_socket(session["user_id"], _get_socket_id())


def _check_rate_limit(user: User, event: str, rate_limit: str) -> None:
    try:
        is_within_limit = limiter.limiter.hit(parse(rate_limit), event, str(user.id))
    except RedisError as error:
        raise ServiceUnavailableError from error
    if not is_within_limit:
        raise TooManyRequests


def _parse_payload(request_type: type[RequestT], payload: object) -> RequestT:
    try:
        return request_type.model_validate(payload)
    except ValidationError as error:
        raise convert_validation_error(error) from error


def socket_endpoint(
    event: str, request_type: type[RequestT], rate_limit: str
) -> Callable[[EventHandler[RequestT]], EventHandler[RequestT]]:
    """Handle `event` like a route: check the token and `rate_limit`, validate, and commit.

    The acknowledgement is the `{status, body}` that a route would answer. A socket whose token is
    no longer valid is disconnected instead.
    """

    def decorate(handler: EventHandler[RequestT]) -> EventHandler[RequestT]:
        @socketio.on(event)
        def handle_event(payload: object = None, *_extra: object) -> dict[str, object] | None:
            try:
                user, _session_id = authenticate_token(session["token"])
            except UnauthorizedError:
                disconnect()
                return None

            with force_locale(user.language):
                try:
                    _check_rate_limit(user, event, rate_limit)
                    result = handler(user, _parse_payload(request_type, payload))
                    commit_transaction()
                except Exception as error:
                    # Raises again an error that the application has no handler for.
                    response = current_app.make_response(current_app.handle_user_exception(error))
                    return {"status": response.status_code, "body": response.json}
            return {"status": HTTPStatus.OK, "body": result.model_dump(mode="json")}

        return handler

    return decorate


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
