from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import select

from plomada.budget_pdfs.models import BudgetPdf
from plomada.budget_pdfs.tasks import purge_draft_pdfs
from plomada.budgets.models import BudgetState
from plomada.budgets.service import mark_as_sent
from plomada.core.database import db, get_current_time
from plomada.core.storage import StorageUnavailableError
from plomada.services import get_services
from tests.budget_pdfs.pdf_files import download_pdf_text, poll_pdf, request_pdf
from tests.budgets.factories import create_budget
from tests.support.api import send_concurrently


@pytest.fixture
def sent_budget(project):
    return create_budget(project, BudgetState.SENT)


def test_a_sent_budget_is_rendered_once_for_both_roles(contractor, member, sent_budget):
    first_pdf = request_pdf(contractor, sent_budget).json

    stored_pdf = request_pdf(member, sent_budget).json

    assert (stored_pdf["id"], stored_pdf["state"]) == (first_pdf["id"], "ready")


@pytest.mark.usefixtures("held_tasks")
def test_each_language_and_price_option_has_its_own_pdf(contractor, sent_budget):
    options = [{}, {"language": "es"}, {"hasLinePrices": False}]

    pdf_ids = {request_pdf(contractor, sent_budget, **option).json["id"] for option in options}

    assert len(pdf_ids) == 3


@pytest.mark.usefixtures("held_tasks")
def test_concurrent_requests_share_one_rendering(contractor, sent_budget):
    request = (contractor, "POST", f"/budgets/{sent_budget.id}/pdfs", {"language": "en"})

    responses = send_concurrently(*[request] * 4)

    assert len({response.json["id"] for response in responses}) == 1


@pytest.mark.usefixtures("held_tasks")
def test_a_pending_pdf_has_a_safe_file_name_and_no_url(contractor, project):
    project.name = "../Baño: 2/3"

    pdf = request_pdf(contractor, create_budget(project), language="es").json

    assert (pdf["state"], pdf["url"]) == ("pending", None)
    assert pdf["fileName"] == "Presupuesto_v1_.._Bano_2_3.pdf"


def test_a_draft_renders_afresh(contractor, project):
    draft = create_budget(project)
    request_pdf(contractor, draft)
    draft.lines[0].description = "Plastering"

    assert "Plastering" in download_pdf_text(contractor, draft)


def test_a_client_cannot_request_a_drafts_pdf(member, project):
    assert request_pdf(member, create_budget(project)).status_code == 404


def test_a_client_cannot_read_a_draft_pdf_after_the_budget_is_sent(contractor, member, project):
    budget = create_budget(project)
    draft_pdf_id = request_pdf(contractor, budget).json["id"]
    mark_as_sent(budget)

    assert poll_pdf(member, budget, draft_pdf_id).status_code == 404
    assert "Draft" not in download_pdf_text(member, budget)


@pytest.mark.parametrize("outsider_name", ["other_contractor", "non_member"])
def test_an_outsider_reaches_no_stored_pdf(request, contractor, sent_budget, outsider_name):
    pdf_id = request_pdf(contractor, sent_budget).json["id"]
    outsider = request.getfixturevalue(outsider_name)

    assert request_pdf(outsider, sent_budget).status_code == 404
    assert poll_pdf(outsider, sent_budget, pdf_id).status_code == 404


def test_a_failed_rendering_is_reported_and_can_be_retried(contractor, sent_budget, monkeypatch):
    def refuse_upload(*_):
        raise StorageUnavailableError

    with monkeypatch.context() as patch:
        patch.setattr(get_services().storage, "upload_object", refuse_upload)
        pdf_id = request_pdf(contractor, sent_budget).json["id"]

    assert poll_pdf(contractor, sent_budget, pdf_id).json["state"] == "failed"
    assert "Budget v1" in download_pdf_text(contractor, sent_budget)


def test_the_purge_deletes_only_draft_pdfs_even_of_a_deleted_draft(contractor, sent_budget):
    draft = create_budget(sent_budget.project)
    request_pdf(contractor, sent_budget)
    draft_key = db.session.get(BudgetPdf, request_pdf(contractor, draft).json["id"]).storage_key
    contractor.delete(f"/budgets/{draft.id}")

    with time_machine.travel(get_current_time() + timedelta(hours=2)):
        purge_draft_pdfs()

    assert db.session.scalars(select(BudgetPdf.is_draft)).all() == [False]
    assert get_services().storage.get_object_size(draft_key) is None
