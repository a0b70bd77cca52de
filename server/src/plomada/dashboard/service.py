from sqlalchemy import bindparam, func, select

from plomada.companies.models import Company
from plomada.core.database import db
from plomada.dashboard.margins import fetch_business_totals
from plomada.dashboard.outstanding import fetch_receivables, list_pending_approvals
from plomada.dashboard.schemas import DashboardResponse
from plomada.money_entries.periods import PeriodRequest
from plomada.projects.models import Project, ProjectStatus

_project_counts = select(
    func.count(), func.count().filter(Project.status == ProjectStatus.IN_PROGRESS)
).where(Project.company_id == bindparam("company_id"))


def build_dashboard(company: Company, request: PeriodRequest) -> DashboardResponse:
    today = company.get_local_date()
    period = request.resolve_range(today)
    totals, months = fetch_business_totals(company, period, today)
    counts = db.session.execute(_project_counts, {"company_id": company.id})
    project_count, active_project_count = counts.one()
    return DashboardResponse(
        company_name=company.name,
        project_count=project_count,
        active_project_count=active_project_count,
        period=period,
        totals=totals,
        months=months,
        pending_approvals=list_pending_approvals(company),
        receivables=fetch_receivables(company),
    )
