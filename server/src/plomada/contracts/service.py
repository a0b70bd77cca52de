"""Creation of a contract, and edits to its milestones."""

from collections.abc import Sequence
from decimal import Decimal

from flask_babel import gettext as _
from flask_babel import lazy_gettext
from sqlalchemy import select

from plomada.budgets.models import Budget, BudgetKind, BudgetState
from plomada.budgets.service import supersede_sent_budgets
from plomada.contracts.access import find_contract
from plomada.contracts.deposits import apply_deposits
from plomada.contracts.models import Contract, Milestone
from plomada.contracts.notifications import format_euros, notify_of_milestone_plan
from plomada.contracts.schemas import MilestoneRequest, NewContractRequest
from plomada.contracts.transitions import build_stale_milestone_error
from plomada.core.arithmetic import ZERO
from plomada.core.database import db
from plomada.core.errors import ConflictError, InvalidInputError
from plomada.projects.models import Project


def find_approved_budget(project: Project) -> Budget | None:
    return db.session.scalar(
        select(Budget).where(
            Budget.project_id == project.id,
            Budget.kind == BudgetKind.BUDGET,
            Budget.state == BudgetState.APPROVED,
        )
    )


def _check_sum(requests: Sequence[MilestoneRequest], total: Decimal) -> None:
    difference = total - sum((request.amount for request in requests), ZERO)
    if difference == 0:
        return
    amount = format_euros(abs(difference))
    if difference > 0:
        message = _("The milestones are %(amount)s short of the budget total.", amount=amount)
    else:
        message = _("The milestones are %(amount)s over the budget total.", amount=amount)
    raise InvalidInputError("milestone_sum_mismatch", message, "milestones")


def create_contract(project: Project, request: NewContractRequest) -> Contract:
    if find_contract(project):
        raise ConflictError("contract_exists", _("This project already has a contract."))
    budget = find_approved_budget(project)
    if budget is None:
        raise ConflictError("budget_not_approved", _("A contract needs an approved budget."))
    _check_sum(request.milestones, budget.total)

    milestones = [
        Milestone(position=position, title=item.title, amount=item.amount)
        for position, item in enumerate(request.milestones)
    ]
    contract = Contract(project=project, budget=budget, milestones=milestones)
    db.session.add(contract)
    db.session.flush()
    supersede_sent_budgets(project)
    notify_of_milestone_plan(contract, lazy_gettext("Your contract is ready"))
    if request.should_apply_deposits:
        apply_deposits(contract)
    return contract


def _build_locked_error(milestone: Milestone) -> ConflictError:
    message = _("“%(title)s” has a request or a payment and cannot change.", title=milestone.title)
    return ConflictError("milestone_locked", message)


def replace_milestones(contract: Contract, requests: Sequence[MilestoneRequest]) -> None:
    """Make the milestones match `requests`, in which the locked ones must appear unchanged.

    A locked milestone that a deduction reduced to 0 may be left out, and is kept at the end.
    """
    _check_sum(requests, contract.total)
    unlisted_milestones = {milestone.id: milestone for milestone in contract.milestones}
    milestones = []
    for position, request in enumerate(requests):
        if request.id is None:
            milestone = Milestone()
        elif request.id in unlisted_milestones:
            milestone = unlisted_milestones.pop(request.id)
            is_changed = (milestone.title, milestone.amount) != (request.title, request.amount)
            if is_changed and not milestone.is_editable:
                raise _build_locked_error(milestone)
        else:
            raise build_stale_milestone_error()
        milestone.position, milestone.title = position, request.title
        milestone.amount = request.amount
        milestones.append(milestone)

    for milestone in unlisted_milestones.values():
        if milestone.amount == 0:
            milestone.position = len(milestones)
            milestones.append(milestone)
        elif not milestone.is_editable:
            raise _build_locked_error(milestone)
    contract.milestones = milestones
    notify_of_milestone_plan(contract, lazy_gettext("The payment plan changed"))
