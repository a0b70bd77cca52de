from http import HTTPStatus

from flask import Blueprint

from plomada.auth import commands, service
from plomada.auth.context import get_current_session_id, get_current_user
from plomada.auth.models import Role, User
from plomada.auth.rate_limits import (
    limit_failures_by_caller,
    limit_failures_by_email,
    limit_mail_by_caller,
    limit_mail_by_email,
)
from plomada.auth.schemas import (
    EmailConfirmationRequest,
    LoginRequest,
    PasswordResetRequest,
    RegistrationRequest,
    ResetCodeRequest,
    SessionResponse,
    UserResponse,
)
from plomada.auth.sessions import renew_session, revoke_session, start_session
from plomada.core.endpoint import endpoint, public_endpoint
from plomada.core.localization import get_request_language
from plomada.core.rate_limits import limit_by_address

blueprint = Blueprint("auth", __name__)
blueprint.register_blueprint(commands.blueprint)


def build_session_response(user: User, token: str) -> SessionResponse:
    return SessionResponse(token=token, user=UserResponse.model_validate(user))


@blueprint.post("/auth/register")
@limit_by_address
@public_endpoint(HTTPStatus.CREATED)
def register_user(json: RegistrationRequest) -> SessionResponse:
    """Create an account. With `inviteCode`, also join that project."""
    user = service.register_user(json)
    return build_session_response(user, start_session(user))


@blueprint.post("/auth/login")
@limit_by_address
@limit_failures_by_email
@public_endpoint()
def sign_in(json: LoginRequest) -> SessionResponse:
    """Start a session."""
    user = service.verify_credentials(json)
    return build_session_response(user, start_session(user))


@blueprint.post("/auth/refresh")
@endpoint(*Role)
def refresh_session() -> SessionResponse:
    """Renew the token, and store `Accept-Language` as the language of notifications."""
    user = get_current_user()
    user.language = get_request_language()
    return build_session_response(user, renew_session(get_current_session_id()))


@blueprint.post("/auth/logout")
@endpoint(*Role)
def sign_out() -> None:
    """Revoke the session's tokens and disconnect its sockets."""
    revoke_session(get_current_user(), get_current_session_id())


@blueprint.post("/auth/reset-code")
@limit_by_address
@limit_mail_by_email
@public_endpoint()
def request_password_reset(json: ResetCodeRequest) -> None:
    """E-mail a password reset code. The answer is the same for an unknown address."""
    service.request_password_reset(json.email)


@blueprint.post("/auth/reset-password")
@limit_by_address
@limit_failures_by_email
@public_endpoint()
def reset_password(json: PasswordResetRequest) -> SessionResponse:
    """Set a new password, revoke every session and start a new one."""
    user = service.reset_password(json)
    return build_session_response(user, start_session(user))


@blueprint.post("/auth/confirmation-code")
@limit_mail_by_caller
@endpoint(*Role)
def request_email_confirmation() -> None:
    """E-mail a new confirmation code."""
    service.request_email_confirmation(get_current_user())


@blueprint.post("/auth/confirm-email")
@limit_failures_by_caller
@endpoint(*Role)
def confirm_email(json: EmailConfirmationRequest) -> UserResponse:
    """Confirm the e-mail address with its code."""
    user = get_current_user()
    service.confirm_email(user, json.code)
    return UserResponse.model_validate(user)
