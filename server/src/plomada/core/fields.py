"""Field types of request bodies. Each states its limits."""

from datetime import date
from decimal import Decimal
from typing import Annotated

import phonenumbers
from email_validator import EmailNotValidError, validate_email
from flask_babel import gettext as _
from pydantic import AfterValidator, Field, StringConstraints, WithJsonSchema

from plomada.core.arithmetic import round_money, round_quantity

DEFAULT_PHONE_REGION = "ES"
MAX_AMOUNT = Decimal("99999999.99")
MAX_QUANTITY = Decimal("999999.999")


def _normalize_phone(text: str) -> str:
    try:
        number = phonenumbers.parse(text, DEFAULT_PHONE_REGION)
    except phonenumbers.NumberParseException:
        number = None
    if number is None or not phonenumbers.is_valid_number(number):
        raise ValueError(_("Enter a valid phone number."))
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def _normalize_email(text: str) -> str:
    try:
        return validate_email(text, check_deliverability=False).normalized.lower()
    except EmailNotValidError as error:
        raise ValueError(_("Enter a valid e-mail address.")) from error


def _declare_decimal_string(maximum: Decimal, *, is_signed: bool = False) -> WithJsonSchema:
    """State in OpenAPI that the value is a string with at most the digits of `maximum`."""
    whole_digits, decimals = str(maximum).split(".")
    sign = "-?" if is_signed else ""
    return WithJsonSchema(
        {
            "type": "string",
            "pattern": rf"^{sign}\d{{1,{len(whole_digits)}}}(\.\d{{1,{len(decimals)}}})?$",
            "maxLength": len(str(-maximum if is_signed else maximum)),
        }
    )


# PostgreSQL cannot store a NUL character. A field that uses `Text` adds its own `max_length`.
Text = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[^\x00]*$")]
Name = Annotated[Text, Field(min_length=1, max_length=120)]
ShortText = Annotated[Text, Field(max_length=250)]
Paragraph = Annotated[Text, Field(min_length=1, max_length=1000)]
LongText = Annotated[Text, Field(max_length=5000)]
Phone = Annotated[Text, Field(max_length=32), AfterValidator(_normalize_phone)]
Email = Annotated[Text, Field(max_length=254), AfterValidator(_normalize_email)]

CalendarDate = Annotated[
    date,
    Field(ge=date(2000, 1, 1), le=date(2099, 12, 31)),
    WithJsonSchema({"type": "string", "format": "date"}),
]
Money = Annotated[
    Decimal,
    Field(ge=0, le=MAX_AMOUNT, decimal_places=2),
    AfterValidator(round_money),
    _declare_decimal_string(MAX_AMOUNT),
]
PositiveMoney = Annotated[
    Decimal,
    Field(gt=0, le=MAX_AMOUNT, decimal_places=2),
    AfterValidator(round_money),
    _declare_decimal_string(MAX_AMOUNT),
]
SignedMoney = Annotated[
    Decimal,
    Field(ge=-MAX_AMOUNT, le=MAX_AMOUNT, decimal_places=2),
    AfterValidator(round_money),
    _declare_decimal_string(MAX_AMOUNT, is_signed=True),
]
Percentage = Annotated[
    Decimal,
    Field(ge=0, le=100, decimal_places=2),
    AfterValidator(round_money),
    _declare_decimal_string(Decimal("100.00")),
]
PositiveQuantity = Annotated[
    Decimal,
    Field(gt=0, le=MAX_QUANTITY, decimal_places=3),
    AfterValidator(round_quantity),
    _declare_decimal_string(MAX_QUANTITY),
]
SignedQuantity = Annotated[
    Decimal,
    Field(ge=-MAX_QUANTITY, le=MAX_QUANTITY, decimal_places=3),
    AfterValidator(round_quantity),
    _declare_decimal_string(MAX_QUANTITY, is_signed=True),
]
