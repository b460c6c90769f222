from datetime import timedelta

from apiflask import APIBlueprint
from flask import Response

from evenside.api.cached_responses import serve_cached_json
from evenside.context import get_context
from evenside.schemas.availability import AvailabilityList
from evenside.services import availability

blueprint = APIBlueprint("availability", __name__)


@blueprint.get("/availability")
@blueprint.output(AvailabilityList)
def list_availability() -> Response:
    """List every curb whose state is known, and every garage that has had a count."""
    return serve_cached_json(
        "availability",
        lambda: availability.build_availability_json(get_context()),
        max_age=timedelta(minutes=1),
    )
