import uuid
from decimal import Decimal
from typing import Annotated

from pydantic import Field

from plomada.companies.fields import Iban, TaxId, TimeZoneName
from plomada.core.fields import LongText, Name, Percentage, Phone, ShortText
from plomada.core.schemas import RequestSchema, ResponseSchema
from plomada.media.schemas import MediaResponse


class CompanyRequest(RequestSchema):
    name: Name
    tax_id: TaxId | None
    address: Annotated[ShortText, Field(min_length=1)] | None
    phone: Phone | None
    iban: Iban | None
    terms: LongText
    default_vat_pct: Percentage
    time_zone: TimeZoneName
    logo_id: uuid.UUID | None


class CompanyResponse(ResponseSchema):
    id: uuid.UUID
    name: str
    tax_id: str | None
    address: str | None
    phone: str | None
    iban: str | None
    terms: str
    default_vat_pct: Decimal
    time_zone: str
    logo: MediaResponse | None
