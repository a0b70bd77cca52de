from datetime import timedelta

import time_machine

from plomada.core.database import get_current_time
from tests.support.api import ApiClient
from tests.support.factories import PASSWORD


def travel_days(day_count):
    return time_machine.travel(get_current_time() + timedelta(days=day_count))


def test_sign_in_gives_a_working_token(app, anonymous, contractor):
    response = anonymous.post("/auth/login", {"email": contractor.user.email, "password": PASSWORD})

    assert ApiClient(app, token=response.json["token"]).get("/clients").status_code == 200


def test_unknown_email_and_wrong_password_get_the_same_answer(anonymous, contractor):
    responses = [
        anonymous.post("/auth/login", {"email": email, "password": "wrong"})
        for email in (contractor.user.email, "nobody@plomada.example")
    ]

    assert responses[0].status_code == responses[1].status_code == 422
    assert responses[0].json == responses[1].json


def test_repeated_failures_are_rate_limited(anonymous, contractor):
    body = {"email": contractor.user.email, "password": "wrong"}

    statuses = [anonymous.post("/auth/login", body).status_code for _ in range(11)]

    assert statuses == [422] * 10 + [429]


def test_token_expires_after_30_days(contractor):
    with travel_days(31):
        assert contractor.get("/clients").status_code == 401


def test_refresh_extends_the_session(app, contractor):
    with travel_days(20):
        token = contractor.post("/auth/refresh").json["token"]

    with travel_days(40):
        assert ApiClient(app, token=token).get("/clients").status_code == 200


def test_sign_out_revokes_the_token(contractor):
    contractor.post("/auth/logout")

    assert contractor.get("/clients").status_code == 401


def test_sign_out_keeps_other_sessions(app, contractor):
    second_phone = ApiClient(app, contractor.user)

    contractor.post("/auth/logout")

    assert second_phone.get("/clients").status_code == 200


def test_sign_out_disconnects_the_socket(contractor, connect_socket):
    socket = connect_socket(contractor.token)

    contractor.post("/auth/logout")

    assert socket.wait_for_disconnect()
