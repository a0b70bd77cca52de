"""The decorator that every socket event carries."""

from collections.abc import Callable
from http import HTTPStatus
from typing import TypeVar

from flask import current_app, session
from flask_babel import force_locale
from flask_socketio import disconnect
from limits import parse
from pydantic import ValidationError
from redis import RedisError
from werkzeug.exceptions import TooManyRequests

from plomada.auth.models import User
from plomada.auth.sessions import authenticate_token
from plomada.core.errors import ServiceUnavailableError, UnauthorizedError
from plomada.core.rate_limits import limiter
from plomada.core.realtime import (
    socketio,
)
from plomada.core.schemas import RequestSchema, ResponseSchema
from plomada.core.transaction import commit_transaction
from plomada.core.validation import convert_validation_error

RequestT = TypeVar("RequestT", bound=RequestSchema)
EventHandler = Callable[[User, RequestT], ResponseSchema]


def _check_rate_limit(user: User, event: str, rate_limit: str) -> None:
    try:
        is_within_limit = limiter.limiter.hit(parse(rate_limit), event, str(user.id))
    except RedisError as error:
        raise ServiceUnavailableError from error
    if not is_within_limit:
        raise TooManyRequests


def _parse_payload(request_type: type[RequestT], payload: object) -> RequestT:
    try:
        return request_type.model_validate(payload)
    except ValidationError as error:
        raise convert_validation_error(error) from error


def socket_endpoint(
    event: str, request_type: type[RequestT], rate_limit: str
) -> Callable[[EventHandler[RequestT]], EventHandler[RequestT]]:
    """Handle `event` like a route: check the token and `rate_limit`, validate, and commit.

    The acknowledgement is the `{status, body}` that a route would answer. A socket whose token is
    no longer valid is disconnected instead.
    """

    def decorate(handler: EventHandler[RequestT]) -> EventHandler[RequestT]:
        @socketio.on(event)
        def handle_event(payload: object = None, *_extra: object) -> dict[str, object] | None:
            try:
                user, _session_id = authenticate_token(session["token"])
            except UnauthorizedError:
                disconnect()
                return None

            with force_locale(user.language):
                try:
                    _check_rate_limit(user, event, rate_limit)
                    result = handler(user, _parse_payload(request_type, payload))
                    commit_transaction()
                except Exception as error:
                    # Raises again an error that the application has no handler for.
                    response = current_app.make_response(current_app.handle_user_exception(error))
                    return {"status": response.status_code, "body": response.json}
            return {"status": HTTPStatus.OK, "body": result.model_dump(mode="json")}

        return handler

    return decorate
