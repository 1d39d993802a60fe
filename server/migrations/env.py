"""Runs migrations on the engine that the application itself uses."""

from alembic import context

from phasewell_server import create_app
from phasewell_server.database import db

with create_app().app_context():
    with db.engine.connect() as connection:
        # SQLite can alter most of a table only by copying it, which batch mode does.
        context.configure(connection=connection, target_metadata=db.metadata, render_as_batch=True)
        with context.begin_transaction():
            context.run_migrations()
    db.engine.dispose()
