from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from functools import partial
from threading import Barrier
from uuid import uuid4

import pytest

from phasewell_server import photo_files


def send_concurrently(requests):
    """Start every request at the same moment and count the statuses."""
    barrier = Barrier(len(requests))

    def get_status(send_request):
        barrier.wait()
        return send_request().status_code

    with ThreadPoolExecutor(len(requests)) as executor:
        return Counter(executor.map(get_status, requests))


@pytest.fixture
def run_before_file_opens(monkeypatch):
    """Schedule a request between a download's query and its opening of the file."""

    def schedule_request(send_request):
        original_open_file = photo_files.open_file

        def open_file(file_name):
            monkeypatch.setattr(photo_files, "open_file", original_open_file)
            # A thread has its own application context and database session.
            with ThreadPoolExecutor(1) as executor:
                executor.submit(send_request).result()
            return original_open_file(file_name)

        monkeypatch.setattr(photo_files, "open_file", open_file)

    return schedule_request


def test_uploads_of_one_id_create_it_once(client):
    assert send_concurrently([client.upload_photo] * 8) == {201: 1, 200: 7}


def test_replacements_leave_only_the_current_file(client, read_photo_files):
    send_concurrently([partial(client.upload_photo, content=bytes([index])) for index in range(8)])

    assert read_photo_files() == [client.download_photo().data]


@pytest.mark.environment(MAX_DEVICE_PHOTO_COUNT=3)
def test_uploads_cannot_exceed_photo_count_quota(client):
    uploads = [partial(client.upload_photo, uuid4()) for _ in range(8)]

    assert send_concurrently(uploads) == {201: 3, 403: 5}


@pytest.mark.environment(MAX_DEVICE_BYTES=25)
def test_uploads_cannot_exceed_byte_quota(client):
    uploads = [partial(client.upload_photo, uuid4(), bytes(10)) for _ in range(8)]

    assert send_concurrently(uploads) == {201: 2, 403: 6}


def test_mixed_requests_keep_rows_and_files_consistent(client, execute_sql, photo_directory):
    requests = [
        client.upload_photo,
        client.download_photo,
        client.delete_photo,
        client.delete_all_photos,
    ]
    for _ in range(10):
        statuses = send_concurrently(requests * 2)

        assert statuses.keys() <= {200, 201, 204, 404}
        assert execute_sql("SELECT file_name FROM photos") == [
            (path.name,) for path in photo_directory.iterdir()
        ]


def test_download_during_replacement_returns_new_content(client, run_before_file_opens):
    client.upload_photo(content=b"old")
    run_before_file_opens(partial(client.upload_photo, content=b"new"))

    assert client.download_photo().data == b"new"


def test_download_during_delete_returns_404(client, run_before_file_opens):
    client.upload_photo()
    run_before_file_opens(client.delete_photo)

    assert client.download_photo().status_code == 404
