from flask import Blueprint

from plomada.auth.context import get_current_company
from plomada.auth.models import Role
from plomada.companies import service
from plomada.companies.schemas import CompanyRequest, CompanyResponse
from plomada.core.endpoint import endpoint

blueprint = Blueprint("companies", __name__)


@blueprint.get("/company")
@endpoint(Role.CONTRACTOR)
def get_company() -> CompanyResponse:
    """Read the caller's company profile."""
    return CompanyResponse.model_validate(get_current_company())


@blueprint.put("/company")
@endpoint(Role.CONTRACTOR)
def update_company(json: CompanyRequest) -> CompanyResponse:
    """Replace the caller's company profile. Budgets already sent keep their details."""
    company = get_current_company()
    service.update_company(company, json)
    return CompanyResponse.model_validate(company)
