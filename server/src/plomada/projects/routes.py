import uuid
from http import HTTPStatus

from flask import Blueprint

from plomada.auth.context import get_current_company, get_current_user
from plomada.auth.models import Role
from plomada.core.endpoint import endpoint
from plomada.core.pagination import Page, PageQuery, fetch_page
from plomada.projects import invite_routes, service
from plomada.projects.access import lock_project
from plomada.projects.models import Project
from plomada.projects.schemas import NewProjectRequest, ProjectRequest, ProjectResponse
from plomada.projects.summaries import get_project_summary, select_project_summaries

blueprint = Blueprint("projects", __name__)
blueprint.register_blueprint(invite_routes.blueprint)


@blueprint.get("/projects")
@endpoint(Role.CONTRACTOR)
def list_projects(query: PageQuery) -> Page[ProjectResponse]:
    """List the company's projects, newest first."""
    summaries = select_project_summaries(get_current_company())
    return fetch_page(Page[ProjectResponse], summaries, query, Project.created_at)


@blueprint.post("/projects")
@endpoint(Role.CONTRACTOR, status=HTTPStatus.CREATED)
def create_project(json: NewProjectRequest) -> ProjectResponse:
    """Create a project. Repeating `id` returns the stored one."""
    company = get_current_company()
    return get_project_summary(company, service.create_project(company, json).id)


@blueprint.put("/projects/<uuid:project_id>")
@endpoint(Role.CONTRACTOR)
def update_project(project_id: uuid.UUID, json: ProjectRequest) -> ProjectResponse:
    """Replace a project's details."""
    service.update_project(lock_project(get_current_user(), project_id), json)
    return get_project_summary(get_current_company(), project_id)


@blueprint.post("/projects/<uuid:project_id>/finish")
@endpoint(Role.CONTRACTOR)
def finish_project(project_id: uuid.UUID) -> ProjectResponse:
    """Mark a project as finished."""
    service.finish_project(lock_project(get_current_user(), project_id))
    return get_project_summary(get_current_company(), project_id)


@blueprint.post("/projects/<uuid:project_id>/cancel")
@endpoint(Role.CONTRACTOR)
def cancel_project(project_id: uuid.UUID) -> ProjectResponse:
    """Cancel a project and its open payment requests."""
    service.cancel_project(lock_project(get_current_user(), project_id))
    return get_project_summary(get_current_company(), project_id)


@blueprint.post("/projects/<uuid:project_id>/reopen")
@endpoint(Role.CONTRACTOR)
def reopen_project(project_id: uuid.UUID) -> ProjectResponse:
    """Reopen a finished or cancelled project."""
    service.reopen_project(lock_project(get_current_user(), project_id))
    return get_project_summary(get_current_company(), project_id)
