import uuid
from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from plomada.auth.models import User
from plomada.core.database import Base, CreationTime, PrimaryKey
from plomada.projects.models import Project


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
    project: Mapped[Project] = relationship()


class NotificationPreference(Base):
    """A user's switches for one category. Without a row, both are on."""

    __tablename__ = "notification_preferences"

    user_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    category: Mapped[NotificationCategory] = mapped_column(primary_key=True)
    is_push_enabled: Mapped[bool]
    is_email_enabled: Mapped[bool]
