import uuid
from http import HTTPStatus

from flask import Blueprint

from plomada.auth.models import Role
from plomada.catalogue import facets, products, search, suppliers
from plomada.catalogue.models import Supplier
from plomada.catalogue.schemas import (
    ProductCategoryResponse,
    ProductDetailResponse,
    ProductFacetsResponse,
    ProductFilterQuery,
    ProductSearchPage,
    ProductSearchQuery,
    SupplierRequest,
    SupplierResponse,
)
from plomada.core.endpoint import endpoint
from plomada.core.pagination import Page

blueprint = Blueprint("catalogue", __name__)


@blueprint.get("/products")
@endpoint(Role.CONTRACTOR)
def search_products(query: ProductSearchQuery) -> ProductSearchPage:
    """Search or browse the products on sale, 30 a page."""
    return search.search_products(query)


@blueprint.get("/products/<uuid:product_id>")
@endpoint(Role.CONTRACTOR)
def get_product(product_id: uuid.UUID) -> ProductDetailResponse:
    """Get a product with its specifications, its supplier's conditions and its course."""
    return products.get_product_detail(product_id)


@blueprint.get("/product-facets")
@endpoint(Role.CONTRACTOR)
def count_product_facets(query: ProductFilterQuery) -> ProductFacetsResponse:
    """Count the products of each category, supplier and finish."""
    return facets.count_facets(query)


@blueprint.get("/product-categories")
@endpoint(Role.CONTRACTOR)
def list_product_categories() -> Page[ProductCategoryResponse]:
    """List the categories, largest first, in one page."""
    return Page[ProductCategoryResponse](items=facets.list_categories(), next_cursor=None)


@blueprint.get("/suppliers")
@endpoint(Role.CONTRACTOR)
def list_active_suppliers() -> Page[SupplierResponse]:
    """List the active suppliers by name, in one page."""
    items = suppliers.list_suppliers(Supplier.active.is_(True))
    return Page[SupplierResponse](items=items, next_cursor=None)


@blueprint.get("/operator/suppliers")
@endpoint(Role.OPERATOR)
def list_all_suppliers() -> Page[SupplierResponse]:
    """List every supplier by name, in one page."""
    return Page[SupplierResponse](items=suppliers.list_suppliers(), next_cursor=None)


@blueprint.post("/operator/suppliers")
@endpoint(Role.OPERATOR, status=HTTPStatus.CREATED)
def create_supplier(json: SupplierRequest) -> SupplierResponse:
    """Create a supplier."""
    return suppliers.create_supplier(json)


@blueprint.put("/operator/suppliers/<uuid:supplier_id>")
@endpoint(Role.OPERATOR)
def update_supplier(supplier_id: uuid.UUID, json: SupplierRequest) -> SupplierResponse:
    """Replace a supplier's details. Products without their own discount take the new default."""
    return suppliers.update_supplier(supplier_id, json)
