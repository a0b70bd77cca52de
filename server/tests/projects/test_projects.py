from datetime import date
from decimal import Decimal

import pytest

from plomada.money_entries.models import EntryCategory, EntryKind, MoneyEntry
from plomada.projects.models import ProjectStatus
from tests.support.factories import create_client, create_project, save_record
from tests.support.queries import count_queries


@pytest.fixture
def project_body(contractor):
    return {
        "clientId": str(create_client(contractor.user.company).id),
        "name": "Patraix kitchen",
        "address": "C. Cuenca 9",
        "startDate": "2027-02-01",
        "plannedEndDate": "2027-03-01",
    }


def test_new_project_is_a_draft_without_a_margin(contractor, project_body):
    project = contractor.post("/projects", project_body).json

    assert (project["status"], project["marginPct"]) == ("draft", None)


def test_end_before_start_is_a_field_error(contractor, project_body):
    response = contractor.post("/projects", project_body | {"plannedEndDate": "2027-01-31"})

    assert list(response.json["fieldErrors"]) == ["plannedEndDate"]


def test_client_of_another_company_is_404(other_contractor, project_body):
    assert other_contractor.post("/projects", project_body).status_code == 404


def test_project_of_another_company_is_404(other_contractor, project):
    assert other_contractor.post(f"/projects/{project.id}/cancel").status_code == 404


def test_client_cannot_change_once_the_project_has_a_member(
    contractor, project, member, project_body
):
    assert contractor.put(f"/projects/{project.id}", project_body).json["code"] == "client_locked"


def test_list_shows_the_margin(contractor, project):
    for kind, amount in [(EntryKind.INCOME, 2000), (EntryKind.EXPENSE, 1500)]:
        save_record(
            MoneyEntry(
                project_id=project.id,
                kind=kind,
                date=date(2027, 1, 5),
                amount=Decimal(amount),
                category=EntryCategory.OTHER,
            )
        )

    assert contractor.get("/projects").json["items"][0]["marginPct"] == "25.0"


def test_list_query_count_is_constant(contractor, project):
    initial_count = count_queries(lambda: contractor.get("/projects"))
    for _ in range(5):
        create_project(contractor.user.company)

    assert count_queries(lambda: contractor.get("/projects")) == initial_count


@pytest.mark.parametrize(("action", "status"), [("finish", "finished"), ("cancel", "cancelled")])
def test_closing_sets_the_status(contractor, project, action, status):
    assert contractor.post(f"/projects/{project.id}/{action}").json["status"] == status


def test_reopening_without_a_budget_gives_a_draft(contractor, project):
    project.status = ProjectStatus.CANCELLED

    assert contractor.post(f"/projects/{project.id}/reopen").json["status"] == "draft"
