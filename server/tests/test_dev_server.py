import runpy
from pathlib import Path
from unittest.mock import patch

DEV_SERVER_PATH = Path(__file__).parents[2] / "dev" / "server.py"


def test_debugger_stays_off_when_flask_debug_is_set(monkeypatch):
    monkeypatch.setenv("FLASK_DEBUG", "1")

    with patch("werkzeug.serving.run_simple") as run_simple:
        runpy.run_path(str(DEV_SERVER_PATH), run_name="__main__")

    assert run_simple.call_args.kwargs["use_debugger"] is False
