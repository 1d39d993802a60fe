import errno
import multiprocessing
import os
import stat
from unittest.mock import Mock, patch

import pytest
from sqlalchemy import Connection, event
from sqlalchemy.exc import OperationalError

from phasewell_server import create_app
from phasewell_server.database import db
from tests.api_client import TOKEN, ApiClient

CRASH_EXIT_CODE = 42


def crash_during_request(function_name, send_request):
    """Run `send_request` in a process that exits, with no clean-up, on calling `function_name`."""

    def run_request():
        with patch(function_name, side_effect=lambda *args: os._exit(CRASH_EXIT_CODE)):
            send_request(client)

    # A new application, because a SQLite connection must not be carried across a fork.
    client = ApiClient(create_app(), TOKEN)
    process = multiprocessing.get_context("fork").Process(target=run_request)
    process.start()
    process.join()
    assert process.exitcode == CRASH_EXIT_CODE


@pytest.mark.parametrize(
    ("function_name", "expected_content"),
    [
        ("shutil.copyfileobj", b"old"),
        ("os.fsync", b"old"),
        ("phasewell_server.limits.check_device_quota", b"old"),
        ("sqlalchemy.Connection.commit", b"old"),
        ("phasewell_server.photo_files.delete_files", b"new"),
    ],
)
def test_crash_during_replacement_leaves_a_whole_photo(client, function_name, expected_content):
    client.upload_photo(content=b"old")

    crash_during_request(function_name, lambda client: client.upload_photo(content=b"new"))

    assert client.download_photo().data == expected_content


@pytest.mark.parametrize("send_request", [ApiClient.delete_photo, ApiClient.delete_all_photos])
def test_crash_before_delete_commits_leaves_the_photo(client, send_request):
    client.upload_photo(content=b"old")

    crash_during_request("sqlalchemy.engine.default.DefaultDialect.do_commit", send_request)

    assert client.download_photo().data == b"old"


def test_file_and_directory_are_synced_before_commit(app, client, monkeypatch):
    events = []

    def record_fsync(descriptor):
        is_directory = stat.S_ISDIR(os.fstat(descriptor).st_mode)
        events.append("fsync directory" if is_directory else "fsync file")

    monkeypatch.setattr(os, "fsync", record_fsync)
    with app.app_context():
        event.listen(db.engine, "commit", lambda connection: events.append("commit"))

    client.upload_photo()

    assert events == ["fsync file", "fsync directory", "commit"]


@pytest.mark.parametrize(("error_code", "expected_status"), [(errno.ENOSPC, 507), (errno.EIO, 500)])
def test_failed_write_changes_nothing(
    client, monkeypatch, read_photo_files, error_code, expected_status
):
    client.upload_photo(content=b"old")
    monkeypatch.setattr(os, "fsync", Mock(side_effect=OSError(error_code, "fsync failed")))

    assert client.upload_photo(content=b"new").status_code == expected_status
    assert client.download_photo().data == b"old"
    assert read_photo_files() == [b"old"]


def test_commit_that_raises_after_taking_effect_retains_the_file(client, monkeypatch):
    original_commit = Connection.commit

    def commit_then_raise(connection):
        original_commit(connection)
        raise OperationalError("COMMIT", None, ConnectionResetError())

    monkeypatch.setattr(Connection, "commit", commit_then_raise)

    assert client.upload_photo(content=b"new").status_code == 503
    assert client.download_photo().data == b"new"
