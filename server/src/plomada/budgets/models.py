import uuid
from datetime import date, datetime
from enum import StrEnum

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from plomada.catalogue.models import Product
from plomada.core.arithmetic import ZERO, LineAmounts, calculate_line_amounts
from plomada.core.database import (
    Base,
    CreationTime,
    MoneyColumn,
    PercentageColumn,
    PrimaryKey,
    QuantityColumn,
    get_current_time,
)
from plomada.core.units import Unit
from plomada.projects.models import Project

FIRST_REVISION = 1


class BudgetKind(StrEnum):
    BUDGET = "budget"
    CHANGE_ORDER = "change_order"


class BudgetState(StrEnum):
    DRAFT = "draft"
    SENT = "sent"
    APPROVED = "approved"
    REJECTED = "rejected"
    SUPERSEDED = "superseded"


class ApprovalChannel(StrEnum):
    """`PAPER` and `PHONE` approvals are recorded by the contractor."""

    APP = "app"
    PAPER = "paper"
    PHONE = "phone"


class Budget(Base):
    __tablename__ = "budgets"
    __table_args__ = (
        UniqueConstraint("project_id", "kind", "version"),
        CheckConstraint("total = subtotal + vat_total", name="total_sum"),
    )

    id: Mapped[PrimaryKey]
    project_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("projects.id", ondelete="CASCADE"))
    kind: Mapped[BudgetKind] = mapped_column(default=BudgetKind.BUDGET)
    version: Mapped[int]
    # What a change order is for. May be empty.
    title: Mapped[str] = mapped_column(default="")
    state: Mapped[BudgetState] = mapped_column(default=BudgetState.DRAFT)
    subtotal: Mapped[MoneyColumn] = mapped_column(default=ZERO)
    vat_total: Mapped[MoneyColumn] = mapped_column(default=ZERO)
    total: Mapped[MoneyColumn] = mapped_column(default=ZERO)
    # The sum of quantity times unit cost over the lines that have a cost, excluding VAT.
    planned_cost: Mapped[MoneyColumn] = mapped_column(default=ZERO)
    uncosted_line_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[CreationTime]
    saved_at: Mapped[datetime] = mapped_column(default=get_current_time)

    # Each save adds 1.
    revision: Mapped[int] = mapped_column(default=FIRST_REVISION)
    recent_mutation_ids: Mapped[list[uuid.UUID]] = mapped_column(ARRAY(Uuid), default=list)

    # Set by sending. `number` counts per company, and a project's budgets share it.
    sent_at: Mapped[datetime | None]
    number: Mapped[int | None]
    valid_until: Mapped[date | None]
    terms: Mapped[str] = mapped_column(default="")
    company_name: Mapped[str | None]
    company_tax_id: Mapped[str | None]
    company_address: Mapped[str | None]
    company_phone: Mapped[str | None]
    client_name: Mapped[str | None]
    project_name: Mapped[str | None]
    project_address: Mapped[str | None]

    # Set by the client's answer.
    approved_at: Mapped[datetime | None]
    approval_channel: Mapped[ApprovalChannel | None]
    # The client who approved in the app, or the contractor who recorded the approval.
    approver_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    approver_name: Mapped[str | None]
    rejected_at: Mapped[datetime | None]
    rejection_reason: Mapped[str | None]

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
    # The product's discounted price when the line was added.
    catalogue_price: Mapped[MoneyColumn | None]
    description: Mapped[str]
    unit: Mapped[Unit]
    qty: Mapped[QuantityColumn]
    unit_price: Mapped[MoneyColumn]
    unit_cost: Mapped[MoneyColumn | None]
    discount_pct: Mapped[PercentageColumn]
    vat_pct: Mapped[PercentageColumn]

    @property
    def amounts(self) -> LineAmounts:
        return calculate_line_amounts(self.qty, self.unit_price, self.discount_pct, self.vat_pct)
