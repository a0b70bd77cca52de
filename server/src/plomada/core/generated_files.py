"""Files that a request orders, a worker writes, and the app polls for and downloads."""

import logging
import uuid
from collections.abc import Callable
from enum import StrEnum
from tempfile import TemporaryFile
from typing import IO, ClassVar, TypeVar

from sqlalchemy import Select
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Mapped, mapped_column

from plomada.core.database import Base, CreationTime, PrimaryKey, db
from plomada.core.schemas import ResponseSchema
from plomada.core.storage_tasks import delete_stored_objects
from plomada.core.tasks import enqueue_task
from plomada.services import get_services

logger = logging.getLogger(__name__)


class FileState(StrEnum):
    PENDING = "pending"
    READY = "ready"
    FAILED = "failed"


class GeneratedFile(Base):
    """A subclass defines `content_type`, `storage_key` and `file_name`."""

    __abstract__ = True

    content_type: ClassVar[str]

    id: Mapped[PrimaryKey]
    state: Mapped[FileState] = mapped_column(default=FileState.PENDING)
    created_at: Mapped[CreationTime]

    @property
    def storage_key(self) -> str:
        raise NotImplementedError

    @property
    def url(self) -> str | None:
        if self.state is not FileState.READY:
            return None
        return get_services().storage.create_download_url(self.storage_key)


class GeneratedFileResponse(ResponseSchema):
    """`url` is a short-lived signed URL, and null until `state` is `ready`."""

    id: uuid.UUID
    state: FileState
    file_name: str
    url: str | None


FileT = TypeVar("FileT", bound=GeneratedFile)


def generate_file(
    model: type[FileT], file_id: str, write_content: Callable[[FileT, IO[bytes]], None]
) -> None:
    """Store what `write_content` writes, unless the record is gone or no longer pending."""
    # The lock makes a concurrent deletion wait, so that it also deletes the object.
    record = db.session.get(model, uuid.UUID(file_id), with_for_update=True)
    if record is None or record.state is not FileState.PENDING:
        return
    try:
        with TemporaryFile() as file:
            write_content(record, file)
            file.seek(0)
            get_services().storage.upload_object(record.storage_key, file, record.content_type)
    except OperationalError:
        # The transaction is lost, and the task is retried.
        raise
    except Exception:
        # Whatever the cause, the app must stop polling.
        logger.exception("Could not generate %s %s", model.__name__, file_id)
        record.state = FileState.FAILED
    else:
        record.state = FileState.READY


def delete_generated_files(statement: Select[FileT]) -> None:
    """Delete the selected rows now, and their objects once the transaction commits."""
    for record in db.session.scalars(statement).all():
        enqueue_task(delete_stored_objects, record.storage_key)
        db.session.delete(record)
