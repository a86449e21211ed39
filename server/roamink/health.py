from typing import Any, Literal

from flask_openapi3 import APIBlueprint
from sqlalchemy import select

from roamink.database import db
from roamink.errors import declare_errors
from roamink.schemas import ApiModel

blueprint = APIBlueprint("health", __name__, abp_responses=declare_errors())


class HealthResponse(ApiModel):
    status: Literal["ok"] = "ok"


@blueprint.get("/health", operation_id="getHealth", responses={200: HealthResponse})
def get_health() -> dict[str, Any]:
    """Report whether the server can reach its database."""
    db.session.execute(select(1))
    return HealthResponse().model_dump()
