"""Transfers between object storage and this process."""

import io
from collections.abc import Iterator
from contextlib import contextmanager
from tempfile import TemporaryFile
from typing import IO

from plomada.media.models import Media, MediaType
from plomada.media.photos import THUMBNAIL_EDGE, decode_photo, write_jpeg
from plomada.media.videos import decode_first_frame
from plomada.services import get_services


@contextmanager
def open_object(key: str) -> Iterator[IO[bytes]]:
    """Download `key` to a temporary file, since a video may not fit in memory."""
    with TemporaryFile() as file:
        get_services().storage.download_object(key, file)
        file.seek(0)
        yield file


def store_thumbnail(media: Media) -> None:
    decode = decode_photo if media.type is MediaType.PHOTO else decode_first_frame
    thumbnail = io.BytesIO()
    with open_object(media.key) as source:
        write_jpeg(decode(source), thumbnail, THUMBNAIL_EDGE)
    thumbnail.seek(0)
    get_services().storage.upload_object(media.thumbnail_key, thumbnail, "image/jpeg")
    media.has_thumbnail = True
