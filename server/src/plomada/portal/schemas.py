import uuid
from datetime import date, datetime
from decimal import Decimal

from pydantic import Field

from plomada.budgets.models import BudgetKind
from plomada.core.schemas import ResponseSchema
from plomada.media.schemas import MediaResponse
from plomada.projects.models import ProjectStatus


class SentBudgetResponse(ResponseSchema):
    id: uuid.UUID
    kind: BudgetKind
    version: int
    total: Decimal
    sent_at: datetime


class PaymentTotalsResponse(ResponseSchema):
    paid: Decimal
    outstanding: Decimal


class PortalProjectResponse(ResponseSchema):
    id: uuid.UUID
    name: str
    address: str
    status: ProjectStatus
    start_date: date
    planned_end_date: date
    percent_complete: int
    company_name: str
    company_phone: str | None
    latest_photo: MediaResponse | None = None
    payments: PaymentTotalsResponse | None = None
    sent_budgets: list[SentBudgetResponse] = Field(default_factory=list)
    awaiting_milestone_ids: list[uuid.UUID] = Field(default_factory=list)
