"""The SQLAlchemy extension and its connection settings."""

import sqlite3

from flask import Flask
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import event
from sqlalchemy.pool import ConnectionPoolEntry

from phasewell_server.models import Base

SQLITE_PRAGMAS = (
    # Milliseconds to wait for the write lock; below the app's 15 s request timeout.
    "busy_timeout = 10000",
    "foreign_keys = ON",
    # A commit returns only after fsync.
    "synchronous = FULL",
    # Deleted rows are overwritten with zeros.
    "secure_delete = ON",
    # Not WAL, because a write-ahead log retains copies of deleted rows.
    "journal_mode = TRUNCATE",
)

db = SQLAlchemy(metadata=Base.metadata, engine_options={"hide_parameters": True})


def init_database(app: Flask, database_url: str) -> None:
    app.config["SQLALCHEMY_DATABASE_URI"] = database_url
    db.init_app(app)
    with app.app_context():
        if db.engine.dialect.name == "sqlite":
            event.listen(db.engine, "connect", apply_sqlite_pragmas)


def apply_sqlite_pragmas(connection: sqlite3.Connection, _entry: ConnectionPoolEntry) -> None:
    for pragma in SQLITE_PRAGMAS:
        connection.execute(f"PRAGMA {pragma}")
