"""The Activity of the demo accounts, from the records that the other seeders made."""

from datetime import timedelta

import time_machine
from sqlalchemy import func, select, update

from dev.demo.firm import DemoFirm
from plomada.budgets.models import ApprovalChannel, Budget
from plomada.budgets.notifications import notify_budget_approved, notify_budget_sent
from plomada.core.database import db, get_current_time
from plomada.messages.models import Message
from plomada.notifications.models import Notification, NotificationCategory
from plomada.notifications.service import notify_members
from plomada.reports.models import Report

UNREAD_PERIOD = timedelta(days=3)


def _notify_of_budgets() -> None:
    for budget in db.session.scalars(select(Budget)).all():
        if budget.sent_at:
            with time_machine.travel(budget.sent_at):
                notify_budget_sent(budget)
                db.session.flush()
        if budget.approved_at and budget.approval_channel is ApprovalChannel.APP:
            with time_machine.travel(budget.approved_at):
                notify_budget_approved(budget)
                db.session.flush()


def _notify_of_reports(firm: DemoFirm) -> None:
    for project, _plan in firm.projects:
        for report in db.session.scalars(select(Report).filter_by(project_id=project.id)).all():
            title = f"{project.name} is {report.percent_complete}% complete"
            with time_machine.travel(report.published_at):
                notify_members(project, NotificationCategory.REPORT, title, report.text, report.id)
                db.session.flush()


def _backdate_message_notifications() -> None:
    last_received_at = select(func.max(Message.sent_at)).where(
        Message.project_id == Notification.project_id, Message.sender_id != Notification.user_id
    )
    db.session.execute(
        update(Notification)
        .where(Notification.category == NotificationCategory.MESSAGE)
        .values(created_at=last_received_at.scalar_subquery())
    )


def seed_notifications(firm: DemoFirm) -> None:
    _notify_of_budgets()
    _notify_of_reports(firm)
    _backdate_message_notifications()
    db.session.execute(
        update(Notification)
        .where(
            Notification.category != NotificationCategory.MESSAGE,
            Notification.created_at < get_current_time() - UNREAD_PERIOD,
        )
        .values(read_at=Notification.created_at)
    )
