import uuid

import pytest

from plomada.budgets.models import BudgetState
from tests.budgets.factories import build_line, create_budget
from tests.support.api import send_concurrently
from tests.support.queries import count_queries


@pytest.fixture
def draft(project):
    return create_budget(project)


def save_lines(contractor, budget, lines, revision=1, **fields):
    return contractor.put(f"/budgets/{budget.id}", {"lines": lines, "revision": revision} | fields)


def test_save_returns_the_totals(contractor, draft):
    line = build_line(qty="10", unitPrice="20", discountPct="10", vatPct="21")

    budget = save_lines(contractor, draft, [line]).json

    assert (budget["subtotal"], budget["vatTotal"], budget["total"]) == (
        "180.00",
        "37.80",
        "217.80",
    )


def test_planned_cost_leaves_out_lines_without_a_cost(contractor, draft):
    budget = save_lines(contractor, draft, [build_line(qty="2", unitCost="7.5"), build_line()]).json

    assert (budget["plannedCost"], budget["uncostedLineCount"]) == ("15.00", 1)


def test_lines_keep_their_order_and_chapter(contractor, draft):
    chapters = ["Tiling", None, "Demolition"]

    budget = save_lines(contractor, draft, [build_line(chapter=name) for name in chapters]).json

    assert [line["chapter"] for line in budget["lines"]] == chapters


def test_each_save_adds_one_to_the_revision(contractor, draft):
    assert save_lines(contractor, draft, []).json["revision"] == 2


def test_concurrent_creates_get_consecutive_versions(contractor, project):
    responses = send_concurrently(
        *[(contractor, "POST", f"/projects/{project.id}/budgets", {})] * 4
    )

    assert sorted(response.json["version"] for response in responses) == [1, 2, 3, 4]


def test_replayed_create_returns_the_stored_draft(contractor, project):
    path, body = f"/projects/{project.id}/budgets", {"id": str(uuid.uuid4())}
    contractor.post(path, body | {"lines": [build_line()]})

    assert contractor.post(path, body).json["total"] == "1210.00"
    assert len(contractor.get(path).json["items"]) == 1


def test_repeated_mutation_succeeds_without_undoing_a_later_save(contractor, draft):
    mutation_id = str(uuid.uuid4())
    save_lines(contractor, draft, [], mutationId=mutation_id)
    save_lines(contractor, draft, [build_line()], revision=2)

    response = save_lines(contractor, draft, [], mutationId=mutation_id)

    assert (response.status_code, draft.revision, len(draft.lines)) == (200, 3, 1)


def test_repeated_mutation_does_not_acknowledge_a_later_revision(contractor, draft):
    mutation_id = str(uuid.uuid4())
    save_lines(contractor, draft, [], mutationId=mutation_id)
    save_lines(contractor, draft, [], revision=2)

    assert save_lines(contractor, draft, [], mutationId=mutation_id).json["revision"] == 2


def test_one_of_two_concurrent_saves_is_a_conflict(contractor, draft):
    request = (contractor, "PUT", f"/budgets/{draft.id}", {"lines": [], "revision": 1})

    responses = send_concurrently(request, request)

    assert {response.json.get("code") for response in responses} == {None, "revision_conflict"}


def test_sent_budget_cannot_be_edited(contractor, project):
    response = save_lines(contractor, create_budget(project, BudgetState.SENT), [])

    assert (response.status_code, response.json["code"]) == (409, "budget_not_draft")


def test_draft_can_be_deleted(contractor, project, draft):
    contractor.delete(f"/budgets/{draft.id}")

    assert contractor.get(f"/projects/{project.id}/budgets").json["items"] == []


def test_sent_budget_cannot_be_deleted(contractor, project):
    budget = create_budget(project, BudgetState.SENT)

    assert contractor.delete(f"/budgets/{budget.id}").status_code == 409


def test_budget_takes_1000_lines(contractor, draft):
    assert len(save_lines(contractor, draft, [build_line()] * 1000).json["lines"]) == 1000


def test_line_1001_is_refused(contractor, draft):
    response = save_lines(contractor, draft, [build_line()] * 1001)

    assert response.json["fieldErrors"] == {"lines": "The limit is 1000 items."}


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"qty": "0"}, "lines.0.qty"),
        ({"qty": "-1"}, "lines.0.qty"),
        ({"qty": "1.0001"}, "lines.0.qty"),
        ({"unitPrice": "1.001"}, "lines.0.unitPrice"),
        ({"discountPct": "101"}, "lines.0.discountPct"),
        ({"description": " "}, "lines.0.description"),
        ({"productId": str(uuid.uuid4())}, "lines.0.productId"),
        ({"qty": "999999", "unitPrice": "99999999"}, "lines"),
    ],
)
def test_invalid_line_is_a_field_error_that_changes_nothing(
    contractor, draft, fields, expected_field
):
    response = save_lines(contractor, draft, [build_line(**fields)])

    assert list(response.json["fieldErrors"]) == [expected_field]
    assert (draft.revision, draft.total) == (1, 1210)


def test_two_lines_cannot_share_an_id(contractor, draft):
    lines = [build_line(id=str(uuid.uuid4()))] * 2

    assert save_lines(contractor, draft, lines).json["code"] == "duplicate_line"


def test_saving_takes_a_constant_number_of_queries(contractor, draft):
    path, lines = f"/budgets/{draft.id}", [build_line(unitCost="5"), build_line(chapter="Tiling")]

    small_count = count_queries(lambda: contractor.put(path, {"lines": lines, "revision": 1}))
    large_count = count_queries(lambda: contractor.put(path, {"lines": lines * 250, "revision": 2}))

    assert large_count == small_count
