"""The files in PHOTO_DIRECTORY.

A file is written once, under a random name, and never modified. The name reveals nothing about
the device or the photo, and no part of a request reaches a path.
"""

import os
import shutil
from collections.abc import Iterable, Iterator
from pathlib import Path
from typing import IO, BinaryIO
from uuid import uuid4

from phasewell_server.settings import get_settings

FILE_SUFFIX = ".photo"


def create_photo_directory(directory: Path) -> None:
    directory.mkdir(mode=0o700, parents=True, exist_ok=True)
    fsync_directory(directory.parent)


def write_file(source: IO[bytes]) -> str:
    """Copy `source` to a new file and return its name once the content and name are durable."""
    path = get_settings().photo_directory / f"{uuid4().hex}{FILE_SUFFIX}"
    try:
        with path.open("xb") as file:
            shutil.copyfileobj(source, file)
            file.flush()
            os.fsync(file.fileno())
        fsync_directory(path.parent)
    except OSError:
        path.unlink(missing_ok=True)
        raise
    return path.name


def open_file(file_name: str) -> BinaryIO:
    return (get_settings().photo_directory / file_name).open("rb")


def delete_files(file_names: Iterable[str]) -> None:
    directory = get_settings().photo_directory
    for file_name in file_names:
        (directory / file_name).unlink(missing_ok=True)
    fsync_directory(directory)


def find_files_modified_before(timestamp: float) -> Iterator[str]:
    for path in get_settings().photo_directory.glob(f"*{FILE_SUFFIX}"):
        try:
            modified_at = path.stat().st_mtime
        except FileNotFoundError:
            # A concurrent request deleted the file.
            continue
        if modified_at < timestamp:
            yield path.name


def get_free_disk_bytes() -> int:
    return shutil.disk_usage(get_settings().photo_directory).free


def fsync_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)
