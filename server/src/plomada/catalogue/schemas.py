import uuid
from decimal import Decimal
from enum import StrEnum
from typing import Annotated

from pydantic import Field

from plomada.core.fields import LongText, Name, Percentage, ShortText
from plomada.core.pagination import Page
from plomada.core.schemas import RequestSchema, ResponseSchema
from plomada.core.units import Unit


class ProductSort(StrEnum):
    RELEVANCE = "relevance"
    LOWEST_PRICE = "lowest_price"
    HIGHEST_PRICE = "highest_price"
    BIGGEST_DISCOUNT = "biggest_discount"


class ProductFilterQuery(RequestSchema):
    supplier_id: uuid.UUID | None = None
    category: Name | None = None
    finish: Name | None = None
    training_id: uuid.UUID | None = None


class ProductSearchQuery(ProductFilterQuery):
    query: ShortText = ""
    sort: ProductSort = ProductSort.RELEVANCE
    cursor: Annotated[str, Field(max_length=6, pattern=r"^[0-9]+$")] | None = None


class SupplierNameResponse(ResponseSchema):
    id: uuid.UUID
    name: str


class ProductResponse(ResponseSchema):
    id: uuid.UUID
    sku: str
    name: str
    category: str
    finish: str | None
    unit: Unit
    list_price: Decimal
    discount_pct: Decimal
    discounted_price: Decimal
    image_urls: list[str]
    training_id: uuid.UUID | None
    supplier: SupplierNameResponse


class ProductSearchPage(Page[ProductResponse]):
    corrected_query: str | None


class ProductSpecResponse(ResponseSchema):
    name: str
    value: str


class ProductTrainingResponse(ResponseSchema):
    id: uuid.UUID
    title: str


class ProductDetailResponse(ResponseSchema):
    product: ProductResponse
    is_available: bool
    specs: list[ProductSpecResponse]
    supplier_conditions: str
    training: ProductTrainingResponse | None


class FacetOptionResponse(ResponseSchema):
    value: str
    label: str
    product_count: int


class ProductFacetsResponse(ResponseSchema):
    """Each list is counted under the other two filters; `product_count`, under all three."""

    product_count: int
    categories: list[FacetOptionResponse]
    suppliers: list[FacetOptionResponse]
    finishes: list[FacetOptionResponse]


class ProductCategoryResponse(ResponseSchema):
    name: str
    product_count: int
    image_url: str | None


class SupplierRequest(RequestSchema):
    name: Name
    conditions: LongText
    default_discount_pct: Percentage
    active: bool


class SupplierResponse(ResponseSchema):
    id: uuid.UUID
    name: str
    conditions: str
    default_discount_pct: Decimal
    active: bool
    product_count: int
    max_discount_pct: Decimal | None
