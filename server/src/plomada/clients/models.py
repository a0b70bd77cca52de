import uuid

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from plomada.core.database import Base, CreationTime, PrimaryKey


class Client(Base):
    """A company's record of a customer. It grants no access; `ProjectMember` does."""

    __tablename__ = "clients"
    __table_args__ = (Index(None, "company_id", "created_at"),)

    id: Mapped[PrimaryKey]
    company_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("companies.id", ondelete="CASCADE"))
    name: Mapped[str]
    phone: Mapped[str]
    email: Mapped[str | None]
    user_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    created_at: Mapped[CreationTime]
