from datetime import timedelta

from apiflask import APIBlueprint
from flask import Response

from evenside.api.cached_responses import serve_cached_json
from evenside.context import get_context
from evenside.schemas.zones import ZoneCollection, ZoneDetail, ZoneQuery
from evenside.services import zones

blueprint = APIBlueprint("zones", __name__)

# Publishing zones invalidates the cache, so this bounds only the effect of a lost event.
TILE_MAX_AGE = timedelta(hours=1)


@blueprint.get("/zones")
@blueprint.input(ZoneQuery, location="query", arg_name="query")
@blueprint.output(ZoneCollection)
def list_zones(query: ZoneQuery) -> Response:
    return serve_cached_json(
        "cityData",
        lambda: zones.build_zone_collection_json(get_context(), query.tile),
        TILE_MAX_AGE,
        canonical_query=f"tile={query.tile}" if query.tile else "",
    )


@blueprint.get("/zones/<zone_id>")
@blueprint.output(ZoneDetail)
def get_zone(zone_id: str) -> ZoneDetail:
    return zones.get_zone_detail(get_context(), zone_id)
