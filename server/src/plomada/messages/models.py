import uuid

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from plomada.auth.models import User
from plomada.core.database import Base, CreationTime, PrimaryKey


class MessageCounter(Base):
    """The last `Message.sequence` of a project. It outlives erased messages, so none is reused."""

    __tablename__ = "message_counters"

    project_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("projects.id", ondelete="CASCADE"), primary_key=True
    )
    last_sequence: Mapped[int]


class Message(Base):
    __tablename__ = "messages"
    __table_args__ = (UniqueConstraint("project_id", "sequence"),)

    id: Mapped[PrimaryKey]
    project_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("projects.id", ondelete="CASCADE"))
    # Counts from 1 within the project, in commit order.
    sequence: Mapped[int]
    sender_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    text: Mapped[str]
    sent_at: Mapped[CreationTime]

    sender: Mapped[User] = relationship(lazy="joined", innerjoin=True)

    @property
    def sender_name(self) -> str:
        return self.sender.name


class ReadMark(Base):
    """The user has read the project's messages up to and including `sequence`."""

    __tablename__ = "read_marks"

    project_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("projects.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    sequence: Mapped[int]
