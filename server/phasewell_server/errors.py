"""Converts every failure to the one JSON error shape."""

import errno
from collections.abc import Mapping
from http import HTTPStatus
from typing import TypeVar

from flask import Blueprint, Response, current_app, jsonify, request
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError
from werkzeug.exceptions import HTTPException, RequestEntityTooLarge

from phasewell_server.schemas import ErrorDetail, ErrorResponse, RequestModel
from phasewell_server.settings import get_settings

RequestModelT = TypeVar("RequestModelT", bound=RequestModel)

blueprint = Blueprint("errors", __name__)


class ApiError(Exception):
    def __init__(
        self, status: int, message: str, field: str | None = None, value: str | None = None
    ) -> None:
        super().__init__(message)
        self.status = status
        self.detail = ErrorDetail(message=message, field=field, value=value)


def validate_input(model: type[RequestModelT], values: Mapping[str, object]) -> RequestModelT:
    """Return `values` as a `model`, or raise a 422 error that names the first invalid field."""
    try:
        return model.model_validate(values)
    except ValidationError as error:
        first_error = error.errors()[0]
        field = str(first_error["loc"][0])
        value = values.get(field)
        raise ApiError(
            HTTPStatus.UNPROCESSABLE_ENTITY,
            f"{field}: {first_error['msg']}.",
            field=field,
            value=value if isinstance(value, str) else None,
        ) from error


@blueprint.app_errorhandler(ApiError)
def build_error_response(error: ApiError) -> Response:
    response = jsonify(ErrorResponse(error=error.detail).model_dump())
    response.status_code = error.status
    if error.status == HTTPStatus.UNAUTHORIZED:
        response.headers["WWW-Authenticate"] = "Bearer"
    return response


@blueprint.app_errorhandler(RequestEntityTooLarge)
def handle_oversized_request(_error: RequestEntityTooLarge) -> Response:
    return build_error_response(
        ApiError(
            HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
            f"The request is too large; file may have {get_settings().max_photo_bytes} bytes.",
            field="Content-Length",
            value=request.headers.get("Content-Length"),
        )
    )


@blueprint.app_errorhandler(HTTPException)
def handle_http_exception(error: HTTPException) -> Response:
    html_response = error.get_response()
    response = build_error_response(ApiError(html_response.status_code, f"{error.name}."))
    response.allow.update(html_response.allow)
    return response


@blueprint.app_errorhandler(Exception)
def handle_unexpected_exception(error: Exception) -> Response:
    current_app.logger.error("Request to endpoint %s failed", request.endpoint, exc_info=error)
    return build_error_response(classify_exception(error))


def classify_exception(error: Exception) -> ApiError:
    if isinstance(error, OperationalError):
        return ApiError(HTTPStatus.SERVICE_UNAVAILABLE, "The database is unavailable.")
    if isinstance(error, OSError) and error.errno in (errno.ENOSPC, errno.EDQUOT):
        return ApiError(HTTPStatus.INSUFFICIENT_STORAGE, "The server's disk is full.")
    return ApiError(HTTPStatus.INTERNAL_SERVER_ERROR, "Internal server error.")
