from uuid import UUID

from apiflask import APIBlueprint

from evenside.api.authentication import get_current_profile, token_auth
from evenside.context import get_context
from evenside.schemas.base import PageQuery
from evenside.schemas.favorites import Favorite, FavoriteCreate, FavoritePage, FavoriteUpdate
from evenside.services import favorites

blueprint = APIBlueprint("favorites", __name__)


@blueprint.get("/favorites")
@blueprint.auth_required(token_auth)
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(FavoritePage)
def list_favorites(query: PageQuery) -> FavoritePage:
    return favorites.list_favorites(get_context(), get_current_profile().id, query)


@blueprint.post("/favorites")
@blueprint.auth_required(token_auth)
@blueprint.input(FavoriteCreate, arg_name="body")
@blueprint.output(Favorite, status_code=201)
def create_favorite(body: FavoriteCreate) -> Favorite:
    return favorites.create_favorite(get_context(), get_current_profile().id, body)


@blueprint.put("/favorites/<uuid:favorite_id>")
@blueprint.auth_required(token_auth)
@blueprint.input(FavoriteUpdate, arg_name="body")
@blueprint.output(Favorite)
def update_favorite(favorite_id: UUID, body: FavoriteUpdate) -> Favorite:
    return favorites.update_favorite(get_context(), get_current_profile().id, favorite_id, body)


@blueprint.delete("/favorites/<uuid:favorite_id>")
@blueprint.auth_required(token_auth)
@blueprint.output({}, status_code=204)
def delete_favorite(favorite_id: UUID) -> None:
    favorites.delete_favorite(get_context(), get_current_profile().id, favorite_id)
