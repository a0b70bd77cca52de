"""Flat drawings of products, as shapes on a canvas of 160 by 120 units."""

from typing import NamedTuple

from PIL import Image, ImageColor, ImageDraw

CANVAS_WIDTH = 160
SUPERSAMPLING = 2
FIXED_COLOURS = {
    "wall": "#e3e8ee", "floor": "#d3dae2", "shadow": "#c0c8d2", "white": "#fdfdfc", "china": "#e9ecef",
    "steel": "#a9b3be", "ink": "#39414d", "glass": "#cbe3f0", "glint": "#e6f2f9", "water": "#8cc4ea",
    "paper": "#dcc39a", "crease": "#c5a878", "blue": "#2f6bd8", "glow": "#fbf0c8", "board": "#a9c4ae", "red": "#d9534a",
}  # fmt: skip


class Shape(NamedTuple):
    """`size` is a box's corner radius or a stroke's width. `angles` bound an arc."""

    kind: str
    colour: str
    points: tuple[float, ...]
    size: float = 0
    angles: tuple[int, int] = (0, 0)


def _box(colour: str, *points: float, radius: float = 1) -> Shape:
    return Shape("box", colour, points, radius)


def _oval(colour: str, *points: float) -> Shape:
    return Shape("oval", colour, points)


def _polygon(colour: str, *points: float) -> Shape:
    return Shape("polygon", colour, points)


def _arc(colour: str, *points: float, width: float, angles: tuple[int, int] = (180, 360)) -> Shape:
    return Shape("arc", colour, points, width, angles)


FLOOR = _box("floor", 0, 100, 160, 120, radius=0)
GROUND = [FLOOR, _oval("shadow", 42, 101, 118, 109)]
COUNTER = [_box("white", 0, 98, 160, 120, radius=0), _box("china", 0, 110, 160, 120, radius=0)]
WALL_PLATE = [_box("shadow", 48, 29, 116, 97, radius=7), _box("body", 46, 26, 114, 94, radius=7)]

