"""Values that are well formed, but beyond what Python or PostgreSQL can hold."""

import base64
import uuid
from datetime import timedelta, timezone

import pytest

from plomada.core.database import get_current_time
from tests.reports.factories import publish_report


def encode_cursor(sort_value):
    return base64.urlsafe_b64encode(f"{sort_value}|{uuid.uuid4()}".encode()).decode()


def test_deeply_nested_body_is_400(contractor):
    response = contractor.post("/clients", data="[" * 100_000, content_type="application/json")

    assert response.status_code == 400


def test_lone_surrogate_is_a_field_error(contractor):
    response = contractor.post("/clients", {"name": "\ud800", "phone": "612345678"})

    assert list(response.json["fieldErrors"]) == ["name"]


@pytest.mark.parametrize("amount", ["NaN", "Infinity", "1e999999999", "1e-999999999", "9" * 5000])
def test_extreme_amount_is_a_field_error(contractor, project, amount):
    entry = {"kind": "expense", "date": "2026-03-02", "category": "other", "amount": amount}

    response = contractor.post(f"/projects/{project.id}/money-entries", entry)

    assert list(response.json["fieldErrors"]) == ["amount"]


@pytest.mark.parametrize("time", ["2026-03-02T10:00:00+23:00", "0001-01-01T00:00:00+23:00"])
def test_cursor_with_an_impossible_time_zone_is_refused(contractor, time):
    response = contractor.get("/clients", query_string={"cursor": encode_cursor(time)})

    assert response.json["code"] == "invalid_cursor"


def test_report_time_takes_any_utc_offset(contractor, project):
    phone_time = get_current_time().astimezone(timezone(timedelta(hours=23)))

    response = publish_report(contractor, project, publishedAt=phone_time.isoformat())

    assert response.status_code == 201
