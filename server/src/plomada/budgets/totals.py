"""A budget's totals. The app's `domain/totals.ts` repeats them."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from typing import Protocol

from plomada.core.arithmetic import ZERO, calculate_line_amounts, round_money


class PricedLine(Protocol):
    @property
    def qty(self) -> Decimal: ...
    @property
    def unit_price(self) -> Decimal: ...
    @property
    def unit_cost(self) -> Decimal | None: ...
    @property
    def discount_pct(self) -> Decimal: ...
    @property
    def vat_pct(self) -> Decimal: ...


@dataclass(frozen=True)
class VatRateTotal:
    vat_pct: Decimal
    base: Decimal
    vat: Decimal


@dataclass(frozen=True)
class BudgetTotals:
    """The field names are those of `Budget`."""

    subtotal: Decimal
    vat_total: Decimal
    total: Decimal
    planned_cost: Decimal
    uncosted_line_count: int


def calculate_vat_rate_totals(lines: Sequence[PricedLine]) -> list[VatRateTotal]:
    """Return one total for each VAT rate in `lines`, highest rate first."""
    bases: dict[Decimal, Decimal] = defaultdict(lambda: ZERO)
    vats: dict[Decimal, Decimal] = defaultdict(lambda: ZERO)
    for line in lines:
        amounts = calculate_line_amounts(line.qty, line.unit_price, line.discount_pct, line.vat_pct)
        bases[line.vat_pct] += amounts.net
        vats[line.vat_pct] += amounts.vat
    return [VatRateTotal(rate, bases[rate], vats[rate]) for rate in sorted(bases, reverse=True)]


def calculate_totals(lines: Sequence[PricedLine]) -> BudgetTotals:
    rate_totals = calculate_vat_rate_totals(lines)
    subtotal = sum((rate_total.base for rate_total in rate_totals), ZERO)
    vat_total = sum((rate_total.vat for rate_total in rate_totals), ZERO)
    costs = [round_money(line.qty * line.unit_cost) for line in lines if line.unit_cost is not None]
    return BudgetTotals(
        subtotal=subtotal,
        vat_total=vat_total,
        total=subtotal + vat_total,
        planned_cost=sum(costs, ZERO),
        uncosted_line_count=len(lines) - len(costs),
    )
