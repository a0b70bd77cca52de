"""The decorator that every route carries."""

from collections.abc import Callable
from functools import wraps
from http import HTTPStatus
from typing import Any, get_type_hints

from flask import request
from flask.typing import ResponseReturnValue
from spectree import Response

from plomada.auth.context import authenticate_request
from plomada.auth.models import Role
from plomada.core.errors import ForbiddenError
from plomada.core.openapi import spectree
from plomada.core.schemas import ResponseSchema
from plomada.core.transaction import commit_transaction

View = Callable[..., ResponseSchema | None]
Decorator = Callable[[View], Callable[..., ResponseReturnValue]]

ROLES_ATTRIBUTE = "allowed_roles"


def endpoint(role: Role, *other_roles: Role, status: HTTPStatus = HTTPStatus.OK) -> Decorator:
    """Check the caller's role, validate the request, commit, and serialize the result.

    The annotations of the view's `json` and `query` parameters are the request schemas, and its
    return annotation is the response schema; `None` answers 204.
    """
    return lambda view: _wrap_view(view, (role, *other_roles), status)


def public_endpoint(status: HTTPStatus = HTTPStatus.OK) -> Decorator:
    """Like `endpoint`, for a route that takes no token."""
    return lambda view: _wrap_view(view, (), status)


def _wrap_view(
    view: View, roles: tuple[Role, ...], status: HTTPStatus
) -> Callable[..., ResponseReturnValue]:
    annotations = get_type_hints(view)
    result_type = annotations["return"]
    has_result = result_type is not type(None)
    success_status = status if has_result else HTTPStatus.NO_CONTENT
    responses: dict[str, Any] = {f"HTTP_{success_status}": result_type if has_result else None}

    @spectree.validate(
        resp=Response(**responses),
        tags=[view.__module__.split(".")[1]],
        security={"bearer": []} if roles else {},
        operation_id=view.__name__,
    )
    @wraps(view)
    def run_view(**arguments: object) -> tuple[ResponseSchema | str, HTTPStatus]:
        result = view(**arguments)
        # SpecTree would serialize every field of a subclass or a dict, private ones included.
        if type(result) is not result_type:
            raise TypeError(f"{view.__name__} returned {type(result)}, expected {result_type}")
        if request.method != "GET":
            commit_transaction()
        return result or "", success_status

    @wraps(run_view)
    def handle_request(**arguments: object) -> Any:
        if roles and authenticate_request().role not in roles:
            raise ForbiddenError
        if "json" in annotations:
            # Raises 400 or 415, where SpecTree would read a malformed body as `{}`.
            request.get_json()
        return run_view(**arguments)

    setattr(handle_request, ROLES_ATTRIBUTE, roles)
    return handle_request
