from flask import Blueprint

from plomada.auth.context import get_current_user
from plomada.auth.models import Role
from plomada.core.endpoint import endpoint
from plomada.core.pagination import Page, PageQuery
from plomada.portal import service
from plomada.portal.schemas import PortalProjectResponse

blueprint = Blueprint("portal", __name__)


@blueprint.get("/portal/projects")
@endpoint(Role.CLIENT)
def list_portal_projects(query: PageQuery) -> Page[PortalProjectResponse]:
    """List the projects of which the caller is a member, newest first."""
    return service.list_portal_projects(get_current_user(), query)
