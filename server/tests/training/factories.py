import uuid

from plomada.training.models import Course, Lesson
from tests.support.factories import save_record


def create_course(**fields):
    return save_record(Course(**{"title": f"Course {uuid.uuid4().hex}"} | fields))


def create_lesson(course=None, **fields):
    defaults = {"title": "Check the substrate", "body": "Use a straightedge.", "is_published": True}
    lesson = Lesson(**defaults | fields)
    course = course or create_course()
    course.lessons.append(lesson)
    return save_record(lesson)
