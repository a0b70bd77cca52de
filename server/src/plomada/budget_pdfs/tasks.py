import io
import logging
import uuid
from datetime import timedelta

from celery import shared_task
from flask_babel import force_locale
from sqlalchemy import select

from plomada.budget_pdfs.document import build_document
from plomada.budget_pdfs.models import BudgetPdf, BudgetPdfState
from plomada.budgets.models import Budget
from plomada.core.database import db, get_current_time
from plomada.core.tasks import periodic_task
from plomada.services import get_services

DRAFT_PDF_LIFETIME = timedelta(hours=1)
RENDER_TIMEOUT_SECONDS = 180

logger = logging.getLogger(__name__)


def _store_pdf(pdf: BudgetPdf, budget: Budget) -> None:
    # WeasyPrint is slow to import, and only the worker needs it.
    from plomada.budget_pdfs.rendering import render_document

    with force_locale(pdf.language):
        content = render_document(build_document(budget), pdf.language, pdf.has_line_prices)
    get_services().storage.upload_object(pdf.key, io.BytesIO(content), "application/pdf")


@shared_task(soft_time_limit=RENDER_TIMEOUT_SECONDS)
def render_budget_pdf(pdf_id: str) -> None:
    pdf = db.session.get(BudgetPdf, uuid.UUID(pdf_id))
    if pdf is None or pdf.budget is None or pdf.state is not BudgetPdfState.PENDING:
        return
    try:
        _store_pdf(pdf, pdf.budget)
    except Exception:
        # Whatever the cause, the app must stop polling. Its next request renders again.
        logger.exception("Could not render budget PDF %s", pdf_id)
        pdf.state = BudgetPdfState.FAILED
    else:
        pdf.state = BudgetPdfState.READY


@periodic_task(DRAFT_PDF_LIFETIME)
def purge_draft_pdfs() -> None:
    expiry_time = get_current_time() - DRAFT_PDF_LIFETIME
    expired_pdfs = select(BudgetPdf).where(BudgetPdf.is_draft, BudgetPdf.created_at < expiry_time)
    for pdf in db.session.scalars(expired_pdfs).all():
        get_services().storage.delete_objects(pdf.key)
        db.session.delete(pdf)
