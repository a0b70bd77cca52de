"""Field types of the company profile."""

from functools import cache
from typing import Annotated
from zoneinfo import available_timezones

from flask_babel import gettext as _
from pydantic import AfterValidator, Field
from stdnum import iban
from stdnum.es import nif
from stdnum.eu import vat

from plomada.core.fields import Text

# `available_timezones` scans the file system on every call.
_get_time_zone_names = cache(available_timezones)


def _normalize_tax_id(text: str) -> str:
    """Accept a Spanish DNI, NIE or CIF, or an EU VAT number with its country prefix."""
    if nif.is_valid(text):
        return nif.compact(text)
    if vat.is_valid(text):
        return vat.compact(text)
    raise ValueError(_("This tax ID is not valid. Check its digits and letters."))


def _normalize_iban(text: str) -> str:
    if not iban.is_valid(text):
        raise ValueError(_("This IBAN is not valid. Check its digits."))
    return iban.compact(text)


def _check_time_zone(name: str) -> str:
    if name not in _get_time_zone_names():
        raise ValueError(_("Choose a time zone from the list."))
    return name


TaxId = Annotated[Text, Field(max_length=24), AfterValidator(_normalize_tax_id)]
Iban = Annotated[Text, Field(max_length=48), AfterValidator(_normalize_iban)]
TimeZoneName = Annotated[Text, Field(max_length=64), AfterValidator(_check_time_zone)]
