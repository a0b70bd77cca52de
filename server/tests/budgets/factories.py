from plomada.budgets.drafts import get_next_version, replace_lines
from plomada.budgets.models import ApprovalChannel, Budget, BudgetKind, BudgetState
from plomada.budgets.schemas import BudgetLineRequest
from plomada.budgets.service import mark_as_approved, mark_as_sent
from plomada.core.database import assign_fields
from tests.support.factories import save_record

# 1,000.00 plus 210.00 of VAT.
LINE = {"description": "Tiling", "unit": "m2", "qty": "1", "unitPrice": "1000", "vatPct": "21"}


def build_line(**fields):
    """Return a line of a request body. `fields` have camelCase or snake_case names."""
    return LINE | {
        BudgetLineRequest.model_fields[name].alias if "_" in name else name: value
        for name, value in fields.items()
    }


def create_budget(project, state=BudgetState.DRAFT, lines=None, kind=BudgetKind.BUDGET, **fields):
    """Each of `lines` overrides `LINE`. Sends no signal and keeps the project's status."""
    state, kind = BudgetState(state), BudgetKind(kind)
    budget = save_record(
        Budget(project=project, kind=kind, version=get_next_version(project, kind))
    )
    lines = [{}] if lines is None else lines
    replace_lines(budget, [BudgetLineRequest(**build_line(**line)) for line in lines])
    if state is not BudgetState.DRAFT:
        mark_as_sent(budget)
    if state is BudgetState.APPROVED:
        mark_as_approved(budget, project.company.owner, ApprovalChannel.PAPER)
    assign_fields(budget, {"state": state} | fields)
    return save_record(budget)
