"""The client's home screen: their projects, and what in each awaits their answer."""

import uuid

from sqlalchemy import func, select

from plomada.auth.models import User
from plomada.budgets.models import Budget, BudgetState
from plomada.companies.models import Company
from plomada.contracts.models import Contract, Milestone, MilestoneState
from plomada.core.arithmetic import ZERO
from plomada.core.database import db
from plomada.core.pagination import Page, PageQuery, fetch_page
from plomada.media.schemas import MediaResponse
from plomada.portal.schemas import PaymentTotalsResponse, PortalProjectResponse, SentBudgetResponse
from plomada.projects.access import select_visible_projects
from plomada.projects.models import Project, ProjectStatus
from plomada.projects.service import CLOSED_STATUSES
from plomada.reports.service import get_latest_photos

ProjectsById = dict[uuid.UUID, PortalProjectResponse]


def _add_sent_budgets(projects: ProjectsById) -> None:
    open_ids = [key for key, project in projects.items() if project.status not in CLOSED_STATUSES]
    for budget in db.session.scalars(
        select(Budget).where(Budget.project_id.in_(open_ids), Budget.state == BudgetState.SENT)
    ):
        projects[budget.project_id].sent_budgets.append(SentBudgetResponse.model_validate(budget))


def _add_payments(projects: ProjectsById) -> None:
    is_awaiting = Milestone.state.in_([MilestoneState.REQUESTED, MilestoneState.APPROVED])
    for project_id, total, paid, awaiting_ids in db.session.execute(
        select(
            Contract.project_id,
            func.sum(Milestone.amount),
            func.sum(Milestone.paid_amount),
            func.array_agg(Milestone.id).aggregate_order_by(Milestone.position).filter(is_awaiting),
        )
        .join(Contract.milestones)
        .where(Contract.project_id.in_(projects))
        .group_by(Contract.project_id)
    ):
        project = projects[project_id]
        outstanding = ZERO if project.status is ProjectStatus.CANCELLED else total - paid
        project.payments = PaymentTotalsResponse(paid=paid, outstanding=outstanding)
        project.awaiting_milestone_ids = list(awaiting_ids or [])


def list_portal_projects(user: User, query: PageQuery) -> Page[PortalProjectResponse]:
    statement = (
        select_visible_projects(user)
        .join(Company)
        .with_only_columns(
            *Project.__table__.columns,
            Company.name.label("company_name"),
            Company.phone.label("company_phone"),
        )
    )
    page = fetch_page(Page[PortalProjectResponse], statement, query, Project.created_at)

    projects = {project.id: project for project in page.items}
    _add_sent_budgets(projects)
    _add_payments(projects)
    for project_id, photo in get_latest_photos(list(projects)).items():
        projects[project_id].latest_photo = MediaResponse.model_validate(photo)
    return page
