import uuid

from flask import Blueprint

from plomada.auth.context import get_current_user
from plomada.auth.models import Role
from plomada.core.database import get_one
from plomada.core.endpoint import endpoint
from plomada.core.pagination import Page, PageQuery, fetch_page
from plomada.notifications import preferences, service
from plomada.notifications.models import Notification
from plomada.notifications.schemas import (
    NotificationPreferenceListResponse,
    NotificationPreferenceRequest,
    NotificationResponse,
    UnreadNotificationsResponse,
)

blueprint = Blueprint("notifications", __name__)


@blueprint.get("/notifications")
@endpoint(Role.CONTRACTOR, Role.CLIENT)
def list_notifications(query: PageQuery) -> Page[NotificationResponse]:
    """List the caller's notifications, newest first."""
    notifications = service.select_notifications(get_current_user())
    return fetch_page(Page[NotificationResponse], notifications, query, Notification.created_at)


@blueprint.get("/notifications/unread-count")
@endpoint(Role.CONTRACTOR, Role.CLIENT)
def count_unread_notifications() -> UnreadNotificationsResponse:
    """Count the caller's unread notifications."""
    return UnreadNotificationsResponse(count=service.count_unread_notifications(get_current_user()))


@blueprint.post("/notifications/<uuid:notification_id>/read")
@endpoint(Role.CONTRACTOR, Role.CLIENT)
def mark_notification_read(notification_id: uuid.UUID) -> None:
    """Mark one notification as read."""
    user, is_requested = get_current_user(), Notification.id == notification_id
    get_one(service.select_notifications(user).where(is_requested))
    service.mark_notifications_read(user, is_requested)


@blueprint.post("/notifications/read-all")
@endpoint(Role.CONTRACTOR, Role.CLIENT)
def mark_all_notifications_read() -> None:
    """Mark all of the caller's notifications as read."""
    service.mark_notifications_read(get_current_user())


@blueprint.get("/notification-preferences")
@endpoint(Role.CONTRACTOR, Role.CLIENT)
def list_notification_preferences() -> NotificationPreferenceListResponse:
    """List the switches of each category that the caller's role receives."""
    items = preferences.list_preferences(get_current_user())
    return NotificationPreferenceListResponse(items=items)


@blueprint.put("/notification-preferences")
@endpoint(Role.CONTRACTOR, Role.CLIENT)
def save_notification_preference(json: NotificationPreferenceRequest) -> None:
    """Replace the switches of one category."""
    preferences.save_preference(get_current_user(), json)
