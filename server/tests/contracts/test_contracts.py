from datetime import date
from decimal import Decimal

import pytest

from plomada.budgets.models import BudgetState
from plomada.contracts.snapshots import build_contract_snapshot
from plomada.money_entries.models import EntryCategory, EntryKind, MoneyEntry
from tests.budgets.factories import create_budget
from tests.contracts.factories import create_approved_budget, create_contract
from tests.contracts.support import list_entries, post_action, record_payment
from tests.support.factories import create_project, save_record
from tests.support.queries import count_queries


def post_contract(api, project, *amounts, **fields):
    milestones = [{"title": f"Stage {amount}", "amount": amount} for amount in amounts]
    return api.post(f"/projects/{project.id}/contract", {"milestones": milestones} | fields)


def put_milestones(api, project, *milestones):
    return api.put(f"/projects/{project.id}/contract", {"milestones": milestones})


def build_request(milestone, **fields):
    values = {"id": str(milestone.id), "title": milestone.title, "amount": str(milestone.amount)}
    return values | fields


def list_values(response, name):
    return [milestone[name] for milestone in response.json["milestones"]]


def log_deposit(project, amount, vat_amount="0", day=1):
    return save_record(
        MoneyEntry(
            project_id=project.id,
            kind=EntryKind.INCOME,
            category=EntryCategory.CLIENT_PAYMENT,
            date=date(2026, 3, day),
            amount=Decimal(amount),
            vat_amount=Decimal(vat_amount),
        )
    )


def test_contract_takes_the_approved_total_and_terms(contractor, project):
    create_approved_budget(project)

    contract = post_contract(contractor, project, "400", "600").json

    assert (contract["total"], contract["terms"]) == ("1000.00", "Permits are not included.")


def test_contract_needs_an_approved_budget(contractor, project):
    create_budget(project, BudgetState.SENT)

    assert post_contract(contractor, project, "1210").json["code"] == "budget_not_approved"


@pytest.mark.parametrize(("amount", "text"), [("500", "€100.00 short"), ("600.01", "€0.01 over")])
def test_wrong_sum_is_refused_with_the_difference(contractor, project, amount, text):
    create_approved_budget(project)

    response = post_contract(contractor, project, "400", amount)

    assert response.status_code == 422
    assert text in response.json["message"]


def test_project_has_one_contract(contractor, project, contract):
    assert post_contract(contractor, project, "1000").json["code"] == "contract_exists"


def test_contract_supersedes_a_sent_version(contractor, project):
    create_approved_budget(project)
    sent_budget = create_budget(project, BudgetState.SENT)

    post_contract(contractor, project, "1000")

    assert sent_budget.state is BudgetState.SUPERSEDED


def test_missing_contract_has_its_own_code(member, project):
    assert member.get(f"/projects/{project.id}/contract").json["code"] == "no_contract"


def test_contract_is_hidden_from_other_tenants(other_contractor, non_member, project, contract):
    path = f"/projects/{project.id}/contract"

    assert [api.get(path).json["code"] for api in (other_contractor, non_member)] == [
        "not_found",
        "not_found",
    ]


def test_totals_separate_collected_collecting_and_outstanding(contractor, contract, attempt):
    record_payment(contractor, contract.milestones[1], "150")

    body = contractor.get(f"/projects/{contract.project_id}/contract").json

    totals = [body[f"{name}Amount"] for name in ("collected", "collecting", "outstanding")]
    assert totals == ["150.00", "400.00", "450.00"]


def test_query_count_is_independent_of_the_milestone_count(contractor, project, contract):
    large_contract = create_contract(create_project(project.company), ["10"] * 20)
    paths = [f"/projects/{item.project_id}/contract" for item in (contract, large_contract)]

    query_counts = {count_queries(lambda path=path: contractor.get(path)) for path in paths}

    assert len(query_counts) == 1


def test_pending_milestones_can_be_reordered_changed_and_replaced(contractor, project, contract):
    changed = build_request(contract.milestones[1], amount="700")

    response = put_milestones(contractor, project, changed, {"title": "Keys", "amount": "300"})

    assert list_values(response, "title") == ["Stage 2", "Keys"]
    assert list_values(response, "amount") == ["700.00", "300.00"]


def test_edit_keeps_the_sum_rule(contractor, project, milestone):
    response = put_milestones(contractor, project, build_request(milestone))

    assert response.json["code"] == "milestone_sum_mismatch"


def test_requested_milestone_cannot_change(contractor, project, milestone):
    post_action(contractor, milestone, "request")

    response = put_milestones(contractor, project, build_request(milestone, amount="1000"))

    assert response.json["code"] == "milestone_locked"


def test_milestone_with_a_payment_cannot_be_removed(contractor, project, milestone):
    record_payment(contractor, milestone, "50")

    response = put_milestones(contractor, project, {"title": "All", "amount": "1000"})

    assert response.json["code"] == "milestone_locked"


def test_milestone_listed_twice_is_refused(contractor, project, milestone):
    half = build_request(milestone, amount="500")

    assert put_milestones(contractor, project, half, half).status_code == 409


def test_basis_gives_the_total_and_the_deposits(contractor, project):
    create_approved_budget(project)
    log_deposit(project, "250.00")

    basis = contractor.get(f"/projects/{project.id}/contract-basis").json

    assert basis == {"approvedTotal": "1000.00", "depositTotal": "250.00"}


def test_deposit_is_split_over_the_milestones_and_counted_once(contractor, project):
    create_approved_budget(project)
    log_deposit(project, "500.00", vat_amount="86.78")

    response = post_contract(contractor, project, "400", "600")

    assert list_values(response, "paidAmount") == ["400.00", "100.00"]
    assert list_values(response, "state") == ["paid", "pending"]
    assert sum(entry.amount for entry in list_entries(project)) == 500
    assert sum(entry.vat_amount for entry in list_entries(project)) == Decimal("86.78")


def test_refund_reduces_the_applied_deposit(contractor, project):
    create_approved_budget(project)
    log_deposit(project, "300.00")
    log_deposit(project, "-100.00", day=2)

    assert post_contract(contractor, project, "1000").json["collectedAmount"] == "200.00"


def test_deposit_above_the_total_leaves_the_excess_unlinked(contractor, project):
    create_approved_budget(project)
    log_deposit(project, "1200.00")

    post_contract(contractor, project, "1000")

    assert [entry.amount for entry in list_entries(project) if not entry.milestone_id] == [200]


def test_deposit_can_be_left_unapplied(contractor, project):
    create_approved_budget(project)
    log_deposit(project, "300.00")

    response = post_contract(contractor, project, "1000", shouldApplyDeposits=False)

    assert response.json["collectedAmount"] == "0.00"


def test_snapshot_holds_the_history_and_no_cost(contractor, contract, milestone):
    record_payment(contractor, milestone, "400")

    snapshot = build_contract_snapshot(contract)

    assert snapshot.milestones[0].payments[0].amount == 400
    assert "cost" not in snapshot.model_dump_json().lower()
