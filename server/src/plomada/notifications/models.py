import uuid
from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from plomada.auth.models import User
from plomada.core.database import Base, CreationTime, PrimaryKey


class NotificationCategory(StrEnum):
    """The kind of subject that a notification opens, and the switch that mutes it."""

    BUDGET = "budget"
    PAYMENT = "payment"
    REPORT = "report"
    MESSAGE = "message"
    PROJECT = "project"


class Notification(Base):
    __tablename__ = "notifications"
    __table_args__ = (Index(None, "user_id", "created_at"),)

    id: Mapped[PrimaryKey]
    user_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    project_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("projects.id", ondelete="CASCADE"), index=True
    )
    category: Mapped[NotificationCategory]
    subject_id: Mapped[uuid.UUID | None]
    title: Mapped[str]
    body: Mapped[str]
    created_at: Mapped[CreationTime]
    read_at: Mapped[datetime | None]

    user: Mapped[User] = relationship()
