"""A user's saved zones."""

from uuid import UUID

from sqlalchemy import exists, select

from evenside.context import Context
from evenside.errors import ConflictError, NotFoundError
from evenside.models.favorite import Favorite
from evenside.models.zone import Zone
from evenside.schemas import favorites as schemas
from evenside.schemas.base import PageQuery
from evenside.services.owned_records import (
    assign_fields,
    delete_owned_record,
    get_owned_record,
    insert_owned_record,
    list_owned_records,
    lock_user,
)
from evenside.services.zones import ZONE_NOT_FOUND_MESSAGE

MAX_FAVORITE_COUNT = 100


def list_favorites(context: Context, user_id: UUID, query: PageQuery) -> schemas.FavoritePage:
    with context.begin() as session:
        page = list_owned_records(session, Favorite, user_id, query)
        return schemas.FavoritePage.model_validate(page)


def create_favorite(
    context: Context, user_id: UUID, body: schemas.FavoriteCreate
) -> schemas.Favorite:
    with context.begin() as session:
        lock_user(session, user_id)
        if not session.scalar(select(exists().where(Zone.id == body.zone_id))):
            raise NotFoundError(ZONE_NOT_FOUND_MESSAGE)
        is_duplicate = exists().where(
            Favorite.user_id == user_id, Favorite.zone_id == body.zone_id, Favorite.id != body.id
        )
        if session.scalar(select(is_duplicate)):
            raise ConflictError("This spot is already in your favorites.", code="duplicate")
        favorite = Favorite(user_id=user_id, created_at=context.get_time(), **dict(body))
        return schemas.Favorite.model_validate(
            insert_owned_record(session, favorite, MAX_FAVORITE_COUNT)
        )


def update_favorite(
    context: Context, user_id: UUID, favorite_id: UUID, body: schemas.FavoriteUpdate
) -> schemas.Favorite:
    with context.begin() as session:
        lock_user(session, user_id)
        favorite = get_owned_record(session, Favorite, user_id, favorite_id)
        assign_fields(favorite, body)
        return schemas.Favorite.model_validate(favorite)


def delete_favorite(context: Context, user_id: UUID, favorite_id: UUID) -> None:
    with context.begin() as session:
        delete_owned_record(session, Favorite, user_id, favorite_id)
