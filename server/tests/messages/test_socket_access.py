from datetime import timedelta

import pytest
import time_machine
from socketio.exceptions import ConnectionError as HandshakeError
from sqlalchemy import delete

from plomada import sockets
from plomada.auth.models import UserSession
from plomada.auth.sessions import TOKEN_LIFETIME
from plomada.core.database import db, get_current_time
from plomada.core.errors import ServiceUnavailableError
from plomada.core.realtime import ProjectEvent, emit_to_user
from plomada.core.transaction import commit_transaction
from plomada.projects.models import ProjectMember
from tests.messages.factories import build_payload, create_message, emit_message, list_texts
from tests.support.api import ApiClient


@pytest.fixture
def frequent_access_checks(monkeypatch):
    monkeypatch.setattr(sockets, "ACCESS_CHECK_INTERVAL_SECONDS", 0.1)


def list_earlier_events(socket, user, project):
    """Return the names of the events that arrive before a marker that is emitted now."""
    emit_to_user(user.id, "marker", ProjectEvent(project_id=project.id))
    commit_transaction()
    socket.wait_for_event("marker")
    return [name for name, _payload in socket.events if name != "marker"]


@pytest.mark.parametrize("token", [None, "", "not a token"])
def test_handshake_needs_a_valid_token(connect_socket, token):
    with pytest.raises(HandshakeError):
        connect_socket(token)


def test_revoked_token_cannot_connect(member, connect_socket):
    member.post("/auth/logout")

    with pytest.raises(HandshakeError):
        connect_socket(member.token)


def test_non_member_receives_no_event(contractor, non_member, project, connect_socket):
    socket = connect_socket(non_member.token)

    create_message(project, contractor.user)

    assert list_earlier_events(socket, non_member.user, project) == []


def test_revoked_client_is_disconnected_and_cannot_rejoin(
    contractor, member, project, connect_socket
):
    socket = connect_socket(member.token)

    contractor.delete(f"/projects/{project.id}/members/{member.user.id}")

    assert socket.wait_for_disconnect()
    new_socket = connect_socket(member.token)
    create_message(project, contractor.user)
    assert list_earlier_events(new_socket, member.user, project) == []


def test_sign_out_disconnects_only_that_phone(app, member, project, connect_socket):
    socket = connect_socket(member.token)
    other_socket = connect_socket(ApiClient(app, member.user).token)

    member.post("/auth/logout")

    assert socket.wait_for_disconnect()
    assert emit_message(other_socket, build_payload(project))["status"] == 200


def test_token_is_checked_on_every_event(contractor, member, project, connect_socket):
    socket = connect_socket(member.token)
    db.session.execute(delete(UserSession).where(UserSession.user_id == member.user.id))
    db.session.commit()

    socket.client.emit("message:send", build_payload(project))

    assert socket.wait_for_disconnect()
    assert list_texts(contractor, project) == []


def test_socket_ends_with_its_token(member, connect_socket, frequent_access_checks):
    socket = connect_socket(member.token)

    with time_machine.travel(get_current_time() + TOKEN_LIFETIME + timedelta(seconds=1)):
        assert socket.wait_for_disconnect()


def test_undelivered_revocation_still_disconnects(member, connect_socket, frequent_access_checks):
    socket = connect_socket(member.token)

    db.session.execute(delete(ProjectMember))
    db.session.commit()

    assert socket.wait_for_disconnect()


def test_rolled_back_message_emits_no_event(member, project, connect_socket, monkeypatch):
    def fail_notification(*_arguments):
        raise ServiceUnavailableError

    monkeypatch.setattr("plomada.messages.service.notify_of_message", fail_notification)
    socket = connect_socket(member.token)

    acknowledgement = emit_message(socket, build_payload(project))

    assert acknowledgement["status"] == 503
    assert list_earlier_events(socket, member.user, project) == []
    assert list_texts(member, project) == []
