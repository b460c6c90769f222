from datetime import timedelta

from apiflask import APIBlueprint
from flask import Response

from evenside.api.cached_responses import serve_cached_json
from evenside.context import get_context
from evenside.schemas.alerts import AlertList
from evenside.services import alerts

blueprint = APIBlueprint("alerts", __name__)

# Expiry and `checkedAt` change without an event.
MAX_AGE = timedelta(seconds=10)


@blueprint.get("/alerts")
@blueprint.output(AlertList)
def list_alerts() -> Response:
    return serve_cached_json(
        "alerts", lambda: alerts.list_active_alerts(get_context()).model_dump_json(), MAX_AGE
    )
