import json
from decimal import Decimal
from pathlib import Path

import pytest

from plomada.core import arithmetic

VECTORS = json.loads((Path(__file__).parents[3] / "testdata" / "pricing.json").read_text())


def read_decimals(vector, *names):
    return [Decimal(vector[name]) for name in names]


@pytest.mark.parametrize("vector", VECTORS["lines"])
def test_line_amounts(vector):
    inputs = read_decimals(vector, "qty", "unitPrice", "discountPct", "vatPct")

    amounts = arithmetic.calculate_line_amounts(*inputs)

    assert [str(amounts.net), str(amounts.vat), str(amounts.total)] == [
        vector["expectedNet"],
        vector["expectedVat"],
        vector["expectedTotal"],
    ]


@pytest.mark.parametrize("vector", VECTORS["discountedPrices"])
def test_discounted_price(vector):
    price = arithmetic.apply_discount(*read_decimals(vector, "listPrice", "discountPct"))

    assert str(price) == vector["expected"]


@pytest.mark.parametrize("vector", VECTORS["templateQuantities"])
def test_scaled_quantity(vector):
    quantity = arithmetic.scale_quantity(*read_decimals(vector, "qtyPerM2", "area"))

    assert str(quantity) == vector["expected"]


@pytest.mark.parametrize("vector", VECTORS["margins"])
def test_margin_percentage(vector):
    margin_pct = arithmetic.calculate_margin_pct(*read_decimals(vector, "income", "expenses"))

    assert (None if margin_pct is None else str(margin_pct)) == vector["expectedMarginPct"]


def test_rounding_gives_no_negative_zero():
    assert str(arithmetic.round_money(Decimal("-0.001"))) == "0.00"
