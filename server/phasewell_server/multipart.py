"""Parses the multipart form of an upload.

`request.files` must not be used. It parses in chunks of exactly 64 KiB, and when a chunk ends
between the two final hyphens of the closing boundary, Werkzeug 3.1.9 appends a carriage return to
the last part. That would make one photo in 65,536 impossible to decrypt.
"""

import math
import shutil
from http import HTTPStatus
from io import BytesIO

from flask import Request
from werkzeug.datastructures import FileStorage
from werkzeug.formparser import MultiPartParser

from phasewell_server.errors import ApiError

MAX_CHUNK_BYTES = 64 * 1024
MAX_PART_COUNT = 16


def parse_multipart_form(request: Request) -> dict[str, str | FileStorage]:
    """Parse the body in memory. MAX_CONTENT_LENGTH bounds its size."""
    body = read_body(request)
    boundary = request.mimetype_params.get("boundary", "")
    parser = MultiPartParser(
        stream_factory=lambda *args, **kwargs: BytesIO(),
        buffer_size=calculate_chunk_size(len(body)),
        max_form_parts=MAX_PART_COUNT,
    )
    try:
        fields, files = parser.parse(BytesIO(body), boundary.encode(), len(body))
    except ValueError as error:
        raise ApiError(
            HTTPStatus.BAD_REQUEST,
            "The body must be a complete multipart form with the boundary in Content-Type.",
            field="Content-Type",
            value=request.content_type,
        ) from error
    return {**fields.to_dict(), **files.to_dict()}


def read_body(request: Request) -> bytes:
    # Without Content-Length, request.get_data() truncates an oversized body instead of raising.
    buffer = BytesIO()
    shutil.copyfileobj(request.stream, buffer)
    return buffer.getvalue()


def calculate_chunk_size(body_size: int) -> int:
    """Divide the body evenly, so that the last chunk holds the whole closing boundary."""
    chunk_count = body_size // MAX_CHUNK_BYTES + 1
    return math.ceil(body_size / chunk_count)
