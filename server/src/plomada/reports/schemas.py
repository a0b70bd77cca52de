import uuid
from datetime import datetime
from typing import Annotated

from pydantic import AwareDatetime, Field

from plomada.core.fields import LongText
from plomada.core.schemas import RequestSchema, ResponseSchema
from plomada.media.schemas import MediaResponse

MAX_MEDIA_COUNT = 10


class NewReportRequest(RequestSchema):
    id: uuid.UUID = Field(default_factory=uuid.uuid4)
    text: LongText
    percent_complete: Annotated[int, Field(ge=0, le=100, strict=True)]
    media_ids: list[uuid.UUID] = Field(default_factory=list, max_length=MAX_MEDIA_COUNT)
    published_at: AwareDatetime | None = Field(
        default=None, description="When the user pressed Publish, if the phone queued the report."
    )


class ReportResponse(ResponseSchema):
    id: uuid.UUID
    project_id: uuid.UUID
    text: str
    percent_complete: int
    media: list[MediaResponse]
    published_at: datetime
