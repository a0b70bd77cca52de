import datetime
import uuid
from decimal import Decimal

from flask_babel import gettext as _
from pydantic import Field, ValidationInfo, field_validator

from plomada.core.arithmetic import ZERO
from plomada.core.fields import CalendarDate, ShortText, SignedMoney
from plomada.core.generated_files import GeneratedFileResponse
from plomada.core.pagination import PageQuery
from plomada.core.schemas import RequestSchema, ResponseSchema
from plomada.media.schemas import MediaResponse
from plomada.money_entries.models import EntryCategory, EntryKind
from plomada.money_entries.periods import PeriodRequest
from plomada.projects.models import ProjectStatus

CATEGORIES_BY_KIND = {
    EntryKind.INCOME: {EntryCategory.CLIENT_PAYMENT, EntryCategory.OTHER},
    EntryKind.EXPENSE: set(EntryCategory) - {EntryCategory.CLIENT_PAYMENT},
}


class MoneyEntryRequest(RequestSchema):
    kind: EntryKind
    date: CalendarDate
    amount: SignedMoney
    vat_amount: SignedMoney = ZERO
    category: EntryCategory
    note: ShortText = ""
    receipt_id: uuid.UUID | None = None

    @field_validator("amount")
    @classmethod
    def check_amount(cls, amount: Decimal) -> Decimal:
        if amount == 0:
            raise ValueError(_("The amount cannot be zero."))
        return amount

    @field_validator("vat_amount")
    @classmethod
    def check_vat_amount(cls, vat_amount: Decimal, info: ValidationInfo) -> Decimal:
        amount = info.data.get("amount")
        if amount is not None and not min(amount, ZERO) <= vat_amount <= max(amount, ZERO):
            raise ValueError(_("The VAT must be between zero and the amount."))
        return vat_amount

    @field_validator("category")
    @classmethod
    def check_category(cls, category: EntryCategory, info: ValidationInfo) -> EntryCategory:
        if "kind" in info.data and category not in CATEGORIES_BY_KIND[info.data["kind"]]:
            raise ValueError(_("This category does not fit this kind of entry."))
        return category


class NewMoneyEntryRequest(MoneyEntryRequest):
    id: uuid.UUID = Field(default_factory=uuid.uuid4)


class MoneyEntryResponse(ResponseSchema):
    id: uuid.UUID
    project_id: uuid.UUID
    kind: EntryKind
    date: datetime.date
    amount: Decimal
    vat_amount: Decimal
    category: EntryCategory
    note: str
    receipt: MediaResponse | None
    milestone_id: uuid.UUID | None
    created_at: datetime.datetime


class PeriodEntriesQuery(PeriodRequest, PageQuery):
    kind: EntryKind | None = None


class EntryProjectResponse(ResponseSchema):
    name: str
    status: ProjectStatus


class PeriodEntryResponse(MoneyEntryResponse):
    project: EntryProjectResponse


class CostPlanResponse(ResponseSchema):
    """Sums over the approved budget and change orders, excluding VAT."""

    has_approved_budget: bool
    approved_subtotal: Decimal
    planned_cost: Decimal
    uncosted_line_count: int


class MoneyExportResponse(GeneratedFileResponse):
    """The accountant's ZIP file. `url` is null until `state` is `ready`."""
