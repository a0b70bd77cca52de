"""E-mail delivery."""

import smtplib
import ssl
from typing import Protocol

from flask import current_app
from flask_mail import Connection, Message

SMTP_TIMEOUT_SECONDS = 15


class Mailer(Protocol):
    def send_message(self, message: Message) -> None:
        """Raises `OSError` if the message was not accepted."""


class _VerifiedConnection(Connection):
    """Flask-Mail's own connection has no timeout and verifies no certificate."""

    def configure_host(self) -> smtplib.SMTP:
        host = smtplib.SMTP(self.mail.server, self.mail.port, timeout=SMTP_TIMEOUT_SECONDS)
        if self.mail.use_tls:
            host.starttls(context=ssl.create_default_context())
        if self.mail.username and self.mail.password:
            host.login(self.mail.username, self.mail.password)
        return host


class SmtpMailer:
    """Sends through the server in Flask-Mail's `MAIL_*` configuration."""

    def send_message(self, message: Message) -> None:
        with _VerifiedConnection(current_app.extensions["mail"]) as connection:
            connection.send(message)
