"""Serves the demo products' pictures, drawn on request."""

import io
from functools import lru_cache
from http import HTTPStatus

from flask import Blueprint, Response, abort, send_file
from PIL import Image

from dev.demo.illustrations import ILLUSTRATIONS, render_illustration
from dev.demo.product_families import FINISH_COLOURS
from dev.demo.textures import PATTERNS, render_pattern

IMAGE_SIZE = (720, 540)
CLOSE_UP_BOX = (170, 90, 550, 375)
DEFAULT_COLOUR = "#d9b45f"
CACHE_SECONDS = 86_400

blueprint = Blueprint("product_images", __name__)


def list_image_paths(picture: str, finish: str | None) -> list[str]:
    colour = FINISH_COLOURS[finish] if finish else DEFAULT_COLOUR
    return [f"/dev/products/{picture}/{colour[1:]}/{view}.jpg" for view in ("front", "close")]


@lru_cache(maxsize=512)
def _render_jpeg(picture: str, colour: str, view: str) -> bytes:
    render = render_pattern if picture in PATTERNS else render_illustration
    image = render(picture, colour, IMAGE_SIZE)
    if view == "close":
        image = image.resize(IMAGE_SIZE, Image.Resampling.LANCZOS, CLOSE_UP_BOX)
    output = io.BytesIO()
    image.save(output, "JPEG", quality=88)
    return output.getvalue()


@blueprint.get("/dev/products/<picture>/<hex_digits>/<any(front, close):view>.jpg")
def get_product_image(picture: str, hex_digits: str, view: str) -> Response:
    colour = f"#{hex_digits}"
    is_known_colour = colour in (*FINISH_COLOURS.values(), DEFAULT_COLOUR)
    if not is_known_colour or picture not in (*PATTERNS, *ILLUSTRATIONS):
        abort(HTTPStatus.NOT_FOUND)
    jpeg = io.BytesIO(_render_jpeg(picture, colour, view))
    return send_file(jpeg, "image/jpeg", max_age=CACHE_SECONDS)
