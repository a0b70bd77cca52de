import uuid

from sqlalchemy import select
from sqlalchemy.orm import joinedload, undefer

from plomada.catalogue.models import Product
from plomada.catalogue.schemas import ProductDetailResponse
from plomada.core.database import get_one


def get_product_detail(product_id: uuid.UUID) -> ProductDetailResponse:
    """A withdrawn product stays readable, because budgets link to it."""
    product = get_one(
        select(Product)
        .filter_by(id=product_id)
        .options(joinedload(Product.supplier), joinedload(Product.training), undefer(Product.specs))
    )
    course = product.training
    return ProductDetailResponse.model_validate(
        {
            "product": product,
            "is_available": product.is_available,
            "specs": product.specs,
            "supplier_conditions": product.supplier.conditions,
            "training": course if course and course.is_published else None,
        }
    )
