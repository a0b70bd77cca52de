from decimal import Decimal

import pytest

from plomada.budgets.models import BudgetState
from plomada.contracts.models import MilestoneState
from plomada.projects.models import ProjectMember, ProjectStatus
from tests.budgets.factories import create_budget
from tests.contracts.factories import create_contract
from tests.support.factories import create_project, save_record
from tests.support.queries import count_queries


def list_projects(client):
    return client.get("/portal/projects").json["items"]


def test_another_project_of_the_same_client_record_is_hidden(contractor, project, member):
    create_project(contractor.user.company, project.client)

    assert [item["id"] for item in list_projects(member)] == [str(project.id)]


def test_only_a_sent_budget_awaits_an_answer(project, member):
    create_budget(project, BudgetState.DRAFT)
    sent_budget = create_budget(project, BudgetState.SENT)

    assert [budget["id"] for budget in list_projects(member)[0]["sentBudgets"]] == [
        str(sent_budget.id)
    ]


def test_payments_count_a_partial_payment(project, member):
    create_contract(project).milestones[0].paid_amount = Decimal(150)

    assert list_projects(member)[0]["payments"] == {"paid": "150.00", "outstanding": "850.00"}


def test_cancelled_project_owes_nothing(project, member):
    create_contract(project)
    project.status = ProjectStatus.CANCELLED

    assert list_projects(member)[0]["payments"]["outstanding"] == "0.00"


@pytest.mark.parametrize("state", [MilestoneState.REQUESTED, MilestoneState.APPROVED])
def test_milestone_awaits_an_answer_or_a_transfer(project, member, state):
    milestone = create_contract(project).milestones[1]
    milestone.state = state

    assert list_projects(member)[0]["awaitingMilestoneIds"] == [str(milestone.id)]


def test_query_count_is_constant(contractor, member):
    initial_count = count_queries(lambda: member.get("/portal/projects"))
    for _ in range(3):
        project = create_project(contractor.user.company)
        create_contract(project)
        save_record(ProjectMember(project_id=project.id, user_id=member.user.id))

    assert count_queries(lambda: member.get("/portal/projects")) == initial_count
