import uuid
from datetime import date, datetime
from decimal import Decimal
from typing import Annotated

from flask_babel import gettext as _
from pydantic import AfterValidator, Field, ValidationInfo, computed_field, field_validator

from plomada.core.arithmetic import calculate_margin_pct
from plomada.core.fields import CalendarDate, Name, ShortText, Text
from plomada.core.schemas import RequestSchema, ResponseSchema
from plomada.projects.models import ProjectStatus


def _normalize_invite_code(text: str) -> str:
    return "".join(text.replace("-", " ").split()).upper()


InviteCode = Annotated[
    Text, Field(min_length=1, max_length=32), AfterValidator(_normalize_invite_code)
]


class ProjectRequest(RequestSchema):
    client_id: uuid.UUID
    name: Name
    address: ShortText
    start_date: CalendarDate
    planned_end_date: CalendarDate

    @field_validator("planned_end_date")
    @classmethod
    def check_date_order(cls, planned_end_date: date, info: ValidationInfo) -> date:
        if planned_end_date < info.data.get("start_date", date.min):
            raise ValueError(_("The end date cannot be before the start date."))
        return planned_end_date


class NewProjectRequest(ProjectRequest):
    id: uuid.UUID = Field(default_factory=uuid.uuid4)


class ProjectResponse(ResponseSchema):
    id: uuid.UUID
    client_id: uuid.UUID
    client_name: str
    name: str
    address: str
    status: ProjectStatus
    start_date: date
    planned_end_date: date
    percent_complete: int
    created_at: datetime
    member_count: int
    budget_total: Decimal | None
    income: Decimal
    expenses: Decimal

    @computed_field
    def margin_pct(self) -> Decimal | None:
        return calculate_margin_pct(self.income, self.expenses)


class MemberResponse(ResponseSchema):
    user_id: uuid.UUID
    name: str
    email: str
    joined_at: datetime


class InviteResponse(ResponseSchema):
    code: str
    expires_at: datetime
    download_url: str


class InviteCodeRequest(RequestSchema):
    invite_code: InviteCode


class InvitedProjectResponse(ResponseSchema):
    project_id: uuid.UUID
    project_name: str
    company_name: str
