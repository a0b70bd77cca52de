from flask import Blueprint

from plomada.auth.context import get_current_company
from plomada.auth.models import Role
from plomada.companies.schemas import CompanyResponse
from plomada.core.endpoint import endpoint

blueprint = Blueprint("companies", __name__)


@blueprint.get("/company")
@endpoint(Role.CONTRACTOR)
def get_company() -> CompanyResponse:
    """Read the caller's company profile."""
    return CompanyResponse.model_validate(get_current_company())
