"""The start of a debit: the only code that creates a `PaymentAttempt`."""

import uuid

from sqlalchemy import Select, select

from plomada.auth.models import User
from plomada.contracts.models import (
    AttemptStatus,
    Contract,
    Mandate,
    MandateStatus,
    MilestoneAction,
    MilestoneState,
    PaymentAttempt,
)
from plomada.contracts.tasks import submit_attempt
from plomada.contracts.transitions import apply_transition
from plomada.core.database import db
from plomada.core.tasks import enqueue_task
from plomada.projects.access import select_visible_project_ids
from plomada.services import get_services


def is_debit_available() -> bool:
    return get_services().payment_gateway is not None


def start_collections(contract: Contract) -> None:
    """Debit each approved milestone whose approver has an active mandate."""
    if not is_debit_available():
        return
    active_mandates = {
        mandate.holder_id: mandate
        for mandate in contract.mandates
        if mandate.status is MandateStatus.ACTIVE and mandate.holder_id
    }
    for milestone in contract.milestones:
        if milestone.state is MilestoneState.APPROVED and milestone.approver_id in active_mandates:
            attempt = PaymentAttempt(
                id=uuid.uuid4(),
                milestone=milestone,
                mandate=active_mandates[milestone.approver_id],
                amount=milestone.debit_amount,
            )
            db.session.add(attempt)
            apply_transition(milestone, MilestoneAction.START_COLLECTION, attempt.amount)
            enqueue_task(submit_attempt, attempt.id)


def select_user_mandate_ids(user: User) -> Select[uuid.UUID]:
    """Select the mandates that a client holds, or those of a contractor's projects."""
    mandate_ids = select(Mandate.id).join(Contract)
    if user.company is None:
        return mandate_ids.where(Mandate.holder_id == user.id)
    return mandate_ids.where(Contract.project_id.in_(select_visible_project_ids(user)))


def has_collections_in_flight(user: User) -> bool:
    attempts = select(PaymentAttempt.id).where(
        PaymentAttempt.status == AttemptStatus.PENDING,
        PaymentAttempt.mandate_id.in_(select_user_mandate_ids(user)),
    )
    return db.session.scalar(attempts.limit(1)) is not None
