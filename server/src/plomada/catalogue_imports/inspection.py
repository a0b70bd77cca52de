"""Detection of a table's columns and number format, and of what stays ambiguous."""

from dataclasses import dataclass
from itertools import islice

from plomada.catalogue_imports.columns import (
    DEFAULTABLE_FIELDS,
    REQUIRED_FIELDS,
    ColumnIndexes,
    ImportField,
    match_headings,
)
from plomada.catalogue_imports.errors import shorten_value
from plomada.catalogue_imports.numbers import DecimalMark, NumberFormatDetector
from plomada.catalogue_imports.schemas import (
    ImportColumnResponse,
    ImportInspectionResponse,
    ImportOptions,
)
from plomada.catalogue_imports.table import Table

EXAMPLE_COUNT = 2
EXAMPLE_ROW_COUNT = 20


@dataclass(frozen=True)
class Inspection:
    report: ImportInspectionResponse
    decimal_mark: DecimalMark
    needs_input: bool


def _describe_columns(table: Table, indexes: ColumnIndexes) -> list[ImportColumnResponse]:
    rows = [row.cells for row in islice(table.read_rows(), EXAMPLE_ROW_COUNT)]
    product_rows = [cells for cells in rows if sum(map(bool, cells)) > 1]
    fields = {index: field for field, index in indexes.items()}
    columns = []
    for index, heading in enumerate(table.header):
        values = (cell for cells in product_rows for cell in cells[index : index + 1])
        examples = [shorten_value(text) for text in dict.fromkeys(values) if text.isprintable()]
        columns.append(
            ImportColumnResponse(
                heading=shorten_value(heading),
                examples=[text for text in examples if text][:EXAMPLE_COUNT],
                field=fields.get(index),
            )
        )
    return columns


def _detect_number_format(table: Table, indexes: ColumnIndexes) -> NumberFormatDetector:
    detector = NumberFormatDetector()
    collectors = [
        (indexes[field], add_value)
        for field, add_value in [
            (ImportField.LIST_PRICE, detector.add_price),
            (ImportField.DISCOUNT_PCT, detector.add_discount),
        ]
        if field in indexes
    ]
    for _line, cells in table.read_rows():
        for index, add_value in collectors:
            if index < len(cells):
                add_value(cells[index])
    return detector


def inspect_table(table: Table, options: ImportOptions) -> Inspection:
    row_count = table.count_rows()
    if options.column_fields is None:
        matches = match_headings(table.header)
    else:
        column_fields = options.column_fields[: len(table.header)]
        matches = {field: [index] for index, field in enumerate(column_fields) if field}
    indexes = {field: candidates[0] for field, candidates in matches.items()}
    provided_fields = indexes.keys() | options.get_defaults().keys()
    detector = _detect_number_format(table, indexes)

    report = ImportInspectionResponse(
        row_count=row_count,
        columns=_describe_columns(table, indexes),
        missing_fields=[
            field for field in REQUIRED_FIELDS + DEFAULTABLE_FIELDS if field not in provided_fields
        ],
        contested_fields=[field for field, candidates in matches.items() if len(candidates) > 1],
        decimal_mark_doubt=detector.find_decimal_mark_doubt(),
        discount_scale_doubt=detector.find_discount_scale_doubt(),
    )
    needs_input = bool(
        report.missing_fields
        or report.contested_fields
        or (report.decimal_mark_doubt and not options.decimal_mark)
        or (report.discount_scale_doubt and not options.discount_scale)
    )
    return Inspection(report, options.decimal_mark or detector.get_decimal_mark(), needs_input)
