from dataclasses import replace
from unittest.mock import Mock

import pytest

from dev.fakes.payments import CANCELLED_MANDATES_KEY
from plomada.contracts.gateway import GatewayRefusalError, GatewayUnavailableError, MandateEvent
from plomada.contracts.mandates import cancel_user_mandates
from plomada.contracts.models import MandateStatus, MilestoneState
from plomada.contracts.tasks import cancel_gateway_mandate, get_gateway
from plomada.core.redis import get_redis
from plomada.services import get_services
from tests.account.factories import request_deletion
from tests.contracts.factories import create_mandate
from tests.contracts.support import (
    IBAN,
    WEBHOOK_PATH,
    list_attempts,
    list_debited_amounts,
    post_action,
    record_payment,
    send_event,
    send_outcome,
)
from tests.support.api import ApiClient
from tests.support.factories import create_member


def post_mandate(api, project, iban=IBAN):
    return api.post(f"/projects/{project.id}/mandate", {"holderName": "Elena Soler", "iban": iban})


@pytest.fixture
def pending_mandate(contract, member):
    return create_mandate(contract, member.user, MandateStatus.PENDING)


@pytest.fixture
def no_gateway(app, monkeypatch):
    monkeypatch.setitem(app.extensions, "services", replace(get_services(), payment_gateway=None))


def test_new_mandate_is_pending_and_shows_its_last_digits(member, project, contract):
    body = post_mandate(member, project).json

    assert (body["mandateStatus"], body["mandateLastDigits"]) == ("pending", "4821")


def test_invalid_iban_is_a_field_error(member, project, contract):
    assert list(post_mandate(member, project, "ES00 1234").json["fieldErrors"]) == ["iban"]


def test_holder_has_one_open_mandate(member, project, mandate):
    assert post_mandate(member, project).json["code"] == "mandate_exists"


@pytest.mark.parametrize(
    ("error", "expected_status"), [(GatewayRefusalError, 422), (GatewayUnavailableError, 503)]
)
def test_gateway_error_stores_no_mandate(
    member, project, contract, monkeypatch, error, expected_status
):
    monkeypatch.setattr(get_gateway(), "create_mandate", Mock(side_effect=error))

    assert post_mandate(member, project).status_code == expected_status
    assert contract.mandates == []


def test_member_does_not_see_a_partners_mandate(app, project, mandate):
    partner = ApiClient(app, create_member(project))

    assert partner.get(f"/projects/{project.id}/contract").json["mandateStatus"] == "none"


def test_activation_collects_what_the_holder_approved(
    contractor, member, milestone, pending_mandate
):
    post_action(contractor, milestone, "request")
    post_action(member, milestone, "approve")
    assert list_debited_amounts() == []

    send_event(member, MandateEvent(pending_mandate.id, "active"))

    assert list_debited_amounts() == ["400.00"]


def test_debit_never_exceeds_the_approved_amount(contractor, member, milestone, pending_mandate):
    payment_id = record_payment(contractor, milestone, "100").json["payments"][0]["id"]
    post_action(contractor, milestone, "request")
    post_action(member, milestone, "approve")
    post_action(contractor, milestone, f"payments/{payment_id}/reverse")

    send_event(member, MandateEvent(pending_mandate.id, "active"))
    send_outcome(member, list_attempts(milestone)[0], "succeeded")

    assert list_debited_amounts() == ["300.00"]
    assert (milestone.state, milestone.balance) == (MilestoneState.PENDING, 100)


def test_late_activation_does_not_reopen_a_cancelled_mandate(member, project, pending_mandate):
    member.delete(f"/projects/{project.id}/mandate")

    send_event(member, MandateEvent(pending_mandate.id, "active"))

    assert pending_mandate.status is MandateStatus.CANCELLED


def test_cancellation_reaches_the_gateway(member, project, mandate):
    member.delete(f"/projects/{project.id}/mandate")

    assert get_redis().smembers(CANCELLED_MANDATES_KEY) == {mandate.reference}


def test_cancellation_is_retried_after_a_gateway_outage(mandate, monkeypatch):
    cancel_mandate = Mock(side_effect=[GatewayUnavailableError, None])
    monkeypatch.setattr(get_gateway(), "cancel_mandate", cancel_mandate)
    monkeypatch.setitem(cancel_gateway_mandate.app.conf, "task_eager_propagates", False)

    cancel_gateway_mandate.delay(mandate.reference)

    assert cancel_mandate.call_count == 2


def test_revoking_access_cancels_the_mandate(contractor, member, project, mandate):
    contractor.delete(f"/projects/{project.id}/members/{member.user.id}")

    assert mandate.status is MandateStatus.CANCELLED


@pytest.mark.parametrize("party", ["contractor", "member"])
def test_either_partys_mandates_can_be_cancelled(request, mandate, party):
    cancel_user_mandates(request.getfixturevalue(party).user)

    assert mandate.status is MandateStatus.CANCELLED


@pytest.mark.usefixtures("no_gateway")
class TestWithoutGateway:
    def test_debit_is_not_offered(self, member, project, contract):
        assert member.get(f"/projects/{project.id}/contract").json["isDebitAvailable"] is False
        assert post_mandate(member, project).json["code"] == "debit_unavailable"

    def test_approved_milestone_waits_for_a_transfer(self, contractor, member, milestone, mandate):
        post_action(contractor, milestone, "request")

        assert post_action(member, milestone, "approve").json["state"] == "approved"

    def test_webhook_does_not_exist(self, anonymous):
        assert anonymous.post(WEBHOOK_PATH, {}).status_code == 404


def test_contractor_who_requested_deletion_takes_no_mandate(contractor, member, project, contract):
    request_deletion(contractor)

    assert post_mandate(member, project).json["code"] == "debit_unavailable"
