"""The reads. They select columns, since a page may have thousands of lines."""

import uuid
from typing import Any

from sqlalchemy import Select, bindparam, select

from plomada.budgets.queries import PRODUCT_COLUMNS, fetch_lines
from plomada.catalogue.models import Product, Supplier
from plomada.companies.models import Company
from plomada.core.database import db
from plomada.core.pagination import Page, PageQuery, fetch_rows
from plomada.estimates.models import Estimate, EstimateLine
from plomada.estimates.schemas import EstimateResponse

_estimate_lines = (
    select(*EstimateLine.__table__.columns, *PRODUCT_COLUMNS, Supplier.name.label("supplier_name"))
    .outerjoin_from(EstimateLine, Product)
    .outerjoin(Supplier)
    .where(EstimateLine.estimate_id.in_(bindparam("estimate_ids")))
    .order_by(EstimateLine.position)
)


def _select_estimates(company: Company) -> Select[*tuple[Any, ...]]:
    return select(*Estimate.__table__.columns).where(Estimate.company_id == company.id)


def _build_responses(rows: list[Any]) -> list[EstimateResponse]:
    estimates = {row.id: row._asdict() | {"lines": []} for row in rows}
    for line in fetch_lines(_estimate_lines, {"estimate_ids": list(estimates)}):
        estimates[line["estimate_id"]]["lines"].append(line)
    return [EstimateResponse.model_validate(estimate) for estimate in estimates.values()]


def fetch_estimate(company: Company, estimate_id: uuid.UUID) -> EstimateResponse:
    db.session.flush()
    row = db.session.execute(_select_estimates(company).where(Estimate.id == estimate_id)).one()
    return _build_responses([row])[0]


def fetch_estimate_page(company: Company, query: PageQuery) -> Page[EstimateResponse]:
    rows, next_cursor = fetch_rows(_select_estimates(company), query, Estimate.created_at)
    return Page[EstimateResponse](items=_build_responses(rows), next_cursor=next_cursor)
