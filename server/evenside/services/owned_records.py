"""Queries that every per-user collection shares: ownership, idempotency, limits and paging."""

from functools import cache
from typing import TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, Select, bindparam, func, select
from sqlalchemy.orm import Session

from evenside.errors import ConflictError, NotFoundError
from evenside.models.base import OwnedRecord
from evenside.models.profile import Profile
from evenside.schemas.base import PageQuery, RequestModel
from evenside.services.pagination import Page, build_page

RecordT = TypeVar("RecordT", bound=OwnedRecord)

NOT_FOUND_MESSAGE = "That item no longer exists."

USER_ID = bindparam("user_id", type_=Profile.id.type)
LOCK_USER_QUERY = select(Profile.id).where(Profile.id == USER_ID).with_for_update(key_share=True)


def lock_user(session: Session, user_id: UUID) -> None:
    """Serialize this user's writes until the transaction ends, so that limits hold in a race."""
    if session.scalar(LOCK_USER_QUERY, {"user_id": user_id}) is None:
        raise NotFoundError("This account no longer exists.")


def find_owned_record(
    session: Session, model: type[RecordT], user_id: UUID, record_id: UUID
) -> RecordT | None:
    """Return None for an unused `record_id`, and raise NotFoundError for another user's."""
    record = session.get(model, record_id)
    if record is not None and record.user_id != user_id:
        raise NotFoundError(NOT_FOUND_MESSAGE)
    return record


def get_owned_record(
    session: Session, model: type[RecordT], user_id: UUID, record_id: UUID
) -> RecordT:
    record = find_owned_record(session, model, user_id, record_id)
    if record is None:
        raise NotFoundError(NOT_FOUND_MESSAGE)
    return record


def list_owned_records(
    session: Session,
    model: type[RecordT],
    user_id: UUID,
    query: PageQuery,
    *conditions: ColumnElement[bool],
) -> Page[RecordT]:
    statement = select(model).where(model.user_id == user_id, *conditions).order_by(model.id)
    if query.cursor is not None:
        statement = statement.where(model.id > query.cursor)
    records = session.scalars(statement.limit(query.limit + 1)).all()
    return build_page(records, query.limit, lambda record: record.id)


def insert_owned_record(session: Session, record: RecordT, max_row_count: int) -> RecordT:
    """The caller holds the user's lock, and has found that the request is not a replay."""
    count_query = build_count_query(type(record))
    row_count = session.execute(count_query, {"user_id": record.user_id}).scalar_one()
    if row_count >= max_row_count:
        raise ConflictError(
            f"You’ve reached the limit of {max_row_count:,}. Delete one to add another.",
            code="limit_reached",
        )
    session.add(record)
    session.flush()
    return record


@cache
def build_count_query(model: type[OwnedRecord]) -> Select[int]:
    return select(func.count()).where(model.user_id == USER_ID)


def assign_fields(record: OwnedRecord, fields: RequestModel) -> None:
    for name, value in fields:
        setattr(record, name, value)


def delete_owned_record(
    session: Session, model: type[RecordT], user_id: UUID, record_id: UUID
) -> None:
    lock_user(session, user_id)
    session.delete(get_owned_record(session, model, user_id, record_id))
