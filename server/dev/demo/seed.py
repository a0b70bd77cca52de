"""Deterministic demo data, dated relative to today."""

from sqlalchemy import delete, text

from dev.demo.budgets import seed_budgets
from dev.demo.catalogue import seed_catalogue
from dev.demo.contracts import seed_contracts
from dev.demo.estimates import seed_estimates
from dev.demo.firm import seed_firm
from dev.demo.messages import seed_messages
from dev.demo.money_entries import seed_money_entries
from dev.demo.notifications import seed_notifications
from dev.demo.purchases import seed_purchases
from dev.demo.reports import seed_reports
from dev.demo.training import seed_training
from plomada.core.database import db
from plomada.core.tasks import UnpublishedTask

FEATURE_SEEDERS = [
    seed_training,
    seed_catalogue,
    seed_estimates,
    seed_budgets,
    seed_contracts,
    seed_money_entries,
    seed_purchases,
    seed_reports,
    seed_messages,
    seed_notifications,
]


def seed_demo_data() -> None:
    firm = seed_firm()
    for seed_feature in FEATURE_SEEDERS:
        seed_feature(firm)
        db.session.flush()

    # The demo's history sends no push or e-mail.
    db.session.execute(delete(UnpublishedTask))
    db.session.execute(text("ANALYZE"))
    db.session.commit()
