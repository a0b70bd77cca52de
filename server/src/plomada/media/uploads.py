"""The two requests around a phone's PUT to object storage."""

import uuid

from flask_babel import gettext as _
from sqlalchemy import Select, select

from plomada.auth.models import Role, User
from plomada.core.database import db, get_current_time, get_one_for_update
from plomada.core.errors import ConflictError, ForbiddenError, InvalidInputError
from plomada.core.idempotency import find_replayed_record
from plomada.core.storage_tasks import delete_stored_objects
from plomada.core.tasks import enqueue_task
from plomada.media.models import Media, MediaPurpose, MediaType, Upload
from plomada.media.objects import open_object
from plomada.media.schemas import (
    BYTES_PER_MEGABYTE,
    MAX_MEGABYTES,
    UploadRequest,
    UploadTargetResponse,
)
from plomada.media.service import create_media, select_own_media
from plomada.media.tasks import create_thumbnail
from plomada.services import get_services

MEDIA_TYPES = {
    "image/jpeg": MediaType.PHOTO,
    "image/png": MediaType.PHOTO,
    "image/webp": MediaType.PHOTO,
    "video/mp4": MediaType.VIDEO,
    "video/quicktime": MediaType.VIDEO,
}
UPLOADER_ROLES = {
    MediaPurpose.LOGO: Role.CONTRACTOR,
    MediaPurpose.RECEIPT: Role.CONTRACTOR,
    MediaPurpose.REPORT: Role.CONTRACTOR,
    MediaPurpose.LESSON: Role.OPERATOR,
}
VIDEO_PURPOSES = (MediaPurpose.REPORT, MediaPurpose.LESSON)


def _select_own_uploads(user: User) -> Select[Upload]:
    return select(Upload).where(Upload.owner_id == user.id)


def _get_media_type(request: UploadRequest) -> MediaType:
    media_type = MEDIA_TYPES.get(request.content_type)
    if media_type is None:
        message = _("This kind of file is not supported. Use a JPEG or PNG photo, or an MP4 video.")
        raise InvalidInputError("unsupported_media_type", message, "contentType")
    if media_type is MediaType.VIDEO and request.purpose not in VIDEO_PURPOSES:
        raise InvalidInputError("photo_required", _("Choose a photo, not a video."), "contentType")
    return media_type


def _check_size(media_type: MediaType, size: int) -> None:
    limit = MAX_MEGABYTES[media_type]
    if size > limit * BYTES_PER_MEGABYTE:
        message = _("This file is too large. The limit is %(limit)d MB.", limit=limit)
        raise InvalidInputError("file_too_large", message, "size")


def create_upload_target(user: User, request: UploadRequest) -> UploadTargetResponse:
    if UPLOADER_ROLES[request.purpose] is not user.role:
        raise ForbiddenError
    media_type = _get_media_type(request)
    _check_size(media_type, request.size)

    # Each lookup raises if another user has taken the ID.
    find_replayed_record(select_own_media(user), request.id)
    find_replayed_record(_select_own_uploads(user), request.id)
    upload = db.session.merge(
        Upload(
            id=request.id,
            owner_id=user.id,
            purpose=request.purpose,
            type=media_type,
            requested_at=get_current_time(),
        )
    )
    url = get_services().storage.create_upload_url(upload.key, request.content_type, request.size)
    return UploadTargetResponse(url=url, headers={"Content-Type": request.content_type})


def complete_upload(user: User, upload_id: uuid.UUID) -> Media:
    if stored_media := find_replayed_record(select_own_media(user), upload_id):
        return stored_media
    upload = get_one_for_update(_select_own_uploads(user).where(Upload.id == upload_id))
    size = get_services().storage.get_object_size(upload.key)
    if size is None:
        raise ConflictError("upload_missing", _("The file did not arrive. Send it again."))
    _check_size(upload.type, size)

    with open_object(upload.key) as original_file:
        media = create_media(user, upload.id, upload.purpose, upload.type, original_file)
    enqueue_task(delete_stored_objects, upload.key)
    enqueue_task(create_thumbnail, media.id)
    return media
