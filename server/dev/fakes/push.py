import uuid
from typing import cast

from plomada.core.redis import get_redis
from plomada.notifications.push import SocketPushSender
from plomada.notifications.schemas import NotificationResponse


def _get_key(user_id: uuid.UUID) -> str:
    return f"dev:pushes:{user_id}"


class FakePushSender:
    """Records each push, then emits it over the socket so that the app shows it."""

    def send_push(self, user_id: uuid.UUID, notification: NotificationResponse) -> None:
        get_redis().rpush(_get_key(user_id), notification.model_dump_json(by_alias=False))
        SocketPushSender().send_push(user_id, notification)


def list_pushes(user_id: uuid.UUID) -> list[NotificationResponse]:
    records = cast(list[str], get_redis().lrange(_get_key(user_id), 0, -1))
    return [NotificationResponse.model_validate_json(record) for record in records]
