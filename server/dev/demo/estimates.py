"""The demo firm's own estimates, beside its starter ones, and its logo."""

import io
from decimal import Decimal

from PIL import Image, ImageDraw

from dev.demo.catalogue import get_demo_product
from dev.demo.firm import DemoFirm
from dev.media import store_photo
from plomada.core.arithmetic import round_money
from plomada.core.units import Unit
from plomada.estimates.schemas import EstimateLineRequest, NewEstimateRequest
from plomada.estimates.service import create_estimate
from plomada.media.models import MediaPurpose

MARKUP_FACTOR = Decimal("1.3")

# Chapter, description, quantity field, quantity, and the unit and cost of labour.
# A line without labour is the catalogue product of that name.
LinePlan = tuple[str, str, str, str, tuple[Unit, str] | None]

ESTIMATE_PLANS: dict[str, list[LinePlan]] = {
    "Oak flooring": [
        ("Preparation", "Lift the old floor", "qty_per_m2", "1", (Unit.SQUARE_METRE, "7")),
        ("Preparation", "Self-levelling screed", "qty_per_m2", "1", (Unit.SQUARE_METRE, "10")),
        ("Flooring", "Natural oak plank", "qty_per_m2", "1.08", None),
        ("Flooring", "Laying and skirting", "qty_per_m2", "0.4", (Unit.HOUR, "20")),
        ("Flooring", "Trim the doors", "fixed_qty", "1", (Unit.LUMP_SUM, "100")),
    ],
    "Sage bathroom with walk-in shower": [
        ("Demolition", "Strip walls and floor", "qty_per_m2", "4.5", (Unit.SQUARE_METRE, "10")),
        ("Demolition", "Skip and rubble removal", "fixed_qty", "1", (Unit.PIECE, "170")),
        ("Tiling", "Porcelain tile 60×60, sand", "qty_per_m2", "1.1", None),
        ("Tiling", "Sage wall tile", "qty_per_m2", "2.75", None),
        ("Tiling", "Laying and grouting", "qty_per_m2", "2.6", (Unit.HOUR, "20")),
        ("Plumbing", "Water and drain point", "fixed_qty", "3", (Unit.PIECE, "140")),
        ("Plumbing", "Resin shower tray", "fixed_qty", "1", None),
        ("Plumbing", "Thermostatic shower column", "fixed_qty", "1", None),
        ("Plumbing", "Rimless toilet", "fixed_qty", "1", None),
        ("Plumbing", "Vanity unit with basin 80", "fixed_qty", "1", None),
    ],
}


def _build_line(plan: LinePlan) -> EstimateLineRequest:
    chapter, description, quantity_field, qty, labour = plan
    fields: dict[str, object] = {"chapter": chapter, quantity_field: qty}
    if labour:
        unit_cost = Decimal(labour[1])
        fields |= {"description": description, "unit": labour[0]}
    else:
        product = get_demo_product(description)
        unit_cost = product.discounted_price
        fields |= {"description": product.name, "unit": product.unit, "product_id": product.id}
        fields["catalogue_price"] = unit_cost
    prices = {"unit_cost": unit_cost, "unit_price": round_money(unit_cost * MARKUP_FACTOR)}
    return EstimateLineRequest.model_validate(fields | prices)


def _draw_logo() -> bytes:
    """An A shaped like a gable, on terracotta."""
    logo = Image.new("RGB", (1200, 1200), "white")
    canvas = ImageDraw.Draw(logo)
    canvas.rounded_rectangle((0, 0, 1199, 1199), 260, fill="#b4532a")
    canvas.polygon(
        [(600, 220), (990, 940), (820, 940), (600, 530), (380, 940), (210, 940)], "white"
    )
    canvas.rectangle((530, 780, 670, 940), "white")
    content = io.BytesIO()
    logo.resize((400, 400)).save(content, "JPEG", quality=95)
    return content.getvalue()


def seed_estimates(firm: DemoFirm) -> None:
    firm.company.logo = store_photo(firm.company.owner, MediaPurpose.LOGO, _draw_logo())
    for name, line_plans in ESTIMATE_PLANS.items():
        lines = [_build_line(plan) for plan in line_plans]
        create_estimate(firm.company, NewEstimateRequest(name=name, lines=lines))
