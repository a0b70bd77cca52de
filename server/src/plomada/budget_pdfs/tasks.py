from datetime import timedelta
from typing import IO

from celery import shared_task
from flask_babel import force_locale
from sqlalchemy import select

from plomada.budget_pdfs.document import build_document
from plomada.budget_pdfs.models import BudgetPdf
from plomada.core.database import get_current_time
from plomada.core.generated_files import delete_generated_files, generate_file
from plomada.core.tasks import periodic_task

DRAFT_PDF_LIFETIME = timedelta(hours=1)
RENDER_TIMEOUT_SECONDS = 180


def _write_pdf(pdf: BudgetPdf, destination: IO[bytes]) -> None:
    # WeasyPrint is slow to import, and only the worker needs it.
    from plomada.budget_pdfs.rendering import render_document

    if pdf.budget is None:
        raise LookupError(f"The draft of PDF {pdf.id} was deleted")
    with force_locale(pdf.language):
        document = build_document(pdf.budget)
        destination.write(render_document(document, pdf.language, pdf.has_line_prices))


@shared_task(soft_time_limit=RENDER_TIMEOUT_SECONDS)
def render_budget_pdf(pdf_id: str) -> None:
    generate_file(BudgetPdf, pdf_id, _write_pdf)


@periodic_task(DRAFT_PDF_LIFETIME)
def purge_draft_pdfs() -> None:
    is_expired = BudgetPdf.created_at < get_current_time() - DRAFT_PDF_LIFETIME
    delete_generated_files(select(BudgetPdf).where(BudgetPdf.is_draft, is_expired))
