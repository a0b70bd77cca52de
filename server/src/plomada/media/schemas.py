import uuid
from typing import Annotated

from pydantic import Field, model_validator

from plomada.core.fields import ShortText
from plomada.core.schemas import RequestSchema, ResponseSchema
from plomada.media.models import Media, MediaPurpose, MediaType
from plomada.services import get_services

BYTES_PER_MEGABYTE = 1024 * 1024
MAX_MEGABYTES = {MediaType.PHOTO: 15, MediaType.VIDEO: 200}
MAX_UPLOAD_BYTES = max(MAX_MEGABYTES.values()) * BYTES_PER_MEGABYTE


class UploadRequest(RequestSchema):
    id: uuid.UUID
    purpose: MediaPurpose
    content_type: ShortText
    # `uploads` enforces the maximum of each media type, with a message that names it.
    size: Annotated[
        int, Field(ge=0, description="In bytes.", json_schema_extra={"maximum": MAX_UPLOAD_BYTES})
    ]


class UploadTargetResponse(ResponseSchema):
    url: str
    headers: dict[str, str]


class MediaResponse(ResponseSchema):
    """The URLs are short-lived. `thumbnailUrl` is null until the worker has made the thumbnail."""

    id: uuid.UUID
    type: MediaType
    url: str
    thumbnail_url: str | None
    width: int
    height: int
    duration_seconds: int | None

    @model_validator(mode="before")
    @classmethod
    def sign_urls(cls, media: object) -> object:
        if not isinstance(media, Media):
            return media
        sign_url = get_services().storage.create_download_url
        return {
            "id": media.id,
            "type": media.type,
            "url": sign_url(media.key),
            "thumbnail_url": sign_url(media.thumbnail_key) if media.has_thumbnail else None,
            "width": media.width,
            "height": media.height,
            "duration_seconds": media.duration_seconds,
        }
