"""Requests that wait for a project's lock while another transaction changes who may use it."""

import pytest

from plomada.core.database import db
from plomada.projects.access import lock_project
from plomada.projects.invites import create_invite, remove_member
from plomada.projects.schemas import ProjectRequest
from plomada.projects.service import update_project
from tests.contracts.factories import create_contract
from tests.contracts.support import IBAN
from tests.support.api import send_behind_lock, send_concurrently
from tests.support.factories import create_client


@pytest.fixture
def code(project):
    code = create_invite(project).code
    db.session.commit()
    return code


def test_member_removed_during_the_wait_cannot_create_a_mandate(contractor, project, member):
    path = f"/projects/{create_contract(project).project_id}/mandate"
    db.session.commit()
    remove_member(lock_project(contractor.user, project.id), member.user.id)

    response = send_behind_lock(member, "POST", path, {"holderName": "Elena Soler", "iban": IBAN})

    assert response.status_code == 404


def test_code_is_void_if_the_client_changed_during_the_wait(contractor, project, non_member, code):
    details = ProjectRequest.model_validate(project, from_attributes=True)
    details.client_id = create_client(project.company).id
    db.session.commit()
    lock_project(contractor.user, project.id)

    response = send_behind_lock(
        non_member,
        "POST",
        "/invites/redeem",
        {"inviteCode": code},
        before_commit=lambda: update_project(project, details),
    )

    assert response.json["code"] == "invite_unknown"


def test_one_user_can_redeem_two_codes_at_once(project, non_member):
    bodies = [{"inviteCode": create_invite(project).code} for _ in range(2)]

    responses = send_concurrently(
        *((non_member, "POST", "/invites/redeem", body) for body in bodies)
    )

    assert [response.status_code for response in responses] == [200, 200]
