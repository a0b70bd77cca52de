from decimal import Decimal

import pytest

from plomada.budgets.models import BudgetState
from plomada.contracts.models import MilestoneState
from plomada.projects.models import ProjectStatus
from tests.budgets.factories import create_budget
from tests.contracts.factories import create_contract


@pytest.fixture
def milestones(project):
    return create_contract(project, amounts=["400", "600"]).milestones


def list_approvals(contractor):
    approvals = contractor.get("/dashboard").json["pendingApprovals"]
    return [(approval["kind"], approval["subjectId"]) for approval in approvals]


def test_only_a_sent_budget_is_pending(contractor, project):
    create_budget(project, state=BudgetState.DRAFT)
    budget = create_budget(project, state=BudgetState.SENT)

    assert list_approvals(contractor) == [("budget", str(budget.id))]


def test_sent_budget_of_a_closed_project_is_not_pending(contractor, project):
    create_budget(project, state=BudgetState.SENT)
    project.status = ProjectStatus.CANCELLED

    assert list_approvals(contractor) == []


def test_dispute_comes_before_a_later_request(contractor, milestones):
    milestones[0].state, milestones[1].state = MilestoneState.DISPUTED, MilestoneState.REQUESTED

    assert list_approvals(contractor) == [
        ("disputed_milestone", str(milestones[0].id)),
        ("requested_milestone", str(milestones[1].id)),
    ]


def test_receivables_are_the_unpaid_balances(contractor, milestones):
    milestones[0].state, milestones[0].paid_amount = MilestoneState.REQUESTED, Decimal(150)

    receivables = contractor.get("/dashboard").json["receivables"]

    assert (receivables["unpaidAmount"], receivables["requestedAmount"]) == ("850.00", "250.00")


@pytest.mark.usefixtures("milestones")
def test_cancelled_project_owes_nothing(contractor, project):
    project.status = ProjectStatus.CANCELLED

    assert contractor.get("/dashboard").json["receivables"]["unpaidAmount"] == "0.00"


def test_other_companies_are_left_out(other_contractor, milestones):
    milestones[0].state = MilestoneState.REQUESTED

    dashboard = other_contractor.get("/dashboard").json

    assert (dashboard["pendingApprovals"], dashboard["receivables"]["projects"]) == ([], [])
