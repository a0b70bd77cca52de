import datetime
import uuid
from decimal import Decimal
from enum import StrEnum

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from plomada.auth.models import User
from plomada.budgets.models import Budget, BudgetState
from plomada.core.arithmetic import ZERO
from plomada.core.database import Base, CreationTime, MoneyColumn, PrimaryKey, get_current_time
from plomada.projects.models import Project


class MilestoneState(StrEnum):
    PENDING = "pending"
    REQUESTED = "requested"
    APPROVED = "approved"
    COLLECTING = "collecting"
    PAID = "paid"
    DISPUTED = "disputed"
    FAILED = "failed"


class MilestoneAction(StrEnum):
    REQUEST = "request"
    CANCEL_REQUEST = "cancel_request"
    APPROVE = "approve"
    DISPUTE = "dispute"
    START_COLLECTION = "start_collection"
    CONFIRM_DEBIT = "confirm_debit"
    FAIL_DEBIT = "fail_debit"
    RETURN_DEBIT = "return_debit"
    RECORD_PAYMENT = "record_payment"
    REVERSE_PAYMENT = "reverse_payment"
    APPLY_DEDUCTION = "apply_deduction"


class MandateStatus(StrEnum):
    NONE = "none"
    PENDING = "pending"
    ACTIVE = "active"
    FAILED = "failed"
    CANCELLED = "cancelled"


OPEN_MANDATE_STATUSES = (MandateStatus.PENDING, MandateStatus.ACTIVE)


class AttemptStatus(StrEnum):
    PENDING = "pending"
    FAILED = "failed"
    SUCCEEDED = "succeeded"
    RETURNED = "returned"


class PaymentMethod(StrEnum):
    DEBIT = "debit"
    TRANSFER = "transfer"
    CARD = "card"
    CASH = "cash"
    OTHER = "other"


class Contract(Base):
    __tablename__ = "contracts"

    id: Mapped[PrimaryKey]
    project_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("projects.id", ondelete="CASCADE"), unique=True
    )
    budget_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("budgets.id", ondelete="CASCADE"))
    created_at: Mapped[CreationTime]

    project: Mapped[Project] = relationship()
    budget: Mapped[Budget] = relationship()
    # The budget and its approved change orders.
    approved_budgets: Mapped[list[Budget]] = relationship(
        primaryjoin=lambda: (
            (Budget.project_id == Contract.project_id) & (Budget.state == BudgetState.APPROVED)
        ),
        foreign_keys=Budget.project_id,
        order_by=(Budget.kind, Budget.version),
        viewonly=True,
    )
    milestones: Mapped[list["Milestone"]] = relationship(
        back_populates="contract",
        order_by="Milestone.position",
        cascade="all, delete-orphan",
        passive_deletes=True,
    )
    mandates: Mapped[list["Mandate"]] = relationship(
        back_populates="contract", order_by="Mandate.created_at", passive_deletes="all"
    )

    @property
    def total(self) -> Decimal:
        return sum((budget.total for budget in self.approved_budgets), ZERO)

    @property
    def vat_total(self) -> Decimal:
        return sum((budget.vat_total for budget in self.approved_budgets), ZERO)


