"""A contract as one caller sees it: with their own actions and their own mandate."""

from plomada.auth.models import Role, User
from plomada.contracts.collection import is_debit_available
from plomada.contracts.models import Contract, Mandate, MandateStatus, Milestone, MilestoneState
from plomada.contracts.schemas import ContractBudgetResponse, ContractResponse, MilestoneResponse
from plomada.contracts.transitions import list_actions
from plomada.core.arithmetic import ZERO
from plomada.core.database import db
from plomada.projects.models import ProjectStatus


def describe_milestone(milestone: Milestone, caller: User) -> MilestoneResponse:
    db.session.flush()
    response = MilestoneResponse.model_validate(milestone)
    response.actions = list_actions(milestone, caller.role)
    response.is_approved_by_caller = milestone.approver_id == caller.id
    return response


def _find_displayed_mandate(contract: Contract, caller: User) -> Mandate | None:
    """Prefer an active mandate, and then the newest. A client sees only their own."""
    mandates = [
        mandate
        for mandate in contract.mandates
        if caller.role is Role.CONTRACTOR or mandate.holder_id == caller.id
    ]
    return max(
        mandates,
        key=lambda mandate: (mandate.status is MandateStatus.ACTIVE, mandate.created_at),
        default=None,
    )


def describe_contract(contract: Contract, caller: User) -> ContractResponse:
    db.session.flush()
    project, milestones = contract.project, contract.milestones
    mandate = _find_displayed_mandate(contract, caller)
    is_cancelled = project.status is ProjectStatus.CANCELLED
    collected_amount = sum((milestone.paid_amount for milestone in milestones), ZERO)
    collecting_amount = sum(
        (item.debit_amount for item in milestones if item.state is MilestoneState.COLLECTING), ZERO
    )
    unpaid_amount = contract.total - collected_amount - collecting_amount
    return ContractResponse(
        id=contract.id,
        project_id=project.id,
        budget_id=contract.budget_id,
        created_at=contract.created_at,
        project_name=project.name,
        company_name=project.company.name,
        client_name=project.client.name,
        iban=project.company.iban,
        terms=contract.budget.terms,
        budgets=[ContractBudgetResponse.model_validate(item) for item in contract.approved_budgets],
        total=contract.total,
        collected_amount=collected_amount,
        collecting_amount=collecting_amount,
        outstanding_amount=ZERO if is_cancelled else unpaid_amount,
        is_project_cancelled=is_cancelled,
        is_debit_available=is_debit_available(),
        mandate_id=mandate.id if mandate else None,
        mandate_status=mandate.status if mandate else MandateStatus.NONE,
        mandate_last_digits=mandate.last_digits if mandate else None,
        milestones=[describe_milestone(milestone, caller) for milestone in milestones],
    )
