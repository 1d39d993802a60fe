import pytest
from hypothesis import example, given
from hypothesis import strategies as st

from tests.api_client import OTHER_PHOTO_ID, PHOTO_ID


class TestUpload:
    def test_new_photo_returns_201_with_metadata(self, client):
        response = client.upload_photo(content=b"12345")

        assert response.status_code == 201
        assert response.json == {
            "id": PHOTO_ID,
            "takenAt": "2026-06-01",
            "album": "Front view",
            "phase": "luteal",
            "size": 5,
        }

    def test_replacement_returns_200(self, client):
        client.upload_photo()

        assert client.upload_photo().status_code == 200

    def test_replacement_overwrites_all_metadata(self, client):
        client.upload_photo()
        client.upload_photo(content=b"new", takenAt="2026-07-02", album="Side", phase=None)

        assert client.list_photos() == [
            {"id": PHOTO_ID, "takenAt": "2026-07-02", "album": "Side", "phase": None, "size": 3}
        ]

    def test_replacement_deletes_previous_file(self, client, read_photo_files):
        client.upload_photo(content=b"old")
        client.upload_photo(content=b"new")

        assert read_photo_files() == [b"new"]

    def test_same_id_on_another_device_is_another_photo(self, client, other_client):
        client.upload_photo(content=b"first device")
        other_client.upload_photo(content=b"second device")

        assert client.download_photo().data == b"first device"

    @pytest.mark.parametrize(
        "phase", ["menstrual", "follicular", "ovulatory", "luteal", "late", None]
    )
    def test_phase_round_trips(self, client, phase):
        client.upload_photo(phase=phase)

        assert client.list_photos()[0]["phase"] == phase

    @given(album=st.text(max_size=40))
    @example(album="")
    @example(album="007")
    @example(album="null")
    @example(album=" padded ")
    @example(album="a\x00b")
    @example(album="🌙" * 40)
    @example(album="../<b>Mum's</b> 100% {x}; --")
    def test_album_round_trips(self, client, album):
        client.upload_photo(album=album)

        assert client.list_photos()[0]["album"] == album


class TestDownload:
    @given(content=st.binary(min_size=1))
    @example(content=b"\r\n--\r\n")
    @example(content=b"\r" + bytes(600_000))
    def test_content_round_trips(self, client, content):
        client.upload_photo(content=content)

        assert client.download_photo().data == content

    def test_declares_content_length(self, client):
        client.upload_photo(content=b"12345")

        assert client.download_photo().headers["Content-Length"] == "5"

    def test_photo_of_another_device_returns_404(self, client, other_client):
        other_client.upload_photo()

        assert client.download_photo().status_code == 404

    def test_row_whose_file_is_missing_returns_500(self, client, photo_directory):
        client.upload_photo()
        next(photo_directory.iterdir()).unlink()

        assert client.download_photo().status_code == 500


class TestList:
    def test_excludes_other_devices(self, client, other_client):
        other_client.upload_photo()

        assert client.list_photos() == []

    def test_is_ordered_by_date(self, client):
        client.upload_photo(PHOTO_ID, takenAt="2026-06-02")
        client.upload_photo(OTHER_PHOTO_ID, takenAt="2026-06-01")

        assert [photo["id"] for photo in client.list_photos()] == [OTHER_PHOTO_ID, PHOTO_ID]


class TestDelete:
    def test_removes_one_row_and_its_file(self, client, read_photo_files):
        client.upload_photo(PHOTO_ID, b"deleted")
        client.upload_photo(OTHER_PHOTO_ID, b"retained")

        assert client.delete_photo(PHOTO_ID).status_code == 204
        assert [photo["id"] for photo in client.list_photos()] == [OTHER_PHOTO_ID]
        assert read_photo_files() == [b"retained"]

    def test_is_idempotent(self, client):
        client.upload_photo()
        client.delete_photo()

        assert client.delete_photo().status_code == 204

    def test_unknown_device_returns_204(self, client):
        assert client.delete_photo().status_code == 204

    def test_retains_same_id_on_another_device(self, client, other_client):
        client.upload_photo()
        other_client.upload_photo(content=b"retained")
        client.delete_photo()

        assert other_client.download_photo().data == b"retained"

    def test_empty_id_does_not_delete_all_photos(self, app, client):
        client.upload_photo()

        assert app.test_client().delete("/photos/", headers=client.headers).status_code == 404
        assert len(client.list_photos()) == 1


class TestDeleteAll:
    def test_removes_every_file_and_row(self, client, execute_sql, read_photo_files):
        client.upload_photo(PHOTO_ID)
        client.upload_photo(OTHER_PHOTO_ID)

        assert client.delete_all_photos().status_code == 204
        assert execute_sql("SELECT * FROM photos") == []
        assert execute_sql("SELECT * FROM devices") == []
        assert read_photo_files() == []

    def test_retains_other_devices(self, client, other_client):
        client.upload_photo()
        other_client.upload_photo(content=b"retained")
        client.delete_all_photos()

        assert other_client.download_photo().data == b"retained"

    def test_unknown_device_returns_204(self, client):
        assert client.delete_all_photos().status_code == 204

    def test_token_can_upload_again(self, client):
        client.upload_photo()
        client.delete_all_photos()

        assert client.upload_photo().status_code == 201
