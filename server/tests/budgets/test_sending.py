from datetime import timedelta

import pytest

from plomada.budgets.models import BudgetState
from plomada.budgets.signals import budget_sending
from plomada.core.errors import ConflictError
from plomada.projects.models import ProjectStatus
from tests.budgets.factories import create_budget
from tests.notifications.factories import list_notification_titles
from tests.support.api import send_concurrently
from tests.support.factories import create_project


def send_budget(contractor, budget, **fields):
    return contractor.post(f"/budgets/{budget.id}/send", {"revision": 1} | fields)


def test_first_send_marks_the_project_as_quoted(contractor, project):
    assert send_budget(contractor, create_budget(project)).json["state"] == "sent"
    assert project.status is ProjectStatus.QUOTED


def test_send_keeps_a_project_in_progress(contractor, project):
    project.status = ProjectStatus.IN_PROGRESS
    approved_budget = create_budget(project, BudgetState.APPROVED)

    send_budget(contractor, create_budget(project))

    assert (project.status, approved_budget.state) == ("in_progress", "approved")


def test_send_supersedes_the_sent_version(contractor, project):
    sent_budget = create_budget(project, BudgetState.SENT)

    send_budget(contractor, create_budget(project))

    assert sent_budget.state is BudgetState.SUPERSEDED


def test_send_notifies_the_client(contractor, member, project):
    send_budget(contractor, create_budget(project))

    assert list_notification_titles(member.user) == ["Budget v1 is ready"]


def test_stale_revision_is_not_sent(contractor, project):
    budget = create_budget(project, revision=2)

    assert send_budget(contractor, budget).json["code"] == "revision_conflict"


def test_budget_without_lines_is_not_sent(contractor, project):
    assert send_budget(contractor, create_budget(project, lines=[])).json["code"] == "budget_empty"


def test_closed_project_takes_no_send(contractor, project):
    project.status = ProjectStatus.FINISHED

    assert send_budget(contractor, create_budget(project)).json["code"] == "project_closed"


def test_sent_budget_keeps_the_company_details(contractor, member, project):
    budget = create_budget(project)
    send_budget(contractor, budget)

    project.company.name, project.company.terms = "Renamed", "New terms"

    stored_budget = member.get(f"/portal/budgets/{budget.id}").json
    assert stored_budget["companyName"] == "Reformas Test"
    assert stored_budget["terms"] == "Permits are not included."


def test_validity_counts_from_the_day_of_sending(contractor, project):
    budget = create_budget(project)

    send_budget(contractor, budget, validityDays=15)

    assert budget.valid_until == project.company.get_local_date() + timedelta(days=15)


def test_versions_of_a_project_share_a_number(contractor, project):
    create_budget(project, BudgetState.SENT, number=7)

    assert send_budget(contractor, create_budget(project)).json["number"] == 7


def test_concurrent_sends_give_each_project_its_own_number(contractor):
    budgets = [create_budget(create_project(contractor.user.company)) for _ in range(4)]

    responses = send_concurrently(
        *[(contractor, "POST", f"/budgets/{budget.id}/send", {"revision": 1}) for budget in budgets]
    )

    assert sorted(response.json["number"] for response in responses) == [1, 2, 3, 4]


@pytest.mark.parametrize("attempt", range(5))
def test_concurrent_save_and_send_never_lock_unseen_lines(contractor, project, attempt):
    budget = create_budget(project)

    send_concurrently(
        (contractor, "PUT", f"/budgets/{budget.id}", {"revision": 1, "lines": []}),
        (contractor, "POST", f"/budgets/{budget.id}/send", {"revision": 1}),
    )

    assert (budget.state, budget.total) in {("sent", 1210), ("draft", 0)}


def test_signal_receiver_can_refuse_a_send(contractor, project):
    sent_budget, draft = create_budget(project, BudgetState.SENT), create_budget(project)

    def refuse_budget(_budget):
        raise ConflictError("refused", "Refused")

    with budget_sending.connected_to(refuse_budget):
        send_budget(contractor, draft)

    assert (sent_budget.state, draft.state) == ("sent", "draft")
