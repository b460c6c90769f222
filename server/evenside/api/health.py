from apiflask import APIBlueprint
from sqlalchemy import select

from evenside.context import get_context
from evenside.schemas.health import Health

blueprint = APIBlueprint("health", __name__)


@blueprint.get("/health")
@blueprint.output(Health)
def get_health() -> Health:
    with get_context().begin() as session:
        session.execute(select(1))
    return Health(status="ok")
