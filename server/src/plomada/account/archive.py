"""The contents of a data export: one JSON file per kind of record, and the photos and videos."""

import uuid
from collections.abc import Iterator
from pathlib import PurePosixPath
from typing import IO
from zipfile import ZIP_DEFLATED, ZipFile

from pydantic_core import to_json
from sqlalchemy import ColumnElement, Select, or_, select

from plomada.account.retention import select_retained_contracts
from plomada.auth.models import Role, User
from plomada.auth.schemas import UserResponse
from plomada.budgets.access import select_visible_budgets
from plomada.budgets.models import Budget, BudgetLine
from plomada.budgets.portal_schemas import PortalBudgetResponse
from plomada.clients.models import Client
from plomada.companies.models import Company
from plomada.contracts.models import Contract, Mandate
from plomada.contracts.snapshots import build_contract_snapshot
from plomada.core.database import Base, db
from plomada.estimates.models import Estimate, EstimateLine
from plomada.media.models import Media
from plomada.messages.models import Message, ReadMark
from plomada.money_entries.models import MoneyEntry
from plomada.notifications.models import Notification, NotificationPreference
from plomada.projects.access import select_visible_project_ids
from plomada.projects.models import Project
from plomada.purchases.models import PurchasedProduct
from plomada.reports.models import Report, ReportMedia
from plomada.services import get_services
from plomada.training.models import LessonProgress

# The name of a JSON file, and its contents.
Section = tuple[str, object]


def _read_table(model: type[Base], condition: ColumnElement[bool]) -> Section:
    """Read every column, so `model` must hold nothing that the user may not see."""
    rows = db.session.execute(select(model.__table__).where(condition)).mappings()
    return model.__tablename__, [dict(row) for row in rows]


def _select_report_ids(user: User) -> Select[uuid.UUID]:
    return select(Report.id).where(Report.project_id.in_(select_visible_project_ids(user)))


def _read_project_sections(user: User) -> Iterator[Section]:
    project_ids = select_visible_project_ids(user)
    yield _read_table(Project, Project.id.in_(project_ids))
    yield _read_table(Report, Report.project_id.in_(project_ids))
    yield _read_table(ReportMedia, ReportMedia.report_id.in_(_select_report_ids(user)))
    yield _read_table(Message, Message.project_id.in_(project_ids))
    yield _read_table(ReadMark, ReadMark.user_id == user.id)
    yield _read_table(Notification, Notification.user_id == user.id)
    yield _read_table(NotificationPreference, NotificationPreference.user_id == user.id)

    contracts = db.session.scalars(select(Contract).where(Contract.project_id.in_(project_ids)))
    yield "contracts", [build_contract_snapshot(contract) for contract in contracts]
    retained_contracts = db.session.scalars(select_retained_contracts(user))
    yield "retained_contracts", [record.snapshot for record in retained_contracts]


def _read_company_sections(company: Company) -> Iterator[Section]:
    project_ids = select_visible_project_ids(company.owner)
    budget_ids = select(Budget.id).where(Budget.project_id.in_(project_ids))
    estimate_ids = select(Estimate.id).where(Estimate.company_id == company.id)
    entry_ids = select(MoneyEntry.id).where(MoneyEntry.project_id.in_(project_ids))
    yield _read_table(Company, Company.id == company.id)
    yield _read_table(Client, Client.company_id == company.id)
    yield _read_table(Budget, Budget.id.in_(budget_ids))
    yield _read_table(BudgetLine, BudgetLine.budget_id.in_(budget_ids))
    yield _read_table(Estimate, Estimate.id.in_(estimate_ids))
    yield _read_table(EstimateLine, EstimateLine.estimate_id.in_(estimate_ids))
    yield _read_table(MoneyEntry, MoneyEntry.id.in_(entry_ids))
    yield _read_table(PurchasedProduct, PurchasedProduct.money_entry_id.in_(entry_ids))
    yield _read_table(LessonProgress, LessonProgress.user_id == company.owner_id)


def _read_client_sections(user: User) -> Iterator[Section]:
    yield _read_table(Client, Client.user_id == user.id)
    yield _read_table(Mandate, Mandate.holder_id == user.id)
    budgets = db.session.scalars(select_visible_budgets(user))
    yield "budgets", [PortalBudgetResponse.model_validate(budget) for budget in budgets]


def _read_sections(user: User) -> Iterator[Section]:
    yield "account", UserResponse.model_validate(user)
    if user.role is not Role.OPERATOR:
        yield from _read_project_sections(user)
    if user.company is not None:
        yield from _read_company_sections(user.company)
    if user.role is Role.CLIENT:
        yield from _read_client_sections(user)


def _select_media(user: User) -> Select[Media]:
    report_media_ids = select(ReportMedia.media_id).where(
        ReportMedia.report_id.in_(_select_report_ids(user))
    )
    return select(Media).where(or_(Media.owner_id == user.id, Media.id.in_(report_media_ids)))


def write_archive(user: User, destination: IO[bytes]) -> None:
    with ZipFile(destination, "w") as archive:
        for name, contents in _read_sections(user):
            text = to_json(contents, indent=2, by_alias=False)
            archive.writestr(f"{name}.json", text, ZIP_DEFLATED)
        for media in db.session.scalars(_select_media(user)):
            path = f"media/{media.id}{PurePosixPath(media.key).suffix}"
            with archive.open(path, "w") as entry:
                get_services().storage.download_object(media.key, entry)
