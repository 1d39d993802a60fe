from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from phasewell_server.database import db


def test_migrations_match_models(app):
    with app.app_context(), db.engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), db.metadata) == []


def test_downgrade_drops_every_table(alembic_config, execute_sql):
    command.downgrade(alembic_config, "base")

    tables = execute_sql("SELECT name FROM sqlite_master WHERE type = 'table'")
    assert tables == [("alembic_version",)]
