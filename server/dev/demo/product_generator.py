"""A deterministic, endless sequence of plausible products. Take as many as needed."""

import itertools
import random
from collections.abc import Iterator
from dataclasses import dataclass
from decimal import Decimal

from dev.demo.product_families import FAMILIES, SUPPLIERS, DemoSupplier, ProductFamily

SERIES_STARTS = ("Al", "Bel", "Cor", "Dar", "El", "Fal", "Gal", "Is", "Jav", "Lar", "Mor", "Nar", "Ol", "Pal", "Quer", "Ron", "Sel", "Tor", "Ul", "Ver", "Zan")  # fmt: skip
SERIES_ENDS = ("a", "ena", "ia", "ora", "ina", "ada", "ano", "is", "uri", "eda", "on", "osa", "ara", "ium", "ela", "ino", "esa", "una", "ea")  # fmt: skip
FIRST_SKU_NUMBER = 10_000
FEATURED_SKU_NUMBER = 100

# Family name prefix, supplier, name, finish, list price, discount. They open the catalogue.
FEATURED_PRODUCTS = [
    ("Porcelain tile", "Cerámica Alcor", "Porcelain tile 60×60, sand matt", "Sand matt", "50.00", 20),
    ("Laminate plank", "Maderas Turia", "Natural oak plank AC5, 8 mm", "Natural oak", "25.00", 15),
    ("Wall tile", "Azulejos Mirta", "Sage wall tile 7.5×30, gloss", "Sage gloss", "30.00", 18),
    ("Porcelain tile", "Cerámica Alcor", "Slate tile 60×60, non-slip", "Slate", "44.00", 25),
    ("Basin mixer", "Grifería Albufera", "Basin mixer tap, brushed brass", "Brushed brass", "118.00", 25),
    ("Vanity unit", "Baños Serrella", "Vanity unit with basin 80 cm, natural oak", "Natural oak", "329.00", 24),
    ("Close-coupled", "Sanitarios Montgó", "Rimless toilet with soft-close seat", "White", "289.00", 19),
    ("Washable matt", "Pinturas Almenara", "Washable matt wall paint 15 l, sage", "Sage", "86.00", 30),
    ("Interior door", "Puertas Espadán", "Interior door 72.5 cm, natural oak", "Natural oak", "169.00", 20),
    ("Flexible adhesive", "Morteros Segre", "Flexible tile adhesive C2TE, 25 kg", "Grey", "18.00", 12),
    ("Base unit", "Cocinas Benicadell", "Kitchen base unit 60 cm, navy", "Navy", "149.00", 28),
    ("LED pendant", "Lumen Marjal", "LED pendant light 35 cm, clay", "Clay", "72.00", 27),
    ("Resin shower", "Sanitarios Montgó", "Resin shower tray 80×120, stone", "Stone", "215.00", 19),
    ("Thermostatic", "Hidralia Norte", "Thermostatic shower column, matt black", "Matt black", "299.00", 21),
    ("Plasterboard", "Yesos Bernia", "Plasterboard 13 mm, moisture-resistant", None, "7.90", 18),
    ("Aluminium radiator", "Clima Mariola", "Aluminium radiator, 8 elements", "White", "118.00", 23),
    ("Quartz worktop", "Piedras Maigmó", "Quartz worktop 20 mm, Carrara", "Carrara", "239.00", 14),
    ("PVC tilt", "Ventanas Calderona", "PVC tilt-and-turn window 120×120", "Anthracite", "339.00", 16),
]  # fmt: skip


@dataclass(frozen=True)
class DemoProduct:
    family: ProductFamily
    supplier: DemoSupplier
    sku: str
    name: str
    finish: str | None
    list_price: Decimal
    discount_pct: int


def _generate_featured_products() -> Iterator[DemoProduct]:
    suppliers = {supplier.name: supplier for supplier in SUPPLIERS}
    for number, row in enumerate(FEATURED_PRODUCTS, start=FEATURED_SKU_NUMBER):
        family_prefix, supplier_name, name, finish, list_price, discount_pct = row
        family = next(family for family in FAMILIES if family.name.startswith(family_prefix))
        supplier = suppliers[supplier_name]
        sku = f"{supplier.sku_prefix}-{number}"
        yield DemoProduct(family, supplier, sku, name, finish, Decimal(list_price), discount_pct)


def _generate_series(
    family: ProductFamily, series_index: int, sku_numbers: Iterator[int], rng: random.Random
) -> Iterator[DemoProduct]:
    """Yield each size and finish of `family` under one supplier, series name and price level."""
    series = (
        SERIES_STARTS[series_index % len(SERIES_STARTS)]
        + SERIES_ENDS[series_index % len(SERIES_ENDS)]
    )
    supplier = rng.choice([item for item in SUPPLIERS if item.category == family.category])
    price_level = rng.uniform(0.8, 1.35)
    discount_pct = supplier.discount_pct + rng.choice((0, 0, 0, 2, 5))
    for size, price in family.prices.items():
        for finish in family.finishes or (None,):
            name = family.name.format(series, size) + (f", {finish.lower()}" if finish else "")
            list_price = Decimal(round(price * price_level * rng.uniform(1, 1.08) * 20)) / 20
            sku = f"{supplier.sku_prefix}-{next(sku_numbers)}"
            yield DemoProduct(family, supplier, sku, name, finish, list_price, discount_pct)


def generate_products() -> Iterator[DemoProduct]:
    yield from _generate_featured_products()
    rng = random.Random(1)
    sku_numbers = itertools.count(FIRST_SKU_NUMBER)
    for series_index, family in enumerate(itertools.cycle(FAMILIES)):
        yield from _generate_series(family, series_index, sku_numbers, rng)
