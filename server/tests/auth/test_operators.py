import re
import uuid

import pytest

from plomada.app import API_PREFIX
from tests.support.factories import PASSWORD

EMAIL = "staff@plomada.example"


def run_create_operator(app, password=PASSWORD):
    arguments = ["create-operator", "--name", "Staff", "--email", EMAIL, "--password", password]
    return app.test_cli_runner().invoke(args=arguments)


def test_command_creates_an_operator_who_can_sign_in(app, anonymous):
    run_create_operator(app)

    response = anonymous.post("/auth/login", {"email": EMAIL, "password": PASSWORD})

    assert response.json["user"]["role"] == "operator"


def test_command_refuses_a_short_password(app):
    assert "Use at least 8 characters." in run_create_operator(app, "short").output


def test_command_refuses_an_address_in_use(app):
    run_create_operator(app)

    assert "An account already uses this e-mail address." in run_create_operator(app).output


@pytest.mark.parametrize("caller_fixture", ["contractor", "member"])
def test_every_operator_route_refuses_other_roles(app, request, caller_fixture):
    caller = request.getfixturevalue(caller_fixture)
    statuses = {
        caller.request(
            method, re.sub("<.*?>", str(uuid.uuid4()), rule.rule.removeprefix(API_PREFIX))
        ).status_code
        for rule in app.url_map.iter_rules()
        if rule.rule.startswith(f"{API_PREFIX}/operator/")
        for method in rule.methods - {"HEAD", "OPTIONS"}
    }

    assert statuses == {403}


def test_operator_reaches_no_company_data(operator, project):
    paths = ["/company", "/clients", "/projects"]

    assert {operator.get(path).status_code for path in paths} == {403}
