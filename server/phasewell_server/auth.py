"""Identifies a device by the install token in its bearer header."""

import hashlib
import re
from dataclasses import dataclass
from http import HTTPStatus
from typing import NoReturn, cast

from flask import Request
from flask_login import LoginManager, UserMixin, current_user

from phasewell_server.errors import ApiError

TOKEN_PATTERN = re.compile(r"[0-9a-fA-F]{64}")

login_manager = LoginManager()


@dataclass
class DeviceIdentity(UserMixin):
    """The caller. There is no sign-up, so it need not have a row in the database yet."""

    token_hash: str


def get_token_hash() -> str:
    """Return the token hash of the caller of a `login_required` view."""
    return cast(DeviceIdentity, current_user).token_hash


def hash_token(token: str) -> str:
    # A token is 256 random bits, so it needs neither a salt nor a slow hash.
    return hashlib.sha256(token.lower().encode()).hexdigest()


def load_device_identity(request: Request) -> DeviceIdentity | None:
    scheme, _, token = request.headers.get("Authorization", "").partition(" ")
    if scheme.lower() != "bearer" or not TOKEN_PATTERN.fullmatch(token):
        return None
    return DeviceIdentity(hash_token(token))


def reject_unauthorized_request() -> NoReturn:
    # The value is omitted: a malformed header may still contain a real token.
    raise ApiError(
        HTTPStatus.UNAUTHORIZED,
        "Authorization must be 'Bearer' followed by 64 hexadecimal characters.",
        field="Authorization",
    )


login_manager.request_loader(load_device_identity)
login_manager.unauthorized_handler(reject_unauthorized_request)
