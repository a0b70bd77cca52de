"""The accountant's ZIP file: one CSV in the format of a Spanish spreadsheet, and the receipts."""

import csv
import io
import re
from collections.abc import Sequence
from decimal import Decimal
from typing import IO
from zipfile import ZIP_DEFLATED, ZipFile

from flask_babel import gettext as _
from flask_babel import lazy_gettext

from plomada.media.service import read_media
from plomada.money_entries.models import EntryCategory, EntryKind, MoneyEntry
from plomada.projects.models import ProjectStatus

# A spreadsheet evaluates a cell that starts with one of these characters or its full-width form.
FORMULA_PATTERN = re.compile(r"\s*[=+\-@\uff1d\uff0b\uff0d\uff20]")
# It also rewrites "00123", "1-2" and "1E5" as numbers or dates.
NUMBER_PATTERN = re.compile(r"(?=.*\d)[\d\s.,:/%€$()eE+\-]+")

KIND_LABELS = {EntryKind.INCOME: lazy_gettext("Income"), EntryKind.EXPENSE: lazy_gettext("Expense")}
CATEGORY_LABELS = {
    EntryCategory.MATERIALS: lazy_gettext("Materials"),
    EntryCategory.LABOUR: lazy_gettext("Labour"),
    EntryCategory.SUBCONTRACT: lazy_gettext("Subcontract"),
    EntryCategory.OTHER: lazy_gettext("Other"),
    EntryCategory.CLIENT_PAYMENT: lazy_gettext("Client payment"),
}


def escape_cell_text(text: str) -> str:
    """Prefix an apostrophe where a spreadsheet would read `text` as a formula, number or date."""
    return f"'{text}" if FORMULA_PATTERN.match(text) or NUMBER_PATTERN.fullmatch(text) else text


def _format_amount(amount: Decimal) -> str:
    return f"{amount:.2f}".replace(".", ",")


def _get_receipt_path(entry: MoneyEntry, entry_number: int) -> str:
    directory_name = _("receipts")
    return f"{directory_name}/{entry_number:04}_{entry.date}.jpg"


def _build_header() -> list[str]:
    return [
        _("No."),
        _("Date"),
        _("Type"),
        _("Project"),
        _("Client"),
        _("Category"),
        _("Note"),
        _("Base"),
        _("VAT"),
        _("Total"),
        _("Receipt"),
        _("Remarks"),
    ]


def _build_row(entry: MoneyEntry, entry_number: int) -> list[object]:
    return [
        entry_number,
        entry.date.strftime("%d/%m/%Y"),
        KIND_LABELS[entry.kind],
        escape_cell_text(entry.project.name),
        escape_cell_text(entry.project.client.name),
        CATEGORY_LABELS[entry.category],
        escape_cell_text(entry.note),
        _format_amount(entry.amount - entry.vat_amount),
        _format_amount(entry.vat_amount),
        _format_amount(entry.amount),
        _get_receipt_path(entry, entry_number) if entry.receipt else "",
        _("Cancelled project") if entry.project.status is ProjectStatus.CANCELLED else "",
    ]


def _build_csv(entries: Sequence[MoneyEntry]) -> bytes:
    text = io.StringIO()
    # Quotes keep a decimal comma in its cell where an importer also splits on commas.
    writer = csv.writer(text, delimiter=";", quoting=csv.QUOTE_ALL)
    writer.writerow(_build_header())
    writer.writerows(_build_row(entry, number) for number, entry in enumerate(entries, 1))
    # Excel reads a CSV file as UTF-8 only if it has a byte order mark.
    return text.getvalue().encode("utf-8-sig")


def write_archive(entries: Sequence[MoneyEntry], destination: IO[bytes]) -> None:
    with ZipFile(destination, "w") as archive:
        archive.writestr(_("entries.csv"), _build_csv(entries), ZIP_DEFLATED)
        for number, entry in enumerate(entries, 1):
            if entry.receipt:
                archive.writestr(_get_receipt_path(entry, number), read_media(entry.receipt))
