import uuid
from collections.abc import Callable
from datetime import timedelta

from celery import shared_task
from flask_babel import force_locale
from flask_babel import gettext as _
from sqlalchemy import select

from plomada.catalogue_imports.applying import apply_staged_rows
from plomada.catalogue_imports.errors import UnreadableFileError
from plomada.catalogue_imports.models import CatalogueImport, ImportState
from plomada.catalogue_imports.staging import stage_file
from plomada.core.database import db, get_current_time
from plomada.core.storage_tasks import delete_stored_objects
from plomada.core.tasks import enqueue_task, periodic_task

ABANDONED_AFTER = timedelta(days=7)


def lock_import(import_id: uuid.UUID, *states: ImportState) -> CatalogueImport | None:
    """Lock the import if it is in one of `states`. In another state, return None at once."""
    statement = select(CatalogueImport).filter_by(id=import_id)
    locking_statement = statement.where(CatalogueImport.state.in_(states)).with_for_update()
    return db.session.scalar(locking_statement.execution_options(populate_existing=True))


def _run_step(import_id: str, state: ImportState, step: Callable[[CatalogueImport], None]) -> None:
    """Run `step` once, however often the task is delivered. A failure undoes all of it."""
    job = lock_import(uuid.UUID(import_id), state)
    if job is None:
        return
    with force_locale(job.language):
        try:
            with db.session.begin_nested():
                step(job)
        except UnreadableFileError as error:
            job.state, job.failure_message = ImportState.FAILED, str(error)
        except Exception:
            job.state = ImportState.FAILED
            job.failure_message = _("The import stopped, and no product changed. Try again.")
            db.session.commit()
            raise


@shared_task
def analyze_import(import_id: str) -> None:
    _run_step(import_id, ImportState.ANALYZING, stage_file)


@shared_task
def apply_import(import_id: str) -> None:
    _run_step(import_id, ImportState.APPLYING, apply_staged_rows)


def delete_import(job: CatalogueImport) -> None:
    enqueue_task(delete_stored_objects, job.storage_key)
    db.session.delete(job)


@periodic_task(timedelta(hours=6))
def purge_abandoned_imports() -> None:
    abandoned_imports = select(CatalogueImport).where(
        CatalogueImport.state != ImportState.APPLIED,
        CatalogueImport.created_at < get_current_time() - ABANDONED_AFTER,
    )
    for job in db.session.scalars(abandoned_imports.with_for_update(skip_locked=True)).all():
        delete_import(job)
