from plomada.auth.schemas import NewPassword, Password
from plomada.core.fields import Email, Name, Phone
from plomada.core.schemas import RequestSchema


class ProfileRequest(RequestSchema):
    name: Name
    phone: Phone | None = None


class EmailChangeRequest(RequestSchema):
    email: Email
    password: Password


class PasswordChangeRequest(RequestSchema):
    password: Password
    new_password: NewPassword
