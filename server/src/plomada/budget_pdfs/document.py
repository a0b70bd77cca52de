"""What a budget's PDF prints. It holds no cost, supplier or catalogue data."""

import base64
from collections import defaultdict
from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal
from zoneinfo import ZoneInfo

from flask_babel import gettext as _
from werkzeug.utils import secure_filename

from plomada.budget_pdfs.formatting import format_phone
from plomada.budgets.models import Budget, BudgetKind, BudgetState
from plomada.budgets.service import DEFAULT_VALIDITY_DAYS
from plomada.budgets.totals import VatRateTotal, calculate_vat_rate_totals
from plomada.core.arithmetic import ZERO
from plomada.core.units import Unit
from plomada.media.models import Media
from plomada.media.service import read_media


@dataclass(frozen=True)
class DocumentLine:
    description: str
    qty: Decimal
    unit: Unit
    unit_price: Decimal
    discount_pct: Decimal
    vat_pct: Decimal
    net: Decimal


@dataclass(frozen=True)
class DocumentChapter:
    name: str | None
    lines: list[DocumentLine]

    @property
    def subtotal(self) -> Decimal:
        return sum((line.net for line in self.lines), ZERO)


@dataclass(frozen=True)
class Letterhead:
    company_name: str | None
    tax_id: str | None
    address: str | None
    phone: str | None
    client_name: str | None
    project_name: str | None
    project_address: str | None
    issue_date: date
    expiry_date: date | None
    terms: str


@dataclass(frozen=True)
class BudgetDocument:
    heading: str
    reference: str
    title: str
    is_draft: bool
    letterhead: Letterhead
    logo_uri: str | None
    chapters: list[DocumentChapter]
    has_discounts: bool
    vat_rates: list[VatRateTotal]
    subtotal: Decimal
    total: Decimal


def _build_letterhead(budget: Budget) -> Letterhead:
    """A sent budget prints the details that it was sent with, and a draft the current ones."""
    project, company = budget.project, budget.project.company
    if budget.sent_at:
        return Letterhead(
            company_name=budget.company_name,
            tax_id=budget.company_tax_id,
            address=budget.company_address,
            phone=budget.company_phone and format_phone(budget.company_phone),
            client_name=budget.client_name,
            project_name=budget.project_name,
            project_address=budget.project_address,
            issue_date=budget.sent_at.astimezone(ZoneInfo(company.time_zone)).date(),
            expiry_date=budget.valid_until,
            terms=budget.terms,
        )
    return Letterhead(
        company_name=company.name,
        tax_id=company.tax_id,
        address=company.address,
        phone=company.phone and format_phone(company.phone),
        client_name=project.client.name,
        project_name=project.name,
        project_address=project.address,
        issue_date=company.get_local_date(),
        expiry_date=company.get_local_date() + timedelta(days=DEFAULT_VALIDITY_DAYS),
        terms=company.terms,
    )


def _group_chapters(budget: Budget) -> list[DocumentChapter]:
    lines_by_chapter: dict[str | None, list[DocumentLine]] = defaultdict(list)
    for line in budget.lines:
        lines_by_chapter[line.chapter].append(
            DocumentLine(
                description=line.description,
                qty=line.qty,
                unit=line.unit,
                unit_price=line.unit_price,
                discount_pct=line.discount_pct,
                vat_pct=line.vat_pct,
                net=line.amounts.net,
            )
        )
    return [DocumentChapter(name, lines) for name, lines in lines_by_chapter.items()]


def _encode_data_uri(media: Media) -> str:
    return f"data:{media.content_type};base64,{base64.b64encode(read_media(media)).decode()}"


def _get_heading(budget: Budget) -> str:
    if budget.kind is BudgetKind.CHANGE_ORDER:
        return str(_("Change order %(version)s", version=budget.version))
    return str(_("Budget v%(version)s", version=budget.version))


def build_file_name(budget: Budget) -> str:
    project_name = budget.project_name or budget.project.name
    return f"{secure_filename(f'{_get_heading(budget)} {project_name}')}.pdf"


def build_document(budget: Budget) -> BudgetDocument:
    logo = budget.project.company.logo
    is_draft = budget.state is BudgetState.DRAFT
    return BudgetDocument(
        heading=_get_heading(budget),
        reference=_("Draft") if is_draft else _("No. %(number)04d", number=budget.number),
        title=budget.title,
        is_draft=is_draft,
        letterhead=_build_letterhead(budget),
        logo_uri=_encode_data_uri(logo) if logo else None,
        chapters=_group_chapters(budget),
        has_discounts=any(line.discount_pct for line in budget.lines),
        vat_rates=calculate_vat_rate_totals(budget.lines),
        subtotal=budget.subtotal,
        total=budget.total,
    )
