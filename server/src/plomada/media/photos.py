"""Decoding of untrusted photos, and encoding without their metadata."""

from typing import IO

from flask_babel import gettext as _
from PIL import Image, ImageOps

from plomada.core.errors import InvalidInputError
from plomada.media.properties import MediaProperties

PHOTO_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_PHOTO_PIXELS = 25_000_000
MAX_PHOTO_EDGE = 2048
THUMBNAIL_EDGE = 960
JPEG_QUALITY = 85


def _flatten_to_rgb(image: Image.Image) -> Image.Image:
    if not image.has_transparency_data:
        return image.convert("RGB")
    background = Image.new("RGBA", image.size, "white")
    return Image.alpha_composite(background, image.convert("RGBA")).convert("RGB")


def decode_photo(source: IO[bytes]) -> Image.Image:
    """Return the upright RGB picture in `source`, or raise `InvalidInputError`."""
    try:
        image = Image.open(source, formats=PHOTO_FORMATS)
        # Only the header has been read so far.
        if image.width * image.height > MAX_PHOTO_PIXELS:
            raise Image.DecompressionBombError
        return _flatten_to_rgb(ImageOps.exif_transpose(image))
    except Image.DecompressionBombError as error:
        message = _(
            "This photo has too many pixels. The limit is %(limit)d megapixels.",
            limit=MAX_PHOTO_PIXELS // 1_000_000,
        )
        raise InvalidInputError("photo_too_many_pixels", message) from error
    except (OSError, SyntaxError, ValueError) as error:
        message = _("This file is not a photo, or it is damaged. Choose another one.")
        raise InvalidInputError("invalid_photo", message) from error


def write_jpeg(image: Image.Image, destination: IO[bytes], max_edge: int) -> None:
    """Shrink `image` in place to `max_edge`, and write its pixels and nothing else."""
    image.thumbnail((max_edge, max_edge))
    image.info.clear()
    image.save(destination, "JPEG", quality=JPEG_QUALITY)


def sanitize_photo(source: IO[bytes], destination: IO[bytes]) -> MediaProperties:
    image = decode_photo(source)
    write_jpeg(image, destination, MAX_PHOTO_EDGE)
    return MediaProperties(image.width, image.height)
