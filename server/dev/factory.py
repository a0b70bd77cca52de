"""Wires the fakes into the application factory, for the dev server and the tests."""

from flask import Flask
from flask_cors import CORS

from dev.demo import product_images
from dev.fakes import mail, payments
from dev.fakes.push import FakePushSender
from dev.fakes.storage import DiskStorage
from dev.settings import DevSettings
from plomada.app import create_app
from plomada.services import Services
from plomada.sockets import SocketOptions


def create_dev_app(settings: DevSettings) -> Flask:
    storage = DiskStorage(settings)
    services = Services(
        storage=storage,
        mailer=mail.OutboxMailer(),
        push_sender=FakePushSender(),
        payment_gateway=payments.FakePaymentGateway(settings),
    )
    app = create_app(settings, services, SocketOptions(extra_origins=(settings.preview_origin,)))
    CORS(app, origins=[settings.preview_origin], max_age=3600)
    app.register_blueprint(storage.create_blueprint())
    app.register_blueprint(mail.blueprint)
    app.register_blueprint(payments.blueprint)
    app.register_blueprint(product_images.blueprint)
    return app
