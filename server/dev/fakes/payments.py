"""A direct debit provider that keeps its state in Redis and calls the real webhook."""

import hashlib
import hmac
import time
import uuid
from datetime import timedelta
from decimal import Decimal
from http import HTTPStatus
from typing import Literal, cast

import requests
from flask import Blueprint, request
from pydantic import TypeAdapter, ValidationError
from sqlalchemy import Select, select
from werkzeug.datastructures import Headers

from dev.settings import DevSettings
from plomada.app import API_PREFIX
from plomada.contracts.gateway import (
    GatewayEvent,
    GatewayRefusalError,
    InvalidWebhookError,
    MandateEvent,
    PaymentEvent,
)
from plomada.contracts.models import AttemptStatus, Contract, Mandate, PaymentAttempt
from plomada.contracts.tasks import get_gateway
from plomada.core.database import db, get_one
from plomada.core.redis import get_redis
from plomada.core.schemas import RequestSchema
from plomada.core.tasks import periodic_task

# The bank refuses a mandate for this account.
REFUSED_IBAN = "ES6300000000010000000002"
WEBHOOK_DELAY = timedelta(seconds=2)
SIGNATURE_HEADER = "X-Signature"

EVENTS_KEY = "dev:payments:events"
DEBITS_KEY = "dev:payments:debits"
CANCELLED_MANDATES_KEY = "dev:payments:cancelled_mandates"
# Maps a mandate's reference, or `DEFAULT_OUTCOME_FIELD`, to "confirm" or "fail".
OUTCOMES_KEY = "dev:payments:outcomes"
DEFAULT_OUTCOME_FIELD = "default"

event_adapter: TypeAdapter[GatewayEvent] = TypeAdapter(GatewayEvent)

blueprint = Blueprint("fake_payments", __name__, url_prefix="/dev")


def _schedule_event(event: GatewayEvent) -> None:
    due_time = time.time() + WEBHOOK_DELAY.total_seconds()
    get_redis().zadd(EVENTS_KEY, {event_adapter.dump_json(event): due_time})


def _get_outcome(mandate_reference: str) -> str | None:
    redis = get_redis()
    outcome = redis.hget(OUTCOMES_KEY, mandate_reference)
    return cast(str | None, outcome or redis.hget(OUTCOMES_KEY, DEFAULT_OUTCOME_FIELD))


class FakePaymentGateway:
    def __init__(self, settings: DevSettings) -> None:
        self.secret = settings.secret_key.get_secret_value().encode()
        self.webhook_url = f"{settings.api_url}{API_PREFIX}/payment-webhooks"

    def create_mandate(self, mandate_id: uuid.UUID, holder_name: str, iban: str) -> str:
        _schedule_event(MandateEvent(mandate_id, "failed" if iban == REFUSED_IBAN else "active"))
        return f"fake-{mandate_id}"

    def cancel_mandate(self, mandate_reference: str) -> None:
        get_redis().sadd(CANCELLED_MANDATES_KEY, mandate_reference)

    def collect_payment(
        self, attempt_id: uuid.UUID, mandate_reference: str, amount: Decimal, description: str
    ) -> None:
        redis = get_redis()
        if redis.hexists(DEBITS_KEY, str(attempt_id)):
            return
        if redis.sismember(CANCELLED_MANDATES_KEY, mandate_reference):
            raise GatewayRefusalError(f"Mandate {mandate_reference} is cancelled")
        should_fail = _get_outcome(mandate_reference) == "fail"
        _schedule_event(PaymentEvent(attempt_id, "failed" if should_fail else "succeeded", amount))
        redis.hset(DEBITS_KEY, str(attempt_id), str(amount))

    def sign_body(self, body: bytes) -> str:
        return hmac.new(self.secret, body, hashlib.sha256).hexdigest()

    def parse_webhook(self, body: bytes, headers: Headers) -> GatewayEvent:
        signature = headers.get(SIGNATURE_HEADER, "")
        if not hmac.compare_digest(signature.encode(), self.sign_body(body).encode()):
            raise InvalidWebhookError(f"{SIGNATURE_HEADER} does not match the body")
        try:
            return event_adapter.validate_json(body)
        except ValidationError as error:
            raise InvalidWebhookError("The body is not a gateway event") from error


@periodic_task(timedelta(seconds=1))
def deliver_webhooks() -> None:
    """Post each due event. One that meets a connection or server error is posted again."""
    gateway = cast(FakePaymentGateway, get_gateway())
    for body in cast(list[str], get_redis().zrangebyscore(EVENTS_KEY, 0, time.time())):
        headers = {SIGNATURE_HEADER: gateway.sign_body(body.encode())}
        response = requests.post(gateway.webhook_url, data=body, headers=headers, timeout=10)
        if response.status_code < HTTPStatus.INTERNAL_SERVER_ERROR:
            get_redis().zrem(EVENTS_KEY, body)


class ControlRequest(RequestSchema):
    """`project_id` limits the request to that project's mandates."""

    project_id: uuid.UUID | None = None


class OutcomeRequest(ControlRequest):
    outcome: Literal["confirm", "fail"]


@blueprint.errorhandler(ValidationError)
def describe_invalid_body(error: ValidationError) -> tuple[dict[str, str], HTTPStatus]:
    return {"code": "invalid_input", "message": str(error)}, HTTPStatus.UNPROCESSABLE_ENTITY


def _select_mandates(project_id: uuid.UUID) -> Select[Mandate]:
    return select(Mandate).join(Contract).where(Contract.project_id == project_id)


@blueprint.put("/payment-outcome")
def set_payment_outcome() -> tuple[str, HTTPStatus]:
    body = OutcomeRequest.model_validate(request.get_json())
    fields = [DEFAULT_OUTCOME_FIELD]
    if body.project_id:
        mandates = db.session.scalars(_select_mandates(body.project_id))
        fields = [mandate.reference for mandate in mandates]
    for field in fields:
        get_redis().hset(OUTCOMES_KEY, field, body.outcome)
    return "", HTTPStatus.NO_CONTENT


@blueprint.post("/returned-debits")
def return_last_debit() -> tuple[str, HTTPStatus]:
    body = ControlRequest.model_validate(request.get_json())
    attempts = select(PaymentAttempt).where(PaymentAttempt.status == AttemptStatus.SUCCEEDED)
    if body.project_id:
        mandate_ids = _select_mandates(body.project_id).with_only_columns(Mandate.id)
        attempts = attempts.where(PaymentAttempt.mandate_id.in_(mandate_ids))
    attempt = get_one(attempts.order_by(PaymentAttempt.created_at.desc()).limit(1))
    _schedule_event(PaymentEvent(attempt.id, "returned", attempt.amount))
    return "", HTTPStatus.NO_CONTENT
