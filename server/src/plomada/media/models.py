import uuid
from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from plomada.core.database import Base, CreationTime, PrimaryKey


class MediaPurpose(StrEnum):
    LOGO = "logo"
    RECEIPT = "receipt"
    REPORT = "report"
    LESSON = "lesson"


class MediaType(StrEnum):
    PHOTO = "photo"
    VIDEO = "video"


class Upload(Base):
    """A file as the phone sends it. It is never served; validation creates a `Media` of its ID.

    The row outlives its upload URL, so that the purge also finds a file that was sent late.
    """

    __tablename__ = "uploads"

    id: Mapped[PrimaryKey]
    owner_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    purpose: Mapped[MediaPurpose]
    type: Mapped[MediaType]
    requested_at: Mapped[datetime] = mapped_column(index=True)

    @property
    def key(self) -> str:
        return f"users/{self.owner_id}/uploads/{self.id}"


class Media(Base):
    """A validated photo or video. Only the server writes under its `key_prefix`."""

    __tablename__ = "media"
    __table_args__ = (Index(None, "created_at", postgresql_where=text("NOT is_attached")),)

    id: Mapped[PrimaryKey]
    owner_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    purpose: Mapped[MediaPurpose]
    type: Mapped[MediaType]
    width: Mapped[int]
    height: Mapped[int]
    duration_seconds: Mapped[int | None]
    has_thumbnail: Mapped[bool] = mapped_column(default=False)
    is_attached: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime]

    @property
    def content_type(self) -> str:
        return "image/jpeg" if self.type is MediaType.PHOTO else "video/mp4"

    @property
    def key_prefix(self) -> str:
        return f"users/{self.owner_id}/media/{self.id}/"

    @property
    def key(self) -> str:
        return self.key_prefix + ("photo.jpg" if self.type is MediaType.PHOTO else "video.mp4")

    @property
    def thumbnail_key(self) -> str:
        return f"{self.key_prefix}thumbnail.jpg"
