"""The export follows the schema: a new table with a `user_id` column is included by default."""

from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import Column, Float, Label, Numeric, Table, select
from sqlalchemy.orm import Session

from evenside.context import Context
from evenside.models.base import Base
from evenside.models.profile import Profile
from evenside.schemas.account import AccountExport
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


def export_account(context: Context, profile: Profile) -> AccountExport:
    tables = [table for table in Base.metadata.sorted_tables if "user_id" in table.columns]
    with context.begin() as session:
        # One snapshot, so that no row refers to one that the export lacks.
        session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
        records = {to_camel(table.name): list_rows(session, table, profile.id) for table in tables}
    return AccountExport(
        format_version=FORMAT_VERSION,
        exported_at=context.get_time(),
        profile=build_profile_response(context, profile),
        records=records,
    )


def list_rows(session: Session, table: Table, user_id: UUID) -> list[dict[str, object]]:
    columns = [
        label_column(column)
        for column in table.columns
        if column.name != "user_id" and f"{table.name}.{column.name}" not in OMITTED_COLUMNS
    ]
    statement = select(*columns).where(table.c.user_id == user_id)
    if "created_at" in table.columns:
        statement = statement.order_by(table.c.created_at)
    result = session.execute(statement)
    names = list(result.keys())
    return [dict(zip(names, row, strict=True)) for row in result]


def label_column(column: Column[object]) -> Label[object] | Label[float]:
    name = to_camel(column.name)
    # Money is a JSON number, as in the rest of the API.
    is_numeric = isinstance(column.type, Numeric)
    return column.cast(Float[float]()).label(name) if is_numeric else column.label(name)
