"""Client payments that were logged in Money before the contract existed."""

from decimal import Decimal

from sqlalchemy import select

from plomada.contracts.models import Contract, Milestone, MilestoneAction, Payment, PaymentMethod
from plomada.contracts.transitions import apply_transition
from plomada.core.arithmetic import ZERO, round_money
from plomada.core.database import db
from plomada.money_entries.models import EntryCategory, EntryKind, MoneyEntry
from plomada.projects.models import Project


def list_deposit_entries(project: Project) -> list[MoneyEntry]:
    statement = select(MoneyEntry).where(
        MoneyEntry.project_id == project.id,
        MoneyEntry.kind == EntryKind.INCOME,
        MoneyEntry.category == EntryCategory.CLIENT_PAYMENT,
        MoneyEntry.milestone_id.is_(None),
    )
    return list(db.session.scalars(statement.order_by(MoneyEntry.date, MoneyEntry.created_at)))


def sum_deposits(entries: list[MoneyEntry]) -> Decimal:
    """Return the total net of refunds, and at least 0."""
    return max(sum((entry.amount for entry in entries), ZERO), ZERO)


def _split_entry(entry: MoneyEntry, kept_amount: Decimal) -> MoneyEntry:
    """Reduce `entry` to `kept_amount`, and return a new entry with the remainder."""
    kept_vat_amount = round_money(entry.vat_amount * kept_amount / entry.amount)
    remainder = MoneyEntry(
        project_id=entry.project_id,
        kind=entry.kind,
        category=entry.category,
        date=entry.date,
        note=entry.note,
        amount=entry.amount - kept_amount,
        vat_amount=entry.vat_amount - kept_vat_amount,
    )
    entry.amount, entry.vat_amount = kept_amount, kept_vat_amount
    db.session.add(remainder)
    return remainder


def _link_entry(entry: MoneyEntry, milestone: Milestone) -> None:
    entry.milestone_id = milestone.id
    milestone.paid_amount += entry.amount
    milestone.payments.append(
        Payment(
            method=PaymentMethod.OTHER,
            date=entry.date,
            amount=entry.amount,
            vat_amount=entry.vat_amount,
        )
    )
    contractor = milestone.contract.project.company.owner
    apply_transition(milestone, MilestoneAction.RECORD_PAYMENT, entry.amount, contractor)


def apply_deposits(contract: Contract) -> None:
    """Link the deposit entries to the milestones, both in order. Total income stays the same."""
    entries = list_deposit_entries(contract.project)
    unapplied_amount = sum_deposits(entries)
    unlinked_entries = [entry for entry in entries if entry.amount > 0]
    for milestone in contract.milestones:
        while (limit := min(milestone.balance, unapplied_amount)) > 0:
            entry = unlinked_entries.pop(0)
            if entry.amount > limit:
                unlinked_entries.insert(0, _split_entry(entry, limit))
            _link_entry(entry, milestone)
            unapplied_amount -= entry.amount
