import uuid
from decimal import Decimal

from plomada.budgets.models import BudgetState
from plomada.contracts.models import Contract, Mandate, MandateStatus, Milestone
from plomada.projects.models import ProjectStatus
from tests.budgets.factories import create_budget
from tests.support.factories import save_record


def create_approved_budget(project, net="1000", vat_pct="0"):
    project.status = ProjectStatus.IN_PROGRESS
    return create_budget(project, BudgetState.APPROVED, [{"unitPrice": net, "vatPct": vat_pct}])


def create_contract(project, amounts=("400.00", "600.00"), budget=None):
    """Without `budget`, approves one with no VAT for the sum of `amounts`."""
    milestones = [
        Milestone(position=index, title=f"Stage {index + 1}", amount=Decimal(amount))
        for index, amount in enumerate(amounts)
    ]
    budget = budget or create_approved_budget(project, str(sum(map(Decimal, amounts))))
    return save_record(Contract(project=project, budget=budget, milestones=milestones))


def create_mandate(contract, holder, status=MandateStatus.ACTIVE):
    return save_record(
        Mandate(
            contract=contract,
            holder_id=holder.id,
            reference=f"fake-{uuid.uuid4()}",
            last_digits="4821",
            status=status,
        )
    )
