import uuid

from sqlalchemy import select
from sqlalchemy.orm import joinedload, undefer

from plomada.catalogue.models import Product
from plomada.catalogue.schemas import ProductDetailResponse
from plomada.core.database import db, get_one
from plomada.training.models import Course, Lesson


def get_product_detail(product_id: uuid.UUID) -> ProductDetailResponse:
    """A withdrawn product stays readable, because budgets link to it."""
    product = get_one(
        select(Product)
        .filter_by(id=product_id)
        .options(joinedload(Product.supplier), undefer(Product.specs))
    )
    published_course = select(Course.id, Course.title).where(
        Course.id == product.training_id, Course.lessons.any(Lesson.is_published.is_(True))
    )
    return ProductDetailResponse.model_validate(
        {
            "product": product,
            "is_available": product.is_available,
            "specs": product.specs,
            "supplier_conditions": product.supplier.conditions,
            "training": db.session.execute(published_course).one_or_none(),
        }
    )
