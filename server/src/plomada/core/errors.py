"""Errors that become an `{code, message, fieldErrors?}` response."""

from http import HTTPStatus

from flask_babel import gettext as _


class ApiError(Exception):
    """`message` is shown to the user; `code` is for programs."""

    def __init__(
        self,
        status: HTTPStatus,
        code: str,
        message: str,
        field_errors: dict[str, str] | None = None,
    ) -> None:
        super().__init__(message)
        self.status = status
        self.code = code
        self.message = message
        self.field_errors = field_errors


class UnauthorizedError(ApiError):
    def __init__(self) -> None:
        message = _("Your session has ended. Sign in again.")
        super().__init__(HTTPStatus.UNAUTHORIZED, "unauthorized", message)


class ForbiddenError(ApiError):
    def __init__(self) -> None:
        super().__init__(HTTPStatus.FORBIDDEN, "forbidden", _("Your account cannot do this."))


class NotFoundError(ApiError):
    def __init__(self) -> None:
        message = _("This item is no longer available.")
        super().__init__(HTTPStatus.NOT_FOUND, "not_found", message)


class ConflictError(ApiError):
    """The record's current state does not allow the request."""

    def __init__(self, code: str, message: str) -> None:
        super().__init__(HTTPStatus.CONFLICT, code, message)


class InvalidInputError(ApiError):
    """The request breaks a rule. `field` is the camelCase path of the value at fault."""

    def __init__(self, code: str, message: str, field: str | None = None) -> None:
        field_errors = {field: message} if field else None
        super().__init__(HTTPStatus.UNPROCESSABLE_ENTITY, code, message, field_errors)


class ServiceUnavailableError(ApiError):
    def __init__(self) -> None:
        message = _("The service is unavailable right now. Try again in a moment.")
        super().__init__(HTTPStatus.SERVICE_UNAVAILABLE, "service_unavailable", message)
