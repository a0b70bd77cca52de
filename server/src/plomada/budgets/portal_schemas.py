"""What a client sees of a budget: no cost, supplier or catalogue data."""

import uuid
from datetime import date, datetime
from decimal import Decimal

from plomada.budgets.models import ApprovalChannel, BudgetKind, BudgetState
from plomada.core.schemas import ResponseSchema
from plomada.core.units import Unit


class PortalBudgetLineResponse(ResponseSchema):
    id: uuid.UUID
    chapter: str | None
    description: str
    unit: Unit
    qty: Decimal
    unit_price: Decimal
    discount_pct: Decimal
    vat_pct: Decimal


class PortalBudgetSummaryResponse(ResponseSchema):
    id: uuid.UUID
    project_id: uuid.UUID
    kind: BudgetKind
    version: int
    title: str
    state: BudgetState
    total: Decimal
    sent_at: datetime
    valid_until: date
    approved_at: datetime | None
    approval_channel: ApprovalChannel | None
    approver_name: str | None
    rejected_at: datetime | None
    rejection_reason: str | None


class PortalBudgetResponse(PortalBudgetSummaryResponse):
    number: int
    subtotal: Decimal
    vat_total: Decimal
    terms: str
    company_name: str
    company_tax_id: str | None
    company_address: str | None
    company_phone: str | None
    project_name: str
    lines: list[PortalBudgetLineResponse]
