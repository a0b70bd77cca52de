"""Random sequences of everything that two clients, a contractor and the gateway can do."""

import uuid
from decimal import Decimal

from hypothesis import settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)

from plomada.contracts.gateway import MandateEvent
from plomada.contracts.models import MilestoneState
from tests.contracts import support
from tests.contracts.factories import create_contract, create_mandate
from tests.support.api import ApiClient
from tests.support.factories import create_member, create_project

indexes = st.integers(0, 5)
amounts = st.sampled_from(["0.01", "150", "250", "400", "600"]).map(Decimal)


def select_item(items, index):
    return items[index % len(items)]


class ContractMachine(RuleBasedStateMachine):
    def __init__(self, contractor):
        super().__init__()
        self.contractor = contractor
        self.project = create_project(contractor.user.company)
        self.contract = create_contract(self.project)
        self.clients = [ApiClient(contractor.app, create_member(self.project)) for _ in range(2)]
        create_mandate(self.contract, self.clients[0].user)
        # Maps a milestone's ID to the client and balance of its unused approval.
        self.approvals = {}
        self.attempts = []

    def check_response(self, response):
        assert response.status_code < 300 or response.status_code in (409, 422), response.json
        return response.status_code < 300

    def send_action(self, api, index, action, body=None):
        milestone = select_item(self.contract.milestones, index)
        is_accepted = self.check_response(support.post_action(api, milestone, action, body))
        if is_accepted and action == "approve":
            self.approvals[milestone.id] = (api.user.id, milestone.balance)
        elif is_accepted and action == "cancel-request":
            self.approvals.pop(milestone.id, None)

    def list_payments(self):
        return [payment for item in self.contract.milestones for payment in item.payments]

    @rule(index=indexes, client_index=indexes)
    def request_and_approve(self, index, client_index):
        self.send_action(self.contractor, index, "request")
        self.send_action(select_item(self.clients, client_index), index, "approve")

    @rule(index=indexes, action=st.sampled_from(["request", "cancel-request"]))
    def change_request(self, index, action):
        self.send_action(self.contractor, index, action)

    @rule(index=indexes, client_index=indexes, action=st.sampled_from(["approve", "dispute"]))
    def answer_request(self, index, client_index, action):
        self.send_action(select_item(self.clients, client_index), index, action, {"reason": "No"})

    @rule(index=indexes, amount=amounts)
    def record_payment(self, index, amount):
        milestone = select_item(self.contract.milestones, index)
        self.check_response(support.record_payment(self.contractor, milestone, str(amount)))

    @precondition(list_payments)
    @rule(index=indexes)
    def reverse_payment(self, index):
        payment = select_item(self.list_payments(), index)
        action = f"payments/{payment.id}/reverse"
        self.check_response(support.post_action(self.contractor, payment.milestone, action))

    @precondition(lambda self: self.attempts)
    @rule(index=indexes, status=st.sampled_from(["succeeded", "failed", "returned"]))
    def deliver_outcome(self, index, status):
        attempt = select_item(self.attempts[::-1], index)
        self.check_response(support.send_outcome(self.contractor, attempt, status))

    @rule(client_index=indexes, should_replace=st.booleans())
    def cancel_mandate(self, client_index, should_replace):
        client = select_item(self.clients, client_index)
        path = f"/projects/{self.project.id}/mandate"
        self.check_response(client.delete(path))
        if should_replace:
            body = client.post(path, {"holderName": "Elena", "iban": support.IBAN}).json
            event = MandateEvent(uuid.UUID(body["mandateId"]), "active")
            self.check_response(support.send_event(client, event))

    @rule(amount=amounts, sign=st.sampled_from([1, -1]))
    def agree_change_order(self, amount, sign):
        # At least one milestone stays, for the other rules to act on.
        if self.contract.total + sign * amount <= 0:
            return
        change_order = support.create_change_order(self.project, sign * amount)
        if self.check_response(support.send_budget(self.contractor, change_order)):
            self.check_response(support.approve_budget(self.clients[0], change_order))
        # A deduction may delete a milestone, and its failed attempts with it.
        self.attempts = [
            attempt for item in self.contract.milestones for attempt in support.list_attempts(item)
        ]

    @invariant()
    def milestones_sum_to_the_total(self):
        assert sum(item.amount for item in self.contract.milestones) == self.contract.total

    @invariant()
    def income_equals_payments_less_reversals(self):
        entries = support.list_entries(self.project)
        for milestone in self.contract.milestones:
            income = sum(entry.amount for entry in entries if entry.milestone_id == milestone.id)
            paid = sum(item.amount for item in milestone.payments if item.reversed_at is None)
            assert income == paid == milestone.paid_amount
            assert (milestone.state is MilestoneState.PAID) == (milestone.balance == 0)

    @invariant()
    def each_debit_uses_one_approval_by_the_holder(self):
        for milestone in self.contract.milestones:
            for attempt in support.list_attempts(milestone):
                if attempt not in self.attempts:
                    approver_id, approved_amount = self.approvals.pop(milestone.id)
                    assert attempt.mandate.holder_id == approver_id
                    assert attempt.amount <= approved_amount
                    self.attempts.append(attempt)


def test_invariants_hold_over_random_sequences(contractor, held_tasks):
    run_state_machine_as_test(
        lambda: ContractMachine(contractor),
        settings=settings(max_examples=15, stateful_step_count=20),
    )
