"""One company's records, and the six callers whose access to them the table states."""

import uuid
from enum import StrEnum
from functools import cached_property

from plomada.account.exports import create_data_export
from plomada.auth.codes import issue_code
from plomada.auth.models import CodePurpose, Role
from plomada.budgets.models import BudgetState
from plomada.contracts.gateway import MandateEvent
from plomada.contracts.models import MandateStatus, MilestoneState
from plomada.estimates.models import Estimate
from plomada.notifications.models import Notification, NotificationCategory
from plomada.projects.invites import create_invite
from plomada.projects.models import ProjectStatus
from tests.budgets.factories import create_budget
from tests.catalogue.factories import create_product
from tests.catalogue_imports.support import build_csv, preview_file
from tests.contracts.factories import create_approved_budget, create_contract, create_mandate
from tests.contracts.support import build_webhook, record_payment
from tests.media.factories import build_photo, put_file, request_target
from tests.money_entries.factories import create_expense
from tests.reports.factories import create_report
from tests.support.api import ApiClient
from tests.support.factories import (
    create_client,
    create_member,
    create_project,
    create_user,
    save_record,
)
from tests.training.factories import create_lesson


class Caller(StrEnum):
    ANONYMOUS = "anonymous"
    OTHER_COMPANY = "other company"
    # A member of another project of the same client record.
    OTHER_CLIENT = "other client"
    OWN_CLIENT = "own client"
    OWNER = "owner"
    OPERATOR = "operator"


class Scenario:
    """Creates each record on first use, so a route's test builds only what it names."""

    def __init__(self, app):
        self.owner = create_user(Role.CONTRACTOR)
        self.client = create_client(self.owner.company)
        other_client = create_member(create_project(self.owner.company, self.client))
        self.project = create_project(self.owner.company, self.client)
        self.member = create_member(self.project)
        self.api_clients = {
            Caller.ANONYMOUS: ApiClient(app),
            Caller.OTHER_COMPANY: ApiClient(app, create_user(Role.CONTRACTOR)),
            Caller.OTHER_CLIENT: ApiClient(app, other_client),
            Caller.OWN_CLIENT: ApiClient(app, self.member),
            Caller.OWNER: ApiClient(app, self.owner),
            Caller.OPERATOR: ApiClient(app, create_user(Role.OPERATOR)),
        }

    def __getitem__(self, name):
        return getattr(self, name)

    def fill_template(self, template):
        """Replace each `{attribute}` in the strings of a JSON value."""
        if isinstance(template, dict):
            return {key: self.fill_template(value) for key, value in template.items()}
        if isinstance(template, list):
            return [self.fill_template(value) for value in template]
        return template.format_map(self) if isinstance(template, str) else template

    @property
    def unused_id(self):
        return uuid.uuid4()

    @property
    def unused_email(self):
        return f"{uuid.uuid4().hex}@plomada.example"

    @property
    def invite(self):
        return create_invite(self.project)

    @cached_property
    def unrelated_user(self):
        return create_user(Role.CLIENT)

    @property
    def reset_code(self):
        return issue_code(self.unrelated_user, CodePurpose.RESET_PASSWORD)

    @cached_property
    def owner_confirmation_code(self):
        return issue_code(self.owner, CodePurpose.CONFIRM_EMAIL)

    @cached_property
    def finished_project(self):
        return create_project(self.owner.company, self.client, status=ProjectStatus.FINISHED)

    @cached_property
    def draft(self):
        return create_budget(self.project)

    @cached_property
    def sent_budget(self):
        return create_budget(self.project, BudgetState.SENT)

    @cached_property
    def approved_budget(self):
        return create_approved_budget(self.project)

    @cached_property
    def pdf_id(self):
        path = f"/budgets/{self.sent_budget.id}/pdfs"
        return self.api_clients[Caller.OWNER].post(path, {"language": "en"}).json["id"]

    @cached_property
    def contract(self):
        return create_contract(self.project, budget=self.approved_budget)

    @cached_property
    def milestone(self):
        return self.contract.milestones[0]

    @cached_property
    def requested_milestone(self):
        self.contract.milestones[1].state = MilestoneState.REQUESTED
        return self.contract.milestones[1]

    @cached_property
    def payment_id(self):
        response = record_payment(self.api_clients[Caller.OWNER], self.milestone, "100")
        return response.json["payments"][0]["id"]

    @cached_property
    def mandate(self):
        return create_mandate(self.contract, self.member, MandateStatus.PENDING)

    @cached_property
    def webhook(self):
        return build_webhook(MandateEvent(self.mandate.id, "active"))

    @cached_property
    def expense(self):
        return create_expense(self.project, date=self.owner.company.get_local_date())

    @cached_property
    def money_export_id(self):
        day = str(self.expense.date)
        period = {"period": "custom", "startDate": day, "endDate": day}
        return self.api_clients[Caller.OWNER].post("/money-exports", period).json["id"]

    @cached_property
    def data_export(self):
        return create_data_export(self.owner)

    @cached_property
    def estimate(self):
        return save_record(Estimate(company_id=self.owner.company.id, name="Bathroom"))

    @cached_property
    def report(self):
        return create_report(self.project)

    @cached_property
    def member_notification(self):
        return save_record(
            Notification(
                user=self.member,
                project=self.project,
                category=NotificationCategory.REPORT,
                title="New report",
                body="The walls are tiled.",
            )
        )

    @cached_property
    def upload_id(self):
        api, content, upload_id = self.api_clients[Caller.OWNER], build_photo(), str(uuid.uuid4())
        put_file(api, request_target(api, content, id=upload_id).json, content)
        return upload_id

    @cached_property
    def product(self):
        return create_product()

    @cached_property
    def approved_product(self):
        create_budget(self.project, BudgetState.APPROVED, [{"productId": self.product.id}])
        return self.product

    @cached_property
    def import_id(self):
        content = build_csv("Cerámica Sur,A1,Tile,Tiles,m2,50,20")
        return preview_file(self.api_clients[Caller.OPERATOR], content)["id"]

    @cached_property
    def lesson(self):
        return create_lesson()
