"""Both roles receive the same response schemas, so they hold only what a client may see."""

import datetime
import uuid
from decimal import Decimal
from typing import Annotated, Literal

from pydantic import Field

from plomada.budgets.models import BudgetKind
from plomada.companies.fields import Iban
from plomada.contracts.models import MandateStatus, MilestoneAction, MilestoneState, PaymentMethod
from plomada.core.fields import CalendarDate, Name, Paragraph, PositiveMoney
from plomada.core.schemas import RequestSchema, ResponseSchema

MAX_MILESTONE_COUNT = 100


class MilestoneRequest(RequestSchema):
    id: uuid.UUID | None = None
    title: Name
    amount: PositiveMoney


MilestoneList = Annotated[
    list[MilestoneRequest], Field(min_length=1, max_length=MAX_MILESTONE_COUNT)
]


class NewContractRequest(RequestSchema):
    milestones: MilestoneList
    should_apply_deposits: bool = True


class MilestonePlanRequest(RequestSchema):
    milestones: MilestoneList


class MilestoneApprovalQuery(RequestSchema):
    expected_balance: PositiveMoney | None = None


class DisputeRequest(RequestSchema):
    reason: Paragraph


class RecordPaymentRequest(RequestSchema):
    id: uuid.UUID = Field(default_factory=uuid.uuid4)
    amount: PositiveMoney
    date: CalendarDate
    method: Literal["transfer", "card", "cash", "other"]


class MandateRequest(RequestSchema):
    holder_name: Name
    iban: Iban


class ContractBasisResponse(ResponseSchema):
    approved_total: Decimal | None
    deposit_total: Decimal


class PaymentResponse(ResponseSchema):
    id: uuid.UUID
    method: PaymentMethod
    date: datetime.date
    amount: Decimal
    reversed_at: datetime.datetime | None
    is_reversible: bool


class MilestoneEventResponse(ResponseSchema):
    action: MilestoneAction
    actor_name: str | None
    amount: Decimal
    reason: str | None
    created_at: datetime.datetime


class MilestoneRecord(ResponseSchema):
    id: uuid.UUID
    title: str
    amount: Decimal
    paid_amount: Decimal
    balance: Decimal
    state: MilestoneState
    state_changed_at: datetime.datetime
    events: list[MilestoneEventResponse]
    payments: list[PaymentResponse]


class MilestoneResponse(MilestoneRecord):
    change_order_id: uuid.UUID | None
    debit_amount: Decimal
    transfer_reference: str
    is_editable: bool
    is_approved_by_caller: bool = False
    actions: list[MilestoneAction] = Field(default_factory=list)


class ContractBudgetResponse(ResponseSchema):
    id: uuid.UUID
    kind: BudgetKind
    version: int
    title: str
    total: Decimal
    approved_at: datetime.datetime | None


class ContractResponse(ResponseSchema):
    id: uuid.UUID
    project_id: uuid.UUID
    budget_id: uuid.UUID
    created_at: datetime.datetime
    project_name: str
    company_name: str
    client_name: str
    iban: str | None
    terms: str
    budgets: list[ContractBudgetResponse]
    total: Decimal
    collected_amount: Decimal
    collecting_amount: Decimal
    outstanding_amount: Decimal
    is_project_cancelled: bool
    is_debit_available: bool
    mandate_id: uuid.UUID | None
    mandate_status: MandateStatus
    mandate_last_digits: str | None
    milestones: list[MilestoneResponse]
