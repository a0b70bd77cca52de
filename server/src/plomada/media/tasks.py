import uuid
from datetime import timedelta

from celery import shared_task
from sqlalchemy import select

from plomada.core.database import db, get_current_time
from plomada.core.storage import StorageUnavailableError
from plomada.core.tasks import periodic_task
from plomada.media.models import Media, Upload
from plomada.media.objects import store_thumbnail
from plomada.services import get_services

UPLOAD_RETENTION = timedelta(days=1)
UNATTACHED_MEDIA_RETENTION = timedelta(days=7)
PURGE_BATCH_SIZE = 1000


@shared_task(autoretry_for=(StorageUnavailableError,), retry_backoff=True, max_retries=20)
def create_thumbnail(media_id: str) -> None:
    # The lock makes a concurrent deletion wait, so that it also removes the thumbnail.
    media = db.session.get(Media, uuid.UUID(media_id), with_for_update={"key_share": True})
    if media is not None and not media.has_thumbnail:
        store_thumbnail(media)


@periodic_task(timedelta(minutes=10))
def purge_expired_uploads() -> None:
    uploads = select(Upload).where(Upload.requested_at < get_current_time() - UPLOAD_RETENTION)
    batch = uploads.limit(PURGE_BATCH_SIZE).with_for_update(skip_locked=True)
    for upload in db.session.scalars(batch).all():
        get_services().storage.delete_objects(upload.key)
        db.session.delete(upload)


@periodic_task(timedelta(hours=1))
def purge_unattached_media() -> None:
    cutoff = get_current_time() - UNATTACHED_MEDIA_RETENTION
    unattached_media = select(Media).where(~Media.is_attached, Media.created_at < cutoff)
    batch = unattached_media.limit(PURGE_BATCH_SIZE).with_for_update(skip_locked=True)
    for media in db.session.scalars(batch).all():
        get_services().storage.delete_objects(media.key_prefix)
        db.session.delete(media)
