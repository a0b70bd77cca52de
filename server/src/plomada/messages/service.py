import uuid

from sqlalchemy import Select, select
from sqlalchemy.dialects.postgresql import insert

from plomada.auth.models import User
from plomada.core.database import db
from plomada.core.idempotency import find_replayed_record
from plomada.core.pagination import Page, fetch_page
from plomada.core.realtime import emit_to_project
from plomada.messages.models import Message, MessageCounter
from plomada.messages.notifications import notify_of_message
from plomada.messages.schemas import (
    MessageListResponse,
    MessageQuery,
    MessageResponse,
    NewMessageRequest,
)
from plomada.projects.access import lock_project
from plomada.projects.models import Project


def _select_messages(project: Project) -> Select[Message]:
    return select(Message).where(Message.project_id == project.id)


def fetch_messages(project: Project, query: MessageQuery) -> MessageListResponse:
    messages = _select_messages(project)
    if query.after is not None:
        messages = messages.where(Message.sequence > query.after)
    if query.before is not None:
        messages = messages.where(Message.sequence < query.before)
    page = fetch_page(Page[MessageResponse], messages, query, Message.sequence)
    sender_ids = _select_messages(project).with_only_columns(Message.sender_id).distinct()
    return MessageListResponse(
        items=page.items,
        next_cursor=page.next_cursor,
        sender_ids=list(db.session.scalars(sender_ids)),
    )


def allocate_sequence(project_id: uuid.UUID) -> int:
    """The counter stays locked until the commit, so a higher number never commits first."""
    increment = (
        insert(MessageCounter)
        .values(project_id=project_id, last_sequence=1)
        .on_conflict_do_update(
            index_elements=[MessageCounter.project_id],
            set_={"last_sequence": MessageCounter.last_sequence + 1},
        )
    )
    return db.session.scalars(increment.returning(MessageCounter.last_sequence)).one()


def send_message(sender: User, request: NewMessageRequest) -> Message:
    project = lock_project(sender, request.project_id)
    own_messages = _select_messages(project).where(Message.sender_id == sender.id)
    if stored_message := find_replayed_record(own_messages, request.id):
        return stored_message

    message = Message(sender=sender, sequence=allocate_sequence(project.id), **request.model_dump())
    db.session.add(message)
    db.session.flush()
    emit_to_project(project.id, "message:new", MessageResponse.model_validate(message))
    notify_of_message(project, message)
    return message
