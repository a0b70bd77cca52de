"""The example estimates that a new company starts with. Prices exclude VAT."""

from decimal import Decimal
from functools import partial

from flask_babel import force_locale
from flask_babel import gettext as _

from plomada.companies.models import Company
from plomada.core.database import db
from plomada.core.units import Unit
from plomada.estimates.models import Estimate, EstimateLine


def _build_line(
    quantity_field: str, chapter: str, description: str, qty: str, unit: Unit, unit_price: str
) -> EstimateLine:
    return EstimateLine(
        chapter=chapter,
        description=description,
        unit=unit,
        unit_price=Decimal(unit_price),
        **{quantity_field: Decimal(qty)},
    )


_build_scaled = partial(_build_line, "qty_per_m2")
_build_fixed = partial(_build_line, "fixed_qty")


def _build_wet_room_lines(wall_area_per_m2: str) -> list[EstimateLine]:
    demolition, tiling = _("Demolition"), _("Tiling")
    wall_qty, square_metre = wall_area_per_m2, Unit.SQUARE_METRE
    return [
        _build_fixed(demolition, _("Remove fittings and furniture"), "1", Unit.LUMP_SUM, "180"),
        _build_scaled(demolition, _("Strip wall tiles"), wall_qty, square_metre, "14"),
        _build_scaled(demolition, _("Lift the floor"), "1", square_metre, "16"),
        _build_fixed(demolition, _("Skip and rubble removal"), "1", Unit.PIECE, "220"),
        _build_scaled(tiling, _("Render and level walls"), wall_qty, square_metre, "15"),
        _build_scaled(tiling, _("Wall tiles, laid and grouted"), wall_qty, square_metre, "48"),
        _build_scaled(tiling, _("Floor tiles, laid and grouted"), "1.1", square_metre, "54"),
    ]


def _build_bathroom_lines() -> list[EstimateLine]:
    services, fittings = _("Plumbing and electrics"), _("Fittings")
    return [
        *_build_wet_room_lines(wall_area_per_m2="3.5"),
        _build_fixed(services, _("Water and drain point"), "3", Unit.PIECE, "190"),
        _build_fixed(services, _("Light or socket point"), "4", Unit.PIECE, "55"),
        _build_fixed(fittings, _("Shower tray, screen and tap"), "1", Unit.PIECE, "890"),
        _build_fixed(fittings, _("Toilet, installed"), "1", Unit.PIECE, "310"),
        _build_fixed(fittings, _("Vanity unit with basin and tap"), "1", Unit.PIECE, "480"),
    ]


def _build_kitchen_lines() -> list[EstimateLine]:
    services, fittings = _("Plumbing and electrics"), _("Fittings")
    return [
        *_build_wet_room_lines(wall_area_per_m2="2.4"),
        _build_fixed(services, _("Water and drain point"), "3", Unit.PIECE, "190"),
        _build_fixed(services, _("Light or socket point"), "10", Unit.PIECE, "55"),
        _build_scaled(fittings, _("Base and wall units"), "0.45", Unit.LINEAR_METRE, "620"),
        _build_scaled(fittings, _("Quartz worktop"), "0.4", Unit.LINEAR_METRE, "260"),
        _build_fixed(fittings, _("Sink and tap, installed"), "1", Unit.PIECE, "340"),
    ]


def _build_painting_lines() -> list[EstimateLine]:
    preparation, painting = _("Preparation"), _("Painting")
    return [
        _build_scaled(preparation, _("Cover floors and furniture"), "1", Unit.SQUARE_METRE, "1.5"),
        _build_scaled(preparation, _("Fill cracks and sand"), "2.6", Unit.SQUARE_METRE, "2.2"),
        _build_scaled(painting, _("Walls, two coats"), "2.6", Unit.SQUARE_METRE, "6.5"),
        _build_scaled(painting, _("Ceilings, two coats"), "1", Unit.SQUARE_METRE, "7"),
        _build_fixed(painting, _("Final cleaning"), "1", Unit.LUMP_SUM, "90"),
    ]


def create_starter_estimates(company: Company) -> None:
    with force_locale(company.owner.language):
        lines_by_name = {
            _("Painting"): _build_painting_lines(),
            _("Kitchen"): _build_kitchen_lines(),
            _("Bathroom"): _build_bathroom_lines(),
        }
    for name, lines in lines_by_name.items():
        for position, line in enumerate(lines):
            line.position = position
        db.session.add(Estimate(company_id=company.id, name=name, is_example=True, lines=lines))
