"""The contract records that outlive an account."""

import uuid

from sqlalchemy import Select, func, or_, select

from plomada.account.models import RetainedContract
from plomada.auth.models import User
from plomada.budgets.models import Budget
from plomada.clients.models import Client
from plomada.contracts.models import Contract, Mandate, Milestone, MilestoneEvent
from plomada.contracts.snapshots import build_contract_snapshot
from plomada.core.database import db, get_current_time
from plomada.projects.access import select_visible_project_ids
from plomada.projects.models import Project
from plomada.services import get_settings


def select_involved_projects(user: User) -> Select[Project]:
    """Select the projects that `user` can see, and those on which a former member left a record."""
    has_acted = or_(
        Contract.mandates.any(Mandate.holder_id == user.id),
        Contract.milestones.any(Milestone.events.any(MilestoneEvent.actor_id == user.id)),
    )
    return select(Project).where(
        or_(
            Project.id.in_(select_visible_project_ids(user)),
            Project.client.has(Client.user_id == user.id),
            Project.id.in_(select(Budget.project_id).where(Budget.approver_id == user.id)),
            Project.id.in_(select(Contract.project_id).where(has_acted)),
        )
    )


def select_involved_project_ids(user: User) -> Select[uuid.UUID]:
    return select_involved_projects(user).with_only_columns(Project.id)


def select_involved_contracts(user: User) -> Select[Contract]:
    return select(Contract).where(Contract.project_id.in_(select_involved_project_ids(user)))


def select_retained_contracts(reader: User) -> Select[RetainedContract]:
    return select(RetainedContract).where(RetainedContract.readers.any(User.id == reader.id))


def _list_other_parties(project: Project, user: User) -> list[User]:
    if project.company.owner is user:
        return [member.user for member in project.members]
    return [project.company.owner]


def retain_contracts(user: User) -> None:
    """Store a snapshot of each contract of `user`, for the other party to read."""
    retention_period = func.make_interval(get_settings().contract_retention_years)
    for contract in db.session.scalars(select_involved_contracts(user)).all():
        db.session.add(
            RetainedContract(
                snapshot=build_contract_snapshot(contract).model_dump(mode="json", by_alias=False),
                expires_at=get_current_time() + retention_period,
                readers=_list_other_parties(contract.project, user),
            )
        )
    db.session.flush()
