"""Lookups. Each `lock_` function takes the project's lock first, and reads the record after it."""

import uuid
from http import HTTPStatus

from flask_babel import gettext as _
from sqlalchemy import Select, select
from sqlalchemy.orm import selectinload

from plomada.auth.models import User
from plomada.contracts.models import Contract, Mandate, Milestone, PaymentAttempt
from plomada.core.database import db, get_one, get_one_for_update
from plomada.core.errors import ApiError
from plomada.projects.access import lock_project
from plomada.projects.models import Project

_contract_project_ids = select(Contract.project_id)


def find_contract(project: Project) -> Contract | None:
    milestones = selectinload(Contract.milestones)
    statement = select(Contract).where(Contract.project_id == project.id)
    return db.session.scalar(
        statement.options(
            milestones.selectinload(Milestone.events), milestones.selectinload(Milestone.payments)
        )
    )


def get_contract(project: Project) -> Contract:
    contract = find_contract(project)
    if contract is None:
        raise ApiError(HTTPStatus.NOT_FOUND, "no_contract", _("This project has no contract yet."))
    return contract


def lock_milestone(user: User, milestone_id: uuid.UUID) -> Milestone:
    project_ids = _contract_project_ids.join(Milestone).where(Milestone.id == milestone_id)
    lock_project(user, get_one(project_ids))
    return get_one(select(Milestone).where(Milestone.id == milestone_id))


def _lock_any_project(project_ids: Select[uuid.UUID]) -> None:
    get_one_for_update(select(Project).where(Project.id == project_ids.scalar_subquery()))


def lock_mandate(mandate_id: uuid.UUID) -> Mandate:
    """Makes no tenant check, so `mandate_id` must not come from a user."""
    _lock_any_project(_contract_project_ids.join(Mandate).where(Mandate.id == mandate_id))
    return get_one_for_update(select(Mandate).where(Mandate.id == mandate_id))


def lock_attempt(attempt_id: uuid.UUID) -> PaymentAttempt:
    """Makes no tenant check, so `attempt_id` must not come from a user."""
    has_id = PaymentAttempt.id == attempt_id
    _lock_any_project(_contract_project_ids.join(Milestone).join(PaymentAttempt).where(has_id))
    return get_one_for_update(select(PaymentAttempt).where(has_id))
