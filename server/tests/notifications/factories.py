from plomada.core.transaction import commit_transaction
from plomada.notifications.models import NotificationCategory
from plomada.notifications.service import notify_user


def create_notification(user, project, category=NotificationCategory.BUDGET, title="Budget ready"):
    notify_user(user, project, category, title, "Have a look.")
    commit_transaction()


def list_notifications(caller):
    return caller.get("/notifications").json["items"]


def count_unread(caller):
    return caller.get("/notifications/unread-count").json["count"]
