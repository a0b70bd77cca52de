import uuid
from datetime import datetime
from typing import Any

from sqlalchemy import Column, ForeignKey, Table
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from plomada.auth.models import User
from plomada.core.database import Base, CreationTime, PrimaryKey
from plomada.core.generated_files import GeneratedFile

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


class DataExport(GeneratedFile):
    """A ZIP file of everything that a user has in Plomada, written by a worker."""

    __tablename__ = "data_exports"

    content_type = "application/zip"

    user_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )

    user: Mapped[User] = relationship()

    @property
    def storage_key(self) -> str:
        return f"users/{self.user_id}/data-exports/{self.id}.zip"

    @property
    def file_name(self) -> str:
        return f"plomada_data_{self.created_at.date()}.zip"
