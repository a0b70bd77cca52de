import uuid

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from plomada.catalogue.models import Product
from plomada.core.database import Base, CreationTime, MoneyColumn, PrimaryKey, QuantityColumn
from plomada.core.units import Unit


class Estimate(Base):
    """A template of budget lines. The app scales it to an area, so that it works offline."""

    __tablename__ = "estimates"
    __table_args__ = (Index(None, "company_id", "created_at"),)

    id: Mapped[PrimaryKey]
    company_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("companies.id", ondelete="CASCADE"))
    name: Mapped[str]
    # True for a starter estimate until its first update.
    is_example: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime]

    lines: Mapped[list["EstimateLine"]] = relationship(
        order_by="EstimateLine.position", cascade="all, delete-orphan", passive_deletes=True
    )


class EstimateLine(Base):
    __tablename__ = "estimate_lines"
    __table_args__ = (
        CheckConstraint("(qty_per_m2 IS NULL) <> (fixed_qty IS NULL)", name="one_quantity"),
    )

    estimate_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("estimates.id", ondelete="CASCADE"), primary_key=True
    )
    position: Mapped[int] = mapped_column(primary_key=True)
    chapter: Mapped[str | None]
    product_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey(Product.id))
    # The product's discounted price when the line was added.
    catalogue_price: Mapped[MoneyColumn | None]
    description: Mapped[str]
    unit: Mapped[Unit]
    qty_per_m2: Mapped[QuantityColumn | None]
    fixed_qty: Mapped[QuantityColumn | None]
    unit_price: Mapped[MoneyColumn]
    unit_cost: Mapped[MoneyColumn | None]
