"""Search and browsing of the products that are on sale."""

from typing import Any

from sqlalchemy import ColumnElement, Select, cast, func, select
from sqlalchemy.dialects.postgresql import TSQUERY
from sqlalchemy.orm import contains_eager

from plomada.catalogue.models import SCALED_PRICE, Product, Supplier
from plomada.catalogue.schemas import (
    ProductFilterQuery,
    ProductSearchPage,
    ProductSearchQuery,
    ProductSort,
)
from plomada.catalogue.search_terms import build_match_query, build_rank_query, parse_query
from plomada.catalogue.spelling import Interpretation, reinterpret_terms
from plomada.core.database import db

PAGE_SIZE = 30


def _build_sort_order(request: ProductSearchQuery) -> list[ColumnElement[Any]]:
    """Sort by an index only when browsing the whole catalogue or a category.

    Under any other condition, the planner would walk most of that index to find a page of matches.
    Adding 0 keeps the order and hides the index.
    """
    price: ColumnElement[Any] = SCALED_PRICE
    discount: ColumnElement[Any] = Product.discount_pct.expression
    if request.query or request.supplier_id or request.finish or request.training_id:
        price, discount = price + 0, discount + 0
    orders: dict[ProductSort, list[ColumnElement[Any]]] = {
        ProductSort.RELEVANCE: [],
        ProductSort.LOWEST_PRICE: [price.asc()],
        ProductSort.HIGHEST_PRICE: [price.desc()],
        ProductSort.BIGGEST_DISCOUNT: [discount.desc()],
    }
    return orders[request.sort]


def select_available_products(filters: ProductFilterQuery) -> Select[Product]:
    values = filters.model_dump(include=set(ProductFilterQuery.model_fields), exclude_none=True)
    return (
        select(Product)
        .filter_by(**values)
        .join(Product.supplier)
        .where(Product.active, Supplier.active)
    )


def _fetch_products(
    request: ProductSearchQuery, interpretation: Interpretation, offset: int
) -> list[Product]:
    """Return the page that starts at `offset`, and one more product if there is a next page."""
    statement = (
        select_available_products(request)
        .options(contains_eager(Product.supplier).load_only(Supplier.name))
        .order_by(*_build_sort_order(request))
    )
    if interpretation.supplier_ids:
        statement = statement.where(Product.supplier_id.in_(interpretation.supplier_ids))
    if terms := interpretation.terms:
        is_match = Product.search_vector.bool_op("@@")(cast(build_match_query(terms), TSQUERY))
        rank = func.ts_rank(Product.search_vector, cast(build_rank_query(terms), TSQUERY))
        statement = statement.where(is_match).order_by(rank.desc())
    page_statement = statement.order_by(Product.id).offset(offset).limit(PAGE_SIZE + 1)
    return list(db.session.scalars(page_statement))


def search_products(request: ProductSearchQuery) -> ProductSearchPage:
    offset = int(request.cursor or 0)
    interpretation = Interpretation(parse_query(request.query))
    is_searchable = bool(interpretation.terms) or not request.query
    products = _fetch_products(request, interpretation, offset) if is_searchable else []
    if interpretation.terms and not products:
        interpretation = reinterpret_terms(interpretation.terms)
        products = _fetch_products(request, interpretation, offset)
    return ProductSearchPage.model_validate(
        {
            "items": products[:PAGE_SIZE],
            "next_cursor": str(offset + PAGE_SIZE) if len(products) > PAGE_SIZE else None,
            "corrected_query": interpretation.corrected_query if products else None,
        }
    )
