"""A user's saved zones."""

from uuid import UUID

from sqlalchemy import bindparam, exists, select

from evenside.context import Context
from evenside.errors import ConflictError, NotFoundError
from evenside.models.favorite import Favorite
from evenside.models.zone import Zone
from evenside.schemas import favorites as schemas
from evenside.schemas.base import PageQuery
from evenside.services.owned_records import (
    assign_fields,
    delete_owned_record,
    find_owned_record,
    get_owned_record,
    insert_owned_record,
    list_owned_records,
    lock_user,
)
from evenside.services.zones import ZONE_NOT_FOUND_MESSAGE

MAX_FAVORITE_COUNT = 100
# It returns no row for an unknown zone.
IS_SAVED_QUERY = select(
    exists().where(Favorite.user_id == bindparam("user_id"), Favorite.zone_id == Zone.id)
).where(Zone.id == bindparam("zone_id"))


def list_favorites(context: Context, user_id: UUID, query: PageQuery) -> schemas.FavoritePage:
    with context.begin() as session:
        page = list_owned_records(session, Favorite, user_id, query)
        return schemas.FavoritePage.from_record(page)


def create_favorite(
    context: Context, user_id: UUID, body: schemas.FavoriteCreate
) -> schemas.Favorite:
    with context.begin() as session:
        lock_user(session, user_id)
        if stored_favorite := find_owned_record(session, Favorite, user_id, body.id):
            return schemas.Favorite.from_record(stored_favorite)
        is_saved = session.scalar(IS_SAVED_QUERY, {"user_id": user_id, "zone_id": body.zone_id})
        if is_saved is None:
            raise NotFoundError(ZONE_NOT_FOUND_MESSAGE)
        if is_saved:
            raise ConflictError("This spot is already in your favorites.", code="duplicate")
        favorite = Favorite(user_id=user_id, created_at=context.get_time(), **dict(body))
        return schemas.Favorite.from_record(
            insert_owned_record(session, favorite, MAX_FAVORITE_COUNT)
        )


def update_favorite(
    context: Context, user_id: UUID, favorite_id: UUID, body: schemas.FavoriteUpdate
) -> schemas.Favorite:
    with context.begin() as session:
        lock_user(session, user_id)
        favorite = get_owned_record(session, Favorite, user_id, favorite_id)
        assign_fields(favorite, body)
        return schemas.Favorite.from_record(favorite)


def delete_favorite(context: Context, user_id: UUID, favorite_id: UUID) -> None:
    with context.begin() as session:
        delete_owned_record(session, Favorite, user_id, favorite_id)
