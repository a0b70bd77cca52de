import pytest

from plomada.budgets.models import BudgetState
from plomada.projects.models import ProjectStatus
from tests.budgets.factories import create_budget
from tests.notifications.factories import list_notification_titles
from tests.support.api import send_concurrently


@pytest.fixture
def budget(project):
    project.status = ProjectStatus.QUOTED
    return create_budget(project, BudgetState.SENT)


def test_approval_starts_the_project(member, project, budget):
    response = member.post(f"/portal/budgets/{budget.id}/approve")

    assert response.json["state"] == "approved"
    assert project.status is ProjectStatus.IN_PROGRESS


def test_approval_notifies_the_contractor(contractor, member, budget):
    member.post(f"/portal/budgets/{budget.id}/approve")

    assert list_notification_titles(contractor.user) == ["Budget v1 approved"]


def test_approval_stores_who_and_when(member, budget):
    member.post(f"/portal/budgets/{budget.id}/approve")

    assert (budget.approver_id, budget.approval_channel) == (member.user.id, "app")
    assert budget.approved_at > budget.sent_at


def test_approval_supersedes_the_approved_version(member, project):
    first_budget = create_budget(project, BudgetState.APPROVED)
    second_budget = create_budget(project, BudgetState.SENT)

    member.post(f"/portal/budgets/{second_budget.id}/approve")

    assert (first_budget.state, second_budget.state) == ("superseded", "approved")


@pytest.mark.parametrize(
    ("state", "expected_code"),
    [
        (BudgetState.SUPERSEDED, "budget_superseded"),
        (BudgetState.APPROVED, "budget_answered"),
        (BudgetState.REJECTED, "budget_answered"),
    ],
)
@pytest.mark.parametrize("action", ["approve", "reject"])
def test_only_a_sent_version_takes_an_answer(member, project, action, state, expected_code):
    budget = create_budget(project, state)

    response = member.post(f"/portal/budgets/{budget.id}/{action}", {"reason": "Too high"})

    assert (response.status_code, response.json["code"]) == (409, expected_code)


def test_approval_does_not_reopen_a_cancelled_project(member, project, budget):
    project.status = ProjectStatus.CANCELLED

    assert member.post(f"/portal/budgets/{budget.id}/approve").json["code"] == "project_closed"


def test_rejection_gives_the_contractor_the_reason(contractor, member, budget):
    member.post(f"/portal/budgets/{budget.id}/reject", {"reason": "Too high <b>100%</b>"})

    stored_budget = contractor.get(f"/budgets/{budget.id}").json
    assert stored_budget["state"] == "rejected"
    assert stored_budget["rejectionReason"] == "Too high <b>100%</b>"
    assert list_notification_titles(contractor.user) == ["Budget v1 rejected"]


def test_rejection_needs_a_reason(member, budget):
    response = member.post(f"/portal/budgets/{budget.id}/reject", {"reason": "  "})

    assert response.json["fieldErrors"] == {"reason": "This field is required."}


def test_recorded_approval_is_labelled_for_the_client(contractor, member, budget):
    contractor.post(f"/budgets/{budget.id}/record-approval", {"channel": "paper"})

    assert member.get(f"/portal/budgets/{budget.id}").json["approvalChannel"] == "paper"
    assert list_notification_titles(member.user) == ["Budget v1 approved"]


def test_contractor_cannot_record_an_approval_as_given_in_the_app(contractor, budget):
    response = contractor.post(f"/budgets/{budget.id}/record-approval", {"channel": "app"})

    assert response.status_code == 422


def test_approval_of_a_draft_cannot_be_recorded(contractor, project):
    draft = create_budget(project)

    response = contractor.post(f"/budgets/{draft.id}/record-approval", {"channel": "phone"})

    assert response.json["code"] == "budget_not_sent"


def test_concurrent_approvals_notify_once(contractor, member, budget):
    responses = send_concurrently(*[(member, "POST", f"/portal/budgets/{budget.id}/approve")] * 5)

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409, 409]
    assert len(list_notification_titles(contractor.user)) == 1


@pytest.mark.parametrize("attempt", range(5))
def test_concurrent_send_and_approve_end_in_a_consistent_state(
    contractor, member, project, budget, attempt
):
    draft = create_budget(project)

    sending, approval = send_concurrently(
        (contractor, "POST", f"/budgets/{draft.id}/send", {"revision": 1}),
        (member, "POST", f"/portal/budgets/{budget.id}/approve"),
    )

    assert (sending.status_code, draft.state) == (200, "sent")
    assert (approval.status_code, budget.state, project.status) in {
        (200, "approved", "in_progress"),
        (409, "superseded", "quoted"),
    }
