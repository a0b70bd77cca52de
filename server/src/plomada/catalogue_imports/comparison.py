"""Comparison of an import's staged rows with the catalogue, for the preview and the update."""

import uuid
from decimal import Decimal
from typing import Any

from sqlalchemy import (
    Select,
    SQLColumnExpression,
    Subquery,
    and_,
    case,
    exists,
    func,
    select,
    tuple_,
)

from plomada.catalogue.models import Product, Supplier
from plomada.catalogue_imports.columns import ImportField
from plomada.catalogue_imports.models import CatalogueImport, StagedRow
from plomada.catalogue_imports.schemas import (
    ImportedProductResponse,
    ImportInspectionResponse,
    ImportOptions,
    ImportSummaryResponse,
)
from plomada.core.database import db
from plomada.training.models import Course

Value = SQLColumnExpression[Any]

LARGE_PRICE_MOVE = Decimal("0.25")
PRICE_MOVE_EXAMPLE_COUNT = 20
EXAMPLE_COUNT = 3

WRITTEN_COLUMNS = [
    "name",
    "category",
    "unit",
    "list_price",
    "discount_pct",
    "has_own_discount",
    "finish",
    "image_urls",
    "specs",
    "training_id",
]


def _merge_values(job: CatalogueImport) -> dict[str, Value]:
    """Return each of `WRITTEN_COLUMNS` after the import. An absent column keeps stored values."""
    fields = ImportInspectionResponse.model_validate(job.inspection).get_column_indexes()

    def merge_value(field: ImportField, staged: Value, stored: Value) -> Value:
        return staged if field in fields else func.coalesce(stored, staged)

    stored_own_discount = case((Product.has_own_discount, Product.discount_pct))
    own_discount = merge_value(
        ImportField.DISCOUNT_PCT, StagedRow.discount_pct, stored_own_discount
    )
    return {
        "name": StagedRow.name,
        "category": merge_value(ImportField.CATEGORY, StagedRow.category, Product.category),
        "unit": merge_value(ImportField.UNIT, StagedRow.unit, Product.unit),
        "list_price": StagedRow.list_price,
        "discount_pct": func.coalesce(own_discount, Supplier.default_discount_pct, 0),
        "has_own_discount": own_discount.is_not(None),
        "finish": merge_value(ImportField.FINISH, StagedRow.finish, Product.finish),
        "image_urls": merge_value(ImportField.IMAGE_URLS, StagedRow.image_urls, Product.image_urls),
        "specs": merge_value(ImportField.SPECS, StagedRow.specs, Product.specs),
        "training_id": merge_value(ImportField.TRAINING, Course.id, Product.training_id),
    }


def _calculate_price(list_price: Value, discount_pct: Value) -> Value:
    return func.round(list_price * (100 - discount_pct) / 100, 2)


def select_merged_rows(job: CatalogueImport) -> Subquery:
    """Select each valid row as the product that it becomes. `product_id` is NULL if it is new."""
    values = _merge_values(job)
    stored_values = tuple_(Product.active, *(getattr(Product, name) for name in WRITTEN_COLUMNS))
    merged_values = tuple_(True, *(values[name] for name in WRITTEN_COLUMNS))
    is_same_product = and_(
        Product.supplier_id == StagedRow.supplier_id, Product.sku == StagedRow.sku
    )
    return (
        select(
            StagedRow.line,
            StagedRow.supplier_id,
            StagedRow.supplier_name,
            StagedRow.sku,
            *(value.label(name) for name, value in values.items()),
            Product.id.label("product_id"),
            stored_values.is_distinct_from(merged_values).label("is_different"),
            _calculate_price(values["list_price"], values["discount_pct"]).label("price"),
            _calculate_price(Product.list_price, Product.discount_pct).label("previous_price"),
        )
        .select_from(StagedRow)
        .outerjoin(Supplier, Supplier.id == StagedRow.supplier_id)
        .outerjoin(Product, is_same_product)
        .outerjoin(Course, Course.id == StagedRow.training_id)
        .where(StagedRow.import_id == job.id, StagedRow.issue.is_(None))
        .subquery()
    )


def select_staged_supplier_ids(job: CatalogueImport) -> Select[uuid.UUID | None]:
    return select(StagedRow.supplier_id).filter_by(import_id=job.id, issue=None).distinct()


def select_new_suppliers(job: CatalogueImport) -> Select[uuid.UUID | None, str | None]:
    return (
        select(StagedRow.supplier_id, StagedRow.supplier_name)
        .filter_by(import_id=job.id, issue=None)
        .where(~exists().where(Supplier.id == StagedRow.supplier_id))
        .distinct()
        .order_by(StagedRow.supplier_name)
    )


def select_missing_product_ids(job: CatalogueImport) -> Select[uuid.UUID]:
    """Select the products that a full list deactivates. A refused row protects its code."""
    is_listed = exists().where(
        StagedRow.import_id == job.id,
        StagedRow.sku == Product.sku,
        func.coalesce(StagedRow.supplier_id, Product.supplier_id) == Product.supplier_id,
    )
    is_full_list = ImportOptions.model_validate(job.options).is_full_list
    supplier_ids = db.session.scalars(select_staged_supplier_ids(job)).all() if is_full_list else []
    return select(Product.id).where(
        Product.active, Product.supplier_id.in_(supplier_ids), ~is_listed
    )


def _fetch_products(statement: Select[*tuple[Any, ...]]) -> list[ImportedProductResponse]:
    return [ImportedProductResponse.model_validate(row) for row in db.session.execute(statement)]


def summarize_changes(job: CatalogueImport) -> ImportSummaryResponse:
    rows = select_merged_rows(job)
    is_stored = rows.c.product_id.is_not(None)
    price_change = func.abs(rows.c.price - rows.c.previous_price)
    is_large_move = price_change > rows.c.previous_price * LARGE_PRICE_MOVE
    product_counts = select(
        func.count().filter(~is_stored).label("added_count"),
        func.count().filter(is_stored, rows.c.is_different).label("changed_count"),
        func.count().filter(~rows.c.is_different).label("unchanged_count"),
        func.count().filter(is_large_move).label("price_move_count"),
    )
    issue_counts = select(
        func.count(StagedRow.issue).filter(~StagedRow.is_heading).label("error_count"),
        func.count().filter(StagedRow.is_heading).label("heading_count"),
    ).where(StagedRow.import_id == job.id)
    missing_count = select(func.count()).select_from(select_missing_product_ids(job).subquery())
    relative_change = price_change / func.nullif(rows.c.previous_price, 0)
    price_moves = select(rows).where(is_large_move).order_by(relative_change.desc(), rows.c.line)

    return ImportSummaryResponse(
        **db.session.execute(product_counts).one()._asdict(),
        **db.session.execute(issue_counts).one()._asdict(),
        deactivated_count=db.session.scalars(missing_count).one(),
        new_suppliers=[name for _id, name in db.session.execute(select_new_suppliers(job))],
        price_moves=_fetch_products(price_moves.limit(PRICE_MOVE_EXAMPLE_COUNT)),
        examples=_fetch_products(select(rows).order_by(rows.c.line).limit(EXAMPLE_COUNT)),
    )
