"""The effect of a change order on the milestones."""

from decimal import Decimal

from flask_babel import force_locale
from flask_babel import gettext as _

from plomada.budgets.models import Budget, BudgetKind
from plomada.contracts.access import get_contract
from plomada.contracts.models import Contract, Milestone, MilestoneAction, MilestoneState
from plomada.contracts.notifications import emit_contract_update, format_euros
from plomada.contracts.transitions import apply_transition
from plomada.core.arithmetic import ZERO
from plomada.core.errors import ConflictError


def _list_pending_milestones(contract: Contract) -> list[Milestone]:
    return [item for item in contract.milestones if item.state is MilestoneState.PENDING]


def check_deduction(budget: Budget) -> None:
    if budget.kind is not BudgetKind.CHANGE_ORDER:
        return
    pending_milestones = _list_pending_milestones(get_contract(budget.project))
    deductible_amount = sum((milestone.balance for milestone in pending_milestones), ZERO)
    if -budget.total > deductible_amount:
        message = _(
            "This deduction is more than the %(amount)s left in milestones not yet requested.",
            amount=format_euros(deductible_amount),
        )
        raise ConflictError("deduction_not_covered", message)


def _append_milestone(contract: Contract, change_order: Budget) -> None:
    with force_locale(contract.project.company.owner.language):
        title = change_order.title or _("Change order %(number)s", number=change_order.version)
    position = max((milestone.position for milestone in contract.milestones), default=-1) + 1
    contract.milestones.append(
        Milestone(
            position=position,
            title=title,
            amount=change_order.total,
            change_order_id=change_order.id,
        )
    )


def _deduct_amount(contract: Contract, amount: Decimal) -> None:
    for milestone in reversed(_list_pending_milestones(contract)):
        deduction = min(amount, milestone.balance)
        amount -= deduction
        if deduction == milestone.amount and milestone.is_editable:
            contract.milestones.remove(milestone)
        elif deduction > 0:
            milestone.amount -= deduction
            apply_transition(milestone, MilestoneAction.APPLY_DEDUCTION, deduction)


def apply_change_order(budget: Budget) -> None:
    if budget.kind is not BudgetKind.CHANGE_ORDER:
        return
    check_deduction(budget)
    contract = get_contract(budget.project)
    if budget.total > 0:
        _append_milestone(contract, budget)
    else:
        _deduct_amount(contract, -budget.total)
    emit_contract_update(contract)
