from flask import Blueprint

from dev.settings import DevSettings

blueprint = Blueprint("fake_payments", __name__)


class FakePaymentGateway:
    def __init__(self, settings: DevSettings) -> None:
        self.settings = settings
