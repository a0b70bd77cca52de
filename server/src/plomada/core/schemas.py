"""Base classes of request and response bodies."""

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel


class RequestSchema(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True)


class ResponseSchema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        validate_by_alias=False,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class ErrorResponse(ResponseSchema):
    model_config = ConfigDict(json_schema_serialization_defaults_required=False)

    code: str
    message: str
    field_errors: dict[str, str] | None = None
