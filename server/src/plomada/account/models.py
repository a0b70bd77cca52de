import uuid
from datetime import datetime
from enum import StrEnum
from typing import Any

from sqlalchemy import Column, ForeignKey, Table
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from plomada.auth.models import User
from plomada.core.database import Base, CreationTime, PrimaryKey

retained_contract_readers = Table(
    "retained_contract_readers",
    Base.metadata,
    Column("user_id", ForeignKey("users.id", ondelete="CASCADE"), primary_key=True),
    Column("record_id", ForeignKey("retained_contracts.id", ondelete="CASCADE"), primary_key=True),
)


class RetainedContract(Base):
    """A `ContractSnapshot`, taken when one party's account was erased."""

    __tablename__ = "retained_contracts"

    id: Mapped[PrimaryKey]
    snapshot: Mapped[dict[str, Any]] = mapped_column(JSONB)
    created_at: Mapped[CreationTime]
    expires_at: Mapped[datetime] = mapped_column(index=True)

    readers: Mapped[list[User]] = relationship(secondary=retained_contract_readers)


class PendingAnonymization(Base):
    """A client record whose user was erased. It is anonymized once its projects have no member."""

    __tablename__ = "pending_anonymizations"

    client_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("clients.id", ondelete="CASCADE"), primary_key=True
    )


class DataExportState(StrEnum):
    PENDING = "pending"
    READY = "ready"
    FAILED = "failed"


class DataExport(Base):
    """A ZIP file of everything that a user has in Plomada, written by a worker."""

    __tablename__ = "data_exports"

    id: Mapped[PrimaryKey]
    user_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    state: Mapped[DataExportState] = mapped_column(default=DataExportState.PENDING)
    created_at: Mapped[CreationTime]

    user: Mapped[User] = relationship()

    @property
    def key(self) -> str:
        return f"users/{self.user_id}/data-exports/{self.id}.zip"
