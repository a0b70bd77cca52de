import pytest

from plomada.contracts.models import MilestoneState
from tests.contracts.support import (
    list_attempts,
    post_action,
    record_payment,
)
from tests.notifications.factories import list_notification_titles

REASON = {"reason": "The grout is cracked."}
EXPECTED_TARGETS = {
    "request": {"pending": "requested", "failed": "requested", "disputed": "requested"},
    "cancel-request": dict.fromkeys(["requested", "disputed", "approved", "failed"], "pending"),
    "approve": {"requested": "approved", "disputed": "approved"},
    "dispute": {"requested": "disputed"},
}


@pytest.mark.parametrize("action", EXPECTED_TARGETS)
def test_action_is_allowed_only_from_its_states(contractor, member, milestone, action):
    api = member if action in ("approve", "dispute") else contractor
    targets = {}

    for state in MilestoneState:
        milestone.state = state
        response = post_action(api, milestone, action, REASON)
        if response.status_code != 409:
            targets[state] = response.json["state"]

    assert targets == EXPECTED_TARGETS[action]


def test_contractor_cannot_approve(contractor, milestone):
    post_action(contractor, milestone, "request")

    assert post_action(contractor, milestone, "approve").status_code == 403


def test_other_tenants_reach_no_milestone(other_contractor, non_member, milestone):
    assert post_action(other_contractor, milestone, "request").status_code == 404
    assert post_action(non_member, milestone, "approve").status_code == 404


def test_each_role_gets_its_own_actions(contractor, member, project, milestone):
    contractor_actions = post_action(contractor, milestone, "request").json["actions"]
    client_actions = member.get(f"/projects/{project.id}/contract").json["milestones"][0]["actions"]

    assert contractor_actions == ["cancel_request", "record_payment", "reverse_payment"]
    assert client_actions == ["approve", "dispute"]


def test_dispute_needs_a_reason(contractor, member, milestone):
    post_action(contractor, milestone, "request")

    response = post_action(member, milestone, "dispute", {"reason": " "})

    assert list(response.json["fieldErrors"]) == ["reason"]


def test_dispute_collects_nothing(contractor, member, milestone, mandate):
    post_action(contractor, milestone, "request")

    post_action(member, milestone, "dispute", REASON)

    assert list_attempts(milestone) == []


def test_history_names_who_did_what(contractor, member, milestone):
    post_action(contractor, milestone, "request")

    events = post_action(member, milestone, "dispute", REASON).json["events"]

    assert [(event["action"], event["actorName"], event["reason"]) for event in events] == [
        ("request", "Test contractor", None),
        ("dispute", "Test client", "The grout is cracked."),
    ]


def test_each_change_notifies_the_other_party(contractor, member, milestone):
    post_action(contractor, milestone, "request")
    post_action(member, milestone, "approve")

    assert list_notification_titles(member.user) == ["Payment requested"]
    assert list_notification_titles(contractor.user) == ["Payment approved"]


def test_change_reaches_the_project_room(contractor, member, project, milestone, connect_socket):
    socket = connect_socket(member.token)

    post_action(contractor, milestone, "request")

    assert socket.wait_for_event("milestone:updated") == {"projectId": str(project.id)}


def test_approval_of_an_outdated_balance_is_refused(contractor, member, milestone):
    post_action(contractor, milestone, "request")
    record_payment(contractor, milestone, "100")

    response = post_action(member, milestone, "approve?expectedBalance=400.00")

    assert response.json["code"] == "milestone_changed"


def test_cancelling_the_project_cancels_open_requests(contractor, project, milestone):
    post_action(contractor, milestone, "request")

    contractor.post(f"/projects/{project.id}/cancel")

    assert milestone.state is MilestoneState.PENDING


def test_cancelled_project_owes_nothing(contractor, project, contract):
    contractor.post(f"/projects/{project.id}/cancel")

    assert contractor.get(f"/projects/{project.id}/contract").json["outstandingAmount"] == "0.00"


def test_cancelled_project_takes_payments_but_no_requests(contractor, project, milestone):
    contractor.post(f"/projects/{project.id}/cancel")

    assert post_action(contractor, milestone, "request").status_code == 409
    assert record_payment(contractor, milestone, "400").json["state"] == "paid"
