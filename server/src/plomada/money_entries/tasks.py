import logging
import uuid
from datetime import timedelta
from tempfile import TemporaryFile

from celery import shared_task
from flask_babel import force_locale
from sqlalchemy import select

from plomada.core.database import db, get_current_time
from plomada.core.storage import StorageUnavailableError
from plomada.core.tasks import periodic_task
from plomada.money_entries.archive import write_archive
from plomada.money_entries.models import MoneyEntry, MoneyExport, MoneyExportState
from plomada.money_entries.periods import DateRange
from plomada.money_entries.service import select_period_entries
from plomada.services import get_services

EXPORT_LIFETIME = timedelta(days=1)

logger = logging.getLogger(__name__)


def _upload_archive(export: MoneyExport) -> None:
    statement = select_period_entries(export.company, DateRange.model_validate(export))
    entries = db.session.scalars(statement.order_by(MoneyEntry.date, MoneyEntry.created_at)).all()
    with TemporaryFile() as archive_file, force_locale(export.language):
        write_archive(entries, archive_file)
        archive_file.seek(0)
        get_services().storage.upload_object(export.storage_key, archive_file, "application/zip")


@shared_task
def build_money_export(export_id: str) -> None:
    export = db.session.get(MoneyExport, uuid.UUID(export_id), with_for_update=True)
    if export is None or export.state is not MoneyExportState.PENDING:
        return
    try:
        _upload_archive(export)
    except StorageUnavailableError:
        logger.exception("Object storage is unavailable for export %s", export_id)
        export.state = MoneyExportState.FAILED
    else:
        export.state = MoneyExportState.READY


@periodic_task(timedelta(hours=1))
def purge_money_exports() -> None:
    is_expired = MoneyExport.created_at < get_current_time() - EXPORT_LIFETIME
    for export in db.session.scalars(select(MoneyExport).where(is_expired)).all():
        get_services().storage.delete_objects(export.storage_key)
        db.session.delete(export)
