import uuid
from decimal import Decimal

from plomada.catalogue.models import Product, Supplier
from plomada.catalogue.search_index import index_search_words
from plomada.core.units import Unit
from tests.support.factories import save_record


def create_supplier(**fields):
    return save_record(Supplier(**{"name": f"Supplier {uuid.uuid4().int}"} | fields))


def create_product(supplier=None, **fields):
    defaults = {
        "sku": str(uuid.uuid4().int),
        "name": "Porcelain tile 60×60",
        "category": "Materials",
        "unit": Unit.SQUARE_METRE,
        "list_price": Decimal("50.00"),
        "discount_pct": Decimal("20.00"),
    }
    product = save_record(Product(supplier=supplier or create_supplier(), **defaults | fields))
    index_search_words(Product.id == product.id)
    return product
