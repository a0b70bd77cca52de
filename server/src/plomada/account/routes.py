import uuid
from http import HTTPStatus

from flask import Blueprint

from plomada.account import credentials, deletion, exports
from plomada.account.models import RetainedContract
from plomada.account.retention import select_retained_contracts
from plomada.account.schemas import (
    DataExportResponse,
    DeletionRequest,
    DeletionTermsResponse,
    EmailChangeRequest,
    PasswordChangeRequest,
    ProfileRequest,
    RetainedContractResponse,
)
from plomada.account.tasks import build_data_export
from plomada.auth.context import get_current_user
from plomada.auth.models import Role
from plomada.auth.rate_limits import limit_failures_by_caller, limit_mail_by_caller
from plomada.auth.routes import build_session_response
from plomada.auth.schemas import SessionResponse, UserResponse
from plomada.auth.sessions import start_session
from plomada.core.database import assign_fields
from plomada.core.endpoint import endpoint
from plomada.core.pagination import Page, PageQuery, fetch_page
from plomada.core.tasks import enqueue_task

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


@blueprint.post("/account/exports")
@endpoint(*Role, status=HTTPStatus.ACCEPTED)
def create_data_export() -> DataExportResponse:
    """Start packing the caller's data into a ZIP file."""
    export = exports.create_data_export(get_current_user())
    enqueue_task(build_data_export, export.id)
    return DataExportResponse.model_validate(export)


@blueprint.get("/account/exports/<uuid:export_id>")
@endpoint(*Role)
def get_data_export(export_id: uuid.UUID) -> DataExportResponse:
    """Get an export's state, and its download URL once it is ready."""
    return DataExportResponse.model_validate(exports.get_data_export(get_current_user(), export_id))


@blueprint.get("/account/deletion-terms")
@endpoint(*Role)
def get_deletion_terms() -> DeletionTermsResponse:
    """Say what a deletion requested now would keep."""
    return deletion.describe_deletion(get_current_user())


@blueprint.post("/account/deletion")
@limit_failures_by_caller
@endpoint(*Role, status=HTTPStatus.ACCEPTED)
def request_deletion(json: DeletionRequest) -> DeletionTermsResponse:
    """Block sign-in, revoke every session, cancel mandates and schedule the erasure."""
    user = get_current_user()
    deletion.request_deletion(user, json.password)
    return deletion.describe_deletion(user)


@blueprint.get("/account/retained-contracts")
@endpoint(Role.CONTRACTOR, Role.CLIENT)
def list_retained_contracts(query: PageQuery) -> Page[RetainedContractResponse]:
    """List the records of the caller's contracts whose other party deleted their account."""
    records = select_retained_contracts(get_current_user())
    return fetch_page(Page[RetainedContractResponse], records, query, RetainedContract.created_at)
