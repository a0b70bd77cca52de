"""Wires the real services into the application factory."""

import gc

from flask import Flask
from werkzeug.middleware.proxy_fix import ProxyFix

from plomada.app import create_app
from plomada.core.mail import SmtpMailer
from plomada.core.s3_storage import S3Settings, S3Storage
from plomada.notifications.push import SocketPushSender
from plomada.production.logs import configure_logging, register_request_logging
from plomada.production.settings import ProductionSettings
from plomada.services import Services
from plomada.sockets import SocketOptions


def create_production_app(socket_options: SocketOptions | None = None) -> Flask:
    """Raises `ValidationError`, naming the variable, if a setting is missing or weak."""
    configure_logging()
    settings = ProductionSettings()
    services = Services(
        storage=S3Storage(S3Settings()),
        mailer=SmtpMailer(),
        push_sender=SocketPushSender(),
        payment_gateway=None,
    )
    mail_config = {
        "MAIL_SERVER": settings.smtp_host,
        "MAIL_PORT": settings.smtp_port,
        "MAIL_USE_TLS": settings.smtp_use_tls,
        "MAIL_USERNAME": settings.smtp_username,
        "MAIL_PASSWORD": settings.smtp_password and settings.smtp_password.get_secret_value(),
    }
    app = create_app(settings, services, socket_options, mail_config)
    register_request_logging(app)
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=settings.proxy_count, x_proto=settings.proxy_count
    )
    # Otherwise each full collection, which a large response triggers, scans every imported module.
    gc.freeze()
    return app
