import uuid
from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from plomada.budgets.models import Budget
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
    milestones: Mapped[list["Milestone"]] = relationship(
        back_populates="contract",
        order_by="Milestone.position",
        cascade="all, delete-orphan",
        passive_deletes=True,
    )


class Milestone(Base):
    __tablename__ = "milestones"

    id: Mapped[PrimaryKey]
    contract_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("contracts.id", ondelete="CASCADE"), index=True
    )
    position: Mapped[int]
    title: Mapped[str]
    amount: Mapped[MoneyColumn]
    paid_amount: Mapped[MoneyColumn] = mapped_column(default=ZERO)
    state: Mapped[MilestoneState] = mapped_column(default=MilestoneState.PENDING)
    state_changed_at: Mapped[datetime] = mapped_column(default=get_current_time)

    contract: Mapped[Contract] = relationship(back_populates="milestones")
