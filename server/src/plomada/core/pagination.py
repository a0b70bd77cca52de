"""Keyset pagination, newest first."""

import base64
import uuid
from datetime import datetime
from typing import Annotated, Any, Generic, TypeVar

from flask_babel import gettext as _
from pydantic import Field, TypeAdapter
from sqlalchemy import Select, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from plomada.core.database import db
from plomada.core.errors import InvalidInputError
from plomada.core.schemas import RequestSchema, ResponseSchema

ItemT = TypeVar("ItemT", bound=ResponseSchema)


class PageQuery(RequestSchema):
    cursor: Annotated[str, Field(max_length=200)] | None = None
    limit: Annotated[int, Field(ge=1, le=200)] = 50


class Page(ResponseSchema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None

    @classmethod
    def model_parametrized_name(cls, params: tuple[Any, ...]) -> str:
        return f"{params[0].__name__.removesuffix('Response')}Page"


def _encode_cursor(sort_value: object, record_id: uuid.UUID) -> str:
    return base64.urlsafe_b64encode(f"{sort_value}|{record_id}".encode()).decode()


def _decode_cursor(cursor: str, sort_type: type) -> tuple[object, uuid.UUID]:
    try:
        sort_text, id_text = base64.urlsafe_b64decode(cursor).decode().split("|")
        sort_value: object = TypeAdapter(sort_type).validate_python(sort_text)
        # PostgreSQL refuses some of the offsets that Python accepts.
        if isinstance(sort_value, datetime) and sort_value.utcoffset():
            raise ValueError(f"Cursor time {sort_text} is not in UTC")
        return sort_value, uuid.UUID(id_text)
    except ValueError as error:
        raise InvalidInputError(
            "invalid_cursor", _("This value is not valid."), "cursor"
        ) from error


def fetch_rows(
    statement: Select[*tuple[Any, ...]], query: PageQuery, sort_column: InstrumentedAttribute[Any]
) -> tuple[list[Any], str | None]:
    """Return one page of `statement` in descending order of `sort_column`, and the next cursor.

    `statement` selects either one model, or columns that include `id` and `sort_column`, which is
    a date or a number.
    """
    id_column = sort_column.class_.id
    if query.cursor:
        position = _decode_cursor(query.cursor, sort_column.type.python_type)
        statement = statement.where(tuple_(sort_column, id_column) < position)

    ordered_statement = statement.order_by(sort_column.desc(), id_column.desc())
    result = db.session.execute(ordered_statement.limit(query.limit + 1))
    rows: list[Any] = list(result.scalars() if len(result.keys()) == 1 else result)

    next_cursor = None
    if len(rows) > query.limit:
        rows.pop()
        next_cursor = _encode_cursor(getattr(rows[-1], sort_column.key), rows[-1].id)
    return rows, next_cursor


def fetch_page(
    page_type: type[Page[ItemT]],
    statement: Select[*tuple[Any, ...]],
    query: PageQuery,
    sort_column: InstrumentedAttribute[Any],
) -> Page[ItemT]:
    """Like `fetch_rows`, for rows that have every field of the page's items."""
    rows, next_cursor = fetch_rows(statement, query, sort_column)
    return page_type.model_validate({"items": rows, "next_cursor": next_cursor})
