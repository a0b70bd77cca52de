import uuid

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from plomada.catalogue.models import Product
from plomada.core.database import Base, QuantityColumn
from plomada.money_entries.models import MoneyEntry


class PurchasedProduct(Base):
    """A quantity that an expense paid for. Deleting the expense returns it to the purchase list."""

    __tablename__ = "purchased_products"
    __table_args__ = (CheckConstraint("qty > 0", name="positive_qty"),)

    money_entry_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey(MoneyEntry.id, ondelete="CASCADE"), primary_key=True
    )
    product_id: Mapped[uuid.UUID] = mapped_column(ForeignKey(Product.id), primary_key=True)
    qty: Mapped[QuantityColumn]
