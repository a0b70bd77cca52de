"""Labelled drawings for the demo lessons."""

from collections.abc import Callable
from pathlib import Path

from PIL import Image, ImageDraw, ImageFont

from dev.demo.textures import Box, render_texture

Point = tuple[int, int]

SIZE = (1440, 900)
FONT_PATH = Path(__file__).parents[3] / "assets/fonts/Inter-SemiBold.ttf"
PAPER, INK, BLUE, WATER = "#f1f5f9", "#0f172a", "#2563eb", "#93c5fd"
GREEN, RED, STEEL, MORTAR = "#15803d", "#b91c1c", "#94a3b8", "#cbd5e1"


class Diagram:
    def __init__(self) -> None:
        self.image = Image.new("RGB", SIZE, PAPER)
        self.draw = ImageDraw.Draw(self.image)
        self.font = ImageFont.truetype(FONT_PATH, 52)

    def fill_texture(self, name: str, box: Box) -> None:
        left, top, right, bottom = box
        self.image.paste(render_texture(name, (right - left, bottom - top)), (left, top))

    def draw_label(self, text: str, position: Point, colour: str = INK) -> None:
        self.draw.text(position, text, fill=colour, font=self.font, anchor="mm")

    def draw_callout(self, text: str, position: Point, target: Point) -> None:
        """Draw `text` above or below `target`, with a leader line to it."""
        gap = 45 if target[1] > position[1] else -45
        self.draw.line([(position[0], position[1] + gap), target], fill=BLUE, width=6)
        self.draw.circle(target, 14, fill=BLUE)
        self.draw_label(text, position)

    def draw_dimension(self, text: str, left: int, right: int, y: int) -> None:
        self.draw.line([(left, y), (right, y)], fill=BLUE, width=6)
        for x in (left, right):
            self.draw.line([(x, y - 22), (x, y + 22)], fill=BLUE, width=6)
        self.draw_label(text, ((left + right) // 2, y - 55), BLUE)


def _draw_straightedge(diagram: Diagram) -> None:
    diagram.fill_texture("concrete", (0, 480, 1440, 900))
    diagram.draw.chord((420, 425, 1020, 535), 0, 180, fill=PAPER)
    diagram.draw.rounded_rectangle((140, 390, 1300, 480), 10, fill="#f59e0b")
    diagram.draw.rounded_rectangle((650, 418, 790, 452), 17, fill="#bef264", outline=INK, width=4)
    diagram.draw_dimension("2 m straightedge", 140, 1300, 290)
    diagram.draw_callout("Gap of 3 mm or less", (720, 720), (720, 508))


def _draw_tile_layers(diagram: Diagram) -> None:
    diagram.fill_texture("concrete", (0, 580, 1440, 900))
    diagram.draw.rectangle((0, 555, 1240, 580), fill=WATER)
    diagram.draw.rectangle((0, 500, 640, 555), fill=STEEL)
    for x in range(640, 1000, 70):
        diagram.draw.rounded_rectangle((x, 490, x + 40, 555), 8, fill=STEEL)
    for left, right in ((0, 290), (304, 640)):
        diagram.draw.rectangle((left, 430, right, 500), fill="#d6c7ae")
    diagram.draw_callout("Porcelain tile", (260, 170), (200, 462))
    diagram.draw_callout("C2TE S1 adhesive", (760, 270), (800, 520))
    diagram.draw_callout("Primer", (1200, 370), (1150, 567))
    diagram.draw_label("Cured screed", (720, 745))


def _draw_trowel_ridges(diagram: Diagram) -> None:
    for left in (100, 780):
        diagram.draw.rounded_rectangle((left, 120, left + 560, 680), 24, fill=MORTAR)
    for x in range(140, 620, 50):
        diagram.draw.rounded_rectangle((x, 160, x + 28, 640), 14, fill=STEEL)
    for radius in range(40, 260, 50):
        diagram.draw.circle((1060, 400), radius, outline=STEEL, width=28)
    diagram.draw_label("Straight: air escapes", (380, 775), GREEN)
    diagram.draw_label("Swirls: air is trapped", (1060, 775), RED)


def _draw_shower_fall(diagram: Diagram) -> None:
    diagram.fill_texture("concrete", (0, 0, 1440, 900))
    diagram.draw.polygon([(140, 0), (1440, 0), (1440, 620), (1200, 620), (140, 540)], fill=PAPER)
    diagram.draw.line([(140, 0), (140, 540), (1200, 620)], fill=BLUE, width=22, joint="curve")
    diagram.draw.line([(174, 0), (174, 508), (1200, 586)], fill="#86ab94", width=34, joint="curve")
    diagram.draw.rectangle((1200, 570, 1320, 900), fill=STEEL)
    diagram.draw.rectangle((1222, 590, 1298, 900), fill=WATER)
    diagram.draw_dimension("2 cm of fall in each metre", 240, 1100, 330)
    diagram.draw_callout("Drain", (1260, 400), (1260, 580))
    diagram.draw_callout("Membrane", (560, 760), (560, 574))


def _draw_plank_layout(diagram: Diagram) -> None:
    diagram.draw.rectangle((80, 210, 1360, 730), fill=STEEL)
    diagram.draw.rectangle((110, 240, 1330, 730), fill=PAPER)
    for row_index, joint_x in enumerate((900, 520, 1060, 380)):
        top = 262 + row_index * 118
        for left, right in ((132, joint_x), (joint_x + 6, 1308)):
            diagram.draw.rectangle((left, top, right, top + 112), fill="#d2a670")
    diagram.draw_dimension("30 cm or more", 520, 900, 160)
    diagram.draw_callout("8 to 10 mm at the wall", (380, 815), (121, 660))


def _draw_stud_wall(diagram: Diagram) -> None:
    for y in (210, 790):
        diagram.draw.rectangle((100, y, 1340, y + 30), fill=STEEL)
    for x in range(100, 1340, 300):
        diagram.draw.rectangle((x, 210, x + 40, 820), fill=STEEL)
    diagram.draw.rectangle((100, 210, 720, 808), fill="#bfdcc5")
    for x in (120, 420, 708):
        for y in range(260, 800, 125):
            diagram.draw.circle((x, y), 8, fill=INK)
    diagram.draw_dimension("400 or 600 mm", 1020, 1320, 160)
    diagram.draw_callout("A screw every 250 mm", (420, 105), (420, 385))


DIAGRAMS: dict[str, Callable[[Diagram], None]] = {
    "straightedge": _draw_straightedge,
    "tile_layers": _draw_tile_layers,
    "trowel_ridges": _draw_trowel_ridges,
    "shower_fall": _draw_shower_fall,
    "plank_layout": _draw_plank_layout,
    "stud_wall": _draw_stud_wall,
}


def render_diagram(name: str) -> Image.Image:
    diagram = Diagram()
    DIAGRAMS[name](diagram)
    return diagram.image
