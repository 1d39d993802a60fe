import pytest

PARSER_CHUNK_BYTES = 65_536
BODY_PREFIX = (
    b'--b\r\nContent-Disposition: form-data; name="takenAt"\r\n\r\n2026-06-01\r\n'
    b'--b\r\nContent-Disposition: form-data; name="album"\r\n\r\nSide\r\n'
    b'--b\r\nContent-Disposition: form-data; name="file"; filename="photo"\r\n\r\n'
)
BODY_SUFFIX = b"\r\n--b--\r\n"


def test_file_is_unchanged_when_closing_boundary_spans_64_kibibytes(client):
    for overflow_bytes in range(len(BODY_SUFFIX) + 1):
        content = bytes(PARSER_CHUNK_BYTES + overflow_bytes - len(BODY_PREFIX + BODY_SUFFIX))

        client.upload_multipart_body(BODY_PREFIX + content + BODY_SUFFIX, boundary="b")

        assert client.download_photo().data == content


def test_every_truncation_of_a_form_returns_400(client):
    body = BODY_PREFIX + b"ciphertext\r\n--b--"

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
