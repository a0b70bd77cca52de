"""The second task of an import: write its staged rows to the catalogue, in one transaction."""

from sqlalchemy import Subquery, delete, func, insert, select, true, update

from plomada.catalogue.models import Product, Supplier
from plomada.catalogue.search_index import refresh_search_index
from plomada.catalogue.suppliers import get_name_key, lock_catalogue
from plomada.catalogue_imports.comparison import (
    WRITTEN_COLUMNS,
    select_merged_rows,
    select_missing_product_ids,
    select_new_suppliers,
    select_staged_supplier_ids,
    summarize_changes,
)
from plomada.catalogue_imports.models import CatalogueImport, ImportState, StagedRow
from plomada.catalogue_imports.progress import report_progress
from plomada.core.database import db, get_current_time

LINES_PER_STEP = 5000
UNSYNCHRONIZED = {"synchronize_session": False}


def _link_suppliers_created_since_preview(job: CatalogueImport) -> None:
    stored_ids = {get_name_key(item.name): item.id for item in db.session.scalars(select(Supplier))}
    for staged_id, name in db.session.execute(select_new_suppliers(job)).all():
        if name and (stored_id := stored_ids.get(get_name_key(name))):
            rows = update(StagedRow).filter_by(import_id=job.id, supplier_id=staged_id)
            db.session.execute(rows.values(supplier_id=stored_id))


def _write_products(rows: Subquery, first_line: int) -> None:
    is_in_step = rows.c.line.between(first_line, first_line + LINES_PER_STEP - 1)
    db.session.execute(
        update(Product)
        .where(Product.id == rows.c.product_id, rows.c.is_different, is_in_step)
        .values(active=True, **{name: rows.c[name] for name in WRITTEN_COLUMNS}),
        execution_options=UNSYNCHRONIZED,
    )
    names = ["supplier_id", "sku", *WRITTEN_COLUMNS]
    new_products = select(func.gen_random_uuid(), true(), *(rows.c[name] for name in names)).where(
        rows.c.product_id.is_(None), is_in_step
    )
    db.session.execute(insert(Product).from_select(["id", "active", *names], new_products))


def apply_staged_rows(job: CatalogueImport) -> None:
    lock_catalogue()
    _link_suppliers_created_since_preview(job)
    # The catalogue may have changed since the preview, and the history records what happened.
    job.summary = summarize_changes(job).model_dump(mode="json", by_alias=False)
    for supplier_id, name in db.session.execute(select_new_suppliers(job)).all():
        db.session.add(Supplier(id=supplier_id, name=name))
    db.session.execute(
        update(Product).where(Product.id.in_(select_missing_product_ids(job))).values(active=False),
        execution_options=UNSYNCHRONIZED,
    )

    rows = select_merged_rows(job)
    last_line = db.session.scalar(select(func.max(StagedRow.line)).filter_by(import_id=job.id)) or 0
    for first_line in range(1, last_line + 1, LINES_PER_STEP):
        report_progress(job, first_line, last_line)
        _write_products(rows, first_line)

    refresh_search_index(Product.supplier_id.in_(select_staged_supplier_ids(job)))
    db.session.execute(delete(StagedRow).filter_by(import_id=job.id, issue=None))
    job.state, job.applied_at = ImportState.APPLIED, get_current_time()
