from datetime import UTC, date, datetime

import pytest
import time_machine

from plomada.projects.models import ProjectStatus
from tests.contracts.factories import create_contract
from tests.money_entries.factories import create_expense, create_income
from tests.support.factories import create_project
from tests.support.queries import count_queries


@pytest.fixture(autouse=True)
def clock():
    with time_machine.travel(datetime(2027, 1, 20, 12, tzinfo=UTC)) as traveller:
        yield traveller


@pytest.fixture
def second_project(project):
    return create_project(project.company, name="Patraix kitchen")


def get_totals(contractor, query=""):
    return contractor.get(f"/dashboard?{query}").json["totals"]


def test_new_company_has_zero_totals_and_no_margin_percentage(contractor):
    dashboard = contractor.get("/dashboard").json

    assert dashboard["projectCount"] == 0
    assert dashboard["totals"] == {
        "income": "0.00",
        "expenses": "0.00",
        "margin": "0.00",
        "marginPct": None,
        "netMargin": "0.00",
        "netMarginPct": None,
    }


def test_only_projects_in_progress_are_active(contractor):
    for status in ProjectStatus:
        create_project(contractor.user.company, status=status)

    assert contractor.get("/dashboard").json["activeProjectCount"] == 1


def test_margin_percentage_is_weighted_by_income(contractor, project, second_project):
    create_income(project, "9000")
    create_expense(project, "8100")
    create_income(second_project, "1000")

    assert get_totals(contractor)["marginPct"] == "19.0"


def test_net_margin_excludes_vat(contractor, project):
    create_income(project, "1210", vat_amount="210")
    create_expense(project, "800")

    totals = get_totals(contractor)

    assert (totals["netMargin"], totals["netMarginPct"]) == ("200.00", "20.0")


def test_cancelled_project_is_left_out(contractor, project, second_project):
    second_project.status = ProjectStatus.CANCELLED
    create_income(project, "100")
    create_income(second_project, "900")

    assert get_totals(contractor)["income"] == "100.00"


def test_other_companies_are_left_out(other_contractor, project):
    create_income(project)

    assert get_totals(other_contractor)["income"] == "0.00"


def test_this_month_follows_the_time_zone_of_the_company(contractor, clock):
    clock.move_to(datetime(2027, 1, 31, 23, 30, tzinfo=UTC))

    period = contractor.get("/dashboard").json["period"]

    assert period == {"startDate": "2027-02-01", "endDate": "2027-02-28"}


def test_custom_period_may_split_a_month_before_the_chart(contractor, project):
    for day in [9, 10, 20, 21]:
        create_income(project, str(day), date=date(2024, 5, day))

    totals = get_totals(contractor, "period=custom&startDate=2024-05-10&endDate=2024-05-20")

    assert totals["income"] == "30.00"


def test_chart_month_is_whole_when_the_period_splits_it(contractor, project):
    create_income(project, "100", date=date(2027, 1, 1))
    create_income(project, "200", date=date(2027, 1, 31))

    response = contractor.get("/dashboard?period=custom&startDate=2027-01-01&endDate=2027-01-15")

    assert response.json["months"][-1]["totals"]["income"] == "300.00"


def test_chart_has_twelve_months_with_gaps_and_losses(contractor, project):
    create_income(project, "300", date=date(2026, 2, 1))
    create_expense(project, "400", date=date(2026, 2, 28))
    create_income(project, "-50", date=date(2026, 3, 1))

    months = contractor.get("/dashboard").json["months"]

    assert (months[0]["startDate"], months[-1]["startDate"]) == ("2026-02-01", "2027-01-01")
    assert [month["totals"]["marginPct"] for month in months] == ["-33.3", *[None] * 11]


def test_ranking_orders_projects_by_margin(contractor, project, second_project):
    create_expense(project, "80")
    create_income(second_project, "50")

    ranking = contractor.get("/dashboard/project-ranking").json["projects"]

    assert [(item["projectName"], item["totals"]["margin"]) for item in ranking] == [
        ("Patraix kitchen", "50.00"),
        ("Ruzafa flat", "-80.00"),
    ]


def test_query_count_does_not_grow_with_projects(contractor):
    expected_count = count_queries(lambda: contractor.get("/dashboard"))
    for _ in range(3):
        project = create_project(contractor.user.company)
        create_income(project)
        create_contract(project)

    assert count_queries(lambda: contractor.get("/dashboard")) == expected_count
