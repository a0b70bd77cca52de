"""The fictional suppliers, and the product families that the demo catalogue is generated from."""

from typing import NamedTuple

from plomada.core.units import Unit

FLOORS, WOOD, TAPS, BATHROOMS = (
    "Floors and walls",
    "Wood and laminate",
    "Taps and showers",
    "Bathrooms",
)
KITCHENS, DOORS, PAINT, MORTARS = "Kitchens", "Doors and windows", "Paint", "Mortars and adhesives"
DRYWALL, ELECTRICAL, PLUMBING = "Drywall and masonry", "Electrical", "Plumbing and heating"


class DemoSupplier(NamedTuple):
    name: str
    sku_prefix: str
    category: str
    discount_pct: int
    conditions: str


class ProductFamily(NamedTuple):
    """`name` has a slot for the series and one for the size. `prices` maps sizes to euros."""

    category: str
    name: str
    picture: str
    unit: Unit
    prices: dict[str, float]
    finishes: tuple[str, ...]
    specs: dict[str, str]
    course_keyword: str | None = None


SUPPLIERS = [
    DemoSupplier("Cerámica Alcor", "AL", FLOORS, 20, "Free delivery to site from €400. Unopened boxes taken back for 30 days."),
    DemoSupplier("Azulejos Mirta", "MI", FLOORS, 18, "Free samples in 48 hours. Shade and calibre reserved for 60 days."),
    DemoSupplier("Gres del Mijares", "GM", FLOORS, 22, "Full pallets delivered by crane lorry at no charge. Payment at 30 days."),
    DemoSupplier("Maderas Turia", "TU", WOOD, 15, "Underlay included from 40 m². Delivery in 3 working days."),
    DemoSupplier("Parquets Valdemar", "PV", WOOD, 17, "Free moisture test on site. Sample case on loan for a week."),
    DemoSupplier("Grifería Albufera", "GA", TAPS, 25, "10-year cartridge warranty. Next-day delivery on orders before 16:00."),
    DemoSupplier("Hidralia Norte", "HN", TAPS, 21, "Spare parts guaranteed for 15 years. Free delivery from €150."),
    DemoSupplier("Baños Serrella", "BS", BATHROOMS, 24, "Carried up to the flat at no charge. Breakages replaced in 48 hours."),
    DemoSupplier("Sanitarios Montgó", "SM", BATHROOMS, 19, "Trays cut to size at no charge. Payment at 30 days."),
    DemoSupplier("Cocinas Benicadell", "CB", KITCHENS, 28, "Free measuring and 3D plan. Units arrive assembled in 3 weeks."),
    DemoSupplier("Piedras Maigmó", "PM", KITCHENS, 14, "Templating and one sink cut-out included."),
    DemoSupplier("Puertas Espadán", "PE", DOORS, 20, "Frames and architraves included. Special sizes in 15 working days."),
    DemoSupplier("Ventanas Calderona", "VC", DOORS, 16, "Free survey on site. Energy certificate supplied with each order."),
    DemoSupplier("Pinturas Almenara", "PA", PAINT, 30, "Tinted to any colour at no charge, ready in 2 hours."),
    DemoSupplier("Colores Tabarca", "CT", PAINT, 26, "Spray equipment on loan from 100 litres. Free colour chart."),
    DemoSupplier("Morteros Segre", "MS", MORTARS, 12, "Mixed pallets accepted. Technician's visit free on the first job."),
    DemoSupplier("Adhesivos Palancia", "AP", MORTARS, 15, "10-year system warranty. Collect from 7:00."),
    DemoSupplier("Yesos Bernia", "YB", DRYWALL, 18, "Boards lifted to the floor by hoist from €600."),
    DemoSupplier("Aislantes Peñagolosa", "AI", DRYWALL, 22, "Free acoustic and thermal calculation. Offcuts collected."),
    DemoSupplier("Ladrillos Vinalopó", "LV", DRYWALL, 10, "Pallet deposit refunded on return. Delivery in 24 hours."),
    DemoSupplier("Electro Safor", "ES", ELECTRICAL, 35, "Two deliveries a day in the city. Cable cut by the metre."),
    DemoSupplier("Lumen Marjal", "LM", ELECTRICAL, 27, "Free lighting plan. 5-year warranty on every LED fitting."),
    DemoSupplier("Tubos Júcar", "TJ", PLUMBING, 32, "Press tool on loan. Free delivery from €200."),
    DemoSupplier("Clima Mariola", "CM", PLUMBING, 23, "Commissioning included. Old units taken away at no charge."),
]  # fmt: skip

