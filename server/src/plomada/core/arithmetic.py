"""Exact decimal arithmetic. The app repeats it, and both test against the same vectors."""

from dataclasses import dataclass
from decimal import ROUND_CEILING, ROUND_HALF_UP, Decimal

CENT = Decimal("0.01")
ZERO = Decimal("0.00")


def _round_half_away_from_zero(value: Decimal, step: Decimal) -> Decimal:
    # Adding 0 turns a negative zero into a positive one.
    return value.quantize(step, ROUND_HALF_UP) + 0


def round_money(value: Decimal) -> Decimal:
    return _round_half_away_from_zero(value, CENT)


def round_quantity(value: Decimal) -> Decimal:
    return _round_half_away_from_zero(value, Decimal("0.001"))


def apply_discount(amount: Decimal, discount_pct: Decimal) -> Decimal:
    return round_money(amount * (100 - discount_pct) / 100)


@dataclass(frozen=True)
class LineAmounts:
    net: Decimal
    vat: Decimal
    total: Decimal


def calculate_line_amounts(
    qty: Decimal, unit_price: Decimal, discount_pct: Decimal, vat_pct: Decimal
) -> LineAmounts:
    net = apply_discount(qty * unit_price, discount_pct)
    vat = round_money(net * vat_pct / 100)
    return LineAmounts(net, vat, net + vat)


def scale_quantity(qty_per_m2: Decimal, area: Decimal) -> Decimal:
    return (qty_per_m2 * area).quantize(CENT, ROUND_CEILING)


def calculate_margin_pct(income: Decimal, expenses: Decimal) -> Decimal | None:
    """Return the margin as a percentage of `income`, or None if `income` is not positive."""
    if income <= 0:
        return None
    return _round_half_away_from_zero((income - expenses) * 100 / income, Decimal("0.1"))
