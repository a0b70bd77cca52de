import uuid
from decimal import Decimal
from itertools import islice

from sqlalchemy import select, true

from dev.demo.firm import DemoFirm
from dev.demo.product_families import FAMILIES, SUPPLIERS
from dev.demo.product_generator import FEATURED_PRODUCTS, DemoProduct, generate_products
from dev.demo.product_images import list_image_paths
from dev.settings import DevSettings
from plomada.catalogue.bulk_insert import insert_records
from plomada.catalogue.models import Product, Supplier
from plomada.catalogue.search_index import refresh_search_index
from plomada.core.database import db, get_one
from plomada.training.models import Course

PRODUCT_COUNT = 24_000


def _create_suppliers() -> dict[str, uuid.UUID]:
    suppliers = [
        Supplier(
            name=item.name,
            conditions=item.conditions,
            default_discount_pct=Decimal(item.discount_pct),
        )
        for item in SUPPLIERS
    ]
    db.session.add_all(suppliers)
    db.session.flush()
    return {supplier.name: supplier.id for supplier in suppliers}


def _find_course_ids() -> dict[str | None, uuid.UUID | None]:
    keywords = {family.course_keyword for family in FAMILIES if family.course_keyword}
    courses = select(Course.id).order_by(Course.title).limit(1)
    return {
        keyword: db.session.scalar(courses.where(Course.title.icontains(keyword)))
        for keyword in keywords
    }


def _get_product_id(index: int, product: DemoProduct) -> uuid.UUID:
    """Browsing is in ID order, so the featured products take the lowest IDs."""
    if index < len(FEATURED_PRODUCTS):
        return uuid.UUID(int=index, version=4)
    return uuid.uuid5(uuid.NAMESPACE_OID, product.sku)


def create_catalogue(product_count: int) -> None:
    supplier_ids, course_ids = _create_suppliers(), _find_course_ids()
    api_url = DevSettings().api_url
    records = (
        {
            "id": _get_product_id(index, product),
            "supplier_id": supplier_ids[product.supplier.name],
            "sku": product.sku,
            "name": product.name,
            "category": product.family.category,
            "finish": product.finish,
            "unit": product.family.unit,
            "list_price": product.list_price,
            "discount_pct": product.discount_pct,
            "has_own_discount": product.discount_pct != product.supplier.discount_pct,
            "image_urls": [
                api_url + path for path in list_image_paths(product.family.picture, product.finish)
            ],
            "specs": [{"name": key, "value": value} for key, value in product.family.specs.items()],
            "training_id": course_ids.get(product.family.course_keyword),
            "active": True,
        }
        for index, product in enumerate(islice(generate_products(), product_count))
    )
    insert_records(Product.__tablename__, records)
    refresh_search_index(true())


def get_demo_product(name_prefix: str) -> Product:
    """Return the first product whose name starts with `name_prefix`; featured ones come first."""
    products = select(Product).where(Product.name.startswith(name_prefix))
    return get_one(products.order_by(Product.id).limit(1))


def seed_catalogue(firm: DemoFirm) -> None:
    create_catalogue(PRODUCT_COUNT)
