import pytest

from plomada.app import API_PREFIX, MAX_BODY_BYTES
from plomada.core.endpoint import ROLES_ATTRIBUTE
from tests.support.api import ApiClient


def test_every_route_declares_its_roles(app):
    undeclared_rules = [
        rule.rule
        for rule in app.url_map.iter_rules()
        if rule.rule.startswith(API_PREFIX)
        and not hasattr(app.view_functions[rule.endpoint], ROLES_ATTRIBUTE)
    ]

    assert undeclared_rules == []


def test_health_needs_no_token(anonymous):
    assert anonymous.get("/health").json == {"status": "ok"}


@pytest.mark.parametrize("token", [None, "not-a-token"])
def test_missing_or_malformed_token_is_401(app, token):
    assert ApiClient(app, token=token).get("/clients").status_code == 401


def test_wrong_role_is_403(member):
    assert member.get("/clients").status_code == 403


def test_malformed_json_is_400(contractor):
    response = contractor.post("/clients", data='{"name":', content_type="application/json")

    assert (response.status_code, response.json["code"]) == (400, "malformed_request")


def test_oversized_body_is_413(contractor):
    assert contractor.post("/clients", {"name": "x" * MAX_BODY_BYTES}).status_code == 413


def test_nul_character_is_a_field_error(contractor):
    response = contractor.post("/clients", {"name": "a\x00b", "phone": "612345678"})

    assert list(response.json["fieldErrors"]) == ["name"]


def test_messages_follow_accept_language(contractor):
    response = contractor.post(
        "/clients", {"name": "Elena", "phone": "12"}, headers={"Accept-Language": "es-ES"}
    )

    assert response.json["message"] == "Escribe un teléfono válido."
