"""Published courses, and each contractor's progress through them."""

import uuid

from sqlalchemy import Select, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import selectinload

from plomada.auth.models import User
from plomada.core.database import db, get_one
from plomada.training.models import Course, Lesson, LessonProgress


def select_published_courses() -> Select[Course]:
    """Select the courses with a published lesson. `Course.lessons` loads only those."""
    return (
        select(Course)
        .where(Course.lessons.any(Lesson.is_published))
        .options(selectinload(Course.lessons.and_(Lesson.is_published)))
    )


def get_published_lesson(lesson_id: uuid.UUID) -> Lesson:
    return get_one(select(Lesson).where(Lesson.id == lesson_id, Lesson.is_published))


def list_done_lessons(user: User) -> list[Lesson]:
    """Return the published lessons that `user` has done, the latest first."""
    lessons = select(Lesson).where(Lesson.is_published).join(LessonProgress)
    done_lessons = lessons.filter_by(user_id=user.id).order_by(LessonProgress.done_at.desc())
    return list(db.session.scalars(done_lessons))


def set_lesson_progress(user: User, lesson_id: uuid.UUID, *, is_done: bool) -> None:
    """A queued write may arrive after its lesson was unpublished or deleted, and still succeeds."""
    if not is_done:
        db.session.execute(delete(LessonProgress).filter_by(user_id=user.id, lesson_id=lesson_id))
    elif db.session.get(Lesson, lesson_id, with_for_update={"read": True, "key_share": True}):
        progress = insert(LessonProgress).values(user_id=user.id, lesson_id=lesson_id)
        db.session.execute(progress.on_conflict_do_nothing())
