import uuid
from http import HTTPStatus

from flask import Blueprint

from plomada.auth.context import get_current_company
from plomada.auth.models import Role
from plomada.companies.signals import company_created
from plomada.core.endpoint import endpoint
from plomada.core.pagination import Page, PageQuery
from plomada.estimates import queries, service
from plomada.estimates.schemas import EstimateRequest, EstimateResponse, NewEstimateRequest
from plomada.estimates.starters import create_starter_estimates

blueprint = Blueprint("estimates", __name__)
company_created.connect(create_starter_estimates)


@blueprint.get("/estimates")
@endpoint(Role.CONTRACTOR)
def list_estimates(query: PageQuery) -> Page[EstimateResponse]:
    """List the company's estimates with their lines, newest first."""
    return queries.fetch_estimate_page(get_current_company(), query)


@blueprint.post("/estimates")
@endpoint(Role.CONTRACTOR, status=HTTPStatus.CREATED)
def create_estimate(json: NewEstimateRequest) -> EstimateResponse:
    """Create an estimate. Repeating `id` returns the stored one."""
    service.create_estimate(get_current_company(), json)
    return queries.fetch_estimate(get_current_company(), json.id)


@blueprint.put("/estimates/<uuid:estimate_id>")
@endpoint(Role.CONTRACTOR)
def update_estimate(estimate_id: uuid.UUID, json: EstimateRequest) -> EstimateResponse:
    """Replace an estimate's name and lines."""
    service.update_estimate(get_current_company(), estimate_id, json)
    return queries.fetch_estimate(get_current_company(), estimate_id)


@blueprint.delete("/estimates/<uuid:estimate_id>")
@endpoint(Role.CONTRACTOR)
def delete_estimate(estimate_id: uuid.UUID) -> None:
    """Delete an estimate. Repeating the request succeeds."""
    service.delete_estimate(get_current_company(), estimate_id)
