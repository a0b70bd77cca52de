"""The recipients and the text of each contract notification."""

import uuid
from collections.abc import Callable
from decimal import Decimal

from flask_babel import format_currency, lazy_gettext
from flask_babel.speaklater import LazyString

from plomada.contracts.models import Contract, Mandate, MandateStatus, Milestone, MilestoneEvent
from plomada.contracts.models import MilestoneAction as Action
from plomada.core.realtime import emit_to_project
from plomada.notifications.models import NotificationCategory
from plomada.notifications.service import notify_contractor, notify_members, notify_user
from plomada.projects.models import Project

Notifier = Callable[[Project, NotificationCategory, LazyString, LazyString, uuid.UUID], None]

_CLIENTS: list[Notifier] = [notify_members]
_CONTRACTOR: list[Notifier] = [notify_contractor]

# The start of a collection and a deduction follow an approval, which has its own notification.
MILESTONE_NOTIFICATIONS = {
    Action.REQUEST: (lazy_gettext("Payment requested"), _CLIENTS),
    Action.CANCEL_REQUEST: (lazy_gettext("Payment request cancelled"), _CLIENTS),
    Action.APPROVE: (lazy_gettext("Payment approved"), _CONTRACTOR),
    Action.DISPUTE: (lazy_gettext("Payment disputed"), _CONTRACTOR),
    Action.CONFIRM_DEBIT: (lazy_gettext("Payment collected"), _CLIENTS + _CONTRACTOR),
    Action.FAIL_DEBIT: (lazy_gettext("Payment failed"), _CLIENTS + _CONTRACTOR),
    Action.RETURN_DEBIT: (lazy_gettext("Payment returned by the bank"), _CLIENTS + _CONTRACTOR),
    Action.RECORD_PAYMENT: (lazy_gettext("Payment recorded"), _CLIENTS),
    Action.REVERSE_PAYMENT: (lazy_gettext("Payment reversed"), _CLIENTS),
}
MANDATE_TITLES = {
    MandateStatus.ACTIVE: lazy_gettext("Direct debit is active"),
    MandateStatus.FAILED: lazy_gettext("The bank refused the direct debit"),
    MandateStatus.CANCELLED: lazy_gettext("Direct debit cancelled"),
}


def format_euros(amount: Decimal) -> LazyString:
    return LazyString(format_currency, amount, "EUR")


def emit_contract_update(contract: Contract) -> None:
    emit_to_project(contract.project_id, "milestone:updated")


def notify_of_milestone_event(milestone: Milestone, event: MilestoneEvent) -> None:
    emit_contract_update(milestone.contract)
    if event.action not in MILESTONE_NOTIFICATIONS:
        return
    title, notifiers = MILESTONE_NOTIFICATIONS[event.action]
    project = milestone.contract.project
    body = lazy_gettext(
        "%(amount)s for “%(milestone)s” in %(project)s.",
        amount=format_euros(event.amount),
        milestone=milestone.title,
        project=project.name,
    )
    for notify in notifiers:
        notify(project, NotificationCategory.PAYMENT, title, body, milestone.id)


def notify_of_milestone_plan(contract: Contract, title: LazyString) -> None:
    emit_contract_update(contract)
    body = lazy_gettext("See the milestones of %(project)s.", project=contract.project.name)
    notify_members(contract.project, NotificationCategory.PAYMENT, title, body)


def notify_of_mandate_status(mandate: Mandate) -> None:
    emit_contract_update(mandate.contract)
    project, title = mandate.contract.project, MANDATE_TITLES[mandate.status]
    body = lazy_gettext(
        "Account ending in %(digits)s, for %(project)s.",
        digits=mandate.last_digits,
        project=project.name,
    )
    notify_contractor(project, NotificationCategory.PAYMENT, title, body)
    for member in project.members:
        if member.user_id == mandate.holder_id:
            notify_user(member.user, project, NotificationCategory.PAYMENT, title, body)
