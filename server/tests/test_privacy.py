import errno
import os
from unittest.mock import Mock

import pytest

from phasewell_server.auth import hash_token
from tests.api_client import TOKEN

METADATA_VALUES = ["2026-06-01", "Front view", "luteal"]
PRIVATE_VALUES = [TOKEN, hash_token(TOKEN), *METADATA_VALUES]


def find_private_values(text):
    return [value for value in PRIVATE_VALUES if value in text]


def read_database_files(database_path):
    """Return the raw content of the database and its journal."""
    paths = database_path.parent.glob(f"{database_path.name}*")
    return "".join(path.read_text(encoding="latin-1") for path in paths)


class TestDatabaseFiles:
    def test_hold_token_hash_but_not_token(self, client, database_path):
        client.upload_photo()

        content = read_database_files(database_path)
        assert find_private_values(content) == [hash_token(TOKEN), *METADATA_VALUES]

    def test_hold_no_replaced_metadata(self, client, database_path):
        client.upload_photo()
        client.upload_photo(takenAt="2026-07-02", album="", phase=None)

        assert find_private_values(read_database_files(database_path)) == [hash_token(TOKEN)]

    def test_hold_no_metadata_of_deleted_photo(self, client, database_path):
        client.upload_photo()
        client.delete_photo()

        assert find_private_values(read_database_files(database_path)) == [hash_token(TOKEN)]

    def test_hold_nothing_of_deleted_device(self, client, database_path):
        client.upload_photo()
        client.delete_all_photos()

        assert find_private_values(read_database_files(database_path)) == []


class TestLogs:
    def test_handled_requests_log_nothing(self, client, caplog):
        client.upload_photo()
        client.upload_photo(takenAt="2026-06-01 at noon")
        client.download_photo()
        client.delete_all_photos()

        assert caplog.text == ""

    def test_database_error_logs_code_without_parameters(self, client, execute_sql, caplog):
        execute_sql("ALTER TABLE photos DROP COLUMN phase")

        client.upload_photo()

        assert "OperationalError: SQLITE_ERROR" in caplog.text
        assert find_private_values(caplog.text) == []

    def test_exception_logs_traceback_without_messages(self, client, monkeypatch, caplog):
        error = ValueError("Front view")
        error.__cause__ = KeyError(TOKEN)
        monkeypatch.setattr(os, "fsync", Mock(side_effect=error))

        client.upload_photo()

        assert "in write_file" in caplog.text
        assert find_private_values(caplog.text) == []

    def test_system_error_logs_its_cause(self, client, monkeypatch, caplog):
        monkeypatch.setattr(os, "fsync", Mock(side_effect=OSError(errno.EROFS, "")))

        client.upload_photo()

        assert "OSError: Read-only file system" in caplog.text


class TestResponses:
    def test_internal_error_omits_exception_message(self, client, monkeypatch):
        monkeypatch.setattr(os, "fsync", Mock(side_effect=ValueError("Front view")))

        assert client.upload_photo().json["error"]["message"] == "Internal server error."

    @pytest.mark.parametrize("path", ["/photos", "/photos/{id}"])
    def test_are_not_cacheable(self, client, path):
        client.upload_photo()

        assert client.send_request("get", path).headers["Cache-Control"] == "no-store"
