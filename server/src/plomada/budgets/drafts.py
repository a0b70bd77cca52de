"""Creating, saving and deleting drafts. The caller holds the project's lock."""

import uuid
from dataclasses import asdict
from typing import Any

from flask_babel import gettext as _
from sqlalchemy import delete, func, insert, select

from plomada.auth.models import User
from plomada.budgets.models import Budget, BudgetKind, BudgetLine
from plomada.budgets.schemas import BudgetLineRequest, NewBudgetRequest, SaveBudgetRequest
from plomada.budgets.service import (
    BUDGET_UPDATED_EVENT,
    check_is_draft,
    check_revision,
    has_contract,
)
from plomada.budgets.totals import calculate_totals
from plomada.catalogue.models import Product, Supplier
from plomada.core.arithmetic import apply_discount
from plomada.core.database import assign_fields, db, get_current_time
from plomada.core.errors import ConflictError, InvalidInputError
from plomada.core.fields import MAX_AMOUNT
from plomada.core.idempotency import find_replayed_record
from plomada.core.realtime import ProjectEvent, emit_to_user
from plomada.projects.models import Project

MUTATION_HISTORY_LENGTH = 50


def _check_lines(kind: BudgetKind, lines: list[BudgetLineRequest]) -> None:
    line_ids = set()
    for index, line in enumerate(lines):
        if line.qty < 0 and kind is BudgetKind.BUDGET:
            message = _("Only a change order can deduct a line.")
            raise InvalidInputError("negative_quantity", message, f"lines.{index}.qty")
        if line.id in line_ids:
            message = _("This value is not valid.")
            raise InvalidInputError("duplicate_line", message, f"lines.{index}.id")
        line_ids.add(line.id)


def _fetch_product_snapshots(lines: list[BudgetLineRequest]) -> dict[uuid.UUID, dict[str, Any]]:
    product_ids = {line.product_id for line in lines if line.product_id}
    if not product_ids:
        return {}
    products = db.session.execute(
        select(Product.id, Supplier.name, Product.list_price, Product.discount_pct)
        .join(Supplier)
        .where(Product.id.in_(product_ids))
    )
    return {
        product_id: {"supplier_name": name, "catalogue_price": apply_discount(price, discount_pct)}
        for product_id, name, price, discount_pct in products
    }


def _build_line_rows(budget_id: uuid.UUID, lines: list[BudgetLineRequest]) -> list[dict[str, Any]]:
    """A catalogue line that brings no snapshot of its product takes the current one."""
    snapshots = _fetch_product_snapshots(lines)
    rows = []
    for position, line in enumerate(lines):
        row = line.model_dump() | {"budget_id": budget_id, "position": position}
        if line.product_id:
            if line.product_id not in snapshots:
                message = _("This product is not in the catalogue.")
                raise InvalidInputError("unknown_product", message, f"lines.{position}.productId")
            snapshot = snapshots[line.product_id]
            row |= {name: value for name, value in snapshot.items() if row[name] is None}
        rows.append(row)
    return rows


def replace_lines(budget: Budget, lines: list[BudgetLineRequest]) -> None:
    """Store `lines` and their totals, in a constant number of queries."""
    _check_lines(budget.kind, lines)
    totals = calculate_totals(lines)
    if max(map(abs, (totals.subtotal, totals.total, totals.planned_cost))) > MAX_AMOUNT:
        message = _("The total is too large. Check the quantities and prices.")
        raise InvalidInputError("total_too_large", message, "lines")
    assign_fields(budget, asdict(totals))

    rows = _build_line_rows(budget.id, lines)
    db.session.execute(delete(BudgetLine).where(BudgetLine.budget_id == budget.id))
    if rows:
        # Without `render_nulls`, each run of rows with the same null columns is its own INSERT.
        # With RETURNING, the driver receives one statement instead of one for each row.
        statement = insert(BudgetLine).returning(BudgetLine.position)
        db.session.execute(statement.execution_options(render_nulls=True), rows)
    db.session.expire(budget, ["lines"])


def get_next_version(project: Project, kind: BudgetKind) -> int:
    highest_version = select(func.max(Budget.version)).filter_by(project_id=project.id, kind=kind)
    return (db.session.scalar(highest_version) or 0) + 1


def _emit_draft_update(owner: User, budget: Budget) -> None:
    emit_to_user(owner.id, BUDGET_UPDATED_EVENT, ProjectEvent(project_id=budget.project_id))


def create_draft(owner: User, project: Project, request: NewBudgetRequest) -> Budget:
    project_budgets = select(Budget).where(Budget.project_id == project.id)
    if stored_budget := find_replayed_record(project_budgets, request.id):
        return stored_budget
    if request.kind is BudgetKind.CHANGE_ORDER and not has_contract(project):
        raise ConflictError("contract_required", _("A change order needs a contract."))

    budget = Budget(
        id=request.id,
        project_id=project.id,
        kind=request.kind,
        version=get_next_version(project, request.kind),
        title=request.title,
    )
    db.session.add(budget)
    replace_lines(budget, request.lines)
    _emit_draft_update(owner, budget)
    return budget


def save_draft(owner: User, budget: Budget, request: SaveBudgetRequest) -> None:
    if request.mutation_id in budget.recent_mutation_ids:
        return
    check_is_draft(budget)
    check_revision(budget, request.revision)

    mutation_ids = [request.mutation_id, *budget.recent_mutation_ids]
    budget.recent_mutation_ids = mutation_ids[:MUTATION_HISTORY_LENGTH]
    budget.revision += 1
    budget.saved_at = get_current_time()
    budget.title = request.title
    replace_lines(budget, request.lines)
    _emit_draft_update(owner, budget)


def delete_draft(owner: User, budget: Budget) -> None:
    check_is_draft(budget)
    db.session.delete(budget)
    _emit_draft_update(owner, budget)
