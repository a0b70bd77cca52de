import uuid
from concurrent.futures import ThreadPoolExecutor
from decimal import Decimal

import pytest

from dev.fakes.payments import SIGNATURE_HEADER
from plomada.contracts.gateway import PaymentEvent
from plomada.contracts.models import MilestoneState
from plomada.core.database import db
from tests.contracts.support import (
    WEBHOOK_PATH,
    build_webhook,
    list_entry_amounts,
    send_event,
    send_outcome,
    start_debit,
)
from tests.notifications.factories import list_notification_titles


def test_confirmation_pays_the_milestone_with_one_entry(anonymous, project, milestone, attempt):
    send_outcome(anonymous, attempt, "succeeded")

    assert milestone.state is MilestoneState.PAID
    assert list_entry_amounts(project) == ["400.00"]


def test_outcome_notifies_both_parties(anonymous, contractor, member, attempt):
    send_outcome(anonymous, attempt, "failed")

    titles = [list_notification_titles(api.user)[-1] for api in (contractor, member)]
    assert titles == ["Payment failed", "Payment failed"]


def test_twenty_concurrent_deliveries_yield_one_entry(anonymous, project, attempt):
    webhook = build_webhook(PaymentEvent(attempt.id, "succeeded", attempt.amount))
    db.session.commit()

    with ThreadPoolExecutor(20) as executor:
        responses = list(
            executor.map(lambda _: anonymous.send("POST", WEBHOOK_PATH, **webhook), range(20))
        )

    assert {response.status_code for response in responses} == {204}
    assert list_entry_amounts(project) == ["400.00"]


@pytest.mark.parametrize("headers", [{}, {SIGNATURE_HEADER: "0" * 64}, {SIGNATURE_HEADER: "ñ"}])
def test_bad_signature_changes_nothing(anonymous, milestone, attempt, headers):
    webhook = build_webhook(PaymentEvent(attempt.id, "succeeded", attempt.amount))

    response = anonymous.post(WEBHOOK_PATH, **webhook | {"headers": headers})

    assert (response.status_code, milestone.state) == (400, MilestoneState.COLLECTING)


def test_unknown_attempt_changes_nothing(anonymous, milestone, attempt):
    response = send_event(anonymous, PaymentEvent(uuid.uuid4(), "succeeded", attempt.amount))

    assert (response.status_code, milestone.state) == (404, MilestoneState.COLLECTING)


def test_wrong_amount_changes_nothing(anonymous, milestone, attempt):
    response = send_event(anonymous, PaymentEvent(attempt.id, "succeeded", Decimal("399.99")))

    assert (response.status_code, milestone.state) == (422, MilestoneState.COLLECTING)


@pytest.mark.parametrize(
    ("statuses", "expected_state", "expected_amounts"),
    [
        (["failed"], "failed", []),
        (["failed", "succeeded", "returned"], "failed", []),
        (["succeeded", "failed"], "paid", ["400.00"]),
        (["succeeded", "returned"], "failed", ["400.00", "-400.00"]),
        (["returned", "succeeded"], "failed", ["400.00", "-400.00"]),
        (["succeeded", "returned", "succeeded", "returned"], "failed", ["400.00", "-400.00"]),
    ],
)
def test_events_only_move_an_attempt_forward(
    anonymous, project, milestone, attempt, statuses, expected_state, expected_amounts
):
    for status in statuses:
        send_outcome(anonymous, attempt, status)

    assert (milestone.state, list_entry_amounts(project)) == (expected_state, expected_amounts)


def test_old_failure_does_not_touch_a_newer_attempt(contractor, member, milestone, attempt):
    send_outcome(member, attempt, "failed")
    start_debit(contractor, member, milestone)

    send_outcome(member, attempt, "failed")

    assert milestone.state is MilestoneState.COLLECTING


def test_failed_milestone_is_collected_after_a_new_request(
    anonymous, contractor, member, project, milestone, attempt
):
    send_outcome(anonymous, attempt, "failed")

    send_outcome(anonymous, start_debit(contractor, member, milestone), "succeeded")

    assert (milestone.state, list_entry_amounts(project)) == (MilestoneState.PAID, ["400.00"])
