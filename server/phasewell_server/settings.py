"""Settings. Each is read from the environment variable of the same name in upper case."""

from pathlib import Path

from flask import current_app
from pydantic import BaseModel, ConfigDict, NonNegativeInt, PositiveInt, field_validator

MEBIBYTE = 1024**2
GIBIBYTE = 1024**3


class Settings(BaseModel):
    # The input is the whole environment, so a validation error must not print it.
    model_config = ConfigDict(alias_generator=str.upper, frozen=True, hide_input_in_errors=True)

    database_url: str
    photo_directory: Path
    max_photo_bytes: PositiveInt = 15 * MEBIBYTE
    max_device_photo_count: PositiveInt = 5_000
    max_device_bytes: PositiveInt = 5 * GIBIBYTE
    min_free_disk_bytes: NonNegativeInt = GIBIBYTE

    @field_validator("photo_directory")
    @classmethod
    def require_absolute_path(cls, path: Path) -> Path:
        if not path.is_absolute():
            raise ValueError(f"expected an absolute path, got '{path}'")
        return path


def get_settings() -> Settings:
    settings: Settings = current_app.config["SETTINGS"]
    return settings
