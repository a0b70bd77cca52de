"""Translation of Pydantic's validation errors into messages for the user."""

from http import HTTPStatus

from flask_babel import gettext as _
from pydantic import ValidationError
from pydantic_core import ErrorDetails

from plomada.core.errors import ApiError

MAX_FIELD_ERROR_COUNT = 20


def _describe_error(error: ErrorDetails) -> str:
    context = error.get("ctx", {})
    match error["type"]:
        case "value_error" if "error" in context:
            message = str(context["error"])
        case "missing":
            message = _("This field is required.")
        case "string_too_short" if context["min_length"] == 1:
            message = _("This field is required.")
        case "string_too_short":
            message = _("Use at least %(count)s characters.", count=context["min_length"])
        case "string_too_long":
            message = _("Use at most %(count)s characters.", count=context["max_length"])
        case "too_short":
            message = _("Add at least %(count)s.", count=context["min_length"])
        case "too_long":
            message = _("The limit is %(count)s items.", count=context["max_length"])
        case "greater_than":
            message = _("Must be more than %(limit)s.", limit=context["gt"])
        case "greater_than_equal":
            message = _("Must be at least %(limit)s.", limit=context["ge"])
        case "less_than_equal":
            message = _("Must be at most %(limit)s.", limit=context["le"])
        case "decimal_max_places":
            message = _("Use at most %(count)s decimals.", count=context["decimal_places"])
        case _:
            message = _("This value is not valid.")
    return str(message)


def convert_validation_error(validation_error: ValidationError) -> ApiError:
    """A validator's `ValueError` keeps its message, so validators raise translated text."""
    errors = validation_error.errors(include_url=False, include_input=False)
    field_errors = {
        ".".join(map(str, error["loc"])): _describe_error(error)
        for error in errors[:MAX_FIELD_ERROR_COUNT]
        if error["loc"]
    }
    message = _describe_error(errors[0])
    return ApiError(HTTPStatus.UNPROCESSABLE_ENTITY, "invalid_input", message, field_errors or None)
