import uuid

from flask_babel import force_locale
from sqlalchemy import Select, select

from plomada.auth.models import Role, User
from plomada.budget_pdfs.document import build_file_name
from plomada.budget_pdfs.models import BudgetPdf
from plomada.budget_pdfs.schemas import BudgetPdfRequest
from plomada.budget_pdfs.tasks import render_budget_pdf
from plomada.budgets.access import lock_budget, select_visible_budgets
from plomada.budgets.models import Budget, BudgetState
from plomada.core.database import db, get_one
from plomada.core.generated_files import FileState
from plomada.core.tasks import enqueue_task


def _select_visible_pdfs(user: User, budget_id: uuid.UUID) -> Select[BudgetPdf]:
    """A client gets no PDF of a draft, even after that draft is sent."""
    budget_ids = select_visible_budgets(user).with_only_columns(Budget.id)
    pdfs = select(BudgetPdf).where(BudgetPdf.budget_id.in_(budget_ids.filter_by(id=budget_id)))
    return pdfs if user.role is Role.CONTRACTOR else pdfs.filter_by(is_draft=False)


def get_pdf(user: User, budget_id: uuid.UUID, pdf_id: uuid.UUID) -> BudgetPdf:
    return get_one(_select_visible_pdfs(user, budget_id).filter_by(id=pdf_id))


def _create_pdf(budget: Budget, request: BudgetPdfRequest) -> BudgetPdf:
    with force_locale(request.language):
        file_name = build_file_name(budget)
    pdf = BudgetPdf(
        owner_id=budget.project.company.owner_id,
        budget=budget,
        is_draft=budget.state is BudgetState.DRAFT,
        file_name=file_name,
        **request.model_dump(),
    )
    db.session.add(pdf)
    db.session.flush()
    enqueue_task(render_budget_pdf, pdf.id)
    return pdf


def request_pdf(user: User, budget_id: uuid.UUID, request: BudgetPdfRequest) -> BudgetPdf:
    stored_pdf = (
        _select_visible_pdfs(user, budget_id)
        .filter_by(is_draft=False, **request.model_dump())
        .where(BudgetPdf.state != FileState.FAILED)
    )
    if pdf := db.session.scalar(stored_pdf):
        return pdf
    budget = lock_budget(user, budget_id)
    # A concurrent request may have created the PDF while this one waited for the lock.
    return db.session.scalar(stored_pdf) or _create_pdf(budget, request)
