"""Contracts whose history is replayed through the real services, on past dates."""

import uuid
from datetime import date, timedelta
from decimal import Decimal

import time_machine
from sqlalchemy import delete, select

from dev.demo.firm import DemoFirm, ProjectPlan, get_time_on
from dev.logins import PASSWORD
from plomada.auth.models import Role, User
from plomada.auth.service import create_user
from plomada.budgets.models import BudgetKind
from plomada.contracts.attempts import confirm_attempt
from plomada.contracts.change_orders import apply_change_order
from plomada.contracts.milestones import approve_milestone, dispute_milestone, request_milestone
from plomada.contracts.models import Contract, Mandate, MandateStatus, Milestone, PaymentAttempt
from plomada.contracts.payments import record_payment
from plomada.contracts.schemas import MilestoneRequest, NewContractRequest, RecordPaymentRequest
from plomada.contracts.service import create_contract, find_approved_budget
from plomada.core.arithmetic import round_money
from plomada.core.database import db, get_one
from plomada.notifications.models import Notification, NotificationCategory
from plomada.projects.models import Project, ProjectMember, ProjectStatus

# Each milestone's title, percentage of the total, and the percent complete at which it is due.
SCHEDULES = {
    "flat": [("On signing", 30, 0), ("First fix complete", 20, 55), ("Tiling complete", 20, 75), ("Handover", 30, 100)],
    "kitchen": [("On signing", 40, 0), ("Units fitted", 40, 60), ("Worktop and appliances", 20, 100)],
    "bathroom": [("On signing", 30, 0), ("Tiling complete", 40, 60), ("Handover", 30, 100)],
    "painting": [("On signing", 50, 0), ("Handover", 50, 100)],
}  # fmt: skip
PROJECT_WITHOUT_CONTRACT = "Campanar painting"
DISPUTE_REASON = "The worktop has a chip beside the sink. I will approve once it is repaired."


def _travel_to(day: date, hour: int = 10) -> time_machine.travel:
    return time_machine.travel(get_time_on(day, hour))


def _create_contract(project: Project, plan: ProjectPlan, total: Decimal) -> Contract:
    schedule = SCHEDULES[plan.job_type]
    amounts = [round_money(total * percentage / 100) for _, percentage, _ in schedule[:-1]]
    amounts.append(total - sum(amounts))
    milestones = [
        MilestoneRequest(title=title, amount=amount)
        for (title, _, _), amount in zip(schedule, amounts, strict=True)
    ]
    contract = create_contract(project, NewContractRequest(milestones=milestones))
    for budget in contract.approved_budgets:
        if budget.kind is BudgetKind.CHANGE_ORDER:
            apply_change_order(budget)
    return contract


def _add_active_mandate(contract: Contract, holder: User) -> None:
    mandate_id = uuid.uuid4()
    contract.mandates.append(
        Mandate(
            id=mandate_id,
            holder_id=holder.id,
            reference=f"fake-{mandate_id}",
            last_digits="4821",
            status=MandateStatus.ACTIVE,
        )
    )


def _request_on(milestone: Milestone, day: date) -> None:
    with _travel_to(day, hour=8):
        request_milestone(milestone, milestone.contract.project.company.owner)
        db.session.flush()


def _pay_by_debit(milestone: Milestone, holder: User, day: date) -> None:
    with _travel_to(day - timedelta(days=1), hour=18):
        approve_milestone(milestone, holder)
        db.session.flush()
    with _travel_to(day):
        attempt = get_one(select(PaymentAttempt).where(PaymentAttempt.milestone_id == milestone.id))
        confirm_attempt(attempt)
        db.session.flush()


def _pay_by_transfer(milestone: Milestone, day: date) -> None:
    with _travel_to(day):
        payment = RecordPaymentRequest(amount=milestone.balance, date=day, method="transfer")
        record_payment(milestone, milestone.contract.project.company.owner, payment)
        db.session.flush()


def _seed_contract(firm: DemoFirm, project: Project, plan: ProjectPlan, total: Decimal) -> Contract:
    status, project.status = project.status, ProjectStatus.IN_PROGRESS
    has_mandate = bool(project.members)
    with _travel_to(project.start_date - timedelta(days=1), hour=7):
        contract = _create_contract(project, plan, total)
        if has_mandate:
            _add_active_mandate(contract, firm.client_user)
        db.session.flush()

    due_percentages = (due_percentage for _, _, due_percentage in SCHEDULES[plan.job_type])
    for milestone in contract.milestones:
        due_percentage = next(due_percentages, 100)
        if due_percentage > plan.percent_complete:
            break
        elapsed_days = plan.duration_days * due_percentage // 100
        day = min(project.start_date + timedelta(days=elapsed_days), firm.today)
        _request_on(milestone, day - timedelta(days=1))
        if has_mandate:
            _pay_by_debit(milestone, firm.client_user, day)
        else:
            _pay_by_transfer(milestone, day)
    project.status = status
    return contract


def _dispute_last_milestone(contract: Contract, today: date) -> None:
    project, milestone = contract.project, contract.milestones[-1]
    client = create_user(Role.CLIENT, project.client.name, "nuria@plomada.example", PASSWORD)
    db.session.add(ProjectMember(project_id=project.id, user_id=client.id))
    project.client.user_id = client.id
    _request_on(milestone, today - timedelta(days=3))
    dispute_milestone(milestone, client, DISPUTE_REASON)


def seed_contracts(firm: DemoFirm) -> None:
    contracts = {
        project.name: _seed_contract(firm, project, plan, budget.total)
        for project, plan in firm.projects
        if project.name != PROJECT_WITHOUT_CONTRACT and (budget := find_approved_budget(project))
    }
    db.session.execute(
        delete(Notification).where(Notification.category == NotificationCategory.PAYMENT)
    )
    *_, tiling, handover, extra = contracts["Ruzafa flat"].milestones
    handover.position, extra.position = extra.position, handover.position
    _request_on(tiling, firm.today - timedelta(days=2))
    _dispute_last_milestone(contracts["Patraix kitchen"], firm.today)
