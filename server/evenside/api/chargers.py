from datetime import timedelta

from apiflask import APIBlueprint
from flask import Response

from evenside.api.cached_responses import serve_cached_json
from evenside.context import get_context
from evenside.schemas.chargers import ChargerList
from evenside.services import chargers

blueprint = APIBlueprint("chargers", __name__)

# `checkedAt` changes without an event.
MAX_AGE = timedelta(minutes=1)


@blueprint.get("/chargers")
@blueprint.output(ChargerList)
def list_chargers() -> Response:
    return serve_cached_json(
        "chargers", lambda: chargers.list_public_chargers(get_context()).model_dump_json(), MAX_AGE
    )
