"""Six-digit codes that prove access to an e-mail address."""

import hmac
import secrets
from datetime import timedelta

from flask_babel import gettext as _
from sqlalchemy import delete

from plomada.auth.models import CodePurpose, EmailCode, User
from plomada.core.database import db, get_current_time
from plomada.core.errors import InvalidInputError
from plomada.services import get_settings

CODE_LIFETIMES = {
    CodePurpose.CONFIRM_EMAIL: timedelta(hours=24),
    CodePurpose.RESET_PASSWORD: timedelta(minutes=15),
}


def _hash_code(user: User, code: str) -> str:
    """The hash covers the address, so a code stops working when the address changes."""
    key = get_settings().secret_key.get_secret_value().encode()
    return hmac.new(key, f"{user.email}:{code}".encode(), "sha256").hexdigest()


def issue_code(user: User, purpose: CodePurpose) -> str:
    """Return a new code, which replaces any earlier one for `purpose`."""
    code = f"{secrets.randbelow(1_000_000):06d}"
    db.session.merge(
        EmailCode(
            user_id=user.id,
            purpose=purpose,
            code_hash=_hash_code(user, code),
            expires_at=get_current_time() + CODE_LIFETIMES[purpose],
        )
    )
    return code


def consume_code(user: User | None, purpose: CodePurpose, code: str) -> User:
    """Delete the code and return `user`. A missing user gets the error of a wrong code."""
    if user is None or not db.session.scalar(
        delete(EmailCode)
        .where(
            EmailCode.user_id == user.id,
            EmailCode.purpose == purpose,
            EmailCode.code_hash == _hash_code(user, code),
            EmailCode.expires_at > get_current_time(),
        )
        .returning(EmailCode.user_id)
    ):
        raise InvalidInputError("invalid_code", _("This code is wrong or has expired."), "code")
    return user
