from flask_babel import gettext as _
from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from plomada.auth.codes import consume_code
from plomada.auth.models import CodePurpose, Role, User
from plomada.auth.passwords import hash_password, verify_password
from plomada.auth.schemas import LoginRequest, PasswordResetRequest, RegistrationRequest
from plomada.auth.sessions import revoke_all_sessions
from plomada.auth.tasks import send_email_code
from plomada.companies.service import create_company
from plomada.core.database import db
from plomada.core.errors import InvalidInputError
from plomada.core.localization import get_request_language
from plomada.core.tasks import enqueue_task
from plomada.projects.invites import redeem_invite


def _find_active_user(email: str) -> User | None:
    return db.session.scalar(
        select(User).where(User.email == email, User.deletion_requested_at.is_(None))
    )


def flush_user_email() -> None:
    """Flush a new or changed `User.email`, and refuse one that another account has."""
    try:
        db.session.flush()
    except IntegrityError as error:
        message = _("An account already uses this e-mail address.")
        raise InvalidInputError("email_taken", message, "email") from error


def create_user(role: Role, name: str, email: str, password: str) -> User:
    user = User(
        role=role,
        name=name,
        email=email,
        password_hash=hash_password(password),
        language=get_request_language(),
    )
    db.session.add(user)
    flush_user_email()
    return user


def register_user(request: RegistrationRequest) -> User:
    role = Role(request.role)
    if request.invite_code and role is not Role.CLIENT:
        message = _("An invite code is for a client account.")
        raise InvalidInputError("invite_needs_client", message, "inviteCode")

    user = create_user(role, request.name, request.email, request.password)
    if role is Role.CONTRACTOR:
        create_company(user, request.company_name or request.name)
    if request.invite_code:
        redeem_invite(user, request.invite_code)
    request_email_confirmation(user)
    return user


def verify_credentials(request: LoginRequest) -> User:
    user = _find_active_user(request.email)
    is_valid = verify_password(request.password, user.password_hash if user else None)
    if user is None or not is_valid:
        raise InvalidInputError("invalid_credentials", _("The e-mail or password is wrong."))
    return user


def set_password(user: User, password: str) -> None:
    user.password_hash = hash_password(password)
    revoke_all_sessions(user)


def request_password_reset(email: str) -> None:
    if user := _find_active_user(email):
        enqueue_task(send_email_code, user.id, CodePurpose.RESET_PASSWORD)


def reset_password(request: PasswordResetRequest) -> User:
    user = consume_code(_find_active_user(request.email), CodePurpose.RESET_PASSWORD, request.code)
    user.is_email_confirmed = True
    set_password(user, request.password)
    return user


def request_email_confirmation(user: User) -> None:
    enqueue_task(send_email_code, user.id, CodePurpose.CONFIRM_EMAIL)


def confirm_email(user: User, code: str) -> None:
    consume_code(user, CodePurpose.CONFIRM_EMAIL, code)
    user.is_email_confirmed = True
