from flask import Blueprint

from plomada.auth.context import get_current_company
from plomada.auth.models import Role
from plomada.core.endpoint import endpoint
from plomada.dashboard.margins import rank_projects
from plomada.dashboard.schemas import DashboardResponse, ProjectRankingResponse
from plomada.dashboard.service import build_dashboard
from plomada.money_entries.periods import PeriodRequest

blueprint = Blueprint("dashboard", __name__)


@blueprint.get("/dashboard")
@endpoint(Role.CONTRACTOR)
def get_dashboard(query: PeriodRequest) -> DashboardResponse:
    """Get everything that the Dashboard shows. Only `totals` depends on the period."""
    return build_dashboard(get_current_company(), query)


@blueprint.get("/dashboard/project-ranking")
@endpoint(Role.CONTRACTOR)
def get_project_ranking(query: PeriodRequest) -> ProjectRankingResponse:
    """Rank the projects by their margin in a period. Cancelled projects are left out."""
    company = get_current_company()
    return rank_projects(company, query.resolve_range(company.get_local_date()))
