"""The interface to a direct debit provider. See docs/payment-gateway.md."""

import uuid
from dataclasses import dataclass
from decimal import Decimal
from typing import Literal, Protocol

from werkzeug.datastructures import Headers


@dataclass(frozen=True)
class MandateEvent:
    mandate_id: uuid.UUID
    status: Literal["active", "failed", "cancelled"]


@dataclass(frozen=True)
class PaymentEvent:
    attempt_id: uuid.UUID
    status: Literal["succeeded", "failed", "returned"]
    amount: Decimal


GatewayEvent = MandateEvent | PaymentEvent


class GatewayRefusalError(Exception):
    """The provider rejected the call for good, and created nothing."""


class GatewayUnavailableError(Exception):
    """The call's outcome is unknown, so it may be repeated with the same ID."""


class InvalidWebhookError(Exception):
    """The webhook's signature or body is invalid."""


class PaymentGateway(Protocol):
    def create_mandate(self, mandate_id: uuid.UUID, holder_name: str, iban: str) -> str:
        """Return the provider's reference. A `MandateEvent` reports the outcome later."""

    def cancel_mandate(self, mandate_reference: str) -> None:
        """Cancel the mandate. A repeated call succeeds."""

    def collect_payment(
        self, attempt_id: uuid.UUID, mandate_reference: str, amount: Decimal, description: str
    ) -> None:
        """Debit `amount` euros once per `attempt_id`. A `PaymentEvent` reports the outcome."""

    def parse_webhook(self, body: bytes, headers: Headers) -> GatewayEvent | None:
        """Verify the signature and return the event, or None if its type is irrelevant."""
