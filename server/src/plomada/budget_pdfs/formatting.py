"""Numbers and dates in the current locale, written as the app writes them."""

from datetime import date
from decimal import Decimal

import phonenumbers
from flask_babel import format_currency, format_date, format_decimal
from flask_babel import gettext as _

from plomada.core.units import Unit


def format_money(amount: Decimal) -> str:
    return str(format_currency(amount, "EUR"))


def format_percentage(percentage: Decimal) -> str:
    return f"{format_decimal(percentage, '0.##')}%"


def format_long_date(day: date) -> str:
    return str(format_date(day, _("d MMMM y")))


def format_phone(e164_number: str) -> str:
    number = phonenumbers.parse(e164_number)
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.INTERNATIONAL)


def _get_unit_symbol(unit: Unit) -> str:
    symbols = {
        Unit.PIECE: _("unit"),
        Unit.SQUARE_METRE: "m²",
        Unit.LINEAR_METRE: _("m"),
        Unit.CUBIC_METRE: "m³",
        Unit.LUMP_SUM: _("lump sum"),
    }
    return str(symbols.get(unit, unit.value))


def format_quantity(qty: Decimal, unit: Unit) -> str:
    pattern = "#,##0" if qty == qty.to_integral_value() else "#,##0.00#"
    return f"{format_decimal(qty, pattern)} {_get_unit_symbol(unit)}"
