"""Validated media, as other features use it."""

import uuid
from dataclasses import asdict
from tempfile import TemporaryFile
from typing import IO

from flask_babel import gettext as _
from sqlalchemy import Select, select

from plomada.auth.models import User
from plomada.core.database import db
from plomada.core.errors import InvalidInputError
from plomada.core.storage_tasks import delete_stored_objects
from plomada.core.tasks import enqueue_task
from plomada.media.models import Media, MediaPurpose, MediaType
from plomada.media.objects import open_object
from plomada.media.photos import sanitize_photo
from plomada.media.videos import sanitize_video
from plomada.services import get_services


def select_own_media(user: User) -> Select[Media]:
    return select(Media).where(Media.owner_id == user.id)


def create_media(
    user: User, media_id: uuid.UUID, purpose: MediaPurpose, media_type: MediaType, source: IO[bytes]
) -> Media:
    """Validate `source` and store a copy without metadata, or raise `InvalidInputError`."""
    sanitize = sanitize_photo if media_type is MediaType.PHOTO else sanitize_video
    with TemporaryFile() as sanitized_file:
        properties = sanitize(source, sanitized_file)
        media = Media(
            id=media_id, owner_id=user.id, purpose=purpose, type=media_type, **asdict(properties)
        )
        sanitized_file.seek(0)
        get_services().storage.upload_object(media.key, sanitized_file, media.content_type)
    db.session.add(media)
    db.session.flush()
    return media


def attach_media(user: User, media_id: uuid.UUID, purpose: MediaPurpose) -> Media:
    """Return the completed upload `media_id` of `user`, and exempt it from the purge."""
    candidates = select_own_media(user).where(Media.id == media_id, Media.purpose == purpose)
    media = db.session.scalar(candidates.with_for_update(key_share=True))
    if media is None:
        message = _("A photo or video did not finish uploading. Add it again.")
        raise InvalidInputError("media_missing", message)
    media.is_attached = True
    return media


def delete_media(media: Media) -> None:
    """Delete the row now, and its objects once the transaction commits."""
    enqueue_task(delete_stored_objects, media.key_prefix)
    db.session.delete(media)


def read_media(media: Media) -> bytes:
    with open_object(media.key) as file:
        return file.read()
