"""The values that products can be filtered by, with their counts."""

from typing import Any

from sqlalchemy import func, select
from sqlalchemy.orm import InstrumentedAttribute

from plomada.catalogue.models import Product, Supplier
from plomada.catalogue.schemas import (
    FacetOptionResponse,
    ProductCategoryResponse,
    ProductFacetsResponse,
    ProductFilterQuery,
)
from plomada.catalogue.search import select_available_products
from plomada.core.database import db

MAX_OPTION_COUNT = 200


def _count_options(
    filters: ProductFilterQuery,
    column: InstrumentedAttribute[Any],
    label_column: InstrumentedAttribute[Any],
) -> list[FacetOptionResponse]:
    """Count each value of `column` under the other `filters`, most frequent first."""
    other_filters = filters.model_copy(update={column.key: None})
    statement = (
        select_available_products(other_filters)
        .with_only_columns(column, label_column, func.count())
        .where(column.is_not(None))
        .group_by(column, label_column)
        .order_by(func.count().desc(), label_column)
        .limit(MAX_OPTION_COUNT)
    )
    return [
        FacetOptionResponse(value=str(value), label=label, product_count=product_count)
        for value, label, product_count in db.session.execute(statement)
    ]


def count_facets(filters: ProductFilterQuery) -> ProductFacetsResponse:
    product_count = select_available_products(filters).with_only_columns(func.count(Product.id))
    return ProductFacetsResponse(
        product_count=db.session.scalars(product_count).one(),
        categories=_count_options(filters, Product.category, Product.category),
        suppliers=_count_options(filters, Product.supplier_id, Supplier.name),
        finishes=_count_options(filters, Product.finish, Product.finish),
    )


def list_categories() -> list[ProductCategoryResponse]:
    """List the categories, largest first, each with the image of its first product."""
    products = select_available_products(ProductFilterQuery())
    categories = (
        products.with_only_columns(
            Product.category.label("name"), func.count().label("product_count")
        )
        .group_by(Product.category)
        .subquery()
    )
    image_url = (
        products.with_only_columns(Product.image_urls[1])
        .where(Product.category == categories.c.name, func.cardinality(Product.image_urls) > 0)
        .order_by(Product.id)
        .limit(1)
        .label("image_url")
    )
    statement = (
        select(categories, image_url)
        .order_by(categories.c.product_count.desc(), categories.c.name)
        .limit(MAX_OPTION_COUNT)
    )
    return [ProductCategoryResponse.model_validate(row) for row in db.session.execute(statement)]
