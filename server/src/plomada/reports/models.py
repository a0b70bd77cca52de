import uuid

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from plomada.core.database import Base, CreationTime, PrimaryKey
from plomada.media.models import Media


class ReportMedia(Base):
    __tablename__ = "report_media"
    __table_args__ = (UniqueConstraint("report_id", "position"),)

    media_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("media.id", ondelete="CASCADE"), primary_key=True
    )
    report_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("reports.id", ondelete="CASCADE"))
    position: Mapped[int]


class Report(Base):
    __tablename__ = "reports"
    __table_args__ = (
        Index(None, "project_id", "published_at"),
        CheckConstraint("percent_complete BETWEEN 0 AND 100", name="percent_complete_range"),
    )

    id: Mapped[PrimaryKey]
    project_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("projects.id", ondelete="CASCADE"))
    text: Mapped[str]
    percent_complete: Mapped[int]
    published_at: Mapped[CreationTime]

    media: Mapped[list[Media]] = relationship(
        secondary="report_media", order_by=ReportMedia.position, viewonly=True
    )
