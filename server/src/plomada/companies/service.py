import uuid

from plomada.auth.models import User
from plomada.companies.models import Company
from plomada.companies.schemas import CompanyRequest
from plomada.companies.signals import company_created
from plomada.core.database import assign_fields, db
from plomada.media.models import MediaPurpose
from plomada.media.service import attach_media, delete_media


def create_company(owner: User, name: str) -> Company:
    company = Company(owner=owner, name=name)
    db.session.add(company)
    db.session.flush()
    company_created.send(company)
    return company


def _replace_logo(company: Company, logo_id: uuid.UUID | None) -> None:
    previous_logo = company.logo
    company.logo = attach_media(company.owner, logo_id, MediaPurpose.LOGO) if logo_id else None
    if previous_logo:
        delete_media(previous_logo)


def update_company(company: Company, request: CompanyRequest) -> None:
    assign_fields(company, request.model_dump(exclude={"logo_id"}))
    if request.logo_id != company.logo_id:
        _replace_logo(company, request.logo_id)
