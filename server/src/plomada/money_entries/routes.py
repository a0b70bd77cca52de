import uuid
from http import HTTPStatus

from flask import Blueprint

from plomada.auth.context import get_current_company, get_current_user
from plomada.auth.models import Role
from plomada.core.endpoint import endpoint
from plomada.core.pagination import Page, PageQuery, fetch_page
from plomada.money_entries import exports, service
from plomada.money_entries.models import MoneyEntry
from plomada.money_entries.periods import PeriodRequest
from plomada.money_entries.schemas import (
    CostPlanResponse,
    MoneyEntryRequest,
    MoneyEntryResponse,
    MoneyExportResponse,
    NewMoneyEntryRequest,
    PeriodEntriesQuery,
    PeriodEntryResponse,
)
from plomada.projects.access import get_project

blueprint = Blueprint("money_entries", __name__)


@blueprint.get("/projects/<uuid:project_id>/money-entries")
@endpoint(Role.CONTRACTOR)
def list_money_entries(project_id: uuid.UUID, query: PageQuery) -> Page[MoneyEntryResponse]:
    """List a project's entries, latest date first."""
    entries = service.select_project_entries(get_project(get_current_user(), project_id))
    return fetch_page(Page[MoneyEntryResponse], entries, query, MoneyEntry.date)


@blueprint.post("/projects/<uuid:project_id>/money-entries")
@endpoint(Role.CONTRACTOR, status=HTTPStatus.CREATED)
def create_money_entry(project_id: uuid.UUID, json: NewMoneyEntryRequest) -> MoneyEntryResponse:
    """Create an entry. A refund has a negative amount. Repeating `id` returns the stored one."""
    entry = service.create_entry(get_current_user(), project_id, json)
    return MoneyEntryResponse.model_validate(entry)


@blueprint.put("/money-entries/<uuid:entry_id>")
@endpoint(Role.CONTRACTOR)
def update_money_entry(entry_id: uuid.UUID, json: MoneyEntryRequest) -> MoneyEntryResponse:
    """Replace an entry that no milestone made."""
    entry = service.update_entry(get_current_user(), entry_id, json)
    return MoneyEntryResponse.model_validate(entry)


@blueprint.delete("/money-entries/<uuid:entry_id>")
@endpoint(Role.CONTRACTOR)
def delete_money_entry(entry_id: uuid.UUID) -> None:
    """Delete an entry that no milestone made, with its receipt. Repeating it succeeds."""
    service.delete_entry(get_current_user(), entry_id)


@blueprint.get("/projects/<uuid:project_id>/cost-plan")
@endpoint(Role.CONTRACTOR)
def get_cost_plan(project_id: uuid.UUID) -> CostPlanResponse:
    """Get the approved revenue and planned cost of a project."""
    return service.get_cost_plan(get_project(get_current_user(), project_id))


@blueprint.get("/money-entries")
@endpoint(Role.CONTRACTOR)
def list_period_entries(query: PeriodEntriesQuery) -> Page[PeriodEntryResponse]:
    """List a period's entries across all projects, latest date first."""
    company = get_current_company()
    entries = service.select_period_entries(company, query.resolve_range(company.get_local_date()))
    if query.kind:
        entries = entries.where(MoneyEntry.kind == query.kind)
    return fetch_page(Page[PeriodEntryResponse], entries, query, MoneyEntry.date)


@blueprint.post("/money-exports")
@endpoint(Role.CONTRACTOR, status=HTTPStatus.ACCEPTED)
def create_money_export(json: PeriodRequest) -> MoneyExportResponse:
    """Start packing a period's entries and receipts for the accountant."""
    return MoneyExportResponse.model_validate(exports.start_export(get_current_company(), json))


@blueprint.get("/money-exports/<uuid:export_id>")
@endpoint(Role.CONTRACTOR)
def get_money_export(export_id: uuid.UUID) -> MoneyExportResponse:
    """Get an export's state, and its download URL once it is ready."""
    return MoneyExportResponse.model_validate(exports.get_export(get_current_company(), export_id))
