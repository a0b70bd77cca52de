import io
import uuid

from plomada.media.models import MediaPurpose, MediaType
from plomada.media.service import create_media
from plomada.reports.service import get_latest_photos
from tests.media.factories import build_video, create_photo, request_storage
from tests.reports.factories import create_report
from tests.support.factories import create_project
from tests.support.queries import count_queries


def list_reports(api, project, **query):
    return api.get(f"/projects/{project.id}/reports", query_string=query)


def test_reports_are_paged_newest_first(member, project):
    for text in ["first", "second", "third"]:
        create_report(project, text=text)

    first_page = list_reports(member, project, limit=2).json
    last_page = list_reports(member, project, limit=2, cursor=first_page["nextCursor"]).json

    texts = [report["text"] for report in first_page["items"] + last_page["items"]]
    assert (texts, last_page["nextCursor"]) == (["third", "second", "first"], None)


def test_member_downloads_a_photo(app, contractor, member, project):
    create_report(project, [create_photo(contractor.user)])

    [photo] = list_reports(member, project).json["items"][0]["media"]

    assert request_storage(app, "GET", photo["url"]).content_type == "image/jpeg"


def test_outsiders_get_no_reports(project, non_member, other_contractor, operator):
    create_report(project)

    assert list_reports(non_member, project).status_code == 404
    assert list_reports(other_contractor, project).status_code == 404
    assert list_reports(operator, project).status_code == 403


def test_revoked_client_gets_no_reports(contractor, member, project):
    contractor.delete(f"/projects/{project.id}/members/{member.user.id}")

    assert list_reports(member, project).status_code == 404


def test_revoked_token_gets_no_reports(member, project):
    member.post("/auth/logout")

    assert list_reports(member, project).status_code == 401


def test_query_count_does_not_grow_with_the_reports(contractor, project):
    create_report(project, [create_photo(contractor.user)])
    expected_count = count_queries(lambda: list_reports(contractor, project))

    for _ in range(5):
        create_report(project, [create_photo(contractor.user), create_photo(contractor.user)])

    assert count_queries(lambda: list_reports(contractor, project)) == expected_count


def test_latest_photo_is_the_first_of_the_newest_report_with_one(contractor, project):
    old_photo, first_photo, second_photo = (create_photo(contractor.user) for _ in range(3))
    video_file = io.BytesIO(build_video())
    video = create_media(
        contractor.user, uuid.uuid4(), MediaPurpose.REPORT, MediaType.VIDEO, video_file
    )
    create_report(project, [old_photo])
    create_report(project, [video, first_photo, second_photo])
    create_report(project)

    assert get_latest_photos([project.id]) == {project.id: first_photo}


def test_latest_photos_cover_the_requested_projects_that_have_one(contractor):
    projects = [create_project(contractor.user.company) for _ in range(4)]
    photos = {project.id: create_photo(contractor.user) for project in projects[1:]}
    for project in projects[1:]:
        create_report(project, [photos[project.id]])

    latest_photos = get_latest_photos([project.id for project in projects[:3]])

    assert latest_photos == {project.id: photos[project.id] for project in projects[1:3]}
