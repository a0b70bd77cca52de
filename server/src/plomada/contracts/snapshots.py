"""The record of a contract that outlives an account. Either party may read it."""

import uuid
from datetime import datetime
from decimal import Decimal

from plomada.budgets.models import ApprovalChannel, BudgetKind
from plomada.contracts.models import Contract
from plomada.contracts.schemas import MilestoneRecord
from plomada.core.schemas import ResponseSchema
from plomada.core.units import Unit


class SnapshotLine(ResponseSchema):
    chapter: str | None
    description: str
    unit: Unit
    qty: Decimal
    unit_price: Decimal
    discount_pct: Decimal
    vat_pct: Decimal


class SnapshotBudget(ResponseSchema):
    kind: BudgetKind
    version: int
    title: str
    subtotal: Decimal
    vat_total: Decimal
    total: Decimal
    approved_at: datetime | None
    approval_channel: ApprovalChannel | None
    approver_name: str | None
    lines: list[SnapshotLine]


class ContractSnapshot(ResponseSchema):
    contract_id: uuid.UUID
    created_at: datetime
    project_name: str
    project_address: str
    company_name: str
    company_tax_id: str | None
    company_address: str | None
    client_name: str
    terms: str
    total: Decimal
    budgets: list[SnapshotBudget]
    milestones: list[MilestoneRecord]


def build_contract_snapshot(contract: Contract) -> ContractSnapshot:
    project = contract.project
    return ContractSnapshot(
        contract_id=contract.id,
        created_at=contract.created_at,
        project_name=project.name,
        project_address=project.address,
        company_name=contract.budget.company_name or project.company.name,
        company_tax_id=contract.budget.company_tax_id,
        company_address=contract.budget.company_address,
        client_name=contract.budget.client_name or project.client.name,
        terms=contract.budget.terms,
        total=contract.total,
        budgets=[SnapshotBudget.model_validate(budget) for budget in contract.approved_budgets],
        milestones=[MilestoneRecord.model_validate(item) for item in contract.milestones],
    )
