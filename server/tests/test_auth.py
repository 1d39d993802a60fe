import pytest

from tests.api_client import TOKEN, ApiClient


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("get", "/photos"),
        ("delete", "/photos"),
        ("get", "/photos/{id}"),
        ("put", "/photos/{id}"),
        ("delete", "/photos/{id}"),
    ],
)
def test_missing_token_returns_401_with_challenge(client, method, path):
    client.headers = {}

    response = client.send_request(method, path)

    assert response.status_code == 401
    assert response.headers["WWW-Authenticate"] == "Bearer"


@pytest.mark.parametrize(
    "header",
    [
        "Bearer",
        TOKEN,
        f"Basic {TOKEN}",
        f"Bearer {TOKEN}0",
        f"Bearer {TOKEN[1:]}",
        "Bearer " + "g" * 64,
    ],
)
def test_malformed_header_returns_401(client, header):
    client.headers = {"Authorization": header}

    assert client.upload_photo().status_code == 401


def test_error_omits_header_value(client):
    client.headers = {"Authorization": f"Basic {TOKEN}"}

    assert client.upload_photo().json["error"] == {
        "message": "Authorization must be 'Bearer' followed by 64 hexadecimal characters.",
        "field": "Authorization",
        "value": None,
    }


def test_token_is_case_insensitive(app, client):
    client.upload_photo()

    assert ApiClient(app, TOKEN.upper()).download_photo().status_code == 200


def test_only_an_upload_creates_the_device(client, execute_sql):
    client.list_photos()
    client.download_photo()
    client.delete_photo()

    assert execute_sql("SELECT * FROM devices") == []
