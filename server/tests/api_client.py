"""A client for one device. It checks every response against openapi.json."""

import json
from io import BytesIO

from jsonschema import Draft202012Validator
from werkzeug.datastructures import FileStorage
from werkzeug.test import encode_multipart

from phasewell_server.openapi import DOCUMENT_PATH

TOKEN = "a1" * 32
OTHER_TOKEN = "b2" * 32
PHOTO_ID = "11111111-1111-4111-8111-111111111111"
OTHER_PHOTO_ID = "22222222-2222-4222-8222-222222222222"
# A valid form with the boundary "b", up to the content of its file.
MULTIPART_PREFIX = (
    b'--b\r\nContent-Disposition: form-data; name="takenAt"\r\n\r\n2026-06-01\r\n'
    b'--b\r\nContent-Disposition: form-data; name="album"\r\n\r\nSide\r\n'
    b'--b\r\nContent-Disposition: form-data; name="file"; filename="photo"\r\n\r\n'
)
OPENAPI_DOCUMENT = json.loads(DOCUMENT_PATH.read_text(encoding="utf-8"))


class ApiClient:
    def __init__(self, app, token):
        self.app = app
        self.headers = {"Authorization": f"Bearer {token}"}

    def upload_photo(self, photo_id=PHOTO_ID, content=b"ciphertext", **overrides):
        """Upload a valid form with `overrides` applied. An override of None omits the field."""
        fields = {
            "file": FileStorage(BytesIO(content), "photo"),
            "takenAt": "2026-06-01",
            "album": "Front view",
            "phase": "luteal",
            **overrides,
        }
        form = {name: value for name, value in fields.items() if value is not None}
        boundary, body = encode_multipart(form)
        return self.upload_multipart_body(body, boundary, photo_id)

    def upload_multipart_body(self, body, boundary, photo_id=PHOTO_ID):
        content_type = f"multipart/form-data; boundary={boundary}"
        return self.send_request(
            "put", "/photos/{id}", photo_id, data=body, content_type=content_type
        )

    def download_photo(self, photo_id=PHOTO_ID):
        return self.send_request("get", "/photos/{id}", photo_id)

    def delete_photo(self, photo_id=PHOTO_ID):
        return self.send_request("delete", "/photos/{id}", photo_id)

    def delete_all_photos(self):
        return self.send_request("delete", "/photos")

    def list_photos(self):
        return self.send_request("get", "/photos").json["photos"]

    def send_request(self, method, path, photo_id=PHOTO_ID, **options):
        response = self.app.test_client().open(
            path.format(id=photo_id), method=method, headers=self.headers, buffered=True, **options
        )
        response.close()
        assert_documented(response, OPENAPI_DOCUMENT["paths"][path][method])
        return response


def assert_documented(response, operation):
    assert str(response.status_code) in operation["responses"]
    content = operation["responses"][str(response.status_code)].get("content")
    if content is None:
        assert response.data == b""
        return
    assert response.mimetype in content
    if response.is_json:
        Draft202012Validator(
            {**content[response.mimetype]["schema"], "components": OPENAPI_DOCUMENT["components"]},
            format_checker=Draft202012Validator.FORMAT_CHECKER,
        ).validate(response.json)
