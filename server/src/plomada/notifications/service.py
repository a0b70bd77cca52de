"""Stored notifications.

`title` and `body` are `lazy_gettext` strings, evaluated in each recipient's language.
"""

import uuid

from flask_babel import force_locale
from flask_babel.speaklater import LazyString
from sqlalchemy import ColumnElement, Select, delete, func, select, update

from plomada.auth.models import User
from plomada.core.database import db, get_current_time
from plomada.core.realtime import ProjectEvent, emit_to_user
from plomada.core.tasks import enqueue_task
from plomada.notifications.models import Notification, NotificationCategory
from plomada.notifications.preferences import EMAIL_CATEGORIES
from plomada.notifications.tasks import email_notification, push_notification
from plomada.projects.models import Project
from plomada.projects.signals import member_removed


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
    if category in EMAIL_CATEGORIES:
        enqueue_task(email_notification, notification.id)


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


def select_notifications(user: User) -> Select[Notification]:
    return select(Notification).where(Notification.user_id == user.id)


def count_unread_notifications(user: User) -> int:
    unread = select_notifications(user).where(Notification.read_at.is_(None))
    return db.session.scalars(unread.with_only_columns(func.count(Notification.id))).one()


def mark_notifications_read(user: User, *conditions: ColumnElement[bool]) -> None:
    """Mark those of the user's notifications that meet `conditions`, and tell their phones."""
    marking = (
        update(Notification)
        .where(Notification.user_id == user.id, Notification.read_at.is_(None), *conditions)
        .values(read_at=get_current_time())
    )
    for project_id in set(db.session.scalars(marking.returning(Notification.project_id))):
        emit_to_user(user.id, "notification:read", ProjectEvent(project_id=project_id))


@member_removed.connect
def _delete_member_notifications(project: Project, user: User) -> None:
    db.session.execute(delete(Notification).filter_by(project_id=project.id, user_id=user.id))
