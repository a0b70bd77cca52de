"""Requests for the accountant export. `tasks.build_money_export` writes the file."""

import uuid

from flask_babel import gettext as _
from sqlalchemy import select

from plomada.companies.models import Company
from plomada.core.database import db, get_one
from plomada.core.errors import InvalidInputError
from plomada.core.localization import get_request_language
from plomada.core.tasks import enqueue_task
from plomada.money_entries.models import MoneyExport
from plomada.money_entries.periods import PeriodRequest
from plomada.money_entries.service import select_period_entries
from plomada.money_entries.tasks import build_money_export


def start_export(company: Company, request: PeriodRequest) -> MoneyExport:
    date_range = request.resolve_range(company.get_local_date())
    if not db.session.scalar(select(select_period_entries(company, date_range).exists())):
        raise InvalidInputError("empty_period", _("This period has no entries to export."))
    export = MoneyExport(
        company=company,
        start_date=date_range.start_date,
        end_date=date_range.end_date,
        language=get_request_language(),
    )
    db.session.add(export)
    db.session.flush()
    enqueue_task(build_money_export, export.id)
    return export


def get_export(company: Company, export_id: uuid.UUID) -> MoneyExport:
    return get_one(select(MoneyExport).filter_by(id=export_id, company_id=company.id))
