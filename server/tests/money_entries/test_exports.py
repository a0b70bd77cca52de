import csv
import io
from datetime import timedelta
from zipfile import ZipFile

import pytest
from sqlalchemy import select

from plomada.core.database import db
from plomada.core.storage import StorageUnavailableError
from plomada.media.service import read_media
from plomada.money_entries.models import MoneyExport
from plomada.money_entries.tasks import purge_money_exports
from plomada.projects.models import ProjectStatus
from plomada.services import get_services
from tests.media.factories import request_storage
from tests.money_entries.factories import create_expense, create_receipt

JANUARY = {"period": "custom", "startDate": "2027-01-01", "endDate": "2027-01-31"}


def request_export(contractor, language="en"):
    response = contractor.post("/money-exports", JANUARY, headers={"Accept-Language": language})
    return contractor.get(f"/money-exports/{response.json['id']}").json


def download_archive(contractor, language="en"):
    url = request_export(contractor, language)["url"]
    return ZipFile(io.BytesIO(request_storage(contractor.app, "GET", url).data))


def read_rows(archive):
    text = archive.read("entries.csv").decode("utf-8-sig")
    return list(csv.DictReader(io.StringIO(text, newline=""), delimiter=";"))


def test_csv_has_the_format_of_a_spanish_spreadsheet(contractor, project):
    create_expense(project, "1210.50", vat_amount="210.09", note="Baño")

    content = download_archive(contractor, "es").read("movimientos.csv")

    assert content.decode() == (
        '\ufeff"N.º";"Fecha";"Tipo";"Obra";"Cliente";"Categoría";"Nota";'
        '"Base";"IVA";"Total";"Justificante";"Observaciones"\r\n'
        '"1";"12/01/2027";"Gasto";"Ruzafa flat";"Elena Soler";"Materiales";"Baño";'
        '"1000,41";"210,09";"1210,50";"";""\r\n'
    )


@pytest.mark.parametrize(
    "text", ["=1+1", "+34 600", "-2+3", "@SUM(A1)", "\t=1", "\uff1d1+1", "00123", "1-2", "1E5"]
)
def test_text_that_a_spreadsheet_would_evaluate_is_escaped(contractor, project, text):
    project.name = project.client.name = text
    create_expense(project, note=text)

    [row] = read_rows(download_archive(contractor))

    assert {row["Project"], row["Client"], row["Note"]} == {f"'{text}"}


@pytest.mark.parametrize("note", ["3 sacks", 'Pipe 1/2"; elbow', "First\nsecond"])
def test_ordinary_text_is_unchanged(contractor, project, note):
    create_expense(project, note=note)

    assert read_rows(download_archive(contractor))[0]["Note"] == note


def test_refund_stays_a_negative_number(contractor, project):
    create_expense(project, "-121", vat_amount="-21")

    [row] = read_rows(download_archive(contractor))

    assert (row["Base"], row["VAT"], row["Total"]) == ("-100,00", "-21,00", "-121,00")


def test_row_names_its_receipt_in_the_archive(contractor, project):
    entry = create_expense(project, receipt=create_receipt(contractor.user))

    archive = download_archive(contractor)

    assert archive.read(read_rows(archive)[0]["Receipt"]) == read_media(entry.receipt)


def test_entry_of_a_cancelled_project_is_labelled(contractor, project):
    project.status = ProjectStatus.CANCELLED
    create_expense(project)

    assert read_rows(download_archive(contractor))[0]["Remarks"] == "Cancelled project"


def test_period_without_entries_is_refused(contractor):
    assert contractor.post("/money-exports", JANUARY).json["code"] == "empty_period"


@pytest.mark.usefixtures("held_tasks")
def test_export_has_no_url_until_the_worker_builds_it(contractor, project):
    create_expense(project)

    export = request_export(contractor)

    assert (export["state"], export["url"]) == ("pending", None)


def test_storage_outage_fails_the_export(contractor, project, monkeypatch):
    def refuse_upload(*_):
        raise StorageUnavailableError

    monkeypatch.setattr(get_services().storage, "upload_object", refuse_upload)
    create_expense(project)

    assert request_export(contractor)["state"] == "failed"


def test_export_of_another_company_is_404(contractor, other_contractor, project):
    create_expense(project)
    export_id = request_export(contractor)["id"]

    assert other_contractor.get(f"/money-exports/{export_id}").status_code == 404


def test_export_is_purged_after_a_day(contractor, project):
    create_expense(project)
    request_export(contractor)
    export = db.session.scalars(select(MoneyExport)).one()
    storage_key = export.storage_key
    export.created_at -= timedelta(hours=25)
    db.session.commit()

    purge_money_exports()

    assert db.session.scalars(select(MoneyExport)).all() == []
    assert get_services().storage.get_object_size(storage_key) is None
