from celery import shared_task

from plomada.core.storage import StorageUnavailableError
from plomada.services import get_services


@shared_task(autoretry_for=(StorageUnavailableError,), retry_backoff=True, max_retries=None)
def delete_stored_objects(key_prefix: str) -> None:
    get_services().storage.delete_objects(key_prefix)
