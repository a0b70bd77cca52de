import tomllib
from pathlib import Path

from dev.demo.firm import DemoFirm
from plomada.core.database import db
from plomada.training.models import Course, Lesson

COURSES_PATH = Path(__file__).with_name("training_courses.toml")


def seed_training(firm: DemoFirm) -> None:
    for plan in tomllib.loads(COURSES_PATH.read_text(encoding="utf-8"))["courses"]:
        lessons = [
            Lesson(title=lesson["title"], body=lesson["body"], is_published=True)
            for lesson in plan["lessons"]
        ]
        db.session.add(Course(title=plan["title"], summary=plan["summary"], lessons=lessons))
