import uuid
from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from plomada.catalogue.models import Product
from plomada.core.arithmetic import ZERO
from plomada.core.database import (
    Base,
    CreationTime,
    MoneyColumn,
    PercentageColumn,
    PrimaryKey,
    QuantityColumn,
)
from plomada.core.units import Unit
from plomada.projects.models import Project


class BudgetKind(StrEnum):
    BUDGET = "budget"
    CHANGE_ORDER = "change_order"


class BudgetState(StrEnum):
    DRAFT = "draft"
    SENT = "sent"
    APPROVED = "approved"
    REJECTED = "rejected"
    SUPERSEDED = "superseded"


class Budget(Base):
    __tablename__ = "budgets"
    __table_args__ = (UniqueConstraint("project_id", "kind", "version"),)

    id: Mapped[PrimaryKey]
    project_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("projects.id", ondelete="CASCADE"))
    kind: Mapped[BudgetKind] = mapped_column(default=BudgetKind.BUDGET)
    version: Mapped[int]
    state: Mapped[BudgetState] = mapped_column(default=BudgetState.DRAFT)
    subtotal: Mapped[MoneyColumn] = mapped_column(default=ZERO)
    vat_total: Mapped[MoneyColumn] = mapped_column(default=ZERO)
    total: Mapped[MoneyColumn] = mapped_column(default=ZERO)
    # The sum of quantity times unit cost over the lines that have a cost, excluding VAT.
    planned_cost: Mapped[MoneyColumn] = mapped_column(default=ZERO)
    uncosted_line_count: Mapped[int] = mapped_column(default=0)
    # The company's terms at the time of sending.
    terms: Mapped[str] = mapped_column(default="")
    created_at: Mapped[CreationTime]
    sent_at: Mapped[datetime | None]
    approved_at: Mapped[datetime | None]

    project: Mapped[Project] = relationship()
    lines: Mapped[list["BudgetLine"]] = relationship(
        order_by="BudgetLine.position", cascade="all, delete-orphan", passive_deletes=True
    )


class BudgetLine(Base):
    __tablename__ = "budget_lines"

    budget_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("budgets.id", ondelete="CASCADE"), primary_key=True
    )
    position: Mapped[int] = mapped_column(primary_key=True)
    # Stays the same when the line moves or its budget is copied.
    id: Mapped[uuid.UUID] = mapped_column(default=uuid.uuid4)
    chapter: Mapped[str | None]
    product_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey(Product.id))
    supplier_name: Mapped[str | None]
    description: Mapped[str]
    unit: Mapped[Unit]
    qty: Mapped[QuantityColumn]
    unit_price: Mapped[MoneyColumn]
    unit_cost: Mapped[MoneyColumn | None]
    discount_pct: Mapped[PercentageColumn]
    vat_pct: Mapped[PercentageColumn]
