"""Checks the prerequisites, then creates, migrates and seeds the dev database."""

import shutil
import sys

import click
import psycopg2
from flask_migrate import upgrade
from redis import RedisError
from sqlalchemy import select

from dev.database import create_database
from dev.settings import DevSettings
from plomada.auth.models import User
from plomada.core.database import db
from plomada.core.redis import create_redis_client


def _check_pango() -> None:
    try:
        __import__("weasyprint")
    except OSError:
        sys.exit("Pango is missing. Install it; WeasyPrint needs it for PDFs.")


@click.command()
@click.option("--reset", is_flag=True, help="Delete the database, its files and its Redis keys.")
def prepare_database(reset: bool) -> None:
    settings = DevSettings()
    _check_pango()
    redis = create_redis_client(str(settings.redis_url))
    try:
        redis.ping()
    except RedisError as error:
        sys.exit(f"Redis is not reachable. Start it or set REDIS_URL. {error}")
    try:
        create_database(settings.database_url, should_replace=reset)
    except psycopg2.Error as error:
        reason = str(error).splitlines()[0]
        sys.exit(f"PostgreSQL is not usable. Start it or set DATABASE_URL. {reason}")
    if reset:
        redis.flushdb()
        shutil.rmtree(settings.storage_directory, ignore_errors=True)

    # Imported after the checks, because the features import WeasyPrint.
    from dev.demo.seed import seed_demo_data
    from dev.factory import create_dev_app

    with create_dev_app(settings).app_context():
        upgrade()
        if db.session.scalar(select(User.id).limit(1)) is None:
            click.echo("Seeding the demo data...")
            seed_demo_data()


if __name__ == "__main__":
    prepare_database()
