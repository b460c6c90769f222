"""The export follows the schema: a new table with a `user_id` column is included by default.

PostgreSQL writes the JSON, because a long history would hold up the worker's other requests.
"""

from functools import cache
from typing import Any

from pydantic.alias_generators import to_camel
from sqlalchemy import (
    JSON,
    Column,
    ColumnElement,
    DateTime,
    Select,
    Table,
    Text,
    bindparam,
    func,
    literal,
    select,
)

from evenside.context import Context
from evenside.models.base import Base
from evenside.models.profile import Profile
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


def build_export_json(context: Context, profile: Profile) -> str:
    """Return an AccountExport."""
    parameters = {
        "user_id": profile.id,
        "now": context.get_time(),
        "profile": build_profile_response(context, profile).model_dump(mode="json"),
    }
    with context.connect_autocommit() as connection:
        return connection.execute(build_export_query(), parameters).scalar_one()


@cache
def build_export_query() -> Select[str]:
    """One statement reads one snapshot, so no row refers to one that the export lacks."""
    tables = [table for table in Base.metadata.sorted_tables if "user_id" in table.columns]
    records = {to_camel(table.name): build_row_array(table) for table in tables}
    document: dict[str, ColumnElement[Any]] = {
        "formatVersion": literal(FORMAT_VERSION),
        "exportedAt": format_instant(bindparam("now", type_=DateTime(timezone=True))),
        "profile": bindparam("profile", type_=JSON),
        "records": build_json_object(records),
    }
    return select(build_json_object(document).cast(Text))


def build_json_object(values: dict[str, ColumnElement[Any]]) -> ColumnElement[Any]:
    arguments = (part for name, value in values.items() for part in (literal(name, Text), value))
    return func.json_build_object(*arguments)


def build_row_array(table: Table) -> ColumnElement[Any]:
    columns = [
        format_column(column).label(to_camel(column.name))
        for column in table.columns
        if column.name != "user_id" and f"{table.name}.{column.name}" not in OMITTED_COLUMNS
    ]
    statement = select(*columns).where(table.c.user_id == bindparam("user_id"))
    if "created_at" in table.columns:
        statement = statement.order_by(table.c.created_at)
    rows = func.json_agg(statement.subquery().table_valued())
    return select(func.coalesce(rows, func.json_build_array())).scalar_subquery()


def format_column(column: Column[Any]) -> ColumnElement[Any]:
    return format_instant(column) if isinstance(column.type, DateTime) else column


def format_instant(instant: ColumnElement[Any]) -> ColumnElement[str]:
    """Write "2027-01-11T20:14:00Z", as the rest of the API does. Connections are in UTC."""
    return func.replace(func.replace(instant.cast(Text), " ", "T"), "+00", "Z")
