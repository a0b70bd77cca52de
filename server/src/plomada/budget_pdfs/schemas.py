import uuid

from plomada.budget_pdfs.models import BudgetPdfState
from plomada.core.localization import Language
from plomada.core.schemas import RequestSchema, ResponseSchema


class BudgetPdfRequest(RequestSchema):
    language: Language
    has_line_prices: bool = True


class BudgetPdfResponse(ResponseSchema):
    """`url` is a short-lived signed URL, and null until `state` is `ready`."""

    id: uuid.UUID
    state: BudgetPdfState
    file_name: str
    url: str | None
