"""Creation of notifications.

`title` and `body` are `lazy_gettext` strings, evaluated in each recipient's language.
"""

import uuid

from flask_babel import force_locale
from flask_babel.speaklater import LazyString

from plomada.auth.models import User
from plomada.core.database import db
from plomada.core.realtime import ProjectEvent, emit_to_user
from plomada.core.tasks import enqueue_task
from plomada.notifications.models import Notification, NotificationCategory
from plomada.notifications.tasks import push_notification
from plomada.projects.models import Project


def notify_user(
    user: User,
    project: Project,
    category: NotificationCategory,
    title: LazyString | str,
    body: LazyString | str,
    subject_id: uuid.UUID | None = None,
) -> None:
    with force_locale(user.language):
        notification = Notification(
            id=uuid.uuid4(),
            user_id=user.id,
            project_id=project.id,
            category=category,
            subject_id=subject_id,
            title=str(title),
            body=str(body),
        )
    db.session.add(notification)
    emit_to_user(user.id, "notification:new", ProjectEvent(project_id=project.id))
    enqueue_task(push_notification, notification.id)


def notify_contractor(
    project: Project,
    category: NotificationCategory,
    title: LazyString | str,
    body: LazyString | str,
    subject_id: uuid.UUID | None = None,
) -> None:
    notify_user(project.company.owner, project, category, title, body, subject_id)


def notify_members(
    project: Project,
    category: NotificationCategory,
    title: LazyString | str,
    body: LazyString | str,
    subject_id: uuid.UUID | None = None,
) -> None:
    for member in project.members:
        notify_user(member.user, project, category, title, body, subject_id)
