"""The external services that an entry point passes to `create_app`."""

from dataclasses import dataclass
from typing import cast

from flask import current_app

from plomada.contracts.gateway import PaymentGateway
from plomada.core.mail import Mailer
from plomada.core.storage import ObjectStorage
from plomada.notifications.push import PushSender
from plomada.settings import Settings


@dataclass(frozen=True)
class Services:
    storage: ObjectStorage
    mailer: Mailer
    push_sender: PushSender
    payment_gateway: PaymentGateway | None


def get_services() -> Services:
    return cast(Services, current_app.extensions["services"])


def get_settings() -> Settings:
    return cast(Settings, current_app.extensions["settings"])
