"""The first task of an import: parse its file into staged rows. No product changes."""

from collections.abc import Iterator
from pathlib import Path
from tempfile import NamedTemporaryFile

from flask_babel import gettext as _
from sqlalchemy import Text, cast, delete, func, select, text, update

from plomada.catalogue.bulk_insert import BATCH_SIZE, insert_records
from plomada.catalogue_imports.comparison import summarize_changes
from plomada.catalogue_imports.inspection import Inspection, inspect_table
from plomada.catalogue_imports.models import CatalogueImport, ImportState, StagedRow
from plomada.catalogue_imports.progress import report_progress
from plomada.catalogue_imports.rows import RowParser
from plomada.catalogue_imports.schemas import ImportOptions
from plomada.catalogue_imports.table import Table, open_table
from plomada.core.database import db
from plomada.services import get_services


def _parse_rows(
    job: CatalogueImport, table: Table, inspection: Inspection, options: ImportOptions
) -> Iterator[dict[str, object]]:
    parser = RowParser(table, inspection, options)
    for index, row in enumerate(table.read_rows()):
        if index % BATCH_SIZE == 0:
            report_progress(job, index, inspection.report.row_count)
        yield parser.parse_row(row) | {"import_id": job.id}


def _refuse_repeated_codes(job: CatalogueImport) -> None:
    first_line = func.min(StagedRow.line).over(partition_by=(StagedRow.supplier_id, StagedRow.sku))
    lines = (
        select(StagedRow.line, first_line.label("first_line"))
        .filter_by(import_id=job.id, issue=None)
        .subquery()
    )
    template = _("The code is already on line %(line)s, which is the one imported.", line="%s")
    db.session.execute(
        update(StagedRow)
        .filter_by(import_id=job.id, line=lines.c.line)
        .where(lines.c.line != lines.c.first_line)
        .values(issue=func.format(template, cast(lines.c.first_line, Text)))
        .execution_options(synchronize_session=False)
    )


def _stage_table(job: CatalogueImport, table: Table) -> None:
    options = ImportOptions.model_validate(job.options)
    inspection = inspect_table(table, options)
    job.inspection = inspection.report.model_dump(mode="json", by_alias=False)
    if inspection.needs_input:
        job.state = ImportState.NEEDS_INPUT
        return

    insert_records(StagedRow.__tablename__, _parse_rows(job, table, inspection, options))
    # Without statistics on the new rows, PostgreSQL plans the joins for a single row.
    db.session.execute(text(f"ANALYZE {StagedRow.__tablename__} (import_id, line, issue, sku)"))
    _refuse_repeated_codes(job)
    job.summary = summarize_changes(job).model_dump(mode="json", by_alias=False)
    job.state = ImportState.READY


def stage_file(job: CatalogueImport) -> None:
    db.session.execute(delete(StagedRow).filter_by(import_id=job.id))
    with NamedTemporaryFile() as file:
        get_services().storage.download_object(job.storage_key, file.file)
        file.flush()
        _stage_table(job, open_table(Path(file.name)))
