import uuid
from enum import StrEnum

from sqlalchemy import ForeignKey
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


class Media(Base):
    __tablename__ = "media"

    id: Mapped[PrimaryKey]
    owner_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    purpose: Mapped[MediaPurpose]
    type: Mapped[MediaType]
    created_at: Mapped[CreationTime]