FINISH_COLOURS = {
    "Sand matt": "#d6d0c4", "Slate": "#6c7380", "Pearl matt": "#c9cbcb", "Graphite": "#4c5056",
    "Terracotta": "#bd7a58", "Ivory": "#e8e1d1", "Sage gloss": "#84a896", "White gloss": "#dfe2e2",
    "Ocean gloss": "#5d8fa6", "Blush gloss": "#d9aa9f", "Honey gloss": "#d2a455",
    "Carrara": "#f0efec", "Cream": "#eadfca", "Grey veined": "#c4c6c9",
    "Natural oak": "#c9a26e", "Smoked oak": "#8f7258", "Walnut": "#7a5438", "Nordic ash": "#dcc9a8",
    "Chrome": "#b9c2cc", "Matt black": "#33373d", "Brushed brass": "#c7a45c", "Copper": "#bb7b56",
    "White": "#f8f8f6", "Stone": "#cfc6b8", "Anthracite": "#4a4f57", "Sage": "#93ad98",
    "Navy": "#3a5274", "Clay": "#c98a6b", "Grey": "#a6a7a5", "Red clay": "#b5654a",
}  # fmt: skip

STONES = ("Sand matt", "Slate", "Pearl matt", "Graphite", "Terracotta", "Ivory")
GLAZES = ("Sage gloss", "White gloss", "Ocean gloss", "Blush gloss", "Honey gloss")
MARBLES = ("Carrara", "Cream", "Grey veined")
WOODS = ("Natural oak", "Smoked oak", "Walnut", "Nordic ash")
METALS = ("Chrome", "Matt black", "Brushed brass", "Copper")
COLOURS = ("White", "Stone", "Sage", "Navy", "Clay", "Anthracite")
NEUTRALS = ("White", "Stone", "Anthracite")
CEMENTS = ("White", "Grey")
NO_FINISH = ()

M2, PIECE, METRE = Unit.SQUARE_METRE, Unit.PIECE, Unit.LINEAR_METRE

