"""Serializes the writes of one device across threads, processes and hosts."""

from contextlib import suppress

from sqlalchemy import Connection, bindparam, insert, update
from sqlalchemy.exc import IntegrityError

from phasewell_server.models import Device

# SQLite has no SELECT FOR UPDATE. An UPDATE that changes nothing takes its write lock, and takes
# a row lock on PostgreSQL.
LOCK_STATEMENT = (
    update(Device)
    .filter_by(token_hash=bindparam("locked_token_hash"))
    .values(token_hash=Device.token_hash)
)


def lock_device(connection: Connection, token_hash: str) -> bool:
    """Lock the device's row until the transaction ends. Returns False if there is no such row."""
    return connection.execute(LOCK_STATEMENT, {"locked_token_hash": token_hash}).rowcount == 1


def lock_or_create_device(connection: Connection, token_hash: str) -> None:
    while not lock_device(connection, token_hash):
        # On PostgreSQL a concurrent first upload can insert the same row first.
        with suppress(IntegrityError), connection.begin_nested():
            connection.execute(insert(Device), {"token_hash": token_hash})
