import math
import uuid

from sqlalchemy import ForeignKey, Index, func
from sqlalchemy.ext.orderinglist import ordering_list
from sqlalchemy.orm import Mapped, mapped_column, relationship

from plomada.core.database import Base, CreationTime, PrimaryKey
from plomada.media.models import Media

WORDS_PER_MINUTE = 150


class Course(Base):
    """Contractors see a course once it has a published lesson."""

    __tablename__ = "courses"

    id: Mapped[PrimaryKey]
    title: Mapped[str]
    summary: Mapped[str] = mapped_column(default="")
    cover_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("media.id", ondelete="SET NULL"))
    created_at: Mapped[CreationTime]

    cover: Mapped[Media | None] = relationship(lazy="selectin")
    lessons: Mapped[list["Lesson"]] = relationship(
        back_populates="course",
        order_by="Lesson.position",
        collection_class=ordering_list("position"),
        cascade="all, delete-orphan",
    )


# A catalogue import names a product's course by its title.
Index("uq_courses_title", func.lower(Course.title), unique=True)


class Lesson(Base):
    __tablename__ = "lessons"

    id: Mapped[PrimaryKey]
    course_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("courses.id", ondelete="CASCADE"), index=True
    )
    position: Mapped[int]
    title: Mapped[str]
    body: Mapped[str]
    video_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("media.id", ondelete="SET NULL"))
    is_published: Mapped[bool] = mapped_column(default=False)

    course: Mapped[Course] = relationship(back_populates="lessons")
    video: Mapped[Media | None] = relationship()
    image_links: Mapped[list["LessonImage"]] = relationship(
        order_by="LessonImage.position",
        collection_class=ordering_list("position"),
        cascade="all, delete-orphan",
    )

    @property
    def images(self) -> list[Media]:
        return [link.media for link in self.image_links]

    @property
    def has_video(self) -> bool:
        return self.video_id is not None

    @property
    def reading_minutes(self) -> int:
        return math.ceil(len(self.body.split()) / WORDS_PER_MINUTE)


class LessonImage(Base):
    __tablename__ = "lesson_images"

    lesson_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("lessons.id", ondelete="CASCADE"), primary_key=True
    )
    media_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("media.id", ondelete="CASCADE"), primary_key=True
    )
    position: Mapped[int]

    media: Mapped[Media] = relationship(lazy="joined", innerjoin=True)


class LessonProgress(Base):
    """The row exists while the user has the lesson marked as done."""

    __tablename__ = "lesson_progress"

    user_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    lesson_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("lessons.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    done_at: Mapped[CreationTime]
