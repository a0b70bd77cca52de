from datetime import timedelta

import pytest
import time_machine

from plomada.core.database import get_current_time
from tests.support.outbox import get_latest_code

NEW_PASSWORD = "a new password"


@pytest.fixture
def reset_body(anonymous, contractor):
    email = contractor.user.email
    anonymous.post("/auth/reset-code", {"email": email})
    return {"email": email, "code": get_latest_code(email), "password": NEW_PASSWORD}


def test_reset_sets_the_password(anonymous, reset_body):
    anonymous.post("/auth/reset-password", reset_body)

    credentials = {"email": reset_body["email"], "password": NEW_PASSWORD}
    assert anonymous.post("/auth/login", credentials).status_code == 200


def test_reset_revokes_existing_tokens(anonymous, contractor, reset_body):
    anonymous.post("/auth/reset-password", reset_body)

    assert contractor.get("/clients").status_code == 401


def test_code_works_once(anonymous, reset_body):
    anonymous.post("/auth/reset-password", reset_body)

    assert anonymous.post("/auth/reset-password", reset_body).json["code"] == "invalid_code"


def test_code_expires(anonymous, reset_body):
    with time_machine.travel(get_current_time() + timedelta(minutes=16)):
        assert anonymous.post("/auth/reset-password", reset_body).json["code"] == "invalid_code"


def test_unknown_email_gets_the_usual_answer(anonymous):
    response = anonymous.post("/auth/reset-code", {"email": "nobody@plomada.example"})

    assert response.status_code == 204
