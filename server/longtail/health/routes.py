from typing import Literal

from apiflask import APIBlueprint
from sqlalchemy import select

from longtail.extensions import db
from longtail.schemas import ApiSchema

blueprint = APIBlueprint("health", __name__)


class Health(ApiSchema):
    status: Literal["ok"]


@blueprint.get("/health")
@blueprint.output(Health)
def get_health() -> Health:
    """Answer 200 when the database responds, and 503 otherwise."""
    db.session.execute(select(1))
    return Health(status="ok")
