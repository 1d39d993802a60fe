from io import BytesIO

import pytest
from werkzeug.datastructures import FileStorage


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("file", None),
        ("file", "text instead of a file"),
        ("takenAt", None),
        ("takenAt", "2026-02-30"),
        ("takenAt", "0000-01-01"),
        ("takenAt", "2026-6-1"),
        ("takenAt", "2026-06-01T00:00:00"),
        ("takenAt", "86400"),
        ("album", None),
        ("album", "a" * 41),
        ("phase", ""),
        ("phase", "Luteal"),
    ],
)
def test_invalid_field_returns_422_with_field_and_value(client, field, value):
    response = client.upload_photo(**{field: value})

    assert response.status_code == 422
    assert response.json["error"]["field"] == field
    assert response.json["error"]["value"] == value


@pytest.mark.parametrize("field", ["takenAt", "album", "phase"])
def test_file_in_text_field_returns_422(client, field):
    assert client.upload_photo(**{field: FileStorage(BytesIO(b"x"), "name")}).status_code == 422


def test_empty_file_does_not_replace_photo(client):
    client.upload_photo(content=b"old")

    assert client.upload_photo(content=b"").status_code == 422
    assert client.download_photo().data == b"old"


@pytest.mark.parametrize("method", ["put", "get", "delete"])
def test_invalid_id_returns_422_with_field_and_value(client, method):
    response = client.send_request(method, "/photos/{id}", "photo-1")

    assert response.status_code == 422
    assert response.json["error"]["field"] == "id"
    assert response.json["error"]["value"] == "photo-1"


def test_unknown_path_returns_json_error(app):
    response = app.test_client().get("/albums")

    assert response.status_code == 404
    assert response.json == {"error": {"message": "Not Found.", "field": None, "value": None}}


def test_unsupported_method_lists_allowed_methods(app):
    response = app.test_client().post("/health")

    assert response.status_code == 405
    assert set(response.allow) == {"GET", "HEAD", "OPTIONS"}
