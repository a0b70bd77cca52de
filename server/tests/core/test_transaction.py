from datetime import timedelta
from unittest.mock import Mock

import time_machine
from kombu.exceptions import OperationalError
from sqlalchemy import exc, select

from plomada.auth.models import CodePurpose
from plomada.auth.tasks import send_email_code
from plomada.core.database import db, get_current_time
from plomada.core.tasks import republish_tasks
from plomada.core.transaction import call_after_commit, commit_transaction
from tests.support.outbox import list_messages_to


def test_rollback_discards_callbacks():
    calls = []
    db.session.execute(select(1))
    call_after_commit(lambda: calls.append("called"))

    db.session.rollback()
    commit_transaction()

    assert calls == []


def test_task_that_the_broker_refused_runs_later(anonymous, contractor, monkeypatch):
    def refuse_task(*_arguments):
        raise OperationalError

    email = contractor.user.email
    with monkeypatch.context() as patch:
        patch.setattr(send_email_code._get_current_object(), "delay", refuse_task)
        assert anonymous.post("/auth/reset-code", {"email": email}).status_code == 204

    with time_machine.travel(get_current_time() + timedelta(minutes=1)):
        republish_tasks()

    assert len(list_messages_to(email)) == 1


def test_task_that_loses_the_database_runs_again(contractor, monkeypatch):
    outage = exc.OperationalError("SELECT 1", {}, ConnectionError())
    monkeypatch.setattr("plomada.auth.tasks.issue_code", Mock(side_effect=[outage, "123456"]))
    db.session.commit()

    send_email_code.apply([str(contractor.user.id), CodePurpose.CONFIRM_EMAIL], throw=False)

    assert len(list_messages_to(contractor.user.email)) == 1
