import pytest

from tests.support.api import ApiClient
from tests.support.outbox import get_latest_code

REGISTRATION = {
    "name": "Vicent Albiol",
    "email": "vicent@plomada.example",
    "password": "long enough",
    "role": "contractor",
}


@pytest.fixture
def registered(app, anonymous):
    response = anonymous.post("/auth/register", REGISTRATION | {"companyName": "Reformas Albiol"})
    return ApiClient(app, token=response.json["token"])


def test_contractor_gets_a_company(registered):
    company = registered.get("/company").json

    assert (company["name"], company["defaultVatPct"]) == ("Reformas Albiol", "21.00")


def test_email_is_taken_whatever_its_case(anonymous, registered):
    response = anonymous.post("/auth/register", REGISTRATION | {"email": "VICENT@plomada.example"})

    assert response.json["code"] == "email_taken"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("role", "operator"),
        ("email", "vicent"),
        ("password", "short"),
        ("password", "ñ" * 40),
        ("name", "  "),
    ],
)
def test_invalid_value_is_a_field_error(anonymous, field, value):
    response = anonymous.post("/auth/register", REGISTRATION | {field: value})

    assert (response.status_code, list(response.json["fieldErrors"])) == (422, [field])


def test_email_starts_unconfirmed(registered):
    assert registered.post("/auth/refresh").json["user"]["isEmailConfirmed"] is False


def test_emailed_code_confirms_the_address(registered):
    code = get_latest_code(REGISTRATION["email"])

    assert registered.post("/auth/confirm-email", {"code": code}).json["isEmailConfirmed"] is True
