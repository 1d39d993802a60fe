"""Runs the backup server for development, reachable from a phone and from the browser preview."""

import os
import sys
from pathlib import Path

from alembic import command
from alembic.config import Config
from flask_cors import CORS

sys.path.insert(0, str(Path(__file__).resolve().parent.parent / "server"))

from phasewell_server import create_app

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent / "server"
DATA_DIRECTORY = SERVER_DIRECTORY / "instance"
DEFAULT_PORT = 5057


def main() -> None:
    DATA_DIRECTORY.mkdir(exist_ok=True)
    os.environ.setdefault("DATABASE_URL", f"sqlite:///{DATA_DIRECTORY / 'phasewell.sqlite3'}")
    os.environ.setdefault("PHOTO_DIRECTORY", str(DATA_DIRECTORY / "photos"))
    command.upgrade(Config(toml_file=SERVER_DIRECTORY / "pyproject.toml"), "head")

    app = create_app()
    CORS(app)
    app.run(
        host=os.environ.get("BIND_ADDRESS", "0.0.0.0"),
        port=int(os.environ.get("PORT", DEFAULT_PORT)),
        # Overrides FLASK_DEBUG: the debugger executes code for anyone on the network.
        debug=False,
    )


if __name__ == "__main__":
    main()
