import uuid

from flask_babel import gettext as _
from sqlalchemy import Select, delete, func, insert, select

from plomada.catalogue.models import Product
from plomada.companies.models import Company
from plomada.core.database import db, get_one_for_update
from plomada.core.errors import InvalidInputError
from plomada.core.idempotency import find_replayed_record
from plomada.estimates.models import Estimate, EstimateLine
from plomada.estimates.schemas import EstimateLineRequest, EstimateRequest, NewEstimateRequest


def _select_estimates(company: Company) -> Select[Estimate]:
    return select(Estimate).where(Estimate.company_id == company.id)


def _check_products_exist(lines: list[EstimateLineRequest]) -> None:
    product_ids = {line.product_id for line in lines if line.product_id}
    found_count = db.session.scalar(select(func.count()).where(Product.id.in_(product_ids)))
    if found_count != len(product_ids):
        message = _("A product of this estimate is not in the catalogue.")
        raise InvalidInputError("unknown_product", message, "lines")


def _replace_lines(estimate: Estimate, lines: list[EstimateLineRequest]) -> None:
    _check_products_exist(lines)
    db.session.execute(delete(EstimateLine).where(EstimateLine.estimate_id == estimate.id))
    rows = [
        {"estimate_id": estimate.id, "position": position, **line.model_dump()}
        for position, line in enumerate(lines)
    ]
    if rows:
        # Without `render_nulls`, rows whose null columns differ go in separate statements.
        db.session.execute(insert(EstimateLine).execution_options(render_nulls=True), rows)


def create_estimate(company: Company, request: NewEstimateRequest) -> None:
    if not find_replayed_record(_select_estimates(company), request.id):
        estimate = Estimate(id=request.id, company_id=company.id, name=request.name)
        db.session.add(estimate)
        _replace_lines(estimate, request.lines)


def update_estimate(company: Company, estimate_id: uuid.UUID, request: EstimateRequest) -> None:
    estimate = get_one_for_update(_select_estimates(company).where(Estimate.id == estimate_id))
    estimate.name = request.name
    estimate.is_example = False
    _replace_lines(estimate, request.lines)


def delete_estimate(company: Company, estimate_id: uuid.UUID) -> None:
    if estimate := find_replayed_record(_select_estimates(company), estimate_id):
        db.session.delete(estimate)
