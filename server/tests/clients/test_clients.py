import uuid

from tests.support.api import send_concurrently
from tests.support.factories import create_client

CLIENT = {"name": "Elena Soler", "phone": "612 34 56 78"}


def test_phone_is_stored_as_e164(contractor):
    assert contractor.post("/clients", CLIENT).json["phone"] == "+34612345678"


def test_invalid_phone_is_a_field_error(contractor):
    response = contractor.post("/clients", CLIENT | {"phone": "112 34 56 78"})

    assert response.json["fieldErrors"] == {"phone": "Enter a valid phone number."}


def test_concurrent_replays_create_one_client(contractor):
    request = (contractor, "POST", "/clients", CLIENT | {"id": str(uuid.uuid4())})

    responses = send_concurrently(*[request] * 5)

    assert {response.status_code for response in responses} == {201}
    assert len(contractor.get("/clients").json["items"]) == 1


def test_replaying_the_id_of_another_company_is_404(contractor, other_contractor):
    client = create_client(other_contractor.user.company)

    assert contractor.post("/clients", CLIENT | {"id": str(client.id)}).status_code == 404


def test_update_replaces_the_details(contractor):
    client = create_client(contractor.user.company)

    contractor.put(f"/clients/{client.id}", CLIENT | {"name": "Elena Soler Gil"})

    assert client.name == "Elena Soler Gil"


def test_list_leaves_out_other_companies(contractor, other_contractor):
    create_client(other_contractor.user.company)

    assert contractor.get("/clients").json["items"] == []
