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
    if image.mode == "RGB":
        return image
    # The result has no colour profile, since one for another mode would not apply.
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
    # Pillow raises many kinds of exception for damaged data, IndexError and TypeError included.
    except Exception as error:
        message = _("This file is not a photo, or it is damaged. Choose another one.")
        raise InvalidInputError("invalid_photo", message) from error


def write_jpeg(image: Image.Image, destination: IO[bytes], max_edge: int) -> tuple[int, int]:
    """Write only the pixels and the colour profile, shrunk to `max_edge`. Return the new size."""
    # `Image.thumbnail` would round the short edge of a very narrow picture down to 0.
    scale = min(1, max_edge / max(image.size))
    width, height = (max(1, round(edge * scale)) for edge in image.size)
    resized_image = image.resize((width, height))
    resized_image.info.clear()
    icc_profile = image.info.get("icc_profile")
    resized_image.save(destination, "JPEG", quality=JPEG_QUALITY, icc_profile=icc_profile)
    return width, height


def sanitize_photo(source: IO[bytes], destination: IO[bytes]) -> MediaProperties:
    return MediaProperties(*write_jpeg(decode_photo(source), destination, MAX_PHOTO_EDGE))
