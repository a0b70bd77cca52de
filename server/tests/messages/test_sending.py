from concurrent.futures import ThreadPoolExecutor

import pytest
from limits import parse

from plomada.core.database import db
from plomada.core.localization import Language
from plomada.core.rate_limits import limiter
from plomada.messages.routes import SEND_RATE_LIMIT
from plomada.messages.schemas import MAX_TEXT_LENGTH
from plomada.projects.models import ProjectMember
from tests.messages.factories import build_payload, emit_message, list_texts


def test_message_reaches_the_other_party(contractor, member, project, connect_socket):
    recipient = connect_socket(member.token)

    acknowledgement = emit_message(connect_socket(contractor.token), build_payload(project))

    assert acknowledgement["status"] == 200
    assert recipient.wait_for_event("message:new") == acknowledgement["body"]
    assert acknowledgement["body"]["senderName"] == contractor.user.name


def test_replayed_id_returns_the_stored_message(member, project, connect_socket):
    socket, payload = connect_socket(member.token), build_payload(project)
    first = emit_message(socket, payload)

    replay = emit_message(socket, payload | {"text": "Changed"})

    assert replay == first
    assert list_texts(member, project) == ["Hello"]
    assert len(socket.list_payloads("message:new")) == 1


def test_id_of_another_sender_is_not_found(contractor, member, project, connect_socket):
    payload = build_payload(project)
    emit_message(connect_socket(contractor.token), payload)

    assert emit_message(connect_socket(member.token), payload)["status"] == 404


@pytest.mark.parametrize("caller_name", ["non_member", "other_contractor", "operator"])
def test_outsider_cannot_send(request, caller_name, contractor, project, connect_socket):
    socket = connect_socket(request.getfixturevalue(caller_name).token)

    assert emit_message(socket, build_payload(project))["status"] == 404
    assert list_texts(contractor, project) == []


def test_membership_is_checked_on_every_event(member, project, connect_socket):
    socket = connect_socket(member.token)
    db.session.delete(db.session.get(ProjectMember, (project.id, member.user.id)))

    assert emit_message(socket, build_payload(project))["status"] == 404


@pytest.mark.parametrize("text", ["", " \n ", "x" * (MAX_TEXT_LENGTH + 1), "a\x00b", 7, None])
def test_invalid_text_is_refused(member, project, connect_socket, text):
    acknowledgement = emit_message(connect_socket(member.token), build_payload(project, text))

    assert acknowledgement["status"] == 422
    assert list(acknowledgement["body"]["fieldErrors"]) == ["text"]


@pytest.mark.parametrize("payload", [None, "text", [], {}, ({}, {})])
def test_malformed_payload_is_refused(member, connect_socket, payload):
    assert emit_message(connect_socket(member.token), payload)["status"] == 422


def test_longest_text_fits_in_one_event(member, project, connect_socket):
    payload = build_payload(project, "🧱" * MAX_TEXT_LENGTH)

    assert emit_message(connect_socket(member.token), payload)["body"]["text"] == payload["text"]


def test_refusal_is_in_the_language_of_the_sender(member, project, connect_socket):
    member.user.language = Language.SPANISH

    acknowledgement = emit_message(connect_socket(member.token), build_payload(project, ""))

    assert acknowledgement["body"]["message"] == "Este campo es obligatorio."


def test_sender_over_the_rate_limit_is_refused(member, project, connect_socket):
    socket, limit = connect_socket(member.token), parse(SEND_RATE_LIMIT)
    limiter.limiter.hit(limit, "message:send", str(member.user.id), cost=limit.amount)

    assert emit_message(socket, build_payload(project))["status"] == 429
    assert list_texts(member, project) == []


def test_polling_after_the_last_sequence_misses_no_concurrent_message(
    contractor, member, project, connect_socket
):
    sockets = [connect_socket(caller.token) for caller in (contractor, member) * 2]
    path, sequences = f"/projects/{project.id}/messages", [0]

    def fetch_new_sequences():
        page = member.get(path, query_string={"after": sequences[-1]}).json
        sequences.extend(message["sequence"] for message in reversed(page["items"]))

    with ThreadPoolExecutor(len(sockets)) as executor:
        sends = [
            executor.submit(socket.client.call, "message:send", build_payload(project))
            for socket in sockets * 6
        ]
        while not all(send.done() for send in sends):
            fetch_new_sequences()
    fetch_new_sequences()

    assert sequences == list(range(len(sends) + 1))
