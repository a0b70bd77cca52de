import uuid
from datetime import datetime
from typing import Annotated

from pydantic import Field

from plomada.core.fields import Text
from plomada.core.pagination import Page, PageQuery
from plomada.core.schemas import RequestSchema, ResponseSchema

MAX_TEXT_LENGTH = 4000

SequenceNumber = Annotated[int, Field(ge=0, lt=2**31)]


class NewMessageRequest(RequestSchema):
    id: uuid.UUID
    project_id: uuid.UUID
    text: Annotated[Text, Field(min_length=1, max_length=MAX_TEXT_LENGTH)]


class MessageQuery(PageQuery):
    """`after` and `before` are exclusive bounds of `sequence`."""

    after: SequenceNumber | None = None
    before: SequenceNumber | None = None


class ReadMarkRequest(RequestSchema):
    sequence: SequenceNumber


class MessageResponse(ResponseSchema):
    id: uuid.UUID
    project_id: uuid.UUID
    sequence: int
    sender_id: uuid.UUID
    sender_name: str
    text: str
    sent_at: datetime


class MessageListResponse(Page[MessageResponse]):
    """`senderIds` covers the whole thread. A phone drops its copy of anyone else's messages."""

    sender_ids: list[uuid.UUID]


class ParticipantResponse(ResponseSchema):
    user_id: uuid.UUID
    name: str
    last_read_sequence: int


class ParticipantListResponse(ResponseSchema):
    items: list[ParticipantResponse]


class UnreadMessagesResponse(ResponseSchema):
    """Maps a project's ID to its count. A project with no unread message is absent."""

    counts: dict[str, int]
