"""Delivery of a notification to a user's phones."""

import uuid
from typing import Protocol

from plomada.core.realtime import emit_to_user
from plomada.notifications.schemas import NotificationResponse


class PushSender(Protocol):
    def send_push(self, user_id: uuid.UUID, notification: NotificationResponse) -> None: ...


class SocketPushSender:
    """Reaches the phones on which the app is running."""

    def send_push(self, user_id: uuid.UUID, notification: NotificationResponse) -> None:
        emit_to_user(user_id, "notification:push", notification)
