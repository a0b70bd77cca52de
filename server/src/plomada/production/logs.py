"""One JSON object for each log record, with a request ID and no personal data."""

import json
import logging
import re
import time
import traceback
import uuid
from datetime import UTC, datetime

from celery import current_task
from flask import Flask, Response, g, has_request_context, request

REQUEST_ID_HEADER = "X-Request-ID"
REQUEST_ID_PATTERN = re.compile(r"[\w-]{8,64}", re.ASCII)

logger = logging.getLogger("plomada.requests")


def _format_message(record: logging.LogRecord) -> str:
    # Celery puts the text of a task's exception into its message, as `exc`.
    if isinstance(record.args, dict) and "exc" in record.args:
        return str(record.msg) % (record.args | {"exc": str(record.args["exc"]).split("(")[0]})
    return record.getMessage()


class JsonFormatter(logging.Formatter):
    """Leaves out an exception's text, which can quote an address or a row."""

    def format(self, record: logging.LogRecord) -> str:
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(),
            "level": record.levelname,
            "logger": record.name,
            "message": _format_message(record),
            **getattr(record, "fields", {}),
        }
        if has_request_context():
            entry["requestId"] = g.get("request_id")
        if current_task:
            entry["taskId"] = current_task.request.id
        if record.exc_info and record.exc_info[0]:
            entry["exception"] = record.exc_info[0].__qualname__
            entry["traceback"] = "".join(traceback.format_tb(record.exc_info[2]))
        return json.dumps(entry)


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(JsonFormatter())
    logging.basicConfig(level=logging.WARNING, handlers=[handler], force=True)
    for name in ("plomada", "alembic.runtime.migration", "celery.app.trace"):
        logging.getLogger(name).setLevel(logging.INFO)


def _start_request() -> None:
    proxy_id = request.headers.get(REQUEST_ID_HEADER, "")
    g.request_id = proxy_id if REQUEST_ID_PATTERN.fullmatch(proxy_id) else uuid.uuid4().hex
    g.start_time = time.perf_counter()


def _log_request(response: Response) -> Response:
    # The route's pattern, since a path or a query can hold what a user typed.
    fields = {
        "method": request.method,
        "route": request.url_rule and request.url_rule.rule,
        "status": response.status_code,
        "durationMs": round((time.perf_counter() - g.start_time) * 1000, 1),
    }
    logger.info("Request", extra={"fields": fields})
    response.headers[REQUEST_ID_HEADER] = g.request_id
    return response


def register_request_logging(app: Flask) -> None:
    # First, because the rate limiter's own hook can end the request.
    app.before_request_funcs.setdefault(None, []).insert(0, _start_request)
    app.after_request(_log_request)
