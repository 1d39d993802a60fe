"""Keeps photo rows and photo files consistent.

A file is durable before a row refers to it, and is deleted only after the commit that removes the
reference. A crash at any point therefore leaves at worst an orphaned file, never a row without
its file.
"""

from collections.abc import Sequence
from typing import IO, BinaryIO
from uuid import UUID

from sqlalchemy import Connection, bindparam, delete, insert, select

from phasewell_server import limits, photo_files
from phasewell_server.database import db
from phasewell_server.device_lock import lock_device, lock_or_create_device
from phasewell_server.models import Device, Photo
from phasewell_server.schemas import PhotoMetadata

# The statements of an upload are built once and bypass the ORM session, because the time spent
# holding SQLite's single write lock limits throughput.
INSERT_PHOTO_STATEMENT = insert(Photo)
DELETE_PHOTO_STATEMENT = (
    delete(Photo)
    .filter_by(token_hash=bindparam("token_hash"), id=bindparam("id"))
    .returning(Photo.file_name)
)


def save_photo(token_hash: str, metadata: PhotoMetadata, content: IO[bytes]) -> bool:
    """Store the photo durably. Returns True if it replaced a photo with the same id."""
    limits.check_photo_size(metadata.size)
    limits.check_free_disk_space(metadata.size)
    with db.engine.connect() as connection:
        file_name = photo_files.write_file(content)
        try:
            replaced_file_name = replace_photo_row(connection, token_hash, metadata, file_name)
        except Exception:
            connection.rollback()
            photo_files.delete_files([file_name])
            raise
        # Outside the try block: a commit that raises may have taken effect, so both files stay.
        connection.commit()

    if replaced_file_name is None:
        return False
    photo_files.delete_files([replaced_file_name])
    return True


def replace_photo_row(
    connection: Connection, token_hash: str, metadata: PhotoMetadata, file_name: str
) -> str | None:
    """Write the row without committing. Returns the file name of the row it replaces, if any."""
    lock_or_create_device(connection, token_hash)
    replaced_file_name = delete_photo_row(connection, token_hash, metadata.id)
    limits.check_device_quota(connection, token_hash, metadata.size)
    row = {"token_hash": token_hash, "file_name": file_name, **metadata.model_dump(by_alias=False)}
    connection.execute(INSERT_PHOTO_STATEMENT, row)
    return replaced_file_name


def delete_photo_row(connection: Connection, token_hash: str, photo_id: UUID) -> str | None:
    """Delete the row without committing. Returns its file name, or None if there is no row."""
    return connection.scalar(DELETE_PHOTO_STATEMENT, {"token_hash": token_hash, "id": photo_id})


def list_photos(token_hash: str) -> Sequence[Photo]:
    query = select(Photo).filter_by(token_hash=token_hash).order_by(Photo.taken_at, Photo.id)
    return db.session.scalars(query).all()


def open_photo(token_hash: str, photo_id: UUID) -> BinaryIO | None:
    """Open the photo's file for reading. Returns None if the device has no such photo."""
    query = select(Photo.file_name).filter_by(token_hash=token_hash, id=photo_id)
    while file_name := db.session.scalar(query):
        try:
            return photo_files.open_file(file_name)
        except FileNotFoundError:
            # Retry only if a concurrent request replaced or deleted the photo after the query.
            if db.session.scalar(query) == file_name:
                raise
    return None


def delete_photo(token_hash: str, photo_id: UUID) -> None:
    with db.engine.begin() as connection:
        if not lock_device(connection, token_hash):
            return
        file_name = delete_photo_row(connection, token_hash, photo_id)
    if file_name is not None:
        photo_files.delete_files([file_name])


def delete_device(token_hash: str) -> None:
    """Delete the device's row and all of its photos."""
    with db.engine.begin() as connection:
        if not lock_device(connection, token_hash):
            return
        statement = delete(Photo).filter_by(token_hash=token_hash).returning(Photo.file_name)
        file_names = connection.scalars(statement).all()
        connection.execute(delete(Device).filter_by(token_hash=token_hash))
    photo_files.delete_files(file_names)


def find_orphaned_files(modified_before: float) -> list[str]:
    """Return the files that no row refers to and that predate the `modified_before` timestamp."""
    return [
        file_name
        for file_name in photo_files.find_files_modified_before(modified_before)
        if db.session.scalar(select(Photo.id).filter_by(file_name=file_name)) is None
    ]
