"""Sessions and the tokens that name them."""

import uuid
from datetime import timedelta
from functools import cache

from flask_jwt_extended import create_access_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError
from sqlalchemy import Select, bindparam, delete, select, update
from sqlalchemy.orm import joinedload

from plomada.auth.models import User, UserSession
from plomada.core.database import db, get_current_time
from plomada.core.errors import UnauthorizedError
from plomada.core.realtime import disconnect_sockets

TOKEN_LIFETIME = timedelta(days=30)


def start_session(user: User) -> str:
    """Create a session for `user` and return its token."""
    session = UserSession(id=uuid.uuid4(), user_id=user.id)
    db.session.add(session)
    return str(create_access_token(str(session.id)))


def renew_session(session_id: uuid.UUID) -> str:
    """Return a new token for `session_id`."""
    db.session.execute(
        update(UserSession)
        .where(UserSession.id == session_id)
        .values(renewed_at=get_current_time())
    )
    return str(create_access_token(str(session_id)))


@cache
def _select_session_user() -> Select[User]:
    """Built on first use, since `User.company` resolves only once every model is imported."""
    return (
        select(User)
        .join(UserSession)
        .where(UserSession.id == bindparam("session_id"))
        .options(joinedload(User.company))
    )


def authenticate_token(token: str) -> tuple[User, uuid.UUID]:
    """Return the user and session ID of `token`, unless it is invalid, expired or revoked."""
    try:
        session_id = uuid.UUID(decode_token(token)["sub"])
    except (PyJWTError, JWTExtendedException) as error:
        raise UnauthorizedError from error

    user = db.session.scalar(_select_session_user(), {"session_id": session_id})
    # A sign-in that overlaps a deletion request can start a session after the revocation.
    if user is None or user.deletion_requested_at is not None:
        raise UnauthorizedError
    return user, session_id


def revoke_session(user: User, session_id: uuid.UUID) -> None:
    db.session.execute(delete(UserSession).where(UserSession.id == session_id))
    disconnect_sockets(user.id, session_id)


def revoke_all_sessions(user: User) -> None:
    db.session.execute(delete(UserSession).where(UserSession.user_id == user.id))
    disconnect_sockets(user.id)
