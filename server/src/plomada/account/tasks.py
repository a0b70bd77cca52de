import uuid
from datetime import timedelta

from celery import shared_task
from sqlalchemy import delete, select

from plomada.account.anonymization import anonymize_pending_clients
from plomada.account.archive import write_archive
from plomada.account.deletion import erase_user, is_ready_for_erasure
from plomada.account.models import DataExport, RetainedContract
from plomada.auth.models import User
from plomada.core.database import db, get_current_time
from plomada.core.generated_files import (
    delete_generated_files,
    generate_file,
)
from plomada.core.tasks import enqueue_task, periodic_task

DATA_EXPORT_LIFETIME = timedelta(days=1)


@shared_task
def erase_account(user_id: str) -> None:
    user = db.session.get(User, uuid.UUID(user_id), with_for_update={"key_share": True})
    if user is not None and is_ready_for_erasure(user):
        erase_user(user)


@periodic_task(timedelta(hours=1))
def process_deletion_requests() -> None:
    """Each account gets its own task and transaction, so that one failure blocks no other."""
    anonymize_pending_clients()
    user_ids = select(User.id).where(User.deletion_requested_at.is_not(None))
    for user_id in db.session.scalars(user_ids).all():
        enqueue_task(erase_account, user_id)


@periodic_task(timedelta(hours=1))
def purge_retained_contracts() -> None:
    is_expired = RetainedContract.expires_at <= get_current_time()
    db.session.execute(delete(RetainedContract).where(is_expired))


@shared_task
def build_data_export(export_id: str) -> None:
    generate_file(DataExport, export_id, lambda export, file: write_archive(export.user, file))


@periodic_task(timedelta(hours=1))
def purge_data_exports() -> None:
    is_expired = DataExport.created_at < get_current_time() - DATA_EXPORT_LIFETIME
    delete_generated_files(select(DataExport).where(is_expired))
