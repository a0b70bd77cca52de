import uuid

from flask import Blueprint

from plomada.auth.context import get_current_user
from plomada.auth.models import Role
from plomada.core.endpoint import endpoint
from plomada.media import uploads
from plomada.media.schemas import MediaResponse, UploadRequest, UploadTargetResponse

blueprint = Blueprint("media", __name__)


@blueprint.post("/uploads")
@endpoint(Role.CONTRACTOR, Role.OPERATOR)
def create_upload_target(json: UploadRequest) -> UploadTargetResponse:
    """Get the URL and headers with which to PUT a file. Repeating `id` gives a fresh URL."""
    return uploads.create_upload_target(get_current_user(), json)


@blueprint.post("/uploads/<uuid:upload_id>/complete")
@endpoint(Role.CONTRACTOR, Role.OPERATOR)
def complete_upload(upload_id: uuid.UUID) -> MediaResponse:
    """Validate the file and store it without metadata. A repeat returns the stored media."""
    return MediaResponse.model_validate(uploads.complete_upload(get_current_user(), upload_id))
