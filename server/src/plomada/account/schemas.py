import uuid
from datetime import datetime

from plomada.auth.schemas import NewPassword, Password
from plomada.contracts.snapshots import ContractSnapshot
from plomada.core.fields import Email, Name, Phone
from plomada.core.generated_files import GeneratedFileResponse
from plomada.core.schemas import RequestSchema, ResponseSchema


class ProfileRequest(RequestSchema):
    name: Name
    phone: Phone | None = None


class EmailChangeRequest(RequestSchema):
    email: Email
    password: Password


class PasswordChangeRequest(RequestSchema):
    password: Password
    new_password: NewPassword


class DeletionRequest(RequestSchema):
    password: Password


class DeletionTermsResponse(ResponseSchema):
    """What a deletion requested now keeps, and the time by which it erases the rest."""

    completes_by: datetime
    retained_contract_count: int
    retention_years: int


class RetainedContractResponse(ResponseSchema):
    id: uuid.UUID
    snapshot: ContractSnapshot
    created_at: datetime
    expires_at: datetime


class DataExportResponse(GeneratedFileResponse):
    """A ZIP file of the caller's data. `url` is null until `state` is `ready`."""
