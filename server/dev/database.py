"""Creation of the local databases."""

import psycopg2
from psycopg2 import sql
from pydantic import PostgresDsn
from sqlalchemy import make_url


def create_database(database_url: PostgresDsn, *, should_replace: bool) -> None:
    """Create the database. An existing one is kept unless `should_replace` is true."""
    url = make_url(str(database_url))
    name = sql.Identifier(str(url.database))
    server_url = url.set(drivername="postgresql", database="postgres")
    connection = psycopg2.connect(server_url.render_as_string(hide_password=False))
    connection.autocommit = True
    with connection.cursor() as cursor:
        if should_replace:
            cursor.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))
        cursor.execute("SELECT 1 FROM pg_database WHERE datname = %s", [url.database])
        if cursor.fetchone() is None:
            cursor.execute(sql.SQL("CREATE DATABASE {}").format(name))
    connection.close()
