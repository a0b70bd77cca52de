from plomada.core.generated_files import GeneratedFileResponse
from plomada.core.localization import Language
from plomada.core.schemas import RequestSchema


class BudgetPdfRequest(RequestSchema):
    language: Language
    has_line_prices: bool = True


class BudgetPdfResponse(GeneratedFileResponse):
    """One rendering of a budget. `url` is null until `state` is `ready`."""
