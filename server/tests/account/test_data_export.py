import io
import json
from zipfile import ZipFile

from plomada.account.tasks import purge_data_exports
from plomada.budgets.models import BudgetState
from plomada.core.storage import StorageUnavailableError
from plomada.media.models import MediaPurpose
from plomada.media.service import read_media
from plomada.services import get_services
from tests.account.factories import run_task_later
from tests.budgets.factories import create_budget
from tests.contracts.factories import create_contract
from tests.media.factories import create_photo, list_stored_files, request_storage
from tests.messages.factories import create_message
from tests.support.factories import create_project


def create_export(api):
    export_id = api.post("/account/exports").json["id"]
    return api.get(f"/account/exports/{export_id}").json


def download_files(api):
    response = request_storage(api.app, "GET", create_export(api)["url"])
    with ZipFile(io.BytesIO(response.data)) as archive:
        return {name: archive.read(name) for name in archive.namelist()}


def test_contractor_gets_their_records_with_exact_amounts(contractor, project):
    create_contract(project)

    files = download_files(contractor)

    assert json.loads(files["account.json"])["email"] == contractor.user.email
    assert [row["name"] for row in json.loads(files["projects.json"])] == [project.name]
    assert [row["total"] for row in json.loads(files["contracts.json"])] == ["1000.00"]


def test_export_holds_the_photos(contractor):
    photo = create_photo(contractor.user, MediaPurpose.RECEIPT)

    assert download_files(contractor)[f"media/{photo.id}.jpg"] == read_media(photo)


def test_export_holds_the_messages(project, member):
    create_message(project, member.user, "¿Cuándo empezáis?")

    [message] = json.loads(download_files(member)["messages.json"])

    assert message["text"] == "¿Cuándo empezáis?"


def test_export_holds_no_password_hash(operator):
    assert operator.user.password_hash.encode() not in b"".join(download_files(operator).values())


def test_export_holds_nothing_of_another_company(contractor, other_contractor):
    other_project = create_project(other_contractor.user.company)
    create_contract(other_project)

    contents = b"".join(download_files(contractor).values())

    assert str(other_project.id).encode() not in contents


def test_client_gets_no_cost_draft_or_receipt(contractor, project, member):
    create_budget(project, BudgetState.SENT, [{"unit_cost": "777.77"}])
    create_budget(project, BudgetState.DRAFT, [{"description": "Draft line"}])
    create_photo(contractor.user, MediaPurpose.RECEIPT)

    files = download_files(member)

    assert len(json.loads(files["budgets.json"])) == 1
    assert not any(b"777.77" in text or b"Draft line" in text for text in files.values())
    assert not any(name.startswith("media/") for name in files)


def test_export_of_another_user_is_404(contractor, member):
    assert member.get(f"/account/exports/{create_export(contractor)['id']}").status_code == 404


def test_new_export_replaces_the_earlier_file(contractor, settings):
    create_export(contractor)

    create_export(contractor)

    assert len(list_stored_files(settings)) == 1


def test_export_is_purged_after_a_day(contractor, settings):
    create_export(contractor)

    run_task_later(purge_data_exports, days=1.1)

    assert list_stored_files(settings) == []


def test_storage_outage_fails_the_export(contractor, monkeypatch):
    def refuse_upload(*_arguments):
        raise StorageUnavailableError

    monkeypatch.setattr(get_services().storage, "upload_object", refuse_upload)

    assert create_export(contractor)["state"] == "failed"
