"""The limits on a photo's size, a device's usage and the server's free disk space."""

from http import HTTPStatus

from flask import current_app
from sqlalchemy import Connection, bindparam, func, select

from phasewell_server.errors import ApiError
from phasewell_server.models import Photo
from phasewell_server.photo_files import get_free_disk_bytes
from phasewell_server.settings import get_settings

USAGE_QUERY = select(func.count(), func.coalesce(func.sum(Photo.size), 0)).where(
    Photo.token_hash == bindparam("token_hash")
)


def check_photo_size(size: int) -> None:
    max_photo_bytes = get_settings().max_photo_bytes
    if size > max_photo_bytes:
        raise ApiError(
            HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
            f"file has {size} bytes; the limit is {max_photo_bytes}.",
            field="file",
            value=str(size),
        )


def check_free_disk_space(size: int) -> None:
    free_bytes = get_free_disk_bytes()
    if free_bytes - size < get_settings().min_free_disk_bytes:
        current_app.logger.warning("Upload rejected: PHOTO_DIRECTORY has %d free bytes", free_bytes)
        raise ApiError(HTTPStatus.INSUFFICIENT_STORAGE, "The server is low on disk space.")


def check_device_quota(connection: Connection, token_hash: str, size: int) -> None:
    """Check that one more photo of `size` bytes fits. The caller must hold the device lock."""
    settings = get_settings()
    photo_count, used_bytes = connection.execute(USAGE_QUERY, {"token_hash": token_hash}).one()
    if photo_count >= settings.max_device_photo_count:
        raise build_quota_error(f"{settings.max_device_photo_count} photos", size)
    if used_bytes + size > settings.max_device_bytes:
        raise build_quota_error(f"{settings.max_device_bytes} bytes", size)


def build_quota_error(quota: str, size: int) -> ApiError:
    return ApiError(
        HTTPStatus.FORBIDDEN,
        f"file would exceed the device quota of {quota}.",
        field="file",
        value=str(size),
    )
