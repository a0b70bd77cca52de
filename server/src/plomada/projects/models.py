import uuid
from datetime import date, datetime
from enum import StrEnum

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from plomada.auth.models import User
from plomada.clients.models import Client
from plomada.companies.models import Company
from plomada.core.database import Base, CreationTime, PrimaryKey


class ProjectStatus(StrEnum):
    DRAFT = "draft"
    QUOTED = "quoted"
    IN_PROGRESS = "in_progress"
    FINISHED = "finished"
    CANCELLED = "cancelled"


class Project(Base):
    __tablename__ = "projects"
    __table_args__ = (
        Index(None, "company_id", "created_at"),
        CheckConstraint("planned_end_date >= start_date", name="date_order"),
        CheckConstraint("percent_complete BETWEEN 0 AND 100", name="percent_complete_range"),
    )

    id: Mapped[PrimaryKey]
    company_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("companies.id", ondelete="CASCADE"))
    client_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("clients.id", ondelete="CASCADE"), index=True
    )
    name: Mapped[str]
    address: Mapped[str]
    status: Mapped[ProjectStatus] = mapped_column(default=ProjectStatus.DRAFT)
    start_date: Mapped[date]
    planned_end_date: Mapped[date]
    percent_complete: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[CreationTime]

    company: Mapped[Company] = relationship()
    client: Mapped[Client] = relationship()
    members: Mapped[list["ProjectMember"]] = relationship(
        order_by="ProjectMember.joined_at", viewonly=True
    )


class ProjectMember(Base):
    """A client user's access to one project."""

    __tablename__ = "project_members"

    project_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("projects.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    joined_at: Mapped[CreationTime]

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)


class Invite(Base):
    __tablename__ = "invites"

    code: Mapped[str] = mapped_column(primary_key=True)
    project_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("projects.id", ondelete="CASCADE"), index=True
    )
    client_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("clients.id", ondelete="CASCADE"))
    expires_at: Mapped[datetime]
    used_at: Mapped[datetime | None]

    project: Mapped[Project] = relationship()
