"""A deletion request, and the erasure that `tasks.erase_account` carries out later."""

import secrets
from datetime import timedelta

from sqlalchemy import delete, func, select

from plomada.account.anonymization import anonymize_pending_clients, remove_client_traces
from plomada.account.credentials import check_current_password
from plomada.account.models import DataExport
from plomada.account.retention import (
    retain_contracts,
    select_involved_contracts,
    select_involved_projects,
)
from plomada.account.schemas import DeletionTermsResponse
from plomada.auth.models import EmailCode, Role, User
from plomada.auth.passwords import hash_password
from plomada.auth.sessions import revoke_all_sessions
from plomada.contracts.collection import has_collections_in_flight
from plomada.contracts.mandates import cancel_user_mandates
from plomada.core.database import db, get_current_time
from plomada.core.generated_files import delete_generated_files
from plomada.core.realtime import emit_to_project
from plomada.core.storage_tasks import delete_stored_objects
from plomada.core.tasks import enqueue_task
from plomada.projects.access import select_visible_project_ids
from plomada.projects.models import Invite, Project
from plomada.services import get_settings

DELETION_DEADLINE = timedelta(days=30)
# Outlasts every signed upload URL, so that no object arrives after the erasure.
ERASURE_DELAY = timedelta(days=1)
MAX_COLLECTION_WAIT = DELETION_DEADLINE - timedelta(days=1)


def describe_deletion(user: User) -> DeletionTermsResponse:
    contract_count = select_involved_contracts(user).with_only_columns(
        func.count(), maintain_column_froms=True
    )
    return DeletionTermsResponse(
        completes_by=get_current_time() + DELETION_DEADLINE,
        retained_contract_count=db.session.scalars(contract_count).one(),
        retention_years=get_settings().contract_retention_years,
    )


def request_deletion(user: User, password: str) -> None:
    check_current_password(user, password)
    cancel_user_mandates(user)
    user.deletion_requested_at = get_current_time()
    revoke_all_sessions(user)
    if user.role is Role.CONTRACTOR:
        is_own = Invite.project_id.in_(select_visible_project_ids(user))
        db.session.execute(delete(Invite).where(is_own))


def is_ready_for_erasure(user: User) -> bool:
    """Collections in flight hold the erasure back, but never beyond `DELETION_DEADLINE`."""
    if user.deletion_requested_at is None:
        return False
    request_age = get_current_time() - user.deletion_requested_at
    if request_age < ERASURE_DELAY:
        return False
    return request_age >= MAX_COLLECTION_WAIT or not has_collections_in_flight(user)


def _anonymize_operator(operator: User) -> None:
    """Keep the row, which owns the lessons' media, with nothing that identifies or signs in."""
    operator.name = ""
    operator.email = f"{operator.id}@deleted.invalid"
    operator.phone = None
    operator.password_hash = hash_password(secrets.token_urlsafe())
    operator.deletion_requested_at = None
    db.session.execute(delete(EmailCode).where(EmailCode.user_id == operator.id))
    delete_generated_files(select(DataExport).where(DataExport.user_id == operator.id))


def erase_user(user: User) -> None:
    if user.role is Role.OPERATOR:
        _anonymize_operator(user)
        return

    locking_statement = select_involved_projects(user).order_by(Project.id)
    projects = db.session.scalars(locking_statement.with_for_update(key_share=True)).all()
    # A mandate that was created while the request was being stored escaped its cancellation.
    cancel_user_mandates(user)
    retain_contracts(user)
    if user.role is Role.CLIENT:
        remove_client_traces(user, projects)
    for project in projects:
        emit_to_project(project.id, "project:updated")

    enqueue_task(delete_stored_objects, f"users/{user.id}/")
    # Foreign keys cascade to everything that the user owns.
    db.session.execute(delete(User).where(User.id == user.id))
    anonymize_pending_clients()
