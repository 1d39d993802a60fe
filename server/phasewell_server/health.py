"""The /health route."""

from flask import Blueprint
from flask.typing import ResponseReturnValue
from sqlalchemy import select

from phasewell_server.database import db
from phasewell_server.models import Device
from phasewell_server.schemas import Health

blueprint = Blueprint("health", __name__)


@blueprint.get("/health")
def get_health() -> ResponseReturnValue:
    # Reads a table, because SELECT 1 also succeeds on a database without the schema.
    db.session.scalar(select(Device).limit(1))
    return Health(status="ok").model_dump()
