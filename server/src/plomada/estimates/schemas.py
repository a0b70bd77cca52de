import uuid
from datetime import datetime
from decimal import Decimal
from typing import Annotated, Self

from flask_babel import gettext as _
from pydantic import Field, model_validator

from plomada.budgets.schemas import MAX_LINE_COUNT, BudgetLineProductResponse
from plomada.core.fields import Money, Name, Paragraph, PositiveQuantity
from plomada.core.schemas import RequestSchema, ResponseSchema
from plomada.core.units import Unit


class EstimateLineRequest(RequestSchema):
    """A line has either `qty_per_m2` or `fixed_qty`."""

    chapter: Name | None = None
    product_id: uuid.UUID | None = None
    catalogue_price: Money | None = None
    description: Paragraph
    unit: Unit = Unit.SQUARE_METRE
    qty_per_m2: PositiveQuantity | None = None
    fixed_qty: PositiveQuantity | None = None
    unit_price: Money
    unit_cost: Money | None = None

    @model_validator(mode="after")
    def check_one_quantity(self) -> Self:
        if (self.qty_per_m2 is None) == (self.fixed_qty is None):
            raise ValueError(_("Give each line either a quantity per m² or a fixed quantity."))
        return self


class EstimateRequest(RequestSchema):
    name: Name
    lines: Annotated[list[EstimateLineRequest], Field(max_length=MAX_LINE_COUNT)]


class NewEstimateRequest(EstimateRequest):
    id: uuid.UUID = Field(default_factory=uuid.uuid4)


class EstimateLineResponse(ResponseSchema):
    chapter: str | None
    product_id: uuid.UUID | None
    supplier_name: str | None
    catalogue_price: Decimal | None
    description: str
    unit: Unit
    qty_per_m2: Decimal | None
    fixed_qty: Decimal | None
    unit_price: Decimal
    unit_cost: Decimal | None
    product: BudgetLineProductResponse | None


class EstimateResponse(ResponseSchema):
    id: uuid.UUID
    name: str
    is_example: bool
    lines: list[EstimateLineResponse]
    created_at: datetime
