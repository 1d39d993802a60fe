import pytest

from tests.api_client import OTHER_PHOTO_ID, PHOTO_ID


class TestPhotoSize:
    def test_file_of_15_mebibytes_is_accepted(self, client):
        assert client.upload_photo(content=bytes(15_728_640)).status_code == 201

    def test_one_more_byte_returns_413(self, client):
        response = client.upload_photo(content=bytes(15_728_641))

        assert response.status_code == 413
        assert response.json["error"] == {
            "message": "file has 15728641 bytes; the limit is 15728640.",
            "field": "file",
            "value": "15728641",
        }

    @pytest.mark.environment(MAX_PHOTO_BYTES=10)
    def test_oversized_request_is_rejected_by_content_length(self, client):
        response = client.upload_photo(content=bytes(100_000))

        assert response.status_code == 413
        assert response.json["error"]["field"] == "Content-Length"


@pytest.mark.environment(MAX_DEVICE_PHOTO_COUNT=1)
class TestPhotoCountQuota:
    def test_photo_past_quota_returns_403(self, client):
        client.upload_photo(PHOTO_ID)

        assert client.upload_photo(OTHER_PHOTO_ID).status_code == 403

    def test_replacement_at_quota_is_accepted(self, client):
        client.upload_photo()

        assert client.upload_photo().status_code == 200

    def test_delete_frees_quota(self, client):
        client.upload_photo(PHOTO_ID)
        client.delete_photo(PHOTO_ID)

        assert client.upload_photo(OTHER_PHOTO_ID).status_code == 201

    def test_quota_is_per_device(self, client, other_client):
        other_client.upload_photo()

        assert client.upload_photo().status_code == 201


@pytest.mark.environment(MAX_DEVICE_BYTES=10)
class TestByteQuota:
    @pytest.mark.parametrize(("size", "expected_status"), [(4, 201), (5, 403)])
    def test_quota_applies_to_total_size(self, client, size, expected_status):
        client.upload_photo(PHOTO_ID, bytes(6))

        assert client.upload_photo(OTHER_PHOTO_ID, bytes(size)).status_code == expected_status

    def test_replaced_bytes_are_not_counted(self, client):
        client.upload_photo(content=bytes(6))

        assert client.upload_photo(content=bytes(10)).status_code == 200

    def test_rejected_replacement_changes_nothing(self, client, read_photo_files):
        client.upload_photo(content=b"old")

        assert client.upload_photo(content=bytes(11)).status_code == 403
        assert client.download_photo().data == b"old"
        assert read_photo_files() == [b"old"]

    def test_rejected_first_upload_creates_no_device(self, client, execute_sql):
        client.upload_photo(content=bytes(11))

        assert execute_sql("SELECT * FROM devices") == []


@pytest.mark.environment(MIN_FREE_DISK_BYTES=100)
class TestFreeDiskSpace:
    @pytest.mark.parametrize(("size", "expected_status"), [(10, 201), (11, 507)])
    def test_upload_must_leave_minimum_free(self, client, monkeypatch, size, expected_status):
        monkeypatch.setattr("phasewell_server.limits.get_free_disk_bytes", lambda: 110)

        assert client.upload_photo(content=bytes(size)).status_code == expected_status

    def test_delete_works_below_minimum(self, client, monkeypatch):
        client.upload_photo()
        monkeypatch.setattr("phasewell_server.limits.get_free_disk_bytes", lambda: 0)

        assert client.delete_photo().status_code == 204
