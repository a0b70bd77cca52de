import io

from pypdf import PdfReader

from tests.media.factories import request_storage


def request_pdf(api, budget, **options):
    return api.post(f"/budgets/{budget.id}/pdfs", {"language": "en"} | options)


def poll_pdf(api, budget, pdf_id):
    return api.get(f"/budgets/{budget.id}/pdfs/{pdf_id}")


def download_pdf(api, budget, **options):
    pdf = poll_pdf(api, budget, request_pdf(api, budget, **options).json["id"]).json
    assert pdf["state"] == "ready"
    return PdfReader(io.BytesIO(request_storage(api.app, "GET", pdf["url"]).data))


def extract_page_texts(pdf):
    """Return each page's text, with every run of white space as one space."""
    return [" ".join(page.extract_text().split()) for page in pdf.pages]


def download_pdf_text(api, budget, **options):
    return " ".join(extract_page_texts(download_pdf(api, budget, **options)))
