from typing import Literal

from flask import Blueprint
from sqlalchemy import text

from plomada.core.database import db
from plomada.core.endpoint import public_endpoint
from plomada.core.schemas import ResponseSchema

blueprint = Blueprint("health", __name__)


class HealthResponse(ResponseSchema):
    status: Literal["ok"]


@blueprint.get("/health")
@public_endpoint()
def check_health() -> HealthResponse:
    """Answer if the database does."""
    db.session.execute(text("SELECT 1"))
    return HealthResponse(status="ok")
