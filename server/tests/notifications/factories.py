from sqlalchemy import select

from plomada.core.database import db
from plomada.core.transaction import commit_transaction
from plomada.notifications.models import Notification, NotificationCategory
from plomada.notifications.service import notify_user


def create_notification(user, project, category=NotificationCategory.BUDGET, title="Budget ready"):
    notify_user(user, project, category, title, "Have a look.")
    commit_transaction()


def list_notifications(caller):
    return caller.get("/notifications").json["items"]


def count_unread(caller):
    return caller.get("/notifications/unread-count").json["count"]


def list_notification_titles(user):
    titles = select(Notification.title).where(Notification.user_id == user.id)
    return db.session.scalars(titles.order_by(Notification.created_at)).all()
