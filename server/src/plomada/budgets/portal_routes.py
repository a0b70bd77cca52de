import uuid

from flask import Blueprint

from plomada.auth.context import get_current_user
from plomada.auth.models import Role
from plomada.budgets import service
from plomada.budgets.access import get_budget, lock_budget, select_visible_budgets
from plomada.budgets.models import ApprovalChannel, Budget
from plomada.budgets.portal_schemas import PortalBudgetResponse, PortalBudgetSummaryResponse
from plomada.budgets.schemas import RejectBudgetRequest
from plomada.core.endpoint import endpoint
from plomada.core.pagination import Page, PageQuery, fetch_page
from plomada.projects.access import get_project

blueprint = Blueprint("portal", __name__, url_prefix="/portal")


@blueprint.get("/projects/<uuid:project_id>/budgets")
@endpoint(Role.CLIENT)
def list_portal_budgets(
    project_id: uuid.UUID, query: PageQuery
) -> Page[PortalBudgetSummaryResponse]:
    """List the budgets and change orders sent for a project, latest first."""
    user = get_current_user()
    project = get_project(user, project_id)
    budgets = select_visible_budgets(user).where(Budget.project_id == project.id)
    return fetch_page(Page[PortalBudgetSummaryResponse], budgets, query, Budget.sent_at)


@blueprint.get("/budgets/<uuid:budget_id>")
@endpoint(Role.CLIENT)
def get_portal_budget(budget_id: uuid.UUID) -> PortalBudgetResponse:
    """Read a budget as it was sent."""
    return PortalBudgetResponse.model_validate(get_budget(get_current_user(), budget_id))


@blueprint.post("/budgets/<uuid:budget_id>/approve")
@endpoint(Role.CLIENT)
def approve_budget(budget_id: uuid.UUID) -> PortalBudgetResponse:
    """Approve this exact version. A superseded one is a 409."""
    user = get_current_user()
    budget = lock_budget(user, budget_id)
    service.approve_budget(budget, user, ApprovalChannel.APP)
    return PortalBudgetResponse.model_validate(budget)


@blueprint.post("/budgets/<uuid:budget_id>/reject")
@endpoint(Role.CLIENT)
def reject_budget(budget_id: uuid.UUID, json: RejectBudgetRequest) -> PortalBudgetResponse:
    """Reject this version with a reason."""
    budget = lock_budget(get_current_user(), budget_id)
    service.reject_budget(budget, json.reason)
    return PortalBudgetResponse.model_validate(budget)
