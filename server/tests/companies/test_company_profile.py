import pytest

from plomada.core.database import db
from plomada.media.models import Media, MediaPurpose
from tests.media.factories import create_photo


def put_company(api, **fields):
    return api.put("/company", api.get("/company").json | {"logoId": None} | fields)


def put_new_logo(api):
    logo_id = create_photo(api.user, MediaPurpose.LOGO).id
    put_company(api, logoId=str(logo_id))
    return logo_id


@pytest.mark.parametrize(
    ("field", "text", "expected"),
    [
        ("taxId", "b-12345674", "B12345674"),
        ("taxId", "12345678 z", "12345678Z"),
        ("taxId", "X2482300W", "X2482300W"),
        ("taxId", "ES B12345674", "B12345674"),
        ("taxId", "pt 501964843", "PT501964843"),
        ("iban", "es91 2100 0418 4502 0005 1332", "ES9121000418450200051332"),
        ("phone", "963 000 000", "+34963000000"),
        ("defaultVatPct", "9.5", "9.50"),
        ("timeZone", "Atlantic/Canary", "Atlantic/Canary"),
        ("iban", None, None),
    ],
)
def test_a_valid_value_is_stored_in_its_normal_form(contractor, field, text, expected):
    put_company(contractor, **{field: text})

    assert contractor.get("/company").json[field] == expected


@pytest.mark.parametrize(
    ("field", "text"),
    [
        ("name", " "),
        ("taxId", "B12345675"),
        ("taxId", "12345678A"),
        ("taxId", ""),
        ("iban", "ES9121000418450200051333"),
        ("phone", "12"),
        ("defaultVatPct", "101"),
        ("timeZone", "Europe"),
    ],
)
def test_an_invalid_value_is_refused_beside_its_field(contractor, field, text):
    response = put_company(contractor, **{field: text})

    assert (response.status_code, list(response.json["fieldErrors"])) == (422, [field])


def test_the_logo_is_returned_with_a_url(contractor):
    logo_id = put_new_logo(contractor)

    logo = contractor.get("/company").json["logo"]

    assert logo["id"] == str(logo_id)
    assert logo["url"].startswith("http")


def test_another_users_upload_cannot_become_the_logo(contractor, other_contractor):
    logo = create_photo(other_contractor.user, MediaPurpose.LOGO)

    assert put_company(contractor, logoId=str(logo.id)).status_code == 422


def test_a_replaced_logo_is_deleted(contractor):
    previous_logo_id = put_new_logo(contractor)

    put_new_logo(contractor)

    assert db.session.get(Media, previous_logo_id) is None
