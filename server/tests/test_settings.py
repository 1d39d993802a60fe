import pytest
from pydantic import ValidationError

from phasewell_server import create_app


def test_default_quota_is_5000_photos_and_5_gibibytes(app):
    assert app.config["SETTINGS"].max_device_photo_count == 5_000
    assert app.config["SETTINGS"].max_device_bytes == 5_368_709_120


@pytest.mark.parametrize("name", ["DATABASE_URL", "PHOTO_DIRECTORY"])
def test_missing_setting_is_named(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(ValidationError, match=name):
        create_app()


@pytest.mark.parametrize(
    ("name", "value"),
    [("MAX_PHOTO_BYTES", "15MB"), ("MAX_DEVICE_BYTES", "0"), ("PHOTO_DIRECTORY", "photos")],
)
def test_invalid_setting_is_named(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(ValidationError, match=name):
        create_app()
