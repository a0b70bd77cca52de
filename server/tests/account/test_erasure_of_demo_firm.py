"""Erases each party of the demo firm, and then searches every table and the object store."""

import pytest
from sqlalchemy import func, select

from dev.demo.seed import seed_demo_data
from dev.logins import PASSWORD, get_demo_email
from plomada.auth.models import Role, User
from plomada.budgets.models import Budget, BudgetState
from plomada.contracts.models import Contract
from plomada.core.database import db
from plomada.messages.models import Message
from plomada.money_entries.models import MoneyEntry
from plomada.projects.access import select_visible_project_ids, select_visible_projects
from tests.account.factories import delete_account, find_in_database
from tests.media.factories import list_stored_files
from tests.support.api import ApiClient

RETAINED_RECORDS = {"retained_contracts.snapshot"}


def sign_in(app, role):
    return ApiClient(app, db.session.scalar(select(User).filter_by(email=get_demo_email(role))))


@pytest.fixture
def parties(app):
    """The demo contractor and client, after each has had files generated."""
    seed_demo_data()
    contractor, client = sign_in(app, Role.CONTRACTOR), sign_in(app, Role.CLIENT)
    approved_budget_id = db.session.scalar(
        select(Budget.id)
        .filter_by(state=BudgetState.APPROVED)
        .where(Budget.project_id.in_(select_visible_project_ids(client.user)))
    )
    responses = [
        contractor.post("/account/exports"),
        client.post("/account/exports"),
        contractor.post("/money-exports", {"period": "this_year"}),
        contractor.post(f"/budgets/{approved_budget_id}/pdfs", {"language": "en"}),
    ]
    assert [response.json for response in responses if response.status_code >= 400] == []
    return contractor, client


def count_contracts(user):
    is_visible = Contract.project_id.in_(select_visible_project_ids(user))
    return db.session.scalar(select(func.count(Contract.id)).where(is_visible))


def register_again(anonymous, email):
    registration = {"name": "New user", "email": email, "password": PASSWORD, "role": "client"}
    return anonymous.post("/auth/register", registration)


def test_erased_contractor_remains_only_in_the_retained_contracts(parties, anonymous, settings):
    contractor, client = parties
    user, company = contractor.user, contractor.user.company
    user_id, email, contract_count = user.id, user.email, count_contracts(client.user)
    projects = db.session.scalars(select_visible_projects(user)).all()
    personal_data = [
        *(user_id, user.name, email, user.password_hash),
        *(company.id, company.name, company.tax_id, company.address, company.phone, company.iban),
        *(value for project in projects for value in (project.id, project.name, project.address)),
        *{project.client.phone for project in projects},
        *db.session.scalars(select(Message.text)),
    ]
    assert any(str(user_id) in str(path) for path in list_stored_files(settings))

    delete_account(contractor, PASSWORD)

    assert find_in_database(*personal_data) == RETAINED_RECORDS
    assert not any(str(user_id) in str(path) for path in list_stored_files(settings))
    assert len(client.get("/account/retained-contracts").json["items"]) == contract_count
    assert register_again(anonymous, email).status_code == 201


def test_erased_client_remains_only_in_the_retained_contracts(parties, anonymous, settings):
    contractor, client = parties
    user, record = client.user, db.session.scalar(select_visible_projects(client.user)).client
    user_id, name, email = user.id, user.name, user.email
    personal_data = [user_id, name, email, user.password_hash, record.phone, record.email]
    personal_data += db.session.scalars(select(Message.text).filter_by(sender_id=user_id))
    entry_count = db.session.scalar(select(func.count(MoneyEntry.id)))

    delete_account(client, PASSWORD)

    assert find_in_database(*personal_data) == RETAINED_RECORDS
    # What is left is the contractor's photos: no PDF or ZIP file that could name the client.
    assert {path.suffix for path in list_stored_files(settings)} <= {".jpg", ".mp4"}
    assert not any(str(user_id) in str(path) for path in list_stored_files(settings))
    assert db.session.scalar(select(func.count(MoneyEntry.id))) == entry_count
    records = contractor.get("/account/retained-contracts").json["items"]
    assert {record["snapshot"]["clientName"] for record in records} == {name}
    assert register_again(anonymous, email).status_code == 201
