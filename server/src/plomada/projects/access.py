"""The tenant check. Every record under a project is reached through these lookups."""

import uuid

from sqlalchemy import Select, select

from plomada.auth.models import User
from plomada.core.database import get_one, get_one_for_update
from plomada.projects.models import Project, ProjectMember


def select_visible_projects(user: User) -> Select[Project]:
    """Select a contractor's own projects, or those of which a client is a member."""
    if user.company is not None:
        return select(Project).where(Project.company_id == user.company.id)
    memberships = select(ProjectMember.project_id).where(ProjectMember.user_id == user.id)
    return select(Project).where(Project.id.in_(memberships))


def select_visible_project_ids(user: User) -> Select[uuid.UUID]:
    return select_visible_projects(user).with_only_columns(Project.id)


def get_project(user: User, project_id: uuid.UUID) -> Project:
    return get_one(select_visible_projects(user).where(Project.id == project_id))


def lock_project(user: User, project_id: uuid.UUID) -> Project:
    """Every state change under a project takes this lock first, so none can deadlock another."""
    project = get_one_for_update(select_visible_projects(user).where(Project.id == project_id))
    # The locking statement read the memberships before it waited, so it can miss a removal.
    return project if user.company else get_project(user, project_id)
