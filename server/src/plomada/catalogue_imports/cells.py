"""Parsers of single cells. Each raises `InvalidRowError` rather than guess."""

import re
from decimal import Decimal
from functools import lru_cache

from flask_babel import gettext as _

from plomada.catalogue.models import Spec
from plomada.catalogue.suppliers import get_name_key
from plomada.catalogue_imports.errors import InvalidRowError, shorten_value
from plomada.catalogue_imports.numbers import (
    CURRENCY_SYMBOL,
    PERCENT_SYMBOL,
    DecimalMark,
    DiscountScale,
    parse_number,
)
from plomada.core.arithmetic import round_money
from plomada.core.fields import MAX_AMOUNT
from plomada.core.units import Unit

MAX_IMAGE_COUNT = 10
SCIENTIFIC_NOTATION = re.compile(r"[0-9]([.,][0-9]+)?E\+[0-9]+", re.IGNORECASE)
IMAGE_URL = re.compile(r"https://[^/]+/.+")
IMAGE_SEPARATOR = re.compile(r"[\s|]+|[,;]\s*(?=https?:)")

UNIT_SPELLINGS = {
    Unit.PIECE: "ud uds u un und unid unidad unidades pieza piezas pz pza unit units pcs ea each",
    Unit.SQUARE_METRE: "m2 mt2 sqm metrocuadrado metroscuadrados",
    Unit.LINEAR_METRE: "ml m mt lm metro metros metrolineal metroslineales",
    Unit.KILOGRAM: "kg kgs kilo kilos kilogramo kilogramos",
    Unit.HOUR: "h hr hora horas hour hours",
    Unit.CUBIC_METRE: "m3 mt3 metrocubico metroscubicos",
    Unit.LITRE: "l lt lts litro litros litre litres",
    Unit.TONNE: "t tn tm tonelada toneladas tonne tonnes",
    Unit.LUMP_SUM: "pa partidaalzada lumpsum",
}
UNITS_BY_SPELLING = {
    spelling: unit for unit, spellings in UNIT_SPELLINGS.items() for spelling in spellings.split()
}


@lru_cache(maxsize=256)
def parse_unit(text: str) -> Unit:
    if unit := UNITS_BY_SPELLING.get(get_name_key(text)):
        return unit
    raise InvalidRowError(
        _(
            "The unit “%(value)s” is unknown. Use one of: %(units)s.",
            value=shorten_value(text),
            units=", ".join(Unit),
        )
    )


def parse_sku(text: str) -> str:
    if SCIENTIFIC_NOTATION.fullmatch(text):
        raise InvalidRowError(
            _("The spreadsheet shortened the code to “%(value)s”. Format it as text.", value=text)
        )
    return text


def _check_decimal_places(value: Decimal, text: str) -> Decimal:
    if value != round_money(value):
        raise InvalidRowError(_("“%(value)s” has more than 2 decimals.", value=text))
    return value


def parse_price(text: str, mark: DecimalMark) -> Decimal:
    price = parse_number(text, CURRENCY_SYMBOL, mark)
    if price is None or not 0 < price <= MAX_AMOUNT:
        raise InvalidRowError(
            _("“%(value)s” is not a price in euros above 0.", value=shorten_value(text))
        )
    return _check_decimal_places(price, text)


def parse_discount(text: str, mark: DecimalMark, scale: DiscountScale | None) -> Decimal:
    discount = parse_number(text, PERCENT_SYMBOL, mark)
    if discount and scale is DiscountScale.FRACTION and "%" not in text:
        discount *= 100
    if discount is None or not 0 <= discount <= 100:
        raise InvalidRowError(
            _("“%(value)s” is not a discount from 0 to 100.", value=shorten_value(text))
        )
    return _check_decimal_places(discount, text)


def parse_image_urls(text: str) -> list[str]:
    urls = [url for url in IMAGE_SEPARATOR.split(text) if url]
    if len(urls) > MAX_IMAGE_COUNT:
        raise InvalidRowError(_("A product takes at most %(count)s images.", count=MAX_IMAGE_COUNT))
    for url in urls:
        if not IMAGE_URL.fullmatch(url):
            raise InvalidRowError(
                _("The image “%(value)s” is not an https:// address.", value=shorten_value(url))
            )
    return urls


def parse_specs(text: str) -> list[Spec]:
    """Read `Name: value | Name: value`. An entry without a colon has no name."""
    specs = []
    for entry in filter(str.strip, re.split("[|;]", text)):
        name, value = entry.split(":", 1) if ":" in entry else ("", entry)
        specs.append(Spec(name=name.strip(), value=value.strip()))
    return specs
