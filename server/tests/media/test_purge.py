import uuid
from datetime import timedelta

import pytest
import time_machine

from plomada.core.database import db, get_current_time
from plomada.media.models import Media, MediaPurpose
from plomada.media.service import attach_media, delete_media
from plomada.media.tasks import purge_expired_uploads, purge_unattached_media
from tests.media.factories import (
    build_photo,
    create_photo,
    list_stored_files,
    put_file,
    request_target,
    upload_file,
)

PHOTO = build_photo()


def run_purges_after(delay):
    db.session.commit()
    with time_machine.travel(get_current_time() + delay):
        purge_expired_uploads.delay()
        purge_unattached_media.delay()


@pytest.mark.parametrize(("hours", "expected_file_count"), [(23, 1), (25, 0)])
def test_incomplete_upload_is_kept_for_a_day(contractor, settings, hours, expected_file_count):
    put_file(contractor, request_target(contractor, PHOTO).json, PHOTO)

    run_purges_after(timedelta(hours=hours))

    assert len(list_stored_files(settings)) == expected_file_count


@pytest.mark.parametrize(("days", "is_kept"), [(6, True), (8, False)])
def test_unattached_media_is_kept_for_a_week(contractor, settings, days, is_kept):
    media_id = uuid.UUID(upload_file(contractor, PHOTO).json["id"])

    run_purges_after(timedelta(days=days))

    assert (db.session.get(Media, media_id) is not None) == is_kept
    assert bool(list_stored_files(settings)) == is_kept


def test_purge_keeps_attached_media_and_removes_a_late_original(contractor, settings):
    upload_id = uuid.uuid4()
    target = request_target(contractor, PHOTO, id=str(upload_id)).json
    put_file(contractor, target, PHOTO)
    contractor.post(f"/uploads/{upload_id}/complete")
    put_file(contractor, target, PHOTO)
    attach_media(contractor.user, upload_id, MediaPurpose.REPORT)

    run_purges_after(timedelta(days=8))

    assert [file.name for file in list_stored_files(settings)] == ["photo.jpg", "thumbnail.jpg"]


def test_deletion_that_rolls_back_keeps_the_objects(contractor, settings):
    media = create_photo(contractor.user)
    db.session.commit()

    delete_media(media)
    db.session.rollback()

    assert len(list_stored_files(settings)) == 2
