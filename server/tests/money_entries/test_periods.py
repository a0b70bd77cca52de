from datetime import date

import pytest

from plomada.money_entries.periods import PeriodRequest
from plomada.projects.models import ProjectStatus
from tests.money_entries.factories import create_expense, create_income

JANUARY = "/money-entries?period=custom&startDate=2027-01-01&endDate=2027-01-31"


@pytest.mark.parametrize(
    ("period", "expected_start", "expected_end"),
    [
        ("this_month", "2028-02-01", "2028-02-29"),
        ("last_month", "2028-01-01", "2028-01-31"),
        ("this_quarter", "2028-01-01", "2028-03-31"),
        ("last_quarter", "2027-10-01", "2027-12-31"),
        ("this_year", "2028-01-01", "2028-12-31"),
        ("last_year", "2027-01-01", "2027-12-31"),
    ],
)
def test_period_covers_whole_calendar_months(period, expected_start, expected_end):
    date_range = PeriodRequest(period=period).resolve_range(today=date(2028, 2, 29))

    assert (str(date_range.start_date), str(date_range.end_date)) == (expected_start, expected_end)


@pytest.mark.parametrize(
    "query",
    [
        "period=custom",
        "period=custom&startDate=2027-01-02&endDate=2027-01-01",
        "period=this_year&startDate=2027-01-01&endDate=2027-01-02",
        "period=decade",
    ],
)
def test_invalid_period_is_refused(contractor, query):
    assert contractor.get(f"/money-entries?{query}").status_code == 422


def test_period_includes_its_first_and_last_day(contractor, project):
    for day in [date(2026, 12, 31), date(2027, 1, 1), date(2027, 1, 31), date(2027, 2, 1)]:
        create_expense(project, date=day)

    dates = [entry["date"] for entry in contractor.get(JANUARY).json["items"]]

    assert dates == ["2027-01-31", "2027-01-01"]


def test_entries_of_a_cancelled_project_are_listed_with_its_status(contractor, project):
    project.status = ProjectStatus.CANCELLED
    create_expense(project)

    [entry] = contractor.get(JANUARY).json["items"]

    assert entry["project"] == {"name": "Ruzafa flat", "status": "cancelled"}


def test_list_filters_by_kind(contractor, project):
    create_expense(project)
    income = create_income(project)

    [entry] = contractor.get(f"{JANUARY}&kind=income").json["items"]

    assert entry["id"] == str(income.id)


def test_list_leaves_out_other_companies(other_contractor, project):
    create_expense(project)

    assert other_contractor.get(JANUARY).json["items"] == []
