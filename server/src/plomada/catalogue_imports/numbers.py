"""Prices and percentages, as spreadsheets write them."""

import re
from decimal import Decimal
from enum import StrEnum
from functools import lru_cache


class DecimalMark(StrEnum):
    COMMA = "comma"
    POINT = "point"


class DiscountScale(StrEnum):
    PERCENT = "percent"
    FRACTION = "fraction"


CURRENCY_SYMBOL = re.compile(r"^(€|eur)\s*|\s*(€|eur|euros)$", re.IGNORECASE)
PERCENT_SYMBOL = re.compile(r"\s*%$")


def _compile_number_pattern(mark: str, group_separators: str) -> re.Pattern[str]:
    grouped_digits = rf"[1-9][0-9]{{0,2}}(?:[{group_separators}][0-9]{{3}}){{1,4}}"
    return re.compile(rf"([+-]?)({grouped_digits}|[0-9]{{0,15}})(?:[{mark}]([0-9]{{1,20}}))?")


NUMBER_PATTERNS = {
    DecimalMark.COMMA: _compile_number_pattern(",", ". "),
    DecimalMark.POINT: _compile_number_pattern(".", ", "),
}


@lru_cache(maxsize=4096)
def parse_number(text: str, symbol: re.Pattern[str], mark: DecimalMark) -> Decimal | None:
    """Return the value of `text` without its `symbol`, or None if `mark` cannot explain it."""
    match = NUMBER_PATTERNS[mark].fullmatch(symbol.sub("", text))
    if match is None or not (match[2] or match[3]):
        return None
    return Decimal(f"{match[1]}{re.sub('[., ]', '', match[2])}.{match[3] or 0}")


class NumberFormatDetector:
    """Infers the decimal mark and the discount scale from a file's prices and discounts."""

    def __init__(self) -> None:
        self.example_by_mark: dict[DecimalMark, str] = {}
        self.ambiguous_number: str | None = None
        self.fraction_example: str | None = None
        self.has_percent_discount = False

    def _add_number(self, text: str, symbol: re.Pattern[str]) -> Decimal | None:
        with_comma = parse_number(text, symbol, DecimalMark.COMMA)
        with_point = parse_number(text, symbol, DecimalMark.POINT)
        if (with_comma is None) != (with_point is None):
            mark = DecimalMark.POINT if with_comma is None else DecimalMark.COMMA
            self.example_by_mark.setdefault(mark, text)
        elif with_comma != with_point:
            self.ambiguous_number = self.ambiguous_number or text
        return with_point if with_comma is None else with_comma

    def add_price(self, text: str) -> None:
        self._add_number(text, CURRENCY_SYMBOL)

    def add_discount(self, text: str) -> None:
        value = self._add_number(text, PERCENT_SYMBOL)
        if value and value < 1 and "%" not in text:
            self.fraction_example = self.fraction_example or text
        elif value and value != 1:
            self.has_percent_discount = True

    def get_decimal_mark(self) -> DecimalMark:
        return next(iter(self.example_by_mark), DecimalMark.POINT)

    def find_decimal_mark_doubt(self) -> str | None:
        """Return the numbers that leave the decimal mark open, or None if it is settled."""
        if len(self.example_by_mark) > 1:
            return " · ".join(self.example_by_mark.values())
        return None if self.example_by_mark else self.ambiguous_number

    def find_discount_scale_doubt(self) -> str | None:
        """Return a discount such as 0.2 if every discount could be a fraction of 1."""
        return None if self.has_percent_discount else self.fraction_example
