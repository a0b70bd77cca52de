"""Factories of the records that every feature needs. A feature keeps its own beside its tests."""

import uuid
from datetime import date

from plomada.auth.models import Role, User
from plomada.auth.passwords import hash_password
from plomada.clients.models import Client
from plomada.companies.models import Company
from plomada.core.database import db
from plomada.projects.models import Project, ProjectMember

PASSWORD = "correct horse"


def save_record(record):
    db.session.add(record)
    db.session.flush()
    return record


def create_user(role, **fields):
    defaults = {
        "name": f"Test {role}",
        "email": f"{uuid.uuid4().hex}@plomada.example",
        "password_hash": hash_password(PASSWORD),
    }
    user = User(role=role, **defaults | fields)
    if role is Role.CONTRACTOR:
        user.company = Company(
            name="Reformas Test",
            tax_id="B12345674",
            address="C. de Sueca 31, València",
            phone="+34963000000",
            iban="ES9121000418450200051332",
            terms="Permits are not included.",
        )
    return save_record(user)


def create_client(company, **fields):
    defaults = {"name": "Elena Soler", "phone": "+34612345678"}
    return save_record(Client(company_id=company.id, **defaults | fields))


def create_project(company, client=None, **fields):
    defaults = {
        "name": "Ruzafa flat",
        "address": "C. de Cádiz 42",
        "start_date": date(2027, 1, 11),
        "planned_end_date": date(2027, 2, 26),
    }
    client = client or create_client(company)
    return save_record(Project(company=company, client=client, **defaults | fields))


def create_member(project, **fields):
    user = create_user(Role.CLIENT, **fields)
    save_record(ProjectMember(project_id=project.id, user_id=user.id))
    project.client.user_id = project.client.user_id or user.id
    return user
