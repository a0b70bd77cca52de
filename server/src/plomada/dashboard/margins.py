"""Sums of money entries over the projects that are not cancelled."""

from collections.abc import Iterable
from datetime import date
from decimal import Decimal
from typing import Any

from sqlalchemy import Date, DateTime, Row, bindparam, cast, func, select

from plomada.companies.models import Company
from plomada.core.arithmetic import ZERO, calculate_margin_pct
from plomada.core.database import db
from plomada.dashboard.schemas import (
    MoneyTotals,
    MonthTotals,
    ProjectRankingResponse,
    RankedProject,
)
from plomada.money_entries.models import EntryKind, MoneyEntry
from plomada.money_entries.periods import DateRange, get_month_range, get_month_start
from plomada.projects.models import Project, ProjectStatus

CHART_MONTH_COUNT = 12

# A row with `kind`, `amount` and `vat_amount` columns.
SumRow = Row[*tuple[Any, ...]]

_sums = (
    select(
        MoneyEntry.kind,
        func.sum(MoneyEntry.amount).label("amount"),
        func.sum(MoneyEntry.vat_amount).label("vat_amount"),
    )
    .join(MoneyEntry.project)
    .where(
        Project.company_id == bindparam("company_id"),
        Project.status != ProjectStatus.CANCELLED,
        MoneyEntry.date.between(bindparam("start_date"), bindparam("end_date")),
    )
    .group_by(MoneyEntry.kind)
)
_project_sums = _sums.add_columns(Project.id, Project.name).group_by(Project.id)

# Summing by day first evaluates `date_trunc` once a day instead of once an entry.
_daily_sums = _sums.add_columns(MoneyEntry.date).group_by(MoneyEntry.date).subquery()
_monthly_sums = select(
    _daily_sums.c.kind,
    func.sum(_daily_sums.c.amount).label("amount"),
    func.sum(_daily_sums.c.vat_amount).label("vat_amount"),
    cast(func.date_trunc("month", cast(_daily_sums.c.date, DateTime)), Date).label("month"),
    _daily_sums.c.date.between(bindparam("period_start"), bindparam("period_end")).label(
        "is_in_period"
    ),
).group_by("kind", "month", "is_in_period")


def _calculate_totals(rows: Iterable[SumRow]) -> MoneyTotals:
    gross: dict[EntryKind, Decimal] = dict.fromkeys(EntryKind, ZERO)
    net = gross.copy()
    for row in rows:
        gross[row.kind] += row.amount
        net[row.kind] += row.amount - row.vat_amount
    income, expenses = gross[EntryKind.INCOME], gross[EntryKind.EXPENSE]
    net_income, net_expenses = net[EntryKind.INCOME], net[EntryKind.EXPENSE]
    return MoneyTotals(
        income=income,
        expenses=expenses,
        margin=income - expenses,
        margin_pct=calculate_margin_pct(income, expenses),
        net_margin=net_income - net_expenses,
        net_margin_pct=calculate_margin_pct(net_income, net_expenses),
    )


def _group_rows(rows: Iterable[SumRow], column_name: str) -> dict[Any, list[SumRow]]:
    groups: dict[Any, list[SumRow]] = {}
    for row in rows:
        groups.setdefault(getattr(row, column_name), []).append(row)
    return groups


def fetch_business_totals(
    company: Company, period: DateRange, today: date
) -> tuple[MoneyTotals, list[MonthTotals]]:
    """Return the totals of `period` and of each chart month, from one pass over the entries."""
    chart = get_month_range(get_month_start(today, 1 - CHART_MONTH_COUNT), CHART_MONTH_COUNT)
    parameters = {
        "company_id": company.id,
        "start_date": min(chart.start_date, period.start_date),
        "end_date": max(chart.end_date, period.end_date),
        "period_start": period.start_date,
        "period_end": period.end_date,
    }
    rows = db.session.execute(_monthly_sums, parameters).all()
    rows_by_month = _group_rows(rows, "month")
    month_starts = [get_month_start(chart.start_date, index) for index in range(CHART_MONTH_COUNT)]
    months = [
        MonthTotals(start_date=start, totals=_calculate_totals(rows_by_month.get(start, [])))
        for start in month_starts
    ]
    return _calculate_totals(row for row in rows if row.is_in_period), months


def rank_projects(company: Company, period: DateRange) -> ProjectRankingResponse:
    """Rank the projects that have entries in `period` by margin, highest first."""
    parameters = {
        "company_id": company.id,
        "start_date": period.start_date,
        "end_date": period.end_date,
    }
    rows = db.session.execute(_project_sums, parameters).all()
    projects = [
        RankedProject(project_id=key, project_name=group[0].name, totals=_calculate_totals(group))
        for key, group in _group_rows(rows, "id").items()
    ]
    projects.sort(key=lambda project: (-project.totals.margin, project.project_name))
    return ProjectRankingResponse(period=period, totals=_calculate_totals(rows), projects=projects)
