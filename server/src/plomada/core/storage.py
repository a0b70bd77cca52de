"""The interface to private object storage."""

from typing import IO, Protocol


class StorageUnavailableError(Exception):
    """The object store did not answer. The same call may succeed later."""


class ObjectStorage(Protocol):
    def create_upload_url(self, key: str, content_type: str, size: int) -> str:
        """Return a short-lived URL that takes a PUT of `size` bytes of `content_type`."""

    def create_download_url(self, key: str) -> str:
        """Return a short-lived URL that answers a GET. Makes no network call."""

    def get_object_size(self, key: str) -> int | None:
        """Return the size in bytes, or None if `key` does not exist."""

    def download_object(self, key: str, destination: IO[bytes]) -> None: ...

    def upload_object(self, key: str, source: IO[bytes], content_type: str) -> None: ...

    def delete_objects(self, prefix: str) -> None:
        """Delete every object whose key starts with `prefix`."""
