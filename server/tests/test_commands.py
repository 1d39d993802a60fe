import os

import pytest


@pytest.fixture
def runner(app):
    return app.test_cli_runner()


def backdate_files(directory):
    for path in directory.iterdir():
        os.utime(path, (0, 0))


def test_removes_only_files_without_a_row(runner, client, photo_directory, read_photo_files):
    client.upload_photo(content=b"referenced")
    (photo_directory / "0123.photo").write_bytes(b"orphan")
    backdate_files(photo_directory)

    assert runner.invoke(args="remove-orphans").output == "Orphaned files removed: 1\n"
    assert read_photo_files() == [b"referenced"]


def test_retains_recent_file_without_a_row(runner, photo_directory, read_photo_files):
    (photo_directory / "0123.photo").write_bytes(b"not yet committed")

    assert runner.invoke(args="remove-orphans").output == "Orphaned files removed: 0\n"
    assert read_photo_files() == [b"not yet committed"]


def test_retains_file_that_is_not_a_photo(runner, photo_directory, read_photo_files):
    (photo_directory / "notes.txt").write_bytes(b"unrelated")
    backdate_files(photo_directory)

    assert runner.invoke(args="remove-orphans").output == "Orphaned files removed: 0\n"
    assert read_photo_files() == [b"unrelated"]


def test_dry_run_removes_nothing(runner, photo_directory, read_photo_files):
    (photo_directory / "0123.photo").write_bytes(b"orphan")
    backdate_files(photo_directory)

    assert runner.invoke(args="remove-orphans --dry-run").output == "Orphaned files found: 1\n"
    assert read_photo_files() == [b"orphan"]


def test_database_without_schema_removes_nothing(
    runner, client, execute_sql, photo_directory, read_photo_files
):
    client.upload_photo(content=b"referenced")
    backdate_files(photo_directory)
    execute_sql("DROP TABLE photos")

    assert runner.invoke(args="remove-orphans").exit_code == 1
    assert read_photo_files() == [b"referenced"]


def test_vacuum_erases_remnants_of_deleted_rows(runner, client, execute_sql, database_path):
    client.upload_photo(album="Front view")
    execute_sql("PRAGMA secure_delete = OFF")
    execute_sql("DELETE FROM photos")
    assert b"Front view" in database_path.read_bytes()

    runner.invoke(args="vacuum-database")

    assert b"Front view" not in database_path.read_bytes()
