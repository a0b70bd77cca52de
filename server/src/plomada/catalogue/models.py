import uuid

from sqlalchemy import ForeignKey, Text, UniqueConstraint
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from plomada.core.database import Base, MoneyColumn, PercentageColumn, PrimaryKey
from plomada.core.units import Unit


class Supplier(Base):
    __tablename__ = "suppliers"

    id: Mapped[PrimaryKey]
    name: Mapped[str] = mapped_column(unique=True)
    conditions: Mapped[str] = mapped_column(default="")
    active: Mapped[bool] = mapped_column(default=True)


class Product(Base):
    __tablename__ = "products"
    __table_args__ = (UniqueConstraint("supplier_id", "sku"),)

    id: Mapped[PrimaryKey]
    supplier_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("suppliers.id"))
    sku: Mapped[str]
    name: Mapped[str]
    category: Mapped[str]
    finish: Mapped[str | None]
    unit: Mapped[Unit]
    list_price: Mapped[MoneyColumn]
    discount_pct: Mapped[PercentageColumn]
    image_urls: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    active: Mapped[bool] = mapped_column(default=True)

    supplier: Mapped[Supplier] = relationship()
