import datetime
import uuid
from enum import StrEnum

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from plomada.contracts.models import Milestone
from plomada.core.arithmetic import ZERO
from plomada.core.database import Base, CreationTime, MoneyColumn, PrimaryKey
from plomada.media.models import Media


class EntryKind(StrEnum):
    INCOME = "income"
    EXPENSE = "expense"


class EntryCategory(StrEnum):
    MATERIALS = "materials"
    LABOUR = "labour"
    SUBCONTRACT = "subcontract"
    OTHER = "other"
    CLIENT_PAYMENT = "client_payment"


class MoneyEntry(Base):
    """`amount` includes `vat_amount`. Both are negative in a refund or a reversal."""

    __tablename__ = "money_entries"
    __table_args__ = (
        Index(None, "project_id", "date", postgresql_include=["kind", "amount", "vat_amount"]),
    )

    id: Mapped[PrimaryKey]
    project_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("projects.id", ondelete="CASCADE"))
    kind: Mapped[EntryKind]
    date: Mapped[datetime.date]
    amount: Mapped[MoneyColumn]
    vat_amount: Mapped[MoneyColumn] = mapped_column(default=ZERO)
    category: Mapped[EntryCategory]
    note: Mapped[str] = mapped_column(default="")
    receipt_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("media.id", ondelete="SET NULL"), index=True
    )
    milestone_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey(Milestone.id, ondelete="CASCADE"), index=True
    )
    created_at: Mapped[CreationTime]

    receipt: Mapped[Media | None] = relationship()
