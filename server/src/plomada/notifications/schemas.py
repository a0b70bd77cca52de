import uuid
from datetime import datetime

from plomada.core.schemas import ResponseSchema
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
