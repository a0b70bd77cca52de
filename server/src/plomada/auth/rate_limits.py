"""Limits per account, which hold whatever address the requests come from."""

import hashlib
from http import HTTPStatus

from flask import Response, request
from pydantic import ValidationError

from plomada.auth.context import authenticate_request
from plomada.auth.schemas import ResetCodeRequest
from plomada.core.rate_limits import limiter


def _get_account_key() -> str:
    """Identify the account by the body's normalized `email`."""
    try:
        email = ResetCodeRequest.model_validate(request.get_json(silent=True)).email
    except ValidationError:
        email = str(request.remote_addr)
    return hashlib.sha256(email.encode()).hexdigest()


def _get_caller_key() -> str:
    return str(authenticate_request().id)


def _is_failure(response: Response) -> bool:
    return response.status_code == HTTPStatus.UNPROCESSABLE_ENTITY


FAILURE_LIMIT = "10 per 15 minutes; 50 per day"
MAIL_LIMIT = "5 per 15 minutes; 20 per day"

limit_failures_by_email = limiter.limit(
    FAILURE_LIMIT, key_func=_get_account_key, deduct_when=_is_failure
)
limit_failures_by_caller = limiter.limit(
    FAILURE_LIMIT, key_func=_get_caller_key, deduct_when=_is_failure
)
limit_mail_by_email = limiter.limit(MAIL_LIMIT, key_func=_get_account_key)
limit_mail_by_caller = limiter.limit(MAIL_LIMIT, key_func=_get_caller_key)
