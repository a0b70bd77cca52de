from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from flask_migrate import downgrade, upgrade
from sqlalchemy import inspect

from plomada.core.database import db


def test_migrations_match_the_models():
    plugins = ["alembic.autogenerate.*", "alembic.ext.checkconstraint_byname"]
    context = MigrationContext.configure(
        db.session.connection(), opts={"autogenerate_plugins": plugins}
    )

    assert compare_metadata(context, db.metadata) == []


def list_table_names():
    return set(inspect(db.engine).get_table_names()) - {"alembic_version"}


def test_migrations_go_down_and_up_again():
    try:
        downgrade(revision="base")
        assert list_table_names() == set()
    finally:
        upgrade()

    assert list_table_names() == db.metadata.tables.keys()
