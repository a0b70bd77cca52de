from contextlib import suppress

import pytest

import socketio
from plomada.core.database import db
from plomada.core.realtime import ProjectEvent, emit_to_project, emit_to_user, get_socket_server
from plomada.core.transaction import commit_transaction
from tests.access.routes import summarize_status
from tests.access.scenario import Caller
from tests.access.table import SOCKET_EVENTS


@pytest.fixture
def sockets(scenario, connect_socket):
    """The socket of each caller whose handshake was accepted."""
    accepted_sockets = {}
    for caller, api in scenario.api_clients.items():
        with suppress(socketio.exceptions.ConnectionError):
            accepted_sockets[caller] = connect_socket(api.token)
    return accepted_sockets


def list_recipients(scenario, sockets, event):
    """Commit, and return who received `event` before a later event reached everyone."""
    for caller in sockets:
        user = scenario.api_clients[caller].user
        emit_to_user(user.id, "last", ProjectEvent(project_id=scenario.project.id))
    commit_transaction()
    for socket in sockets.values():
        socket.wait_for_event("last")
    return {caller for caller, socket in sockets.items() if socket.list_payloads(event)}


def test_table_lists_every_event():
    events = get_socket_server().handlers["/"].keys() - {"connect", "disconnect"}

    assert SOCKET_EVENTS.keys() == events


@pytest.mark.parametrize("event", SOCKET_EVENTS)
def test_each_caller_gets_the_stated_status(scenario, sockets, event):
    policy, template = SOCKET_EVENTS[event]
    statuses = dict.fromkeys(Caller, 401)

    for caller, socket in sockets.items():
        payload = scenario.fill_template(template)
        db.session.commit()
        statuses[caller] = summarize_status(socket.client.call(event, payload)["status"])

    assert statuses == policy


def test_project_event_reaches_only_its_parties(scenario, sockets):
    emit_to_project(scenario.project.id, "project:updated")

    recipients = list_recipients(scenario, sockets, "project:updated")

    assert recipients == {Caller.OWNER, Caller.OWN_CLIENT}


def test_user_event_reaches_only_that_user(scenario, sockets):
    emit_to_user(scenario.owner.id, "money:updated", ProjectEvent(project_id=scenario.project.id))

    assert list_recipients(scenario, sockets, "money:updated") == {Caller.OWNER}
