"""Socket.IO rooms and events. Everything here takes effect after the transaction commits."""

import uuid
from datetime import timedelta
from typing import cast

from flask import current_app
from flask_socketio import SocketIO

from plomada.core.redis import get_redis
from plomada.core.schemas import ResponseSchema
from plomada.core.transaction import call_after_commit
from socketio import Server

SOCKET_REGISTRY_LIFETIME = timedelta(days=30)

socketio = SocketIO()


class ProjectEvent(ResponseSchema):
    """Tells the app which project to fetch again."""

    project_id: uuid.UUID


def get_socket_server() -> Server:
    return cast(Server, current_app.extensions["socketio"].server)


def get_project_room(project_id: uuid.UUID) -> str:
    return f"project:{project_id}"


def get_user_room(user_id: uuid.UUID) -> str:
    return f"user:{user_id}"


def _emit_after_commit(event: str, payload: ResponseSchema, room: str) -> None:
    data = payload.model_dump(mode="json")
    call_after_commit(lambda: socketio.emit(event, data, to=room))


def emit_to_project(
    project_id: uuid.UUID, event: str, payload: ResponseSchema | None = None
) -> None:
    """Both roles share the room, so `payload` holds only what a client may see."""
    payload = payload or ProjectEvent(project_id=project_id)
    _emit_after_commit(event, payload, get_project_room(project_id))


def emit_to_user(user_id: uuid.UUID, event: str, payload: ResponseSchema) -> None:
    _emit_after_commit(event, payload, get_user_room(user_id))


def _get_registry_key(user_id: uuid.UUID) -> str:
    return f"sockets:{user_id}"


def register_socket(user_id: uuid.UUID, session_id: uuid.UUID, socket_id: str) -> None:
    """Record the socket, so that any process can find it by user."""
    key = _get_registry_key(user_id)
    pipeline = get_redis().pipeline()
    pipeline.hset(key, socket_id, str(session_id))
    pipeline.expire(key, SOCKET_REGISTRY_LIFETIME)
    pipeline.execute()


def unregister_socket(user_id: uuid.UUID, socket_id: str) -> None:
    get_redis().hdel(_get_registry_key(user_id), socket_id)


def _list_socket_ids(user_id: uuid.UUID, session_id: uuid.UUID | None = None) -> list[str]:
    sockets = cast(dict[str, str], get_redis().hgetall(_get_registry_key(user_id)))
    return [
        socket_id
        for socket_id, socket_session_id in sockets.items()
        if session_id is None or socket_session_id == str(session_id)
    ]


def add_to_project_room(user_id: uuid.UUID, project_id: uuid.UUID) -> None:
    def enter_room() -> None:
        for socket_id in _list_socket_ids(user_id):
            get_socket_server().enter_room(socket_id, get_project_room(project_id), namespace="/")

    call_after_commit(enter_room)


def disconnect_sockets(user_id: uuid.UUID, session_id: uuid.UUID | None = None) -> None:
    """Disconnect the sockets of `session_id`, or all of the user's."""

    def disconnect() -> None:
        for socket_id in _list_socket_ids(user_id, session_id):
            get_socket_server().disconnect(socket_id, namespace="/")

    call_after_commit(disconnect)
