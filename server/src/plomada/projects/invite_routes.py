import uuid
from http import HTTPStatus

from flask import Blueprint

from plomada.auth.context import get_current_user
from plomada.auth.models import Role
from plomada.core.endpoint import endpoint, public_endpoint
from plomada.core.pagination import Page
from plomada.core.rate_limits import limit_by_address
from plomada.projects import invites
from plomada.projects.access import get_project, lock_project
from plomada.projects.models import Project
from plomada.projects.schemas import (
    InviteCodeRequest,
    InvitedProjectResponse,
    InviteResponse,
    MemberResponse,
)
from plomada.services import get_settings

blueprint = Blueprint("invites", __name__)


def _describe_project(project: Project) -> InvitedProjectResponse:
    return InvitedProjectResponse(
        project_id=project.id, project_name=project.name, company_name=project.company.name
    )


@blueprint.post("/projects/<uuid:project_id>/invites")
@endpoint(Role.CONTRACTOR, status=HTTPStatus.CREATED)
def create_invite(project_id: uuid.UUID) -> InviteResponse:
    """Create a single-use code that lasts 14 days."""
    invite = invites.create_invite(lock_project(get_current_user(), project_id))
    return InviteResponse(
        code=invite.code,
        expires_at=invite.expires_at,
        download_url=get_settings().app_download_url,
    )


@blueprint.post("/invites/check")
@limit_by_address
@public_endpoint()
def check_invite(json: InviteCodeRequest) -> InvitedProjectResponse:
    """Name the project of a code without using the code."""
    return _describe_project(invites.get_usable_invite(json.invite_code).project)


@blueprint.post("/invites/redeem")
@limit_by_address
@endpoint(Role.CLIENT)
def redeem_invite(json: InviteCodeRequest) -> InvitedProjectResponse:
    """Add the project of a code to the caller's projects."""
    return _describe_project(invites.redeem_invite(get_current_user(), json.invite_code))


@blueprint.get("/projects/<uuid:project_id>/members")
@endpoint(Role.CONTRACTOR)
def list_members(project_id: uuid.UUID) -> Page[MemberResponse]:
    """List the client users with access to a project."""
    items = [
        MemberResponse(
            user_id=member.user_id,
            name=member.user.name,
            email=member.user.email,
            joined_at=member.joined_at,
        )
        for member in get_project(get_current_user(), project_id).members
    ]
    return Page[MemberResponse](items=items, next_cursor=None)


@blueprint.delete("/projects/<uuid:project_id>/members/<uuid:user_id>")
@endpoint(Role.CONTRACTOR)
def remove_member(project_id: uuid.UUID, user_id: uuid.UUID) -> None:
    """Revoke a client user's access and cancel their mandate."""
    invites.remove_member(lock_project(get_current_user(), project_id), user_id)
