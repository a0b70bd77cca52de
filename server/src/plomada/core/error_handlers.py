"""Conversion of exceptions to the API's one error shape."""

import logging
from http import HTTPStatus

from flask import Flask
from flask.typing import ResponseReturnValue
from flask_babel import gettext as _
from sqlalchemy.exc import OperationalError
from werkzeug.exceptions import HTTPException

from plomada.core.errors import ApiError, NotFoundError, ServiceUnavailableError
from plomada.core.schemas import ErrorResponse
from plomada.core.storage import StorageUnavailableError

logger = logging.getLogger(__name__)


def build_error_response(error: ApiError) -> ErrorResponse:
    return ErrorResponse(code=error.code, message=error.message, field_errors=error.field_errors)


def _handle_api_error(error: ApiError) -> ResponseReturnValue:
    return build_error_response(error).model_dump(exclude_none=True), error.status


def _handle_http_error(error: HTTPException) -> ResponseReturnValue:
    status = HTTPStatus(error.code or HTTPStatus.INTERNAL_SERVER_ERROR)
    match status:
        case HTTPStatus.NOT_FOUND:
            return _handle_api_error(NotFoundError())
        case HTTPStatus.REQUEST_ENTITY_TOO_LARGE:
            code, message = "too_large", _("This is too large to send.")
        case HTTPStatus.TOO_MANY_REQUESTS:
            code, message = "rate_limited", _("Too many attempts. Try again in a few minutes.")
        case HTTPStatus.INTERNAL_SERVER_ERROR:
            code, message = "server_error", _("Something went wrong on our side. Try again.")
        case _:
            code, message = "malformed_request", _("The request could not be read.")
    return _handle_api_error(ApiError(status, code, message))


def _handle_outage(error: Exception) -> ResponseReturnValue:
    logger.error("A backing service is unavailable", exc_info=error)
    return _handle_api_error(ServiceUnavailableError())


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, _handle_api_error)
    app.register_error_handler(HTTPException, _handle_http_error)
    app.register_error_handler(OperationalError, _handle_outage)
    app.register_error_handler(StorageUnavailableError, _handle_outage)
