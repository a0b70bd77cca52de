from enum import StrEnum

from flask import has_request_context, request


class Language(StrEnum):
    ENGLISH = "en"
    SPANISH = "es"


def get_request_language() -> Language:
    """Return the best match for `Accept-Language`. A task sets its own with `force_locale`."""
    if not has_request_context():
        return Language.ENGLISH
    return Language(request.accept_languages.best_match(list(Language), Language.ENGLISH))
