from plomada.auth.models import User
from plomada.companies.models import Company
from plomada.companies.signals import company_created
from plomada.core.database import db


def create_company(owner: User, name: str) -> Company:
    company = Company(owner=owner, name=name)
    db.session.add(company)
    db.session.flush()
    company_created.send(company)
    return company
