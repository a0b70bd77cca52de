import uuid

import pytest
from sqlalchemy import select

from plomada.auth.models import Role
from plomada.core.database import db
from plomada.media.models import Media, MediaPurpose
from plomada.services import get_services
from tests.media.factories import build_video, create_photo, upload_file
from tests.support.api import ApiClient
from tests.support.factories import create_user
from tests.training.factories import create_course, create_lesson

LESSON = {"title": "Joints and grout", "body": "Never butt tiles together."}


def add_lesson(operator, course, **fields):
    return operator.post(f"/operator/courses/{course.id}/lessons", LESSON | fields)


def create_image_id(operator):
    return str(create_photo(operator.user, MediaPurpose.LESSON).id)


def upload_video(operator):
    return upload_file(operator, build_video(), "video/mp4", "lesson").json["id"]


def list_lesson_titles(operator):
    [course] = operator.get("/operator/courses").json["items"]
    return [lesson["title"] for lesson in course["lessons"]]


def test_course_takes_a_cover(operator):
    cover_id = create_image_id(operator)

    response = operator.post("/operator/courses", {"title": "Tiling", "coverId": cover_id})

    assert response.json["cover"]["id"] == cover_id


def test_course_title_is_unique_in_any_case(operator):
    create_course(title="Tiling")

    response = operator.post("/operator/courses", {"title": "TILING"})

    assert response.json["fieldErrors"] == {"title": "Another course already has this title."}


def test_replaced_cover_is_deleted(operator):
    course = create_course(cover=create_photo(operator.user, MediaPurpose.LESSON))
    old_key = course.cover.key

    operator.put(
        f"/operator/courses/{course.id}", {"title": "Tiling", "coverId": create_image_id(operator)}
    )

    assert get_services().storage.get_object_size(old_key) is None


def test_new_lesson_is_a_draft_at_the_end_of_its_course(operator):
    course = create_lesson(title="First").course

    assert add_lesson(operator, course).json["isPublished"] is False
    assert list_lesson_titles(operator) == ["First", "Joints and grout"]


def test_repeated_lesson_id_updates_the_lesson(operator):
    course, lesson_id = create_course(), str(uuid.uuid4())
    add_lesson(operator, course, id=lesson_id)

    add_lesson(operator, course, id=lesson_id, title="Grout")

    assert list_lesson_titles(operator) == ["Grout"]


@pytest.mark.parametrize(("is_published", "expected_status"), [(True, 200), (False, 404)])
def test_publication_decides_who_reads_a_lesson(
    operator, contractor, is_published, expected_status
):
    lesson = create_lesson(is_published=not is_published)

    operator.put(f"/operator/lessons/{lesson.id}/publication", {"isPublished": is_published})

    assert contractor.get(f"/lessons/{lesson.id}").status_code == expected_status


def test_contractor_gets_the_images_in_order_and_the_video(operator, contractor):
    image_ids, video_id = [create_image_id(operator) for _ in range(3)], upload_video(operator)
    fields = {"imageIds": image_ids, "videoId": video_id, "isPublished": True}
    lesson_id = add_lesson(operator, create_course(), **fields).json["id"]

    lesson = contractor.get(f"/lessons/{lesson_id}").json

    assert [image["id"] for image in lesson["images"]] == image_ids
    assert lesson["video"]["id"] == video_id


def test_another_operator_keeps_reorders_and_removes_images(app, operator):
    first_id, second_id, third_id = (create_image_id(operator) for _ in range(3))
    lesson = add_lesson(operator, create_course(), imageIds=[first_id, second_id, third_id]).json
    other_operator = ApiClient(app, create_user(Role.OPERATOR))
    path = f"/operator/lessons/{lesson['id']}"

    other_operator.put(path, LESSON | {"imageIds": [third_id, first_id]})

    assert [image["id"] for image in operator.get(path).json["images"]] == [third_id, first_id]
    assert db.session.get(Media, uuid.UUID(second_id)) is None


def test_photo_is_refused_as_the_video(operator):
    response = add_lesson(operator, create_course(), videoId=create_image_id(operator))

    assert response.json["code"] == "wrong_media_type"


def test_operator_cannot_attach_the_photo_of_a_contractor(operator, contractor):
    photo_id = str(create_photo(contractor.user).id)

    assert add_lesson(operator, create_course(), imageIds=[photo_id]).status_code == 422


def test_lessons_take_the_given_order(operator):
    course = create_course()
    lessons = [create_lesson(course, title=title) for title in "ABC"]
    lesson_ids = [str(lessons[index].id) for index in (2, 0, 1)]

    operator.put(f"/operator/courses/{course.id}/lesson-order", {"lessonIds": lesson_ids})

    assert list_lesson_titles(operator) == ["C", "A", "B"]


def test_order_that_misses_a_lesson_is_a_conflict(operator):
    lesson = create_lesson()
    create_lesson(lesson.course)

    response = operator.put(
        f"/operator/courses/{lesson.course_id}/lesson-order", {"lessonIds": [str(lesson.id)]}
    )

    assert response.status_code == 409


def test_lesson_added_after_a_deletion_goes_last(operator):
    course = create_course()
    first_lesson, *_ = [create_lesson(course, title=title) for title in "ABC"]
    operator.delete(f"/operator/lessons/{first_lesson.id}")

    add_lesson(operator, course, title="D")

    assert list_lesson_titles(operator) == ["B", "C", "D"]


def test_deleting_a_course_deletes_its_media(operator):
    course = create_course(cover=create_photo(operator.user, MediaPurpose.LESSON))
    add_lesson(
        operator, course, imageIds=[create_image_id(operator)], videoId=upload_video(operator)
    )

    operator.delete(f"/operator/courses/{course.id}")

    assert db.session.scalars(select(Media)).all() == []
