from collections.abc import Iterable, Mapping
from itertools import islice

from pydantic_core import to_json
from sqlalchemy import text

from plomada.core.database import db

BATCH_SIZE = 2000


def insert_records(table_name: str, records: Iterable[Mapping[str, object]]) -> None:
    """Insert `records`, which share their keys, holding one batch in memory at a time.

    One JSON parameter a batch is several times faster than a bound parameter for each value.
    """
    iterator = iter(records)
    while batch := list(islice(iterator, BATCH_SIZE)):
        columns = ", ".join(batch[0])
        statement = text(
            f"INSERT INTO {table_name} ({columns}) SELECT {columns}"
            f" FROM json_populate_recordset(CAST(NULL AS {table_name}), :records)"
        )
        db.session.execute(statement, {"records": to_json(batch).decode()})
