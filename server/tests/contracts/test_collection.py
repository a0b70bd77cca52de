from datetime import timedelta
from unittest.mock import Mock

import pytest
import time_machine

from dev.fakes.payments import CANCELLED_MANDATES_KEY, WEBHOOK_DELAY, deliver_webhooks
from plomada.contracts.collection import has_collections_in_flight
from plomada.contracts.gateway import GatewayUnavailableError
from plomada.contracts.models import MilestoneState
from plomada.contracts.tasks import RESUME_INTERVAL, get_gateway, resume_collections, submit_attempt
from plomada.core.database import db
from plomada.core.redis import get_redis
from tests.contracts.support import (
    list_attempts,
    list_debited_amounts,
    post_action,
    record_payment,
    send_outcome,
    start_debit,
)
from tests.support.api import ApiClient, send_concurrently
from tests.support.factories import create_member


class WorkerKilledError(Exception):
    pass


def run_after(delay, task):
    db.session.commit()
    with time_machine.travel(delay + timedelta(seconds=1)):
        task()


@pytest.fixture
def unsubmitted_attempt(app, contractor, member, milestone, mandate):
    """An attempt whose task no worker has run."""
    app.extensions["celery"].conf.task_always_eager = False
    attempt = start_debit(contractor, member, milestone)
    app.extensions["celery"].conf.task_always_eager = True
    return attempt


def test_approval_with_a_mandate_starts_the_debit(milestone, attempt):
    assert (milestone.state, list_debited_amounts()) == (MilestoneState.COLLECTING, ["400.00"])


def test_debit_takes_only_the_unpaid_balance(contractor, member, milestone, mandate):
    record_payment(contractor, milestone, "150")

    start_debit(contractor, member, milestone)

    assert list_debited_amounts() == ["250.00"]


def test_approval_never_debits_another_members_mandate(
    app, contractor, project, milestone, mandate
):
    partner = ApiClient(app, create_member(project))
    post_action(contractor, milestone, "request")

    response = post_action(partner, milestone, "approve")

    assert (response.json["state"], list_debited_amounts()) == ("approved", [])


def test_concurrent_approvals_start_one_debit(contractor, member, milestone, mandate, held_tasks):
    post_action(contractor, milestone, "request")

    send_concurrently(*[(member, "POST", f"/milestones/{milestone.id}/approve")] * 4)

    assert len(list_attempts(milestone)) == 1


def test_lost_task_is_resumed(unsubmitted_attempt):
    assert list_debited_amounts() == []

    run_after(RESUME_INTERVAL, resume_collections)

    assert list_debited_amounts() == ["400.00"]


def test_crash_after_the_gateway_call_repeats_the_same_key(unsubmitted_attempt, monkeypatch):
    collect_payment = get_gateway().collect_payment

    def collect_then_crash(*arguments):
        collect_payment(*arguments)
        raise WorkerKilledError

    with monkeypatch.context() as patch:
        patch.setattr(get_gateway(), "collect_payment", collect_then_crash)
        with pytest.raises(WorkerKilledError):
            submit_attempt(str(unsubmitted_attempt.id))

    run_after(RESUME_INTERVAL, resume_collections)

    assert list_debited_amounts() == ["400.00"]
    assert unsubmitted_attempt.submitted_at is not None


def test_gateway_outage_keeps_the_collection_open(milestone, unsubmitted_attempt, monkeypatch):
    monkeypatch.setattr(get_gateway(), "collect_payment", Mock(side_effect=GatewayUnavailableError))

    with pytest.raises(GatewayUnavailableError):
        submit_attempt(str(unsubmitted_attempt.id))

    db.session.commit()
    assert milestone.state is MilestoneState.COLLECTING


def test_submitted_attempt_is_not_resumed(attempt, monkeypatch):
    collect_payment = Mock()
    monkeypatch.setattr(get_gateway(), "collect_payment", collect_payment)

    run_after(RESUME_INTERVAL, resume_collections)

    collect_payment.assert_not_called()


def test_gateway_refusal_fails_the_milestone(milestone, mandate, unsubmitted_attempt):
    get_redis().sadd(CANCELLED_MANDATES_KEY, mandate.reference)

    run_after(RESUME_INTERVAL, resume_collections)

    assert milestone.state is MilestoneState.FAILED


def test_collection_is_in_flight_for_both_parties_until_it_settles(contractor, member, attempt):
    users = (contractor.user, member.user)
    assert all(map(has_collections_in_flight, users))

    send_outcome(member, attempt, "succeeded")

    assert not any(map(has_collections_in_flight, users))


@pytest.mark.usefixtures("server_url")
class TestFakeGateway:
    def test_confirms_through_the_webhook(self, milestone, attempt):
        run_after(WEBHOOK_DELAY, deliver_webhooks)

        assert milestone.state is MilestoneState.PAID

    def test_fails_when_set_to(self, app, contractor, member, project, milestone, mandate):
        db.session.commit()
        body = {"outcome": "fail", "projectId": str(project.id)}
        app.test_client().put("/dev/payment-outcome", json=body)
        start_debit(contractor, member, milestone)

        run_after(WEBHOOK_DELAY, deliver_webhooks)

        assert milestone.state is MilestoneState.FAILED

    def test_returns_the_last_debit(self, app, milestone, attempt):
        run_after(WEBHOOK_DELAY, deliver_webhooks)
        app.test_client().post("/dev/returned-debits", json={})

        run_after(WEBHOOK_DELAY, deliver_webhooks)

        assert (milestone.state, milestone.paid_amount) == (MilestoneState.FAILED, 0)
