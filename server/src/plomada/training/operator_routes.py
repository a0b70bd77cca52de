import uuid
from http import HTTPStatus

from flask import Blueprint
from sqlalchemy import select
from sqlalchemy.orm import selectinload

from plomada.auth.context import get_current_user
from plomada.auth.models import Role
from plomada.core.database import get_one
from plomada.core.endpoint import endpoint
from plomada.core.pagination import Page, PageQuery, fetch_page
from plomada.training import editing
from plomada.training.models import Course, Lesson
from plomada.training.schemas import (
    CourseRequest,
    CourseResponse,
    LessonOrderRequest,
    LessonPublicationRequest,
    LessonRequest,
    LessonResponse,
    NewLessonRequest,
)

blueprint = Blueprint("operator", __name__, url_prefix="/operator")


@blueprint.get("/courses")
@endpoint(Role.OPERATOR)
def list_operator_courses(query: PageQuery) -> Page[CourseResponse]:
    """List every course, newest first, with its drafts."""
    courses = select(Course).options(selectinload(Course.lessons))
    return fetch_page(Page[CourseResponse], courses, query, Course.created_at)


@blueprint.post("/courses")
@endpoint(Role.OPERATOR, status=HTTPStatus.CREATED)
def create_course(json: CourseRequest) -> CourseResponse:
    """Create a course with no lessons."""
    return CourseResponse.model_validate(editing.save_course(get_current_user(), Course(), json))


@blueprint.put("/courses/<uuid:course_id>")
@endpoint(Role.OPERATOR)
def update_course(course_id: uuid.UUID, json: CourseRequest) -> CourseResponse:
    """Replace a course's title, summary and cover."""
    course = editing.save_course(get_current_user(), editing.lock_course(course_id), json)
    return CourseResponse.model_validate(course)


@blueprint.delete("/courses/<uuid:course_id>")
@endpoint(Role.OPERATOR)
def delete_course(course_id: uuid.UUID) -> None:
    """Delete a course with its lessons, and unlink its products."""
    editing.delete_course(editing.lock_course(course_id))


@blueprint.put("/courses/<uuid:course_id>/lesson-order")
@endpoint(Role.OPERATOR)
def order_lessons(course_id: uuid.UUID, json: LessonOrderRequest) -> None:
    """Reorder the lessons. `lessonIds` names each lesson of the course once."""
    editing.order_lessons(editing.lock_course(course_id), json.lesson_ids)


@blueprint.post("/courses/<uuid:course_id>/lessons")
@endpoint(Role.OPERATOR, status=HTTPStatus.CREATED)
def create_lesson(course_id: uuid.UUID, json: NewLessonRequest) -> LessonResponse:
    """Append a lesson to a course. Repeating `id` updates that lesson."""
    lesson = editing.create_lesson(get_current_user(), editing.lock_course(course_id), json)
    return LessonResponse.model_validate(lesson)


@blueprint.get("/lessons/<uuid:lesson_id>")
@endpoint(Role.OPERATOR)
def get_operator_lesson(lesson_id: uuid.UUID) -> LessonResponse:
    """Get a lesson, published or not."""
    return LessonResponse.model_validate(get_one(select(Lesson).where(Lesson.id == lesson_id)))


@blueprint.put("/lessons/<uuid:lesson_id>")
@endpoint(Role.OPERATOR)
def update_lesson(lesson_id: uuid.UUID, json: LessonRequest) -> LessonResponse:
    """Replace a lesson's content, and delete the media that it no longer uses."""
    lesson = editing.update_lesson(get_current_user(), editing.lock_lesson(lesson_id), json)
    return LessonResponse.model_validate(lesson)


@blueprint.put("/lessons/<uuid:lesson_id>/publication")
@endpoint(Role.OPERATOR)
def set_lesson_publication(lesson_id: uuid.UUID, json: LessonPublicationRequest) -> None:
    """Publish or unpublish a lesson. Contractors' progress is kept."""
    editing.lock_lesson(lesson_id).is_published = json.is_published


@blueprint.delete("/lessons/<uuid:lesson_id>")
@endpoint(Role.OPERATOR)
def delete_lesson(lesson_id: uuid.UUID) -> None:
    """Delete a lesson with its media and everyone's progress on it."""
    editing.delete_lesson(editing.lock_lesson(lesson_id))
