"""Typesetting of a `BudgetDocument`. Importing this module loads WeasyPrint and the fonts."""

from pathlib import Path

from flask import render_template
from weasyprint import CSS, HTML, URLFetcher
from weasyprint.text.fonts import FontConfiguration

from plomada.budget_pdfs import formatting
from plomada.budget_pdfs.document import BudgetDocument
from plomada.core.localization import Language

_font_configuration = FontConfiguration()
_stylesheet = CSS(
    filename=Path(__file__).parent / "templates" / "budget.css",
    font_config=_font_configuration,
    url_fetcher=URLFetcher(allowed_protocols={"file"}),
)


def render_document(document: BudgetDocument, language: Language, has_line_prices: bool) -> bytes:
    """Return the PDF. The caller selects `language` with `force_locale`."""
    markup = render_template(
        "budget.html",
        document=document,
        language=language,
        has_line_prices=has_line_prices,
        format_date=formatting.format_long_date,
        format_money=formatting.format_money,
        format_percentage=formatting.format_percentage,
        format_quantity=formatting.format_quantity,
    )
    # The markup holds users' text, so it may load nothing but the inline logo.
    html = HTML(string=markup, url_fetcher=URLFetcher(allowed_protocols={"data"}))
    content: bytes = html.write_pdf(stylesheets=[_stylesheet], font_config=_font_configuration)
    return content
