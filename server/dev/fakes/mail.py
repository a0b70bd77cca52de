"""An outbox in Redis, in place of an SMTP server."""

import json
from typing import cast

import click
from flask import Blueprint
from flask_mail import Message

from plomada.core.redis import get_redis

OUTBOX_KEY = "dev:outbox"

blueprint = Blueprint("outbox", __name__)


class OutboxMailer:
    def send_message(self, message: Message) -> None:
        message.as_bytes()  # Raises for a header that an SMTP connection would refuse.
        record = {"to": message.recipients[0], "subject": message.subject, "body": message.body}
        get_redis().lpush(OUTBOX_KEY, json.dumps(record))
        click.echo(f"E-mail to {record['to']}: {record['subject']}\n{record['body']}")


@blueprint.get("/dev/outbox")
def list_sent_messages() -> list[dict[str, str]]:
    """Return the latest messages, newest first."""
    records = cast(list[str], get_redis().lrange(OUTBOX_KEY, 0, 199))
    return [json.loads(record) for record in records]
