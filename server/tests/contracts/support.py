from sqlalchemy import select

from dev.fakes.payments import DEBITS_KEY, SIGNATURE_HEADER, event_adapter
from plomada.budgets.models import BudgetKind
from plomada.contracts.gateway import PaymentEvent
from plomada.contracts.models import PaymentAttempt
from plomada.contracts.tasks import get_gateway
from plomada.core.database import db
from plomada.core.redis import get_redis
from plomada.money_entries.models import MoneyEntry
from tests.budgets.factories import create_budget

WEBHOOK_PATH = "/payment-webhooks"
IBAN = "ES48 2100 0418 4702 0005 4821"


def build_webhook(event):
    """Return the `ApiClient` options that deliver `event` with a valid signature."""
    body = event_adapter.dump_json(event)
    return {"data": body, "headers": {SIGNATURE_HEADER: get_gateway().sign_body(body)}}


def send_event(api, event):
    return api.post(WEBHOOK_PATH, **build_webhook(event))


def send_outcome(api, attempt, status):
    return send_event(api, PaymentEvent(attempt.id, status, attempt.amount))


def post_action(api, milestone, action, json=None):
    return api.post(f"/milestones/{milestone.id}/{action}", json)


def record_payment(api, milestone, amount, **fields):
    body = {"amount": amount, "date": "2026-03-02", "method": "transfer"} | fields
    return post_action(api, milestone, "payments", body)


def list_attempts(milestone):
    attempts = select(PaymentAttempt).where(PaymentAttempt.milestone_id == milestone.id)
    return db.session.scalars(attempts.order_by(PaymentAttempt.created_at)).all()


def start_debit(contractor, holder, milestone):
    post_action(contractor, milestone, "request")
    post_action(holder, milestone, "approve")
    return list_attempts(milestone)[-1]


def list_entries(project):
    entries = select(MoneyEntry).where(MoneyEntry.project_id == project.id)
    return db.session.scalars(entries.order_by(MoneyEntry.created_at)).all()


def list_entry_amounts(project):
    return [str(entry.amount) for entry in list_entries(project)]


def list_debited_amounts():
    """Return what the fake bank was asked to debit."""
    return get_redis().hvals(DEBITS_KEY)


def create_change_order(project, amount, **fields):
    """Create a draft with no VAT, which is a deduction if `amount` is negative."""
    line = {"qty": "-1" if amount < 0 else "1", "unitPrice": str(abs(amount)), "vatPct": "0"}
    return create_budget(project, lines=[line], kind=BudgetKind.CHANGE_ORDER, **fields)


def send_budget(api, budget):
    return api.post(f"/budgets/{budget.id}/send", {"revision": budget.revision})


def approve_budget(api, budget):
    return api.post(f"/portal/budgets/{budget.id}/approve")
