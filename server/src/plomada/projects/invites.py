"""Invite codes, and the memberships that they create."""

import secrets
import uuid
from datetime import timedelta

from flask_babel import gettext as _
from flask_babel import lazy_gettext
from sqlalchemy import delete, select

from plomada.auth.models import User
from plomada.core.database import db, get_current_time, get_one
from plomada.core.errors import InvalidInputError
from plomada.core.realtime import add_to_project_room, disconnect_sockets, emit_to_project
from plomada.notifications.models import NotificationCategory
from plomada.notifications.service import notify_contractor
from plomada.projects.models import Invite, Project, ProjectMember
from plomada.projects.signals import member_removed

# Leaves out the look-alikes 0, O, 1, I and L.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
CODE_LENGTH = 8
INVITE_LIFETIME = timedelta(days=14)


def create_invite(project: Project) -> Invite:
    invite = Invite(
        code="".join(secrets.choice(CODE_ALPHABET) for _index in range(CODE_LENGTH)),
        project_id=project.id,
        client_id=project.client_id,
        expires_at=get_current_time() + INVITE_LIFETIME,
    )
    db.session.add(invite)
    return invite


def get_usable_invite(code: str) -> Invite:
    invite = db.session.get(Invite, code)
    if invite is None:
        message = _("We could not find this code. Check it and try again.")
        raise InvalidInputError("invite_unknown", message, "inviteCode")
    if invite.used_at is not None:
        message = _("This code has already been used. Ask your contractor for a new one.")
        raise InvalidInputError("invite_used", message, "inviteCode")
    if invite.expires_at <= get_current_time():
        message = _("This code has expired. Ask your contractor for a new one.")
        raise InvalidInputError("invite_expired", message, "inviteCode")
    return invite


def _lock_usable_invite(code: str) -> Invite:
    """Lock the code's project, and read the code only once the lock is held."""
    project_id = select(Invite.project_id).where(Invite.code == code).scalar_subquery()
    db.session.execute(select(Project.id).filter_by(id=project_id).with_for_update(key_share=True))
    return get_usable_invite(code)


def redeem_invite(user: User, code: str) -> Project:
    """Make `user` a member. An existing member leaves the code unused for someone else."""
    invite = _lock_usable_invite(code)
    project = invite.project
    if db.session.get(ProjectMember, (project.id, user.id)):
        return project

    invite.used_at = get_current_time()
    db.session.add(ProjectMember(project_id=project.id, user_id=user.id))
    project.client.user_id = project.client.user_id or user.id
    add_to_project_room(user.id, project.id)
    emit_to_project(project.id, "project:updated")
    notify_contractor(
        project,
        NotificationCategory.PROJECT,
        title=lazy_gettext("Your client joined"),
        body=lazy_gettext("%(project)s is now on their phone.", project=project.name),
    )
    return project


def remove_member(project: Project, user_id: uuid.UUID) -> None:
    """Revoke the member's access, and the unused codes with which they could regain it."""
    member = get_one(
        select(ProjectMember).where(
            ProjectMember.project_id == project.id, ProjectMember.user_id == user_id
        )
    )
    member_removed.send(project, user=member.user)
    db.session.delete(member)
    db.session.execute(
        delete(Invite).where(Invite.project_id == project.id, Invite.used_at.is_(None))
    )
    emit_to_project(project.id, "project:updated")
    disconnect_sockets(user_id)
