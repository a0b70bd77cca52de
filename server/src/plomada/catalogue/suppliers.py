import uuid

from flask_babel import gettext as _
from sqlalchemy import ColumnElement, func, select, true, update

from plomada.catalogue.models import Product, Supplier
from plomada.catalogue.schemas import SupplierRequest, SupplierResponse
from plomada.catalogue.search_terms import split_terms
from plomada.core.database import assign_fields, db, get_one
from plomada.core.errors import ConflictError, InvalidInputError

CATALOGUE_LOCK_KEY = func.hashtextextended("catalogue", 0)


def get_name_key(name: str) -> str:
    """Return a key that is equal for names that differ in case, accents or punctuation."""
    return "".join(split_terms(name)) or name


def lock_catalogue() -> None:
    """Wait for other writers of suppliers and products. Readers never wait."""
    db.session.execute(select(func.pg_advisory_xact_lock(CATALOGUE_LOCK_KEY)))


def _lock_catalogue_or_refuse() -> None:
    if not db.session.scalar(select(func.pg_try_advisory_xact_lock(CATALOGUE_LOCK_KEY))):
        raise ConflictError("catalogue_busy", _("An import is running. Save again when it ends."))


def list_suppliers(*conditions: ColumnElement[bool]) -> list[SupplierResponse]:
    totals = (
        select(
            func.count().label("product_count"),
            func.max(Product.discount_pct).label("max_discount_pct"),
        )
        .where(Product.supplier_id == Supplier.id, Product.active)
        .lateral()
    )
    statement = (
        select(*Supplier.__table__.columns, totals)
        .join_from(Supplier, totals, true())
        .where(*conditions)
        .order_by(Supplier.name)
    )
    return [SupplierResponse.model_validate(row) for row in db.session.execute(statement)]


def _save_supplier(supplier: Supplier, request: SupplierRequest) -> SupplierResponse:
    _lock_catalogue_or_refuse()
    other_names = db.session.scalars(select(Supplier.name).where(Supplier.id != supplier.id))
    if get_name_key(request.name) in map(get_name_key, other_names):
        raise InvalidInputError("supplier_name_taken", _("Another supplier has this name."), "name")

    assign_fields(supplier, request.model_dump())
    db.session.add(supplier)
    db.session.execute(
        update(Product)
        .filter_by(supplier_id=supplier.id, has_own_discount=False)
        .where(Product.discount_pct != request.default_discount_pct)
        .values(discount_pct=request.default_discount_pct)
    )
    return list_suppliers(Supplier.id == supplier.id)[0]


def create_supplier(request: SupplierRequest) -> SupplierResponse:
    return _save_supplier(Supplier(id=uuid.uuid4()), request)


def update_supplier(supplier_id: uuid.UUID, request: SupplierRequest) -> SupplierResponse:
    return _save_supplier(get_one(select(Supplier).filter_by(id=supplier_id)), request)
