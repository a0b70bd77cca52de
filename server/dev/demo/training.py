import io
import tomllib
from pathlib import Path

from PIL import Image

from dev.demo.firm import DemoFirm
from dev.demo.textures import render_texture
from dev.demo.training_diagrams import render_diagram
from dev.demo.training_video import render_tile_setting_video
from dev.media import store_photo, store_video
from plomada.core.database import db
from plomada.media.models import Media, MediaPurpose
from plomada.training.models import Course, Lesson, LessonImage
from plomada.training.service import set_lesson_progress

COURSES_PATH = Path(__file__).with_name("training_courses.toml")
COVER_SIZE = (960, 540)
# The demo contractor has done this many lessons of the first courses.
DONE_LESSON_COUNTS = [2, 3]


def _store_image(firm: DemoFirm, image: Image.Image) -> Media:
    content = io.BytesIO()
    image.save(content, "JPEG", quality=90)
    return store_photo(firm.operator, MediaPurpose.LESSON, content.getvalue())


def _build_lesson(
    firm: DemoFirm, title: str, body: str, diagram: str | None = None, has_video: bool = False
) -> Lesson:
    lesson = Lesson(title=title, body=body, is_published=True)
    if has_video:
        lesson.video = store_video(firm.operator, MediaPurpose.LESSON, render_tile_setting_video())
    if diagram:
        lesson.image_links.append(LessonImage(media=_store_image(firm, render_diagram(diagram))))
    return lesson


def seed_training(firm: DemoFirm) -> None:
    courses = [
        Course(
            title=plan["title"],
            summary=plan["summary"],
            cover=_store_image(firm, render_texture(plan["texture"], COVER_SIZE)),
            lessons=[_build_lesson(firm, **lesson) for lesson in plan["lessons"]],
        )
        for plan in tomllib.loads(COURSES_PATH.read_text(encoding="utf-8"))["courses"]
    ]
    # Courses are listed newest first.
    for course in reversed(courses):
        db.session.add(course)
        db.session.flush()

    for course, done_count in zip(courses, DONE_LESSON_COUNTS, strict=False):
        for lesson in course.lessons[:done_count]:
            set_lesson_progress(firm.company.owner, lesson.id, is_done=True)
