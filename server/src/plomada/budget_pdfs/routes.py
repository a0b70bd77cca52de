import uuid

from flask import Blueprint

from plomada.auth.context import get_current_user
from plomada.auth.models import Role
from plomada.budget_pdfs import service
from plomada.budget_pdfs.models import BudgetPdf, BudgetPdfState
from plomada.budget_pdfs.schemas import BudgetPdfRequest, BudgetPdfResponse
from plomada.core.endpoint import endpoint
from plomada.services import get_services

blueprint = Blueprint("budget_pdfs", __name__, template_folder="templates")


def _build_response(pdf: BudgetPdf) -> BudgetPdfResponse:
    is_ready = pdf.state is BudgetPdfState.READY
    url = get_services().storage.create_download_url(pdf.key) if is_ready else None
    return BudgetPdfResponse(id=pdf.id, state=pdf.state, file_name=pdf.file_name, url=url)


@blueprint.post("/budgets/<uuid:budget_id>/pdfs")
@endpoint(Role.CONTRACTOR, Role.CLIENT)
def request_budget_pdf(budget_id: uuid.UUID, json: BudgetPdfRequest) -> BudgetPdfResponse:
    """Return the stored PDF of a sent budget, or start rendering one. A draft renders afresh."""
    return _build_response(service.request_pdf(get_current_user(), budget_id, json))


@blueprint.get("/budgets/<uuid:budget_id>/pdfs/<uuid:pdf_id>")
@endpoint(Role.CONTRACTOR, Role.CLIENT)
def get_budget_pdf(budget_id: uuid.UUID, pdf_id: uuid.UUID) -> BudgetPdfResponse:
    """Read the state of a rendering. Poll this while it is `pending`."""
    return _build_response(service.get_pdf(get_current_user(), budget_id, pdf_id))
