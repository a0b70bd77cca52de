import uuid
from datetime import datetime

from pydantic import Field

from plomada.core.fields import Email, Name, Phone
from plomada.core.schemas import RequestSchema, ResponseSchema


class ClientRequest(RequestSchema):
    name: Name
    phone: Phone
    email: Email | None = None


class NewClientRequest(ClientRequest):
    id: uuid.UUID = Field(default_factory=uuid.uuid4)


class ClientResponse(ResponseSchema):
    id: uuid.UUID
    name: str
    phone: str
    email: str | None
    user_id: uuid.UUID | None
    created_at: datetime
