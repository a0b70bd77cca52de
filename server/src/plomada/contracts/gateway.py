"""The interface to a direct debit provider."""

from typing import Protocol


class PaymentGateway(Protocol):
    pass
