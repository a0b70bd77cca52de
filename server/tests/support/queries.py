from sqlalchemy import event

from plomada.core.database import db


def count_queries(send_request):
    """Return the number of SQL statements that `send_request()` executes."""
    statements = []

    def record_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    db.session.flush()
    event.listen(db.engine, "before_cursor_execute", record_statement)
    try:
        response = send_request()
    finally:
        event.remove(db.engine, "before_cursor_execute", record_statement)
    assert response.status_code < 400, response.json
    return len(statements)
