import uuid
from datetime import datetime

from plomada.core.schemas import RequestSchema, ResponseSchema
from plomada.notifications.models import NotificationCategory


class NotificationResponse(ResponseSchema):
    id: uuid.UUID
    project_id: uuid.UUID
    category: NotificationCategory
    subject_id: uuid.UUID | None
    title: str
    body: str
    created_at: datetime
    read_at: datetime | None


class UnreadNotificationsResponse(ResponseSchema):
    count: int


class NotificationPreferenceRequest(RequestSchema):
    category: NotificationCategory
    is_push_enabled: bool
    is_email_enabled: bool


class NotificationPreferenceResponse(ResponseSchema):
    category: NotificationCategory
    is_push_enabled: bool
    is_email_enabled: bool
    can_email: bool


class NotificationPreferenceListResponse(ResponseSchema):
    items: list[NotificationPreferenceResponse]
