from enum import StrEnum


class Unit(StrEnum):
    PIECE = "ud"
    SQUARE_METRE = "m2"
    LINEAR_METRE = "ml"
    KILOGRAM = "kg"
    HOUR = "h"
    CUBIC_METRE = "m3"
    LITRE = "l"
    TONNE = "t"
    LUMP_SUM = "pa"
