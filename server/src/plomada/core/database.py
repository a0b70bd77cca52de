"""The SQLAlchemy extension, the declarative base and shared column types."""

import enum
import uuid
from datetime import UTC, datetime
from decimal import Decimal
from typing import Annotated, Any, TypeVar

from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import DateTime, Enum, MetaData, Numeric, Select, Text
from sqlalchemy.orm import DeclarativeBase, mapped_column, registry

from plomada.core.errors import NotFoundError

RecordT = TypeVar("RecordT")


def get_current_time() -> datetime:
    return datetime.now(UTC)


PrimaryKey = Annotated[uuid.UUID, mapped_column(primary_key=True, default=uuid.uuid4)]
CreationTime = Annotated[datetime, mapped_column(default=get_current_time)]
MoneyColumn = Annotated[Decimal, mapped_column(Numeric(14, 2))]
QuantityColumn = Annotated[Decimal, mapped_column(Numeric(12, 3))]
PercentageColumn = Annotated[Decimal, mapped_column(Numeric(5, 2))]


CONSTRAINT_NAMES = {
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
    "fk": "fk_%(table_name)s_%(column_0_name)s",
    "pk": "pk_%(table_name)s",
}
COLUMN_TYPES: dict[Any, Any] = {
    str: Text,
    datetime: DateTime(timezone=True),
    enum.StrEnum: Enum(
        enum.StrEnum,
        native_enum=False,
        length=32,
        values_callable=lambda members: [member.value for member in members],
    ),
}


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(naming_convention=CONSTRAINT_NAMES), type_annotation_map=COLUMN_TYPES
    )


db = SQLAlchemy(model_class=Base)


def get_one(statement: Select[RecordT]) -> RecordT:
    """Return the record that `statement` selects, or raise `NotFoundError`."""
    record = db.session.scalars(statement).one_or_none()
    if record is None:
        raise NotFoundError
    return record


def get_one_for_update(statement: Select[RecordT]) -> RecordT:
    """Like `get_one`, but lock the row until the transaction ends and reload its attributes."""
    entity = statement.column_descriptions[0]["entity"]
    locking_statement = statement.with_for_update(of=entity, key_share=True)
    return get_one(locking_statement.execution_options(populate_existing=True))


def assign_fields(record: Base, values: dict[str, Any]) -> None:
    for name, value in values.items():
        setattr(record, name, value)
