"""Projects with the figures that the contractor's list shows."""

import uuid
from typing import Any

from sqlalchemy import ColumnElement, Select, func, select, true

from plomada.budgets.models import Budget, BudgetState
from plomada.clients.models import Client
from plomada.companies.models import Company
from plomada.core.arithmetic import ZERO
from plomada.core.database import db
from plomada.core.errors import NotFoundError
from plomada.money_entries.models import EntryKind, MoneyEntry
from plomada.projects.models import Project, ProjectMember
from plomada.projects.schemas import ProjectResponse


def _sum_entries(kind: EntryKind) -> ColumnElement[Any]:
    return func.coalesce(func.sum(MoneyEntry.amount).filter(MoneyEntry.kind == kind), ZERO)


_entry_totals = (
    select(
        _sum_entries(EntryKind.INCOME).label("income"),
        _sum_entries(EntryKind.EXPENSE).label("expenses"),
    )
    .where(MoneyEntry.project_id == Project.id)
    .lateral()
)
_approved_total = select(func.sum(Budget.total)).where(
    Budget.project_id == Project.id, Budget.state == BudgetState.APPROVED
)
_latest_total = (
    select(Budget.total)
    .where(Budget.project_id == Project.id)
    .order_by((Budget.state == BudgetState.SENT).desc(), Budget.version.desc())
    .limit(1)
)
_member_count = select(func.count()).where(ProjectMember.project_id == Project.id)

_summaries = (
    select(
        *Project.__table__.columns,
        Client.name.label("client_name"),
        _member_count.scalar_subquery().label("member_count"),
        func.coalesce(_approved_total.scalar_subquery(), _latest_total.scalar_subquery()).label(
            "budget_total"
        ),
        _entry_totals.c.income,
        _entry_totals.c.expenses,
    )
    .join_from(Project, Client)
    .join(_entry_totals, true())
)


def select_project_summaries(company: Company) -> Select[*tuple[Any, ...]]:
    return _summaries.where(Project.company_id == company.id)


def get_project_summary(company: Company, project_id: uuid.UUID) -> ProjectResponse:
    statement = select_project_summaries(company).where(Project.id == project_id)
    row = db.session.execute(statement).one_or_none()
    if row is None:
        raise NotFoundError
    return ProjectResponse.model_validate(row)
