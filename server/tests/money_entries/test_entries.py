import uuid
from decimal import Decimal

import pytest

from plomada.budgets.models import BudgetKind, BudgetState
from plomada.core.database import db
from plomada.media.models import Media
from plomada.money_entries.models import EntryCategory
from plomada.projects.models import ProjectStatus
from tests.budgets.factories import create_budget
from tests.contracts.factories import create_contract
from tests.money_entries.factories import create_expense, create_income, create_receipt
from tests.support.api import send_concurrently
from tests.support.queries import count_queries

EXPENSE = {"kind": "expense", "date": "2027-01-31", "amount": "121", "category": "materials"}
PAYMENT = EXPENSE | {"kind": "income", "category": "client_payment"}


@pytest.fixture
def path(project):
    return f"/projects/{project.id}/money-entries"


def test_entry_keeps_its_date_and_amounts(contractor, path):
    entry = contractor.post(path, EXPENSE | {"vatAmount": "21"}).json

    assert (entry["date"], entry["amount"], entry["vatAmount"]) == ("2027-01-31", "121.00", "21.00")


def test_refund_reduces_the_expenses_of_the_project(contractor, project, path):
    create_expense(project, "200")

    contractor.post(path, EXPENSE | {"amount": "-121", "vatAmount": "-21"})

    assert contractor.get("/projects").json["items"][0]["expenses"] == "79.00"


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"amount": "0"}, "amount"),
        ({"amount": "1.005"}, "amount"),
        ({"vatAmount": "121.01"}, "vatAmount"),
        ({"vatAmount": "-1"}, "vatAmount"),
        ({"amount": "-121", "vatAmount": "21"}, "vatAmount"),
        ({"category": "client_payment"}, "category"),
        ({"kind": "income"}, "category"),
        ({"date": "2027-02-30"}, "date"),
        ({"note": "x" * 251}, "note"),
    ],
)
def test_invalid_value_is_a_field_error(contractor, path, fields, expected_field):
    response = contractor.post(path, EXPENSE | fields)

    assert list(response.json["fieldErrors"]) == [expected_field]


def test_concurrent_replays_create_one_entry(contractor, path):
    request = (contractor, "POST", path, EXPENSE | {"id": str(uuid.uuid4())})

    responses = send_concurrently(*[request] * 4)

    assert {response.status_code for response in responses} == {201}
    assert len(contractor.get(path).json["items"]) == 1


@pytest.mark.parametrize("status", [ProjectStatus.FINISHED, ProjectStatus.CANCELLED])
def test_closed_project_takes_expenses(contractor, project, path, status):
    project.status = status

    assert contractor.post(path, EXPENSE).status_code == 201


def test_update_replaces_the_entry(contractor, project):
    entry = create_expense(project)

    contractor.put(f"/money-entries/{entry.id}", EXPENSE | {"category": "labour"})

    assert (entry.amount, entry.category) == (Decimal("121.00"), EntryCategory.LABOUR)


def test_repeated_deletion_succeeds(contractor, project, path):
    entry_path = f"/money-entries/{create_expense(project).id}"

    statuses = [contractor.delete(entry_path).status_code for _ in range(2)]

    assert statuses == [204, 204]
    assert contractor.get(path).json["items"] == []


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
def test_milestone_entry_cannot_change(contractor, project, method):
    entry = create_income(project, milestone_id=create_contract(project).milestones[0].id)

    response = contractor.request(method, f"/money-entries/{entry.id}", PAYMENT)

    assert response.json["code"] == "milestone_entry"


def test_client_payment_under_a_contract_is_refused_with_the_next_step(contractor, project, path):
    create_contract(project)

    response = contractor.post(path, PAYMENT)

    assert response.status_code == 409
    assert "Record payment" in response.json["message"]


def test_payment_stored_before_the_contract_can_be_replayed(contractor, project, path):
    payment = PAYMENT | {"id": str(uuid.uuid4())}
    contractor.post(path, payment)
    create_contract(project)

    assert contractor.post(path, payment).status_code == 201


def test_payment_stored_before_the_contract_can_be_edited(contractor, project):
    entry = create_income(project)
    create_contract(project)

    assert contractor.put(f"/money-entries/{entry.id}", PAYMENT).status_code == 200


def test_other_income_cannot_become_a_client_payment_under_a_contract(contractor, project):
    entry = create_income(project, category=EntryCategory.OTHER)
    create_contract(project)

    response = contractor.put(f"/money-entries/{entry.id}", PAYMENT)

    assert response.json["code"] == "payment_needs_milestone"


def test_entry_shows_its_receipt(contractor, path):
    receipt_id = str(create_receipt(contractor.user).id)

    contractor.post(path, EXPENSE | {"receiptId": receipt_id})

    assert contractor.get(path).json["items"][0]["receipt"]["id"] == receipt_id


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
def test_removed_receipt_is_deleted(contractor, project, method):
    entry = create_expense(project, receipt=create_receipt(contractor.user))

    contractor.request(method, f"/money-entries/{entry.id}", EXPENSE)

    assert db.session.query(Media).count() == 0


def test_receipt_belongs_to_one_entry(contractor, project, path):
    entry = create_expense(project, receipt=create_receipt(contractor.user))

    response = contractor.post(path, EXPENSE | {"receiptId": str(entry.receipt_id)})

    assert response.json["code"] == "receipt_in_use"


def test_receipt_of_another_company_is_refused(contractor, other_contractor, path):
    receipt_id = str(create_receipt(other_contractor.user).id)

    assert contractor.post(path, EXPENSE | {"receiptId": receipt_id}).status_code == 422


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
def test_entry_of_another_company_is_404(other_contractor, project, method):
    entry_path = f"/money-entries/{create_expense(project).id}"

    assert other_contractor.request(method, entry_path, EXPENSE).status_code == 404


def test_query_count_does_not_grow_with_receipts(contractor, project, path):
    create_expense(project, receipt=create_receipt(contractor.user))
    expected_count = count_queries(lambda: contractor.get(path))
    for _ in range(3):
        create_expense(project, receipt=create_receipt(contractor.user))

    assert count_queries(lambda: contractor.get(path)) == expected_count


def test_cost_plan_sums_the_approved_budget_and_change_orders(contractor, project):
    for kind, state in [
        (BudgetKind.BUDGET, BudgetState.SUPERSEDED),
        (BudgetKind.BUDGET, BudgetState.APPROVED),
        (BudgetKind.CHANGE_ORDER, BudgetState.APPROVED),
    ]:
        lines = [{"unit_price": "900", "unit_cost": "700"}, {"unit_price": "100"}]
        create_budget(project, state, lines, kind)

    assert contractor.get(f"/projects/{project.id}/cost-plan").json == {
        "hasApprovedBudget": True,
        "approvedSubtotal": "2000.00",
        "plannedCost": "1400.00",
        "uncostedLineCount": 2,
    }
