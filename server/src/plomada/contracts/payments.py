"""Payments and their reversals. Each one writes exactly one money entry."""

import datetime
import uuid
from decimal import Decimal

from flask_babel import gettext as _
from sqlalchemy import select

from plomada.auth.models import User
from plomada.contracts.models import Milestone, MilestoneAction, Payment, PaymentMethod
from plomada.contracts.notifications import format_euros
from plomada.contracts.schemas import RecordPaymentRequest
from plomada.contracts.transitions import apply_transition, check_action
from plomada.core.arithmetic import round_money
from plomada.core.database import db, get_current_time, get_one
from plomada.core.errors import ConflictError, InvalidInputError
from plomada.core.idempotency import find_replayed_record
from plomada.money_entries.models import EntryCategory, EntryKind, MoneyEntry


def _add_income(
    milestone: Milestone, date: datetime.date, amount: Decimal, vat_amount: Decimal
) -> None:
    milestone.paid_amount += amount
    db.session.add(
        MoneyEntry(
            project_id=milestone.contract.project_id,
            milestone_id=milestone.id,
            kind=EntryKind.INCOME,
            category=EntryCategory.CLIENT_PAYMENT,
            date=date,
            amount=amount,
            vat_amount=vat_amount,
            note=milestone.title,
        )
    )


def book_payment(
    milestone: Milestone,
    payment_id: uuid.UUID,
    method: PaymentMethod,
    date: datetime.date,
    amount: Decimal,
) -> Payment:
    contract = milestone.contract
    vat_amount = round_money(amount * contract.vat_total / contract.total)
    payment = Payment(id=payment_id, method=method, date=date, amount=amount, vat_amount=vat_amount)
    milestone.payments.append(payment)
    _add_income(milestone, date, amount, vat_amount)
    return payment


def book_reversal(payment: Payment) -> None:
    payment.reversed_at = get_current_time()
    today = payment.milestone.contract.project.company.get_local_date()
    _add_income(payment.milestone, today, -payment.amount, -payment.vat_amount)


def record_payment(milestone: Milestone, contractor: User, request: RecordPaymentRequest) -> None:
    payments = select(Payment).where(Payment.milestone_id == milestone.id)
    if stored_payment := find_replayed_record(payments, request.id):
        if stored_payment.amount != request.amount:
            message = _(
                "This payment was already recorded, for %(amount)s.",
                amount=format_euros(stored_payment.amount),
            )
            raise ConflictError("payment_already_recorded", message)
        return
    check_action(milestone, MilestoneAction.RECORD_PAYMENT)
    if request.amount > milestone.balance:
        message = _("Only %(amount)s is left to pay.", amount=format_euros(milestone.balance))
        raise InvalidInputError("exceeds_balance", message, "amount")
    if request.date > milestone.contract.project.company.get_local_date():
        raise InvalidInputError("future_payment", _("The date cannot be in the future."), "date")
    book_payment(milestone, request.id, PaymentMethod(request.method), request.date, request.amount)
    apply_transition(milestone, MilestoneAction.RECORD_PAYMENT, request.amount, contractor)


def reverse_payment(milestone: Milestone, contractor: User, payment_id: uuid.UUID) -> None:
    payment = get_one(
        select(Payment).where(Payment.id == payment_id, Payment.milestone_id == milestone.id)
    )
    if not payment.is_reversible:
        message = _("Only a payment that you recorded can be reversed, and only once.")
        raise ConflictError("payment_not_reversible", message)
    book_reversal(payment)
    apply_transition(milestone, MilestoneAction.REVERSE_PAYMENT, payment.amount, contractor)
