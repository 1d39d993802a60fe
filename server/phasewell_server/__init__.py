"""The server that stores Phasewell's encrypted photo backups."""

import os

from flask import Flask, Response

from phasewell_server import commands, errors, health, photos
from phasewell_server.auth import login_manager
from phasewell_server.database import init_database
from phasewell_server.log_redaction import install_log_redaction
from phasewell_server.photo_files import create_photo_directory
from phasewell_server.settings import Settings

# Allowance for the multipart boundaries and the metadata fields that accompany a file.
MULTIPART_OVERHEAD_BYTES = 64 * 1024


def create_app() -> Flask:
    """Create the application from the environment variables that `Settings` declares."""
    settings = Settings.model_validate(os.environ)
    create_photo_directory(settings.photo_directory)

    app = Flask(__name__, static_folder=None)
    app.config["SETTINGS"] = settings
    app.config["MAX_CONTENT_LENGTH"] = settings.max_photo_bytes + MULTIPART_OVERHEAD_BYTES

    install_log_redaction(app)
    init_database(app, settings.database_url)
    login_manager.init_app(app)

    app.register_blueprint(commands.blueprint)
    app.register_blueprint(errors.blueprint)
    app.register_blueprint(health.blueprint)
    app.register_blueprint(photos.blueprint)
    app.after_request(add_privacy_headers)
    return app


def add_privacy_headers(response: Response) -> Response:
    response.headers["Cache-Control"] = "no-store"
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response
