"""The export follows the schema: a new table with a `user_id` column is included by default.

PostgreSQL writes the JSON, because a long history would hold up the worker's other requests.
"""

from collections.abc import Sequence
from functools import cache
from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import (
    JSON,
    Column,
    ColumnElement,
    DateTime,
    Integer,
    Select,
    Table,
    Text,
    Uuid,
    bindparam,
    func,
    literal,
    select,
    text,
    union,
)

from evenside.context import Context
from evenside.models.base import Base
from evenside.models.profile import Profile
from evenside.schemas.account import ExportQuery
from evenside.services.profiles import build_profile_response

FORMAT_VERSION = 1

# Credentials, other users' ids, and values that only a database constraint reads.
OMITTED_COLUMNS = {
    "access_tokens.id",
    "push_tokens.token",
    "reports.moderator_id",
    "meter_sessions.slot_id",
    "meter_sessions.state",
}

USER_ID, CURSOR = bindparam("user_id", type_=Uuid), bindparam("cursor", type_=Uuid)


def build_export_json(context: Context, profile: Profile, query: ExportQuery) -> str:
    """Return an AccountExport."""
    parameters = {
        "user_id": profile.id,
        "cursor": query.cursor,
        "limit": query.limit,
        "now": context.get_time(),
        "profile": build_profile_response(context, profile).model_dump(mode="json"),
    }
    with context.connect_autocommit() as connection:
        return connection.execute(build_export_query(), parameters).scalar_one()


@cache
def build_export_query() -> Select[str]:
    """A page is one range of ids across all tables, so a write between pages moves no row."""
    tables = [table for table in Base.metadata.sorted_tables if "user_id" in table.columns]
    next_id = build_next_id([table for table in tables if is_paged(table)])
    records = {to_camel(table.name): build_row_array(table, next_id) for table in tables}
    document: dict[str, ColumnElement[Any]] = {
        "formatVersion": literal(FORMAT_VERSION),
        "exportedAt": format_instant(bindparam("now", type_=DateTime(timezone=True))),
        "profile": bindparam("profile", type_=JSON),
        "records": build_json_object(records),
        "nextCursor": next_id,
    }
    return select(build_json_object(document).cast(Text))


def is_paged(table: Table) -> bool:
    """The rows of a table without an exported id are few, and the first page has them all."""
    return "id" in table.columns and f"{table.name}.id" not in OMITTED_COLUMNS


def build_next_id(tables: list[Table]) -> ColumnElement[UUID]:
    """Select the first id of the next page, or NULL on the last page."""
    limit = bindparam("limit", type_=Integer)
    # Not UNION ALL: an id that several tables share could fill a page and be its own successor.
    ids = union(*(select_remaining_rows(table, [table.c.id]) for table in tables)).subquery()
    next_row = select(ids).where(limit.is_not(None)).order_by(ids.c.id).offset(limit).limit(1).cte()
    return select(next_row).scalar_subquery()


def select_remaining_rows(table: Table, columns: Sequence[ColumnElement[Any]]) -> Select[Any]:
    # IS NOT FALSE accepts a NULL bound, and keeps the planner off the index of all users' ids.
    is_remaining = (table.c.id >= CURSOR).is_not(False) if is_paged(table) else CURSOR.is_(None)
    return select(*columns).where(table.c.user_id == USER_ID, is_remaining)


def build_json_object(values: dict[str, ColumnElement[Any]]) -> ColumnElement[Any]:
    arguments = (part for name, value in values.items() for part in (literal(name, Text), value))
    return func.json_build_object(*arguments)


def build_row_array(table: Table, next_id: ColumnElement[UUID]) -> ColumnElement[Any]:
    columns = [
        format_column(column).label(to_camel(column.name))
        for column in table.columns
        if column.name != "user_id" and f"{table.name}.{column.name}" not in OMITTED_COLUMNS
    ]
    statement = select_remaining_rows(table, columns)
    if is_paged(table):
        statement = statement.where((table.c.id < next_id).is_not(False))
    if "created_at" in table.columns:
        statement = statement.order_by(table.c.created_at)
    rows = func.json_agg(statement.subquery().table_valued())
    return select(func.coalesce(rows, func.json_build_array())).scalar_subquery()


def format_column(column: Column[Any]) -> ColumnElement[Any]:
    return format_instant(column) if isinstance(column.type, DateTime) else column


def format_instant(instant: ColumnElement[Any]) -> ColumnElement[str]:
    """Write "2027-01-11T20:14:00Z", as the rest of the API does. Connections are in UTC."""
    with_separator = func.replace(instant.cast(Text), text("' '"), text("'T'"))
    return func.replace(with_separator, text("'+00'"), text("'Z'"))
