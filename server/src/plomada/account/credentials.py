"""Changes to the e-mail address and the password. Each needs the current password."""

from flask_babel import gettext as _

from plomada.account.schemas import EmailChangeRequest, PasswordChangeRequest
from plomada.auth.models import User
from plomada.auth.passwords import verify_password
from plomada.auth.service import flush_user_email, request_email_confirmation, set_password
from plomada.core.errors import InvalidInputError


def check_current_password(user: User, password: str) -> None:
    if not verify_password(password, user.password_hash):
        raise InvalidInputError("wrong_password", _("This password is wrong."), "password")


def change_email(user: User, request: EmailChangeRequest) -> None:
    check_current_password(user, request.password)
    if request.email == user.email:
        message = _("This is already your e-mail address.")
        raise InvalidInputError("email_unchanged", message, "email")
    user.email = request.email
    user.is_email_confirmed = False
    flush_user_email()
    request_email_confirmation(user)


def change_password(user: User, request: PasswordChangeRequest) -> None:
    check_current_password(user, request.password)
    set_password(user, request.new_password)
