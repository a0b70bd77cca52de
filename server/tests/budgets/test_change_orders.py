import pytest

from plomada.budgets.models import BudgetKind, BudgetState
from plomada.contracts.models import Contract, Milestone
from tests.budgets.factories import build_line, create_budget
from tests.support.factories import save_record


@pytest.fixture
def contracted_budget(project):
    budget = create_budget(project, BudgetState.APPROVED)
    milestone = Milestone(position=0, title="Handover", amount=budget.total)
    save_record(Contract(project=project, budget=budget, milestones=[milestone]))
    return budget


def create_change_order(project, state):
    return create_budget(project, state, kind=BudgetKind.CHANGE_ORDER)


def test_change_order_needs_a_contract(contractor, project):
    response = contractor.post(f"/projects/{project.id}/budgets", {"kind": "change_order"})

    assert response.json["code"] == "contract_required"


@pytest.mark.usefixtures("contracted_budget")
def test_change_order_can_deduct_lines(contractor, project):
    body = {"kind": "change_order", "lines": [build_line(qty="-1", unitPrice="21.50")]}

    change_order = contractor.post(f"/projects/{project.id}/budgets", body).json

    assert (change_order["version"], change_order["total"]) == (1, "-26.02")


@pytest.mark.usefixtures("contracted_budget")
def test_new_version_is_not_sent_once_a_contract_exists(contractor, project):
    response = contractor.post(f"/budgets/{create_budget(project).id}/send", {"revision": 1})

    assert response.json["code"] == "contract_exists"


@pytest.mark.usefixtures("contracted_budget")
def test_sending_supersedes_only_the_unapproved_change_order(contractor, project):
    change_orders = [create_change_order(project, state) for state in ("approved", "sent", "draft")]

    contractor.post(f"/budgets/{change_orders[2].id}/send", {"revision": 1})

    assert [order.state for order in change_orders] == ["approved", "superseded", "sent"]


def test_approving_a_change_order_keeps_the_budget_approved(member, project, contracted_budget):
    change_order = create_change_order(project, BudgetState.SENT)

    member.post(f"/portal/budgets/{change_order.id}/approve")

    assert (contracted_budget.state, change_order.state) == ("approved", "approved")


@pytest.mark.usefixtures("contracted_budget")
def test_list_marks_the_budget_of_the_contract(contractor, project):
    create_change_order(project, BudgetState.DRAFT)

    budgets = contractor.get(f"/projects/{project.id}/budgets").json["items"]

    assert [budget["isContracted"] for budget in budgets] == [False, True]
