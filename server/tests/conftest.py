from pathlib import Path

import pytest
from alembic import command
from alembic.config import Config
from hypothesis import HealthCheck, settings
from sqlalchemy import text

from phasewell_server import create_app
from phasewell_server.database import db
from tests.api_client import OTHER_TOKEN, TOKEN, ApiClient

# The examples of one property share a database, so each starts by resetting what it reads.
settings.register_profile(
    "phasewell",
    deadline=None,
    derandomize=True,
    max_examples=50,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
settings.load_profile("phasewell")


@pytest.fixture
def database_path(tmp_path):
    return tmp_path / "phasewell.sqlite3"


@pytest.fixture
def photo_directory(tmp_path):
    return tmp_path / "photos"


@pytest.fixture
def alembic_config():
    return Config(toml_file=Path(__file__).parent.parent / "pyproject.toml")


@pytest.fixture(autouse=True)
def configure_storage(monkeypatch, database_path, photo_directory, alembic_config):
    monkeypatch.setenv("DATABASE_URL", f"sqlite:///{database_path}")
    monkeypatch.setenv("PHOTO_DIRECTORY", str(photo_directory))
    monkeypatch.setenv("MIN_FREE_DISK_BYTES", "0")
    command.upgrade(alembic_config, "head")


@pytest.fixture
def app(request, monkeypatch):
    """The application, with the variables of the test's `environment` marker set."""
    for marker in request.node.iter_markers("environment"):
        for name, value in marker.kwargs.items():
            monkeypatch.setenv(name, str(value))
    app = create_app()
    yield app
    with app.app_context():
        db.engine.dispose()


@pytest.fixture
def client(app):
    return ApiClient(app, TOKEN)


@pytest.fixture
def other_client(app):
    return ApiClient(app, OTHER_TOKEN)


@pytest.fixture
def execute_sql(app):
    def execute_statement(statement):
        with app.app_context(), db.engine.begin() as connection:
            result = connection.execute(text(statement))
            return result.all() if result.returns_rows else None

    return execute_statement


@pytest.fixture
def read_photo_files(photo_directory):
    return lambda: sorted(path.read_bytes() for path in photo_directory.iterdir())