class Milestone(Base):
    __tablename__ = "milestones"
    __table_args__ = (CheckConstraint("paid_amount BETWEEN 0 AND amount", name="paid_range"),)

    id: Mapped[PrimaryKey]
    contract_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("contracts.id", ondelete="CASCADE"), index=True
    )
    position: Mapped[int]
    title: Mapped[str]
    amount: Mapped[MoneyColumn]
    paid_amount: Mapped[MoneyColumn] = mapped_column(default=ZERO)
    state: Mapped[MilestoneState] = mapped_column(default=MilestoneState.PENDING)
    state_changed_at: Mapped[datetime.datetime] = mapped_column(default=get_current_time)
    change_order_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("budgets.id", ondelete="SET NULL"), index=True
    )
    # The latest approval, which authorises a debit only in the `approved` state.
    approver_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    approved_amount: Mapped[MoneyColumn] = mapped_column(default=ZERO)

    contract: Mapped[Contract] = relationship(back_populates="milestones")
    events: Mapped[list["MilestoneEvent"]] = relationship(
        order_by="MilestoneEvent.id", cascade="all, delete-orphan", passive_deletes=True
    )
    payments: Mapped[list["Payment"]] = relationship(
        back_populates="milestone",
        order_by="Payment.created_at",
        cascade="all, delete-orphan",
        passive_deletes=True,
    )

    @property
    def balance(self) -> Decimal:
        return self.amount - self.paid_amount

    @property
    def debit_amount(self) -> Decimal:
        """The unpaid balance, limited to what the client saw when approving."""
        return min(self.balance, self.approved_amount)

    @property
    def is_editable(self) -> bool:
        return self.state is MilestoneState.PENDING and not self.payments

    @property
    def transfer_reference(self) -> str:
        return f"PLM-{self.id.hex[:8].upper()}"


class MilestoneEvent(Base):
    """One row of a milestone's history. `actor` is None for the server and the gateway."""

    __tablename__ = "milestone_events"

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    milestone_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("milestones.id", ondelete="CASCADE"), index=True
    )
    action: Mapped[MilestoneAction]
    actor_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    amount: Mapped[MoneyColumn]
    reason: Mapped[str | None]
    created_at: Mapped[CreationTime]

    actor: Mapped[User | None] = relationship(lazy="joined")

    @property
    def actor_name(self) -> str | None:
        return self.actor.name if self.actor else None


class Mandate(Base):
    """One client user's authorisation to debit their account. Only the gateway keeps the IBAN."""

    __tablename__ = "mandates"
    __table_args__ = (
        Index(
            "uq_mandates_open_holder",
            "contract_id",
            "holder_id",
            unique=True,
            postgresql_where=text("status IN ('pending', 'active')"),
        ),
    )

    id: Mapped[PrimaryKey]
    contract_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("contracts.id", ondelete="CASCADE"), index=True
    )
    holder_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    reference: Mapped[str]
    last_digits: Mapped[str]
    status: Mapped[MandateStatus] = mapped_column(default=MandateStatus.PENDING)
    created_at: Mapped[CreationTime]

    contract: Mapped[Contract] = relationship(back_populates="mandates")


class PaymentAttempt(Base):
    """One debit. `id` is the gateway's idempotency key."""

    __tablename__ = "payment_attempts"
    __table_args__ = (
        Index(
            "uq_payment_attempts_pending_milestone",
            "milestone_id",
            unique=True,
            postgresql_where=text("status = 'pending'"),
        ),
    )

    id: Mapped[PrimaryKey]
    milestone_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("milestones.id", ondelete="CASCADE"), index=True
    )
    mandate_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("mandates.id", ondelete="CASCADE"), index=True
    )
    amount: Mapped[MoneyColumn]
    status: Mapped[AttemptStatus] = mapped_column(default=AttemptStatus.PENDING)
    created_at: Mapped[CreationTime]
    # When the gateway acknowledged the debit.
    submitted_at: Mapped[datetime.datetime | None]

    milestone: Mapped[Milestone] = relationship()
    mandate: Mapped[Mandate] = relationship()


class Payment(Base):
    """Money received for a milestone. A debit's payment has the ID of its attempt."""

    __tablename__ = "payments"
    __table_args__ = (CheckConstraint("amount > 0", name="positive_amount"),)

    id: Mapped[PrimaryKey]
    milestone_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("milestones.id", ondelete="CASCADE"), index=True
    )
    method: Mapped[PaymentMethod]
    date: Mapped[datetime.date]
    amount: Mapped[MoneyColumn]
    vat_amount: Mapped[MoneyColumn]
    created_at: Mapped[CreationTime]
    reversed_at: Mapped[datetime.datetime | None]

    milestone: Mapped[Milestone] = relationship(back_populates="payments")

    @property
    def is_reversible(self) -> bool:
        return self.method is not PaymentMethod.DEBIT and self.reversed_at is None
