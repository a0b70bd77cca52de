import pytest

from dev.fakes.push import list_pushes
from plomada.core.database import db, get_current_time
from plomada.core.transaction import commit_transaction
from plomada.notifications.models import NotificationCategory as Category
from plomada.notifications.service import notify_user
from tests.notifications.factories import create_notification, list_notifications
from tests.support.outbox import list_messages_to


@pytest.fixture
def user(member):
    member.user.is_email_confirmed = True
    return member.user


def save_switches(caller, **switches):
    defaults = {"category": "budget", "isPushEnabled": True, "isEmailEnabled": True}
    assert caller.put("/notification-preferences", defaults | switches).status_code == 204


def test_push_arrives_over_the_socket(member, project, connect_socket):
    socket = connect_socket(member.token)

    create_notification(member.user, project)

    assert [socket.wait_for_event("notification:push")] == list_notifications(member)


@pytest.mark.parametrize("category", list(Category))
def test_only_budget_and_payment_events_are_emailed(user, project, category):
    create_notification(user, project, category)

    expected_count = int(category in (Category.BUDGET, Category.PAYMENT))
    assert len(list_messages_to(user.email)) == expected_count


def test_unconfirmed_address_gets_no_email(member, project):
    create_notification(member.user, project)

    assert list_messages_to(member.user.email) == []


def test_account_awaiting_deletion_gets_no_email(user, project):
    user.deletion_requested_at = get_current_time()

    create_notification(user, project)

    assert list_messages_to(user.email) == []


def test_line_break_in_a_name_becomes_a_space_in_the_subject(user, project):
    project.name = "Ruzafa\r\nflat\u2028B"

    create_notification(user, project)

    assert list_messages_to(user.email)[0]["subject"] == "Budget ready · Ruzafa flat B"


def test_push_switch_mutes_only_the_push(member, user, project):
    save_switches(member, isPushEnabled=False)

    create_notification(user, project)

    assert list_pushes(user.id) == []
    assert len(list_messages_to(user.email)) == len(list_notifications(member)) == 1


def test_email_switch_mutes_only_the_email(member, user, project):
    save_switches(member, isEmailEnabled=False)

    create_notification(user, project)

    assert list_messages_to(user.email) == []
    assert len(list_pushes(user.id)) == 1


def test_switches_change_one_category(member):
    save_switches(member, isEmailEnabled=False)
    save_switches(member, isPushEnabled=False)

    items = member.get("/notification-preferences").json["items"]

    assert [
        (item["category"], item["isPushEnabled"], item["isEmailEnabled"]) for item in items
    ] == [
        ("message", True, False),
        ("report", True, False),
        ("budget", False, True),
        ("payment", True, True),
    ]


def test_rolled_back_notification_is_not_delivered(user, project):
    db.session.commit()
    notify_user(user, project, Category.BUDGET, "Budget ready", "Have a look.")

    db.session.rollback()
    commit_transaction()

    assert list_pushes(user.id) == list_messages_to(user.email) == []
