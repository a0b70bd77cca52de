from datetime import timedelta

import pytest
import time_machine

from dev.fakes.push import list_pushes
from plomada.auth.models import Role
from plomada.core.database import get_current_time
from tests.support.api import ApiClient, send_concurrently
from tests.support.factories import create_user

REGISTRATION = {
    "name": "Elena Soler",
    "email": "elena@plomada.example",
    "password": "long enough",
    "role": "client",
}


@pytest.fixture
def code(contractor, project):
    return contractor.post(f"/projects/{project.id}/invites").json["code"]


def redeem_code(client, code):
    return client.post("/invites/redeem", {"inviteCode": code})


def test_registering_with_a_code_joins_the_project(anonymous, project, code):
    anonymous.post("/auth/register", REGISTRATION | {"inviteCode": code})

    assert [member.user.name for member in project.members] == ["Elena Soler"]


def test_bad_code_creates_no_account(anonymous):
    anonymous.post("/auth/register", REGISTRATION | {"inviteCode": "AAAAAAAA"})

    assert anonymous.post("/auth/register", REGISTRATION).status_code == 201


def test_code_ignores_case_and_spaces(non_member, code):
    assert redeem_code(non_member, f" {code[:4]} {code[4:]} ".lower()).status_code == 200


def test_code_expires_after_14_days(non_member, code):
    with time_machine.travel(get_current_time() + timedelta(days=14)):
        assert redeem_code(non_member, code).json["code"] == "invite_expired"


def test_concurrent_redemptions_admit_one_client(app, code):
    clients = [ApiClient(app, create_user(Role.CLIENT)) for _ in range(4)]

    responses = send_concurrently(
        *[(client, "POST", "/invites/redeem", {"inviteCode": code}) for client in clients]
    )

    assert sorted(response.status_code for response in responses) == [200, 422, 422, 422]


def test_client_record_keeps_its_first_user(project, member, non_member, code):
    redeem_code(non_member, code)

    assert project.client.user_id == member.user.id


def test_redemption_notifies_the_contractor(contractor, non_member, code):
    redeem_code(non_member, code)

    assert [push.title for push in list_pushes(contractor.user.id)] == ["Your client joined"]


def test_redemption_adds_an_open_socket_to_the_room(project, non_member, code, connect_socket):
    socket = connect_socket(non_member.token)

    redeem_code(non_member, code)

    assert socket.wait_for_event("project:updated") == {"projectId": str(project.id)}


def test_removing_a_member_disconnects_their_socket(contractor, project, member, connect_socket):
    socket = connect_socket(member.token)

    contractor.delete(f"/projects/{project.id}/members/{member.user.id}")

    assert socket.wait_for_disconnect()


def test_removing_a_member_voids_unused_codes(contractor, project, member, code):
    contractor.delete(f"/projects/{project.id}/members/{member.user.id}")

    assert redeem_code(member, code).json["code"] == "invite_unknown"
