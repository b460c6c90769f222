"""A user's home and work."""

from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.orm import Session

from evenside.context import Context
from evenside.models.place import Place
from evenside.schemas import places as schemas
from evenside.schemas.base import PageQuery
from evenside.services.owned_records import (
    assign_fields,
    delete_owned_record,
    find_owned_record,
    list_owned_records,
    lock_user,
)
from evenside.services.place_areas import resolve_place


def list_places(context: Context, user_id: UUID, query: PageQuery) -> schemas.PlacePage:
    with context.begin() as session:
        page = list_owned_records(session, Place, user_id, query)
        items = [resolve_place(session, place) for place in page.items]
        return schemas.PlacePage(items=items, next_cursor=page.next_cursor)


def create_place(context: Context, user_id: UUID, body: schemas.PlaceCreate) -> schemas.Place:
    with context.begin() as session:
        lock_user(session, user_id)
        place = find_owned_record(session, Place, user_id, body.id)
        if place is None:
            place = Place(id=body.id, user_id=user_id, created_at=context.get_time())
            save_place(session, place, body)
        return resolve_place(session, place)


def update_place(
    context: Context, user_id: UUID, place_id: UUID, body: schemas.PlaceUpdate
) -> schemas.Place:
    with context.begin() as session:
        lock_user(session, user_id)
        place = find_owned_record(session, Place, user_id, place_id)
        if place is None:
            place = Place(id=place_id, user_id=user_id, created_at=context.get_time())
        save_place(session, place, body)
        return resolve_place(session, place)


def delete_place(context: Context, user_id: UUID, place_id: UUID) -> None:
    with context.begin() as session:
        delete_owned_record(session, Place, user_id, place_id)


def save_place(session: Session, place: Place, fields: schemas.PlaceUpdate) -> None:
    """Replace any other place of the same kind, which an offline phone cannot know about."""
    session.execute(
        delete(Place).where(
            Place.user_id == place.user_id, Place.kind == fields.kind, Place.id != place.id
        )
    )
    assign_fields(place, fields)
    session.add(place)
    session.flush()
