import uuid

from flask_babel import gettext as _
from sqlalchemy import select

from plomada.catalogue_imports import tasks
from plomada.catalogue_imports.models import CatalogueImport, ImportState, StagedRow
from plomada.catalogue_imports.progress import get_progress_pct
from plomada.catalogue_imports.schemas import (
    MAX_FILE_BYTES,
    CatalogueImportResponse,
    ImportIssueQuery,
    ImportIssueResponse,
    ImportOptions,
    ImportUploadResponse,
    NewImportRequest,
)
from plomada.core.database import db, get_one
from plomada.core.errors import ConflictError, InvalidInputError
from plomada.core.localization import get_request_language
from plomada.core.pagination import Page
from plomada.core.tasks import enqueue_task
from plomada.services import get_services

CONTENT_TYPE = "text/csv"
ISSUE_PAGE_SIZE = 50
IDLE_STATES = (
    ImportState.UPLOADING,
    ImportState.NEEDS_INPUT,
    ImportState.READY,
    ImportState.FAILED,
)


def get_import(import_id: uuid.UUID) -> CatalogueImport:
    return get_one(select(CatalogueImport).filter_by(id=import_id))


def describe_import(job: CatalogueImport) -> CatalogueImportResponse:
    response = CatalogueImportResponse.model_validate(job)
    if job.state in (ImportState.ANALYZING, ImportState.APPLYING):
        response.progress_pct = get_progress_pct(job)
    return response


def _create_conflict_error() -> ConflictError:
    return ConflictError("import_changed", _("This import has changed. Review it again."))


def _lock_import(import_id: uuid.UUID, *states: ImportState) -> CatalogueImport:
    if job := tasks.lock_import(get_import(import_id).id, *states):
        return job
    raise _create_conflict_error()


def create_import(request: NewImportRequest) -> ImportUploadResponse:
    job = CatalogueImport(
        file_name=request.file_name,
        language=get_request_language(),
        options=ImportOptions().model_dump(mode="json"),
    )
    db.session.add(job)
    db.session.flush()
    url = get_services().storage.create_upload_url(job.storage_key, CONTENT_TYPE, request.size)
    return ImportUploadResponse(id=job.id, url=url, headers={"Content-Type": CONTENT_TYPE})


def start_analysis(import_id: uuid.UUID, options: ImportOptions) -> CatalogueImport:
    job = _lock_import(import_id, *IDLE_STATES)
    size = get_services().storage.get_object_size(job.storage_key)
    if size is None or size > MAX_FILE_BYTES:
        raise InvalidInputError("upload_incomplete", _("The file did not arrive. Pick it again."))
    job.state, job.revision = ImportState.ANALYZING, job.revision + 1
    job.options, job.language = options.model_dump(mode="json"), get_request_language()
    job.summary = job.failure_message = None
    enqueue_task(tasks.analyze_import, job.id)
    return job


def confirm_import(import_id: uuid.UUID, revision: int) -> CatalogueImport:
    job = _lock_import(import_id, ImportState.READY)
    if job.revision != revision:
        raise _create_conflict_error()
    job.state = ImportState.APPLYING
    enqueue_task(tasks.apply_import, job.id)
    return job


def discard_import(import_id: uuid.UUID) -> None:
    tasks.delete_import(_lock_import(import_id, *IDLE_STATES))


def list_issues(import_id: uuid.UUID, query: ImportIssueQuery) -> Page[ImportIssueResponse]:
    statement = (
        select(StagedRow.line, StagedRow.sku, StagedRow.issue)
        .filter_by(import_id=get_import(import_id).id, is_heading=query.is_heading)
        .where(StagedRow.issue.is_not(None), StagedRow.line >= int(query.cursor or 0))
        .order_by(StagedRow.line)
    )
    rows = db.session.execute(statement.limit(ISSUE_PAGE_SIZE + 1)).all()
    next_cursor = str(rows[-1].line) if len(rows) > ISSUE_PAGE_SIZE else None
    return Page[ImportIssueResponse].model_validate(
        {"items": rows[:ISSUE_PAGE_SIZE], "next_cursor": next_cursor}
    )
