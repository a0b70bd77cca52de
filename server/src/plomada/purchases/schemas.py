import uuid
from decimal import Decimal
from typing import Annotated, Literal, Self

from flask_babel import gettext as _
from pydantic import Field, model_validator

from plomada.budgets.schemas import MAX_LINE_COUNT
from plomada.core.fields import PositiveMoney, PositiveQuantity
from plomada.core.schemas import RequestSchema, ResponseSchema
from plomada.core.units import Unit
from plomada.money_entries.models import EntryCategory, EntryKind
from plomada.money_entries.schemas import NewMoneyEntryRequest


class PurchasedItemRequest(RequestSchema):
    product_id: uuid.UUID
    qty: PositiveQuantity


class PurchaseRequest(NewMoneyEntryRequest):
    """A materials expense, with the quantities that it pays for."""

    kind: Literal[EntryKind.EXPENSE] = EntryKind.EXPENSE
    category: Literal[EntryCategory.MATERIALS] = EntryCategory.MATERIALS
    amount: PositiveMoney
    items: Annotated[list[PurchasedItemRequest], Field(min_length=1, max_length=MAX_LINE_COUNT)]

    @model_validator(mode="after")
    def check_products_are_unique(self) -> Self:
        if len({item.product_id for item in self.items}) < len(self.items):
            raise ValueError(_("List each product only once."))
        return self


class PurchaseItemResponse(ResponseSchema):
    """`unit_cost` is the product's current discounted price, excluding VAT."""

    product_id: uuid.UUID
    sku: str
    name: str
    image_url: str | None
    is_available: bool
    unit: Unit
    unit_cost: Decimal
    approved_qty: Decimal
    purchased_qty: Decimal
    remaining_qty: Decimal


class SupplierOrderResponse(ResponseSchema):
    supplier_id: uuid.UUID
    supplier_name: str
    conditions: str
    items: list[PurchaseItemResponse]


class PurchaseListResponse(ResponseSchema):
    orders: list[SupplierOrderResponse]
