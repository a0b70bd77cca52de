"""The values that products can be filtered by, with their counts."""

import uuid
from collections import defaultdict
from typing import Any

from sqlalchemy import (
    CTE,
    Integer,
    Label,
    Select,
    Text,
    cast,
    desc,
    func,
    literal,
    select,
    true,
    union_all,
)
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
LABEL_COLUMNS_BY_FACET = {
    "category": "category",
    "supplier_id": "supplier_name",
    "finish": "finish",
}


def _select_groups(*columns: InstrumentedAttribute[Any], training_id: uuid.UUID | None) -> CTE:
    """Count the products on sale by supplier and `columns`, in one pass over an index."""
    counts = (
        select(Product.supplier_id, *columns, func.count().label("product_count"))
        .where(Product.active, Product.training_id == training_id if training_id else true())
        .group_by(Product.supplier_id, *columns)
        .subquery()
    )
    groups = select(counts, Supplier.name.label("supplier_name"))
    return groups.join(Supplier, Supplier.id == counts.c.supplier_id).where(Supplier.active).cte()


def _sum_product_counts(groups: CTE) -> Label[int]:
    return cast(func.coalesce(func.sum(groups.c.product_count), 0), Integer).label("product_count")


def _select_options(
    groups: CTE, filter_values: dict[str, object], facet: str
) -> Select[str, str, str, int]:
    """Count each value of the column `facet` under the other `filter_values`."""
    column, label = groups.c[facet], groups.c[LABEL_COLUMNS_BY_FACET[facet]]
    other_filters = (groups.c[key] == value for key, value in filter_values.items() if key != facet)
    return (
        select(
            literal(facet).label("facet"),
            cast(column, Text).label("value"),
            label.label("label"),
            _sum_product_counts(groups),
        )
        .where(column.is_not(None), *other_filters)
        .group_by(column, label)
        .order_by(desc("product_count"), label)
        .limit(MAX_OPTION_COUNT)
    )


def count_facets(filters: ProductFilterQuery) -> ProductFacetsResponse:
    """Each facet's options are most frequent first."""
    groups = _select_groups(Product.category, Product.finish, training_id=filters.training_id)
    values = filters.model_dump(include=set(LABEL_COLUMNS_BY_FACET), exclude_none=True)
    total = select(literal("total"), literal(""), literal(""), _sum_product_counts(groups))
    statement = union_all(
        *(_select_options(groups, values, facet) for facet in LABEL_COLUMNS_BY_FACET),
        total.where(*(groups.c[key] == value for key, value in values.items())),
    )
    options = defaultdict(list)
    for row in db.session.execute(statement.order_by(desc("product_count"), "label")):
        options[row.facet].append(FacetOptionResponse.model_validate(row))
    return ProductFacetsResponse(
        product_count=options["total"][0].product_count,
        categories=options["category"],
        suppliers=options["supplier_id"],
        finishes=options["finish"],
    )


def list_categories() -> list[ProductCategoryResponse]:
    """List the categories, largest first, each with the image of its first product."""
    groups = _select_groups(Product.category, training_id=None)
    categories = (
        select(groups.c.category.label("name"), _sum_product_counts(groups))
        .group_by(groups.c.category)
        .subquery()
    )
    image_url = (
        select_available_products(ProductFilterQuery())
        .with_only_columns(Product.image_urls[1])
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
