from datetime import timedelta
from typing import IO

from celery import shared_task
from flask_babel import force_locale
from sqlalchemy import select

from plomada.core.database import db, get_current_time
from plomada.core.generated_files import delete_generated_files, generate_file
from plomada.core.tasks import periodic_task
from plomada.money_entries.archive import write_archive
from plomada.money_entries.models import MoneyEntry, MoneyExport
from plomada.money_entries.periods import DateRange
from plomada.money_entries.service import select_period_entries

EXPORT_LIFETIME = timedelta(days=1)


def _write_export(export: MoneyExport, destination: IO[bytes]) -> None:
    statement = select_period_entries(export.company, DateRange.model_validate(export))
    entries = db.session.scalars(statement.order_by(MoneyEntry.date, MoneyEntry.created_at)).all()
    with force_locale(export.language):
        write_archive(entries, destination)


@shared_task
def build_money_export(export_id: str) -> None:
    generate_file(MoneyExport, export_id, _write_export)


@periodic_task(timedelta(hours=1))
def purge_money_exports() -> None:
    is_expired = MoneyExport.created_at < get_current_time() - EXPORT_LIFETIME
    delete_generated_files(select(MoneyExport).where(is_expired))
