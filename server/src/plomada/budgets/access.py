import uuid

from sqlalchemy import Select, select

from plomada.auth.models import Role, User
from plomada.budgets.models import Budget, BudgetState
from plomada.core.database import get_one
from plomada.projects.access import lock_project, select_visible_project_ids


def select_visible_budgets(user: User) -> Select[Budget]:
    """Select the budgets of the user's projects. A client gets no draft."""
    budgets = select(Budget).where(Budget.project_id.in_(select_visible_project_ids(user)))
    if user.role is Role.CONTRACTOR:
        return budgets
    return budgets.where(Budget.state != BudgetState.DRAFT)


def get_budget(user: User, budget_id: uuid.UUID) -> Budget:
    return get_one(select_visible_budgets(user).where(Budget.id == budget_id))


def lock_budget(user: User, budget_id: uuid.UUID) -> Budget:
    """Lock the budget's project, and load the budget only once the lock is held."""
    statement = select(Budget).where(Budget.id == budget_id)
    lock_project(user, get_one(statement.with_only_columns(Budget.project_id)))
    return get_budget(user, budget_id)
