import uuid
from datetime import datetime
from enum import StrEnum
from typing import TYPE_CHECKING

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from plomada.core.database import Base, CreationTime, PrimaryKey
from plomada.core.localization import Language

if TYPE_CHECKING:
    from plomada.companies.models import Company


class Role(StrEnum):
    CONTRACTOR = "contractor"
    CLIENT = "client"
    OPERATOR = "operator"


class User(Base):
    __tablename__ = "users"

    id: Mapped[PrimaryKey]
    role: Mapped[Role]
    name: Mapped[str]
    email: Mapped[str] = mapped_column(unique=True)
    is_email_confirmed: Mapped[bool] = mapped_column(default=False)
    phone: Mapped[str | None]
    language: Mapped[Language] = mapped_column(default=Language.ENGLISH)
    password_hash: Mapped[str]
    created_at: Mapped[CreationTime]
    deletion_requested_at: Mapped[datetime | None]

    company: Mapped["Company | None"] = relationship(back_populates="owner", passive_deletes="all")


class UserSession(Base):
    """One signed-in phone. Deleting the row revokes every token that names it."""

    __tablename__ = "user_sessions"

    id: Mapped[PrimaryKey]
    user_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    renewed_at: Mapped[CreationTime]


class CodePurpose(StrEnum):
    CONFIRM_EMAIL = "confirm_email"
    RESET_PASSWORD = "reset_password"


class EmailCode(Base):
    """The latest code that was e-mailed to a user for one purpose."""

    __tablename__ = "email_codes"

    user_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    purpose: Mapped[CodePurpose] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    expires_at: Mapped[datetime]
