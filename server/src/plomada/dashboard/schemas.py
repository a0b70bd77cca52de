import uuid
from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum

from plomada.core.schemas import ResponseSchema
from plomada.money_entries.periods import DateRange


class MoneyTotals(ResponseSchema):
    """Amounts include VAT unless their name starts with `net`."""

    income: Decimal
    expenses: Decimal
    margin: Decimal
    margin_pct: Decimal | None
    net_margin: Decimal
    net_margin_pct: Decimal | None


class MonthTotals(ResponseSchema):
    start_date: date
    totals: MoneyTotals


class ApprovalKind(StrEnum):
    BUDGET = "budget"
    CHANGE_ORDER = "change_order"
    REQUESTED_MILESTONE = "requested_milestone"
    DISPUTED_MILESTONE = "disputed_milestone"


class PendingApproval(ResponseSchema):
    """A budget has a `version`, and a milestone has a `title`."""

    kind: ApprovalKind
    subject_id: uuid.UUID
    project_id: uuid.UUID
    project_name: str
    version: int | None
    title: str | None
    amount: Decimal
    pending_since: datetime


class ProjectReceivable(ResponseSchema):
    project_id: uuid.UUID
    project_name: str
    client_name: str
    unpaid_amount: Decimal
    requested_amount: Decimal


class Receivables(ResponseSchema):
    """`requestedAmount` is the part of `unpaidAmount` that clients have been asked to pay."""

    unpaid_amount: Decimal
    requested_amount: Decimal
    projects: list[ProjectReceivable]


class DashboardResponse(ResponseSchema):
    company_name: str
    project_count: int
    active_project_count: int
    period: DateRange
    totals: MoneyTotals
    months: list[MonthTotals]
    pending_approvals: list[PendingApproval]
    receivables: Receivables


class RankedProject(ResponseSchema):
    project_id: uuid.UUID
    project_name: str
    totals: MoneyTotals


class ProjectRankingResponse(ResponseSchema):
    period: DateRange
    totals: MoneyTotals
    projects: list[RankedProject]
