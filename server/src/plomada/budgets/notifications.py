"""The recipients and the text of each budget notification."""

from flask_babel import lazy_gettext
from flask_babel.speaklater import LazyString

from plomada.budgets.models import Budget, BudgetKind
from plomada.notifications.models import NotificationCategory
from plomada.notifications.service import notify_contractor, notify_members


def _select_title(
    budget: Budget, budget_title: LazyString, change_order_title: LazyString
) -> LazyString:
    return budget_title if budget.kind is BudgetKind.BUDGET else change_order_title


def _get_approval_title(budget: Budget) -> LazyString:
    return _select_title(
        budget,
        lazy_gettext("Budget v%(version)s approved", version=budget.version),
        lazy_gettext("Change order %(version)s approved", version=budget.version),
    )


def notify_budget_sent(budget: Budget) -> None:
    title = _select_title(
        budget,
        lazy_gettext("Budget v%(version)s is ready", version=budget.version),
        lazy_gettext("Change order %(version)s is ready", version=budget.version),
    )
    body = lazy_gettext(
        "%(company)s is waiting for your answer on %(project)s.",
        company=budget.company_name,
        project=budget.project.name,
    )
    notify_members(budget.project, NotificationCategory.BUDGET, title, body, budget.id)


def notify_budget_approved(budget: Budget) -> None:
    body = lazy_gettext(
        "%(name)s approved it for %(project)s.",
        name=budget.approver_name,
        project=budget.project.name,
    )
    title = _get_approval_title(budget)
    notify_contractor(budget.project, NotificationCategory.BUDGET, title, body, budget.id)


def notify_approval_recorded(budget: Budget) -> None:
    body = lazy_gettext(
        "%(company)s recorded your approval for %(project)s.",
        company=budget.company_name,
        project=budget.project.name,
    )
    title = _get_approval_title(budget)
    notify_members(budget.project, NotificationCategory.BUDGET, title, body, budget.id)


def notify_budget_rejected(budget: Budget) -> None:
    title = _select_title(
        budget,
        lazy_gettext("Budget v%(version)s rejected", version=budget.version),
        lazy_gettext("Change order %(version)s rejected", version=budget.version),
    )
    body = f"{budget.project.name}: {budget.rejection_reason}"
    notify_contractor(budget.project, NotificationCategory.BUDGET, title, body, budget.id)
