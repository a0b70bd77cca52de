import io
import uuid

import pytest
from PIL import Image

from plomada.core.database import db
from plomada.core.errors import InvalidInputError
from plomada.media.models import Media, MediaPurpose
from plomada.media.service import attach_media, read_media
from tests.media.factories import (
    build_photo,
    build_video,
    create_photo,
    list_stored_files,
    put_file,
    request_storage,
    request_target,
    upload_file,
)
from tests.support.api import send_concurrently

PHOTO = build_photo()
UPLOAD_ID = "3f0c1a52-7d0e-4c6b-9a55-0d6a3c1e8b21"
COMPLETE_PATH = f"/uploads/{UPLOAD_ID}/complete"


@pytest.fixture
def target(contractor):
    """The target of an upload of `PHOTO` that has been sent and not completed."""
    target = request_target(contractor, PHOTO, id=UPLOAD_ID).json
    put_file(contractor, target, PHOTO)
    return target


@pytest.mark.parametrize(
    ("content_type", "megabytes"), [("image/jpeg", 15), ("video/quicktime", 200)]
)
def test_oversized_file_is_refused_before_it_is_sent(contractor, content_type, megabytes):
    response = request_target(contractor, b"", content_type, size=megabytes * 2**20 + 1)

    assert response.status_code == 422
    assert response.json["message"] == f"This file is too large. The limit is {megabytes} MB."


def test_file_larger_than_declared_is_refused(contractor, target, settings):
    list_stored_files(settings)[0].write_bytes(PHOTO + bytes(15 * 2**20))

    assert contractor.post(COMPLETE_PATH).json["code"] == "file_too_large"


def test_unsupported_content_type_is_refused(contractor):
    response = request_target(contractor, b"<svg/>", "image/svg+xml")

    assert (response.status_code, response.json["code"]) == (422, "unsupported_media_type")


def test_receipt_cannot_be_a_video(contractor):
    response = request_target(contractor, b"video", "video/mp4", purpose="receipt")

    assert (response.status_code, response.json["code"]) == (422, "photo_required")


def test_each_role_uploads_only_for_its_own_purposes(contractor, operator, member):
    assert request_target(operator, PHOTO, purpose="lesson").status_code == 200
    assert request_target(operator, PHOTO, purpose="report").status_code == 403
    assert request_target(contractor, PHOTO, purpose="lesson").status_code == 403
    assert request_target(member, PHOTO, purpose="report").status_code == 403


def test_completion_before_the_file_arrives_is_a_conflict(contractor):
    request_target(contractor, PHOTO, id=UPLOAD_ID)

    assert contractor.post(COMPLETE_PATH).status_code == 409


def test_concurrent_completions_return_the_same_media(contractor, target):
    responses = send_concurrently(*[(contractor, "POST", COMPLETE_PATH, None)] * 3)

    assert [response.json["id"] for response in responses] == [UPLOAD_ID] * 3


def test_original_is_deleted_after_completion(contractor, target, settings):
    contractor.post(COMPLETE_PATH)

    assert [file.name for file in list_stored_files(settings)] == ["photo.jpg", "thumbnail.jpg"]


def test_valid_upload_url_cannot_replace_a_completed_photo(app, contractor, target):
    media = contractor.post(COMPLETE_PATH).json
    validated_content = request_storage(app, "GET", media["url"]).data

    put_file(contractor, target, build_photo(color="red").ljust(len(PHOTO))[: len(PHOTO)])
    repeated_media = contractor.post(COMPLETE_PATH).json

    assert request_storage(app, "GET", repeated_media["url"]).data == validated_content


@pytest.mark.parametrize("is_completed", [False, True])
def test_upload_of_another_user_is_not_found(contractor, other_contractor, target, is_completed):
    if is_completed:
        contractor.post(COMPLETE_PATH)

    assert request_target(other_contractor, PHOTO, id=UPLOAD_ID).status_code == 404
    assert other_contractor.post(COMPLETE_PATH).status_code == 404


def test_client_cannot_fetch_a_receipt(contractor, member):
    receipt = upload_file(contractor, PHOTO, purpose="receipt").json

    assert member.post(f"/uploads/{receipt['id']}/complete").status_code == 403


def test_thumbnail_is_left_to_the_worker(contractor, held_tasks):
    media = upload_file(contractor, PHOTO).json

    assert not db.session.get_one(Media, uuid.UUID(media["id"])).has_thumbnail


@pytest.mark.parametrize(
    ("content", "content_type", "expected_size"),
    [
        pytest.param(build_photo(size=(2000, 1000)), "image/jpeg", (960, 480), id="photo"),
        pytest.param(build_video(rotation=-90), "video/mp4", (48, 64), id="portrait video"),
    ],
)
def test_worker_makes_a_thumbnail(app, contractor, content, content_type, expected_size):
    media_id = upload_file(contractor, content, content_type).json["id"]

    media = contractor.post(f"/uploads/{media_id}/complete").json

    thumbnail = request_storage(app, "GET", media["thumbnailUrl"]).data
    assert Image.open(io.BytesIO(thumbnail)).size == expected_size


def test_incomplete_upload_cannot_be_attached(contractor, target):
    with pytest.raises(InvalidInputError, match="did not finish uploading"):
        attach_media(contractor.user, uuid.UUID(UPLOAD_ID), MediaPurpose.REPORT)


def test_stored_photo_can_be_read_back(contractor):
    content = read_media(create_photo(contractor.user))

    assert Image.open(io.BytesIO(content)).size == (64, 48)
