import uuid
from http import HTTPStatus

from flask import Blueprint

from plomada.auth.context import get_current_company
from plomada.auth.models import Role
from plomada.companies.signals import company_created
from plomada.core.endpoint import endpoint
from plomada.core.pagination import Page, PageQuery, fetch_page
from plomada.estimates import service
from plomada.estimates.models import Estimate
from plomada.estimates.schemas import EstimateRequest, EstimateResponse, NewEstimateRequest
from plomada.estimates.starters import create_starter_estimates

blueprint = Blueprint("estimates", __name__)
company_created.connect(create_starter_estimates)


@blueprint.get("/estimates")
@endpoint(Role.CONTRACTOR)
def list_estimates(query: PageQuery) -> Page[EstimateResponse]:
    """List the company's estimates with their lines, newest first."""
    estimates = service.select_estimates_with_lines(get_current_company())
    return fetch_page(Page[EstimateResponse], estimates, query, Estimate.created_at)


@blueprint.post("/estimates")
@endpoint(Role.CONTRACTOR, status=HTTPStatus.CREATED)
def create_estimate(json: NewEstimateRequest) -> EstimateResponse:
    """Create an estimate. Repeating `id` returns the stored one."""
    return EstimateResponse.model_validate(service.create_estimate(get_current_company(), json))


@blueprint.put("/estimates/<uuid:estimate_id>")
@endpoint(Role.CONTRACTOR)
def update_estimate(estimate_id: uuid.UUID, json: EstimateRequest) -> EstimateResponse:
    """Replace an estimate's name and lines."""
    estimate = service.update_estimate(get_current_company(), estimate_id, json)
    return EstimateResponse.model_validate(estimate)


@blueprint.delete("/estimates/<uuid:estimate_id>")
@endpoint(Role.CONTRACTOR)
def delete_estimate(estimate_id: uuid.UUID) -> None:
    """Delete an estimate. Repeating the request succeeds."""
    service.delete_estimate(get_current_company(), estimate_id)
