import uuid
from datetime import datetime
from decimal import Decimal
from typing import Annotated

from flask_babel import gettext as _
from pydantic import AfterValidator, Field

from plomada.catalogue_imports.columns import ColumnIndexes, ImportField
from plomada.catalogue_imports.models import ImportState
from plomada.catalogue_imports.numbers import DecimalMark, DiscountScale
from plomada.catalogue_imports.table import MAX_COLUMN_COUNT
from plomada.core.fields import Name, ShortText
from plomada.core.schemas import RequestSchema, ResponseSchema
from plomada.core.units import Unit

MAX_FILE_BYTES = 50 * 1024 * 1024


def _check_file_size(size: int) -> int:
    if size == 0:
        raise ValueError(_("The file is empty."))
    if size > MAX_FILE_BYTES:
        raise ValueError(_("The file is larger than 50 MB. Split it in parts."))
    return size


def _check_unique_fields(fields: list[ImportField | None]) -> list[ImportField | None]:
    mapped_fields = [field for field in fields if field]
    if len(mapped_fields) != len(set(mapped_fields)):
        raise ValueError(_("Two columns cannot hold the same field."))
    return fields


FileSize = Annotated[
    int,
    Field(ge=0, json_schema_extra={"maximum": MAX_FILE_BYTES}),
    AfterValidator(_check_file_size),
]
ColumnFields = Annotated[
    list[ImportField | None],
    Field(max_length=MAX_COLUMN_COUNT),
    AfterValidator(_check_unique_fields),
]


class NewImportRequest(RequestSchema):
    file_name: Annotated[ShortText, Field(min_length=1)]
    size: FileSize


class ImportOptions(RequestSchema):
    """`column_fields` has the field of each column in order. What is None is read from the file."""

    column_fields: ColumnFields | None = None
    default_supplier: Name | None = None
    default_category: Name | None = None
    default_unit: Unit | None = None
    decimal_mark: DecimalMark | None = None
    discount_scale: DiscountScale | None = None
    is_full_list: bool = False

    def get_defaults(self) -> dict[ImportField, str]:
        defaults = {
            ImportField.SUPPLIER: self.default_supplier,
            ImportField.CATEGORY: self.default_category,
            ImportField.UNIT: self.default_unit,
        }
        return {field: value for field, value in defaults.items() if value}


class ImportConfirmationRequest(RequestSchema):
    revision: Annotated[int, Field(ge=0, le=1_000_000)]


class ImportIssueQuery(RequestSchema):
    is_heading: bool = False
    cursor: Annotated[str, Field(max_length=9, pattern=r"^[0-9]+$")] | None = None


class ImportUploadResponse(ResponseSchema):
    id: uuid.UUID
    url: str
    headers: dict[str, str]


class ImportOptionsResponse(ResponseSchema):
    default_supplier: str | None
    default_category: str | None
    default_unit: Unit | None
    decimal_mark: DecimalMark | None
    discount_scale: DiscountScale | None
    is_full_list: bool


class ImportColumnResponse(ResponseSchema):
    heading: str
    examples: list[str]
    field: ImportField | None


class ImportInspectionResponse(ResponseSchema):
    """A doubt holds values from the file that can be read in two ways."""

    row_count: int
    columns: list[ImportColumnResponse]
    missing_fields: list[ImportField]
    contested_fields: list[ImportField]
    decimal_mark_doubt: str | None
    discount_scale_doubt: str | None

    def get_column_indexes(self) -> ColumnIndexes:
        return {column.field: index for index, column in enumerate(self.columns) if column.field}


class ImportedProductResponse(ResponseSchema):
    line: int
    supplier_name: str
    sku: str
    name: str
    unit: Unit
    list_price: Decimal
    discount_pct: Decimal
    price: Decimal
    previous_price: Decimal | None


class ImportSummaryResponse(ResponseSchema):
    new_suppliers: list[str]
    added_count: int
    changed_count: int
    unchanged_count: int
    deactivated_count: int
    error_count: int
    heading_count: int
    price_move_count: int
    price_moves: list[ImportedProductResponse]
    examples: list[ImportedProductResponse]


class CatalogueImportResponse(ResponseSchema):
    id: uuid.UUID
    file_name: str
    state: ImportState
    revision: int
    options: ImportOptionsResponse
    inspection: ImportInspectionResponse | None
    summary: ImportSummaryResponse | None
    failure_message: str | None
    progress_pct: int = 0
    created_at: datetime
    applied_at: datetime | None


class ImportIssueResponse(ResponseSchema):
    line: int
    sku: str | None
    issue: str
