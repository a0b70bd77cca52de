import uuid
from decimal import Decimal
from itertools import groupby

from flask_babel import gettext as _
from sqlalchemy import func, select
from sqlalchemy.orm import contains_eager

from plomada.budgets.models import Budget, BudgetLine, BudgetState
from plomada.catalogue.models import Product, Supplier
from plomada.core.arithmetic import round_quantity
from plomada.core.database import db
from plomada.core.errors import ConflictError
from plomada.core.idempotency import find_replayed_record
from plomada.core.units import Unit
from plomada.money_entries.models import MoneyEntry
from plomada.money_entries.schemas import NewMoneyEntryRequest
from plomada.money_entries.service import create_entry, select_project_entries
from plomada.projects.models import Project
from plomada.purchases.models import PurchasedProduct
from plomada.purchases.schemas import PurchaseItemResponse, PurchaseRequest, SupplierOrderResponse


def _get_purchased_quantities(project: Project) -> dict[uuid.UUID, Decimal]:
    quantities = (
        select(PurchasedProduct.product_id, func.sum(PurchasedProduct.qty))
        .join(MoneyEntry)
        .where(MoneyEntry.project_id == project.id)
        .group_by(PurchasedProduct.product_id)
    )
    return dict(db.session.execute(quantities).all())


def _build_item(
    product: Product, unit: Unit, approved_qty: Decimal, purchased_qty: Decimal
) -> PurchaseItemResponse:
    return PurchaseItemResponse(
        product_id=product.id,
        sku=product.sku,
        name=product.name,
        image_url=next(iter(product.image_urls), None),
        is_available=product.is_available,
        unit=unit,
        unit_cost=product.discounted_price,
        approved_qty=approved_qty,
        purchased_qty=round_quantity(purchased_qty),
        remaining_qty=round_quantity(max(approved_qty - purchased_qty, Decimal(0))),
    )


def list_supplier_orders(project: Project) -> list[SupplierOrderResponse]:
    """Sum each product over the approved budget and change orders, and group by supplier."""
    approved_qty = func.sum(BudgetLine.qty)
    approved_products = (
        select(Product, func.min(BudgetLine.unit), approved_qty)
        .select_from(BudgetLine)
        .join(Budget)
        .join(Product, Product.id == BudgetLine.product_id)
        .join(Product.supplier)
        .options(contains_eager(Product.supplier))
        .where(Budget.project_id == project.id, Budget.state == BudgetState.APPROVED)
        .group_by(Product.id, Supplier.id)
        .having(approved_qty > 0)
        .order_by(Supplier.name, Product.name, Product.sku)
    )
    purchased_quantities = _get_purchased_quantities(project)
    rows = db.session.execute(approved_products).all()
    return [
        SupplierOrderResponse(
            supplier_id=supplier.id,
            supplier_name=supplier.name,
            conditions=supplier.conditions,
            items=[
                _build_item(product, unit, qty, purchased_quantities.get(product.id, Decimal(0)))
                for product, unit, qty in supplier_rows
            ],
        )
        for supplier, supplier_rows in groupby(rows, key=lambda row: row[0].supplier)
    ]


def record_purchase(project: Project, request: PurchaseRequest) -> None:
    """Record one materials expense for `request.items`. The caller holds the project lock."""
    if find_replayed_record(select_project_entries(project), request.id):
        return

    remaining_quantities = {
        item.product_id: item.remaining_qty
        for order in list_supplier_orders(project)
        for item in order.items
    }
    if any(item.qty > remaining_quantities.get(item.product_id, 0) for item in request.items):
        message = _("Some of these products are no longer waiting to be bought. Check the list.")
        raise ConflictError("already_purchased", message)

    expense = NewMoneyEntryRequest(**request.model_dump(exclude={"items"}))
    entry = create_entry(project.company.owner, project.id, expense)
    db.session.add_all(
        PurchasedProduct(money_entry_id=entry.id, **item.model_dump()) for item in request.items
    )
