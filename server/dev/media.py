"""Attached media with its thumbnail, stored without an upload or a worker."""

import io
import uuid
from typing import IO

from plomada.auth.models import User
from plomada.media.models import Media, MediaPurpose, MediaType
from plomada.media.objects import store_thumbnail
from plomada.media.service import create_media


def _store_media(
    user: User, purpose: MediaPurpose, media_type: MediaType, source: IO[bytes]
) -> Media:
    media = create_media(user, uuid.uuid4(), purpose, media_type, source)
    media.is_attached = True
    store_thumbnail(media)
    return media


def store_photo(user: User, purpose: MediaPurpose, content: bytes) -> Media:
    return _store_media(user, purpose, MediaType.PHOTO, io.BytesIO(content))


def store_video(user: User, purpose: MediaPurpose, source: IO[bytes]) -> Media:
    return _store_media(user, purpose, MediaType.VIDEO, source)
