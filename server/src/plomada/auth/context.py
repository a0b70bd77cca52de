"""The caller of the current request."""

import uuid
from typing import cast

from flask import g, request

from plomada.auth.models import User
from plomada.auth.sessions import authenticate_token
from plomada.companies.models import Company
from plomada.core.errors import ForbiddenError, UnauthorizedError


def authenticate_request() -> User:
    authorization = request.authorization
    if authorization is None or authorization.type != "bearer" or not authorization.token:
        raise UnauthorizedError
    g.user, g.session_id = authenticate_token(authorization.token)
    return get_current_user()


def get_current_user() -> User:
    return cast(User, g.user)


def get_current_session_id() -> uuid.UUID:
    return cast(uuid.UUID, g.session_id)


def get_current_company() -> Company:
    company = get_current_user().company
    if company is None:
        raise ForbiddenError
    return company
