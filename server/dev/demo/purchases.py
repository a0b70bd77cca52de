"""Marks a share of each purchase list as bought, in step with the project's progress."""

from sqlalchemy import select

from dev.demo.firm import DemoFirm
from plomada.core.database import db
from plomada.money_entries.models import EntryCategory, MoneyEntry
from plomada.purchases.models import PurchasedProduct
from plomada.purchases.service import list_supplier_orders


def seed_purchases(firm: DemoFirm) -> None:
    """Link products to the seeded materials expenses, so that no margin changes."""
    for project, plan in firm.projects:
        expense_ids = db.session.scalars(
            select(MoneyEntry.id)
            .filter_by(project_id=project.id, category=EntryCategory.MATERIALS)
            .order_by(MoneyEntry.date)
        ).all()
        orders = list_supplier_orders(project)
        purchased_count = len(orders) * plan.percent_complete // 100 if expense_ids else 0
        db.session.add_all(
            PurchasedProduct(
                money_entry_id=expense_ids[index % len(expense_ids)],
                product_id=item.product_id,
                qty=item.remaining_qty,
            )
            for index, order in enumerate(orders[:purchased_count])
            for item in order.items
        )
