import uuid

from flask_babel import gettext as _
from sqlalchemy import Select, exists, func, select
from sqlalchemy.orm import contains_eager, joinedload

from plomada.auth.models import User
from plomada.budgets.models import Budget, BudgetState
from plomada.budgets.service import has_contract
from plomada.companies.models import Company
from plomada.core.arithmetic import ZERO
from plomada.core.database import assign_fields, db, get_one, get_one_for_update
from plomada.core.errors import ConflictError, InvalidInputError
from plomada.core.idempotency import find_replayed_record
from plomada.core.realtime import ProjectEvent, emit_to_user
from plomada.media.models import MediaPurpose
from plomada.media.service import attach_media, delete_media
from plomada.money_entries.models import EntryCategory, MoneyEntry
from plomada.money_entries.periods import DateRange
from plomada.money_entries.schemas import CostPlanResponse, MoneyEntryRequest, NewMoneyEntryRequest
from plomada.projects.access import lock_project, select_visible_project_ids
from plomada.projects.models import Project


def select_project_entries(project: Project) -> Select[MoneyEntry]:
    entries = select(MoneyEntry).where(MoneyEntry.project_id == project.id)
    return entries.options(joinedload(MoneyEntry.receipt))


def select_period_entries(company: Company, date_range: DateRange) -> Select[MoneyEntry]:
    """Select the entries of every project, cancelled ones included."""
    return (
        select(MoneyEntry)
        .join(MoneyEntry.project)
        .where(
            Project.company_id == company.id,
            MoneyEntry.date.between(date_range.start_date, date_range.end_date),
        )
        .options(contains_eager(MoneyEntry.project), joinedload(MoneyEntry.receipt))
    )


def _select_own_entries(user: User) -> Select[MoneyEntry]:
    return select(MoneyEntry).where(MoneyEntry.project_id.in_(select_visible_project_ids(user)))


def _lock_manual_entry(user: User, entry_id: uuid.UUID) -> MoneyEntry:
    statement = _select_own_entries(user).where(MoneyEntry.id == entry_id)
    lock_project(user, get_one(statement).project_id)
    entry = get_one_for_update(statement)
    if entry.milestone_id is not None:
        message = _("This payment belongs to a milestone. Change it from the Contract tab.")
        raise ConflictError("milestone_entry", message)
    return entry


def _check_category(project: Project, category: EntryCategory) -> None:
    """Under a contract, a client's payment goes through a milestone, so that it counts once."""
    if category is EntryCategory.CLIENT_PAYMENT and has_contract(project):
        message = _(
            "This project now has a contract. Enter this payment with Record payment, "
            "so that it counts towards a milestone, and then discard this entry."
        )
        raise ConflictError("payment_needs_milestone", message)


def _set_receipt(user: User, entry: MoneyEntry, receipt_id: uuid.UUID | None) -> None:
    if receipt_id == entry.receipt_id:
        return
    previous_receipt = entry.receipt
    receipt = attach_media(user, receipt_id, MediaPurpose.RECEIPT) if receipt_id else None
    if receipt and db.session.scalar(select(exists().where(MoneyEntry.receipt_id == receipt.id))):
        message = _("This receipt already belongs to another entry.")
        raise InvalidInputError("receipt_in_use", message, "receiptId")
    entry.receipt = receipt
    db.session.flush()
    if previous_receipt:
        delete_media(previous_receipt)


def _emit_change(user: User, entry: MoneyEntry) -> None:
    emit_to_user(user.id, "money:updated", ProjectEvent(project_id=entry.project_id))


def create_entry(user: User, project_id: uuid.UUID, request: NewMoneyEntryRequest) -> MoneyEntry:
    project = lock_project(user, project_id)
    if stored_entry := find_replayed_record(select_project_entries(project), request.id):
        return stored_entry
    _check_category(project, request.category)
    entry = MoneyEntry(project_id=project.id, **request.model_dump(exclude={"receipt_id"}))
    db.session.add(entry)
    db.session.flush()
    _set_receipt(user, entry, request.receipt_id)
    _emit_change(user, entry)
    return entry


def update_entry(user: User, entry_id: uuid.UUID, request: MoneyEntryRequest) -> MoneyEntry:
    entry = _lock_manual_entry(user, entry_id)
    if request.category is not entry.category:
        _check_category(entry.project, request.category)
    assign_fields(entry, request.model_dump(exclude={"receipt_id"}))
    _set_receipt(user, entry, request.receipt_id)
    _emit_change(user, entry)
    return entry


def delete_entry(user: User, entry_id: uuid.UUID) -> None:
    """Do nothing if `entry_id` does not exist, so that a replayed deletion succeeds."""
    if db.session.get(MoneyEntry, entry_id) is None:
        return
    entry = _lock_manual_entry(user, entry_id)
    _set_receipt(user, entry, None)
    _emit_change(user, entry)
    db.session.delete(entry)


def get_cost_plan(project: Project) -> CostPlanResponse:
    statement = select(
        (func.count() > 0).label("has_approved_budget"),
        func.coalesce(func.sum(Budget.subtotal), ZERO).label("approved_subtotal"),
        func.coalesce(func.sum(Budget.planned_cost), ZERO).label("planned_cost"),
        func.coalesce(func.sum(Budget.uncosted_line_count), 0).label("uncosted_line_count"),
    ).where(Budget.project_id == project.id, Budget.state == BudgetState.APPROVED)
    return CostPlanResponse.model_validate(db.session.execute(statement).one())
