import uuid
from http import HTTPStatus

from flask import Blueprint

from plomada.auth.context import get_current_company, get_current_user
from plomada.auth.models import Role
from plomada.budgets import drafts, portal_routes, queries, service
from plomada.budgets.access import lock_budget
from plomada.budgets.models import FIRST_REVISION, ApprovalChannel, Budget
from plomada.budgets.schemas import (
    BudgetResponse,
    BudgetSummaryResponse,
    LineSuggestionResponse,
    NewBudgetRequest,
    RecordApprovalRequest,
    SaveBudgetRequest,
    SendBudgetRequest,
)
from plomada.core.endpoint import endpoint
from plomada.core.pagination import Page, PageQuery, fetch_page
from plomada.projects.access import get_project, lock_project

blueprint = Blueprint("budgets", __name__)
blueprint.register_blueprint(portal_routes.blueprint)


def _acknowledge_write(budget_id: uuid.UUID, revision: int) -> BudgetResponse:
    """Return the budget with the `revision` that the write produced.

    After a replay the stored revision may be another phone's, which the caller must not build on.
    """
    budget = queries.fetch_budget(get_current_company(), budget_id)
    return budget.model_copy(update={"revision": revision})


@blueprint.get("/projects/<uuid:project_id>/budgets")
@endpoint(Role.CONTRACTOR)
def list_budgets(project_id: uuid.UUID, query: PageQuery) -> Page[BudgetSummaryResponse]:
    """List a project's budget versions and change orders, newest first."""
    summaries = queries.select_budget_summaries(get_project(get_current_user(), project_id))
    return fetch_page(Page[BudgetSummaryResponse], summaries, query, Budget.created_at)


@blueprint.post("/projects/<uuid:project_id>/budgets")
@endpoint(Role.CONTRACTOR, status=HTTPStatus.CREATED)
def create_budget(project_id: uuid.UUID, json: NewBudgetRequest) -> BudgetResponse:
    """Create a draft. Repeating `id` returns the stored one."""
    user = get_current_user()
    budget = drafts.create_draft(user, lock_project(user, project_id), json)
    return _acknowledge_write(budget.id, FIRST_REVISION)


@blueprint.get("/budgets/<uuid:budget_id>")
@endpoint(Role.CONTRACTOR)
def get_budget(budget_id: uuid.UUID) -> BudgetResponse:
    """Read a budget with its lines and costs."""
    return queries.fetch_budget(get_current_company(), budget_id)


@blueprint.put("/budgets/<uuid:budget_id>")
@endpoint(Role.CONTRACTOR)
def save_budget(budget_id: uuid.UUID, json: SaveBudgetRequest) -> BudgetResponse:
    """Replace a draft's lines. A stale `revision` is a 409; repeating `mutationId` succeeds."""
    user = get_current_user()
    drafts.save_draft(user, lock_budget(user, budget_id), json)
    return _acknowledge_write(budget_id, json.revision + 1)


@blueprint.delete("/budgets/<uuid:budget_id>")
@endpoint(Role.CONTRACTOR)
def delete_budget(budget_id: uuid.UUID) -> None:
    """Delete a draft."""
    user = get_current_user()
    drafts.delete_draft(user, lock_budget(user, budget_id))


@blueprint.post("/budgets/<uuid:budget_id>/send")
@endpoint(Role.CONTRACTOR)
def send_budget(budget_id: uuid.UUID, json: SendBudgetRequest) -> BudgetResponse:
    """Lock a draft at `revision`, supersede the sent version and notify the client."""
    budget = lock_budget(get_current_user(), budget_id)
    service.send_budget(budget, json.revision, json.validity_days)
    return queries.fetch_budget(get_current_company(), budget_id)


@blueprint.post("/budgets/<uuid:budget_id>/record-approval")
@endpoint(Role.CONTRACTOR)
def record_budget_approval(budget_id: uuid.UUID, json: RecordApprovalRequest) -> BudgetResponse:
    """Record an approval that the client gave on paper or by phone."""
    user = get_current_user()
    service.approve_budget(lock_budget(user, budget_id), user, ApprovalChannel(json.channel))
    return queries.fetch_budget(get_current_company(), budget_id)


@blueprint.get("/budget-line-suggestions")
@endpoint(Role.CONTRACTOR)
def list_line_suggestions() -> Page[LineSuggestionResponse]:
    """List the company's latest free lines in one page, which the app searches offline."""
    suggestions = queries.list_line_suggestions(get_current_company())
    return Page[LineSuggestionResponse](items=suggestions, next_cursor=None)
