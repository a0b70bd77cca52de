import uuid
from typing import Annotated, Literal

from flask_babel import gettext as _
from pydantic import AfterValidator, Field

from plomada.auth.models import Role
from plomada.auth.passwords import MAX_PASSWORD_BYTES
from plomada.core.fields import Email, Name, Text
from plomada.core.localization import Language
from plomada.core.schemas import RequestSchema, ResponseSchema
from plomada.projects.schemas import InviteCode


def _check_password_size(password: str) -> str:
    if len(password.encode()) > MAX_PASSWORD_BYTES:
        raise ValueError(_("This password is too long."))
    return password


Password = Annotated[
    str, Field(min_length=1, max_length=MAX_PASSWORD_BYTES), AfterValidator(_check_password_size)
]
NewPassword = Annotated[
    str, Field(min_length=8, max_length=MAX_PASSWORD_BYTES), AfterValidator(_check_password_size)
]
Code = Annotated[Text, Field(min_length=1, max_length=12)]


class RegistrationRequest(RequestSchema):
    name: Name
    email: Email
    password: NewPassword
    role: Literal["contractor", "client"]
    company_name: Name | None = None
    invite_code: InviteCode | None = None


class LoginRequest(RequestSchema):
    email: Email
    password: Password


class ResetCodeRequest(RequestSchema):
    email: Email


class PasswordResetRequest(RequestSchema):
    email: Email
    code: Code
    password: NewPassword


class EmailConfirmationRequest(RequestSchema):
    code: Code


class UserResponse(ResponseSchema):
    id: uuid.UUID
    role: Role
    name: str
    email: str
    is_email_confirmed: bool
    phone: str | None
    language: Language


class SessionResponse(ResponseSchema):
    token: str
    user: UserResponse
