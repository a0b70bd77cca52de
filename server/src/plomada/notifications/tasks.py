"""Delivery. Each task reads the recipient's switches and address at the time that it runs."""

import uuid

from celery import shared_task
from flask_babel import force_locale
from flask_babel import gettext as _
from flask_mail import Message

from plomada.core.database import db
from plomada.notifications.models import Notification
from plomada.notifications.preferences import get_preference
from plomada.notifications.schemas import NotificationResponse
from plomada.services import get_services


@shared_task
def push_notification(notification_id: str) -> None:
    notification = db.session.get(Notification, uuid.UUID(notification_id))
    if notification is None or notification.read_at is not None:
        return
    if get_preference(notification.user, notification.category).is_push_enabled:
        payload = NotificationResponse.model_validate(notification)
        get_services().push_sender.send_push(notification.user_id, payload)


def _should_email(notification: Notification) -> bool:
    user = notification.user
    return (
        user.is_email_confirmed
        and user.deletion_requested_at is None
        and get_preference(user, notification.category).is_email_enabled
    )


def _compose_email(notification: Notification) -> Message:
    # A header cannot hold the line breaks that a user may type into a name.
    subject = " ".join(f"{notification.title} · {notification.project.name}".split())
    with force_locale(notification.user.language):
        footer = _("Open Plomada to see it. You can turn these e-mails off in Settings.")
    body = f"{notification.title}\n\n{notification.body}\n\n{footer}"
    return Message(subject, [notification.user.email], body=body)


@shared_task(autoretry_for=(OSError,), retry_backoff=True, max_retries=12)
def email_notification(notification_id: str) -> None:
    notification = db.session.get(Notification, uuid.UUID(notification_id))
    if notification is not None and _should_email(notification):
        get_services().mailer.send_message(_compose_email(notification))
