import pytest

from tests.api_client import MULTIPART_PREFIX

PARSER_CHUNK_BYTES = 65_536
MULTIPART_SUFFIX = b"\r\n--b--\r\n"


def test_file_is_unchanged_when_closing_boundary_spans_64_kibibytes(client):
    for overflow_bytes in range(len(MULTIPART_SUFFIX) + 1):
        content = bytes(
            PARSER_CHUNK_BYTES + overflow_bytes - len(MULTIPART_PREFIX + MULTIPART_SUFFIX)
        )

        client.upload_multipart_body(MULTIPART_PREFIX + content + MULTIPART_SUFFIX, boundary="b")

        assert client.download_photo().data == content


def test_every_truncation_of_a_form_returns_400(client):
    body = MULTIPART_PREFIX + b"ciphertext\r\n--b--"

    statuses = {
        client.upload_multipart_body(body[:length], boundary="b").status_code
        for length in range(1, len(body))
    }

    assert statuses == {400}


def test_json_body_returns_400(client):
    response = client.send_request("put", "/photos/{id}", json={"album": "Side"})

    assert response.status_code == 400
    assert response.json["error"]["field"] == "Content-Type"
    assert response.json["error"]["value"] == "application/json"


def test_form_with_too_many_parts_returns_413(client):
    extra_fields = {f"field{index}": "value" for index in range(20)}

    assert client.upload_photo(**extra_fields).status_code == 413


@pytest.mark.environment(MAX_PHOTO_BYTES=10)
def test_oversized_body_without_content_length_returns_413(client):
    client.headers["Transfer-Encoding"] = "chunked"

    response = client.send_request(
        "put",
        "/photos/{id}",
        data=bytes(100_000),
        environ_overrides={"wsgi.input_terminated": True},
    )

    assert response.status_code == 413
