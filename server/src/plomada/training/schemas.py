import uuid
from typing import Annotated

from pydantic import Field

from plomada.core.fields import Name, ShortText, Text
from plomada.core.schemas import RequestSchema, ResponseSchema
from plomada.media.schemas import MediaResponse

MAX_LESSON_IMAGES = 10
MAX_COURSE_LESSONS = 100


class CourseRequest(RequestSchema):
    title: Name
    summary: ShortText = ""
    cover_id: uuid.UUID | None = None


class LessonRequest(RequestSchema):
    title: Name
    body: Annotated[Text, Field(min_length=1, max_length=20_000)]
    image_ids: list[uuid.UUID] = Field(default_factory=list, max_length=MAX_LESSON_IMAGES)
    video_id: uuid.UUID | None = None
    is_published: bool = False


class NewLessonRequest(LessonRequest):
    id: uuid.UUID = Field(default_factory=uuid.uuid4)


class LessonPublicationRequest(RequestSchema):
    is_published: bool


class LessonOrderRequest(RequestSchema):
    lesson_ids: Annotated[list[uuid.UUID], Field(max_length=MAX_COURSE_LESSONS)]


class LessonProgressRequest(RequestSchema):
    is_done: bool


class LessonProgressResponse(ResponseSchema):
    """`id` and `title` are the lesson's."""

    id: uuid.UUID
    title: str
    is_done: bool = True


class LessonSummaryResponse(ResponseSchema):
    id: uuid.UUID
    title: str
    reading_minutes: int
    has_video: bool
    is_published: bool


class CourseResponse(ResponseSchema):
    id: uuid.UUID
    title: str
    summary: str
    cover: MediaResponse | None
    lessons: list[LessonSummaryResponse]


class LessonResponse(ResponseSchema):
    id: uuid.UUID
    course_id: uuid.UUID
    title: str
    body: str
    reading_minutes: int
    images: list[MediaResponse]
    video: MediaResponse | None
    is_published: bool
