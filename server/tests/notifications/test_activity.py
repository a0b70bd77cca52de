import pytest

from tests.notifications.factories import count_unread, create_notification, list_notifications


@pytest.fixture(autouse=True)
def notifications(contractor, member, project):
    create_notification(member.user, project, title="First")
    create_notification(member.user, project, title="Second")
    create_notification(contractor.user, project, title="For the contractor")


def test_list_holds_own_notifications_newest_first(member):
    assert [item["title"] for item in list_notifications(member)] == ["Second", "First"]


def test_marking_one_leaves_the_others_unread(member):
    member.post(f"/notifications/{list_notifications(member)[0]['id']}/read")

    assert [item["readAt"] is None for item in list_notifications(member)] == [False, True]
    assert count_unread(member) == 1


def test_notification_of_another_user_is_not_found(contractor, member):
    response = member.post(f"/notifications/{list_notifications(contractor)[0]['id']}/read")

    assert response.status_code == 404
    assert count_unread(contractor) == 1


def test_marking_all_affects_only_the_caller(contractor, member):
    member.post("/notifications/read-all")

    assert (count_unread(member), count_unread(contractor)) == (0, 1)


def test_other_phones_are_told_of_a_read(member, project, connect_socket):
    socket = connect_socket(member.token)

    member.post("/notifications/read-all")

    assert socket.wait_for_event("notification:read") == {"projectId": str(project.id)}


def test_revoked_client_loses_the_notifications_of_the_project(contractor, member, project):
    contractor.delete(f"/projects/{project.id}/members/{member.user.id}")

    assert list_notifications(member) == []
