import uuid

from celery import shared_task

from plomada.core.database import db
from plomada.notifications.models import Notification
from plomada.notifications.schemas import NotificationResponse
from plomada.services import get_services


@shared_task
def push_notification(notification_id: str) -> None:
    if notification := db.session.get(Notification, uuid.UUID(notification_id)):
        payload = NotificationResponse.model_validate(notification)
        get_services().push_sender.send_push(notification.user_id, payload)
