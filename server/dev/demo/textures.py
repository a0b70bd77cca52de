"""Deterministic pictures of building surfaces."""

import random
from collections.abc import Callable, Iterator
from functools import partial

from PIL import Image, ImageChops, ImageDraw, ImageEnhance

Size = tuple[int, int]
Box = tuple[int, int, int, int]
Pattern = Callable[[Size, str, random.Random], Image.Image]

GROUT_COLOUR = "#f1eee8"


def _create_noise(size: Size, cells: Size, amplitude: int, rng: random.Random) -> Image.Image:
    """Return smooth noise around mid grey, with `cells` random samples across and down."""
    samples = Image.frombytes("L", cells, rng.randbytes(cells[0] * cells[1]))
    scaled_samples = samples.point(lambda level: 128 + (level - 128) * amplitude // 128)
    return scaled_samples.resize(size, Image.Resampling.BICUBIC)


def _add_noise(image: Image.Image, cells: Size, amplitude: int, rng: random.Random) -> Image.Image:
    noise = _create_noise(image.size, cells, amplitude, rng).convert(image.mode)
    return ImageChops.add(image, noise, offset=-128)


def _render_stone(size: Size, colour: str, rng: random.Random, amplitude: int = 6) -> Image.Image:
    image = Image.new("RGB", size, colour)
    for cell_count, divisor in ((7, 1), (19, 2), (60, 2), (220, 2)):
        image = _add_noise(image, (cell_count, cell_count), amplitude // divisor, rng)
    return image


def _render_wood(size: Size, colour: str, rng: random.Random) -> Image.Image:
    image = Image.new("RGB", size, colour)
    for cells, amplitude in (((3, 14), 7), ((5, 110), 9), ((24, 260), 5)):
        image = _add_noise(image, cells, amplitude, rng)
    return image


def _render_marble(size: Size, colour: str, rng: random.Random) -> Image.Image:
    image = _render_stone(size, colour, rng, amplitude=4)
    for cell_count, depth in ((3, 46), (5, 20)):
        field = _create_noise(size, (cell_count, cell_count + 2), 100, rng)
        field = _add_noise(_add_noise(field, (14, 14), 14, rng), (60, 60), 4, rng)
        veins = field.point([depth * 3 // (3 + abs(level - 128)) for level in range(256)])
        image = ImageChops.subtract(image, veins.convert("RGB"))
    return image


def _render_terrazzo(size: Size, colour: str, rng: random.Random) -> Image.Image:
    image = _render_stone(size, colour, rng, amplitude=3)
    draw = ImageDraw.Draw(image)
    for _ in range(260):
        circle = (
            rng.randrange(size[0]),
            rng.randrange(size[1]),
            1 + size[0] / rng.uniform(45, 220),
        )
        chip_colour = rng.choice(("#b9785a", "#8d9a8c", "#fbf8f2", "#5d636b", "#d8b98c"))
        draw.regular_polygon(circle, rng.randint(3, 5), rng.randrange(360), chip_colour)
    return image


def _iterate_cells(size: Size, grid: Size, row_shift: float) -> Iterator[Box]:
    width, height = size[0] / grid[0], size[1] / grid[1]
    for row in range(grid[1]):
        for column in range(-1, grid[0]):
            left = (column + row * row_shift % 1) * width
            yield round(left), round(row * height), round(left + width), round((row + 1) * height)


def _render_units(
    size: Size,
    colour: str,
    rng: random.Random,
    *,
    grid: Size,
    material: Pattern = _render_stone,
    row_shift: float = 0,
    joint_colour: str = GROUT_COLOUR,
    joint_ratio: float = 0.008,
    shade_range: float = 0.025,
) -> Image.Image:
    """Lay `grid` columns and rows of `material`, each row shifted by `row_shift` of a unit."""
    surface = material(size, colour, rng)
    image = Image.new("RGB", size, joint_colour)
    joint = max(1, round(size[0] * joint_ratio))
    for left, top, right, bottom in _iterate_cells(size, grid, row_shift):
        shifted_surface = ImageChops.offset(surface, 0, -rng.randint(0, size[1] - (bottom - top)))
        unit = shifted_surface.crop((0, 0, right - left - joint, bottom - top - joint))
        brightness = 1 + rng.uniform(-shade_range, shade_range)
        image.paste(ImageEnhance.Brightness(unit).enhance(brightness), (left, top))
    return image


PATTERNS: dict[str, Pattern] = {
    "plaster": partial(_render_stone, amplitude=4),
    "concrete": partial(_render_stone, amplitude=10),
    "marble": _render_marble,
    "terrazzo": _render_terrazzo,
    "wood": _render_wood,
    "tile": partial(_render_units, grid=(2, 2)),
    "marble_tile": partial(_render_units, grid=(1, 2), material=_render_marble),
    "wall_tile": partial(_render_units, grid=(3, 6), row_shift=0.5, joint_ratio=0.011),
    "mosaic": partial(_render_units, grid=(12, 9), shade_range=0.1),
    "plank": partial(_render_units, grid=(1, 5), material=_render_wood, row_shift=0.37, joint_colour="#6f5439", joint_ratio=0.004, shade_range=0.05),
    "brick": partial(_render_units, grid=(4, 9), row_shift=0.5, joint_colour="#cfc7ba", joint_ratio=0.014, shade_range=0.12),
}  # fmt: skip

TEXTURES = {
    "sand_tile": ("tile", "#d6d0c4"),
    "slate_tile": ("tile", "#6c7380"),
    "sage_tile": ("wall_tile", "#84a896"),
    "white_tile": ("wall_tile", "#e2e4e3"),
    "oak_plank": ("plank", "#c9a26e"),
    "brick": ("brick", "#b5654a"),
    "plaster": ("plaster", "#ebe6dd"),
    "concrete": ("concrete", "#a6a7a5"),
    "marble": ("marble", "#f0efec"),
}


def render_pattern(pattern: str, colour: str, size: Size) -> Image.Image:
    return PATTERNS[pattern](size, colour, random.Random(pattern + colour))


def render_texture(name: str, size: Size) -> Image.Image:
    """Return the RGB picture of `name`, a key of `TEXTURES`."""
    return render_pattern(*TEXTURES[name], size)
