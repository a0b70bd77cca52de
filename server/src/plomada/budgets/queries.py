"""The contractor's reads. They select columns, since a budget may have 1,000 lines."""

import uuid
from typing import Any

from sqlalchemy import Select, bindparam, exists, func, select

from plomada.budgets.models import Budget, BudgetLine
from plomada.budgets.schemas import BudgetResponse, LineSuggestionResponse
from plomada.catalogue.models import Product
from plomada.companies.models import Company
from plomada.contracts.models import Contract
from plomada.core.database import db
from plomada.core.errors import NotFoundError
from plomada.projects.models import Project

SUGGESTION_COUNT = 300
SUGGESTION_BUDGET_COUNT = 100
PRODUCT_COLUMNS = (
    Product.image_urls[1].label("image_url"),
    Product.list_price,
    Product.discount_pct.label("supplier_discount_pct"),
)

_budgets = select(
    *Budget.__table__.columns,
    exists().where(Contract.budget_id == Budget.id).label("is_contracted"),
)
_company_budget = _budgets.join(Project, Project.id == Budget.project_id).where(
    Budget.id == bindparam("budget_id"), Project.company_id == bindparam("company_id")
)
_budget_lines = (
    select(
        *(column for column in BudgetLine.__table__.columns if not column.primary_key),
        *PRODUCT_COLUMNS,
    )
    .outerjoin_from(BudgetLine, Product)
    .where(BudgetLine.budget_id == bindparam("budget_id"))
    .order_by(BudgetLine.position)
)


def select_budget_summaries(project: Project) -> Select[*tuple[Any, ...]]:
    return _budgets.where(Budget.project_id == project.id)


def fetch_lines(
    statement: Select[*tuple[Any, ...]], parameters: dict[str, Any]
) -> list[dict[str, Any]]:
    """Return the rows of `statement`, each with its `PRODUCT_COLUMNS` nested under `product`."""
    result = db.session.execute(statement, parameters)
    column_names = list(result.keys())
    lines = [dict(zip(column_names, row, strict=True)) for row in result.all()]
    for line in lines:
        line["product"] = line["product_id"] and {
            "image_url": line["image_url"],
            "list_price": line["list_price"],
            "discount_pct": line["supplier_discount_pct"],
        }
    return lines


def fetch_budget(company: Company, budget_id: uuid.UUID) -> BudgetResponse:
    db.session.flush()
    parameters = {"budget_id": budget_id, "company_id": company.id}
    budget = db.session.execute(_company_budget, parameters).mappings().one_or_none()
    if budget is None:
        raise NotFoundError
    lines = fetch_lines(_budget_lines, {"budget_id": budget_id})
    return BudgetResponse.model_validate({**budget, "lines": lines})


def list_line_suggestions(company: Company) -> list[LineSuggestionResponse]:
    """List the free lines of the latest budgets, each at its last price, latest first."""
    recent_budgets = (
        select(Budget.id, Budget.saved_at)
        .join(Project)
        .where(Project.company_id == company.id)
        .order_by(Budget.saved_at.desc())
        .limit(SUGGESTION_BUDGET_COUNT)
        .subquery()
    )
    recency_rank = func.row_number().over(
        partition_by=func.lower(BudgetLine.description),
        order_by=(recent_budgets.c.saved_at.desc(), BudgetLine.position.desc()),
    )
    free_lines = (
        select(BudgetLine, recent_budgets.c.saved_at, recency_rank.label("recency_rank"))
        .join(recent_budgets, recent_budgets.c.id == BudgetLine.budget_id)
        .where(BudgetLine.product_id.is_(None))
        .subquery()
    )
    rows = db.session.execute(
        select(free_lines)
        .where(free_lines.c.recency_rank == 1)
        .order_by(free_lines.c.saved_at.desc(), free_lines.c.position)
        .limit(SUGGESTION_COUNT)
    )
    return [LineSuggestionResponse.model_validate(row) for row in rows]
