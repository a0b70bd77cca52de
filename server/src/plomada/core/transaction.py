"""One commit per request or task, with side effects deferred until after it."""

import logging
from collections.abc import Callable

from kombu.exceptions import OperationalError as BrokerError
from redis import RedisError
from sqlalchemy import event
from sqlalchemy.orm import Session, SessionTransaction

from plomada.core.database import db

CALLBACKS_KEY = "after_commit_callbacks"

logger = logging.getLogger(__name__)


def call_after_commit(callback: Callable[[], object]) -> None:
    """Run `callback` after the next `commit_transaction`. A rollback discards it."""
    db.session.info.setdefault(CALLBACKS_KEY, []).append(callback)


def commit_transaction() -> None:
    callbacks = db.session.info.pop(CALLBACKS_KEY, [])
    db.session.commit()
    for callback in callbacks:
        try:
            callback()
        except (RedisError, BrokerError):
            # The write is committed, so the caller must still see a success.
            logger.exception("Redis is unavailable for an after-commit callback")


@event.listens_for(Session, "after_transaction_end")
def _discard_callbacks(session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is None:
        session.info.pop(CALLBACKS_KEY, None)