FAMILIES = [
    ProductFamily(FLOORS, "Porcelain tile {} {}", "tile", M2, {"30×60": 31, "45×45": 27, "60×60": 42, "60×120": 54, "75×75": 49, "90×90": 58, "120×120": 72}, STONES, {"Material": "Rectified porcelain", "Thickness": "9.5 mm", "Slip resistance": "Class 2", "Use": "Indoor floors and walls"}, "til"),
    ProductFamily(FLOORS, "Wall tile {} {}", "wall_tile", M2, {"7.5×15": 24, "7.5×30": 30, "10×20": 22, "10×30": 26, "6×25": 36}, GLAZES, {"Material": "Glazed ceramic", "Thickness": "8 mm", "Use": "Indoor walls"}, "til"),
    ProductFamily(FLOORS, "Marble-effect tile {} {}", "marble_tile", M2, {"60×60": 46, "60×120": 59, "120×260": 96}, MARBLES, {"Material": "Polished porcelain", "Thickness": "9 mm", "Slip resistance": "Class 1"}, "til"),
    ProductFamily(FLOORS, "Glass mosaic {} {}", "mosaic", M2, {"2.5×2.5": 38, "5×5": 44}, GLAZES, {"Material": "Recycled glass on mesh", "Use": "Showers and pools"}, "til"),
    ProductFamily(FLOORS, "Terrazzo tile {} {}", "terrazzo", M2, {"40×40": 39, "60×60": 55}, ("Ivory", "Pearl matt", "Sand matt"), {"Material": "Marble chips in cement", "Thickness": "18 mm"}),
    ProductFamily(FLOORS, "Microcement {} {}", "concrete", M2, {"2 mm": 28, "3 mm": 34}, ("Stone", "Grey", "Clay", "Sage"), {"System": "Base, finish and sealer", "Walkable after": "48 hours"}),
    ProductFamily(WOOD, "Laminate plank {} {}", "plank", M2, {"AC4, 7 mm": 17, "AC4, 8 mm": 20, "AC5, 8 mm": 25, "AC5, 10 mm": 31, "AC6, 12 mm": 39}, WOODS, {"Core": "Water-resistant HDF", "Fitting": "Floating, click joint", "Pack": "2.13 m²"}, "laminate"),
    ProductFamily(WOOD, "Engineered wood floor {} {}", "plank", M2, {"14 mm": 58, "15 mm": 69, "20 mm": 92}, WOODS, {"Wear layer": "3.5 mm", "Underfloor heating": "Suitable"}, "laminate"),
    ProductFamily(WOOD, "Vinyl plank {} {}", "plank", M2, {"4 mm": 24, "5 mm": 29, "6.5 mm": 36}, WOODS, {"Core": "Rigid SPC", "Use": "Kitchens and bathrooms"}, "laminate"),
    ProductFamily(WOOD, "Skirting board {} {}", "skirting", METRE, {"70 mm": 3.9, "90 mm": 4.9, "120 mm": 6.8}, ("White", *WOODS), {"Material": "Moisture-resistant MDF", "Length": "2.25 m"}),
    ProductFamily(TAPS, "Basin mixer tap {} {}", "basin_tap", PIECE, {"S": 74, "M": 89, "L": 118, "XL": 149}, METALS, {"Body": "Brass", "Flow": "5 l/min", "Connection": '3/8"'}),
    ProductFamily(TAPS, "Kitchen tap {} {}", "kitchen_tap", PIECE, {"swivel spout": 109, "pull-out spray": 169, "3-way filter": 229}, METALS, {"Body": "Brass", "Flow": "8 l/min"}),
    ProductFamily(TAPS, "Thermostatic shower column {} {}", "shower", PIECE, {"20 cm": 249, "25 cm": 299, "30 cm": 379}, METALS, {"Safety stop": "38 °C", "Height": "Adjustable, 90 to 130 cm"}),
    ProductFamily(BATHROOMS, "Close-coupled toilet {} {}", "toilet", PIECE, {"compact": 219, "rimless": 289, "comfort height": 339}, NEUTRALS, {"Flush": "Dual, 4.5 and 3 l", "Seat": "Soft-close, included"}),
    ProductFamily(BATHROOMS, "Vanity unit with basin {} {}", "vanity", PIECE, {"60 cm": 269, "80 cm": 329, "100 cm": 419, "120 cm": 539}, ("Natural oak", "Walnut", "White", "Sage", "Navy"), {"Depth": "46 cm", "Drawers": "2, soft-close"}),
    ProductFamily(BATHROOMS, "Resin shower tray {} {}", "shower_tray", PIECE, {"70×100": 169, "70×120": 195, "80×120": 215, "80×140": 245, "90×160": 299}, NEUTRALS, {"Height": "3 cm", "Slip resistance": "Class 3", "Waste": "90 mm, included"}, "waterproof"),
    ProductFamily(BATHROOMS, "Shower screen {} {}", "shower_screen", PIECE, {"80 cm": 189, "100 cm": 229, "120 cm": 279}, METALS, {"Glass": "8 mm, tempered", "Height": "195 cm"}),
    ProductFamily(BATHROOMS, "Freestanding bath {} {}", "bath", PIECE, {"150×75": 990, "170×80": 1290}, ("White", "Anthracite", "Sage"), {"Material": "Reinforced acrylic", "Waste": "Click-clack, included"}),
    ProductFamily(KITCHENS, "Base unit {} {}", "cabinet", PIECE, {"40 cm": 119, "60 cm": 149, "80 cm": 189, "90 cm": 209, "120 cm": 269}, (*COLOURS, "Natural oak"), {"Carcass": "19 mm, water-resistant", "Hinges": "Soft-close"}),
    ProductFamily(KITCHENS, "Quartz worktop {} {}", "marble", METRE, {"12 mm": 189, "20 mm": 239, "30 mm": 319}, MARBLES, {"Depth": "62 cm", "Edge": "Straight, polished"}),
    ProductFamily(KITCHENS, "Undermount sink {} {}", "sink", PIECE, {"40×40": 129, "50×40": 159, "70×40": 219}, METALS, {"Material": "Stainless steel", "Bowl depth": "20 cm"}),
    ProductFamily(DOORS, "Interior door {} {}", "door", PIECE, {"62.5 cm": 159, "72.5 cm": 169, "82.5 cm": 185}, ("White", "Sage", *WOODS), {"Height": "203 cm", "Core": "Solid, 35 mm"}),
    ProductFamily(DOORS, "Security door {} {}", "door", PIECE, {"grade 3": 890, "grade 4": 1390}, ("Walnut", "Navy", "Anthracite"), {"Lock": "Multipoint", "Height": "203 cm"}),
    ProductFamily(DOORS, "PVC tilt-and-turn window {} {}", "window", PIECE, {"80×100": 219, "100×100": 259, "120×120": 339, "140×120": 389, "160×120": 449}, ("White", "Anthracite", "Natural oak"), {"Glazing": "4/16/4, low emissivity", "U-value": "1.3 W/m²K"}),
    ProductFamily(PAINT, "Washable matt wall paint {} {}", "paint_tin", PIECE, {"1 l": 11, "4 l": 32, "10 l": 64, "15 l": 86}, COLOURS, {"Coverage": "10 m²/l per coat", "Recoat after": "4 hours"}, "paint"),
    ProductFamily(PAINT, "Façade paint {} {}", "paint_tin", PIECE, {"4 l": 39, "15 l": 109}, COLOURS, {"Coverage": "7 m²/l per coat", "Binder": "Siloxane"}, "paint"),
    ProductFamily(PAINT, "Satin enamel {} {}", "paint_tin", PIECE, {"750 ml": 17, "2.5 l": 44}, COLOURS, {"Base": "Water", "Use": "Wood and metal"}, "paint"),
    ProductFamily(MORTARS, "Flexible adhesive {} {}", "sack", PIECE, {"C1TE, 25 kg": 9.5, "C2TE, 25 kg": 18, "C2TE S1, 25 kg": 27}, CEMENTS, {"Consumption": "3 to 5 kg/m²", "Open time": "30 minutes"}, "til"),
    ProductFamily(MORTARS, "Grout {} {}", "sack", PIECE, {"CG2, 2 kg": 6.9, "CG2, 5 kg": 13.5}, COLOURS, {"Joint width": "1 to 15 mm"}, "til"),
    ProductFamily(MORTARS, "Self-levelling compound {} {}", "sack", PIECE, {"1–10 mm, 25 kg": 21, "5–40 mm, 25 kg": 17}, ("Grey",), {"Consumption": "1.6 kg/m² per mm"}),
    ProductFamily(MORTARS, "Waterproofing membrane {} {}", "roll", PIECE, {"5 m²": 64, "10 m²": 119, "30 m²": 319}, NO_FINISH, {"Material": "Polyethylene with fleece", "Use": "Showers and terraces"}, "waterproof"),
    ProductFamily(DRYWALL, "Plasterboard {} {}", "boards", M2, {"standard, 13 mm": 4.6, "standard, 15 mm": 5.6, "moisture-resistant, 13 mm": 7.9, "fire-resistant, 15 mm": 8.8, "acoustic, 13 mm": 9.4}, NO_FINISH, {"Board": "120 × 250 cm", "Edge": "Tapered"}, "plasterboard"),
    ProductFamily(DRYWALL, "Mineral wool {} {}", "roll", M2, {"40 mm": 3.9, "45 mm": 4.4, "65 mm": 6.1, "90 mm": 8.3}, NO_FINISH, {"Conductivity": "0.035 W/mK", "Reaction to fire": "A1"}, "plasterboard"),
    ProductFamily(DRYWALL, "Facing brick {} {}", "brick", M2, {"24×5": 29, "24×7": 26}, ("Red clay", "Stone", "Clay"), {"Material": "Fired clay"}),
    ProductFamily(ELECTRICAL, "Socket {} {}", "socket", PIECE, {"16 A": 7.9, "16 A with USB-C": 26, "25 A": 12}, (*NEUTRALS, "Brushed brass"), {"Type": "Schuko, flush", "Frame": "Included"}),
    ProductFamily(ELECTRICAL, "Light switch {} {}", "switch", PIECE, {"one-way": 6.5, "two-way": 7.4, "dimmer": 38}, (*NEUTRALS, "Brushed brass"), {"Rating": "10 A, 250 V", "Frame": "Included"}),
    ProductFamily(ELECTRICAL, "LED pendant light {} {}", "pendant", PIECE, {"25 cm": 49, "35 cm": 72, "45 cm": 98}, ("Matt black", "Brushed brass", "Sage", "Clay"), {"Colour temperature": "3,000 K", "Cable": "150 cm"}),
    ProductFamily(PLUMBING, "Multilayer pipe {} {}", "pipes", METRE, {"16 mm": 1.3, "20 mm": 1.9, "25 mm": 3.2, "32 mm": 5.1}, ("White",), {"Material": "PEX-AL-PEX", "Working pressure": "10 bar"}),
    ProductFamily(PLUMBING, "Copper pipe {} {}", "pipes", METRE, {"15 mm": 6.2, "18 mm": 7.6, "22 mm": 9.5}, ("Copper",), {"Wall": "1 mm", "Length": "2.5 m"}),
    ProductFamily(PLUMBING, "Aluminium radiator {} {}", "radiator", PIECE, {"6 elements": 89, "8 elements": 118, "10 elements": 147, "12 elements": 176}, NEUTRALS, {"Height": "58 cm", "Output": "119 W per element"}),
    ProductFamily(PLUMBING, "Electric water heater {} {}", "water_heater", PIECE, {"50 l": 179, "80 l": 219, "100 l": 259}, ("White",), {"Power": "1,500 W", "Energy class": "B"}),
]  # fmt: skip
