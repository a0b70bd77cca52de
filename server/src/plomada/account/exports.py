"""The lifecycle of a data export. `archive` writes its contents."""

import logging
import uuid
from tempfile import TemporaryFile

from sqlalchemy import Select, select

from plomada.account.archive import write_archive
from plomada.account.models import DataExport, DataExportState
from plomada.account.schemas import DataExportResponse
from plomada.auth.models import User
from plomada.core.database import db, get_one
from plomada.core.storage import StorageUnavailableError
from plomada.core.tasks import enqueue_task
from plomada.media.tasks import delete_stored_objects
from plomada.services import get_services

logger = logging.getLogger(__name__)


def create_data_export(user: User) -> DataExport:
    """Replace the user's earlier export, so that repeated requests store one file."""
    delete_data_exports(select(DataExport).where(DataExport.user_id == user.id))
    export = DataExport(user=user)
    db.session.add(export)
    db.session.flush()
    return export


def get_data_export(user: User, export_id: uuid.UUID) -> DataExport:
    return get_one(select(DataExport).filter_by(id=export_id, user_id=user.id))


def describe_data_export(export: DataExport) -> DataExportResponse:
    is_ready = export.state is DataExportState.READY
    return DataExportResponse(
        id=export.id,
        state=export.state,
        file_name=f"plomada_data_{export.created_at.date()}.zip",
        url=get_services().storage.create_download_url(export.key) if is_ready else None,
    )


def store_data_export(export: DataExport) -> None:
    try:
        with TemporaryFile() as archive_file:
            write_archive(export.user, archive_file)
            archive_file.seek(0)
            get_services().storage.upload_object(export.key, archive_file, "application/zip")
    except StorageUnavailableError:
        logger.exception("Object storage is unavailable for data export %s", export.id)
        export.state = DataExportState.FAILED
    else:
        export.state = DataExportState.READY


def delete_data_exports(exports: Select[DataExport]) -> None:
    for export in db.session.scalars(exports).all():
        enqueue_task(delete_stored_objects, export.key)
        db.session.delete(export)
