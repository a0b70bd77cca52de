"""Requests for payment, and the client's answers."""

from decimal import Decimal

from plomada.auth.models import User
from plomada.contracts.access import find_contract
from plomada.contracts.collection import start_collections
from plomada.contracts.models import Milestone, MilestoneAction
from plomada.contracts.transitions import (
    apply_transition,
    build_stale_milestone_error,
    is_action_allowed,
)
from plomada.projects.models import Project


def request_milestone(milestone: Milestone, contractor: User) -> None:
    apply_transition(milestone, MilestoneAction.REQUEST, milestone.balance, contractor)


def cancel_request(milestone: Milestone, contractor: User) -> None:
    apply_transition(milestone, MilestoneAction.CANCEL_REQUEST, milestone.balance, contractor)


def dispute_milestone(milestone: Milestone, client: User, reason: str) -> None:
    apply_transition(milestone, MilestoneAction.DISPUTE, milestone.balance, client, reason)


def approve_milestone(
    milestone: Milestone, client: User, expected_balance: Decimal | None = None
) -> None:
    """Refuse the approval if `expected_balance`, which the client saw, is out of date."""
    if expected_balance not in (None, milestone.balance):
        raise build_stale_milestone_error()
    apply_transition(milestone, MilestoneAction.APPROVE, milestone.balance, client)
    milestone.approver_id = client.id
    milestone.approved_amount = milestone.balance
    start_collections(milestone.contract)


def cancel_open_requests(project: Project) -> None:
    contract = find_contract(project)
    for milestone in contract.milestones if contract else []:
        if is_action_allowed(milestone, MilestoneAction.CANCEL_REQUEST):
            cancel_request(milestone, project.company.owner)
