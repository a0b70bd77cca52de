"""A thread has one notification per recipient, which each new message replaces."""

from flask_babel import force_locale, ngettext
from sqlalchemy import delete

from plomada.core.database import db
from plomada.messages.models import Message
from plomada.messages.read_marks import count_unread_messages, list_thread_users
from plomada.notifications.models import Notification, NotificationCategory
from plomada.notifications.service import notify_user
from plomada.projects.models import Project

EXCERPT_LENGTH = 140


def notify_of_message(project: Project, message: Message) -> None:
    recipients = [user for user in list_thread_users(project) if user.id != message.sender_id]
    db.session.execute(
        delete(Notification).where(
            Notification.project_id == project.id,
            Notification.category == NotificationCategory.MESSAGE,
            Notification.user_id.in_(user.id for user in recipients),
        )
    )

    text = " ".join(message.text.split())
    excerpt = text if len(text) <= EXCERPT_LENGTH else f"{text[:EXCERPT_LENGTH]}…"
    for user in recipients:
        with force_locale(user.language):
            title = ngettext(
                "%(num)d new message in %(project)s",
                "%(num)d new messages in %(project)s",
                count_unread_messages(user)[project.id],
                project=project.name,
            )
        body = f"{message.sender_name}: {excerpt}"
        notify_user(user, project, NotificationCategory.MESSAGE, title, body)
