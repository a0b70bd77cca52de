"""The lines of the demo's budgets, for each job type."""

from typing import NamedTuple

from plomada.core.units import Unit


class Work(NamedTuple):
    """A free line. Its quantity is `fixed_qty` plus `qty_per_m2` for each m² of the job."""

    description: str
    unit: Unit
    unit_price: str
    qty_per_m2: str = "0"
    fixed_qty: str = "0"


class Material(NamedTuple):
    """A catalogue line, with the same quantity rule as `Work`."""

    product_name_prefix: str
    qty_per_m2: str = "0"
    fixed_qty: str = "0"


Chapters = dict[str, list[Work | Material]]

M2, PIECE, HOUR, LUMP_SUM = Unit.SQUARE_METRE, Unit.PIECE, Unit.HOUR, Unit.LUMP_SUM

_SKIP = Work("Skip hire and licensed tip", PIECE, "180", "0.03", "0.7")
_BATHROOM_FITTINGS: list[Work | Material] = [
    Material("Resin shower tray", fixed_qty="1"),
    Material("Thermostatic shower column", fixed_qty="1"),
    Material("Vanity unit with basin", fixed_qty="1"),
    Material("Basin mixer tap", fixed_qty="1"),
    Material("Rimless toilet", fixed_qty="1"),
    Work("Fit sanitaryware and taps", HOUR, "32", fixed_qty="14"),
]
_PAINTWORK: list[Work | Material] = [
    Material("Washable matt wall paint", "0.04"),
    Work("Paint walls and ceilings, two coats", M2, "6.50", "3"),
]

CHAPTERS_BY_JOB_TYPE: dict[str, Chapters] = {
    "bathroom": {
        "Demolition": [
            Work("Remove bath, basin and toilet", LUMP_SUM, "220", fixed_qty="1"),
            Work("Strip wall and floor tiles", M2, "14", "3.75"),
            _SKIP,
        ],
        "Tiling": [
            Material("Porcelain tile 60×60", "1.1"),
            Material("Sage wall tile", "2.75"),
            Work("Laying and grouting", HOUR, "24", "4.5"),
        ],
        "Plumbing": [Work("New water and waste point", PIECE, "165", fixed_qty="4"), *_BATHROOM_FITTINGS],
    },
    "kitchen": {
        "Demolition": [
            Work("Remove units and appliances", LUMP_SUM, "340", fixed_qty="1"),
            Work("Strip wall and floor tiles", M2, "14", "3"),
            _SKIP,
        ],
        "Installations": [
            Work("New water and waste point", PIECE, "165", fixed_qty="3"),
            Work("Socket or light point", PIECE, "52", "1.2"),
            Material("LED pendant light", fixed_qty="2"),
        ],
        "Tiling": [
            Material("Slate tile 60×60", "1.1"),
            Material("Sage wall tile", "0.6"),
            Material("Flexible tile adhesive", "0.4"),
            Work("Laying and grouting", HOUR, "24", "2.5"),
        ],
        "Units and worktop": [
            Material("Kitchen base unit", "0.9"),
            Material("Quartz worktop", "0.4"),
            Work("Assemble and fit the kitchen", HOUR, "32", "2.75"),
        ],
    },
    "painting": {
        "Preparation": [
            Work("Protect floors and furniture", LUMP_SUM, "160", fixed_qty="1"),
            Work("Fill cracks and sand", M2, "3.20", "3"),
        ],
        "Painting": [*_PAINTWORK, Work("Enamel a door, both sides", PIECE, "68", "0.07")],
    },
    "flat": {
        "Demolition": [
            Work("Take down partitions", M2, "17", "0.6"),
            Work("Lift existing floors", M2, "12", "1"),
            _SKIP,
        ],
        "Masonry": [
            Material("Plasterboard 13 mm", "2.2"),
            Work("Stud partition with insulation", M2, "38.60", "0.6"),
            Work("False ceiling", M2, "29", "0.8"),
            Work("Levelling screed", M2, "16", "1"),
            Work("Skim plaster walls", M2, "8.90", "2.6"),
        ],
        "Installations": [
            Work("Socket or light point", PIECE, "52", "0.8"),
            Work("Consumer unit and certificate", LUMP_SUM, "780", fixed_qty="1"),
            Work("New water and waste point", PIECE, "165", "0.06", "5"),
            Material("Aluminium radiator", "0.08"),
        ],
        "Floors and tiling": [
            Material("Natural oak plank", "0.85"),
            Work("Lay floating floor and skirting", M2, "14", "0.8"),
            Material("Porcelain tile 60×60", "0.22"),
            Material("Sage wall tile", "0.35"),
            Work("Laying and grouting", HOUR, "24", "0.7"),
        ],
        "Bathroom": _BATHROOM_FITTINGS,
        "Kitchen": [
            Material("Kitchen base unit", "0.12"),
            Material("Quartz worktop", "0.05"),
            Work("Assemble and fit the kitchen", HOUR, "32", "0.35"),
        ],
        "Doors and windows": [
            Material("Interior door", "0.07"),
            Material("PVC tilt-and-turn window", "0.07"),
            Work("Hang a door or fit a window", PIECE, "110", "0.14"),
        ],
        "Painting": _PAINTWORK,
    },
}  # fmt: skip

SHOWER_NICHE: Chapters = {
    "Bathroom": [
        Work("Build a recessed shower niche", LUMP_SUM, "640", fixed_qty="1"),
        Work("Waterproof LED strip and driver", PIECE, "120", fixed_qty="1"),
        Work("Mitred tile edges", HOUR, "24", fixed_qty="10"),
    ]
}
