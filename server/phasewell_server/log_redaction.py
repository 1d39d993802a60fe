"""Keeps request data out of the logs of Flask and gunicorn."""

import logging
import os
import sqlite3
import traceback

from flask import Flask

# gunicorn follows these prefixes with the client's address and the URL or the malformed header.
GUNICORN_REQUEST_PREFIXES = ("Invalid request", "Error handling request")


def install_log_redaction(app: Flask) -> None:
    app.logger.addFilter(redact_record)
    logging.getLogger("gunicorn.error").addFilter(redact_record)


def redact_record(record: logging.LogRecord) -> bool:
    """Rewrite `record` in place. Returns True so that the record is still emitted."""
    for prefix in GUNICORN_REQUEST_PREFIXES:
        if record.getMessage().startswith(prefix):
            record.msg = prefix
            record.args = ()
    if record.exc_info and record.exc_info[1]:
        record.exc_text = format_redacted_traceback(record.exc_info[1])
        record.exc_info = None
    return True


def format_redacted_traceback(error: BaseException) -> str:
    """Format `error` and its causes without their messages, which may quote request data."""
    frames = "".join(traceback.format_tb(error.__traceback__))
    text = f"Traceback (most recent call last):\n{frames}{describe_exception(error)}"
    if error.__cause__ is None:
        return text
    return f"{text}\nCaused by:\n{format_redacted_traceback(error.__cause__)}"


def describe_exception(error: BaseException) -> str:
    """Return the type of `error`, with its error code if it has one."""
    type_name = type(error).__name__
    if isinstance(error, OSError) and error.errno:
        return f"{type_name}: {os.strerror(error.errno)}"
    # Errors that the sqlite3 module raises itself have no SQLite error code.
    if isinstance(error, sqlite3.Error) and hasattr(error, "sqlite_errorname"):
        return f"{type_name}: {error.sqlite_errorname}"
    return type_name
