"""The operator's changes to courses and lessons. Each takes the course's row lock first."""

import uuid
from collections.abc import Iterable

from flask_babel import gettext as _
from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from plomada.auth.models import User
from plomada.core.database import db, get_one_for_update
from plomada.core.errors import ConflictError, InvalidInputError
from plomada.core.idempotency import find_replayed_record
from plomada.media.models import Media, MediaPurpose, MediaType
from plomada.media.service import attach_media, delete_media
from plomada.training.models import Course, Lesson, LessonImage
from plomada.training.schemas import (
    MAX_COURSE_LESSONS,
    CourseRequest,
    LessonRequest,
    NewLessonRequest,
)


def lock_course(course_id: uuid.UUID) -> Course:
    return get_one_for_update(select(Course).where(Course.id == course_id))


def lock_lesson(lesson_id: uuid.UUID) -> Lesson:
    get_one_for_update(select(Course).where(Course.lessons.any(Lesson.id == lesson_id)))
    return get_one_for_update(select(Lesson).where(Lesson.id == lesson_id))


def _resolve_media(
    operator: User, media_id: uuid.UUID, media_type: MediaType, current_media: list[Media]
) -> Media:
    """An item of `current_media` is kept without an owner check: any operator may edit."""
    media = next((item for item in current_media if item.id == media_id), None)
    media = media or attach_media(operator, media_id, MediaPurpose.LESSON)
    if media.type is not media_type:
        raise InvalidInputError("wrong_media_type", _("This kind of file does not belong here."))
    return media


def _list_lesson_media(lesson: Lesson) -> list[Media]:
    return [*lesson.images, lesson.video] if lesson.video else lesson.images


def _list_cover_media(course: Course) -> list[Media]:
    return [course.cover] if course.cover else []


def _delete_unused_media(previous_media: list[Media], kept_media: Iterable[Media] = ()) -> None:
    db.session.flush()
    for media in set(previous_media) - set(kept_media):
        delete_media(media)


def save_course(operator: User, course: Course, request: CourseRequest) -> Course:
    previous_media = _list_cover_media(course)
    course.cover = (
        _resolve_media(operator, request.cover_id, MediaType.PHOTO, previous_media)
        if request.cover_id
        else None
    )
    course.title, course.summary = request.title, request.summary
    db.session.add(course)
    try:
        db.session.flush()
    except IntegrityError as error:
        message = _("Another course already has this title.")
        raise InvalidInputError("course_title_taken", message, "title") from error
    _delete_unused_media(previous_media, _list_cover_media(course))
    return course


def delete_course(course: Course) -> None:
    lesson_media = [media for lesson in course.lessons for media in _list_lesson_media(lesson)]
    previous_media = _list_cover_media(course) + lesson_media
    db.session.delete(course)
    _delete_unused_media(previous_media)


def update_lesson(operator: User, lesson: Lesson, request: LessonRequest) -> Lesson:
    previous_media = _list_lesson_media(lesson)
    images = [
        _resolve_media(operator, media_id, MediaType.PHOTO, previous_media)
        for media_id in dict.fromkeys(request.image_ids)
    ]
    lesson.video = (
        _resolve_media(operator, request.video_id, MediaType.VIDEO, previous_media)
        if request.video_id
        else None
    )
    lesson.title, lesson.body = request.title, request.body
    lesson.is_published = request.is_published
    lesson.image_links = [LessonImage(media_id=image.id, media=image) for image in images]
    _delete_unused_media(previous_media, _list_lesson_media(lesson))
    return lesson


def create_lesson(operator: User, course: Course, request: NewLessonRequest) -> Lesson:
    """Append a lesson. A repeat of `request.id`, sent after a timeout, updates that lesson."""
    lesson = find_replayed_record(select(Lesson).where(Lesson.course_id == course.id), request.id)
    if lesson is None:
        if len(course.lessons) >= MAX_COURSE_LESSONS:
            message = _("A course takes at most %(count)d lessons.", count=MAX_COURSE_LESSONS)
            raise InvalidInputError("too_many_lessons", message)
        lesson = Lesson(id=request.id, title=request.title, body=request.body)
        course.lessons.append(lesson)
    return update_lesson(operator, lesson, request)


def delete_lesson(lesson: Lesson) -> None:
    previous_media = _list_lesson_media(lesson)
    lesson.course.lessons.remove(lesson)
    _delete_unused_media(previous_media)


def order_lessons(course: Course, lesson_ids: list[uuid.UUID]) -> None:
    if sorted(lesson_ids) != sorted(lesson.id for lesson in course.lessons):
        message = _("The lessons of this course have changed. Check them and try again.")
        raise ConflictError("lessons_changed", message)
    for lesson in course.lessons:
        lesson.position = lesson_ids.index(lesson.id)
