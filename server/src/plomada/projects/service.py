from flask_babel import gettext as _
from sqlalchemy import delete, select

from plomada.budgets.models import Budget, BudgetState
from plomada.clients.service import get_client
from plomada.companies.models import Company
from plomada.core.database import assign_fields, db
from plomada.core.errors import ConflictError, InvalidInputError
from plomada.core.idempotency import find_replayed_record
from plomada.core.realtime import add_to_project_room, emit_to_project
from plomada.projects.access import select_visible_projects
from plomada.projects.models import Invite, Project, ProjectStatus
from plomada.projects.schemas import NewProjectRequest, ProjectRequest
from plomada.projects.signals import project_cancelled

CLOSED_STATUSES = (ProjectStatus.FINISHED, ProjectStatus.CANCELLED)


def create_project(company: Company, request: NewProjectRequest) -> Project:
    if stored_project := find_replayed_record(select_visible_projects(company.owner), request.id):
        return stored_project
    get_client(company, request.client_id)
    project = Project(company_id=company.id, **request.model_dump())
    db.session.add(project)
    db.session.flush()
    add_to_project_room(company.owner_id, project.id)
    return project


def update_project(project: Project, request: ProjectRequest) -> None:
    if request.client_id != project.client_id:
        get_client(project.company, request.client_id)
        if project.status is not ProjectStatus.DRAFT or project.members:
            message = _("The client cannot change once they have a budget or access.")
            raise InvalidInputError("client_locked", message, "clientId")
        db.session.execute(delete(Invite).where(Invite.project_id == project.id))
    assign_fields(project, request.model_dump())
    emit_to_project(project.id, "project:updated")


def _set_status(project: Project, status: ProjectStatus) -> None:
    project.status = status
    emit_to_project(project.id, "project:updated")


def check_project_is_open(project: Project) -> None:
    if project.status in CLOSED_STATUSES:
        raise ConflictError("project_closed", _("This project is finished or cancelled."))


def finish_project(project: Project) -> None:
    check_project_is_open(project)
    _set_status(project, ProjectStatus.FINISHED)


def cancel_project(project: Project) -> None:
    check_project_is_open(project)
    _set_status(project, ProjectStatus.CANCELLED)
    project_cancelled.send(project)


def reopen_project(project: Project) -> None:
    """Return the project to the status that its budgets imply."""
    if project.status not in CLOSED_STATUSES:
        raise ConflictError("project_open", _("This project is already open."))
    states = set(db.session.scalars(select(Budget.state).where(Budget.project_id == project.id)))
    if BudgetState.APPROVED in states:
        _set_status(project, ProjectStatus.IN_PROGRESS)
    elif states - {BudgetState.DRAFT}:
        _set_status(project, ProjectStatus.QUOTED)
    else:
        _set_status(project, ProjectStatus.DRAFT)
