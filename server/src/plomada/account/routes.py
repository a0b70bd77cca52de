from flask import Blueprint

from plomada.account import credentials
from plomada.account.schemas import EmailChangeRequest, PasswordChangeRequest, ProfileRequest
from plomada.auth.context import get_current_user
from plomada.auth.models import Role
from plomada.auth.rate_limits import limit_failures_by_caller, limit_mail_by_caller
from plomada.auth.routes import build_session_response
from plomada.auth.schemas import SessionResponse, UserResponse
from plomada.auth.sessions import start_session
from plomada.core.database import assign_fields
from plomada.core.endpoint import endpoint

blueprint = Blueprint("account", __name__)


@blueprint.put("/account/profile")
@endpoint(*Role)
def update_profile(json: ProfileRequest) -> UserResponse:
    """Replace the caller's name and phone."""
    user = get_current_user()
    assign_fields(user, json.model_dump())
    return UserResponse.model_validate(user)


@blueprint.put("/account/email")
@limit_mail_by_caller
@endpoint(*Role)
def change_email(json: EmailChangeRequest) -> UserResponse:
    """Change the e-mail address, and send a confirmation code to the new one."""
    user = get_current_user()
    credentials.change_email(user, json)
    return UserResponse.model_validate(user)


@blueprint.put("/account/password")
@limit_failures_by_caller
@endpoint(*Role)
def change_password(json: PasswordChangeRequest) -> SessionResponse:
    """Change the password, revoke every session and start a new one."""
    user = get_current_user()
    credentials.change_password(user, json)
    return build_session_response(user, start_session(user))
