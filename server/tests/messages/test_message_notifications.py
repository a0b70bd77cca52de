from plomada.core.localization import Language
from tests.messages.factories import create_message
from tests.notifications.factories import count_unread, list_notifications


def test_burst_of_messages_leaves_one_notification(contractor, member, project):
    for text in ("One", "Two", "Three"):
        create_message(project, member.user, text)

    assert [(item["title"], item["body"]) for item in list_notifications(contractor)] == [
        ("3 new messages in Ruzafa flat", "Test client: Three")
    ]


def test_sender_is_not_notified(member, project):
    create_message(project, member.user)

    assert list_notifications(member) == []


def test_title_is_in_the_language_of_the_recipient(contractor, member, project):
    member.user.language = Language.SPANISH

    create_message(project, contractor.user)

    assert list_notifications(member)[0]["title"] == "1 mensaje nuevo en Ruzafa flat"


def test_notification_is_read_once_the_whole_thread_is(contractor, member, project):
    path = f"/projects/{project.id}/read-mark"
    create_message(project, contractor.user)
    create_message(project, contractor.user)

    member.put(path, {"sequence": 1})
    assert count_unread(member) == 1
    member.put(path, {"sequence": 2})
    assert count_unread(member) == 0
