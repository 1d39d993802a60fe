"""Maintenance commands for the `flask` CLI."""

import time

import click
from flask import Blueprint
from sqlalchemy import text

from phasewell_server.database import db
from phasewell_server.photo_files import delete_files
from phasewell_server.photo_store import find_orphaned_files

# A newer file without a row may belong to an upload that has not committed yet.
MIN_ORPHAN_AGE_SECONDS = 60 * 60

blueprint = Blueprint("commands", __name__, cli_group=None)


@blueprint.cli.command("remove-orphans")
@click.option("--dry-run", is_flag=True, help="Count the orphaned files without removing them.")
def remove_orphans(dry_run: bool) -> None:
    """Remove photo files that have no row and are over an hour old."""
    file_names = find_orphaned_files(modified_before=time.time() - MIN_ORPHAN_AGE_SECONDS)
    if dry_run:
        click.echo(f"Orphaned files found: {len(file_names)}")
        return
    delete_files(file_names)
    click.echo(f"Orphaned files removed: {len(file_names)}")


@blueprint.cli.command("vacuum-database")
def vacuum_database() -> None:
    """Rebuild the database file, which erases any remnants of deleted rows."""
    # secure_delete misses the stale copies that SQLite leaves when it moves rows between pages.
    with db.engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        connection.execute(text("VACUUM"))
