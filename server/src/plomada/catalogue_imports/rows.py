"""Conversion of a table's rows to `StagedRow` records."""

import re
import uuid
from collections.abc import Iterable

from flask_babel import gettext as _
from flask_babel import lazy_gettext
from sqlalchemy import select

from plomada.catalogue.models import Product, Supplier
from plomada.catalogue.suppliers import get_name_key
from plomada.catalogue_imports import cells as cell_parsers
from plomada.catalogue_imports.columns import ImportField
from plomada.catalogue_imports.errors import InvalidRowError, UnreadableFileError, shorten_value
from plomada.catalogue_imports.inspection import Inspection
from plomada.catalogue_imports.models import StagedRow
from plomada.catalogue_imports.schemas import ImportOptions
from plomada.catalogue_imports.table import Row, Table
from plomada.core.database import db
from plomada.training.models import Course

MAX_NEW_SUPPLIER_COUNT = 200
# Control characters, the replacement character, and UTF-8 that was decoded as Windows-1252.
DAMAGED_TEXT = re.compile("[\x00-\x1f\ufffd]|[ÃÂ][\x80-\xbf]")
PRODUCT_CODE = re.compile(r"\S*[0-9]\S*")

MAX_LENGTHS = {
    ImportField.SUPPLIER: 120,
    ImportField.SKU: 64,
    ImportField.NAME: 250,
    ImportField.CATEGORY: 120,
    ImportField.FINISH: 120,
}
DEFAULT_MAX_LENGTH = 5000
MISSING_VALUE_MESSAGES = {
    ImportField.SKU: lazy_gettext("The product code is missing."),
    ImportField.SUPPLIER: lazy_gettext("The supplier is missing."),
    ImportField.NAME: lazy_gettext("The product name is missing."),
    ImportField.LIST_PRICE: lazy_gettext("The price is missing."),
    ImportField.CATEGORY: lazy_gettext("The category is missing."),
    ImportField.UNIT: lazy_gettext("The unit is missing."),
}
EMPTY_RECORD: dict[str, object] = dict.fromkeys(StagedRow.__table__.columns.keys())

Values = dict[ImportField, str]


class Spellings:
    """Gives "BAÑOS" and "Baños" one spelling: the stored one, or else the first one seen."""

    def __init__(self, stored_names: Iterable[str | None]) -> None:
        self.names_by_key = {get_name_key(name): name for name in stored_names if name}
        self.names_by_text: dict[str, str] = {}

    def resolve_name(self, text: str) -> str:
        if text not in self.names_by_text:
            self.names_by_text[text] = self.names_by_key.setdefault(get_name_key(text), text)
        return self.names_by_text[text]


class RowParser:
    def __init__(self, table: Table, inspection: Inspection, options: ImportOptions) -> None:
        self.table = table
        self.indexes = inspection.report.get_column_indexes()
        self.min_width = max(self.indexes.values()) + 1
        self.decimal_mark = inspection.decimal_mark
        self.discount_scale = options.discount_scale
        self.defaults = options.get_defaults()
        suppliers = db.session.scalars(select(Supplier))
        self.supplier_ids = {supplier.name: supplier.id for supplier in suppliers}
        self.max_supplier_count = len(self.supplier_ids) + MAX_NEW_SUPPLIER_COUNT
        self.suppliers = Spellings(self.supplier_ids)
        self.categories = Spellings(db.session.scalars(select(Product.category).distinct()))
        self.finishes = Spellings(db.session.scalars(select(Product.finish).distinct()))
        courses = db.session.execute(select(Course.title, Course.id))
        self.course_ids = {get_name_key(title): course_id for title, course_id in courses}

    def parse_row(self, row: Row) -> dict[str, object]:
        values = self.defaults | {
            field: row.cells[index]
            for field, index in self.indexes.items()
            if index < len(row.cells) and row.cells[index]
        }
        record = EMPTY_RECORD | {"line": row.line, "is_heading": False}
        # A refused row keeps its code, so that a full list does not deactivate its product.
        record["sku"] = values.get(ImportField.SKU, "").replace("\0", "")[:DEFAULT_MAX_LENGTH]
        try:
            if heading := self._find_heading(row, values):
                return record | {"sku": None, "is_heading": True, "issue": shorten_value(heading)}
            self._check_shape(row, values)
            return record | self._parse_product(values) | self._resolve_supplier(values)
        except InvalidRowError as error:
            return record | {"issue": str(error)}

    def _find_heading(self, row: Row, values: Values) -> str | None:
        """Return the row's only cell, unless it is a price or looks like a product code."""
        text, *other_cells = filter(None, row.cells)
        has_code = PRODUCT_CODE.fullmatch(values.get(ImportField.SKU, ""))
        if other_cells or has_code or ImportField.LIST_PRICE in values or not text.isprintable():
            return None
        return text

    def _check_shape(self, row: Row, values: Values) -> None:
        header_width = len(self.table.header)
        if not self.min_width <= len(row.cells) <= self.table.width or any(
            row.cells[header_width:]
        ):
            raise InvalidRowError(
                _(
                    "The row has %(count)s cells instead of %(expected)s. Check its separators.",
                    count=len(row.cells),
                    expected=header_width,
                )
            )
        if DAMAGED_TEXT.search(" ".join(values.values())):
            raise InvalidRowError(_("The row has damaged or hidden characters. Type it again."))
        for field, message in MISSING_VALUE_MESSAGES.items():
            if field not in values:
                raise InvalidRowError(str(message))
        for field, text in values.items():
            if len(text) > (limit := MAX_LENGTHS.get(field, DEFAULT_MAX_LENGTH)):
                raise InvalidRowError(
                    _(
                        "“%(value)s” is longer than %(count)s characters.",
                        value=shorten_value(text),
                        count=limit,
                    )
                )

    def _parse_product(self, values: Values) -> dict[str, object]:
        mark = self.decimal_mark
        product: dict[str, object] = {
            "sku": cell_parsers.parse_sku(values[ImportField.SKU]),
            "name": values[ImportField.NAME],
            "list_price": cell_parsers.parse_price(values[ImportField.LIST_PRICE], mark),
            "unit": cell_parsers.parse_unit(values[ImportField.UNIT]),
            "category": self.categories.resolve_name(values[ImportField.CATEGORY]),
            "image_urls": cell_parsers.parse_image_urls(values.get(ImportField.IMAGE_URLS, "")),
            "specs": cell_parsers.parse_specs(values.get(ImportField.SPECS, "")),
        }
        if discount := values.get(ImportField.DISCOUNT_PCT):
            scale = self.discount_scale
            product["discount_pct"] = cell_parsers.parse_discount(discount, mark, scale)
        if finish := values.get(ImportField.FINISH):
            product["finish"] = self.finishes.resolve_name(finish)
        if title := values.get(ImportField.TRAINING):
            product["training_id"] = self._get_course_id(title)
        return product

    def _get_course_id(self, title: str) -> uuid.UUID:
        if course_id := self.course_ids.get(get_name_key(title)):
            return course_id
        raise InvalidRowError(_("No course is titled “%(value)s”.", value=shorten_value(title)))

    def _resolve_supplier(self, values: Values) -> dict[str, object]:
        name = self.suppliers.resolve_name(values[ImportField.SUPPLIER])
        if name not in self.supplier_ids:
            self.supplier_ids[name] = uuid.uuid4()
        if len(self.supplier_ids) > self.max_supplier_count:
            raise UnreadableFileError(
                _("The file names more than 200 new suppliers. Check its supplier column.")
            )
        return {"supplier_id": self.supplier_ids[name], "supplier_name": name}
