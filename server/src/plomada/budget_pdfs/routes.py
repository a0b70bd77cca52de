import uuid

from flask import Blueprint

from plomada.auth.context import get_current_user
from plomada.auth.models import Role
from plomada.budget_pdfs import service
from plomada.budget_pdfs.schemas import BudgetPdfRequest, BudgetPdfResponse
from plomada.core.endpoint import endpoint

blueprint = Blueprint("budget_pdfs", __name__, template_folder="templates")


@blueprint.post("/budgets/<uuid:budget_id>/pdfs")
@endpoint(Role.CONTRACTOR, Role.CLIENT)
def request_budget_pdf(budget_id: uuid.UUID, json: BudgetPdfRequest) -> BudgetPdfResponse:
    """Return the stored PDF of a sent budget, or start rendering one. A draft renders afresh."""
    return BudgetPdfResponse.model_validate(
        service.request_pdf(get_current_user(), budget_id, json)
    )


@blueprint.get("/budgets/<uuid:budget_id>/pdfs/<uuid:pdf_id>")
@endpoint(Role.CONTRACTOR, Role.CLIENT)
def get_budget_pdf(budget_id: uuid.UUID, pdf_id: uuid.UUID) -> BudgetPdfResponse:
    """Read the state of a rendering. Poll this while it is `pending`."""
    return BudgetPdfResponse.model_validate(service.get_pdf(get_current_user(), budget_id, pdf_id))
