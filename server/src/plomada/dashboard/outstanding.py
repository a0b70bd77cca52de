"""What the contractor is waiting for from clients: approvals and payments."""

from sqlalchemy import Text, bindparam, case, cast, desc, func, null, select, union_all

from plomada.budgets.models import Budget, BudgetState
from plomada.clients.models import Client
from plomada.companies.models import Company
from plomada.contracts.models import Contract, Milestone, MilestoneState
from plomada.core.arithmetic import ZERO
from plomada.core.database import db
from plomada.dashboard.schemas import ApprovalKind, PendingApproval, ProjectReceivable, Receivables
from plomada.projects.models import Project, ProjectStatus
from plomada.projects.service import CLOSED_STATUSES

_is_own_project = Project.company_id == bindparam("company_id")
_project_columns = (Project.id.label("project_id"), Project.name.label("project_name"))
_unpaid_amount = Milestone.amount - Milestone.paid_amount

_milestones = (
    select(*_project_columns)
    .join_from(Project, Contract)
    .join(Contract.milestones)
    .where(_is_own_project, Project.status != ProjectStatus.CANCELLED)
)

_sent_budgets = (
    select(
        *_project_columns,
        cast(Budget.kind, Text).label("kind"),
        Budget.id.label("subject_id"),
        Budget.version,
        null().label("title"),
        Budget.total.label("amount"),
        Budget.sent_at.label("pending_since"),
    )
    .join_from(Project, Budget)
    .where(_is_own_project, Project.status.not_in(CLOSED_STATUSES))
    .where(Budget.state == BudgetState.SENT)
)
_unapproved_milestones = _milestones.add_columns(
    case(
        (Milestone.state == MilestoneState.DISPUTED, ApprovalKind.DISPUTED_MILESTONE.value),
        else_=ApprovalKind.REQUESTED_MILESTONE.value,
    ),
    Milestone.id,
    null(),
    Milestone.title,
    _unpaid_amount,
    Milestone.state_changed_at,
).where(Milestone.state.in_([MilestoneState.REQUESTED, MilestoneState.DISPUTED]))

_approvals = union_all(_sent_budgets, _unapproved_milestones).subquery()
_ordered_approvals = select(_approvals).order_by(
    desc(_approvals.c.kind == ApprovalKind.DISPUTED_MILESTONE.value),
    desc(_approvals.c.pending_since),
)

_requested_amount = func.sum(_unpaid_amount).filter(Milestone.state != MilestoneState.PENDING)
_project_receivables = (
    _milestones.add_columns(
        Client.name.label("client_name"),
        func.sum(_unpaid_amount).label("unpaid_amount"),
        func.coalesce(_requested_amount, ZERO).label("requested_amount"),
    )
    .join(Project.client)
    .where(_unpaid_amount > 0)
    .group_by(Project.id, Client.id)
    .order_by(desc("unpaid_amount"), Project.name)
)


def list_pending_approvals(company: Company) -> list[PendingApproval]:
    """List disputes first, since they wait for the contractor, and then the latest first."""
    rows = db.session.execute(_ordered_approvals, {"company_id": company.id})
    return [PendingApproval.model_validate(row) for row in rows]


def fetch_receivables(company: Company) -> Receivables:
    rows = db.session.execute(_project_receivables, {"company_id": company.id})
    projects = [ProjectReceivable.model_validate(row) for row in rows]
    return Receivables(
        unpaid_amount=sum((project.unpaid_amount for project in projects), ZERO),
        requested_amount=sum((project.requested_amount for project in projects), ZERO),
        projects=projects,
    )
