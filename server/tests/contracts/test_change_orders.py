import pytest

from plomada.budgets.models import BudgetState
from plomada.contracts.models import MilestoneState
from tests.contracts.support import (
    approve_budget,
    create_change_order,
    post_action,
    record_payment,
    send_budget,
)


@pytest.fixture
def agree_change(contractor, member, project, contract):
    def agree(amount, **fields):
        change_order = create_change_order(project, amount, **fields)
        send_budget(contractor, change_order)
        approve_budget(member, change_order)

    return agree


def list_amounts(contract):
    return [milestone.amount for milestone in contract.milestones]


def test_extra_appends_a_milestone(contract, agree_change):
    agree_change(250, title="Shower niche")

    assert (list_amounts(contract), contract.total) == ([400, 600, 250], 1250)
    assert contract.milestones[-1].title == "Shower niche"


def test_untitled_extra_is_named_by_its_number(contract, agree_change):
    agree_change(250)

    assert contract.milestones[-1].title == "Change order 1"


def test_deduction_reduces_the_last_pending_milestone_first(contract, agree_change):
    agree_change(-100)

    assert (list_amounts(contract), contract.total) == ([400, 500], 900)


def test_deduction_removes_a_milestone_that_it_covers(contract, agree_change):
    agree_change(-700)

    assert list_amounts(contract) == [300]


def test_deduction_skips_a_requested_milestone(contractor, contract, agree_change):
    post_action(contractor, contract.milestones[1], "request")

    agree_change(-100)

    assert list_amounts(contract) == [300, 600]


def test_deduction_of_the_whole_balance_settles_the_milestone(contractor, contract, agree_change):
    record_payment(contractor, contract.milestones[1], "500")

    agree_change(-150)

    assert list_amounts(contract) == [350, 500]
    assert contract.milestones[1].state is MilestoneState.PAID


def test_uncovered_deduction_cannot_be_sent(contractor, project, contract):
    record_payment(contractor, contract.milestones[1], "600")

    response = send_budget(contractor, create_change_order(project, -401))

    assert response.json["code"] == "deduction_not_covered"


def test_deduction_that_became_uncovered_cannot_be_approved(contractor, member, project, contract):
    change_order = create_change_order(project, -500)
    send_budget(contractor, change_order)
    post_action(contractor, contract.milestones[1], "request")

    response = approve_budget(member, change_order)

    assert (response.status_code, change_order.state) == (409, BudgetState.SENT)
