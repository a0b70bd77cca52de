import datetime
import uuid
from enum import StrEnum

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from plomada.companies.models import Company
from plomada.contracts.models import Milestone
from plomada.core.arithmetic import ZERO
from plomada.core.database import Base, CreationTime, MoneyColumn, PrimaryKey
from plomada.core.generated_files import GeneratedFile
from plomada.core.localization import Language
from plomada.media.models import Media
from plomada.projects.models import Project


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

    project: Mapped[Project] = relationship()
    receipt: Mapped[Media | None] = relationship()


class MoneyExport(GeneratedFile):
    """A period's entries and receipts, which a worker packs into a ZIP file."""

    __tablename__ = "money_exports"

    content_type = "application/zip"

    company_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("companies.id", ondelete="CASCADE"), index=True
    )
    start_date: Mapped[datetime.date]
    end_date: Mapped[datetime.date]
    language: Mapped[Language]

    company: Mapped[Company] = relationship()

    @property
    def storage_key(self) -> str:
        return f"users/{self.company.owner_id}/money-exports/{self.id}.zip"

    @property
    def file_name(self) -> str:
        return f"plomada_{self.start_date}_{self.end_date}.zip"
