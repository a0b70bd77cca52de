import uuid

from flask import Blueprint

from plomada.auth.context import get_current_user
from plomada.auth.models import Role
from plomada.core.endpoint import endpoint
from plomada.core.pagination import Page, PageQuery, fetch_page
from plomada.training import operator_routes, service
from plomada.training.models import Course
from plomada.training.schemas import (
    CourseResponse,
    LessonProgressRequest,
    LessonProgressResponse,
    LessonResponse,
)

blueprint = Blueprint("training", __name__)
blueprint.register_blueprint(operator_routes.blueprint)


@blueprint.get("/courses")
@endpoint(Role.CONTRACTOR)
def list_courses(query: PageQuery) -> Page[CourseResponse]:
    """List the courses that have a published lesson, newest first."""
    courses = service.select_published_courses()
    return fetch_page(Page[CourseResponse], courses, query, Course.created_at)


@blueprint.get("/lessons/<uuid:lesson_id>")
@endpoint(Role.CONTRACTOR)
def get_lesson(lesson_id: uuid.UUID) -> LessonResponse:
    """Get a published lesson."""
    return LessonResponse.model_validate(service.get_published_lesson(lesson_id))


@blueprint.get("/lesson-progress")
@endpoint(Role.CONTRACTOR)
def list_lesson_progress() -> Page[LessonProgressResponse]:
    """List the lessons that the caller has done, the latest first."""
    lessons = service.list_done_lessons(get_current_user())
    return Page[LessonProgressResponse].model_validate({"items": lessons, "next_cursor": None})


@blueprint.put("/lessons/<uuid:lesson_id>/progress")
@endpoint(Role.CONTRACTOR)
def set_lesson_progress(lesson_id: uuid.UUID, json: LessonProgressRequest) -> None:
    """Mark a lesson as done or not done. Repeatable."""
    service.set_lesson_progress(get_current_user(), lesson_id, is_done=json.is_done)
