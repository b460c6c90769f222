from uuid import UUID

from apiflask import APIBlueprint

from evenside.api.authentication import get_current_profile, token_auth
from evenside.context import get_context
from evenside.schemas.base import PageQuery
from evenside.schemas.places import Place, PlaceCreate, PlacePage, PlaceUpdate
from evenside.services import places

blueprint = APIBlueprint("places", __name__)


@blueprint.get("/places")
@blueprint.auth_required(token_auth)
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(PlacePage)
def list_places(query: PageQuery) -> PlacePage:
    return places.list_places(get_context(), get_current_profile().id, query)


@blueprint.post("/places")
@blueprint.auth_required(token_auth)
@blueprint.input(PlaceCreate, arg_name="body")
@blueprint.output(Place, status_code=201)
def create_place(body: PlaceCreate) -> Place:
    """Set home or work, replacing the user's previous place of that kind."""
    return places.create_place(get_context(), get_current_profile().id, body)


@blueprint.put("/places/<uuid:place_id>")
@blueprint.auth_required(token_auth)
@blueprint.input(PlaceUpdate, arg_name="body")
@blueprint.output(Place)
def update_place(place_id: UUID, body: PlaceUpdate) -> Place:
    """Move a place. The last write wins, even if another phone has replaced or deleted it."""
    return places.update_place(get_context(), get_current_profile().id, place_id, body)


@blueprint.delete("/places/<uuid:place_id>")
@blueprint.auth_required(token_auth)
@blueprint.output({}, status_code=204)
def delete_place(place_id: UUID) -> None:
    places.delete_place(get_context(), get_current_profile().id, place_id)
