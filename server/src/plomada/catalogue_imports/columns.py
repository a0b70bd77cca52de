"""The fields that a file's columns can hold, and the headings that name them."""

from enum import StrEnum

from plomada.catalogue.search_terms import STOP_WORDS, split_terms


class ImportField(StrEnum):
    SUPPLIER = "supplier"
    SKU = "sku"
    NAME = "name"
    CATEGORY = "category"
    UNIT = "unit"
    LIST_PRICE = "list_price"
    DISCOUNT_PCT = "discount_pct"
    FINISH = "finish"
    IMAGE_URLS = "image_urls"
    SPECS = "specs"
    TRAINING = "training"


ColumnIndexes = dict[ImportField, int]

REQUIRED_FIELDS = (ImportField.SKU, ImportField.NAME, ImportField.LIST_PRICE)
DEFAULTABLE_FIELDS = (ImportField.SUPPLIER, ImportField.CATEGORY, ImportField.UNIT)

HEADINGS = {
    ImportField.SUPPLIER: "supplier, supplier name, vendor, proveedor, nombre proveedor",
    ImportField.SKU: "sku, code, product code, item code, reference, ref, referencia, codigo, cod,"
    " codigo articulo, cod articulo, codigo producto",
    ImportField.NAME: "name, product name, product, description, nombre, descripcion, producto,"
    " articulo, denominacion, concepto",
    ImportField.CATEGORY: "category, family, categoria, familia, grupo",
    ImportField.UNIT: "unit, units, uom, unit measure, unidad, unidad medida, ud, um, u m",
    ImportField.LIST_PRICE: "list price, price, unit price, pvp, p v p, precio, tarifa,"
    " precio tarifa, precio lista, precio unitario, pvp sin iva, precio sin iva",
    ImportField.DISCOUNT_PCT: "discount, descuento, dto, dcto",
    ImportField.FINISH: "finish, acabado",
    ImportField.IMAGE_URLS: "image urls, image url, images, image, imagenes, imagen, fotos, foto",
    ImportField.SPECS: "specs, specifications, especificaciones, caracteristicas",
    ImportField.TRAINING: "training, course, formacion, curso",
}
IGNORED_HEADING_WORDS = STOP_WORDS | {"eur", "euros", "pct", "percent"}


def _get_heading_key(heading: str) -> str:
    return "".join(term for term in split_terms(heading) if term not in IGNORED_HEADING_WORDS)


FIELDS_BY_HEADING_KEY = {
    _get_heading_key(heading): field
    for field, headings in HEADINGS.items()
    for heading in headings.split(",")
}


def match_headings(cells: list[str]) -> dict[ImportField, list[int]]:
    """Return the indexes of the `cells` that name each field."""
    matches: dict[ImportField, list[int]] = {}
    for index, cell in enumerate(cells):
        if field := FIELDS_BY_HEADING_KEY.get(_get_heading_key(cell)):
            matches.setdefault(field, []).append(index)
    return matches
