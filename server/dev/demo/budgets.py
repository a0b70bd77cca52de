"""Gives each demo project the budgets that its status implies."""

from datetime import datetime, timedelta
from decimal import ROUND_CEILING, Decimal

from dev.demo.budget_lines import CHAPTERS_BY_JOB_TYPE, SHOWER_NICHE, Chapters, Material, Work
from dev.demo.catalogue import get_demo_product
from dev.demo.firm import DemoFirm, ProjectPlan, get_time_on
from plomada.budgets.drafts import get_next_version, replace_lines
from plomada.budgets.models import ApprovalChannel, Budget, BudgetKind, BudgetState
from plomada.budgets.schemas import BudgetLineRequest
from plomada.budgets.service import DEFAULT_VALIDITY_DAYS, mark_as_approved, mark_as_sent
from plomada.budgets.totals import calculate_totals
from plomada.core.arithmetic import round_money, scale_quantity
from plomada.core.database import db
from plomada.core.units import Unit
from plomada.projects.models import Project, ProjectStatus

COST_SHARE = Decimal("0.72")
MATERIAL_MARKUP = Decimal("1.25")
VAT_PCT = Decimal(21)
CHANGE_ORDER_PROJECT_NAME = "Ruzafa flat"


def _build_line(chapter: str, item: Work | Material, area: int) -> BudgetLineRequest:
    if isinstance(item, Material):
        product = get_demo_product(item.product_name_prefix)
        product_id, description, unit = product.id, product.name, product.unit
        unit_cost = product.discounted_price
        unit_price = round_money(unit_cost * MATERIAL_MARKUP)
    else:
        product_id, description, unit = None, item.description, item.unit
        unit_price = Decimal(item.unit_price)
        unit_cost = round_money(unit_price * COST_SHARE)
    qty = Decimal(item.fixed_qty) + scale_quantity(Decimal(item.qty_per_m2), Decimal(area))
    return BudgetLineRequest(
        chapter=chapter,
        product_id=product_id,
        description=description,
        unit=unit,
        qty=qty.to_integral_value(ROUND_CEILING) if unit is Unit.PIECE else qty,
        unit_price=unit_price,
        unit_cost=unit_cost,
        vat_pct=VAT_PCT,
    )


def _build_lines(chapters: Chapters, area: int) -> list[BudgetLineRequest]:
    return [_build_line(name, item, area) for name, items in chapters.items() for item in items]


def _build_job_lines(plan: ProjectPlan, area: int) -> list[BudgetLineRequest]:
    """The last line rounds the subtotal up, as contractors do."""
    lines = _build_lines(CHAPTERS_BY_JOB_TYPE[plan.job_type], area)
    subtotal = calculate_totals(lines).subtotal
    step = 2000 if plan.job_type == "flat" else 100
    price = (subtotal * Decimal("1.02") / step).to_integral_value(ROUND_CEILING) * step - subtotal
    management = Work("Site management and final clean", Unit.LUMP_SUM, str(price), fixed_qty="1")
    return [*lines, _build_line("Site", management, area)]


def _create_draft(
    project: Project,
    lines: list[BudgetLineRequest],
    created_at: datetime,
    kind: BudgetKind = BudgetKind.BUDGET,
) -> Budget:
    version = get_next_version(project, kind)
    budget = Budget(
        project=project, kind=kind, version=version, created_at=created_at, saved_at=created_at
    )
    db.session.add(budget)
    db.session.flush()
    replace_lines(budget, lines)
    return budget


def _send_budget(budget: Budget) -> None:
    mark_as_sent(budget)
    budget.sent_at = budget.created_at + timedelta(hours=2)
    budget.valid_until = budget.sent_at.date() + timedelta(days=DEFAULT_VALIDITY_DAYS)


def _approve_budget(firm: DemoFirm, budget: Budget) -> None:
    _send_budget(budget)
    if budget.project.client.user_id == firm.client_user.id:
        mark_as_approved(budget, firm.client_user, ApprovalChannel.APP)
    else:
        mark_as_approved(budget, firm.company.owner, ApprovalChannel.PAPER)
    budget.approved_at = budget.created_at + timedelta(days=2)


def _seed_earlier_version(firm: DemoFirm, project: Project, plan: ProjectPlan) -> None:
    budget = _create_draft(project, _build_job_lines(plan, plan.area * 6 // 5), project.created_at)
    _send_budget(budget)
    budget.state = BudgetState.SUPERSEDED
    if project.client.user_id == firm.client_user.id:
        budget.state = BudgetState.REJECTED
        budget.rejected_at = project.created_at + timedelta(days=1)
        budget.rejection_reason = "It is over what we can spend. Can we leave out the terrace?"


def _seed_project_budgets(firm: DemoFirm, project: Project, plan: ProjectPlan) -> None:
    if plan.job_type == "flat":
        _seed_earlier_version(firm, project, plan)
    created_at = project.created_at + timedelta(days=2)
    budget = _create_draft(project, _build_job_lines(plan, plan.area), created_at)
    if plan.status is ProjectStatus.QUOTED:
        _send_budget(budget)
    elif plan.status is not ProjectStatus.DRAFT:
        _approve_budget(firm, budget)

    if plan.name == CHANGE_ORDER_PROJECT_NAME:
        lines = _build_lines(SHOWER_NICHE, plan.area)
        created_at = get_time_on(firm.today - timedelta(days=12))
        change_order = _create_draft(project, lines, created_at, BudgetKind.CHANGE_ORDER)
        change_order.title = "Shower niche"
        _approve_budget(firm, change_order)


def seed_budgets(firm: DemoFirm) -> None:
    for project, plan in sorted(firm.projects, key=lambda item: item[0].created_at):
        _seed_project_budgets(firm, project, plan)
