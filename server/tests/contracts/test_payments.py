import uuid
from datetime import date

from tests.contracts.factories import create_approved_budget, create_contract
from tests.contracts.support import (
    list_entries,
    list_entry_amounts,
    post_action,
    record_payment,
    send_outcome,
)
from tests.support.api import send_concurrently


def reverse_payment(api, milestone, payment_id):
    return post_action(api, milestone, f"payments/{payment_id}/reverse")


def test_whole_payment_pays_the_milestone_with_one_dated_entry(contractor, project, milestone):
    response = record_payment(contractor, milestone, "400")

    assert response.json["state"] == "paid"
    assert [(entry.amount, entry.date) for entry in list_entries(project)] == [
        (400, date(2026, 3, 2))
    ]


def test_partial_payment_keeps_the_state(contractor, milestone):
    post_action(contractor, milestone, "request")

    body = record_payment(contractor, milestone, "150").json

    assert (body["state"], body["balance"]) == ("requested", "250.00")


def test_income_takes_its_share_of_the_vat(contractor, project):
    budget = create_approved_budget(project, "1000", vat_pct="21")
    milestone = create_contract(project, ["1210"], budget).milestones[0]

    record_payment(contractor, milestone, "363")

    assert list_entries(project)[0].vat_amount == 63


def test_more_than_the_balance_is_refused(contractor, milestone):
    response = record_payment(contractor, milestone, "400.01")

    assert response.json["fieldErrors"] == {"amount": "Only €400.00 is left to pay."}


def test_future_date_is_refused(contractor, milestone):
    response = record_payment(contractor, milestone, "10", date="2099-01-01")

    assert response.json["code"] == "future_payment"


def test_debit_cannot_be_recorded_by_hand(contractor, milestone):
    assert record_payment(contractor, milestone, "10", method="debit").status_code == 422


def test_repeated_id_records_one_payment(contractor, project, milestone):
    payment_id = str(uuid.uuid4())

    responses = [record_payment(contractor, milestone, "400", id=payment_id) for _ in range(2)]

    assert [response.status_code for response in responses] == [200, 200]
    assert list_entry_amounts(project) == ["400.00"]


def test_repeated_id_with_another_amount_is_refused(contractor, milestone):
    payment_id = str(uuid.uuid4())
    record_payment(contractor, milestone, "100", id=payment_id)

    response = record_payment(contractor, milestone, "150", id=payment_id)

    assert response.json["message"] == "This payment was already recorded, for €100.00."


def test_concurrent_payments_cannot_exceed_the_balance(contractor, project, milestone):
    body = {"amount": "300", "date": "2026-03-02", "method": "cash"}

    send_concurrently(*[(contractor, "POST", f"/milestones/{milestone.id}/payments", body)] * 4)

    assert list_entry_amounts(project) == ["300.00"]


def test_collecting_milestone_takes_no_payment(contractor, milestone, attempt):
    assert record_payment(contractor, milestone, "10").status_code == 409


def test_reversal_adds_a_negative_entry_and_reopens_the_milestone(contractor, project, milestone):
    payment_id = record_payment(contractor, milestone, "400").json["payments"][0]["id"]

    response = reverse_payment(contractor, milestone, payment_id)

    assert response.json["state"] == "pending"
    assert list_entry_amounts(project) == ["400.00", "-400.00"]


def test_payment_is_reversed_once(contractor, milestone):
    payment_id = record_payment(contractor, milestone, "400").json["payments"][0]["id"]
    reverse_payment(contractor, milestone, payment_id)

    assert reverse_payment(contractor, milestone, payment_id).status_code == 409


def test_no_payment_is_reversed_during_a_collection(contractor, member, milestone, mandate):
    payment_id = record_payment(contractor, milestone, "100").json["payments"][0]["id"]
    post_action(contractor, milestone, "request")
    post_action(member, milestone, "approve")

    assert reverse_payment(contractor, milestone, payment_id).status_code == 409
    assert milestone.paid_amount == 100


def test_contractor_cannot_reverse_a_debit(contractor, anonymous, milestone, attempt):
    send_outcome(anonymous, attempt, "succeeded")

    response = reverse_payment(contractor, milestone, attempt.id)

    assert response.json["code"] == "payment_not_reversible"