ILLUSTRATIONS: dict[str, list[Shape]] = {
    "basin_tap": [*COUNTER, _box("shade", 54, 94, 82, 100, radius=2), _box("body", 58, 40, 78, 95, radius=2), _box("shade", 102, 58, 112, 66), _box("body", 70, 50, 116, 61, radius=4), _box("light", 61, 44, 64, 91), _box("shade", 58, 37, 78, 41, radius=0), _box("body", 58, 28, 78, 38, radius=3), _polygon("body", 62, 28, 102, 19, 103, 24, 74, 33), _box("water", 105, 69, 109, 94, radius=2)],
    "kitchen_tap": [*COUNTER, _box("shade", 55, 95, 77, 100, radius=2), _arc("body", 62, 16, 110, 64, width=8), _box("body", 62, 39, 70, 80, radius=0), _box("body", 102, 39, 110, 50, radius=0), _box("shade", 101, 49, 111, 62, radius=2), _box("shade", 46, 80, 60, 88, radius=2), _box("body", 46, 64, 50, 84, radius=2), _box("body", 59, 74, 73, 96, radius=2), _box("light", 62, 77, 64, 93), _box("water", 104, 65, 108, 94, radius=2)],
    "shower": [_box("body", 60, 24, 64, 98, radius=0), _arc("body", 60, 12, 84, 36, width=4, angles=(180, 270)), _box("body", 72, 12, 102, 16), _box("body", 98, 12, 102, 24), _box("shade", 80, 23, 120, 28, radius=2), *(_box("water", x, 32, x + 1.4, 62 + x % 4 * 6) for x in range(83, 119, 5)), _arc("shade", 46, 84, 64, 114, width=2, angles=(0, 180)), _box("shade", 46, 62, 48, 99), _box("body", 44, 44, 50, 68, radius=3), _box("shade", 48, 58, 66, 62), _box("body", 42, 92, 82, 101, radius=4), _box("light", 52, 94, 72, 96)],
    "toilet": [*GROUND, _box("body", 50, 24, 72, 68, radius=4), _box("shade", 48, 21, 74, 26, radius=2), _box("steel", 56, 18, 66, 21), _polygon("shade", 54, 68, 104, 78, 98, 105, 54, 105), _arc("body", 52, 38, 118, 94, width=30, angles=(0, 180)), _box("body", 50, 64, 86, 72), _box("shade", 73, 62, 119, 66, radius=2), _box("light", 73, 58, 119, 62, radius=2), _box("light", 54, 30, 57, 60)],
    "vanity": [FLOOR, _oval("steel", 62, 7, 98, 43), _oval("glint", 64, 9, 96, 41), _box("steel", 78, 45, 82, 57), _box("shadow", 44, 102, 116, 106, radius=2), _box("shade", 44, 60, 116, 97, radius=2), _box("body", 45, 62, 115, 78), _box("body", 45, 79.5, 115, 96), _box("white", 41, 55, 119, 62, radius=2), _box("ink", 70, 66, 90, 67.5), _box("ink", 70, 83, 90, 84.5)],
    "shower_tray": [_polygon("shadow", 18, 90, 142, 90, 146, 96, 22, 96), _polygon("body", 42, 34, 118, 34, 144, 86, 16, 86), _box("shade", 16, 86, 144, 92), _polygon("light", 46, 39, 114, 39, 134, 81, 26, 81), _polygon("shade", 66, 44, 94, 44, 96, 52, 64, 52), _polygon("steel", 68, 46, 92, 46, 93, 50, 67, 50)],
    "shower_screen": [FLOOR, _box("white", 36, 100, 124, 107, radius=2), _box("body", 48, 12, 112, 101), _box("glass", 50.5, 14.5, 109.5, 98.5, radius=0), _polygon("glint", 51, 58, 92, 15, 104, 15, 51, 72), _polygon("glint", 51, 80, 109, 20, 109, 25, 51, 85), _box("body", 79, 13, 81, 100), _box("shade", 85, 50, 87.5, 68)],
    "bath": [*GROUND, _box("steel", 128, 36, 131, 104), _arc("steel", 113, 27, 131, 45, width=3), _box("body", 34, 62, 118, 105, radius=20), _polygon("body", 27, 60, 125, 60, 117, 91, 35, 91), _box("shade", 24, 57, 128, 63, radius=3), _arc("light", 40, 56, 80, 98, width=2, angles=(110, 180))],
    "cabinet": [*GROUND, _box("ink", 48, 96, 112, 105), _box("shade", 44, 32, 116, 98), _box("body", 45, 35, 115, 50), _box("body", 45, 51.5, 79.3, 97), _box("body", 80.7, 51.5, 115, 97), _box("white", 40, 27, 120, 34), _box("paper", 70, 41, 90, 43), _box("paper", 73, 56, 75, 72), _box("paper", 85, 56, 87, 72)],
    "sink": [_box("white", 0, 0, 160, 120, radius=0), _box("body", 32, 28, 128, 102, radius=9), _box("shade", 36, 32, 124, 98, radius=7), _box("body", 41, 40, 122, 96, radius=7), _oval("light", 71, 60, 89, 78), _oval("ink", 76, 65, 84, 73), _oval("shade", 73, 11, 87, 25), _box("light", 77, 16, 83, 48, radius=3)],
    "door": [FLOOR, _box("shade", 54, 9, 106, 102), _box("body", 58, 13, 102, 102, radius=0), _box("shade", 65, 21, 95, 54), _box("light", 66.2, 22.2, 95, 54), _box("shade", 65, 66, 95, 94), _box("light", 66.2, 67.2, 95, 94), _oval("ink", 95, 57.5, 100, 62.5), _box("ink", 88, 59, 98, 61)],
    "window": [_box("shade", 38, 18, 122, 98, radius=2), _box("body", 41, 21, 79.5, 95), _box("body", 80.5, 21, 119, 95), _box("glass", 46, 26, 74.5, 90), _box("glass", 85.5, 26, 114, 90), _polygon("glint", 46, 56, 68, 26, 74.5, 26, 74.5, 32, 46, 70), _polygon("glint", 85.5, 72, 114, 34, 114, 46, 85.5, 84), _box("steel", 82, 52, 84, 66), _box("white", 33, 98, 127, 103)],
    "paint_tin": [*GROUND, _arc("ink", 49, 14, 111, 76, width=1.5), _box("steel", 52, 38, 108, 105, radius=4), _box("body", 52, 48, 108, 98, radius=0), _box("shade", 101, 48, 108, 98, radius=0), _box("white", 50, 35, 110, 42, radius=2), _box("white", 63, 59, 97, 87, radius=3), _oval("shade", 75, 66, 85, 76), _polygon("shade", 80, 61, 84.4, 68.6, 75.6, 68.6), _box("steel", 69, 80, 91, 82)],
    "sack": [*GROUND, _box("paper", 50, 22, 110, 105, radius=8), _polygon("crease", 48, 17, 112, 17, 108, 27, 52, 27), _box("blue", 50, 40, 110, 58, radius=0), _box("white", 60, 45, 100, 48), _box("white", 60, 51, 84, 53), _oval("white", 66, 65, 94, 93), _oval("body", 69, 68, 91, 90), _box("crease", 104, 62, 106, 98)],
    "roll": [*GROUND, _polygon("light", 60, 96, 132, 96, 142, 106, 54, 106), _box("body", 30, 48, 116, 102, radius=26), _box("white", 62, 48, 84, 102, radius=0), _box("blue", 66, 48, 80, 102, radius=0), _oval("shade", 92, 48, 130, 102), _oval("light", 96, 54, 126, 96), _oval("shade", 100, 60, 122, 90), _oval("light", 104, 66, 118, 84), _oval("ink", 108, 71, 114, 79)],
    "boards": [*(shape for y in (78, 68, 58) for shape in (_polygon("white", 22, y, 84, y + 22, 140, y - 6, 140, y, 84, y + 28, 22, y + 6), _polygon("board", 22, y, 78, y - 30, 140, y - 6, 84, y + 22))), _polygon("blue", 36, 60, 84, 34, 88, 35.5, 40, 61.5)],
    "skirting": [_box("paper", 0, 88, 160, 120, radius=0), *(_box("crease", 0, y, 160, y + 0.6, radius=0) for y in (96, 107)), _box("body", 0, 56, 160, 88, radius=0), _box("light", 0, 54, 160, 58, radius=0), _box("shade", 0, 62, 160, 63.5, radius=0), _box("shade", 0, 87, 160, 88.5, radius=0)],
    "socket": [*WALL_PLATE, _oval("shade", 58, 38, 102, 82), _oval("light", 61, 42, 100, 81), _oval("ink", 68, 57, 74, 63), _oval("ink", 86, 57, 92, 63), _box("steel", 78, 38, 82, 45), _box("steel", 78, 75, 82, 82)],
    "switch": [*WALL_PLATE, _box("shade", 57, 37, 103, 83, radius=3), _box("light", 58, 38, 102, 80, radius=3), _box("shade", 75, 71, 85, 73)],
    "pendant": [_polygon("glow", 50, 68, 110, 68, 134, 120, 26, 120), _box("ink", 79.3, 0, 80.7, 34, radius=0), _oval("white", 71, 60, 89, 78), _box("shade", 75, 28, 85, 40, radius=2), _arc("body", 48, 37, 112, 101, width=32), _arc("light", 55, 43, 105, 93, width=2, angles=(195, 245)), _box("shade", 47, 67, 113, 70)],
    "pipes": [shape for x, y in ((34, 30), (24, 52), (38, 74)) for shape in (_box("shadow", x + 2, y + 4, x + 102, y + 19, radius=5), _box("body", x, y, x + 96, y + 15, radius=4), _box("light", x + 5, y + 3, x + 88, y + 5), _oval("shade", x + 90, y, x + 101, y + 15), _oval("ink", x + 92.5, y + 2.5, x + 98.5, y + 12.5))],
    "radiator": [FLOOR, _box("steel", 32, 82, 35, 101), _box("steel", 125, 82, 128, 101), _box("shade", 32, 34, 128, 40), _box("shade", 32, 80, 128, 86), _box("white", 122, 31, 134, 43, radius=3), *(shape for x in range(38, 116, 11) for shape in (_box("shade", x, 26, x + 9.5, 92, radius=3), _box("body", x, 26, x + 8, 91, radius=3)))],
    "water_heater": [_box("steel", 68, 96, 72, 120), _box("steel", 88, 96, 92, 120), _box("red", 66, 102, 74, 106), _box("blue", 86, 102, 94, 106), _box("shade", 56, 12, 106, 99, radius=14), _box("body", 54, 12, 102, 99, radius=14), _box("ink", 68, 70, 90, 84, radius=3), _box("water", 72, 75, 86, 79), _box("steel", 72, 28, 86, 30)],
}  # fmt: skip


