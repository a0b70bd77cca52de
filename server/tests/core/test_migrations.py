from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from plomada.core.database import db


def test_migrations_match_the_models():
    plugins = ["alembic.autogenerate.*", "alembic.ext.checkconstraint_byname"]
    context = MigrationContext.configure(
        db.session.connection(), opts={"autogenerate_plugins": plugins}
    )

    assert compare_metadata(context, db.metadata) == []
