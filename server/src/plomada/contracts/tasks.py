"""Calls to the gateway. Each may run more than once."""

import uuid
from datetime import timedelta

from celery import shared_task
from sqlalchemy import select

from plomada.contracts.access import lock_attempt
from plomada.contracts.attempts import fail_attempt
from plomada.contracts.gateway import GatewayRefusalError, GatewayUnavailableError, PaymentGateway
from plomada.contracts.models import AttemptStatus, PaymentAttempt
from plomada.core.database import db, get_current_time
from plomada.core.errors import ServiceUnavailableError
from plomada.core.tasks import enqueue_task, periodic_task
from plomada.services import get_services

RESUME_INTERVAL = timedelta(minutes=1)

_unsubmitted_attempts = select(PaymentAttempt).where(
    PaymentAttempt.status == AttemptStatus.PENDING, PaymentAttempt.submitted_at.is_(None)
)


def get_gateway() -> PaymentGateway:
    gateway = get_services().payment_gateway
    if gateway is None:
        raise ServiceUnavailableError
    return gateway


@shared_task
def submit_attempt(attempt_id: str) -> None:
    """Holds no lock during the gateway's call, whose idempotency key prevents a second debit."""
    attempt = db.session.scalar(
        _unsubmitted_attempts.where(PaymentAttempt.id == uuid.UUID(attempt_id))
    )
    if attempt is None:
        return
    milestone = attempt.milestone
    description = f"{milestone.contract.project.name}: {milestone.title}"
    try:
        get_gateway().collect_payment(
            attempt.id, attempt.mandate.reference, attempt.amount, description
        )
    except GatewayRefusalError:
        db.session.expire_all()
        fail_attempt(lock_attempt(uuid.UUID(attempt_id)))
    else:
        attempt.submitted_at = get_current_time()


@periodic_task(RESUME_INTERVAL)
def resume_collections() -> None:
    """Submit again the attempts that a crash or a gateway outage interrupted."""
    is_overdue = PaymentAttempt.created_at < get_current_time() - RESUME_INTERVAL
    for attempt in db.session.scalars(_unsubmitted_attempts.where(is_overdue)):
        enqueue_task(submit_attempt, attempt.id)


@shared_task(autoretry_for=(GatewayUnavailableError,), retry_backoff=True, max_retries=None)
def cancel_gateway_mandate(mandate_reference: str) -> None:
    get_gateway().cancel_mandate(mandate_reference)
