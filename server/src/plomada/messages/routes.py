import uuid

from flask import Blueprint

from plomada.auth.context import get_current_user
from plomada.auth.models import Role, User
from plomada.core.endpoint import endpoint
from plomada.core.socket_endpoint import socket_endpoint
from plomada.messages import read_marks, service
from plomada.messages.schemas import (
    MessageListResponse,
    MessageQuery,
    MessageResponse,
    NewMessageRequest,
    ParticipantListResponse,
    ReadMarkRequest,
    UnreadMessagesResponse,
)
from plomada.projects.access import get_project, lock_project

SEND_RATE_LIMIT = "120/minute"

blueprint = Blueprint("messages", __name__)


@socket_endpoint("message:send", NewMessageRequest, SEND_RATE_LIMIT)
def send_message(user: User, request: NewMessageRequest) -> MessageResponse:
    """Add a message to a project's thread. Repeating `id` returns the stored one."""
    return MessageResponse.model_validate(service.send_message(user, request))


@blueprint.get("/projects/<uuid:project_id>/messages")
@endpoint(Role.CONTRACTOR, Role.CLIENT)
def list_messages(project_id: uuid.UUID, query: MessageQuery) -> MessageListResponse:
    """List a project's messages, newest first."""
    return service.fetch_messages(get_project(get_current_user(), project_id), query)


@blueprint.get("/projects/<uuid:project_id>/participants")
@endpoint(Role.CONTRACTOR, Role.CLIENT)
def list_participants(project_id: uuid.UUID) -> ParticipantListResponse:
    """List the people in a project's thread, and how far each has read."""
    project = get_project(get_current_user(), project_id)
    return ParticipantListResponse(items=read_marks.list_participants(project))


@blueprint.put("/projects/<uuid:project_id>/read-mark")
@endpoint(Role.CONTRACTOR, Role.CLIENT)
def advance_read_mark(project_id: uuid.UUID, json: ReadMarkRequest) -> None:
    """Mark a project's messages as read, up to and including `sequence`."""
    user = get_current_user()
    read_marks.advance_read_mark(user, lock_project(user, project_id), json.sequence)


@blueprint.get("/messages/unread-counts")
@endpoint(Role.CONTRACTOR, Role.CLIENT)
def count_unread_messages() -> UnreadMessagesResponse:
    """Count the caller's unread messages in each project."""
    counts = read_marks.count_unread_messages(get_current_user())
    return UnreadMessagesResponse(counts={str(key): count for key, count in counts.items()})
