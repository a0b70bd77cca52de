"""A budget's state changes. The caller holds the project's lock."""

from datetime import timedelta

from flask_babel import gettext as _
from sqlalchemy import exists, func, select, update

from plomada.auth.models import User
from plomada.budgets import notifications
from plomada.budgets.models import ApprovalChannel, Budget, BudgetKind, BudgetState
from plomada.budgets.signals import budget_approved, budget_sending
from plomada.companies.models import Company
from plomada.contracts.models import Contract
from plomada.core.database import db, get_current_time, get_one_for_update
from plomada.core.errors import ConflictError, InvalidInputError
from plomada.core.realtime import emit_to_project
from plomada.projects.models import Project, ProjectStatus
from plomada.projects.service import check_project_is_open

BUDGET_UPDATED_EVENT = "budget:updated"
DEFAULT_VALIDITY_DAYS = 30


def has_contract(project: Project) -> bool:
    return db.session.scalars(select(exists().where(Contract.project_id == project.id))).one()


def check_is_draft(budget: Budget) -> None:
    if budget.state is not BudgetState.DRAFT:
        message = _("This version was already sent. Copy it to a new draft to change it.")
        raise ConflictError("budget_not_draft", message)


def check_revision(budget: Budget, revision: int) -> None:
    if budget.revision != revision:
        raise ConflictError("revision_conflict", _("This draft was changed on another phone."))


def _check_is_awaiting_answer(budget: Budget) -> None:
    if budget.state is BudgetState.DRAFT:
        raise ConflictError("budget_not_sent", _("Send this version first."))
    if budget.state is BudgetState.SUPERSEDED:
        raise ConflictError("budget_superseded", _("This version was replaced by another one."))
    if budget.state is not BudgetState.SENT:
        raise ConflictError("budget_answered", _("This version was already answered."))


def _supersede_budgets(project: Project, state: BudgetState) -> None:
    db.session.execute(
        update(Budget)
        .where(Budget.project_id == project.id, Budget.state == state)
        .values(state=BudgetState.SUPERSEDED)
    )


def supersede_sent_budgets(project: Project) -> None:
    _supersede_budgets(project, BudgetState.SENT)
    emit_to_project(project.id, BUDGET_UPDATED_EVENT)


def _allocate_number(project: Project) -> int:
    highest_number = select(func.max(Budget.number))
    if number := db.session.scalar(highest_number.where(Budget.project_id == project.id)):
        return number
    # The project's lock does not stop another project of the company from taking the number.
    get_one_for_update(select(Company).where(Company.id == project.company_id))
    company_number = highest_number.join(Project).where(Project.company_id == project.company_id)
    return (db.session.scalar(company_number) or 0) + 1


def mark_as_sent(budget: Budget, validity_days: int = DEFAULT_VALIDITY_DAYS) -> None:
    """Number the budget, and copy into it the details that later edits must not change."""
    project, company = budget.project, budget.project.company
    budget.number = _allocate_number(project)
    budget.state = BudgetState.SENT
    budget.sent_at = get_current_time()
    budget.valid_until = company.get_local_date() + timedelta(days=validity_days)
    budget.terms = company.terms
    budget.company_name = company.name
    budget.company_tax_id = company.tax_id
    budget.company_address = company.address
    budget.company_phone = company.phone
    budget.client_name = project.client.name
    budget.project_name = project.name
    budget.project_address = project.address


def mark_as_approved(budget: Budget, approver: User, channel: ApprovalChannel) -> None:
    budget.state = BudgetState.APPROVED
    budget.approved_at = get_current_time()
    budget.approval_channel = channel
    budget.approver_id = approver.id
    budget.approver_name = approver.name


def send_budget(budget: Budget, revision: int, validity_days: int) -> None:
    project = budget.project
    check_is_draft(budget)
    check_revision(budget, revision)
    check_project_is_open(project)
    if not budget.lines:
        raise InvalidInputError("budget_empty", _("Add at least one line before sending."))
    if budget.kind is BudgetKind.BUDGET and has_contract(project):
        message = _("This project has a contract. Send the changes as a change order.")
        raise ConflictError("contract_exists", message)

    budget_sending.send(budget)
    supersede_sent_budgets(project)
    mark_as_sent(budget, validity_days)
    if project.status is ProjectStatus.DRAFT:
        project.status = ProjectStatus.QUOTED
    notifications.notify_budget_sent(budget)


def approve_budget(budget: Budget, approver: User, channel: ApprovalChannel) -> None:
    project = budget.project
    _check_is_awaiting_answer(budget)
    check_project_is_open(project)

    if budget.kind is BudgetKind.BUDGET:
        _supersede_budgets(project, BudgetState.APPROVED)
    mark_as_approved(budget, approver, channel)
    project.status = ProjectStatus.IN_PROGRESS
    budget_approved.send(budget)

    emit_to_project(project.id, BUDGET_UPDATED_EVENT)
    if channel is ApprovalChannel.APP:
        notifications.notify_budget_approved(budget)
    else:
        notifications.notify_approval_recorded(budget)


def reject_budget(budget: Budget, reason: str) -> None:
    _check_is_awaiting_answer(budget)
    budget.state = BudgetState.REJECTED
    budget.rejected_at = get_current_time()
    budget.rejection_reason = reason
    emit_to_project(budget.project_id, BUDGET_UPDATED_EVENT)
    notifications.notify_budget_rejected(budget)
