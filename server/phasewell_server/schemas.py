"""Request and response models. They validate requests and generate openapi.json."""

import os
import re
from datetime import date
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import BaseModel, ConfigDict, Field, InstanceOf, WithJsonSchema, field_validator
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError
from werkzeug.datastructures import FileStorage

MAX_ALBUM_LENGTH = 40
DATE_PATTERN = re.compile(r"[0-9]{4}-[0-9]{2}-[0-9]{2}")

UploadedFile = Annotated[
    InstanceOf[FileStorage], WithJsonSchema({"type": "string", "format": "binary"})
]


def measure_file_size(file: FileStorage) -> int:
    size = file.stream.seek(0, os.SEEK_END)
    file.stream.seek(0)
    return size


class Phase(StrEnum):
    MENSTRUAL = "menstrual"
    FOLLICULAR = "follicular"
    OVULATORY = "ovulatory"
    LUTEAL = "luteal"
    LATE = "late"


class RequestModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel)


class ResponseModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        from_attributes=True,
        serialize_by_alias=True,
        validate_by_name=True,
    )


class PhotoMetadata(ResponseModel):
    id: UUID
    taken_at: date
    album: str
    phase: Phase | None
    size: int = Field(description="The length of the file in bytes.")


class PhotoPath(RequestModel):
    id: UUID = Field(description="Chosen by the app and scoped to the device.")


class PhotoUpload(RequestModel):
    file: UploadedFile = Field(description="Opaque bytes, encrypted by the app. Not empty.")
    taken_at: date
    album: str = Field(max_length=MAX_ALBUM_LENGTH)
    phase: Phase | None = Field(default=None, description="Omitted when the date has no phase.")

    @field_validator("file")
    @classmethod
    def reject_empty_file(cls, file: FileStorage) -> FileStorage:
        if measure_file_size(file) == 0:
            raise PydanticCustomError("empty_file", "File should have at least 1 byte")
        return file

    @field_validator("taken_at", mode="before")
    @classmethod
    def require_calendar_date(cls, value: object) -> str:
        """Reject the Unix timestamps and datetimes that pydantic would convert to a date."""
        if not isinstance(value, str) or not DATE_PATTERN.fullmatch(value):
            raise PydanticCustomError("date_format", "Input should have the format YYYY-MM-DD")
        return value

    def build_metadata(self, photo_id: UUID) -> PhotoMetadata:
        return PhotoMetadata(
            id=photo_id,
            taken_at=self.taken_at,
            album=self.album,
            phase=self.phase,
            size=measure_file_size(self.file),
        )


class PhotoList(ResponseModel):
    photos: list[PhotoMetadata] = Field(description="Ordered by takenAt, then by id.")


class Health(ResponseModel):
    status: Literal["ok"]


class ErrorDetail(ResponseModel):
    message: str = Field(description="For developers; not for display to users.")
    field: str | None = Field(description="The form field, path parameter or header at fault.")
    value: str | None = Field(description="The rejected text, or a file's size. Never a token.")


class ErrorResponse(ResponseModel):
    error: ErrorDetail
