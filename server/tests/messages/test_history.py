import pytest
from sqlalchemy import delete

from plomada.auth.models import User
from plomada.core.database import db
from tests.messages.factories import create_message, list_texts
from tests.support.factories import create_member
from tests.support.queries import count_queries


@pytest.fixture
def thread(contractor, project):
    return [create_message(project, contractor.user, text) for text in "abcde"]


def mark_read(caller, project, sequence):
    return caller.put(f"/projects/{project.id}/read-mark", {"sequence": sequence})


def get_unread_counts(caller):
    return caller.get("/messages/unread-counts").json["counts"]


def test_after_selects_the_missed_messages(member, project, thread):
    assert list_texts(member, project, after=3) == ["e", "d"]


def test_before_selects_the_previous_page(member, project, thread):
    assert list_texts(member, project, before=4, limit=2) == ["c", "b"]


def test_query_count_does_not_grow_with_the_senders(member, project, thread):
    path = f"/projects/{project.id}/messages"
    query_count = count_queries(lambda: member.get(path))
    for _index in range(3):
        create_message(project, create_member(project))

    assert count_queries(lambda: member.get(path)) <= query_count


def test_erased_sender_frees_no_sequence(contractor, member, project):
    create_message(project, member.user)
    db.session.execute(delete(User).where(User.id == member.user.id))

    create_message(project, contractor.user)

    page = contractor.get(f"/projects/{project.id}/messages").json
    assert [message["sequence"] for message in page["items"]] == [2]
    assert page["senderIds"] == [str(contractor.user.id)]


@pytest.mark.parametrize("caller_name", ["non_member", "other_contractor"])
def test_outsider_finds_nothing(request, caller_name, project, thread):
    caller = request.getfixturevalue(caller_name)

    assert caller.get(f"/projects/{project.id}/messages").status_code == 404
    assert caller.get(f"/projects/{project.id}/participants").status_code == 404
    assert mark_read(caller, project, 1).status_code == 404
    assert get_unread_counts(caller) == {}


def test_own_messages_are_not_unread(contractor, thread):
    assert get_unread_counts(contractor) == {}


def test_messages_after_the_read_mark_are_unread(member, project, thread):
    mark_read(member, project, 3)

    assert get_unread_counts(member) == {str(project.id): 2}


def test_read_mark_never_moves_back(member, project, thread):
    mark_read(member, project, 5)
    mark_read(member, project, 2)

    assert get_unread_counts(member) == {}


def test_read_mark_does_not_cover_future_messages(contractor, member, project, thread):
    mark_read(member, project, 99)

    create_message(project, contractor.user)

    assert get_unread_counts(member) == {str(project.id): 1}


def test_each_member_has_a_read_mark_of_their_own(contractor, member, project, thread):
    partner = create_member(project)

    mark_read(member, project, 4)

    participants = contractor.get(f"/projects/{project.id}/participants").json["items"]
    assert {item["userId"]: item["lastReadSequence"] for item in participants} == {
        str(contractor.user.id): 0,
        str(member.user.id): 4,
        str(partner.id): 0,
    }


def test_sender_is_told_of_a_read_mark(contractor, member, project, thread, connect_socket):
    socket = connect_socket(contractor.token)

    mark_read(member, project, 5)

    assert socket.wait_for_event("message:read") == {"projectId": str(project.id)}
