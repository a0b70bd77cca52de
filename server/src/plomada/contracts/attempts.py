"""The outcomes of a debit. An attempt only moves forward, so events may repeat or be reordered."""

from flask_babel import gettext as _

from plomada.contracts.access import lock_attempt
from plomada.contracts.gateway import PaymentEvent
from plomada.contracts.models import (
    AttemptStatus,
    MilestoneAction,
    Payment,
    PaymentAttempt,
    PaymentMethod,
)
from plomada.contracts.payments import book_payment, book_reversal
from plomada.contracts.transitions import apply_transition
from plomada.core.database import db
from plomada.core.errors import InvalidInputError


def fail_attempt(attempt: PaymentAttempt) -> None:
    if attempt.status is AttemptStatus.PENDING:
        attempt.status = AttemptStatus.FAILED
        apply_transition(attempt.milestone, MilestoneAction.FAIL_DEBIT, attempt.amount)


def confirm_attempt(attempt: PaymentAttempt) -> None:
    if attempt.status is AttemptStatus.PENDING:
        attempt.status = AttemptStatus.SUCCEEDED
        today = attempt.milestone.contract.project.company.get_local_date()
        book_payment(attempt.milestone, attempt.id, PaymentMethod.DEBIT, today, attempt.amount)
        apply_transition(attempt.milestone, MilestoneAction.CONFIRM_DEBIT, attempt.amount)


def return_attempt(attempt: PaymentAttempt) -> None:
    confirm_attempt(attempt)
    if attempt.status is AttemptStatus.SUCCEEDED:
        attempt.status = AttemptStatus.RETURNED
        book_reversal(db.session.get_one(Payment, attempt.id))
        apply_transition(attempt.milestone, MilestoneAction.RETURN_DEBIT, attempt.amount)


_HANDLERS = {"succeeded": confirm_attempt, "failed": fail_attempt, "returned": return_attempt}


def apply_payment_event(event: PaymentEvent) -> None:
    attempt = lock_attempt(event.attempt_id)
    if event.amount != attempt.amount:
        raise InvalidInputError("amount_mismatch", _("The amount does not match the debit."))
    _HANDLERS[event.status](attempt)
