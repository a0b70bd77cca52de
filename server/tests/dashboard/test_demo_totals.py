from decimal import Decimal

from sqlalchemy import select, text

from dev.demo.seed import seed_demo_data
from plomada.companies.models import Company
from plomada.core.database import db
from tests.support.api import ApiClient

ALL_TIME = "period=custom&startDate=2000-01-01&endDate=2099-12-31"
SUM_SQL = """
    SELECT coalesce(sum(CASE WHEN kind = 'income' THEN amount END), 0),
           coalesce(sum(CASE WHEN kind = 'expense' THEN amount END), 0)
    FROM money_entries JOIN projects ON projects.id = project_id
    WHERE {condition}
"""


def sum_with_sql(condition, **parameters):
    return tuple(db.session.execute(text(SUM_SQL.format(condition=condition)), parameters).one())


def parse_totals(totals):
    return Decimal(totals["income"]), Decimal(totals["expenses"])


def sum_entries(entries):
    return tuple(
        sum(Decimal(entry["amount"]) for entry in entries if entry["kind"] == kind)
        for kind in ["income", "expense"]
    )


def test_dashboard_project_list_and_money_agree_with_sql_on_the_demo_data(app):
    seed_demo_data()
    contractor = ApiClient(app, db.session.scalars(select(Company)).one().owner)

    dashboard = contractor.get(f"/dashboard?{ALL_TIME}").json
    ranking = contractor.get(f"/dashboard/project-ranking?{ALL_TIME}").json

    expected_totals = sum_with_sql("status <> 'cancelled'")
    assert min(expected_totals) > 0
    assert parse_totals(dashboard["totals"]) == parse_totals(ranking["totals"]) == expected_totals
    for month in dashboard["months"]:
        assert parse_totals(month["totals"]) == sum_with_sql(
            "status <> 'cancelled' AND to_char(date, 'YYYY-MM-01') = :start",
            start=month["startDate"],
        )
    for project in contractor.get("/projects").json["items"]:
        entries = contractor.get(f"/projects/{project['id']}/money-entries?limit=200").json["items"]
        expected_totals = sum_with_sql("project_id = :id", id=project["id"])
        assert parse_totals(project) == sum_entries(entries) == expected_totals
