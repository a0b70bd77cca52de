import uuid

from tests.support.api import send_concurrently
from tests.support.queries import count_queries
from tests.training.factories import create_course, create_lesson


def list_done_lesson_ids(contractor):
    return [item["id"] for item in contractor.get("/lesson-progress").json["items"]]


def mark_lesson(contractor, lesson_id, is_done=True):
    return contractor.put(f"/lessons/{lesson_id}/progress", {"isDone": is_done})


def test_course_lists_only_its_published_lessons_in_order(contractor):
    course = create_course()
    create_lesson(course, title="First")
    create_lesson(course, title="Draft", is_published=False)
    create_lesson(course, title="Second")

    [listed_course] = contractor.get("/courses").json["items"]

    assert [lesson["title"] for lesson in listed_course["lessons"]] == ["First", "Second"]


def test_course_without_a_published_lesson_is_hidden(contractor):
    create_lesson(is_published=False)

    assert contractor.get("/courses").json["items"] == []


def test_draft_lesson_is_404(contractor):
    lesson = create_lesson(is_published=False)

    assert contractor.get(f"/lessons/{lesson.id}").status_code == 404


def test_reading_time_is_rounded_up(contractor):
    lesson = create_lesson(body="word " * 151)

    assert contractor.get(f"/lessons/{lesson.id}").json["readingMinutes"] == 2


def test_query_count_does_not_grow_with_the_courses(contractor):
    create_lesson()
    query_count = count_queries(lambda: contractor.get("/courses"))
    for _index in range(5):
        create_lesson()

    assert count_queries(lambda: contractor.get("/courses")) == query_count


def test_concurrent_replays_mark_a_lesson_once(contractor):
    lesson = create_lesson()
    request = (contractor, "PUT", f"/lessons/{lesson.id}/progress", {"isDone": True})

    responses = send_concurrently(*[request] * 4)

    assert {response.status_code for response in responses} == {204}
    assert list_done_lesson_ids(contractor) == [str(lesson.id)]


def test_lesson_can_be_marked_as_not_done(contractor):
    lesson = create_lesson()
    mark_lesson(contractor, lesson.id)

    mark_lesson(contractor, lesson.id, is_done=False)

    assert list_done_lesson_ids(contractor) == []


def test_progress_belongs_to_one_user(contractor, other_contractor):
    mark_lesson(other_contractor, create_lesson().id)

    assert list_done_lesson_ids(contractor) == []


def test_progress_on_a_deleted_lesson_succeeds_and_stores_nothing(contractor):
    response = mark_lesson(contractor, uuid.uuid4())

    assert response.status_code == 204
    assert list_done_lesson_ids(contractor) == []
