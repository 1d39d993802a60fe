"""Tests of the server as deployed: under gunicorn, with gunicorn.conf.py."""

import socket

import pytest

from bench.gunicorn_process import run_gunicorn
from tests.api_client import MULTIPART_PREFIX, PHOTO_ID, TOKEN


@pytest.fixture
def log_path(tmp_path):
    return tmp_path / "gunicorn.log"


@pytest.fixture
def port(log_path):
    arguments = f"--workers=1 --error-logfile={log_path}"
    with run_gunicorn("phasewell_server:create_app()", {"GUNICORN_CMD_ARGS": arguments}) as port:
        yield port


def send_raw_request(port, request):
    """Send `request`, close the sending side, and return the response's status."""
    with socket.create_connection(("127.0.0.1", port)) as connection:
        connection.sendall(request.encode())
        connection.shutdown(socket.SHUT_WR)
        with connection.makefile() as response:
            return int(response.read().split()[1])


def test_malformed_header_is_logged_without_its_content(port, log_path):
    send_raw_request(port, f"GET /photos HTTP/1.1\r\nAuthorization Bearer {TOKEN}\r\n\r\n")

    assert log_path.read_text().endswith("[WARNING] Invalid request\n")


def test_aborted_upload_changes_nothing(port, client, read_photo_files):
    client.upload_photo(content=b"old")

    status = send_raw_request(
        port,
        f"PUT /photos/{PHOTO_ID} HTTP/1.1\r\n"
        "Host: localhost\r\n"
        f"Authorization: Bearer {TOKEN}\r\n"
        "Content-Type: multipart/form-data; boundary=b\r\n"
        "Content-Length: 5000\r\n\r\n"
        f"{MULTIPART_PREFIX.decode()}partial",
    )

    assert status == 400
    assert client.download_photo().data == b"old"
    assert read_photo_files() == [b"old"]
