"""Requests, and the contractor's responses. The client's are in `portal_schemas`."""

import uuid
from datetime import date, datetime
from decimal import Decimal
from typing import Annotated, Literal

from flask_babel import gettext as _
from pydantic import AfterValidator, Field

from plomada.budgets.models import ApprovalChannel, BudgetKind, BudgetState
from plomada.budgets.service import DEFAULT_VALIDITY_DAYS
from plomada.core.arithmetic import ZERO
from plomada.core.fields import Money, Name, Paragraph, Percentage, ShortText, SignedQuantity, Text
from plomada.core.schemas import RequestSchema, ResponseSchema
from plomada.core.units import Unit

MAX_LINE_COUNT = 1000


def _refuse_zero(qty: Decimal) -> Decimal:
    if qty == 0:
        raise ValueError(_("The quantity cannot be 0."))
    return qty


Revision = Annotated[int, Field(ge=0, le=2**31 - 1)]


class BudgetLineRequest(RequestSchema):
    id: uuid.UUID = Field(default_factory=uuid.uuid4)
    chapter: Name | None = None
    product_id: uuid.UUID | None = None
    supplier_name: ShortText | None = None
    catalogue_price: Money | None = None
    description: Paragraph
    unit: Unit
    qty: Annotated[SignedQuantity, AfterValidator(_refuse_zero)]
    unit_price: Money
    unit_cost: Money | None = None
    discount_pct: Percentage = ZERO
    vat_pct: Percentage


BudgetLines = Annotated[list[BudgetLineRequest], Field(max_length=MAX_LINE_COUNT)]
BudgetTitle = Annotated[Text, Field(max_length=120)]


class NewBudgetRequest(RequestSchema):
    id: uuid.UUID = Field(default_factory=uuid.uuid4)
    kind: BudgetKind = BudgetKind.BUDGET
    title: BudgetTitle = ""
    lines: BudgetLines = Field(default_factory=list)


class SaveBudgetRequest(RequestSchema):
    revision: Revision
    mutation_id: uuid.UUID = Field(default_factory=uuid.uuid4)
    title: BudgetTitle = ""
    lines: BudgetLines


class SendBudgetRequest(RequestSchema):
    revision: Revision
    validity_days: Annotated[int, Field(ge=1, le=365)] = DEFAULT_VALIDITY_DAYS


class RecordApprovalRequest(RequestSchema):
    channel: Literal["paper", "phone"]


class RejectBudgetRequest(RequestSchema):
    reason: Paragraph


class BudgetLineProductResponse(ResponseSchema):
    """The catalogue's current data, which the line's snapshot may differ from."""

    image_url: str | None
    list_price: Decimal
    discount_pct: Decimal


class BudgetLineResponse(ResponseSchema):
    id: uuid.UUID
    chapter: str | None
    product_id: uuid.UUID | None
    supplier_name: str | None
    catalogue_price: Decimal | None
    description: str
    unit: Unit
    qty: Decimal
    unit_price: Decimal
    unit_cost: Decimal | None
    discount_pct: Decimal
    vat_pct: Decimal
    product: BudgetLineProductResponse | None


class BudgetSummaryResponse(ResponseSchema):
    id: uuid.UUID
    project_id: uuid.UUID
    kind: BudgetKind
    version: int
    title: str
    state: BudgetState
    revision: int
    subtotal: Decimal
    vat_total: Decimal
    total: Decimal
    planned_cost: Decimal
    uncosted_line_count: int
    created_at: datetime
    saved_at: datetime
    sent_at: datetime | None
    number: int | None
    valid_until: date | None
    approved_at: datetime | None
    approval_channel: ApprovalChannel | None
    approver_name: str | None
    rejected_at: datetime | None
    rejection_reason: str | None
    is_contracted: bool = Field(description="Whether the contract was made from this budget.")


class BudgetResponse(BudgetSummaryResponse):
    terms: str
    company_name: str | None
    company_tax_id: str | None
    company_address: str | None
    company_phone: str | None
    lines: list[BudgetLineResponse]


class LineSuggestionResponse(ResponseSchema):
    description: str
    unit: Unit
    unit_price: Decimal
    unit_cost: Decimal | None
