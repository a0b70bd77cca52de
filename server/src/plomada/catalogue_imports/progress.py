"""A running import's progress. It is in Redis, because the task's transaction is still open."""

from contextlib import suppress
from datetime import timedelta

from redis import RedisError

from plomada.catalogue_imports.models import CatalogueImport
from plomada.core.redis import get_redis

PROGRESS_LIFETIME = timedelta(hours=1)


def _get_progress_key(job: CatalogueImport) -> str:
    return f"import-progress:{job.id}:{job.revision}:{job.state}"


def report_progress(job: CatalogueImport, done_count: int, total_count: int) -> None:
    with suppress(RedisError):
        get_redis().set(_get_progress_key(job), 100 * done_count // total_count, PROGRESS_LIFETIME)


def get_progress_pct(job: CatalogueImport) -> int:
    with suppress(RedisError):
        return int(str(get_redis().get(_get_progress_key(job)) or 0))
    return 0
