import uuid
from datetime import datetime, timedelta

import pytest
from sqlalchemy import select

from plomada.core.database import db, get_current_time
from plomada.media.models import MediaPurpose
from plomada.notifications.models import Notification
from tests.media.factories import create_photo, list_stored_files
from tests.reports.factories import publish_report
from tests.support.factories import create_project


def list_notifications():
    return db.session.scalars(select(Notification)).all()


def delete_report(api, report):
    return api.delete(f"/projects/{report['projectId']}/reports/{report['id']}")


def test_report_keeps_its_media_in_the_order_sent(contractor, project):
    photos = [create_photo(contractor.user) for _ in range(10)][::-1]

    response = publish_report(contractor, project, photos)

    assert response.status_code == 201
    assert [item["id"] for item in response.json["media"]] == [str(item.id) for item in photos]


def test_publishing_sets_the_project_progress(contractor, project):
    publish_report(contractor, project, percentComplete=62)

    assert project.percent_complete == 62


def test_older_report_that_arrives_late_keeps_the_newer_progress(contractor, project):
    yesterday = get_current_time() - timedelta(days=1)
    publish_report(contractor, project, percentComplete=70)

    report = publish_report(
        contractor, project, percentComplete=62, publishedAt=yesterday.isoformat()
    ).json

    assert datetime.fromisoformat(report["publishedAt"]) == yesterday
    assert project.percent_complete == 70


@pytest.mark.parametrize("clock_offset", [timedelta(hours=1), timedelta(days=-31)])
def test_implausible_phone_time_is_replaced(contractor, project, clock_offset):
    start_time = get_current_time()
    phone_time = (start_time + clock_offset).isoformat()

    report = publish_report(contractor, project, publishedAt=phone_time).json

    assert start_time <= datetime.fromisoformat(report["publishedAt"]) <= get_current_time()


@pytest.mark.parametrize(
    ("language", "expected_title"),
    [("en", "Ruzafa flat is 62% complete"), ("es", "Ruzafa flat va por el 62 %")],
)
def test_publishing_notifies_the_client(contractor, project, member, language, expected_title):
    member.user.language = language

    report = publish_report(contractor, project, text="Grout is 100% dry.").json

    [notification] = list_notifications()
    assert (notification.user_id, str(notification.subject_id)) == (member.user.id, report["id"])
    assert (notification.title, notification.body) == (expected_title, "Grout is 100% dry.")


def test_client_socket_hears_of_a_report(contractor, project, member, connect_socket):
    socket = connect_socket(member.token)

    publish_report(contractor, project)

    assert socket.wait_for_event("report:published") == {"projectId": str(project.id)}


def test_refused_report_emits_no_event(contractor, project, member, connect_socket):
    report = publish_report(contractor, project).json
    socket = connect_socket(member.token)

    publish_report(contractor, project, mediaIds=[str(uuid.uuid4())])
    delete_report(contractor, report)

    socket.wait_for_event("report:deleted")
    assert socket.list_payloads("report:published") == []


def test_replay_changes_nothing(contractor, project, member):
    report_id, photos = str(uuid.uuid4()), [create_photo(contractor.user)]
    publish_report(contractor, project, photos, id=report_id, percentComplete=10)
    publish_report(contractor, project, percentComplete=20)

    response = publish_report(contractor, project, photos, id=report_id, percentComplete=10)

    assert (response.status_code, response.json["id"]) == (201, report_id)
    assert (project.percent_complete, len(list_notifications())) == (20, 2)


def test_eleventh_photo_is_refused(contractor, project):
    photos = [create_photo(contractor.user) for _ in range(11)]

    response = publish_report(contractor, project, photos)

    assert response.status_code == 422
    assert "10" in response.json["fieldErrors"]["mediaIds"]


@pytest.mark.parametrize("percent", [-1, 101, 50.5, True])
def test_progress_must_be_a_whole_percentage(contractor, project, percent):
    response = publish_report(contractor, project, percentComplete=percent)

    assert list(response.json["fieldErrors"]) == ["percentComplete"]


def test_report_needs_text_or_media(contractor, project):
    photos = [create_photo(contractor.user)]

    assert publish_report(contractor, project, text=" ").json["code"] == "empty_report"
    assert publish_report(contractor, project, photos, text=" ").status_code == 201


def test_receipt_cannot_be_published(contractor, project):
    receipt = create_photo(contractor.user, MediaPurpose.RECEIPT)

    assert publish_report(contractor, project, [receipt]).json["code"] == "media_missing"


def test_photo_of_another_contractor_cannot_be_published(contractor, other_contractor, project):
    photo = create_photo(other_contractor.user)

    assert publish_report(contractor, project, [photo]).json["code"] == "media_missing"


def test_photo_cannot_appear_twice_in_a_report(contractor, project):
    photo = create_photo(contractor.user)

    assert publish_report(contractor, project, [photo, photo]).json["code"] == "media_in_use"


def test_photo_cannot_appear_in_two_reports(contractor, project):
    photos = [create_photo(contractor.user)]
    publish_report(contractor, project, photos)

    assert publish_report(contractor, project, photos).json["code"] == "media_in_use"


def test_only_the_owner_publishes(other_contractor, member, project):
    assert publish_report(member, project).status_code == 403
    assert publish_report(other_contractor, project).status_code == 404


def test_only_the_owner_deletes(contractor, other_contractor, member, project):
    report = publish_report(contractor, project).json
    other_project = create_project(other_contractor.user.company)

    assert delete_report(member, report).status_code == 403
    assert delete_report(other_contractor, report).status_code == 404
    misplaced_report = report | {"projectId": other_project.id}
    assert delete_report(other_contractor, misplaced_report).status_code == 404


def test_deletion_removes_the_stored_objects(contractor, project, settings):
    report = publish_report(contractor, project, [create_photo(contractor.user)]).json

    assert delete_report(contractor, report).status_code == 204
    assert list_stored_files(settings) == []


def test_deletion_removes_only_that_report_notification(contractor, project, member):
    kept_report, deleted_report = (publish_report(contractor, project).json for _ in range(2))

    delete_report(contractor, deleted_report)

    assert [str(item.subject_id) for item in list_notifications()] == [kept_report["id"]]


def test_deletion_restores_the_previous_progress(contractor, project):
    first_report = publish_report(contractor, project, percentComplete=30).json
    second_report = publish_report(contractor, project, percentComplete=90).json

    delete_report(contractor, second_report)
    assert project.percent_complete == 30

    delete_report(contractor, first_report)
    assert project.percent_complete == 0