def _mix_colour(colour: str, target_level: int, fraction: float) -> str:
    levels = (
        round(level + (target_level - level) * fraction) for level in ImageColor.getrgb(colour)
    )
    return "#" + bytes(levels).hex()


def render_illustration(name: str, colour: str, size: tuple[int, int]) -> Image.Image:
    """Return the drawing `name` with its body in `colour`. `size` has a 4:3 ratio."""
    palette = FIXED_COLOURS | {
        "body": colour,
        "shade": _mix_colour(colour, 20, 0.18),
        "light": _mix_colour(colour, 255, 0.22),
    }
    image = Image.new("RGB", (size[0] * SUPERSAMPLING, size[1] * SUPERSAMPLING), palette["wall"])
    draw, scale = ImageDraw.Draw(image), image.width / CANVAS_WIDTH
    for shape in ILLUSTRATIONS[name]:
        points, fill = [round(value * scale) for value in shape.points], palette[shape.colour]
        match shape.kind:
            case "box":
                draw.rounded_rectangle(points, round(shape.size * scale), fill)
            case "oval":
                draw.ellipse(points, fill)
            case "polygon":
                draw.polygon(points, fill)
            case "arc":
                draw.arc(points, *shape.angles, fill, round(shape.size * scale))
    return image.reduce(SUPERSAMPLING)
