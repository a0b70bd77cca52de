import uuid
from decimal import Decimal

from plomada.core.schemas import ResponseSchema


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
