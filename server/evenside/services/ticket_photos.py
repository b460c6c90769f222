from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import Session

from evenside.blocking_work import run_blocking
from evenside.context import Context
from evenside.errors import ConflictError, NotFoundError
from evenside.models.ticket import Ticket, TicketPhoto
from evenside.schemas.tickets import PhotoSize
from evenside.services.images import encode_photo, encode_thumbnail
from evenside.services.owned_records import (
    NOT_FOUND_MESSAGE,
    find_owned_record,
    get_owned_record,
    lock_user,
)
from evenside.services.photo_storage import read_photo_file, remove_photo_files, write_photo_file

MAX_PHOTO_COUNT = 5
LAST_POSITION_QUERY = select(func.max(TicketPhoto.position)).where(
    TicketPhoto.ticket_id == bindparam("ticket_id")
)


def create_photo(
    context: Context, user_id: UUID, ticket_id: UUID, photo_id: UUID, upload: bytes
) -> TicketPhoto:
    with context.begin() as session:
        # The lock also limits each user to one decode at a time, and none past the photo limit.
        lock_user(session, user_id)
        ticket = get_owned_record(session, Ticket, user_id, ticket_id)
        if find_owned_record(session, TicketPhoto, user_id, photo_id) is not None:
            return get_ticket_photo(session, user_id, ticket_id, photo_id)
        if len(ticket.photo_ids) >= MAX_PHOTO_COUNT:
            raise ConflictError(
                f"A ticket holds up to {MAX_PHOTO_COUNT} photos. Remove one to add another.",
                code="limit_reached",
            )
        photo = TicketPhoto(
            id=photo_id,
            user_id=user_id,
            ticket_id=ticket_id,
            position=get_next_position(session, ticket_id),
            created_at=context.get_time(),
        )
        run_blocking(lambda: write_photo_file(context, photo, encode_photo(upload)))
        session.add(photo)
        return photo


def get_next_position(session: Session, ticket_id: UUID) -> int:
    return (session.scalar(LAST_POSITION_QUERY, {"ticket_id": ticket_id}) or 0) + 1


def read_photo(
    context: Context, user_id: UUID, ticket_id: UUID, photo_id: UUID, size: PhotoSize
) -> bytes:
    with context.begin() as session:
        photo = get_ticket_photo(session, user_id, ticket_id, photo_id)
    content = read_photo_file(context, photo)
    # A thumbnail is not stored, because each phone caches it after one request.
    return run_blocking(lambda: encode_thumbnail(content)) if size == "thumbnail" else content


def delete_photo(context: Context, user_id: UUID, ticket_id: UUID, photo_id: UUID) -> None:
    with context.begin() as session:
        lock_user(session, user_id)
        photo = get_ticket_photo(session, user_id, ticket_id, photo_id)
        session.delete(photo)
        remove_photo_files(context, photo)


def get_ticket_photo(
    session: Session, user_id: UUID, ticket_id: UUID, photo_id: UUID
) -> TicketPhoto:
    photo = get_owned_record(session, TicketPhoto, user_id, photo_id)
    if photo.ticket_id != ticket_id:
        raise NotFoundError(NOT_FOUND_MESSAGE)
    return photo
