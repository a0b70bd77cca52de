"""Who takes part in a thread, and how far each of them has read."""

import uuid

from sqlalchemy import and_, func, select

from plomada.auth.models import User
from plomada.core.database import db
from plomada.core.realtime import emit_to_project
from plomada.messages.models import Message, MessageCounter, ReadMark
from plomada.messages.schemas import ParticipantResponse
from plomada.notifications.models import Notification, NotificationCategory
from plomada.notifications.service import mark_notifications_read
from plomada.projects.access import select_visible_project_ids
from plomada.projects.models import Project


def list_thread_users(project: Project) -> list[User]:
    return [project.company.owner, *(member.user for member in project.members)]


def list_participants(project: Project) -> list[ParticipantResponse]:
    marks = select(ReadMark.user_id, ReadMark.sequence).where(ReadMark.project_id == project.id)
    sequences = dict(db.session.execute(marks).all())
    return [
        ParticipantResponse(
            user_id=user.id, name=user.name, last_read_sequence=sequences.get(user.id, 0)
        )
        for user in list_thread_users(project)
    ]


def count_unread_messages(user: User) -> dict[uuid.UUID, int]:
    """Map the ID of each project in which `user` has unread messages to their count."""
    is_own_mark = and_(ReadMark.project_id == Message.project_id, ReadMark.user_id == user.id)
    counts = (
        select(Message.project_id, func.count())
        .outerjoin(ReadMark, is_own_mark)
        .where(
            Message.project_id.in_(select_visible_project_ids(user)),
            Message.sender_id != user.id,
            Message.sequence > func.coalesce(ReadMark.sequence, 0),
        )
        .group_by(Message.project_id)
    )
    return dict(db.session.execute(counts).all())


def advance_read_mark(user: User, project: Project, sequence: int) -> None:
    """Move the mark forward only, and no further than the last message."""
    counter = db.session.get(MessageCounter, project.id)
    sequence = min(sequence, counter.last_sequence if counter else 0)
    mark = db.session.get(ReadMark, (project.id, user.id))
    if sequence <= (mark.sequence if mark else 0):
        return

    db.session.merge(ReadMark(project_id=project.id, user_id=user.id, sequence=sequence))
    emit_to_project(project.id, "message:read")
    if project.id not in count_unread_messages(user):
        mark_notifications_read(
            user,
            Notification.project_id == project.id,
            Notification.category == NotificationCategory.MESSAGE,
        )
