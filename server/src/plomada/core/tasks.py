"""Celery set-up, and task publication that survives a broker outage."""

import uuid
from collections.abc import Callable
from datetime import timedelta
from typing import Any

from celery import Celery, Task, shared_task
from celery import current_app as current_celery_app
from flask import Flask
from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Mapped, mapped_column

from plomada.core.database import Base, CreationTime, PrimaryKey, db, get_current_time
from plomada.core.redis import REDIS_TIMEOUTS
from plomada.core.transaction import call_after_commit, commit_transaction

REPUBLISH_INTERVAL = timedelta(seconds=30)
DATABASE_RETRY_DELAY_SECONDS = 30
DATABASE_RETRY_COUNT = 120

_beat_schedule: dict[str, dict[str, Any]] = {}


class UnpublishedTask(Base):
    """A task that was committed with its transaction and that the broker has not accepted yet."""

    __tablename__ = "unpublished_tasks"

    id: Mapped[PrimaryKey]
    name: Mapped[str]
    arguments: Mapped[list[str]] = mapped_column(JSONB)
    created_at: Mapped[CreationTime]


def _publish_task(row_id: uuid.UUID, name: str, arguments: list[str]) -> None:
    current_celery_app.tasks[name].delay(*arguments)
    db.session.execute(delete(UnpublishedTask).where(UnpublishedTask.id == row_id))
    db.session.commit()


def enqueue_task(task: "Task[..., None]", *arguments: uuid.UUID | str) -> None:
    """Run `task` in a worker at least once if the transaction commits. Arguments become strings."""
    row_id, string_arguments = uuid.uuid4(), [str(argument) for argument in arguments]
    db.session.add(UnpublishedTask(id=row_id, name=task.name, arguments=string_arguments))
    call_after_commit(lambda: _publish_task(row_id, task.name, string_arguments))


def periodic_task(interval: timedelta) -> Callable[[Callable[[], None]], "Task[[], None]"]:
    """Declare a task that the scheduler runs every `interval`. Its next run is its only retry."""

    def decorate(function: Callable[[], None]) -> "Task[[], None]":
        name = f"{function.__module__}.{function.__name__}"
        _beat_schedule[name] = {"task": name, "schedule": interval}
        return shared_task(name=name, max_retries=0)(function)

    return decorate


@periodic_task(REPUBLISH_INTERVAL)
def republish_tasks() -> None:
    overdue_tasks = select(
        UnpublishedTask.id, UnpublishedTask.name, UnpublishedTask.arguments
    ).where(UnpublishedTask.created_at < get_current_time() - REPUBLISH_INTERVAL)
    for row in db.session.execute(overdue_tasks.order_by(UnpublishedTask.created_at)).all():
        _publish_task(*row)


def create_celery_app(app: Flask, redis_url: str, packages: list[str]) -> Celery:
    """Create the Celery app, with the tasks of the `tasks` module of each of `packages`."""

    class TransactionalTask(Task[..., None]):
        """Commits once, and runs again after a database outage or a deadlock."""

        default_retry_delay = DATABASE_RETRY_DELAY_SECONDS
        max_retries = DATABASE_RETRY_COUNT

        def __call__(self, *args: object, **kwargs: object) -> None:
            try:
                with app.app_context():
                    self.run(*args, **kwargs)
                    commit_transaction()
            except OperationalError as error:
                raise self.retry(exc=error) from error

    celery_app: Celery = Celery(app.name, broker=redis_url, task_cls=TransactionalTask)
    celery_app.autodiscover_tasks(packages, force=True)
    celery_app.conf.update(
        beat_schedule=_beat_schedule,
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        broker_transport_options={**REDIS_TIMEOUTS, "max_retries": 0, "visibility_timeout": 900},
        task_acks_late=True,
        task_ignore_result=True,
        task_publish_retry=False,
        task_reject_on_worker_lost=True,
        worker_prefetch_multiplier=1,
    )
    celery_app.set_default()
    return celery_app
